"""Which of a stop's receipts its customer may see."""

from dropslip.events.models import Attempt, AttemptOutcome, Receipt

HANDOVER_OUTCOMES = (AttemptOutcome.DELIVERED, AttemptOutcome.PARTIAL)


def find_visible_receipt(attempt: Attempt) -> Receipt | None:
    """The receipt of a corrected attempt or of an unapplied sync conflict may belong to someone else."""
    return attempt.accepted_receipt if attempt.is_reported and attempt.outcome in HANDOVER_OUTCOMES else None
