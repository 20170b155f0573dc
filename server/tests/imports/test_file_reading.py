"""The same deliveries, saved in different ways."""

from datetime import date

import pytest

from dropslip.imports.reader.report import build_report
from tests.imports.files import HEADERS, build_csv, build_workbook, build_xlsx, save_workbook

ROWS = [
    ["N-7", "2027-05-21", "", "Crêperie Zoë", "12 Birch Street, Millbrook", "+18605550111", "0042|B-2", "code", "Ring"],
    ["N-8", "2027-05-04", "", "Lakeside Dental", "7 Oak Street, Millbrook", "", "", "", ""],
]
EXPECTED_STOPS = [
    {
        "task_ref": "N-7",
        "delivery_date": "2027-05-21",
        "customer_name": "Crêperie Zoë",
        "address": "12 Birch Street, Millbrook",
        "contact_phone": "+18605550111",
        "expected_codes": ["0042", "B-2"],
    },
    {
        "task_ref": "N-8",
        "delivery_date": "2027-05-04",
        "customer_name": "Lakeside Dental",
        "address": "7 Oak Street, Millbrook",
        "contact_phone": None,
        "expected_codes": None,
    },
]
TABLE = [HEADERS, *ROWS]


def replace_column(header, values):
    index = HEADERS.index(header)
    return [HEADERS, *([*row[:index], value, *row[index + 1 :]] for row, value in zip(ROWS, values, strict=True))]


def read_stops(content):
    report = build_report(content, "US")
    assert report["errors"] == []
    return [{key: value for key, value in stop.items() if key != "row_number"} for stop in report["stops"]]


SAVED_FILES = {
    "plain": build_csv(TABLE),
    "byte order mark": build_csv(TABLE, encoding="utf-8-sig"),
    "European Excel": build_csv(TABLE, delimiter=";", encoding="cp1252", line_end="\r\n"),
    "Excel Unicode text": build_csv(TABLE, delimiter="\t", encoding="utf-16"),
    "old Mac line ends": build_csv(TABLE, line_end="\r"),
    "separator line": b"sep=;\n" + build_csv(TABLE, delimiter=";"),
    "title rows": build_csv([["Deliveries, week 20"], ["Date", "2027-05-01"], [], *TABLE], delimiter=";"),
    "group header": build_csv([["Route", "", "", "Destination"], *TABLE]),
    "empty rows": build_csv([HEADERS, ROWS[0], [], [" "], ROWS[1], [""] * 9]),
    "repeated header": build_csv([HEADERS, ROWS[0], HEADERS, ROWS[1]]),
    "header case and spaces": build_csv([[f" {header.upper()} " for header in HEADERS], *ROWS]),
    "reversed columns": build_csv([row[::-1] for row in TABLE]),
    "unknown column": build_csv([[*row, "Weight"] for row in TABLE]),
    "decomposed accents": build_csv(replace_column("Customer", ["Cre\u0302perie Zoe\u0308", "Lakeside\u00a0Dental\0"])),
    "national phone": build_csv(replace_column("Phone", ["(860) 555-0111", ""])),
    "phone as a decimal": build_csv(replace_column("Phone", ["8605550111.0", ""])),
    "phone marked as text": build_csv(replace_column("Phone", ["'+1 860 555 0111", ""])),
    "codes on lines": build_csv(replace_column("Package codes", ["0042\nB-2", ""])),
    "day first": build_csv(replace_column("Date", ["21.05.2027", "04.05.2027"])),
    "month first": build_csv(replace_column("Date", ["5/21/27", "5/4/27"])),
    "month names": build_csv(replace_column("Date", ["Friday, May 21st 2027", "4 mai 2027"])),
    "serial numbers": build_csv(replace_column("Date", ["46528", "46511"])),
    "timestamps": build_csv(replace_column("Date", ["2027-05-21T09:00:00Z", "2027/05/04 14:30"])),
    "workbook": build_xlsx(TABLE),
    "date cells": build_xlsx(replace_column("Date", [date(2027, 5, 21), date(2027, 5, 4)])),
    "numeric phone cell": build_xlsx(replace_column("Phone", [8605550111, None])),
    "offset table": build_xlsx([[], *([None, *row] for row in TABLE)]),
    "other sheets": save_workbook(
        build_workbook({"Read me": [["Notes"], ["Call first"]], "Stops": TABLE, "Totals": [["Count", "=1+1"]]})
    ),
}


@pytest.mark.parametrize("name", SAVED_FILES)
def test_saved_form_gives_the_same_stops(name):
    assert read_stops(SAVED_FILES[name]) == EXPECTED_STOPS


@pytest.mark.parametrize("name", ["篮环敛簇篮环敛簇", "صيدلية الزاوية", "=SUM(A1)", "<b>Ann</b>"])
def test_name_is_kept_as_written(name):
    assert read_stops(build_csv([["Customer", "Address"], [name, "7 Oak Street"]]))[0]["customer_name"] == name


def test_row_numbers_are_those_that_a_spreadsheet_shows():
    content = build_csv([["Title"], [], *replace_column("Notes", ["Two\nlines", ""])])

    assert [stop["row_number"] for stop in build_report(content, "US")["stops"]] == [4, 5]


def test_zero_padded_number_format_keeps_its_zeros():
    workbook = build_workbook({"Stops": [["Address", "Barcode"], ["7 Oak Street", 42]]})
    workbook["Stops"]["B2"].number_format = "00000"

    assert read_stops(save_workbook(workbook))[0]["expected_codes"] == ["00042"]


def test_hidden_sheet_is_not_read():
    workbook = build_workbook({"Last week": [HEADERS, ROWS[0]], "This week": TABLE})
    workbook.active = 1
    workbook["Last week"].sheet_state = "hidden"

    assert read_stops(save_workbook(workbook)) == EXPECTED_STOPS
