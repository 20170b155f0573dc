"""Faults in one cell, which the dispatcher fixes or skips in the review."""

from enum import StrEnum


class CellErrorCode(StrEnum):
    MISSING_ADDRESS = "missing_address"
    MISSING_NAME = "missing_name"
    INVALID_DATE = "invalid_date"
    AMBIGUOUS_DATE = "ambiguous_date"
    INVALID_PHONE = "invalid_phone"
    INVALID_EMAIL = "invalid_email"
    INVALID_TIME = "invalid_time"
    INVALID_WINDOW = "invalid_window"
    INVALID_COORDINATES = "invalid_coordinates"
    INVALID_RECEIPT_MODE = "invalid_receipt_mode"
    ROUNDED_NUMBER = "rounded_number"
    FORMULA_ERROR = "formula_error"
    TOO_MANY_CODES = "too_many_codes"
    TOO_LONG = "too_long"
    EXTRA_CELLS = "extra_cells"


class InvalidCellError(ValueError):
    def __init__(self, error_code: CellErrorCode) -> None:
        super().__init__(error_code)
        self.error_code = error_code
