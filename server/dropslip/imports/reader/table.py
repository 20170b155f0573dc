"""Turns an uploaded file into one table of text cells under a header."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice

from dropslip.errors import ErrorCode
from dropslip.imports.reader.cells import Row
from dropslip.imports.reader.code_pages import get_code_page
from dropslip.imports.reader.csv_rows import decode_text, read_csv_rows
from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.header_row import find_header_index, score_header
from dropslip.imports.reader.limits import MAX_FILE_BYTES, MAX_HEADER_ROW_COUNT, MAX_ROW_COUNT
from dropslip.imports.reader.xlsx_rows import measure_unpacked_size, read_xlsx_sheets

_DATA_CELL = re.compile(r"\+?\d+[ ./-]\w|\S+@\S+")
_ZIP_SIGNATURE = b"PK\x03\x04"
# Both .xls files and password-protected .xlsx files are OLE containers.
_OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_OTHER_DOCUMENT_SIGNATURES = (b"%PDF", b"{\\rtf", b"<?xml", b"<!DOCTYPE", b"<!doctype", b"<html")
_IMAGE_SIGNATURES = (b"\x89PNG", b"\xff\xd8\xff")


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: list[Row]
    # Text files have no sheets.
    sheet_name: str | None
    sheet_names: list[str]
    # False if the text was read in a code page, which may be the wrong one.
    is_unicode: bool = True


def is_workbook(content: bytes) -> bool:
    return content.startswith(_ZIP_SIGNATURE)


def measure_content(content: bytes) -> int:
    """Returns the number of bytes that `read_table` would parse, and refuses a file of the wrong size or kind."""
    if len(content) > MAX_FILE_BYTES:
        raise ImportFileError(
            ErrorCode.IMPORT_FILE_TOO_LARGE, f"file is larger than the limit of {MAX_FILE_BYTES} bytes"
        )
    if content.startswith(_OLE_SIGNATURE):
        message = "file is an .xls or password-protected workbook; save it as .xlsx without a password"
        raise ImportFileError(ErrorCode.IMPORT_LEGACY_WORKBOOK, message)
    if content.startswith(_OTHER_DOCUMENT_SIGNATURES + _IMAGE_SIGNATURES):
        raise ImportFileError(ErrorCode.IMPORT_NOT_SPREADSHEET, "file is neither delimited text nor an XLSX workbook")
    return measure_unpacked_size(content) if is_workbook(content) else len(content)


def read_table(content: bytes, region: str, sheet_name: str | None = None) -> Table:
    """Reads the sheet named `sheet_name`, or else the first sheet with the most known headers.

    A text file that is not Unicode is read in the code page of `region`.
    """
    measure_content(content)
    if not is_workbook(content):
        text, is_unicode = decode_text(content, get_code_page(region))
        return Table(*_split_header(read_csv_rows(text)), sheet_name=None, sheet_names=[], is_unicode=is_unicode)
    sheets = read_xlsx_sheets(content)
    first_rows = {name: list(islice(rows, MAX_HEADER_ROW_COUNT)) for name, rows in sheets.items()}
    sheet_names = [name for name, rows in first_rows.items() if len(rows) > 1]
    if not sheet_names:
        raise ImportFileError(ErrorCode.IMPORT_NO_ROWS, "no visible sheet has a row below its header")
    if sheet_name is None or sheet_name not in sheet_names:
        sheet_name = max(sheet_names, key=lambda name: max(score_header(row.cells)[0] for row in first_rows[name]))
    return Table(*_split_header(chain(first_rows[sheet_name], sheets[sheet_name])), sheet_name, sheet_names)


def _split_header(rows: Iterator[Row]) -> tuple[list[str], list[Row]]:
    first_rows = list(islice(rows, MAX_HEADER_ROW_COUNT))
    if not first_rows:
        raise ImportFileError(ErrorCode.IMPORT_NO_ROWS, "file is empty")
    header_index = find_header_index(first_rows)
    header = first_rows[header_index]
    _check_header(header)
    # Exports that were pasted one below another repeat their header.
    data_rows = (row for row in chain(first_rows[header_index + 1 :], rows) if row.cells != header.cells)
    kept_rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(kept_rows) > MAX_ROW_COUNT:
        raise ImportFileError(ErrorCode.IMPORT_TOO_MANY_ROWS, f"file has more than the limit of {MAX_ROW_COUNT} rows")
    if not kept_rows:
        raise ImportFileError(ErrorCode.IMPORT_NO_ROWS, f"file has no rows below its header in row {header.number}")
    return header.cells, kept_rows


def _check_header(header: Row) -> None:
    """Refuses a file whose first delivery would otherwise be taken for its header and lost."""
    has_data_cell = any(_DATA_CELL.match(cell) for cell in header.cells)
    if has_data_cell and not score_header(header.cells)[0]:
        message = f"row {header.number} holds values, but the first row must name the columns"
        raise ImportFileError(ErrorCode.IMPORT_HEADER_MISSING, message, header.number)
