"""Fixing, pinning and skipping rows."""

from tests.imports.review import KNOWN_ADDRESS, UNKNOWN_ADDRESS, UNKNOWN_NUMBER_ADDRESS, upload_rows
from tests.support.responses import read_json

PIN = {"lat": 41.6, "lng": -72.6, "is_approximate": False}


def list_states(review):
    return {stop["row_number"]: stop["state"] for stop in review.list_stops()}


def test_review_lists_rows_to_fix_first(company):
    review = upload_rows(company, {}, {"Address": UNKNOWN_NUMBER_ADDRESS}, {"Phone": "555 01"})

    assert list(list_states(review).items()) == [(4, "to_fix"), (3, "to_check"), (2, "ready")]


def test_review_writes_no_task(company):
    assert upload_rows(company, {}).list_company_tasks() == []


def test_error_names_its_row_column_and_value(company):
    (stop,) = upload_rows(company, {"Phone": "555 01"}).list_stops()

    assert stop["errors"] == [
        {
            "row_number": 2,
            "field": "contact_phone",
            "column_name": "Phone",
            "cell_value": "555 01",
            "error_code": "invalid_phone",
        }
    ]


def test_stops_page_without_repeats(company):
    review = upload_rows(company, {}, {"Phone": "1"}, {})

    first_page = read_json(company.dispatcher.get(f"{review.path}/stops", limit=2))
    stops = first_page["items"] + review.list_stops(cursor=first_page["next_cursor"])

    assert [stop["row_number"] for stop in stops] == [3, 2, 4]


def test_fixed_row_becomes_ready(company):
    review = upload_rows(company, {"Phone": "555 01"})

    assert review.change_row(2, values={"contact_phone": "860 555 0111"})["state"] == "ready"


def test_wrong_fix_is_kept_and_reported(company):
    stop = upload_rows(company, {"Phone": "555 01"}).change_row(2, values={"contact_phone": "555 02"})

    assert (stop["state"], stop["values"]["contact_phone"]) == ("to_fix", "555 02")


def test_fixed_address_is_found_again(company):
    review = upload_rows(company, {"Address": UNKNOWN_ADDRESS})

    assert review.change_row(2, values={"address": KNOWN_ADDRESS})["precision"] == "house"


def test_fixed_date_puts_the_stop_in_its_task(company):
    review = upload_rows(company, {}, {"Date": "someday"})

    review.change_row(3, values={"delivery_date": company.today.isoformat()})

    assert [task["stop_count"] for task in review.list_tasks()] == [2]


def test_fixes_and_pins_survive_a_change_of_settings(company):
    review = upload_rows(company, {"Phone": "555 01", "Address": UNKNOWN_ADDRESS})
    review.change_row(2, values={"contact_phone": ""}, pin=PIN)

    review.change_settings(grouping="none")

    assert list_states(review) == {2: "ready"}


def test_pin_serves_other_rows_with_the_same_address(company):
    review = upload_rows(company, {"Address": UNKNOWN_ADDRESS}, {"Address": UNKNOWN_ADDRESS}, {"Address": "9 Elm Row"})

    review.change_row(2, pin=PIN)

    assert list_states(review) == {2: "ready", 3: "ready", 4: "to_fix"}


def test_pin_replaces_invalid_coordinates(company):
    review = upload_rows(company, {"Lat": "north", "Lng": "west"})

    assert review.change_row(2, pin=PIN)["state"] == "ready"


def test_coordinates_in_the_file_are_used_as_given(company):
    (stop,) = upload_rows(company, {"Lat": "40.25", "Lng": "-75.5"}).list_stops()

    assert (stop["lat"], stop["lng"], stop["state"]) == (40.25, -75.5, "ready")


def test_repeated_package_code_names_the_earlier_row(company):
    stop = upload_rows(company, {"Barcode": "P-1"}, {"Barcode": "P-2|p-1"}).list_stops()[0]

    assert (stop["row_number"], stop["duplicate_code"], stop["duplicate_row_number"]) == (3, "p-1", 2)


def test_skipping_the_earlier_row_clears_the_repeated_code(company):
    review = upload_rows(company, {"Barcode": "P-1"}, {"Barcode": "P-1"})

    review.change_row(2, is_skipped=True)

    assert list_states(review) == {2: "skipped", 3: "ready"}


def test_saving_a_row_accepts_its_repeated_code(company):
    review = upload_rows(company, {"Barcode": "P-1"}, {"Barcode": "P-1"})

    assert review.change_row(3, values={})["state"] == "ready"


def test_cancelled_order_can_be_restored(company):
    review = upload_rows(company, {"Status": "Cancelled"})
    assert list_states(review) == {2: "skipped"}

    assert review.change_row(2, is_skipped=False)["state"] == "ready"


def test_unfixed_rows_are_skipped_in_bulk(company):
    review = upload_rows(company, {}, {"Phone": "1"}, {"Address": UNKNOWN_ADDRESS})

    company.dispatcher.post(f"{review.path}/skip-unfixed")

    assert list_states(review) == {2: "ready", 3: "skipped", 4: "skipped"}


def test_row_without_a_name_must_be_fixed(company):
    (stop,) = upload_rows(company, {"Customer": ""}).list_stops()

    assert [error["error_code"] for error in stop["errors"]] == ["missing_name"]
