"""An uploaded file under review. Its stops and tasks become real ones only when the import is committed."""

from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.companies.models import Company
from dropslip.customers.models import Customer
from dropslip.database import Model, get_current_time
from dropslip.errors import ErrorCode
from dropslip.geocoding.matches import Precision
from dropslip.imports.reader.column_matching import ColumnMapping
from dropslip.imports.reader.dates import DateOrder
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.reader.stop_rows import SkipReason
from dropslip.members.models import Member


class ImportStatus(StrEnum):
    READING = auto()
    CHECKING = auto()
    IN_REVIEW = auto()
    FAILED = auto()
    SAVED = auto()
    PUBLISHED = auto()


class ImportGrouping(StrEnum):
    """The column whose values divide a date's stops into tasks."""

    TASK_REF = auto()
    DRIVER = auto()
    ZONE = auto()
    POSTCODE = auto()
    NONE = auto()


class ImportPinStatus(StrEnum):
    MISSING = auto()
    UNCONFIRMED = auto()
    APPROXIMATE = auto()
    CONFIRMED = auto()


class ImportStopState(StrEnum):
    TO_FIX = auto()
    TO_CHECK = auto()
    READY = auto()
    SKIPPED = auto()


PROCESSING_STATUSES = (ImportStatus.READING, ImportStatus.CHECKING)
COMMITTED_STATUSES = (ImportStatus.SAVED, ImportStatus.PUBLISHED)
STOP_STATE_EXPRESSION = (
    "CASE WHEN coalesce(skip_choice, skip_reason IS NOT NULL) THEN 'skipped' "
    "WHEN errors <> '[]' OR pin_status = 'missing' THEN 'to_fix' "
    "WHEN pin_status = 'unconfirmed' OR duplicate_code IS NOT NULL THEN 'to_check' "
    "ELSE 'ready' END"
)


class DeliveryImport(Model):
    __tablename__ = "imports"
    __table_args__ = (
        UniqueConstraint("company_id", "client_id"),
        Index(None, "company_id", "content_hash"),
        Index(None, "company_id", "created_at"),
        Index(None, "status", "updated_at"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    client_id: Mapped[str]
    file_name: Mapped[str]
    # Emptied when the import is committed.
    content: Mapped[bytes] = mapped_column(deferred=True)
    content_hash: Mapped[str]
    is_large: Mapped[bool]
    status: Mapped[ImportStatus] = mapped_column(default=ImportStatus.READING)
    error_code: Mapped[ErrorCode | None]
    error_row_number: Mapped[int | None]
    retry_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time, onupdate=get_current_time)

    sheet_names: Mapped[list[str]] = mapped_column(default=list)
    headers: Mapped[list[str]] = mapped_column(default=list)
    sample_values: Mapped[list[str]] = mapped_column(default=list)

    # The dispatcher's settings. Reading the file fills in the first three where they are null.
    sheet_name: Mapped[str | None]
    column_indexes: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    grouping: Mapped[ImportGrouping | None]
    date_order: Mapped[DateOrder | None]
    default_date: Mapped[date | None]
    default_receipt_modes: Mapped[list[str]] = mapped_column(default=list)
    shipper_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"))
    # The order that the file's own dates prove. It applies where `date_order` is null.
    detected_date_order: Mapped[DateOrder | None]

    # What the commit created.
    created_task_count: Mapped[int] = mapped_column(default=0)
    created_stop_count: Mapped[int] = mapped_column(default=0)
    created_customer_count: Mapped[int] = mapped_column(default=0)
    first_delivery_date: Mapped[date | None]

    company: Mapped[Company] = relationship()
    shipper: Mapped[Customer | None] = relationship()

    @property
    def mapping(self) -> ColumnMapping:
        return {ImportField(field): index for field, index in (self.column_indexes or {}).items()}


class ImportTask(Model):
    __tablename__ = "import_tasks"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    import_id: Mapped[UUID] = mapped_column(ForeignKey("imports.id", ondelete="CASCADE"), index=True)
    # Null for a task that the dispatcher added.
    group_key: Mapped[str | None]
    sort_index: Mapped[int]
    ref: Mapped[str]
    delivery_date: Mapped[date]
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # A driver that the dispatcher chose is never replaced by the file's.
    is_driver_chosen: Mapped[bool] = mapped_column(default=False)
    # What the file says, where that is not exactly one active driver.
    unmatched_drivers: Mapped[list[str]] = mapped_column(default=list)

    driver: Mapped[Member | None] = relationship()


class ImportStop(Model):
    __tablename__ = "import_stops"
    # Fetching the computed columns after each write would keep the ORM from batching the writes.
    __mapper_args__ = {"eager_defaults": False}  # noqa: RUF012  # SQLAlchemy declares it as an instance attribute.

    import_id: Mapped[UUID] = mapped_column(ForeignKey("imports.id", ondelete="CASCADE"), primary_key=True)
    row_number: Mapped[int] = mapped_column(primary_key=True)
    source_rows: Mapped[list[Any]] = mapped_column(JSONB)
    is_checked: Mapped[bool] = mapped_column(default=False)

    # The dispatcher's changes, which outlast reading the file again.
    edits: Mapped[dict[str, Any]] = mapped_column(default=dict)
    is_reviewed: Mapped[bool] = mapped_column(default=False)
    skip_choice: Mapped[bool | None]
    accepted_duplicate_code: Mapped[str | None]

    # The result of checking the source rows with their edits.
    errors: Mapped[list[Any]] = mapped_column(JSONB, default=list)
    skip_reason: Mapped[SkipReason | None]
    delivery_date: Mapped[date | None]
    order_reference: Mapped[str | None]
    customer_name: Mapped[str | None]
    account_number: Mapped[str | None]
    recipient_name: Mapped[str | None]
    recipient_email: Mapped[str | None]
    contact_phone: Mapped[str | None]
    address: Mapped[str | None]
    expected_codes: Mapped[list[str]] = mapped_column(default=list)
    receipt_modes: Mapped[list[str]] = mapped_column(default=list)
    window_start: Mapped[time | None]
    window_end: Mapped[time | None]
    notes: Mapped[str | None]
    duplicate_code: Mapped[str | None]
    duplicate_row_number: Mapped[int | None]

    pin_status: Mapped[ImportPinStatus] = mapped_column(default=ImportPinStatus.MISSING)
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    # Both are null for a pin that the dispatcher placed.
    precision: Mapped[Precision | None]
    match_label: Mapped[str | None]

    driver_text: Mapped[str | None]
    group_label: Mapped[str | None]
    # Null while the stop has no date.
    group_key: Mapped[str | None]
    task_id: Mapped[UUID | None] = mapped_column(ForeignKey("import_tasks.id", ondelete="SET NULL"), index=True)

    is_skipped: Mapped[bool] = mapped_column(Computed("coalesce(skip_choice, skip_reason IS NOT NULL)", persisted=True))
    state: Mapped[ImportStopState] = mapped_column(Computed(STOP_STATE_EXPRESSION, persisted=True))

    task: Mapped[ImportTask | None] = relationship()


class ImportLayout(Model):
    """How a company last set up files that have these headers."""

    __tablename__ = "import_layouts"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    header_hash: Mapped[str] = mapped_column(primary_key=True)
    column_indexes: Mapped[dict[str, Any]]
    grouping: Mapped[ImportGrouping | None]
