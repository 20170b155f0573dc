"""The database look-ups of street search. The statements are built once, because an import runs them per row."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, and_, any_, bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import InstrumentedAttribute

from dropslip.database import db
from dropslip.geocoding.coordinates import KILOMETERS_PER_DEGREE, Point
from dropslip.geocoding.locality_search import SAME_LOCALITY_RADIUS_KM
from dropslip.geocoding.models import House, Street, StreetSpelling
from dropslip.geocoding.normalization import extract_number_value
from dropslip.geocoding.query import AddressQuery
from dropslip.geocoding.spelling import list_spellings

MAX_STREET_COUNT = 40
MIN_PREFIX_LENGTH = 3
LAST_CHARACTER = "\U0010ffff"


def build_prefix_condition(column: InstrumentedAttribute[str]) -> ColumnElement[bool]:
    """Match keys that start with the `prefix` parameter. Unlike LIKE, a range keeps its index once prepared."""
    prefix = bindparam("prefix", type_=Text)
    return and_(column >= prefix, column < prefix.concat(LAST_CHARACTER))


def _select_streets(condition: ColumnElement[bool]) -> Select[Street]:
    lat_offset = Street.lat - bindparam("lat")
    lng_offset = (Street.lng - bindparam("lng")) * bindparam("lng_scale")
    squared_degrees = lat_offset * lat_offset + lng_offset * lng_offset
    is_local = or_(
        Street.town_key == any_(bindparam("locality_keys")),
        Street.postcode_key == any_(bindparam("locality_keys")),
        and_(Street.town_key == "", squared_degrees <= (SAME_LOCALITY_RADIUS_KM / KILOMETERS_PER_DEGREE) ** 2),
    )
    return (
        select(Street)
        .where(condition, is_local == bindparam("is_local"))
        .order_by(squared_degrees)
        .limit(MAX_STREET_COUNT)
    )


_SELECT_BY_CORE_KEY = _select_streets(Street.core_key == any_(bindparam("core_keys")))
_SELECT_BY_PREFIX = _select_streets(build_prefix_condition(Street.core_key))
_SELECT_BY_SPELLING = _select_streets(
    Street.core_key.in_(select(StreetSpelling.core_key).where(StreetSpelling.spelling == any_(bindparam("spellings"))))
)
_SELECT_CLOSEST_HOUSES = (
    select(House)
    .ext(distinct_on(House.street_id))
    .where(House.street_id == any_(bindparam("street_ids")))
    .order_by(
        House.street_id,
        House.number_key != bindparam("number_key"),
        func.abs(House.number_value - bindparam("number_value")),
    )
)


@dataclass(frozen=True)
class StreetLookup:
    """Fetches streets nearest `origin` first: those in the locality that the query names, or all the others."""

    query: AddressQuery
    origin: Point | None
    is_local: bool

    def fetch_named_streets(self) -> Sequence[Street]:
        core_keys = list({reading.core_key for reading in self.query.readings})
        return self._fetch_streets(_SELECT_BY_CORE_KEY, {"core_keys": core_keys})

    def fetch_similar_streets(self) -> Sequence[Street]:
        """Returns streets whose name is one typo from the text, or continues text that ends in the street."""
        readings = self.query.readings
        spellings = list({spelling for reading in readings for spelling in list_spellings(reading.core_key)})
        streets = [*self._fetch_streets(_SELECT_BY_SPELLING, {"spellings": spellings})]
        prefix = next((reading.core_key for reading in readings if not reading.locality_words), "")
        if len(prefix) >= MIN_PREFIX_LENGTH:
            streets += self._fetch_streets(_SELECT_BY_PREFIX, {"prefix": prefix})
        return streets

    def _fetch_streets(self, statement: Select[Street], parameters: Mapping[str, object]) -> Sequence[Street]:
        lat, lng = self.origin or (0.0, 0.0)
        trailing_keys = [" ".join(reading.trailing_words) for reading in self.query.readings if reading.trailing_words]
        location = {
            "locality_keys": self.query.town_keys + self.query.postcode_keys + trailing_keys,
            "is_local": self.is_local,
            "lat": lat,
            "lng": lng,
            "lng_scale": math.cos(math.radians(lat)),
        }
        return db.session.scalars(statement, {**parameters, **location}).all()


def fetch_closest_houses(street_ids: list[UUID], number_key: str) -> dict[UUID, House]:
    """Returns, for each street, the house numbered `number_key`, or else the one with the closest number."""
    parameters = {"street_ids": street_ids, "number_key": number_key, "number_value": extract_number_value(number_key)}
    return {house.street_id: house for house in db.session.scalars(_SELECT_CLOSEST_HOUSES, parameters)}
