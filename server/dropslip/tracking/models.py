from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.database import Model
from dropslip.tasks.models import Stop


class TrackingLink(Model):
    """One per delivery, so that it follows a stop to its moved or rescheduled copies."""

    __tablename__ = "tracking_links"

    delivery_id: Mapped[UUID] = mapped_column(primary_key=True)
    # The stop for which it was issued.
    stop_id: Mapped[UUID] = mapped_column(ForeignKey("stops.id"))
    # Null once revoked.
    token: Mapped[str | None] = mapped_column(unique=True)
    issued_at: Mapped[datetime]

    stop: Mapped[Stop] = relationship()


class EmailOptOut(Model):
    """An address that wants no stop e-mails from one company."""

    __tablename__ = "email_opt_outs"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), primary_key=True)
    email_hash: Mapped[str] = mapped_column(primary_key=True)
