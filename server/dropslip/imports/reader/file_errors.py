"""Faults that stop a whole file from being read."""

from enum import StrEnum


class FileErrorCode(StrEnum):
    FILE_TOO_LARGE = "import_file_too_large"
    UNPACKED_TOO_LARGE = "import_unpacked_too_large"
    TOO_MANY_ROWS = "import_too_many_rows"
    TOO_MANY_COLUMNS = "import_too_many_columns"
    TOO_MANY_SHEETS = "import_too_many_sheets"
    NOT_SPREADSHEET = "import_not_spreadsheet"
    LEGACY_WORKBOOK = "import_legacy_workbook"
    DAMAGED_WORKBOOK = "import_damaged_workbook"
    MALFORMED_CSV = "import_malformed_csv"
    HEADER_MISSING = "import_header_missing"
    NO_ROWS = "import_no_rows"


class ImportFileError(Exception):
    def __init__(self, error_code: FileErrorCode, message: str, row_number: int | None = None) -> None:
        super().__init__(message)
        self.error_code = error_code
        self.row_number = row_number
