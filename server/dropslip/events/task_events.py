"""Processes a driver's action on a whole task: accept, decline or end the route."""

from msgspec.structs import asdict

from dropslip.database import db
from dropslip.errors import require_found
from dropslip.events.actions import DriverAction, build_driver_condition, build_event, hash_action
from dropslip.events.history import find_repeated_event
from dropslip.events.models import EventType, TaskEvent
from dropslip.events.refusals import build_refusal_error
from dropslip.events.rules import RuleState, find_refusal
from dropslip.members.models import Member
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import notify_office
from dropslip.tasks.changes import publish_task_change
from dropslip.tasks.locking import lock_tasks
from dropslip.tasks.models import CloseReason, Task, TaskStatus
from dropslip.tasks.progress import close_stops, complete_task_if_finished


def process_task_action(driver: Member, client_id: str, action: DriverAction) -> TaskEvent:
    tasks = lock_tasks(Task.id == action.task_id, build_driver_condition(driver.id))
    task = require_found(next(iter(tasks), None), "task_id", action.task_id)
    if repeated_event := find_repeated_event(client_id, hash_action(driver.id, action)):
        return repeated_event
    record = build_event(driver.id, client_id, action)
    if refusal_code := find_refusal(action.type, RuleState(task.status, task.driver_id == driver.id)):
        raise build_refusal_error(record, refusal_code)
    event = TaskEvent(**asdict(record) | {"details": action.payload})
    db.session.add(event)
    apply_task_event(driver, event, task)
    publish_task_change(task, task.stops)
    return event


def apply_task_event(driver: Member, event: TaskEvent, task: Task) -> None:
    match event.type:
        case EventType.ACCEPTED:
            task.status = TaskStatus.ACCEPTED
            task.accepted_at = event.at
            notify_office(NotificationType.TASK_ACCEPTED, task)
        case EventType.DECLINED:
            task.status = TaskStatus.DECLINED
            task.decline_reason = event.details["reason"]
            notify_office(NotificationType.TASK_DECLINED, task, reason=task.decline_reason)
        case EventType.ROUTE_ENDED:
            stops = [stop for stop in task.stops if stop.is_unfinished]
            event.details = {"stop_count": len(stops)}
            close_stops(stops, CloseReason.NOT_ATTEMPTED, event.at)
    complete_task_if_finished(task, driver, event.at)
