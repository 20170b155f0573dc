"""The state change that each accepted stop event makes."""

from dropslip.api.fields import Body
from dropslip.database import db
from dropslip.events.models import AttemptOutcome, EventType, FeedbackOutcome
from dropslip.events.records import AttemptRecord, StopRecord
from dropslip.events.rules import get_completion_status
from dropslip.events.stop_change import StopChange
from dropslip.members.models import Member
from dropslip.notifications.models import NotificationType
from dropslip.tasks.models import StopStatus, TaskStatus
from dropslip.tasks.progress import (
    OUTCOME_NOTIFICATIONS,
    clear_stop_progress,
    complete_task_if_finished,
    end_attempt,
    set_stop_outcome,
    start_task,
)


def apply_attempt_event(change: StopChange, attempt: AttemptRecord) -> None:
    event, stop = change.event, change.stop
    match event.type:
        case EventType.STOP_UNDERWAY:
            start_attempt(change, attempt)
        case EventType.STOP_RELEASED:
            abandon_attempt(change, attempt, AttemptOutcome.RELEASED)
            stop.attempt_count -= 1
        case EventType.ARRIVED:
            stop.status = StopStatus.ARRIVED
            stop.arrived_at = event.at
        case EventType.FEEDBACK:
            change.notify_office(NotificationType.FEEDBACK_FILED, category=event.details["category"])
            if event.details["outcome"] == FeedbackOutcome.RETRY:
                abandon_attempt(change, attempt, AttemptOutcome.RETRY)
        case EventType.COMPLETED:
            complete_attempt(change, attempt)
        case EventType.STOP_REOPENED:
            clear_stop_progress(stop)


def apply_load_scan(stop: StopRecord, scan: Body) -> None:
    code = scan["matched_code"] or scan["code"]
    if scan["matched"] and code in stop.expected_codes and code not in stop.loaded_codes:
        stop.loaded_codes.append(code)


def start_attempt(change: StopChange, attempt: AttemptRecord) -> None:
    attempt.outcome = None
    change.stop.status = StopStatus.UNDERWAY
    change.stop.active_driver_id = attempt.actor_id
    change.stop.attempt_id = attempt.id
    change.stop.attempt_count += 1
    change.stop.underway_at = attempt.started_at
    change.notify_customer(NotificationType.STOP_UNDERWAY)
    if change.state.task.status == TaskStatus.ACCEPTED:
        change.add_follow_up(lambda stop: start_task(stop.task, attempt.started_at))


def abandon_attempt(change: StopChange, attempt: AttemptRecord, outcome: AttemptOutcome) -> None:
    """Ends the running `attempt` with `outcome`, and makes its stop pending."""
    end_attempt(attempt, outcome, change.event.at)
    clear_stop_progress(change.stop)


def complete_attempt(change: StopChange, attempt: AttemptRecord) -> None:
    event, receipt, feedback = change.event, change.state.accepted_receipt, change.state.accepted_feedback
    status = get_completion_status(receipt is not None, feedback.outcome if feedback else None)
    assert status is not None, "find_refusal admits Complete only for an attempt with an outcome"
    # The driver replaced whatever was refused in this attempt, so nothing is left to decide.
    attempt.conflict_status = None
    event.details["outcome"] = status
    if receipt:
        event.details.update(receipt_mode=receipt.mode, receiver_name=receipt.receiver_name)
    if feedback:
        event.details.update(category=feedback.category, photo_count=len(feedback.photo_keys))
    set_stop_outcome(change.stop, attempt, feedback, status, event.at)
    if change.stop.is_current:
        change.notify_customer(OUTCOME_NOTIFICATIONS[status])
    if not change.state.has_other_unfinished_stop:
        change.add_follow_up(
            lambda stop: complete_task_if_finished(stop.task, db.session.get_one(Member, event.actor_id), event.at)
        )
