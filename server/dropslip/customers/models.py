from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from dropslip.database import Model, build_trigram_index, get_current_time
from dropslip.search.text import build_search_text


class Customer(Model):
    __tablename__ = "customers"
    __table_args__ = (
        UniqueConstraint("company_id", "account_number"),
        # The search text starts with the name, without case or accents, so lists sort by it.
        Index(None, "company_id", "search_text", "id"),
        build_trigram_index(),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    name: Mapped[str]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    account_number: Mapped[str | None]
    search_text: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    @validates("name", "phone", "account_number")
    def update_search_text(self, attribute: str, value: str | None) -> str | None:
        values = {"name": self.name, "phone": self.phone, "account_number": self.account_number, attribute: value}
        self.search_text = build_search_text(*values.values())
        return value
