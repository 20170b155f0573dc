"""Checks one stop's text values and converts them to typed ones."""

import re
from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, time
from typing import TypeVar

from dropslip.geocoding.coordinates import Point, parse_coordinates
from dropslip.imports.reader import cell_values
from dropslip.imports.reader.cell_errors import CellErrorCode, InvalidCellError
from dropslip.imports.reader.dates import DateOrder, detect_date_order, parse_date, parse_time, parse_window
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.reader.stop_rows import StopRows
from dropslip.tasks.models import ReceiptMode

_Value = TypeVar("_Value")

_FORMULA_ERROR = re.compile(r"#(?:N/A|REF!|VALUE!|NAME\?|DIV/0!|NUM!|NULL!|ERROR!|SPILL!|CALC!)")
_MAX_LENGTHS = {
    ImportField.TASK_REF: 64,
    ImportField.ACCOUNT_NUMBER: 64,
    ImportField.ORDER_REFERENCE: 100,
    ImportField.ADDRESS: 500,
    ImportField.NOTES: 1000,
    ImportField.EXPECTED_CODES: 100_000,
}
_DEFAULT_MAX_LENGTH = 200


@dataclass(frozen=True)
class CellError:
    row_number: int
    # None for a fault of the whole row.
    field: ImportField | None
    cell_value: str
    error_code: CellErrorCode


@dataclass(frozen=True)
class ParsedStop:
    """A value is None, or empty, where the file has none or `errors` names its field."""

    task_ref: str | None
    delivery_date: date | None
    order_reference: str | None
    customer_name: str | None
    account_number: str | None
    recipient_name: str | None
    recipient_email: str | None
    contact_phone: str | None
    address: str | None
    point: Point | None
    expected_codes: list[str]
    receipt_modes: list[ReceiptMode]
    window_start: time | None
    window_end: time | None
    notes: str | None
    errors: list[CellError]


def detect_file_date_order(all_stop_rows: list[StopRows]) -> DateOrder | None:
    return detect_date_order(stop_rows.values.get(ImportField.DELIVERY_DATE, "") for stop_rows in all_stop_rows)


def parse_stop(stop_rows: StopRows, phone_region: str, date_order: DateOrder | None) -> ParsedStop:
    parser = _FieldParser(stop_rows)
    point = parser.parse_point()
    window_start, window_end = parser.parse_window()
    return ParsedStop(
        task_ref=parser.parse(ImportField.TASK_REF, _join_lines),
        delivery_date=parser.parse(ImportField.DELIVERY_DATE, lambda text: parse_date(text, date_order)),
        order_reference=parser.parse(ImportField.ORDER_REFERENCE, cell_values.parse_digit_string),
        customer_name=parser.parse(ImportField.CUSTOMER_NAME, _join_lines),
        account_number=parser.parse(ImportField.ACCOUNT_NUMBER, cell_values.parse_digit_string),
        recipient_name=parser.parse(ImportField.RECIPIENT_NAME, _join_lines),
        recipient_email=parser.parse(ImportField.RECIPIENT_EMAIL, cell_values.parse_email),
        contact_phone=parser.parse(ImportField.CONTACT_PHONE, lambda text: cell_values.parse_phone(text, phone_region)),
        address=(address := parser.parse_address(point)),
        point=point or parse_coordinates(address or ""),
        expected_codes=parser.parse(ImportField.EXPECTED_CODES, cell_values.parse_package_codes) or [],
        receipt_modes=parser.parse(ImportField.RECEIPT_MODES, cell_values.parse_receipt_modes) or [],
        window_start=window_start,
        window_end=window_end,
        notes=parser.parse(ImportField.NOTES, str),
        errors=parser.errors,
    )


def _join_lines(text: str) -> str:
    return text.replace("\n", " ")


class _FieldParser:
    """Collects an error for each value that fails, so that a row's faults are all reported at once."""

    def __init__(self, stop_rows: StopRows) -> None:
        self._stop_rows = stop_rows
        self._values = stop_rows.values
        self.errors = [
            CellError(row.number, None, row.extra_text, CellErrorCode.EXTRA_CELLS)
            for row in stop_rows.rows
            if row.extra_text
        ]

    def parse(self, field: ImportField, parse_text: Callable[[str], _Value]) -> _Value | None:
        text = self._values.get(field)
        if not text:
            return None
        try:
            if len(text) > _MAX_LENGTHS.get(field, _DEFAULT_MAX_LENGTH):
                raise InvalidCellError(CellErrorCode.TOO_LONG)
            if _FORMULA_ERROR.search(text):
                raise InvalidCellError(CellErrorCode.FORMULA_ERROR)
            return parse_text(text)
        except InvalidCellError as error:
            self._add_error(field, error.error_code, self._find_failing_row_number(field, parse_text))
            return None

    def parse_address(self, point: Point | None) -> str | None:
        if self._values.get(ImportField.ADDRESS):
            return self.parse(ImportField.ADDRESS, _join_lines)
        if point:
            return f"{point.lat:.6f}, {point.lng:.6f}"
        self._add_error(ImportField.ADDRESS, CellErrorCode.MISSING_ADDRESS)
        return None

    def parse_point(self) -> Point | None:
        texts = [self._values.get(field, "") for field in (ImportField.LATITUDE, ImportField.LONGITUDE)]
        # Exports write zeros for a position that they do not know.
        if not any(text.strip("0.,") for text in texts):
            return None
        try:
            return cell_values.parse_point(*texts)
        except InvalidCellError as error:
            cell_value = ", ".join(filter(None, texts))
            self.errors.append(
                CellError(self._stop_rows.row_number, ImportField.LATITUDE, cell_value, error.error_code)
            )
            return None

    def parse_window(self) -> tuple[time | None, time | None]:
        window = self.parse(ImportField.WINDOW, parse_window)
        start, end = window or (
            self.parse(ImportField.WINDOW_START, parse_time),
            self.parse(ImportField.WINDOW_END, parse_time),
        )
        if start and end and start >= end:
            self._add_error(ImportField.WINDOW if window else ImportField.WINDOW_END, CellErrorCode.INVALID_WINDOW)
            return None, None
        return start, end

    def _add_error(self, field: ImportField, error_code: CellErrorCode, row_number: int | None = None) -> None:
        cell_value = self._values.get(field, "")
        self.errors.append(CellError(row_number or self._stop_rows.row_number, field, cell_value, error_code))

    def _find_failing_row_number(self, field: ImportField, parse_text: Callable[[str], object]) -> int | None:
        for row in self._stop_rows.rows:
            try:
                if field in row.values:
                    parse_text(row.values[field])
            except InvalidCellError:
                return row.number
        return None
