from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model, get_current_time


class Media(Model):
    __tablename__ = "media"
    __table_args__ = (
        UniqueConstraint("uploader_id", "client_id"),
        Index("ix_media_unattached", "created_at", postgresql_where=text("stop_id IS NULL")),
    )

    key: Mapped[str] = mapped_column(primary_key=True)
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    uploader_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    client_id: Mapped[str]
    content_hash: Mapped[str]
    content_type: Mapped[str]
    # Null until a receipt or feedback uses the image.
    stop_id: Mapped[UUID | None] = mapped_column(ForeignKey("stops.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
