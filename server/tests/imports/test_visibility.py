import pytest

from tests.imports.review import upload_rows
from tests.support.responses import read_error


def build_task_body(company):
    return {"ref": "N-9", "delivery_date": company.today.isoformat(), "driver_id": None}


def test_company_with_an_import_cannot_read_another_companys(company, other_company):
    review = upload_rows(company, {})
    upload_rows(other_company, {})

    assert other_company.dispatcher.get(review.path).status_code == 404


def test_task_of_another_companys_import_cannot_be_changed(company, other_company):
    [task] = upload_rows(company, {}).list_tasks()
    path = f"{upload_rows(other_company, {}).path}/tasks/{task['id']}"

    assert other_company.dispatcher.put(path, build_task_body(other_company)).status_code == 404


@pytest.mark.parametrize("action", ["accept-pins", "skip-unfixed"])
def test_committed_import_takes_no_correction(company, action):
    review = upload_rows(company, {})
    review.commit()

    assert read_error(company.dispatcher.post(f"{review.path}/{action}")) == (409, "import_not_editable")
