"""Points on the map, and coordinates that a person pasted in place of an address."""

import math
import re
from typing import NamedTuple

KILOMETERS_PER_DEGREE = 111.2

_DECIMAL_PAIR = re.compile(
    r"\(?\s*(?P<lat>[-+]?\d{1,2}[.,]\d+)°?\s*(?P<lat_side>[NS])?\s*[,; ]\s*"
    r"(?P<lng>[-+]?\d{1,3}[.,]\d+)°?\s*(?P<lng_side>[EW])?\s*\)?",
    re.IGNORECASE,
)
_DEGREES_MINUTES_SECONDS = r"(\d{1,3})°\s*(\d{1,2})['\u2032]\s*(\d{1,2}(?:\.\d+)?)[\"\u2033]\s*"
_SEXAGESIMAL_PAIR = re.compile(rf"{_DEGREES_MINUTES_SECONDS}([NS])[, ]+{_DEGREES_MINUTES_SECONDS}([EW])", re.IGNORECASE)


class Point(NamedTuple):
    lat: float
    lng: float


def is_valid_point(lat: float, lng: float) -> bool:
    """0, 0 is what exports write for an unknown position."""
    return abs(lat) <= 90 and abs(lng) <= 180 and (lat, lng) != (0, 0)


def measure_distance_km(start: Point, end: Point) -> float:
    """A flat approximation, which is close enough to rank places."""
    lng_scale = math.cos(math.radians(start.lat))
    return KILOMETERS_PER_DEGREE * math.hypot(end.lat - start.lat, (end.lng - start.lng) * lng_scale)


def parse_coordinates(text: str) -> Point | None:
    """Returns the point that the whole of `text` spells, latitude first, or None."""
    text = text.strip().replace("\u2212", "-")
    if match := _DECIMAL_PAIR.fullmatch(text):
        lat = _apply_hemisphere(float(match["lat"].replace(",", ".")), match["lat_side"])
        lng = _apply_hemisphere(float(match["lng"].replace(",", ".")), match["lng_side"])
    elif match := _SEXAGESIMAL_PAIR.fullmatch(text):
        lat = _apply_hemisphere(_sum_degrees(*match.group(1, 2, 3)), match[4])
        lng = _apply_hemisphere(_sum_degrees(*match.group(5, 6, 7)), match[8])
    else:
        return None
    return Point(lat, lng) if is_valid_point(lat, lng) else None


def _sum_degrees(degrees: str, minutes: str, seconds: str) -> float:
    return round(int(degrees) + int(minutes) / 60 + float(seconds) / 3600, 7)


def _apply_hemisphere(degrees: float, hemisphere: str | None) -> float:
    return -abs(degrees) if hemisphere and hemisphere.upper() in "SW" else degrees
