"""What happens to a stop event that a rule refused."""

from dropslip.errors import ApiError, ErrorCode
from dropslip.events.models import AttemptOutcome, ConflictStatus, EventType
from dropslip.events.records import AttemptRecord, EventRecord
from dropslip.events.stop_change import StopChange
from dropslip.events.transitions import abandon_attempt
from dropslip.notifications.models import NotificationType

RECEIPT_REFUSALS = (
    ErrorCode.RECEIPT_MODE_NOT_ALLOWED,
    ErrorCode.RECEIVER_NAME_REQUIRED,
    ErrorCode.RECEIPT_IMAGE_REQUIRED,
    ErrorCode.INVALID_RECEIPT_CODE,
)


def build_refusal_error(event: EventRecord, refusal_code: ErrorCode) -> ApiError:
    message = f"type={event.type} is refused for task_id={event.task_id}, stop_id={event.stop_id}: {refusal_code}."
    return ApiError(
        422 if refusal_code in RECEIPT_REFUSALS else 409, refusal_code, message, is_conflict=event.is_conflict
    )


def handle_refused_event(change: StopChange, attempt: AttemptRecord) -> None:
    event = change.event
    attempt.refusal_code = attempt.refusal_code or event.refusal_code
    is_active = change.stop.attempt_id == attempt.id and attempt.outcome is None
    if event.type == EventType.COMPLETED and is_active:
        # The phone has moved on, so the stop must not block the driver's later stops.
        abandon_attempt(change, attempt, AttemptOutcome.INTERRUPTED)
    elif event.type == EventType.COMPLETED and attempt.outcome == AttemptOutcome.INTERRUPTED:
        attempt.ended_at = event.at
    if should_open_conflict(change, attempt):
        attempt.conflict_status = ConflictStatus.OPEN
        change.notify_office(NotificationType.SYNC_CONFLICT, driver_id=event.actor_id)
    event.is_conflict = attempt.conflict_status is not None


def should_open_conflict(change: StopChange, attempt: AttemptRecord) -> bool:
    event, state = change.event, change.state
    if attempt.conflict_status == ConflictStatus.OPEN:
        return False
    if event.type == EventType.FEEDBACK_WITHDRAWN and attempt.conflict_status == ConflictStatus.APPLIED:
        # The office decided before the phone had sent the whole attempt.
        return True
    if event.type in (EventType.RECEIPT, EventType.FEEDBACK):
        return attempt.outcome != AttemptOutcome.DELIVERED or attempt.conflict_status is not None
    # The proof was accepted, but the office changed the stop before Complete arrived.
    is_undecided = attempt.conflict_status is None and attempt.outcome == AttemptOutcome.INTERRUPTED
    return is_undecided and bool(state.receipts or state.feedback_reports)
