"""Writes rows as CSV or XLSX, so that no text can run as a formula."""

import csv
from collections.abc import Iterable
from io import BytesIO, StringIO

from xlsxwriter import Workbook

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
COLUMN_WIDTH = 18
NUMBER_FORMATS = {"date": "yyyy-mm-dd", "datetime": "yyyy-mm-dd hh:mm:ss", "time": "hh:mm"}

Rows = Iterable[list[object]]


def escape_formula(value: object) -> object:
    """A leading apostrophe makes a spreadsheet read the cell as text."""
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def write_csv(rows: Rows) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([escape_formula(value) for value in row] for row in rows)
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")


def write_xlsx(rows: Rows) -> bytes:
    output = BytesIO()
    with Workbook(output, {"constant_memory": True}) as workbook:
        formats = {name: workbook.add_format({"num_format": pattern}) for name, pattern in NUMBER_FORMATS.items()}
        sheet = workbook.add_worksheet("Stops")
        sheet.freeze_panes(1, 0)
        sheet.set_row(0, cell_format=workbook.add_format({"bold": True}))
        for row_index, row in enumerate(rows):
            if row_index == 0:
                sheet.set_column(0, len(row) - 1, COLUMN_WIDTH)
            for column_index, value in enumerate(row):
                if isinstance(value, str):
                    sheet.write_string(row_index, column_index, value)
                elif value is not None:
                    sheet.write(row_index, column_index, value, formats.get(type(value).__name__))
    return output.getvalue()
