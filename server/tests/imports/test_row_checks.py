from datetime import time

import pytest

from dropslip.imports.reader.column_matching import match_columns
from dropslip.imports.reader.dates import DateOrder
from dropslip.imports.reader.report import build_report
from dropslip.imports.reader.stop_parsing import parse_stop
from dropslip.imports.reader.stop_rows import collect_stop_rows
from dropslip.imports.reader.table import read_table
from tests.imports.files import build_csv, build_xlsx


def parse_stops(rows):
    table = read_table(build_csv(rows), "US")
    return [parse_stop(stop_rows, "US", None) for stop_rows in collect_stop_rows(table, match_columns(table.headers))]


def parse_cells(cells):
    row = {"Address": "7 Oak Street", "Customer": "Ann"} | cells
    return parse_stops([list(row), list(row.values())])[0]


def test_error_names_the_row_the_column_and_the_value():
    rows = [["Address", "Mobile"]] + [["7 Oak Street", "860 555 0111"]] * 200
    rows[136] = ["7 Oak Street", "555 01"]

    report = build_report(build_csv(rows), "US")

    assert report["errors"] == [
        {"row_number": 137, "column_name": "Mobile", "cell_value": "555 01", "error_code": "invalid_phone"}
    ]
    assert len(report["stops"]) == 199


@pytest.mark.parametrize(
    ("cells", "expected_code"),
    [
        ({"Address": ""}, "missing_address"),
        ({"Address": "x" * 501}, "too_long"),
        ({"Customer": "#REF!"}, "formula_error"),
        ({"Date": "2027-02-30"}, "invalid_date"),
        ({"Date": "soon"}, "invalid_date"),
        ({"Date": "06/07/2027"}, "ambiguous_date"),
        ({"Email": "ann at example"}, "invalid_email"),
        ({"Barcode": "4.00638E+12"}, "rounded_number"),
        ({"Barcode": "4,00638E+12"}, "rounded_number"),
        ({"Barcode": "x" * 129}, "too_long"),
        ({"Barcode": "|".join(map(str, range(201)))}, "too_many_codes"),
        ({"Receipt": "fingerprint"}, "invalid_receipt_mode"),
        ({"Earliest time": "25:00"}, "invalid_time"),
        ({"Earliest time": "14:00", "Latest time": "9:00"}, "invalid_window"),
        ({"Lat": "41.5", "Lng": ""}, "invalid_coordinates"),
        ({"Lat": "141.5", "Lng": "nan"}, "invalid_coordinates"),
    ],
)
def test_bad_cell_is_reported(cells, expected_code):
    assert [error.error_code for error in parse_cells(cells).errors] == [expected_code]


def test_number_cell_that_lost_digits_is_reported():
    report = build_report(build_xlsx([["Address", "SSCC"], ["7 Oak Street", 400638133393100000]]), "US")

    assert [error["error_code"] for error in report["errors"]] == ["rounded_number"]


def test_unquoted_separator_is_reported():
    report = build_report(b"Customer,Address\nAnn,7 Oak Street, Millbrook\n", "US")

    assert [(error["error_code"], error["cell_value"]) for error in report["errors"]] == [("extra_cells", "Millbrook")]


@pytest.mark.parametrize(
    ("date_order", "expected_date"), [(DateOrder.DAY_FIRST, "2027-07-06"), (DateOrder.MONTH_FIRST, "2027-06-07")]
)
def test_date_order_settles_an_ambiguous_date(date_order, expected_date):
    report = build_report(build_csv([["Address", "Date"], ["7 Oak Street", "06/07/2027"]]), "US", date_order)

    assert report["stops"][0]["delivery_date"] == expected_date


def test_dates_in_both_orders_prove_neither():
    rows = [["Address", "Date"], ["a", "21/05/2027"], ["b", "05/21/2027"], ["c", "06/07/2027"]]

    assert [error["row_number"] for error in build_report(build_csv(rows), "US")["errors"]] == [4]


@pytest.mark.parametrize(
    "cells",
    [
        {"Earliest time": "1:00 PM", "Latest time": "16h30"},
        {"Time window": "13:00-16:30"},
        {"Time window": "1 to 4:30pm"},
    ],
)
def test_window_is_read(cells):
    stop = parse_cells(cells)

    assert (stop.window_start, stop.window_end) == (time(13), time(16, 30))


@pytest.mark.parametrize("cells", [{"Lat": "41,5", "Lng": "-72,25"}, {"Address": "41.5, -72.25"}])
def test_coordinates_are_used_as_given(cells):
    assert parse_cells(cells).point == (41.5, -72.25)


def test_zero_coordinates_mean_unknown():
    stop = parse_cells({"Lat": "0", "Lng": "0.0"})

    assert (stop.point, stop.errors) == (None, [])


def test_address_columns_are_joined():
    stop = parse_cells({"Address 2": "Apt 4", "City": "Millbrook", "State": "CT", "Zip": "'06111"})

    assert stop.address == "7 Oak Street, Apt 4, Millbrook, CT 06111"


def test_town_already_in_the_address_is_not_repeated():
    assert parse_cells({"Address": "7 Oak Street, Millbrook", "City": "Millbrook"}).address == "7 Oak Street, Millbrook"


def test_rows_of_one_order_become_one_stop():
    rows = [["Order", "Address", "Barcode"], ["A1", "7 Oak Street", "P1"], ["A2", "9 Elm Row", "P2"], ["A1", "", "P3"]]

    assert [stop.expected_codes for stop in parse_stops(rows)] == [["P1", "P3"], ["P2"]]


def test_order_with_two_addresses_stays_two_stops():
    assert len(parse_stops([["Order", "Address"], ["A1", "7 Oak Street"], ["A1", "9 Elm Row"]])) == 2


def test_error_in_a_continuation_row_names_that_row():
    (stop,) = parse_stops([["Order", "Address", "Barcode"], ["A1", "7 Oak Street", "P1"], ["A1", "", "1.2E+15"]])

    assert [error.row_number for error in stop.errors] == [3]


def test_cancelled_order_is_listed_as_skipped():
    rows = [
        ["Order", "Address", "Order status"],
        ["A1", "7 Oak Street", "Processing"],
        ["A2", "9 Elm Row", "Cancelled"],
    ]

    report = build_report(build_csv(rows), "US")

    assert (len(report["stops"]), report["skipped"]) == (1, [{"row_number": 3, "reason": "cancelled"}])
