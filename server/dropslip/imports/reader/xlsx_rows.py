"""Reads the sheets of an XLSX workbook."""

import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time
from typing import Any

import openpyxl
from openpyxl.cell.read_only import EMPTY_CELL
from openpyxl.utils.escape import unescape

from dropslip.errors import ErrorCode
from dropslip.imports.reader.cells import UNCALCULATED_FORMULA, Row, clean_cell
from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.limits import MAX_COLUMN_COUNT, MAX_ROW_NUMBER, MAX_SHEET_COUNT, MAX_UNPACKED_BYTES
from dropslip.imports.reader.xlsx_elements import check_element_counts

# Real sheets compress up to about 40 to 1. Apache POI refuses archives at this same ratio.
_MAX_COMPRESSION_RATIO = 100
_MIN_RATIO_CHECK_BYTES = 1024 * 1024
# openpyxl streams sheets, but builds a tree of each of these parts, at some 20 times its size.
_UNSTREAMED_PART = re.compile(r"(?:styles|workbook|Content_Types\])\.xml$|\.rels$|^docProps/.*\.xml$")
_MAX_UNSTREAMED_PART_BYTES = 5 * 1024 * 1024
# Excel keeps 15 significant digits, so a longer number is no longer what was typed.
_MIN_ROUNDED_NUMBER = 10**15
_CALCULATION_REQUEST = re.compile(rb'fullCalcOnLoad="(?:1|true)"')
_ZERO_PADDED_FORMAT = re.compile(r"0+")


def measure_unpacked_size(content: bytes) -> int:
    """Returns the workbook's unpacked size in bytes, and refuses a zip bomb, without unpacking anything."""
    with _translate_workbook_errors(), zipfile.ZipFile(io.BytesIO(content)) as archive:
        entries = archive.infolist()
    if not any(entry.filename.endswith("workbook.xml") for entry in entries):
        raise ImportFileError(ErrorCode.IMPORT_NOT_SPREADSHEET, "file is a zip archive but not an XLSX workbook")
    unpacked_size = sum(entry.file_size for entry in entries)
    if unpacked_size > MAX_UNPACKED_BYTES:
        message = f"workbook unpacks to {unpacked_size} bytes; the limit is {MAX_UNPACKED_BYTES}"
        raise ImportFileError(ErrorCode.IMPORT_UNPACKED_TOO_LARGE, message)
    for entry in entries:
        _check_part(entry)
    return unpacked_size


def _check_part(entry: zipfile.ZipInfo) -> None:
    if entry.file_size > max(_MIN_RATIO_CHECK_BYTES, entry.compress_size * _MAX_COMPRESSION_RATIO):
        message = f"workbook part {entry.filename!r} unpacks to more than {_MAX_COMPRESSION_RATIO} times its size"
        raise ImportFileError(ErrorCode.IMPORT_UNPACKED_TOO_LARGE, message)
    if entry.file_size > _MAX_UNSTREAMED_PART_BYTES and _UNSTREAMED_PART.search(entry.filename):
        message = f"workbook part {entry.filename!r} unpacks to more than {_MAX_UNSTREAMED_PART_BYTES} bytes"
        raise ImportFileError(ErrorCode.IMPORT_UNPACKED_TOO_LARGE, message)
    if entry.compress_type not in (zipfile.ZIP_STORED, zipfile.ZIP_DEFLATED):
        message = f"workbook part {entry.filename!r} has compression method {entry.compress_type}"
        raise ImportFileError(ErrorCode.IMPORT_DAMAGED_WORKBOOK, message)


def read_xlsx_sheets(content: bytes) -> dict[str, Iterator[Row]]:
    """Returns each visible sheet's rows by sheet name. A formula gives its last calculated value."""
    measure_unpacked_size(content)
    with _translate_workbook_errors(), zipfile.ZipFile(io.BytesIO(content)) as archive:
        # This reads in blocks, so an archive that understates its sizes fails here with little memory.
        if damaged_name := archive.testzip():
            raise zipfile.BadZipFile(f"part {damaged_name!r} fails its checksum")
        check_element_counts(archive)
        # openpyxl gives either a cell's value or its formula, so each sheet is streamed twice.
        workbook, formula_workbook = (
            openpyxl.load_workbook(io.BytesIO(content), read_only=True, data_only=data_only, keep_links=False)
            for data_only in (True, False)
        )
        uncalculated_values = _list_uncalculated_values(archive)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if len(sheets) > MAX_SHEET_COUNT:
        message = f"workbook has {len(sheets)} sheets; the limit is {MAX_SHEET_COUNT}"
        raise ImportFileError(ErrorCode.IMPORT_TOO_MANY_SHEETS, message)
    return {
        clean_cell(sheet.title): _read_rows(sheet, formula_workbook[sheet.title], uncalculated_values)
        for sheet in sheets
    }


def _list_uncalculated_values(archive: zipfile.ZipFile) -> list[int | None]:
    """A program that cannot calculate stores no value with a formula, or stores 0 and asks for a calculation."""
    # openpyxl reports `fullCalcOnLoad` as true where the attribute is absent.
    part_name = next(name for name in archive.namelist() if name.endswith("workbook.xml"))
    return [None, 0] if _CALCULATION_REQUEST.search(archive.read(part_name)) else [None]


@contextmanager
def _translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except ImportFileError:
        raise
    # openpyxl has no base exception: a damaged workbook raises whatever zipfile or the XML parser raised.
    except Exception as error:
        raise ImportFileError(ErrorCode.IMPORT_DAMAGED_WORKBOOK, f"workbook cannot be read: {error}") from error


def _read_rows(sheet: Any, formula_sheet: Any, uncalculated_values: list[int | None]) -> Iterator[Row]:
    # Some exporters declare the range A1:A1, whatever the sheet holds.
    sheet.reset_dimensions()
    formula_sheet.reset_dimensions()
    with _translate_workbook_errors():
        row_pairs = zip(sheet.iter_rows(), formula_sheet.iter_rows(), strict=True)
        for row_number, (sheet_cells, formula_cells) in enumerate(row_pairs, start=1):
            if row_number > MAX_ROW_NUMBER:
                raise ValueError(f"sheet has a row after row {MAX_ROW_NUMBER}")
            if any(cell.value is not None for cell in sheet_cells[MAX_COLUMN_COUNT:] if cell is not EMPTY_CELL):
                message = f"row {row_number} has more than {MAX_COLUMN_COUNT} columns"
                raise ImportFileError(ErrorCode.IMPORT_TOO_MANY_COLUMNS, message, row_number)
            cells = [
                UNCALCULATED_FORMULA
                if _is_uncalculated(cell, formula_cell, uncalculated_values)
                else _format_cell(cell)
                for cell, formula_cell in zip(sheet_cells[:MAX_COLUMN_COUNT], formula_cells, strict=False)
            ]
            if any(cells):
                yield Row(row_number, cells)


def _is_uncalculated(cell: Any, formula_cell: Any, uncalculated_values: list[int | None]) -> bool:
    # A formula that gave empty text has the value None too, but not the numeric type.
    return bool(formula_cell.data_type == "f" and cell.data_type == "n" and cell.value in uncalculated_values)


def _format_cell(cell: Any) -> str:
    match value := cell.value:
        case None:
            return ""
        case str():
            return clean_cell(unescape(value))
        case datetime():
            return value.date().isoformat() if value.time() == time.min else value.isoformat(" ", "minutes")
        case time():
            return value.isoformat("minutes")
        case bool():
            return str(value).upper()
        case int() | float():
            return _format_number(value, cell.number_format or "")
        case _:
            return str(value)


def _format_number(value: float, number_format: str) -> str:
    if abs(value) >= _MIN_ROUNDED_NUMBER:
        return f"{value:.5E}"
    if value != int(value):
        return str(value)
    digit_count = len(number_format) if _ZERO_PADDED_FORMAT.fullmatch(number_format) else 0
    return str(int(value)).zfill(digit_count)
