"""Which of a stop's attempts and receipts its customer may see."""

from dropslip.events.models import Attempt, AttemptOutcome, ConflictStatus, Receipt

HANDOVER_OUTCOMES = (AttemptOutcome.DELIVERED, AttemptOutcome.PARTIAL)
REPORTED_OUTCOMES = (*HANDOVER_OUTCOMES, AttemptOutcome.FAILED, AttemptOutcome.RETRY)


def is_attempt_visible(attempt: Attempt) -> bool:
    """The proof of a corrected attempt or of an unapplied sync conflict may belong to someone else."""
    # The office records a retry to take back a wrong outcome; nobody visited the stop.
    is_office_reset = attempt.office_reason is not None and attempt.outcome == AttemptOutcome.RETRY
    return (
        attempt.outcome in REPORTED_OUTCOMES
        and not is_office_reset
        and not attempt.is_corrected
        and attempt.conflict_status in (None, ConflictStatus.APPLIED)
    )


def find_visible_receipt(attempt: Attempt) -> Receipt | None:
    return attempt.receipt if is_attempt_visible(attempt) and attempt.outcome in HANDOVER_OUTCOMES else None
