from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Mapped, mapped_column

from dropslip.database import Model, get_current_time
from dropslip.localization.languages import Language


class DistanceUnit(StrEnum):
    KM = auto()
    MI = auto()


def get_local_date(time_zone: str) -> date:
    return get_current_time().astimezone(ZoneInfo(time_zone)).date()


class Company(Model):
    __tablename__ = "companies"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    time_zone: Mapped[str]
    phone_region: Mapped[str]
    distance_unit: Mapped[DistanceUnit] = mapped_column(default=DistanceUnit.KM)
    average_speed_kmh: Mapped[float] = mapped_column(default=30)
    language: Mapped[Language] = mapped_column(default=Language.EN)
    email_on_underway: Mapped[bool] = mapped_column(default=False)
    email_on_delivered: Mapped[bool] = mapped_column(default=False)
    email_on_failed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_today(self) -> date:
        return get_local_date(self.time_zone)
