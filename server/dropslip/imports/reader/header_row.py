"""Finds the header among a sheet's first rows."""

from collections.abc import Sequence

from dropslip.imports.reader.cells import Row
from dropslip.imports.reader.column_matching import match_columns

# One known word can be chance: a title that reads "Date", or a cell that reads "Note".
_MIN_MATCHED_COLUMN_COUNT = 2


def score_header(cells: Sequence[str]) -> tuple[int, int]:
    """Known headers count first. In a file with none, the fullest row wins."""
    matched_count = len(match_columns(cells))
    filled_count = sum(1 for cell in cells if cell)
    return (matched_count if matched_count >= _MIN_MATCHED_COLUMN_COUNT else 0), filled_count


def find_header_index(first_rows: Sequence[Row]) -> int:
    return max(range(len(first_rows)), key=lambda index: score_header(first_rows[index].cells))
