"""Streams OpenAddresses and GeoNames files. A line that holds no usable address yields None."""

import csv
import json
from collections.abc import Iterable, Iterator, Mapping
from itertools import chain

from dropslip.geocoding.coordinates import Point, is_valid_point
from dropslip.geocoding.data.records import AddressRecord, HouseRecord, LocalityRecord
from dropslip.geocoding.matches import Precision

POSTAL_CODE_FIELD_COUNT = 12
REQUIRED_CSV_COLUMNS = {"lon", "lat", "number", "street"}
MAX_TEXT_LENGTH = 200


class UnknownFormatError(ValueError):
    """The first line fits none of the supported formats."""


def read_address_records(lines: Iterator[str]) -> Iterator[AddressRecord | None]:
    first_line = next(lines, "")
    column_names = [name.strip(' "\r\n').lower() for name in first_line.split(",")]
    if first_line.startswith("{"):
        return map(_read_feature, chain([first_line], lines))
    if REQUIRED_CSV_COLUMNS.issubset(column_names):
        return (_build_house(row, row["lat"], row["lon"]) for row in csv.DictReader(lines, column_names))
    if first_line.count("\t") == POSTAL_CODE_FIELD_COUNT - 1:
        return _read_postal_codes(chain([first_line], lines))
    raise UnknownFormatError(
        "the file is not OpenAddresses CSV, OpenAddresses GeoJSON lines or GeoNames postal codes; "
        f"its first line starts with {first_line[:60]!r}"
    )


def _read_feature(line: str) -> HouseRecord | None:
    try:
        feature = json.loads(line)
        lng, lat = feature["geometry"]["coordinates"][:2]
        return _build_house(dict(feature["properties"]), lat, lng)
    except (ValueError, LookupError, TypeError):
        return None


def _build_house(properties: Mapping[str, object], lat: str | float, lng: str | float) -> HouseRecord | None:
    number, street, town, region, postcode = (
        _clean_text(properties.get(name)) for name in ("number", "street", "city", "region", "postcode")
    )
    point = _parse_point(lat, lng)
    return HouseRecord(number, street, town, region, postcode, point) if point and number and street else None


def _read_postal_codes(lines: Iterable[str]) -> Iterator[LocalityRecord | None]:
    for line in lines:
        fields = [_clean_text(field) for field in line.split("\t")]
        point = _parse_point(fields[9], fields[10]) if len(fields) == POSTAL_CODE_FIELD_COUNT else None
        if point is None or not fields[1]:
            yield None
            continue
        country, postcode, town, _region_name, region = fields[:5]
        yield LocalityRecord(Precision.POSTCODE, postcode, f"{postcode} {town}, {country}", region, country, point)


def _clean_text(value: object) -> str:
    return " ".join(str(value or "").replace("\x00", "").split())[:MAX_TEXT_LENGTH]


def _parse_point(lat: str | float, lng: str | float) -> Point | None:
    try:
        point = Point(float(lat), float(lng))
    except (ValueError, TypeError):
        return None
    return point if is_valid_point(*point) else None
