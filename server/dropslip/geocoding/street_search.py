"""Finds the street first and then the number, so that an absent number never yields another house."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, replace
from uuid import UUID

from dropslip.geocoding.area import CompanyArea
from dropslip.geocoding.coordinates import Point, measure_distance_km
from dropslip.geocoding.matches import AddressMatch, Precision
from dropslip.geocoding.models import House, Locality
from dropslip.geocoding.normalization import extract_number_value
from dropslip.geocoding.query import AddressQuery
from dropslip.geocoding.street_matching import LocalityAgreement, NameAgreement, StreetCandidate, match_street
from dropslip.geocoding.street_queries import StreetLookup, fetch_closest_houses

# Two sources can place one house slightly apart. Farther apart, they are two houses.
SAME_HOUSE_RADIUS_KM = 0.2


@dataclass(frozen=True)
class StreetResults:
    likely: list[AddressMatch]
    # Streets of the same name but another type, which rank below the town.
    unlikely: list[AddressMatch]


def search_streets(query: AddressQuery, named_locality: Locality | None, area: CompanyArea) -> StreetResults:
    if not query.readings:
        return StreetResults([], [])
    candidates = _find_candidates(query, named_locality, area)
    houses = _fetch_houses(candidates)
    # The sort is stable, and the streets arrive nearest first.
    ranked = sorted(candidates, key=lambda candidate: _rank_candidate(candidate, houses))
    likely: list[AddressMatch] = []
    unlikely: list[AddressMatch] = []
    for candidate in ranked:
        match = _build_match(candidate, houses.get(candidate.street.id))
        (likely if _is_likely(candidate) else unlikely).append(match)
    return StreetResults(_flag_ambiguous_houses(likely), unlikely)


def _find_candidates(query: AddressQuery, named_locality: Locality | None, area: CompanyArea) -> list[StreetCandidate]:
    """Widens the search only as far as needed: the named locality before other places, exact names before typos."""
    origin = Point(named_locality.lat, named_locality.lng) if named_locality else area.center
    candidates: dict[UUID, StreetCandidate] = {}
    for is_local in (True, False):
        lookup = StreetLookup(query, origin, is_local)
        for fetch_streets in (lookup.fetch_named_streets, lookup.fetch_similar_streets):
            for street in fetch_streets():
                if candidate := match_street(street, query.readings, named_locality, area):
                    candidates[street.id] = candidate
            if any(match.name_agreement == NameAgreement.EXACT for match in candidates.values()):
                break
        # Text that names no locality could mean a street anywhere.
        if query.locality_words and any(map(_is_likely, candidates.values())):
            break
    return list(candidates.values())


def _is_likely(candidate: StreetCandidate) -> bool:
    return candidate.name_agreement != NameAgreement.OTHER_TYPE


def _is_exact(candidate: StreetCandidate) -> bool:
    return candidate.name_agreement == NameAgreement.EXACT and candidate.locality_agreement == LocalityAgreement.CERTAIN


def _fetch_houses(candidates: Iterable[StreetCandidate]) -> dict[UUID, House]:
    street_ids_by_number = defaultdict(list)
    for candidate in candidates:
        if candidate.number_key:
            street_ids_by_number[candidate.number_key].append(candidate.street.id)
    houses: dict[UUID, House] = {}
    for number_key, street_ids in street_ids_by_number.items():
        houses |= fetch_closest_houses(street_ids, number_key)
    return houses


def _rank_candidate(candidate: StreetCandidate, houses: dict[UUID, House]) -> tuple[int, ...]:
    house = houses.get(candidate.street.id)
    is_house_missing = house is None or house.number_key != candidate.number_key
    # Among the parts of one long street, the one with the closest number wins.
    number_gap = abs(house.number_value - extract_number_value(candidate.number_key or "")) if house else 0
    is_local = candidate.locality_agreement == LocalityAgreement.CERTAIN
    return candidate.locality_agreement, candidate.name_agreement, is_house_missing, number_gap if is_local else 0


def _build_match(candidate: StreetCandidate, house: House | None) -> AddressMatch:
    street = candidate.street
    region_line = f"{street.region} {street.postcode}".strip()
    street_label = ", ".join(filter(None, (street.name, street.town, region_line)))
    if house and house.number_key == candidate.number_key:
        label = f"{house.number} {street_label}"
        return AddressMatch(label, house.lat, house.lng, Precision.HOUSE, needs_confirmation=not _is_exact(candidate))
    position = house or street
    return AddressMatch(street_label, position.lat, position.lng, Precision.STREET, needs_confirmation=True)


def _flag_ambiguous_houses(matches: list[AddressMatch]) -> list[AddressMatch]:
    points = [match.point for match in matches if not match.needs_confirmation]
    if all(measure_distance_km(points[0], point) <= SAME_HOUSE_RADIUS_KM for point in points):
        return matches
    return [replace(match, needs_confirmation=True) for match in matches]
