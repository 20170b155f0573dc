"""The dispatcher's decision on proof that a rule refused."""

from datetime import datetime

from sqlalchemy import select

from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode, require_found
from dropslip.events.history import record_event
from dropslip.events.models import Attempt, AttemptOutcome, ConflictStatus, EventType
from dropslip.events.rules import get_completion_status
from dropslip.members.models import Member
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import notify_driver
from dropslip.tasks.changes import mark_office_change, publish_task_change
from dropslip.tasks.locking import lock_stop, lock_task
from dropslip.tasks.models import Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.progress import complete_task_if_finished, finish_stop
from dropslip.tasks.service import mark_cancelled
from dropslip.tasks.stops import list_linked_stops, restore_originals, withdraw_stop
from dropslip.tasks.visibility import select_visible_stops

DRIVEN_STATUSES = (TaskStatus.ASSIGNED, TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS)


def lock_open_conflict(member: Member, attempt_id: str) -> tuple[Stop, Attempt]:
    statement = (
        select_visible_stops(member).with_only_columns(Stop.id).join(Stop.attempts).where(Attempt.id == attempt_id)
    )
    stop = lock_stop(member, require_found(db.session.scalar(statement), "attempt_id", attempt_id))
    attempt = db.session.scalars(select(Attempt).where(Attempt.id == attempt_id)).one()
    if attempt.conflict_status != ConflictStatus.OPEN:
        message = f"attempt_id={attempt_id} has conflict_status={attempt.conflict_status}, not open."
        raise ApiError(409, ErrorCode.CONFLICT_RESOLVED, message)
    return stop, attempt


def dismiss_conflict(member: Member, attempt_id: str) -> None:
    stop, attempt = lock_open_conflict(member, attempt_id)
    attempt.conflict_status = ConflictStatus.DISMISSED
    record_event(EventType.CONFLICT_DISMISSED, member, stop.task, stop, attempt_id=attempt.id)
    publish_task_change(stop.task, [])


def apply_conflict(member: Member, attempt_id: str) -> None:
    stop, attempt = lock_open_conflict(member, attempt_id)
    if stop.status == StopStatus.DELIVERED:
        raise ApiError(409, ErrorCode.STOP_ALREADY_DELIVERED, f"stop_id={stop.id} is already delivered.")
    attempt.conflict_status = ConflictStatus.APPLIED
    attempt.is_corrected = False
    feedback = attempt.feedback
    status = get_completion_status(attempt.receipt is not None, feedback.outcome if feedback else None)
    details = {"outcome": status or AttemptOutcome.RETRY}
    record_event(EventType.CONFLICT_APPLIED, member, stop.task, stop, attempt_id=attempt.id, details=details)
    if status is None:
        # The driver meant to come back, so the stop keeps its status.
        publish_task_change(stop.task, [])
        return
    stop.attempt_count = max(stop.attempt_count, 1)
    finish_stop(stop, attempt, status, attempt.ended_at or get_proof_time(attempt))
    withdraw_pending_copies(member, stop)
    settle_task(member, stop.task, stop)


def get_proof_time(attempt: Attempt) -> datetime:
    receipt_times = [receipt.captured_at for receipt in attempt.receipts]
    return max(receipt_times + [feedback.created_at for feedback in attempt.feedback_reports])


def withdraw_pending_copies(member: Member, stop: Stop) -> None:
    copies = [copy for copy in list_linked_stops(stop) if copy.sequence > stop.sequence]
    for copy in copies:
        # A copy made while this request waited for its locks is in a task that it has not locked yet.
        task = lock_task(member, copy.task_id)
        if copy.status == StopStatus.PENDING and copy.withdrawn_at is None and task.status != TaskStatus.CANCELLED:
            withdraw_stop(member, copy)
            settle_task(member, task, copy)
    restore_originals(copy for copy in copies if copy.withdrawn_at or copy.task.status == TaskStatus.CANCELLED)


def settle_task(member: Member, task: Task, changed_stop: Stop) -> None:
    """Tells the driver of the change, and ends the task if nothing is left to do."""
    if task.status in (TaskStatus.ASSIGNED, TaskStatus.ACCEPTED) and not task.counted_stops:
        mark_cancelled(member, task)
        return
    if task.status in DRIVEN_STATUSES:
        notify_driver(NotificationType.TASK_CHANGED, task, task.driver_id)
    complete_task_if_finished(task, member, get_current_time())
    mark_office_change(task, [changed_stop])
