"""Judges how well a street agrees with one reading of an address."""

from dataclasses import dataclass
from enum import IntEnum, auto

from dropslip.geocoding.area import CompanyArea
from dropslip.geocoding.coordinates import Point, measure_distance_km
from dropslip.geocoding.locality_search import SAME_LOCALITY_RADIUS_KM
from dropslip.geocoding.models import Locality, Street
from dropslip.geocoding.query import Reading, list_postcode_keys
from dropslip.geocoding.regions import find_state_codes, is_state_code
from dropslip.geocoding.spelling import is_similar
from dropslip.geocoding.vocabulary import GENERIC_WORDS

# A street whose source names no town is taken to be in a town this close.
TOWN_RADIUS_KM = 5


class NameAgreement(IntEnum):
    EXACT = auto()
    # The text omits "Street" or "North", or is still being typed.
    INCOMPLETE = auto()
    MISSPELLED = auto()
    # Alder Lane for Alder Street.
    OTHER_TYPE = auto()


class LocalityAgreement(IntEnum):
    CERTAIN = auto()
    # Nothing contradicts it, but the text could mean another place.
    POSSIBLE = auto()
    # The text names a neighbouring town or postcode, or misspells the town.
    NEARBY = auto()


@dataclass(frozen=True)
class StreetCandidate:
    street: Street
    number_key: str | None
    name_agreement: NameAgreement
    locality_agreement: LocalityAgreement


def match_street(
    street: Street, readings: list[Reading], named_locality: Locality | None, area: CompanyArea
) -> StreetCandidate | None:
    """Returns the candidate for the reading that fits `street` best, or None if none fits."""
    candidates = [
        StreetCandidate(street, reading.number_key, name_agreement, locality_agreement)
        for reading in readings
        if (name_agreement := _compare_name(street, reading))
        and _matches_trailing_words(street, reading, named_locality)
        and (locality_agreement := _compare_locality(street, reading, named_locality, area))
    ]
    return min(candidates, key=lambda match: (match.name_agreement, match.locality_agreement), default=None)


def _compare_name(street: Street, reading: Reading) -> NameAgreement | None:
    typed_key = " ".join(reading.street_words)
    if typed_key == street.name_key:
        return NameAgreement.EXACT
    if reading.core_key == street.core_key and set(reading.street_words) <= set(street.name_key.split()):
        return NameAgreement.INCOMPLETE
    if not reading.locality_words and (f" {typed_key}" in f" {street.name_key}"):
        return NameAgreement.INCOMPLETE
    if is_similar(typed_key, street.name_key) or is_similar(typed_key, street.core_key):
        return NameAgreement.MISSPELLED
    return NameAgreement.OTHER_TYPE if reading.core_key == street.core_key else None


def _matches_trailing_words(street: Street, reading: Reading, named_locality: Locality | None) -> bool:
    """Keeps "Oak Hill Road" from being read as Oak Street in a place called Hill Road."""
    if not reading.trailing_words:
        return True
    trailing_key = " ".join(reading.trailing_words)
    town_keys = filter(None, (street.town_key, named_locality.key if named_locality else None))
    return bool(list_postcode_keys(reading.trailing_words[:1])) or any(
        _starts_like_town(trailing_key, town_key) for town_key in town_keys
    )


def _starts_like_town(text: str, town_key: str) -> bool:
    first_words = " ".join(text.split()[: len(town_key.split())])
    return town_key.startswith(text) or is_similar(first_words, town_key)


def _could_name_town(word: str) -> bool:
    """Shorter words are region and country codes."""
    return word.isalpha() and len(word) > 3 and word not in GENERIC_WORDS


def _compare_locality(
    street: Street, reading: Reading, named_locality: Locality | None, area: CompanyArea
) -> LocalityAgreement | None:
    point = Point(street.lat, street.lng)
    words = reading.locality_words
    if not words:
        return LocalityAgreement.CERTAIN if area.contains(point) else LocalityAgreement.POSSIBLE

    named_states = find_state_codes(words, street.town_key) if is_state_code(street.region) else set()
    postcode_keys = reading.postcode_keys
    names_town = bool(street.town_key) and f" {street.town_key} " in f" {' '.join(words)} "
    if street.postcode_key in postcode_keys:
        # Villages share postcodes, and often street names too.
        names_other_town = street.town_key and not names_town and any(map(_could_name_town, words))
        return LocalityAgreement.POSSIBLE if names_other_town else LocalityAgreement.CERTAIN
    if named_states and street.region.upper() not in named_states:
        return None
    if names_town and not (postcode_keys and street.postcode_key):
        is_unambiguous = named_states or area.center is None or area.contains(point)
        return LocalityAgreement.CERTAIN if is_unambiguous else LocalityAgreement.POSSIBLE

    if named_locality is None:
        names_similar_town = bool(street.town_key) and _starts_like_town(" ".join(words), street.town_key)
        return LocalityAgreement.NEARBY if names_town or names_similar_town or not street.town_key else None
    distance_km = measure_distance_km(Point(named_locality.lat, named_locality.lng), point)
    if distance_km <= TOWN_RADIUS_KM and not street.town_key and not (postcode_keys and street.postcode_key):
        return LocalityAgreement.CERTAIN
    return LocalityAgreement.NEARBY if distance_km <= SAME_LOCALITY_RADIUS_KM else None
