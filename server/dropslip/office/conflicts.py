"""The dispatcher's decision on proof that a rule refused."""

from datetime import datetime

from sqlalchemy import select

from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode, require_found
from dropslip.events.history import record_event
from dropslip.events.models import Attempt, AttemptOutcome, ConflictStatus, EventType, FeedbackOutcome
from dropslip.events.rules import get_completion_status
from dropslip.members.models import Member
from dropslip.notifications.recording import notify_driver_of_change
from dropslip.office.linked_stops import update_current_stop, withdraw_superseded_stops
from dropslip.tasks.changes import mark_office_change, publish_task_change
from dropslip.tasks.locking import lock_stop
from dropslip.tasks.models import CANCELLABLE_TASK_STATUSES, Stop, StopStatus, Task
from dropslip.tasks.progress import complete_task_if_finished, finish_stop
from dropslip.tasks.service import mark_cancelled
from dropslip.tasks.visibility import select_visible_stops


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
    accept_proof(attempt)
    feedback_outcome = attempt.feedback.outcome if attempt.feedback else None
    status = get_completion_status(attempt.receipt is not None, feedback_outcome)
    details = {"outcome": status or AttemptOutcome.RETRY}
    record_event(EventType.CONFLICT_APPLIED, member, stop.task, stop, attempt_id=attempt.id, details=details)
    if status is not None:
        apply_outcome(member, stop, attempt, status)
    elif feedback_outcome == FeedbackOutcome.RETRY:
        # The driver meant to come back, so the stop keeps its status.
        attempt.outcome, attempt.ended_at = AttemptOutcome.RETRY, get_end_time(attempt)
    stop.attempt_count = max(stop.attempt_count, sum(other.is_reported for other in stop.attempts))
    publish_task_change(stop.task, [stop])


def accept_proof(attempt: Attempt) -> None:
    attempt.conflict_status = ConflictStatus.APPLIED
    attempt.is_corrected = False
    for receipt in attempt.receipts:
        receipt.is_refused = False
    for feedback in attempt.feedback_reports:
        feedback.is_refused = False


def get_end_time(attempt: Attempt) -> datetime:
    """An attempt whose Complete never arrived ends with its latest proof."""
    receipt_times = [receipt.captured_at for receipt in attempt.receipts]
    return attempt.ended_at or max(receipt_times + [feedback.created_at for feedback in attempt.feedback_reports])


def apply_outcome(member: Member, stop: Stop, attempt: Attempt, status: StopStatus) -> None:
    if stop.attempt is not None and stop.is_recorded_by_office:
        stop.attempt.is_corrected = True
    withdrawn_stops = withdraw_superseded_stops(member, stop, status)
    update_current_stop(stop, status)
    finish_stop(stop, attempt, status, get_end_time(attempt))
    for task in {changed_stop.task for changed_stop in (stop, *withdrawn_stops)}:
        update_task_status(member, task)


def update_task_status(member: Member, task: Task) -> None:
    """Notifies the driver, and ends `task` if it has no unfinished stop."""
    if task.status in CANCELLABLE_TASK_STATUSES and not task.counted_stops:
        mark_cancelled(member, task)
        return
    notify_driver_of_change(task)
    complete_task_if_finished(task, member, get_current_time())
    mark_office_change(task, [])
