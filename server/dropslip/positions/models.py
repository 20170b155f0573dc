from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model


class DriverPosition(Model):
    """A driver's latest position. It is deleted when its task completes."""

    __tablename__ = "driver_positions"

    driver_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), primary_key=True)
    task_id: Mapped[UUID]
    # The stop that is underway on the phone. Only its customer sees the position.
    stop_id: Mapped[UUID | None]
    lat: Mapped[float]
    lng: Mapped[float]
    at: Mapped[datetime]
    received_at: Mapped[datetime]

    @property
    def seen_at(self) -> datetime:
        """The device time, unless a fast clock put it in the future."""
        return min(self.at, self.received_at)
