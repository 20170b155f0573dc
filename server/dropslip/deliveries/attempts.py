"""The customer's view of a stop's attempts: no note, photo of an issue, scan or coordinates."""

from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum, auto

from dropslip.deliveries.visibility import find_visible_receipt
from dropslip.events.models import Attempt, AttemptOutcome, Receipt
from dropslip.tasks.models import CloseReason, FeedbackCategory, ReceiptMode, Stop


class DeliveryOutcome(StrEnum):
    DELIVERED = auto()
    PARTIAL = auto()
    FAILED = auto()
    RETRY = auto()
    # The driver's route ended before this stop was served.
    NOT_ATTEMPTED = auto()


@dataclass(frozen=True)
class DeliveryReceipt:
    mode: ReceiptMode
    receiver_name: str
    image_key: str | None
    code_verified: bool | None
    remark: str | None
    captured_at: datetime


@dataclass(frozen=True)
class DeliveryAttempt:
    id: str
    outcome: DeliveryOutcome
    ended_at: datetime
    started_at: datetime | None = None
    arrived_at: datetime | None = None
    issue_category: FeedbackCategory | None = None
    undelivered_codes: list[str] = field(default_factory=list)
    receipt: DeliveryReceipt | None = None
    is_recorded_by_office: bool = False


def describe_receipt(receipt: Receipt) -> DeliveryReceipt:
    return DeliveryReceipt(
        mode=receipt.mode,
        receiver_name=receipt.receiver_name,
        image_key=receipt.image_key,
        code_verified=receipt.code_verified,
        remark=receipt.remark,
        captured_at=receipt.captured_at,
    )


def describe_attempt(attempt: Attempt) -> DeliveryAttempt:
    feedback, receipt = attempt.accepted_feedback, find_visible_receipt(attempt)
    return DeliveryAttempt(
        id=attempt.id,
        outcome=DeliveryOutcome(str(attempt.outcome)),
        ended_at=attempt.ended_at or attempt.started_at,
        started_at=None if attempt.is_recorded_by_office else attempt.started_at,
        arrived_at=attempt.arrived_at,
        issue_category=feedback.category if feedback else None,
        undelivered_codes=feedback.undelivered_codes if feedback and attempt.outcome == AttemptOutcome.PARTIAL else [],
        receipt=describe_receipt(receipt) if receipt else None,
        is_recorded_by_office=attempt.is_recorded_by_office,
    )


def find_final_attempt(stop: Stop) -> DeliveryAttempt | None:
    if not stop.has_outcome or stop.completed_at is None:
        return None
    if stop.close_reason == CloseReason.NOT_ATTEMPTED:
        return DeliveryAttempt(str(stop.id), DeliveryOutcome.NOT_ATTEMPTED, stop.completed_at)
    return describe_attempt(stop.attempt) if stop.attempt else None


def list_delivery_attempts(stop: Stop) -> list[DeliveryAttempt]:
    attempts = [describe_attempt(attempt) for attempt in stop.attempts if attempt.is_reported]
    final_attempt = find_final_attempt(stop)
    return [*attempts, final_attempt] if final_attempt and final_attempt not in attempts else attempts
