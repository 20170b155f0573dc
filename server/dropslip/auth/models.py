from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.database import Model
from dropslip.members.models import Member


class SessionToken(Model):
    """The row that a JWT names. Deleting it revokes the token."""

    __tablename__ = "session_tokens"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str]
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    expires_at: Mapped[datetime]
    # Shared by the tokens that one sign-in gets by switching company, so that signing out revokes them all.
    sign_in_id: Mapped[UUID] = mapped_column(default=uuid4, index=True)

    member: Mapped[Member | None] = relationship()


class SignInCode(Model):
    """The one code that an address can currently use."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failure_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Model):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    # When all of its hits will have drained.
    expires_at: Mapped[datetime]
