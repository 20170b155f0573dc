"""Moves unfinished stops, and reschedules failed or partial ones, by copying them into another task."""

from typing import Any
from uuid import UUID

from dropslip.api.fields import Body
from dropslip.api.idempotency import hash_content
from dropslip.database import get_current_time
from dropslip.errors import ApiError, ErrorCode, build_field_error, require_found
from dropslip.events.history import find_repeated_event, record_event
from dropslip.events.models import EventType
from dropslip.members.models import Member
from dropslip.notifications.recording import notify_driver_of_change
from dropslip.tasks.changes import mark_office_change
from dropslip.tasks.locking import lock_company, lock_stop, lock_task_and_copies
from dropslip.tasks.models import MAX_STOP_COUNT, OPEN_TASK_STATUSES, CloseReason, Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.progress import close_stops, complete_task_if_finished
from dropslip.tasks.service import create_empty_draft, publish_task
from dropslip.tasks.stops import append_copy, get_content
from dropslip.tasks.validation import require_status
from dropslip.tasks.visibility import get_visible_task


def move_stops(member: Member, task_id: UUID, body: Body) -> Task:
    """Returns the task that received the stops."""
    lock_company(member)
    task = lock_task_and_copies(member, task_id, body["target_task_id"])
    content_hash = hash_content(task_id, body)
    if event := find_repeated_event(body["client_id"], content_hash):
        return get_visible_task(member, UUID(event.details["target_task_id"]))
    require_status(task, OPEN_TASK_STATUSES)
    stops = get_movable_stops(task, body)
    target = copy_stops(member, {stop: get_content(stop) for stop in stops}, body)
    now = get_current_time()
    close_stops(stops, CloseReason.MOVED, now)
    events = [record_event(EventType.STOP_MOVED, member, task, stop, details=describe_target(target)) for stop in stops]
    events[0].id, events[0].content_hash = body["client_id"], content_hash
    notify_driver_of_change(task)
    complete_task_if_finished(task, member, now)
    mark_office_change(task, stops)
    return target


def get_movable_stops(task: Task, body: Body) -> list[Stop]:
    if body["target_task_id"] == task.id:
        raise build_field_error(ErrorCode.INVALID_REQUEST, "target_task_id", f"{task.id} already holds the stops.")
    stop_ids = set(body["stop_ids"])
    stops = [stop for stop in task.stops if stop.id in stop_ids]
    for stop_id in stop_ids - {stop.id for stop in stops}:
        require_found(None, "stop_ids", stop_id)
    for stop in stops:
        if not stop.is_unfinished:
            raise ApiError(409, ErrorCode.STOP_NOT_EDITABLE, f"stop_id={stop.id} is finished or withdrawn.")
    is_unaccepted = task.status in (TaskStatus.ASSIGNED, TaskStatus.DECLINED)
    if is_unaccepted and len(stops) == len(task.counted_stops):
        raise build_field_error(ErrorCode.STOPS_REQUIRED, "stop_ids", "Reassign the task instead of emptying it.")
    return stops


def reschedule_stop(member: Member, stop_id: UUID, body: Body) -> Task:
    """Returns the task that received the copy."""
    lock_company(member)
    stop = lock_stop(member, stop_id, body["target_task_id"])
    content_hash = hash_content(stop_id, body)
    if event := find_repeated_event(body["client_id"], content_hash):
        return get_visible_task(member, UUID(event.details["target_task_id"]))
    if not stop.is_current:
        raise ApiError(409, ErrorCode.STOP_RESCHEDULED, f"stop_id={stop.id} already has a copy in another task.")
    if stop.status not in (StopStatus.FAILED, StopStatus.PARTIAL):
        raise ApiError(409, ErrorCode.STOP_NOT_EDITABLE, f"stop_id={stop.id} has status={stop.status}.")
    target = copy_stops(member, {stop: get_content(stop) | {"expected_codes": get_undelivered_codes(stop)}}, body)
    if target.delivery_date < member.company.get_today():
        raise build_field_error(ErrorCode.DATE_IN_PAST, "delivery_date", f"{target.delivery_date} is before today.")
    event = record_event(EventType.STOP_RESCHEDULED, member, stop.task, stop, details=describe_target(target))
    event.id, event.content_hash = body["client_id"], content_hash
    mark_office_change(stop.task, [stop])
    return target


def get_undelivered_codes(stop: Stop) -> list[str]:
    feedback = stop.attempt.accepted_feedback if stop.attempt else None
    if stop.status == StopStatus.PARTIAL and feedback and feedback.undelivered_codes:
        return feedback.undelivered_codes
    return stop.expected_codes


def describe_target(target: Task) -> dict[str, Any]:
    return {"target_task_id": str(target.id), "target_ref": target.ref, "target_date": target.delivery_date.isoformat()}


def copy_stops(member: Member, contents: dict[Stop, Body], body: Body) -> Task:
    """Appends a copy of each stop, with the given content, to the task that `body` names or describes."""
    if body["new_task"]:
        target = create_empty_draft(member, **body["new_task"])
    else:
        target = get_visible_task(member, body["target_task_id"])
        require_status(target, OPEN_TASK_STATUSES)
    if len(target.counted_stops) + len(contents) > MAX_STOP_COUNT:
        raise build_field_error(
            ErrorCode.TOO_MANY_STOPS, "target_task_id", f"A task holds {MAX_STOP_COUNT} stops at most."
        )
    copies = [append_copy(target, stop, content) for stop, content in contents.items()]
    if body["new_task"]:
        publish_task(member, target)
        return target
    for copy in copies:
        record_event(EventType.STOP_ADDED, member, target, copy)
    notify_driver_of_change(target)
    mark_office_change(target, copies)
    return target
