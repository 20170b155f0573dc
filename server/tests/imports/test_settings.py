"""Questions, the column mapping and the choice of sheet."""

import pytest

from tests.imports.files import build_csv, build_workbook, save_workbook
from tests.imports.review import KNOWN_ADDRESS, Review, upload_rows
from tests.support.responses import read_error

FOREIGN_FILE = build_csv([["Kunde", "Anschrift"], ["Lakeside Dental", KNOWN_ADDRESS]])
FOREIGN_FIELDS = ["customer_name", "address"]


@pytest.mark.parametrize(
    ("cells", "expected_question", "answer"),
    [
        ({"Date": None}, "default_date", {"default_date": "2027-05-21"}),
        ({"Date": ""}, "default_date", {"default_date": "2027-05-21"}),
        ({"Date": "06/07/2027"}, "date_order", {"date_order": "day_first"}),
        ({"Receipt": None}, "receipt_modes", {"default_receipt_modes": ["code"]}),
    ],
)
def test_question_is_asked_once_for_the_whole_file(company, cells, expected_question, answer):
    review = upload_rows(company, cells, cells)
    assert review.get()["questions"] == [expected_question]

    answered = review.change_settings(**answer)

    assert (answered["questions"], answered["counts"]["ready_count"]) == ([], 2)


def test_open_questions_are_asked_together(company):
    review = upload_rows(company, {"Date": "06/07/2027", "Receipt": None})

    assert review.get()["questions"] == ["date_order", "receipt_modes"]


def test_total_row_raises_no_question(company):
    assert upload_rows(company, {}, {"Date": "", "Address": "", "Receipt": ""}).get()["questions"] == []


def test_date_question_quotes_the_file(company):
    assert upload_rows(company, {"Date": "06/07/2027"}).get()["ambiguous_date"] == "06/07/2027"


def test_default_receipt_modes_apply_only_where_the_file_has_none(company):
    review = upload_rows(company, {}, {"Receipt": ""})
    review.change_settings(default_receipt_modes=["code"])

    (task,) = review.commit()

    assert [stop["allowed_receipt_modes"] for stop in task["stops"]] == [["signature"], ["code"]]


def test_file_without_names_asks_for_its_shipper(company):
    assert upload_rows(company, {"Customer": None}).get()["questions"] == ["shipper"]


def test_shipper_of_another_company_is_not_found(company, other_company):
    review = upload_rows(company, {})

    assert company.dispatcher.patch(review.path, {"shipper_id": other_company.customer_id}).status_code == 404


def test_unknown_headers_ask_for_the_address_column(company):
    assert Review(company, FOREIGN_FILE).get()["questions"] == ["address_column"]


def test_corrected_mapping_is_remembered(company):
    Review(company, FOREIGN_FILE).change_settings(column_fields=FOREIGN_FIELDS)

    assert [column["field"] for column in Review(company, FOREIGN_FILE).get()["columns"]] == FOREIGN_FIELDS


def test_mapping_is_not_shared_with_another_company(company, other_company):
    Review(company, FOREIGN_FILE).change_settings(column_fields=FOREIGN_FIELDS)

    assert Review(other_company, FOREIGN_FILE).get()["questions"] == ["address_column"]


@pytest.mark.parametrize("column_fields", [["address"], ["address", "address"]])
def test_mapping_that_does_not_fit_the_file_is_refused(company, column_fields):
    response = company.dispatcher.patch(Review(company, FOREIGN_FILE).path, {"column_fields": column_fields})

    assert read_error(response) == (422, "invalid_request")


def test_another_sheet_can_be_chosen(company):
    sheets = {day: [["Customer", "Address"], [f"{day} Market", KNOWN_ADDRESS]] for day in ("Monday", "Tuesday")}
    review = Review(company, save_workbook(build_workbook(sheets)))

    review.change_settings(sheet_name="Tuesday")

    assert [stop["values"]["customer_name"] for stop in review.list_stops()] == ["Tuesday Market"]
