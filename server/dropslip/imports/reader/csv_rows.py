"""Reads comma, semicolon, tab and pipe-separated text."""

import csv
import io
from collections.abc import Iterator
from contextlib import suppress
from itertools import islice

import charset_normalizer

from dropslip.errors import ErrorCode
from dropslip.imports.reader.cells import Row, clean_cell
from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.header_row import score_header
from dropslip.imports.reader.limits import MAX_COLUMN_COUNT, MAX_HEADER_ROW_COUNT, MAX_ROW_NUMBER

_DELIMITERS = ",;\t|"
_SAMPLE_LENGTH = 64 * 1024
_UNICODE_ENCODINGS = ("utf_8", "utf_16")


def read_csv_rows(text: str) -> Iterator[Row]:
    """Yields the rows that hold a value, numbered as a spreadsheet shows them."""
    delimiter = max(_DELIMITERS, key=lambda delimiter: _score_delimiter(text[:_SAMPLE_LENGTH], delimiter))
    return _parse_rows(text, delimiter)


def decode_text(content: bytes, code_page: str) -> tuple[str, bool]:
    """Returns the text, and whether `content` is Unicode rather than in `code_page`."""
    # Only the start of the file is scored. Names read as noise, which can rank `code_page` above valid UTF-8.
    encodings = [*_UNICODE_ENCODINGS, code_page]
    match = charset_normalizer.from_bytes(content, steps=1, chunk_size=32, cp_isolation=encodings).best()
    if match is None:
        message = f"file is not text in any of the encodings {encodings}; save it as UTF-8 or XLSX"
        raise ImportFileError(ErrorCode.IMPORT_WRONG_ENCODING, message)
    return str(match), match.encoding in _UNICODE_ENCODINGS


def _score_delimiter(text: str, delimiter: str) -> tuple[int, int]:
    """The right delimiter is the one that gives the best header. `csv.Sniffer` is misled by title rows."""
    best_score = (0, 0)
    # With a wrong delimiter, valid quotes look malformed.
    with suppress(ImportFileError):
        for row in islice(_parse_rows(text, delimiter), MAX_HEADER_ROW_COUNT):
            best_score = max(best_score, score_header(row.cells))
    return best_score


def _parse_rows(text: str, delimiter: str) -> Iterator[Row]:
    # Without `strict`, an unclosed quote would silently take the following rows into one cell.
    records = csv.reader(io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, record in enumerate(records, start=1):
            if row_number > MAX_ROW_NUMBER:
                raise ImportFileError(ErrorCode.IMPORT_TOO_MANY_ROWS, f"file has more than {MAX_ROW_NUMBER} lines")
            if any(record[MAX_COLUMN_COUNT:]):
                message = f"row {row_number} has more than {MAX_COLUMN_COUNT} columns"
                raise ImportFileError(ErrorCode.IMPORT_TOO_MANY_COLUMNS, message, row_number)
            if "".join(record).strip() and any(cells := [clean_cell(cell) for cell in record[:MAX_COLUMN_COUNT]]):
                yield Row(row_number, cells)
    except csv.Error as error:
        message = f"row {row_number + 1} is not valid CSV: {error}"
        raise ImportFileError(ErrorCode.IMPORT_MALFORMED_CSV, message, row_number + 1) from error
