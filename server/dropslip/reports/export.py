"""One row per stop of a date range."""

import time
from collections.abc import Iterator
from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from dropslip.api.fields import Body
from dropslip.database import db
from dropslip.errors import ErrorCode, build_field_error
from dropslip.events.models import Attempt
from dropslip.members.models import Member
from dropslip.office.status import get_recorded_status
from dropslip.reports.figures import select_range_stops
from dropslip.tasks.models import Stop, Task

MAX_ROW_COUNT = 20_000
BATCH_SIZE = 500
HEADERS = (
    "Task",
    "Date",
    "Driver",
    "Stop",
    "Order reference",
    "Customer",
    "Account number",
    "Recipient",
    "Address",
    "Latitude",
    "Longitude",
    "Phone",
    "Package codes",
    "Earliest time",
    "Latest time",
    "Status",
    "Attempts",
    "Arrived",
    "Completed",
    "Time zone",
    "Issue",
    "Recorded by office",
    "Receipt",
    "Received by",
    "Code verified",
    "Remark",
    "Issue note",
    "Undelivered packages",
    "Distance from pin (m)",
    "Flags",
)


def iterate_export_rows(member: Member, query: Body) -> Iterator[list[object]]:
    stops = select_range_stops(member, query)
    capped_stops = stops.with_only_columns(Stop.id).limit(MAX_ROW_COUNT + 1).subquery()
    if db.session.scalars(select(func.count()).select_from(capped_stops)).one() > MAX_ROW_COUNT:
        raise build_field_error(ErrorCode.EXPORT_TOO_LARGE, "end_date", f"The range has over {MAX_ROW_COUNT} stops.")
    statement = stops.order_by(Task.delivery_date, Task.ref, Stop.number).options(
        contains_eager(Stop.task).joinedload(Task.driver),
        joinedload(Stop.customer),
        joinedload(Stop.attempt).options(
            joinedload(Attempt.actor), selectinload(Attempt.receipts), selectinload(Attempt.feedback_reports)
        ),
    )
    zone = ZoneInfo(member.company.time_zone)
    yield list(HEADERS)
    for batch in db.session.scalars(statement.execution_options(yield_per=BATCH_SIZE)).partitions():
        for stop in batch:
            yield list_plan_values(stop) + list_outcome_values(stop, zone) + list_proof_values(stop.attempt)
        # Lets a gevent worker serve other requests during a long export.
        time.sleep(0)


def convert_to_local(instant: datetime | None, zone: ZoneInfo) -> datetime | None:
    """A spreadsheet's date cell has no zone."""
    return instant and instant.astimezone(zone).replace(tzinfo=None, microsecond=0)


def list_plan_values(stop: Stop) -> list[object]:
    task, customer = stop.task, stop.customer
    return [
        task.ref,
        task.delivery_date,
        stop.driver and stop.driver.display_name,
        stop.number,
        stop.order_reference,
        customer and customer.name,
        customer and customer.account_number,
        stop.recipient_name,
        stop.address,
        stop.lat,
        stop.lng,
        stop.contact_phone,
        "|".join(stop.expected_codes),
        stop.window_start,
        stop.window_end,
    ]


def list_outcome_values(stop: Stop, zone: ZoneInfo) -> list[object]:
    return [
        get_recorded_status(stop),
        stop.attempt_count,
        convert_to_local(stop.arrived_at, zone),
        convert_to_local(stop.completed_at, zone),
        zone.key,
        stop.issue_category or stop.close_reason,
        stop.is_recorded_by_office,
    ]


def list_proof_values(attempt: Attempt | None) -> list[object]:
    receipt = attempt.accepted_receipt if attempt else None
    feedback = attempt.accepted_feedback if attempt else None
    distance = attempt.arrival_distance_m if attempt else None
    return [
        receipt and receipt.mode,
        receipt and receipt.receiver_name,
        receipt and receipt.code_verified,
        receipt and receipt.remark,
        feedback and feedback.note,
        feedback and "|".join(feedback.undelivered_codes),
        None if distance is None else round(distance),
        attempt and "|".join(attempt.arrival_flags),
    ]
