from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.database import Model, get_current_time
from dropslip.members.models import Member
from dropslip.tasks.models import Stop


class EmailKind(StrEnum):
    INVITATION = auto()
    STOP_UNDERWAY = auto()
    STOP_DELIVERED = auto()
    STOP_FAILED = auto()


class EmailStatus(StrEnum):
    PENDING = auto()
    SENT = auto()
    # It was out of date, or its recipient had unsubscribed, by the time it could be sent.
    SKIPPED = auto()
    REFUSED = auto()


class OutgoingEmail(Model):
    """An e-mail that is due. It is rendered when it is sent, so the row holds no name or address."""

    __tablename__ = "outgoing_emails"
    __table_args__ = (
        Index("ix_outgoing_emails_pending", "next_try_at", postgresql_where=text("status = 'pending'")),
        CheckConstraint("(member_id IS NULL) <> (stop_id IS NULL)", name="subject"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    kind: Mapped[EmailKind]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    stop_id: Mapped[UUID | None] = mapped_column(ForeignKey("stops.id"), index=True)
    status: Mapped[EmailStatus] = mapped_column(default=EmailStatus.PENDING)
    failure_count: Mapped[int] = mapped_column(default=0)
    next_try_at: Mapped[datetime] = mapped_column(default=get_current_time)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    member: Mapped[Member | None] = relationship()
    stop: Mapped[Stop | None] = relationship()
