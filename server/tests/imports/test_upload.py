import io

import openpyxl
import pytest

from dropslip.imports.reader.column_matching import match_columns
from dropslip.imports.reader.limits import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.imports.files import build_csv, build_xlsx
from tests.imports.review import build_file, build_row, send_upload, upload_rows
from tests.support.accounts import create_client_id
from tests.support.responses import read_error, read_json


def test_repeated_upload_returns_the_same_import(company):
    content, client_id = build_file([build_row(company)]), create_client_id()

    import_ids = {read_json(send_upload(company, content, client_id))["id"] for _ in range(2)}

    assert len(import_ids) == 1


def test_same_file_again_names_the_import_that_created_tasks(company):
    first_review = upload_rows(company, {})
    first_review.commit()

    earlier_upload = upload_rows(company, {}).get()["earlier_upload"]

    assert (earlier_upload["id"], earlier_upload["status"]) == (first_review.id, "published")


def test_discarded_import_raises_no_warning(company):
    company.dispatcher.delete(upload_rows(company, {}).path)

    assert upload_rows(company, {}).get()["earlier_upload"] is None


def test_list_holds_only_the_companys_imports(company, other_company):
    review = upload_rows(company, {})
    upload_rows(other_company, {})

    assert [item["id"] for item in read_json(company.dispatcher.get("/imports"))["items"]] == [review.id]


@pytest.mark.parametrize(
    ("build_content", "expected_error"),
    [
        (lambda: b"a" * (MAX_FILE_BYTES + 1), (413, "import_file_too_large")),
        (lambda: b"a" * (2 * MAX_FILE_BYTES), (413, "payload_too_large")),
        (lambda: b"Customer,Address\n" + b"Ann,Oak\n" * (MAX_ROW_COUNT + 1), (422, "import_too_many_rows")),
        (lambda: b"%PDF-1.7", (422, "import_not_spreadsheet")),
    ],
)
def test_unreadable_file_is_refused_at_once(company, build_content, expected_error):
    assert read_error(send_upload(company, build_content())) == expected_error


@pytest.mark.parametrize("language", ["en", "fr", "ar"])
def test_every_template_column_is_matched(company, language):
    content = company.dispatcher.get("/imports/template", language=language).data

    headers = next(openpyxl.load_workbook(io.BytesIO(content)).active.values)

    assert len(match_columns(headers)) == len(headers) > 10


def test_data_deletion_removes_open_imports_that_name_the_driver(company):
    review = upload_rows(company, {})

    company.driver.delete("/me")

    assert company.dispatcher.get(review.path).status_code == 404


def test_file_is_read_in_the_code_page_of_the_companys_region(company):
    company.admin.patch("/company", {"phone_region": "EG"})
    content = build_csv([["Customer", "Address"], ["صيدلية الزاوية", "7 Oak Street"]], encoding="cp1256")

    assert read_json(send_upload(company, content))["columns"][0]["sample_value"] == "صيدلية الزاوية"


def test_uncalculated_formula_fails_the_import_at_its_row(company):
    content = build_xlsx([["Customer", "Address"], ["=C2", "7 Oak Street"]])

    result = read_json(send_upload(company, content))

    assert (result["error_code"], result["error_row_number"]) == ("import_uncalculated_formula", 2)
