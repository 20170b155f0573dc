from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.database import Model, get_current_time
from dropslip.members.models import Member


class NotificationType(StrEnum):
    # To the office
    TASK_ACCEPTED = auto()
    TASK_DECLINED = auto()
    FEEDBACK_FILED = auto()
    TASK_COMPLETED = auto()
    SYNC_CONFLICT = auto()
    STOP_LATE = auto()
    DRIVER_SILENT = auto()

    # To a driver
    TASK_ASSIGNED = auto()
    TASK_CHANGED = auto()
    TASK_REASSIGNED = auto()
    TASK_CANCELLED = auto()

    # To a customer
    STOP_UNDERWAY = auto()
    STOP_DELIVERED = auto()
    STOP_PARTIAL = auto()
    STOP_FAILED = auto()


class Notification(Model):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "id"),
        Index("ix_notifications_unread", "member_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    type: Mapped[NotificationType]
    task_id: Mapped[UUID | None]
    stop_id: Mapped[UUID | None]
    # A reference and not a name in `parameters`, so that a data deletion reaches it.
    driver_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    parameters: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    read_at: Mapped[datetime | None]

    driver: Mapped[Member | None] = relationship(foreign_keys=driver_id)
