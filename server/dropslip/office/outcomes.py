"""Records or corrects a stop's outcome from the office."""

from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from dropslip.api.fields import Body
from dropslip.api.idempotency import hash_content
from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode
from dropslip.events.history import find_repeated_event, record_event
from dropslip.events.models import Attempt, AttemptOutcome, EventType, Feedback, FeedbackOutcome, Receipt
from dropslip.media.attachment import attach_media
from dropslip.members.models import Member
from dropslip.notifications.recording import notify_driver_of_change
from dropslip.tasks.changes import mark_office_change
from dropslip.tasks.locking import lock_stop
from dropslip.tasks.models import FeedbackCategory, ReceiptMode, Stop, StopStatus, TaskStatus
from dropslip.tasks.progress import (
    complete_task_if_finished,
    finish_stop,
    open_receipt_conflict,
    reset_stop,
    start_task,
)
from dropslip.tasks.validation import require_status


class OfficeOutcome(StrEnum):
    DELIVERED = auto()
    PARTIAL = auto()
    FAILED = auto()
    PENDING = auto()


def record_outcome(member: Member, stop_id: UUID, body: Body) -> None:
    stop = lock_stop(member, stop_id)
    content_hash = hash_content(stop_id, body)
    if find_repeated_event(body["client_id"], content_hash):
        return
    status = StopStatus(body["outcome"])
    require_recordable(member, stop, status)
    task, now = stop.task, get_current_time()
    attempt = create_office_attempt(member, stop, status, body, now)
    if status == StopStatus.FAILED:
        open_receipt_conflict(stop)
    if stop.attempt is not None:
        stop.attempt.is_corrected = True
    if not stop.is_finished:
        start_task(task, now)
    if status == StopStatus.PENDING:
        stop.attempt_count -= 1 if stop.attempt else 0
        reset_stop(stop, now)
    else:
        stop.attempt_count += 0 if stop.attempt else 1
        finish_stop(stop, attempt, status, now)
    details = {"reason": body["reason"], "outcome": attempt.outcome}
    event = record_event(EventType.OUTCOME_RECORDED, member, task, stop, attempt_id=attempt.id, details=details)
    event.id, event.content_hash = body["client_id"], content_hash
    notify_driver_of_change(task)
    complete_task_if_finished(task, member, now)
    mark_office_change(task, [stop])


def require_recordable(member: Member, stop: Stop, status: StopStatus) -> None:
    task = stop.task
    if not stop.is_current:
        raise ApiError(409, ErrorCode.STOP_RESCHEDULED, f"stop_id={stop.id} has a copy in another task.")
    if stop.has_outcome and status != StopStatus.PENDING:
        # An applied sync conflict gives an outcome even to a withdrawn stop or in a cancelled task.
        return
    if stop.withdrawn_at is not None:
        raise ApiError(409, ErrorCode.STOP_WITHDRAWN, f"stop_id={stop.id} is withdrawn.")
    if status == StopStatus.PENDING:
        require_status(task, [TaskStatus.IN_PROGRESS])
        if stop.status == StopStatus.PENDING:
            raise ApiError(409, ErrorCode.STOP_NOT_EDITABLE, f"stop_id={stop.id} is already pending.")
    require_status(task, [TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS, TaskStatus.COMPLETED])
    if task.delivery_date > member.company.get_today():
        raise ApiError(409, ErrorCode.TASK_SCHEDULED, f"task_id={task.id} is scheduled for {task.delivery_date}.")


def create_office_attempt(member: Member, stop: Stop, status: StopStatus, body: Body, now: datetime) -> Attempt:
    """The attempt reads as a retry until the stop is finished with it."""
    attempt = Attempt(id=body["client_id"], stop_id=stop.id, actor_id=member.id, office_reason=body["reason"])
    attempt.started_at = attempt.ended_at = now
    attempt.outcome = AttemptOutcome.RETRY
    image_keys = [body["image_key"]] if body["image_key"] else []
    attach_media(member.id, image_keys, stop.id)
    is_handed_over = status in (StopStatus.DELIVERED, StopStatus.PARTIAL)
    if is_handed_over and (image_keys or body["receiver_name"]):
        receipt = Receipt(stop_id=stop.id, mode=ReceiptMode.PHOTO_SLIP, captured_at=now)
        receipt.receiver_name, receipt.image_key = body["receiver_name"], body["image_key"]
        attempt.receipts.append(receipt)
    if status in (StopStatus.PARTIAL, StopStatus.FAILED):
        default_category = FeedbackCategory.PARTIAL if is_handed_over else FeedbackCategory.OTHER
        feedback = Feedback(
            stop_id=stop.id,
            category=body["category"] or default_category,
            note="",
            outcome=FeedbackOutcome(status),
            photo_keys=[] if is_handed_over else image_keys,
            undelivered_codes=body["undelivered_codes"],
            created_at=now,
        )
        attempt.feedback_reports.append(feedback)
    db.session.add(attempt)
    return attempt
