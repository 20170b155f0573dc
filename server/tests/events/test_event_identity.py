from datetime import UTC, datetime, timedelta

import pytest

from tests.support.accounts import create_client_id
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    DriverAttempt,
    accept_task,
    create_task,
    get_stop,
    get_timestamp,
    list_events,
    reassign_task,
    start_stop,
)


def test_repeated_event_returns_the_first_result(company, stop):
    attempt = start_stop(company, stop)
    path, body = f"/events/{create_client_id()}", attempt.build_event("arrived")
    assert read_json(company.driver.put(path, body)) == read_json(company.driver.put(path, body))


def test_repeated_refusal_returns_the_first_result(company, stop):
    attempt = start_stop(company, stop)
    path, body = (
        f"/events/{create_client_id()}",
        attempt.build_event("receipt", receipt={"mode": "code", "code": "1234"}),
    )
    first_response = company.driver.put(path, body)
    attempt.arrive()
    assert company.driver.put(path, body).json == first_response.json


def test_repeated_acceptance_succeeds(company):
    path, body = f"/tasks/{create_task(company)['id']}/accept", {"client_id": create_client_id(), "at": get_timestamp()}
    assert [company.driver.post(path, body).status_code for _ in range(2)] == [200, 200]


def test_client_id_with_other_content_is_refused(company, stop):
    assert read_error(start_stop(company, stop).start(at="2027-01-01T10:00:00Z")) == (409, "client_id_reused")


def test_stop_keeps_the_device_time(company, stop):
    start_stop(company, stop).arrive(at="2026-05-04T10:00:00+02:00")
    assert get_stop(company, stop)["arrived_at"] == "2026-05-04T08:00:00+00:00"


def test_device_time_may_have_any_offset(company, stop):
    start_stop(company, stop).arrive(at="2026-05-04T10:00:00-23:00")
    assert get_stop(company, stop)["arrived_at"] == "2026-05-05T09:00:00+00:00"


@pytest.mark.parametrize(("lead_minutes", "expected_flags"), [(4, []), (60, ["future_time"])])
def test_future_device_time_is_flagged(company, stop, lead_minutes, expected_flags):
    at = datetime.now(UTC) + timedelta(minutes=lead_minutes)
    assert read_json(DriverAttempt(company, stop).start(at=at.isoformat()))["flags"] == expected_flags


def test_timeline_is_in_arrival_order(company, accepted_task, stop):
    start_stop(company, stop).arrive(at="2001-01-01T00:00:00Z")
    types = [event["type"] for event in list_events(company, accepted_task)]
    assert types == ["published", "accepted", "stop_underway", "arrived"]


def test_attempt_of_another_stop_gets_404(company, accepted_task, stop):
    attempt = start_stop(company, stop)
    assert read_error(attempt.arrive(stop_id=accepted_task["stops"][1]["id"])) == (404, "not_found")


def test_attempt_of_another_driver_gets_404(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    accept_task(company.other_driver, accepted_task)
    attempt = start_stop(company, stop, company.other_driver)
    attempt.driver = company.driver
    assert read_error(attempt.report("failed")) == (404, "not_found")
