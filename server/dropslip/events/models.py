from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.database import Model, get_current_time
from dropslip.errors import ErrorCode
from dropslip.events.latest_proof import find_latest_feedback, find_latest_receipt
from dropslip.members.models import Member
from dropslip.tasks.models import FeedbackCategory, ReceiptMode, Stop


class EventType(StrEnum):
    # From a driver
    ACCEPTED = auto()
    DECLINED = auto()
    LOADED = auto()
    STOP_UNDERWAY = auto()
    STOP_RELEASED = auto()
    ARRIVED = auto()
    SCANNED = auto()
    RECEIPT = auto()
    FEEDBACK = auto()
    FEEDBACK_WITHDRAWN = auto()
    COMPLETED = auto()
    STOP_REOPENED = auto()
    ROUTE_ENDED = auto()

    # From the office
    PUBLISHED = auto()
    EDITED = auto()
    REASSIGNED = auto()
    CANCELLED = auto()
    STOP_ADDED = auto()
    STOP_WITHDRAWN = auto()
    STOP_MOVED = auto()
    STOP_RESCHEDULED = auto()
    PIN_MOVED = auto()
    OUTCOME_RECORDED = auto()
    CONFLICT_APPLIED = auto()
    CONFLICT_DISMISSED = auto()

    # From either
    TASK_COMPLETED = auto()


class DriverEventType(StrEnum):
    """The event types that `PUT /events` takes."""

    STOP_UNDERWAY = auto()
    STOP_RELEASED = auto()
    ARRIVED = auto()
    RECEIPT = auto()
    FEEDBACK = auto()
    FEEDBACK_WITHDRAWN = auto()
    COMPLETED = auto()
    STOP_REOPENED = auto()
    ROUTE_ENDED = auto()


class EventFlag(StrEnum):
    FAR_FROM_STOP = auto()
    NO_LOCATION = auto()
    FUTURE_TIME = auto()
    UNMATCHED_SCAN = auto()
    CODE_MISMATCH = auto()
    REMARK = auto()


class FeedbackOutcome(StrEnum):
    RETRY = auto()
    PARTIAL = auto()
    FAILED = auto()


class AttemptOutcome(StrEnum):
    DELIVERED = auto()
    PARTIAL = auto()
    FAILED = auto()
    RETRY = auto()
    RELEASED = auto()
    # Ended by a refusal, by "End route" or by the office.
    INTERRUPTED = auto()


COMPLETED_OUTCOMES = (AttemptOutcome.DELIVERED, AttemptOutcome.PARTIAL, AttemptOutcome.FAILED)


class ConflictStatus(StrEnum):
    OPEN = auto()
    APPLIED = auto()
    DISMISSED = auto()


class TaskEvent(Model):
    __tablename__ = "task_events"
    __table_args__ = (Index(None, "task_id", "sequence"),)

    id: Mapped[str] = mapped_column(primary_key=True, default=lambda: str(uuid4()))
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    content_hash: Mapped[str | None]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    stop_id: Mapped[UUID | None] = mapped_column(ForeignKey("stops.id"))
    attempt_id: Mapped[str | None]
    type: Mapped[EventType]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The driver that a `published` or `reassigned` event names.
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    received_at: Mapped[datetime] = mapped_column(default=get_current_time)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    distance_m: Mapped[float | None]
    flags: Mapped[list[str]] = mapped_column(default=list)
    details: Mapped[dict[str, Any]] = mapped_column(default=dict)
    # Set when a rule refused the event: it is stored, but it changed no status.
    refusal_code: Mapped[ErrorCode | None]
    is_conflict: Mapped[bool] = mapped_column(default=False)

    actor: Mapped[Member] = relationship(foreign_keys=actor_id)
    driver: Mapped[Member | None] = relationship(foreign_keys=driver_id)
    stop: Mapped[Stop | None] = relationship()


class Attempt(Model):
    """One visit to a stop, or one outcome that the office recorded. Its id is that of its first event."""

    __tablename__ = "attempts"
    __table_args__ = (
        Index("ix_attempts_flagged_arrivals", "arrived_at", postgresql_where=text("cardinality(arrival_flags) > 0")),
        Index("ix_attempts_open_conflicts", "stop_id", postgresql_where=text("conflict_status = 'open'")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"), index=True)
    actor_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    started_at: Mapped[datetime]
    arrived_at: Mapped[datetime | None]
    arrival_lat: Mapped[float | None]
    arrival_lng: Mapped[float | None]
    arrival_distance_m: Mapped[float | None]
    arrival_flags: Mapped[list[str]] = mapped_column(default=list)
    ended_at: Mapped[datetime | None]
    outcome: Mapped[AttemptOutcome | None]
    # Set when the office recorded this attempt.
    office_reason: Mapped[str | None]
    # The office replaced this attempt's outcome. Its proof may belong to someone else, so customers never see it.
    is_corrected: Mapped[bool] = mapped_column(default=False)
    conflict_status: Mapped[ConflictStatus | None]
    refusal_code: Mapped[ErrorCode | None]

    stop: Mapped[Stop] = relationship(foreign_keys=stop_id)
    actor: Mapped[Member] = relationship()
    receipts: Mapped[list["Receipt"]] = relationship(order_by="Receipt.sequence")
    feedback_reports: Mapped[list["Feedback"]] = relationship(order_by="Feedback.sequence")
    scans: Mapped[list["ScanRecord"]] = relationship(back_populates="attempt", order_by="ScanRecord.scanned_at")

    @property
    def is_completed(self) -> bool:
        return self.outcome in COMPLETED_OUTCOMES

    @property
    def is_recorded_by_office(self) -> bool:
        return self.office_reason is not None

    @property
    def is_reported(self) -> bool:
        """Whether it ended with an outcome that still stands. A sync conflict has none until it is applied."""
        # The office records a retry to take back a wrong outcome; nobody visited the stop.
        is_driver_retry = self.outcome == AttemptOutcome.RETRY and not self.is_recorded_by_office
        return (self.is_completed or is_driver_retry) and not self.is_corrected

    @property
    def shows_refused_proof(self) -> bool:
        """A dismissal leaves a completed attempt with the proof that completed it."""
        is_dismissed = self.conflict_status == ConflictStatus.DISMISSED
        return self.conflict_status == ConflictStatus.OPEN or (is_dismissed and not self.is_completed)

    @property
    def accepted_receipt(self) -> "Receipt | None":
        return find_latest_receipt(self.receipts, include_refused=False)

    @property
    def accepted_feedback(self) -> "Feedback | None":
        return find_latest_feedback(self.feedback_reports, include_refused=False)

    @property
    def receipt(self) -> "Receipt | None":
        """The latest receipt, as the office sees it."""
        return find_latest_receipt(self.receipts, include_refused=self.shows_refused_proof)

    @property
    def feedback(self) -> "Feedback | None":
        """The latest feedback, as the office sees it, unless it was withdrawn."""
        return find_latest_feedback(self.feedback_reports, include_refused=self.shows_refused_proof)


class Receipt(Model):
    __tablename__ = "receipts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    attempt_id: Mapped[str] = mapped_column(ForeignKey("attempts.id"), index=True)
    mode: Mapped[ReceiptMode]
    receiver_name: Mapped[str]
    image_key: Mapped[str | None] = mapped_column(ForeignKey("media.key"), index=True)
    code: Mapped[str | None]
    # Null unless the mode is `code`.
    code_verified: Mapped[bool | None]
    remark: Mapped[str | None]
    captured_at: Mapped[datetime]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Cleared when the office applies the attempt's sync conflict.
    is_refused: Mapped[bool] = mapped_column(default=False)


class Feedback(Model):
    __tablename__ = "feedback"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    attempt_id: Mapped[str] = mapped_column(ForeignKey("attempts.id"), index=True)
    category: Mapped[FeedbackCategory]
    note: Mapped[str]
    photo_keys: Mapped[list[str]] = mapped_column(default=list)
    outcome: Mapped[FeedbackOutcome]
    undelivered_codes: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[datetime]
    withdrawn_at: Mapped[datetime | None]
    # Cleared when the office applies the attempt's sync conflict.
    is_refused: Mapped[bool] = mapped_column(default=False)


class ScanRecord(Model):
    __tablename__ = "scan_records"

    id: Mapped[str] = mapped_column(primary_key=True)
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    # Null for a scan of the load check.
    attempt_id: Mapped[str | None] = mapped_column(ForeignKey("attempts.id"), index=True)
    code: Mapped[str]
    matched: Mapped[bool]
    # The expected code that the phone matched `code` to.
    matched_code: Mapped[str | None]
    scanned_at: Mapped[datetime]

    attempt: Mapped[Attempt | None] = relationship(back_populates="scans")
