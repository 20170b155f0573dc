"""The state change that each accepted driver event makes."""

from dropslip.api.fields import Body
from dropslip.events.models import Attempt, AttemptOutcome, EventType, FeedbackOutcome, TaskEvent
from dropslip.events.rules import get_completion_status
from dropslip.members.models import Member
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import notify_customer, notify_office
from dropslip.tasks.models import CloseReason, Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.progress import close_stops, complete_task_if_finished, finish_stop, reset_stop, start_task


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


def apply_attempt_event(driver: Member, event: TaskEvent, task: Task, stop: Stop, attempt: Attempt) -> None:
    match event.type:
        case EventType.STOP_UNDERWAY:
            start_attempt(driver, task, stop, attempt)
        case EventType.STOP_RELEASED:
            reset_stop(stop, event.at, AttemptOutcome.RELEASED)
            stop.attempt_count -= 1
        case EventType.ARRIVED:
            stop.status = StopStatus.ARRIVED
            stop.arrived_at = event.at
        case EventType.FEEDBACK:
            notify_office(NotificationType.FEEDBACK_FILED, task, stop, category=event.details["category"])
            if event.details["outcome"] == FeedbackOutcome.RETRY:
                reset_stop(stop, event.at, AttemptOutcome.RETRY)
        case EventType.COMPLETED:
            complete_attempt(event, stop, attempt)
            complete_task_if_finished(task, driver, event.at)
        case EventType.STOP_REOPENED:
            reset_stop(stop, event.at)


def apply_load_scan(stop: Stop, scan: Body) -> None:
    code = scan["matched_code"] or scan["code"]
    if scan["matched"] and code in stop.expected_codes and code not in stop.loaded_codes:
        stop.loaded_codes = [*stop.loaded_codes, code]


def start_attempt(driver: Member, task: Task, stop: Stop, attempt: Attempt) -> None:
    attempt.outcome = None
    start_task(task, attempt.started_at)
    stop.status = StopStatus.UNDERWAY
    stop.active_driver_id = driver.id
    stop.attempt = attempt
    stop.attempt_count += 1
    stop.underway_at = attempt.started_at
    notify_customer(NotificationType.STOP_UNDERWAY, stop)


def complete_attempt(event: TaskEvent, stop: Stop, attempt: Attempt) -> None:
    # The driver replaced whatever was refused in this attempt, so nothing is left to decide.
    attempt.conflict_status = None
    receipt, feedback = attempt.receipt, attempt.feedback
    status = get_completion_status(receipt is not None, feedback.outcome if feedback else None)
    assert status is not None, "find_refusal admits Complete only for an attempt with an outcome"
    details: Body = {"outcome": status}
    if receipt:
        details.update(receipt_mode=receipt.mode, receiver_name=receipt.receiver_name)
    if feedback:
        details.update(category=feedback.category, photo_count=len(feedback.photo_keys))
    event.details = details
    finish_stop(stop, attempt, status, event.at)
