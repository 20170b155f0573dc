from dataclasses import dataclass

from dropslip.geocoding.coordinates import Point
from dropslip.geocoding.matches import Precision


@dataclass(frozen=True)
class HouseRecord:
    number: str
    street: str
    town: str
    region: str
    postcode: str
    point: Point


@dataclass(frozen=True)
class LocalityRecord:
    precision: Precision
    # The town's name, or the postcode.
    name: str
    label: str
    region: str
    country: str
    point: Point
    time_zone: str = ""
    population: int = 0


AddressRecord = HouseRecord | LocalityRecord
