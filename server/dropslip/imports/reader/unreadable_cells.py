"""Refuses a file whose values were lost before the upload, since only saving it again restores them."""

import re

from dropslip.errors import ErrorCode
from dropslip.imports.reader.cells import UNCALCULATED_FORMULA
from dropslip.imports.reader.column_matching import ColumnMapping
from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.table import Table

# Four accented letters in a row ("Èâàí" for "Иван"), or a symbol within a word ("Wa³êsa").
_GARBLED_TEXT = re.compile(r"(?:[À-ÿ][¡-ÿ]){2}|[a-zà-ÿ][³¹¿][a-zà-ÿ]")


def check_cells_are_readable(table: Table, mapping: ColumnMapping) -> None:
    """Checks the header and the columns in `mapping`. Other columns are not imported, so they may hold anything."""
    for header in table.headers:
        _check_cell(table, header, "the header", None)
    for row in table.rows:
        for index in mapping.values():
            if index < len(row.cells):
                _check_cell(table, row.cells[index], f"column {table.headers[index]!r}", row.number)


def _check_cell(table: Table, text: str, location: str, row_number: int | None) -> None:
    if text == UNCALCULATED_FORMULA:
        message = f"{location} has a formula with no calculated value; open the workbook and save it again"
        raise ImportFileError(ErrorCode.IMPORT_UNCALCULATED_FORMULA, message, row_number)
    if not table.is_unicode and _GARBLED_TEXT.search(text):
        message = f"{location} has the text {text!r}, which is in another encoding; save the file as UTF-8 or XLSX"
        raise ImportFileError(ErrorCode.IMPORT_WRONG_ENCODING, message, row_number)
