"""Picks the receipt and the feedback that count among those of one attempt, given oldest first."""

from collections.abc import Sequence
from datetime import datetime
from typing import Protocol, TypeVar


class Refusable(Protocol):
    @property
    def is_refused(self) -> bool: ...


class Withdrawable(Refusable, Protocol):
    @property
    def withdrawn_at(self) -> datetime | None: ...


ReceiptType = TypeVar("ReceiptType", bound=Refusable)
FeedbackType = TypeVar("FeedbackType", bound=Withdrawable)


def find_latest_receipt(receipts: Sequence[ReceiptType], *, include_refused: bool) -> ReceiptType | None:
    candidates = [receipt for receipt in receipts if include_refused or not receipt.is_refused]
    return candidates[-1] if candidates else None


def find_latest_feedback(reports: Sequence[FeedbackType], *, include_refused: bool) -> FeedbackType | None:
    """Withdrawing the latest feedback does not bring back an earlier one."""
    candidates = [feedback for feedback in reports if include_refused or not feedback.is_refused]
    return candidates[-1] if candidates and candidates[-1].withdrawn_at is None else None
