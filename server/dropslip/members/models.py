from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dropslip.companies.models import Company
from dropslip.customers.models import Customer
from dropslip.database import Model, get_current_time
from dropslip.localization.languages import Language


class Role(StrEnum):
    ADMIN = auto()
    DISPATCHER = auto()
    DRIVER = auto()
    CUSTOMER = auto()


OFFICE_ROLES = (Role.ADMIN, Role.DISPATCHER)


class Member(Model):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("email", "company_id"),
        Index(None, "company_id", "role"),
        CheckConstraint("(role = 'customer') = (customer_id IS NOT NULL)", name="customer_link"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    # Null until the first sign-in.
    auth_user_id: Mapped[str | None]
    # Null after a data deletion.
    email: Mapped[str | None]
    display_name: Mapped[str]
    role: Mapped[Role]
    customer_id: Mapped[UUID | None] = mapped_column(ForeignKey("customers.id"), index=True)
    active: Mapped[bool] = mapped_column(default=True)
    push_enabled: Mapped[bool] = mapped_column(default=True)
    # The language of the member's app. Until it is known, e-mails use the company's.
    language: Mapped[Language | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    company: Mapped[Company] = relationship()
    customer: Mapped[Customer | None] = relationship()

    @property
    def has_signed_in(self) -> bool:
        return self.auth_user_id is not None
