"""Where a company delivers, which decides between places of the same name."""

from dataclasses import dataclass
from statistics import median

from sqlalchemy import select

from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.geocoding.coordinates import Point, measure_distance_km
from dropslip.geocoding.matches import Precision
from dropslip.geocoding.models import ConfirmedPin, Locality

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


def find_main_town(company: Company) -> Locality | None:
    """Returns the largest town of the company's phone region, in its time zone if that has one."""
    return db.session.scalar(
        select(Locality)
        .where(Locality.precision == Precision.TOWN, Locality.country == company.phone_region)
        .order_by(Locality.time_zone != company.time_zone, Locality.population.desc())
        .limit(1)
    )
