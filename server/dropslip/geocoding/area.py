"""Where a company delivers, which decides between places of the same name."""

from dataclasses import dataclass
from statistics import median

from sqlalchemy import select

from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.geocoding.coordinates import Point, measure_distance_km
from dropslip.geocoding.models import ConfirmedPin

AREA_RADIUS_KM = 150
RECENT_PIN_COUNT = 101


@dataclass(frozen=True)
class CompanyArea:
    country: str
    time_zone: str
    # None until the company confirms its first pin.
    center: Point | None

    def contains(self, point: Point) -> bool:
        return self.center is not None and measure_distance_km(self.center, point) <= AREA_RADIUS_KM


def find_company_area(company: Company) -> CompanyArea:
    pins = db.session.execute(
        select(ConfirmedPin.lat, ConfirmedPin.lng)
        .where(ConfirmedPin.company_id == company.id)
        .order_by(ConfirmedPin.confirmed_at.desc())
        .limit(RECENT_PIN_COUNT)
    ).all()
    center = Point(median(pin.lat for pin in pins), median(pin.lng for pin in pins)) if pins else None
    return CompanyArea(company.phone_region, company.time_zone, center)
