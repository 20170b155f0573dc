from concurrent.futures import ThreadPoolExecutor

import pytest

from dropslip.imports import commit
from tests.imports.review import UNKNOWN_ADDRESS, UNKNOWN_NUMBER_ADDRESS, upload_rows
from tests.support.addresses import BIRCH_STREET_12
from tests.support.responses import read_error, read_json
from tests.support.tasks import create_task


def test_published_import_reaches_the_driver(company):
    upload_rows(company, {"Phone": "860 555 0111", "Barcode": "0042", "Time window": "9:00-12:00"}).commit()

    (task,) = read_json(company.driver.get("/driver/tasks"))["tasks"]
    (stop,) = task["stops"]
    assert (task["ref"], task["status"]) == ("N-7", "assigned")
    assert (stop["lat"], stop["lng"]) == BIRCH_STREET_12
    assert (stop["contact_phone"], stop["expected_codes"], stop["window_end"]) == ("+18605550111", ["0042"], "12:00")


def test_repeated_request_creates_nothing_twice(company):
    review = upload_rows(company, {})

    with ThreadPoolExecutor(2) as executor:
        responses = list(executor.map(lambda _: review.send_commit(), range(2)))

    assert [read_json(response)["created_task_count"] for response in responses] == [1, 1]
    assert len(review.list_company_tasks()) == 1


def test_failure_in_a_later_task_creates_nothing(company, monkeypatch):
    review = upload_rows(company, {}, {"Task": "N-8"})
    create_one_task = commit.create_task
    monkeypatch.setattr(commit, "create_task", lambda member, body: create_one_task(member, body | {"ref": "Same"}))

    assert read_error(review.send_commit()) == (422, "reference_exists")
    assert review.list_company_tasks() == []
    assert read_json(company.dispatcher.get("/customers"))["items"] == []


@pytest.mark.parametrize(
    "cells",
    [{"Phone": "1"}, {"Address": UNKNOWN_ADDRESS}, {"Address": UNKNOWN_NUMBER_ADDRESS}, {"Driver": ""}, {"Date": ""}],
    ids=["error", "no pin", "unconfirmed pin", "no driver", "open question"],
)
def test_unresolved_row_blocks_publishing(company, cells):
    review = upload_rows(company, {}, cells | {"Task": "N-8"})

    assert read_error(review.send_commit()) == (409, "import_not_ready")


def test_reference_in_use_blocks_drafts(company):
    review = upload_rows(company, {})
    create_task(company, ref="N-7")

    assert read_error(review.send_commit(publish=False)) == (409, "import_not_ready")


def test_skipped_row_is_left_out(company):
    review = upload_rows(company, {}, {"Phone": "1"})
    review.change_row(3, is_skipped=True)

    assert [len(task["stops"]) for task in review.commit()] == [1]


def test_drafts_leave_out_invalid_rows_only_on_request(company):
    review = upload_rows(company, {}, {"Phone": "1"})
    assert read_error(review.send_commit(publish=False)) == (409, "import_not_ready")

    assert [len(task["stops"]) for task in review.commit(publish=False, skip_invalid=True)] == [1]


def test_draft_gets_no_unconfirmed_pin(company):
    (task,) = upload_rows(company, {"Address": UNKNOWN_NUMBER_ADDRESS, "Driver": ""}).commit(publish=False)

    assert (task["status"], task["stops"][0]["lat"]) == ("draft", None)


def test_pins_accepted_in_bulk_stay_approximate(company):
    review = upload_rows(company, {}, {"Address": UNKNOWN_NUMBER_ADDRESS})
    company.dispatcher.post(f"{review.path}/accept-pins")

    (task,) = review.commit()

    assert [stop["pin_is_approximate"] for stop in task["stops"]] == [False, True]


def test_confirmed_pin_is_ready_in_the_next_import(company):
    review = upload_rows(company, {"Address": UNKNOWN_ADDRESS})
    review.change_row(2, pin={"lat": 41.6, "lng": -72.6, "is_approximate": False})
    review.commit()

    (stop,) = upload_rows(company, {"Address": UNKNOWN_ADDRESS.upper()}).list_stops()

    assert (stop["state"], stop["precision"], stop["lat"]) == ("ready", "confirmed_pin", 41.6)


def test_committed_import_cannot_be_changed(company):
    review = upload_rows(company, {})
    review.commit(publish=False)

    assert read_error(review.send_commit(publish=True)) == (409, "import_not_editable")
