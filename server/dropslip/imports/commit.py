"""Turns a reviewed import into tasks, within the caller's one transaction."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import delete, select

from dropslip.api.fields import Body
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.imports.corrections import skip_stops
from dropslip.imports.customer_matching import CustomerMatcher
from dropslip.imports.models import DeliveryImport, ImportPinStatus, ImportStatus, ImportStop, ImportTask
from dropslip.imports.review import TaskReview, count_stops, has_error, list_questions, review_tasks
from dropslip.imports.visibility import require_in_review
from dropslip.members.models import Member
from dropslip.realtime.changes import get_office_room, publish_change
from dropslip.tasks.locking import lock_company
from dropslip.tasks.service import create_task

COPIED_FIELDS = (
    "address",
    "contact_phone",
    "order_reference",
    "recipient_email",
    "window_start",
    "window_end",
    "expected_codes",
    "notes",
)


def commit_import(member: Member, delivery_import: DeliveryImport, *, publish: bool, skip_invalid: bool) -> None:
    """Call it with the import locked. Repeating it changes nothing."""
    new_status = ImportStatus.PUBLISHED if publish else ImportStatus.SAVED
    if delivery_import.status == new_status:
        return
    require_in_review(delivery_import)
    lock_company(member)
    if skip_invalid:
        skip_stops(delivery_import, has_error())
    task_reviews = list(review_tasks(delivery_import).values())
    require_ready(delivery_import, task_reviews, publish=publish)

    stop_bodies = build_stop_bodies(delivery_import)
    for review in task_reviews:
        task = review.task
        driver_id = None if review.needs_driver else task.driver_id
        body = {"ref": task.ref, "delivery_date": task.delivery_date, "driver_id": driver_id}
        create_task(member, body | {"stops": stop_bodies[task.id], "publish": publish})

    delivery_import.status = new_status
    delivery_import.created_task_count = len(task_reviews)
    delivery_import.created_stop_count = sum(review.stop_count for review in task_reviews)
    delivery_import.first_delivery_date = min(review.task.delivery_date for review in task_reviews)
    delete_file_content(delivery_import)
    publish_change(get_office_room(member.company_id), ["customers"])


def require_ready(delivery_import: DeliveryImport, task_reviews: list[TaskReview], *, publish: bool) -> None:
    counts = count_stops(delivery_import)
    blocker_counts = {
        "open questions": len(list_questions(delivery_import, counts)),
        "stops with errors": counts.invalid_count,
        "task references in use": sum(review.is_ref_taken for review in task_reviews),
    }
    if publish:
        blocker_counts |= {
            "stops to fix": counts.to_fix_count,
            "unconfirmed pins": counts.unconfirmed_pin_count,
            "tasks without a driver": sum(review.needs_driver for review in task_reviews),
        }
    blockers = [f"{name}: {blocker_count}" for name, blocker_count in blocker_counts.items() if blocker_count]
    if blockers or not task_reviews:
        message = f"import_id={delivery_import.id} is not ready ({', '.join(blockers) or 'every stop is skipped'})."
        raise ApiError(409, ErrorCode.IMPORT_NOT_READY, message)


def build_stop_bodies(delivery_import: DeliveryImport) -> dict[UUID | None, list[Body]]:
    """Returns each task's stops in file order, and creates the customers that they need."""
    stops = db.session.scalars(
        select(ImportStop)
        .where(ImportStop.import_id == delivery_import.id, ~ImportStop.is_skipped)
        .order_by(ImportStop.row_number)
    ).all()
    shipper = delivery_import.shipper
    matcher = CustomerMatcher(delivery_import.company_id, [] if shipper else stops)
    bodies_by_task = defaultdict(list)
    for stop in stops:
        customer = shipper or matcher.match_customer(stop)
        # A draft's stop gets no coordinates until someone confirms its pin.
        has_pin = stop.pin_status in (ImportPinStatus.CONFIRMED, ImportPinStatus.APPROXIMATE)
        bodies_by_task[stop.task_id].append(
            {name: getattr(stop, name) for name in COPIED_FIELDS}
            | {
                "customer_id": customer.id if customer else None,
                "recipient_name": stop.recipient_name or (stop.customer_name if shipper else None),
                "lat": stop.lat if has_pin else None,
                "lng": stop.lng if has_pin else None,
                "pin_is_approximate": stop.pin_status == ImportPinStatus.APPROXIMATE,
                "allowed_receipt_modes": stop.receipt_modes or delivery_import.default_receipt_modes,
            }
        )
    delivery_import.created_customer_count = len(matcher.created_customers)
    return bodies_by_task


def delete_file_content(delivery_import: DeliveryImport) -> None:
    """Only the file's name and hash stay, to warn about a second upload."""
    delivery_import.content = b""
    delivery_import.sample_values = [""] * len(delivery_import.headers)
    for model in (ImportStop, ImportTask):
        statement = delete(model).where(model.import_id == delivery_import.id)
        db.session.execute(statement.execution_options(synchronize_session=False))
