"""Plain copies of the rows that a stop event reads and writes. Each field is named after its column.

Stop events are most of the server's work, and loading and flushing models would take three times as long.
"""

from datetime import date, datetime
from typing import Any
from uuid import UUID, uuid4

from msgspec import Struct, field

from dropslip.errors import ErrorCode
from dropslip.events.models import AttemptOutcome, ConflictStatus, EventType, FeedbackOutcome
from dropslip.notifications.models import NotificationType
from dropslip.tasks.models import CloseReason, FeedbackCategory, ReceiptMode, StopStatus, TaskStatus


class TaskRecord(Struct):
    id: UUID
    company_id: UUID
    driver_id: UUID
    delivery_date: date
    status: TaskStatus
    revision: int


class StopProgress(Struct):
    """The columns of a stop that an event can change."""

    id: UUID
    status: StopStatus
    active_driver_id: UUID | None
    attempt_id: str | None
    attempt_count: int
    loaded_codes: list[str]
    code_mismatch_count: int
    issue_category: FeedbackCategory | None
    close_reason: CloseReason | None
    is_recorded_by_office: bool
    eta: datetime | None
    eta_updated_at: datetime | None
    underway_at: datetime | None
    arrived_at: datetime | None
    completed_at: datetime | None


class StopRecord(StopProgress):
    customer_id: UUID | None
    address: str
    lat: float | None
    lng: float | None
    expected_codes: list[str]
    allowed_receipt_modes: list[str]
    former_receipt_modes: list[str]
    receipt_code: str | None
    withdrawn_at: datetime | None
    is_current: bool


class AttemptRecord(Struct):
    id: str
    stop_id: UUID
    actor_id: UUID
    started_at: datetime
    outcome: AttemptOutcome | None
    arrived_at: datetime | None = None
    arrival_lat: float | None = None
    arrival_lng: float | None = None
    arrival_distance_m: float | None = None
    arrival_flags: list[str] = field(default_factory=list)
    ended_at: datetime | None = None
    is_corrected: bool = False
    conflict_status: ConflictStatus | None = None
    refusal_code: ErrorCode | None = None


class EventRecord(Struct):
    id: str
    content_hash: str | None
    type: EventType
    actor_id: UUID
    task_id: UUID
    stop_id: UUID | None
    attempt_id: str | None
    at: datetime
    received_at: datetime
    lat: float | None
    lng: float | None
    flags: list[str]
    distance_m: float | None = None
    details: dict[str, Any] = field(default_factory=dict)
    refusal_code: ErrorCode | None = None
    is_conflict: bool = False


class ReceiptRecord(Struct):
    stop_id: UUID
    attempt_id: str
    mode: ReceiptMode
    receiver_name: str
    image_key: str | None
    code: str | None
    remark: str | None
    captured_at: datetime
    lat: float | None
    lng: float | None
    is_refused: bool
    code_verified: bool | None = None
    id: UUID = field(default_factory=uuid4)


class FeedbackRecord(Struct):
    stop_id: UUID
    attempt_id: str
    category: FeedbackCategory
    note: str
    photo_keys: list[str]
    outcome: FeedbackOutcome
    undelivered_codes: list[str]
    created_at: datetime
    is_refused: bool
    withdrawn_at: datetime | None = None
    id: UUID = field(default_factory=uuid4)


class PackageScanRecord(Struct):
    id: str
    stop_id: UUID
    attempt_id: str | None
    code: str
    matched: bool
    matched_code: str | None
    scanned_at: datetime


class NotificationRecord(Struct):
    member_id: UUID
    type: NotificationType
    stop_id: UUID
    parameters: dict[str, Any]
    created_at: datetime
