from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import TYPE_CHECKING
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, Uuid, and_, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship, validates

from dropslip.customers.models import Customer
from dropslip.database import Model, build_trigram_index, get_current_time
from dropslip.geocoding.normalization import build_address_key
from dropslip.members.models import Member
from dropslip.positions.models import DriverPosition
from dropslip.search.text import build_search_text

if TYPE_CHECKING:
    from dropslip.events.models import Attempt
    from dropslip.events.records import StopRecord

MAX_STOP_COUNT = 500
MAX_CODE_COUNT = 200
MAX_CODE_LENGTH = 128


class TaskStatus(StrEnum):
    DRAFT = auto()
    ASSIGNED = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    IN_PROGRESS = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class StopStatus(StrEnum):
    PENDING = auto()
    UNDERWAY = auto()
    ARRIVED = auto()
    DELIVERED = auto()
    PARTIAL = auto()
    FAILED = auto()


class ReceiptMode(StrEnum):
    SIGNATURE = auto()
    PHOTO_SLIP = auto()
    CODE = auto()


class CloseReason(StrEnum):
    NOT_ATTEMPTED = auto()
    MOVED = auto()


class FeedbackCategory(StrEnum):
    RECIPIENT_ABSENT = auto()
    ADDRESS_WRONG = auto()
    REFUSED = auto()
    DAMAGED = auto()
    PARTIAL = auto()
    OTHER = auto()


UNSTARTED_TASK_STATUSES = (TaskStatus.ASSIGNED, TaskStatus.ACCEPTED, TaskStatus.DECLINED)
OPEN_TASK_STATUSES = (*UNSTARTED_TASK_STATUSES, TaskStatus.IN_PROGRESS)
CANCELLABLE_TASK_STATUSES = (TaskStatus.ASSIGNED, TaskStatus.ACCEPTED)
# The open tasks that are on a driver's list.
WORKABLE_TASK_STATUSES = (TaskStatus.ASSIGNED, TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS)
ACTIVE_STOP_STATUSES = (StopStatus.UNDERWAY, StopStatus.ARRIVED)
FINISHED_STOP_STATUSES = (StopStatus.DELIVERED, StopStatus.PARTIAL, StopStatus.FAILED)


class Task(Model):
    __tablename__ = "tasks"
    __table_args__ = (
        UniqueConstraint("company_id", "delivery_date", "ref"),
        UniqueConstraint("company_id", "client_id"),
        Index(None, "company_id", "status", "delivery_date"),
        Index(None, "driver_id", "delivery_date"),
        Index(None, "driver_id", "status", "updated_at"),
        build_trigram_index(),
        CheckConstraint("status = 'draft' OR driver_id IS NOT NULL", name="published_driver"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    client_id: Mapped[str | None]
    content_hash: Mapped[str | None]
    ref: Mapped[str]
    delivery_date: Mapped[date]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # These members may still sync proof that they collected offline.
    former_driver_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.DRAFT)
    decline_reason: Mapped[str | None]
    # Counts the office's changes; an edit of an older version is stale.
    version: Mapped[int] = mapped_column(default=1)
    # Counts every change to the task or its stops; see `locking.py`.
    revision: Mapped[int] = mapped_column(server_default="0")
    search_text: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)
    accepted_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]

    # Loaded only by `select_task_summaries`.
    stop_statuses: Mapped[list[str]] = query_expression()
    last_seen_at: Mapped[datetime | None] = query_expression()

    driver: Mapped[Member | None] = relationship(foreign_keys=driver_id)
    # A position belongs to the driver, so it shows on each of their tasks that is in progress.
    position: Mapped[DriverPosition | None] = relationship(
        primaryjoin="and_(foreign(DriverPosition.driver_id) == Task.driver_id, Task.status == 'in_progress')",
        viewonly=True,
    )
    stops: Mapped[list["Stop"]] = relationship(
        back_populates="task", order_by="Stop.sort_index, Stop.number", cascade="all, delete-orphan"
    )

    @property
    def counted_stops(self) -> list["Stop"]:
        """The stops that are neither withdrawn nor moved to another task."""
        return [stop for stop in self.stops if stop.withdrawn_at is None and stop.close_reason != CloseReason.MOVED]

    @validates("ref")
    def update_search_text(self, _attribute: str, ref: str) -> str:
        self.search_text = build_search_text(ref)
        return ref


class Stop(Model):
    __tablename__ = "stops"
    __table_args__ = (
        # Deferred, because a draft's stops are renumbered when they are reordered.
        UniqueConstraint("task_id", "number", deferrable=True, initially="DEFERRED"),
        Index(None, "company_id", "sequence"),
        Index(None, "customer_id", "sequence"),
        Index(None, "company_id", "address_key"),
        # These two let the attention list skip the stops that went well.
        Index(
            "ix_stops_undelivered",
            "company_id",
            "completed_at",
            postgresql_where=text("status IN ('failed', 'partial')"),
        ),
        Index("ix_stops_code_mismatches", "company_id", "arrived_at", postgresql_where=text("code_mismatch_count > 0")),
        Index("uq_stops_current", "delivery_id", unique=True, postgresql_where=text("is_current")),
        build_trigram_index(),
        CheckConstraint("(status IN ('underway', 'arrived')) = (active_driver_id IS NOT NULL)", name="active_driver"),
        CheckConstraint("(lat IS NULL) = (lng IS NULL)", name="coordinates"),
        CheckConstraint("window_start < window_end", name="window"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id"))
    # The number is fixed at publishing; the planned order (`sort_index`) can still change.
    number: Mapped[int]
    sort_index: Mapped[int]

    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    address: Mapped[str]
    address_key: Mapped[str]
    # Null until the dispatcher confirms a pin.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    pin_is_approximate: Mapped[bool] = mapped_column(default=False)
    contact_phone: Mapped[str | None]
    order_reference: Mapped[str | None]
    recipient_name: Mapped[str | None]
    recipient_email: Mapped[str | None]
    window_start: Mapped[time | None]
    window_end: Mapped[time | None]
    expected_codes: Mapped[list[str]] = mapped_column(default=list)
    allowed_receipt_modes: Mapped[list[str]] = mapped_column(default=list)
    # Modes removed after publishing. A phone that was offline may still send one.
    former_receipt_modes: Mapped[list[str]] = mapped_column(default=list)
    notes: Mapped[str | None]
    search_text: Mapped[str]

    status: Mapped[StopStatus] = mapped_column(default=StopStatus.PENDING)
    # Unique: a driver has one stop underway or arrived at a time.
    active_driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), unique=True)
    # The attempt that is running or that decided the status. It has no foreign key, which would be circular.
    attempt_id: Mapped[str | None]
    # Leaves out attempts that were released, refused or taken back. A copy of an unfinished stop continues the count.
    attempt_count: Mapped[int] = mapped_column(default=0)
    loaded_codes: Mapped[list[str]] = mapped_column(default=list)
    receipt_code: Mapped[str | None]
    code_mismatch_count: Mapped[int] = mapped_column(default=0)
    issue_category: Mapped[FeedbackCategory | None]
    close_reason: Mapped[CloseReason | None]
    is_recorded_by_office: Mapped[bool] = mapped_column(default=False)
    eta: Mapped[datetime | None]
    eta_updated_at: Mapped[datetime | None]
    underway_at: Mapped[datetime | None]
    arrived_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    withdrawn_at: Mapped[datetime | None]

    # A stop and its moved or rescheduled copies are one delivery; exactly one of them is current.
    delivery_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)
    is_current: Mapped[bool] = mapped_column(default=True)

    task: Mapped[Task] = relationship(back_populates="stops")
    customer: Mapped[Customer | None] = relationship()
    attempt: Mapped["Attempt | None"] = relationship(primaryjoin="foreign(Stop.attempt_id) == Attempt.id")
    attempts: Mapped[list["Attempt"]] = relationship(
        foreign_keys="Attempt.stop_id", order_by="Attempt.sequence", viewonly=True
    )
    open_conflicts: Mapped[list["Attempt"]] = relationship(
        primaryjoin="and_(Attempt.stop_id == Stop.id, Attempt.conflict_status == 'open')", viewonly=True
    )

    @property
    def display_name(self) -> str | None:
        """The recipient, or the customer where there is none."""
        return self.recipient_name or (self.customer.name if self.customer else None)

    @property
    def driver(self) -> Member | None:
        """After an applied sync conflict, the driver who served the stop is not always its task's driver."""
        return self.attempt.actor if self.attempt and not self.is_recorded_by_office else self.task.driver

    @property
    def has_open_conflict(self) -> bool:
        return bool(self.open_conflicts)

    @property
    def is_unfinished(self) -> bool:
        return self.withdrawn_at is None and not self.is_finished

    @property
    def is_reopenable(self) -> bool:
        """A driver may reopen only a stop that they failed themselves."""
        if not is_standing_driver_failure(self) or self.attempt is None:
            return False
        return self.attempt.actor_id == self.task.driver_id

    @property
    def is_finished(self) -> bool:
        return self.status in FINISHED_STOP_STATUSES

    @property
    def has_outcome(self) -> bool:
        """A moved stop is finished, but its outcome belongs to its copy."""
        return self.is_finished and self.close_reason != CloseReason.MOVED

    def update_lookup_keys(self) -> None:
        self.address_key = build_address_key(self.address)
        self.search_text = build_search_text(
            self.address, self.recipient_name, self.order_reference, self.contact_phone, *self.expected_codes
        )


def is_standing_driver_failure(stop: "Stop | StopRecord") -> bool:
    """Whether `stop` is failed, and the office has neither recorded that outcome nor rescheduled the stop."""
    return stop.status == StopStatus.FAILED and not stop.is_recorded_by_office and stop.is_current


IS_COUNTED_STOP = and_(Stop.withdrawn_at.is_(None), Stop.close_reason.is_distinct_from(CloseReason.MOVED))
# With `not_in`, SQLAlchemy would render the statement again for each call.
IS_UNFINISHED_STOP = and_(Stop.withdrawn_at.is_(None), *(Stop.status != status for status in FINISHED_STOP_STATUSES))
