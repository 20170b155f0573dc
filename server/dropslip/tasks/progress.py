"""The state changes of a stop and its task that drivers and the office share."""

from collections.abc import Iterable
from datetime import datetime

from sqlalchemy import delete, exists, select

from dropslip.database import db
from dropslip.events.history import record_event
from dropslip.events.models import Attempt, AttemptOutcome, ConflictStatus, EventType, Feedback
from dropslip.events.records import AttemptRecord, FeedbackRecord, StopRecord
from dropslip.members.models import Member
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import notify_customer, notify_office
from dropslip.positions.models import DriverPosition
from dropslip.tasks.models import IS_UNFINISHED_STOP, CloseReason, Stop, StopStatus, Task, TaskStatus

OUTCOME_NOTIFICATIONS = {
    StopStatus.DELIVERED: NotificationType.STOP_DELIVERED,
    StopStatus.PARTIAL: NotificationType.STOP_PARTIAL,
    StopStatus.FAILED: NotificationType.STOP_FAILED,
}


def start_task(task: Task, at: datetime) -> None:
    if task.status == TaskStatus.ACCEPTED:
        task.status = TaskStatus.IN_PROGRESS
        task.started_at = at


def end_attempt(attempt: Attempt | AttemptRecord, outcome: AttemptOutcome, at: datetime) -> None:
    attempt.outcome, attempt.ended_at = outcome, at


def clear_stop_progress(stop: Stop | StopRecord) -> None:
    stop.status = StopStatus.PENDING
    stop.attempt_id = stop.active_driver_id = stop.issue_category = stop.close_reason = None
    stop.is_recorded_by_office = False
    stop.eta = stop.eta_updated_at = stop.underway_at = stop.arrived_at = stop.completed_at = None


def set_stop_outcome(
    stop: Stop | StopRecord,
    attempt: Attempt | AttemptRecord,
    feedback: Feedback | FeedbackRecord | None,
    status: StopStatus,
    at: datetime,
) -> None:
    end_attempt(attempt, AttemptOutcome(status), at)
    clear_stop_progress(stop)
    stop.status = status
    stop.attempt_id = attempt.id
    stop.issue_category = feedback.category if feedback else None
    stop.underway_at, stop.arrived_at, stop.completed_at = attempt.started_at, attempt.arrived_at, at


def reset_stop(stop: Stop, at: datetime) -> None:
    """Makes `stop` pending, and interrupts its attempt if that is still running."""
    if stop.attempt is not None and stop.attempt.outcome is None:
        end_attempt(stop.attempt, AttemptOutcome.INTERRUPTED, at)
    clear_stop_progress(stop)
    stop.attempt = None


def finish_stop(stop: Stop, attempt: Attempt, status: StopStatus, at: datetime) -> None:
    """Gives `stop` the outcome of `attempt`, in place of any other attempt."""
    feedback = attempt.feedback
    reset_stop(stop, at)
    set_stop_outcome(stop, attempt, feedback, status, at)
    stop.attempt = attempt
    if attempt.is_recorded_by_office:
        stop.is_recorded_by_office, stop.underway_at = True, None
    if stop.is_current:
        notify_customer(OUTCOME_NOTIFICATIONS[status], stop)


def open_receipt_conflict(stop: Stop) -> None:
    """Makes a running attempt with a receipt a sync conflict: once its stop is closed, no Complete may follow."""
    attempt = stop.attempt
    if attempt is None or attempt.outcome is not None or attempt.receipt is None:
        return
    end_attempt(attempt, AttemptOutcome.INTERRUPTED, attempt.receipt.captured_at)
    if attempt.conflict_status != ConflictStatus.OPEN:
        attempt.conflict_status = ConflictStatus.OPEN
        notify_office(NotificationType.SYNC_CONFLICT, stop.task, stop)


def close_stops(stops: Iterable[Stop], reason: CloseReason, at: datetime) -> None:
    for stop in stops:
        open_receipt_conflict(stop)
        reset_stop(stop, at)
        stop.status = StopStatus.FAILED
        stop.close_reason = reason
        stop.completed_at = at
        if reason != CloseReason.MOVED:
            notify_customer(NotificationType.STOP_FAILED, stop)


def complete_task_if_finished(task: Task, actor: Member, at: datetime) -> None:
    if task.status not in (TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS):
        return
    if db.session.scalar(select(exists().where(Stop.task_id == task.id, IS_UNFINISHED_STOP))):
        return
    task.status = TaskStatus.COMPLETED
    task.completed_at = at
    db.session.execute(
        delete(DriverPosition).where(DriverPosition.driver_id == task.driver_id, DriverPosition.task_id == task.id)
    )
    record_event(EventType.TASK_COMPLETED, actor, task, at=at)
    notify_office(NotificationType.TASK_COMPLETED, task)
