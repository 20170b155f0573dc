"""Writes address records. Row ids derive from the content, so writing a record again changes nothing."""

import math
from collections.abc import Sequence
from functools import lru_cache
from typing import Any
from uuid import NAMESPACE_OID, UUID, uuid5

from dropslip.geocoding.coordinates import Point
from dropslip.geocoding.data.records import AddressRecord, HouseRecord, LocalityRecord
from dropslip.geocoding.matches import Precision
from dropslip.geocoding.models import House, Locality, Street, StreetSpelling
from dropslip.geocoding.normalization import (
    build_core_key,
    build_name_key,
    build_number_key,
    build_postcode_key,
    extract_number_value,
)
from dropslip.geocoding.spelling import list_spellings
from dropslip.upsert import upsert_rows

# Cells of about 11 km keep streets of one name apart where the source gives no town or postcode.
GRID_CELLS_PER_DEGREE = 10

Row = dict[str, Any]


def store_records(records: Sequence[AddressRecord]) -> None:
    _store_houses([record for record in records if isinstance(record, HouseRecord)])
    upsert_rows(Locality, (_build_locality_row(record) for record in records if isinstance(record, LocalityRecord)))


def _store_houses(records: list[HouseRecord]) -> None:
    street_rows: dict[UUID, Row] = {}
    house_rows = []
    for record in records:
        keys = _build_street_keys(record.street, record.town, record.postcode, _get_grid_cell(record.point))
        position = record.point._asdict()
        labels = {"name": record.street, "town": record.town, "region": record.region, "postcode": record.postcode}
        street_rows.setdefault(keys["id"], keys | labels | position)
        number_key = build_number_key(record.number)
        house_rows.append(
            {
                "street_id": keys["id"],
                "number_key": number_key,
                "number": record.number,
                "number_value": extract_number_value(number_key),
                **position,
            }
        )
    spelling_rows = (
        {"spelling": spelling, "core_key": core_key}
        for core_key in {row["core_key"] for row in street_rows.values()}
        for spelling in list_spellings(core_key)
    )
    upsert_rows(Street, street_rows.values(), replace=False)
    upsert_rows(StreetSpelling, spelling_rows, replace=False)
    upsert_rows(House, house_rows)


def _get_grid_cell(point: Point) -> tuple[int, int]:
    return math.floor(point.lat * GRID_CELLS_PER_DEGREE), math.floor(point.lng * GRID_CELLS_PER_DEGREE)


@lru_cache(maxsize=10_000)
def _build_street_keys(name: str, town: str, postcode: str, grid_cell: tuple[int, int]) -> Row:
    keys = {
        "name_key": build_name_key(name),
        "town_key": build_name_key(town),
        "postcode_key": build_postcode_key(postcode),
    }
    return {**keys, "id": _derive_id(*keys.values(), grid_cell), "core_key": build_core_key(keys["name_key"].split())}


def _build_locality_row(record: LocalityRecord) -> Row:
    key = build_postcode_key(record.name) if record.precision == Precision.POSTCODE else build_name_key(record.name)
    return {
        "id": _derive_id(record.precision, key, record.country, record.region, _get_grid_cell(record.point)),
        "precision": record.precision,
        "key": key,
        "label": record.label,
        "region": record.region,
        "country": record.country,
        "time_zone": record.time_zone,
        "population": record.population,
        **record.point._asdict(),
    }


def _derive_id(*parts: object) -> UUID:
    return uuid5(NAMESPACE_OID, "|".join(map(str, parts)))
