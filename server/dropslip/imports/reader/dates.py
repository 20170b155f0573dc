"""Reads dates and times of day as people and spreadsheets write them."""

import re
from collections.abc import Iterable
from datetime import date, time, timedelta
from enum import StrEnum

from babel.dates import get_day_names, get_month_names

from dropslip.geocoding.normalization import build_text_key, fold_text
from dropslip.imports.reader.cell_errors import CellErrorCode, InvalidCellError


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


_LOCALES = ("en", "en_GB", "fr", "ar")
_MONTH_NUMBERS = {
    build_text_key(name): number
    for locale in _LOCALES
    for names in (get_month_names("wide", locale=locale), get_month_names("abbreviated", locale=locale))
    for number, name in names.items()
}
_WEEKDAY_NAMES = {
    build_text_key(name)
    for locale in _LOCALES
    for names in (get_day_names("wide", locale=locale), get_day_names("abbreviated", locale=locale))
    for name in names.values()
}
_TIME_SUFFIX = re.compile(r"[t ,]+\d{1,2}:\d{2}.*")
_DATE_PART = re.compile(r"(\d+)(?:st|nd|rd|th|er)?|([^\W\d_]+)")
_SERIAL_NUMBER = re.compile(r"(\d{5})(?:[.,]\d+)?")
_COMPACT_DATE = re.compile(r"(\d{4})(\d{2})(\d{2})")
_SERIAL_EPOCH = date(1899, 12, 30)
_VALID_YEARS = range(2000, 2100)
_TIME = re.compile(r"(?:[\d./-]{6,10}[t ])?(\d{1,2})(?:[:.h](\d{2})?(?::\d{2})?)? ?(?:([ap])\.?m\.?)?")
_WINDOW_SEPARATOR = re.compile(r" ?(?:[-\u2013\u2014]|\bto\b|\ba\b(?!\.)) ?")


def detect_date_order(texts: Iterable[str]) -> DateOrder | None:
    """Returns the order that dates such as 15/03/2027 prove, or None when they prove neither or both."""
    proven_orders = set()
    for text in set(texts):
        valid_orders = list(_list_readings(text))
        if len(valid_orders) == 1:
            proven_orders.update(valid_orders)
    return proven_orders.pop() if len(proven_orders) == 1 else None


def parse_date(text: str, date_order: DateOrder | None) -> date:
    """A time after the date is ignored. `date_order` applies only where both orders give a date."""
    readings = _list_readings(text)
    dates = set(readings.values())
    if not dates:
        raise InvalidCellError(CellErrorCode.INVALID_DATE)
    if len(dates) == 1:
        return dates.pop()
    if date_order is None:
        raise InvalidCellError(CellErrorCode.AMBIGUOUS_DATE)
    return readings[date_order]


def parse_time(text: str) -> time:
    match = _TIME.fullmatch(fold_text(text))
    if match is None:
        raise InvalidCellError(CellErrorCode.INVALID_TIME)
    hour, minute, half_of_day = int(match[1]), int(match[2] or 0), match[3]
    if minute > 59 or hour not in (range(1, 13) if half_of_day else range(24)):
        raise InvalidCellError(CellErrorCode.INVALID_TIME)
    if half_of_day:
        hour = hour % 12 + (12 if half_of_day == "p" else 0)
    return time(hour, minute)


def parse_window(text: str) -> tuple[time, time]:
    """Reads a range such as "9:00-12:30" or "1-4 pm"."""
    parts = _WINDOW_SEPARATOR.split(fold_text(text))
    if len(parts) != 2:
        raise InvalidCellError(CellErrorCode.INVALID_TIME)
    start, end = map(parse_time, parts)
    if "p" in parts[1] and "m" not in parts[0] and start.hour + 12 <= end.hour:
        start = start.replace(hour=start.hour + 12)
    return start, end


def _list_readings(text: str) -> dict[DateOrder, date]:
    """Returns the date that `text` spells under each order that gives a valid one."""
    text = _TIME_SUFFIX.sub("", fold_text(text))
    readings = {order: _read_date(text, order) for order in DateOrder}
    return {order: reading for order, reading in readings.items() if reading and reading.year in _VALID_YEARS}


def _read_date(text: str, date_order: DateOrder) -> date | None:
    if match := _SERIAL_NUMBER.fullmatch(text):
        return _SERIAL_EPOCH + timedelta(days=int(match[1]))
    if match := _COMPACT_DATE.fullmatch(text):
        return _build_date(*match.groups())
    parts = [number or word for number, word in _DATE_PART.findall(text)]
    if len(parts) == 4 and parts[0] in _WEEKDAY_NAMES:
        del parts[0]
    if len(parts) != 3:
        return None
    first, second, third = parts
    if len(first) == 4 and first.isdecimal():
        return _build_date(year=first, month=second, day=third)
    if first in _MONTH_NUMBERS or (second not in _MONTH_NUMBERS and date_order is DateOrder.MONTH_FIRST):
        return _build_date(year=third, month=first, day=second)
    return _build_date(year=third, month=second, day=first)


def _build_date(year: str, month: str, day: str) -> date | None:
    try:
        return date(int(f"20{year}" if len(year) == 2 else year), _MONTH_NUMBERS.get(month) or int(month), int(day))
    except (ValueError, OverflowError):
        return None
