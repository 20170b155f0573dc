"""Remembers where a company's dispatchers put each address."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select, union_all

from dropslip.database import db, get_current_time
from dropslip.geocoding.models import ConfirmedPin
from dropslip.geocoding.normalization import build_address_key
from dropslip.geocoding.street_queries import build_prefix_condition
from dropslip.tasks.models import Stop, StopStatus
from dropslip.upsert import upsert_rows

MAX_PIN_COUNT = 5
MIN_SHORTER_KEY_WORD_COUNT = 3

_OWN_PINS = select(ConfirmedPin).where(ConfirmedPin.company_id == bindparam("company_id"))
_MATCHING_PINS = union_all(
    _OWN_PINS.where(build_prefix_condition(ConfirmedPin.address_key))
    .order_by(ConfirmedPin.address_key)
    .limit(MAX_PIN_COUNT),
    _OWN_PINS.where(ConfirmedPin.address_key == any_(bindparam("shorter_keys"))),
)
_SELECT_PINS = select(ConfirmedPin).from_statement(_MATCHING_PINS)


def save_confirmed_pins(company_id: UUID, stops: Iterable[Stop]) -> None:
    """Call it with stops whose pin is new or moved. It ignores missing and approximate pins."""
    confirmed_at = get_current_time()
    rows = [
        {
            "company_id": company_id,
            "address_key": address_key,
            "address": stop.address,
            "lat": stop.lat,
            "lng": stop.lng,
            "confirmed_at": confirmed_at,
        }
        for stop in stops
        if stop.lat is not None and not stop.pin_is_approximate and (address_key := build_address_key(stop.address))
    ]
    upsert_rows(ConfirmedPin, rows)


def find_confirmed_pins(company_id: UUID, address_key: str) -> Sequence[ConfirmedPin]:
    """Returns the pins of this address, of addresses that continue it, and of the same address with less detail."""
    words = address_key.split()
    parameters = {
        "company_id": company_id,
        "prefix": address_key,
        "shorter_keys": [" ".join(words[:count]) for count in range(MIN_SHORTER_KEY_WORD_COUNT, len(words))],
    }
    pins = db.session.scalars(_SELECT_PINS, parameters)
    return sorted(pins, key=lambda pin: abs(len(pin.address_key) - len(address_key)))


def count_deliveries(company_id: UUID, address_keys: list[str]) -> dict[str, int]:
    rows = db.session.execute(
        select(Stop.address_key, func.count())
        .where(
            Stop.company_id == company_id,
            Stop.address_key.in_(address_keys),
            Stop.status.in_((StopStatus.DELIVERED, StopStatus.PARTIAL)),
        )
        .group_by(Stop.address_key)
    )
    return dict(rows.all())
