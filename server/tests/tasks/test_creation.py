from datetime import timedelta

import pytest

from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import build_stop, build_task, create_task


def test_draft_needs_only_a_reference_and_a_date(company):
    assert create_task(company, stops=[], driver_id=None, publish=False)["status"] == "draft"


def test_published_task_is_assigned(company):
    assert create_task(company)["status"] == "assigned"


def test_publishing_notifies_the_driver(company):
    create_task(company)
    assert list_notification_types(company.driver) == ["task_assigned"]


def test_publishing_needs_a_driver(company):
    assert read_error(company.dispatcher.post("/tasks", build_task(company, driver_id=None))) == (
        422,
        "driver_required",
    )


def test_publishing_refuses_a_deactivated_driver(company):
    body = build_task(company, driver_id=company.add_member("driver", active=False).id)
    assert read_error(company.dispatcher.post("/tasks", body)) == (422, "driver_required")


def test_publishing_refuses_a_member_who_is_not_a_driver(company):
    body = build_task(company, driver_id=company.admin.id)
    assert read_error(company.dispatcher.post("/tasks", body)) == (422, "driver_required")


def test_publishing_needs_a_stop(company):
    assert read_error(company.dispatcher.post("/tasks", build_task(company, 0))) == (422, "stops_required")


@pytest.mark.parametrize(
    "fields", [{"customer_id": None}, {"address": " "}, {"lat": None, "lng": None}, {"allowed_receipt_modes": []}]
)
def test_publishing_names_the_incomplete_stop(company, fields):
    body = build_task(company, stops=[build_stop(company), build_stop(company, **fields)])
    response = company.dispatcher.post("/tasks", body)
    assert [error["field"] for error in response.json["field_errors"]] == [f"stops.1.{next(iter(fields))}"]


def test_refused_task_stores_nothing(company):
    company.dispatcher.post("/tasks", build_task(company, driver_id=None))
    assert read_json(company.dispatcher.get("/tasks"))["items"] == []


def test_reference_is_unique_within_a_date(company):
    create_task(company, ref="R-1")
    assert read_error(company.dispatcher.post("/tasks", build_task(company, ref="R-1"))) == (422, "reference_exists")


def test_reference_can_repeat_on_another_date(company):
    create_task(company, ref="R-1")
    assert create_task(company, ref="R-1", delivery_date=str(company.today + timedelta(1)))["ref"] == "R-1"


def test_phone_is_stored_in_e164(company):
    task = create_task(company, stops=[build_stop(company, contact_phone="(202) 555-0143")])
    assert task["stops"][0]["contact_phone"] == "+12025550143"


def test_invalid_phone_is_refused(company):
    body = build_task(company, stops=[build_stop(company, contact_phone="555 01")], publish=False)
    assert read_error(company.dispatcher.post("/tasks", body)) == (422, "invalid_phone")


def test_window_must_end_after_it_starts(company):
    body = build_task(company, stops=[build_stop(company, window_start="12:00", window_end="09:00")])
    assert company.dispatcher.post("/tasks", body).json["field_errors"][0]["field"] == "stops.0.window_end"


def test_customer_of_another_company_gets_404(company, other_company):
    body = build_task(company, stops=[build_stop(other_company)])
    assert read_error(company.dispatcher.post("/tasks", body)) == (404, "not_found")


def test_repeated_client_id_returns_the_first_task(company):
    body = build_task(company)
    assert create_task(company, **body)["id"] == create_task(company, **body)["id"]


def test_client_id_with_other_content_is_refused(company):
    body = build_task(company)
    create_task(company, **body)
    assert read_error(company.dispatcher.post("/tasks", body | {"ref": "R-2"})) == (409, "client_id_reused")


def test_draft_can_be_deleted(company):
    task = create_task(company, publish=False)
    read_json(company.dispatcher.delete(f"/tasks/{task['id']}"))
    assert company.dispatcher.get(f"/tasks/{task['id']}").status_code == 404


def test_published_task_cannot_be_deleted(company):
    assert read_error(company.dispatcher.delete(f"/tasks/{create_task(company)['id']}")) == (409, "invalid_task_status")


def test_client_id_that_another_company_used_creates_a_new_task(company, other_company):
    body = build_task(company)
    task = read_json(company.dispatcher.post("/tasks", body))
    assert create_task(other_company, client_id=body["client_id"])["id"] != task["id"]


def test_driver_of_another_company_gets_404(company, other_company):
    assert company.dispatcher.post("/tasks", build_task(company, driver_id=other_company.driver.id)).status_code == 404
