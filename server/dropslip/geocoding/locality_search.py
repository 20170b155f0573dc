"""Finds the towns and postcodes that an address names."""

from sqlalchemy import any_, bindparam, select

from dropslip.database import db
from dropslip.geocoding.area import CompanyArea
from dropslip.geocoding.coordinates import Point, measure_distance_km
from dropslip.geocoding.matches import Precision
from dropslip.geocoding.models import Locality
from dropslip.geocoding.query import AddressQuery
from dropslip.geocoding.regions import find_state_codes, is_state_code

SAME_LOCALITY_RADIUS_KM = 30

_SELECT_LOCALITIES = select(Locality).where(Locality.key == any_(bindparam("keys")))


def search_localities(query: AddressQuery, area: CompanyArea) -> list[Locality]:
    """Returns the best locality first. A place abroad counts only if it is in the company's area."""
    keys = query.postcode_keys + query.town_keys
    if not keys:
        return []
    localities = [
        locality
        for locality in db.session.scalars(_SELECT_LOCALITIES, {"keys": keys})
        if _is_plausible(locality, query, area)
    ]
    return sorted(localities, key=lambda locality: _rank_locality(locality, keys, localities, area))


def _is_plausible(locality: Locality, query: AddressQuery, area: CompanyArea) -> bool:
    if locality.country == "US" and locality.precision == Precision.TOWN and is_state_code(locality.region):
        named_states = find_state_codes(query.locality_words, locality.key)
        if named_states:
            return locality.region in named_states
    is_whole_query = locality.key == " ".join(query.locality_words) and locality.precision == Precision.TOWN
    is_domestic = locality.country in (area.country, "") or area.contains(Point(locality.lat, locality.lng))
    return is_domestic or (is_whole_query and all(reading.number_key is None for reading in query.readings))


def _rank_locality(
    locality: Locality, keys: list[str], localities: list[Locality], area: CompanyArea
) -> tuple[object, ...]:
    point = Point(locality.lat, locality.lng)
    # A house number or a foreign code can pass for a postcode, so a postcode leads only beside its town.
    towns = [Point(other.lat, other.lng) for other in localities if other.precision == Precision.TOWN]
    is_far_from_towns = (
        bool(towns) and min(measure_distance_km(point, town) for town in towns) > SAME_LOCALITY_RADIUS_KM
    )
    return (
        is_far_from_towns,
        keys.index(locality.key),
        not area.contains(point),
        locality.country != area.country,
        locality.time_zone != area.time_zone,
        -locality.population,
    )
