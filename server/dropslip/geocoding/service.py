"""Address search: given coordinates, then the company's own pins, then streets, postcodes and towns."""

from dataclasses import replace

from dropslip.companies.models import Company
from dropslip.geocoding.area import find_company_area
from dropslip.geocoding.confirmed_pins import count_deliveries, find_confirmed_pins
from dropslip.geocoding.coordinates import Point, measure_distance_km, parse_coordinates
from dropslip.geocoding.locality_search import search_localities
from dropslip.geocoding.matches import AddressMatch, Precision
from dropslip.geocoding.models import ConfirmedPin, Locality
from dropslip.geocoding.normalization import build_address_key
from dropslip.geocoding.query import AddressQuery, parse_query
from dropslip.geocoding.street_search import search_streets

MAX_MATCH_COUNT = 8
MAX_LOCALITY_COUNT = 3
# A pin this close to the house that the text names is a correction of that house.
SAME_ADDRESS_RADIUS_KM = 1


class Geocoder:
    """Searches for one company. Keep an instance for a batch of addresses: it caches their localities."""

    def __init__(self, company: Company) -> None:
        self._company_id = company.id
        self._area = find_company_area(company)
        self._localities_by_text: dict[str, list[Locality]] = {}

    def search(self, address: str) -> list[AddressMatch]:
        """Returns the best match first."""
        if point := parse_coordinates(address):
            return [AddressMatch(address, *point, Precision.COORDINATES, needs_confirmation=False)]
        address_key = build_address_key(address)
        pins = self._find_pins(address_key)
        if pins and pins[0].address_key == address_key:
            return [_build_pin_match(pin, is_certain=pin is pins[0]) for pin in pins]
        query = parse_query(address)
        localities = self._search_localities(query)
        streets = search_streets(query, localities[0] if localities else None, self._area)
        house = next((match for match in streets.likely if not match.needs_confirmation), None)
        if house:
            # The same address with more or less detail, unless the pin is somewhere else.
            pins = [pin for pin in pins if _is_near_house(pin, house)]
        locality_matches = [
            AddressMatch(locality.label, locality.lat, locality.lng, locality.precision, needs_confirmation=True)
            for locality in localities[:MAX_LOCALITY_COUNT]
        ]
        pin_matches = [_build_pin_match(pin, is_certain=house is not None) for pin in pins]
        return _remove_duplicates([*pin_matches, *streets.likely, *locality_matches, *streets.unlikely])

    def _find_pins(self, address_key: str) -> list[ConfirmedPin]:
        has_pins = self._area.center is not None
        return list(find_confirmed_pins(self._company_id, address_key)) if has_pins and address_key else []

    def _search_localities(self, query: AddressQuery) -> list[Locality]:
        text = " ".join(query.locality_words)
        if text not in self._localities_by_text:
            self._localities_by_text[text] = search_localities(query, self._area)
        return self._localities_by_text[text]


def search_addresses(company: Company, address: str) -> list[AddressMatch]:
    """Searches once, and counts the company's deliveries at each confirmed pin."""
    matches = Geocoder(company).search(address)
    keys_by_pin = {
        match: build_address_key(match.label) for match in matches if match.precision == Precision.CONFIRMED_PIN
    }
    if not keys_by_pin:
        return matches
    counts = count_deliveries(company.id, list(keys_by_pin.values()))
    return [replace(match, delivery_count=counts.get(keys_by_pin.get(match, ""), 0)) for match in matches]


def _build_pin_match(pin: ConfirmedPin, *, is_certain: bool) -> AddressMatch:
    return AddressMatch(pin.address, pin.lat, pin.lng, Precision.CONFIRMED_PIN, needs_confirmation=not is_certain)


def _is_near_house(pin: ConfirmedPin, house: AddressMatch) -> bool:
    return measure_distance_km(house.point, Point(pin.lat, pin.lng)) <= SAME_ADDRESS_RADIUS_KM


def _remove_duplicates(matches: list[AddressMatch]) -> list[AddressMatch]:
    """Keeps the first match of each label. The parts of one street share a label, as do a house and its pin."""
    matches_by_label: dict[str, AddressMatch] = {}
    for match in matches:
        if len(matches_by_label) < MAX_MATCH_COUNT:
            matches_by_label.setdefault(match.label, match)
    return list(matches_by_label.values())
