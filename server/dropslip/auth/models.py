from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model


class SessionToken(Model):
    """The row that a JWT names. Deleting it revokes the token."""

    __tablename__ = "session_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]
