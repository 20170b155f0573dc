"""Saves the task editor's form, for a draft and for a published task."""

from uuid import UUID

from dropslip.api.fields import Body
from dropslip.database import get_current_time
from dropslip.errors import ApiError, ErrorCode, require_found
from dropslip.events.history import record_event
from dropslip.events.models import EventType
from dropslip.geocoding.confirmed_pins import save_confirmed_pins
from dropslip.members.models import Member
from dropslip.notifications.recording import notify_driver_of_change
from dropslip.tasks.changes import mark_office_change
from dropslip.tasks.locking import lock_company, lock_task_and_copies
from dropslip.tasks.models import OPEN_TASK_STATUSES, Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.progress import complete_task_if_finished
from dropslip.tasks.service import assign_driver, publish_task
from dropslip.tasks.stops import (
    CONTENT_FIELDS,
    append_copy,
    append_stop,
    issue_receipt_code,
    restore_originals,
    set_content,
    withdraw_stop,
)
from dropslip.tasks.validation import (
    get_company_member,
    require_publishable_stops,
    require_status,
    require_unused_reference,
    resolve_stop_values,
)

# While these stay the same, a stop with a new address is still the same delivery.
RECIPIENT_FIELDS = ("customer_id", "recipient_name", "recipient_email")


def edit_task(member: Member, task_id: UUID, body: Body) -> Task:
    lock_company(member)
    task = lock_task_and_copies(member, task_id)
    require_status(task, [TaskStatus.DRAFT, *OPEN_TASK_STATUSES])
    if body["version"] != task.version:
        raise ApiError(
            409, ErrorCode.STALE_VERSION, f"version={body['version']} is stale; the task has {task.version}."
        )
    if (body["ref"], body["delivery_date"]) != (task.ref, task.delivery_date):
        require_unused_reference(member, body["ref"], body["delivery_date"])
    stop_bodies = resolve_stop_values(member, body["stops"])
    earlier_pins = {get_pin(stop) for stop in task.stops}
    if task.status == TaskStatus.DRAFT:
        edit_draft(member, task, body, stop_bodies)
    else:
        edit_published_task(member, task, body, stop_bodies)
    save_confirmed_pins(member.company_id, [stop for stop in task.stops if get_pin(stop) not in earlier_pins])
    return task


def get_pin(stop: Stop) -> tuple[object, ...]:
    return stop.address, stop.lat, stop.lng, stop.pin_is_approximate


def has_changed(stop: Stop, stop_body: Body, field_names: tuple[str, ...]) -> bool:
    return any(getattr(stop, name) != stop_body[name] for name in field_names)


def match_stops(task: Task, stop_bodies: list[Body]) -> tuple[list[Stop | None], list[Stop]]:
    """Returns the existing stop of each body (None for a new one), and the stops that the form omits."""
    unmatched = {stop.id: stop for stop in task.counted_stops}
    matches = [
        require_found(unmatched.pop(body["id"], None), "stops.id", body["id"]) if body["id"] else None
        for body in stop_bodies
    ]
    return matches, list(unmatched.values())


def edit_draft(member: Member, task: Task, body: Body, stop_bodies: list[Body]) -> None:
    task.driver = get_company_member(member, body["driver_id"]) if body["driver_id"] else None
    task.ref, task.delivery_date = body["ref"], body["delivery_date"]
    matches, omitted_stops = match_stops(task, stop_bodies)
    for stop in omitted_stops:
        task.stops.remove(stop)
    for number, (match, stop_body) in enumerate(zip(matches, stop_bodies, strict=True), 1):
        stop = match or append_stop(task, stop_body)
        set_content(stop, stop_body)
        stop.number = stop.sort_index = number
    if body["publish"]:
        publish_task(member, task)
    else:
        mark_office_change(task, [])


def edit_published_task(member: Member, task: Task, body: Body, stop_bodies: list[Body]) -> None:
    require_publishable_stops(stop_bodies)
    matches, omitted_stops = match_stops(task, stop_bodies)
    if is_form_unchanged(task, body, matches, stop_bodies):
        return
    needs_acceptance = (body["driver_id"], body["delivery_date"]) != (task.driver_id, task.delivery_date)
    task.ref, task.delivery_date = body["ref"], body["delivery_date"]
    record_event(EventType.EDITED, member, task)
    for stop in omitted_stops:
        require_pending(stop)
        withdraw_stop(member, stop)
    for sort_index, (match, stop_body) in enumerate(zip(matches, stop_bodies, strict=True), 1):
        stop = edit_published_stop(member, match, stop_body) if match else add_published_stop(member, task, stop_body)
        stop.sort_index = sort_index
    restore_originals(stop for stop in task.stops if stop.withdrawn_at)
    if needs_acceptance:
        assign_driver(member, task, body["driver_id"])
    else:
        notify_driver_of_change(task)
    complete_task_if_finished(task, member, get_current_time())
    mark_office_change(task, task.stops)


def is_form_unchanged(task: Task, body: Body, matches: list[Stop | None], stop_bodies: list[Body]) -> bool:
    stops = task.counted_stops
    return (
        all(getattr(task, name) == body[name] for name in ("ref", "delivery_date", "driver_id"))
        and matches == stops
        and not any(has_changed(stop, values, CONTENT_FIELDS) for stop, values in zip(stops, stop_bodies, strict=True))
    )


def require_pending(stop: Stop) -> None:
    if stop.status != StopStatus.PENDING:
        raise ApiError(409, ErrorCode.STOP_NOT_EDITABLE, f"stop_id={stop.id} has status={stop.status}, not pending.")


def add_published_stop(member: Member, task: Task, stop_body: Body, original: Stop | None = None) -> Stop:
    stop = append_copy(task, original, stop_body) if original else append_stop(task, stop_body)
    issue_receipt_code(stop)
    record_event(EventType.STOP_ADDED, member, task, stop)
    return stop


def edit_published_stop(member: Member, stop: Stop, stop_body: Body) -> Stop:
    """A published stop keeps its customer and address for life, so changing either replaces it."""
    if not has_changed(stop, stop_body, CONTENT_FIELDS):
        return stop
    require_pending(stop)
    if has_changed(stop, stop_body, ("customer_id", "address")):
        withdraw_stop(member, stop)
        is_same_delivery = not has_changed(stop, stop_body, RECIPIENT_FIELDS)
        return add_published_stop(member, stop.task, stop_body, stop if is_same_delivery else None)
    known_modes = {*stop.former_receipt_modes, *stop.allowed_receipt_modes}
    stop.former_receipt_modes = sorted(known_modes - set(stop_body["allowed_receipt_modes"]))
    set_content(stop, stop_body)
    issue_receipt_code(stop)
    return stop
