from dataclasses import dataclass
from enum import StrEnum, auto

from dropslip.geocoding.coordinates import Point


class Precision(StrEnum):
    COORDINATES = auto()
    CONFIRMED_PIN = auto()
    HOUSE = auto()
    STREET = auto()
    POSTCODE = auto()
    TOWN = auto()


@dataclass(frozen=True)
class AddressMatch:
    label: str
    lat: float
    lng: float
    precision: Precision
    # False only when the match is the one building that the whole text names.
    needs_confirmation: bool
    delivery_count: int = 0

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
