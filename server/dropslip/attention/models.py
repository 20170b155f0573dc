from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model


class AttentionKind(StrEnum):
    """In the order of the list."""

    SYNC_CONFLICT = auto()
    NO_ACTIVE_DRIVER = auto()
    DECLINED = auto()
    NOT_ACCEPTED = auto()
    SILENT_DRIVER = auto()
    LATE_STOP = auto()
    OVERDUE_TASK = auto()
    FAILED_STOP = auto()
    PARTIAL_STOP = auto()
    CODE_MISMATCH = auto()
    FLAGGED_ARRIVAL = auto()


class AttentionMark(Model):
    """Items are derived from tasks and stops on each read; only what was done about one is stored."""

    __tablename__ = "attention_marks"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # Null while the office was only notified.
    dismissed_at: Mapped[datetime | None]
