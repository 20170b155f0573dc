from datetime import UTC, datetime, timedelta

import pytest

from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    create_accepted_task,
    create_task,
    deliver_stop,
    end_route,
    get_stop,
    get_timestamp,
    send_position,
    start_stop,
)


@pytest.fixture
def running_task(company, accepted_task, stop):
    start_stop(company, stop)
    return accepted_task


def get_position(company, task):
    return read_json(company.dispatcher.get(f"/tasks/{task['id']}/position"))["position"]


def format_offset_time(**offset):
    return (datetime.now(UTC) + timedelta(**offset)).isoformat()


def test_position_is_refused_before_the_task_starts(company, accepted_task):
    assert read_error(send_position(company.driver, accepted_task)) == (409, "task_not_in_progress")


def test_newer_position_replaces_the_older(company, running_task):
    send_position(company.driver, running_task, lat=1)
    send_position(company.driver, running_task, lat=2)
    assert get_position(company, running_task)["lat"] == 2


def test_older_position_is_ignored(company, running_task):
    send_position(company.driver, running_task, lat=1)
    read_json(send_position(company.driver, running_task, lat=2, at=format_offset_time(minutes=-1)))
    assert get_position(company, running_task)["lat"] == 1


def test_future_position_does_not_freeze_the_marker(company, running_task):
    send_position(company.driver, running_task, lat=1, at=format_offset_time(days=6 * 365))
    send_position(company.driver, running_task, lat=2)
    assert get_position(company, running_task)["lat"] == 2


def test_future_position_is_shown_with_the_time_of_its_arrival(company, running_task):
    send_position(company.driver, running_task, at=format_offset_time(days=1))
    assert datetime.fromisoformat(get_position(company, running_task)["at"]) <= datetime.now(UTC)


def test_position_is_gone_once_the_task_completes(company, running_task):
    send_position(company.driver, running_task)
    end_route(company.driver, running_task)
    assert get_position(company, running_task) is None


def test_etas_are_stored_on_the_stops(company, running_task, stop):
    eta = format_offset_time(minutes=7)
    send_position(company.driver, running_task, etas=[{"stop_id": stop["id"], "eta": eta}])
    assert get_stop(company, stop)["eta"] == eta


def test_eta_for_a_stop_of_another_task_is_ignored(company, other_company, running_task):
    (foreign_stop,) = create_task(other_company)["stops"]
    send_position(company.driver, running_task, etas=[{"stop_id": foreign_stop["id"], "eta": get_timestamp()}])
    assert get_stop(other_company, foreign_stop)["eta"] is None


def test_live_list_holds_each_running_task_with_its_position(company, running_task):
    create_accepted_task(company)
    send_position(company.driver, running_task, lat=1)
    items = read_json(company.dispatcher.get("/positions"))["items"]
    assert [(item["id"], item["position"]["lat"]) for item in items] == [(running_task["id"], 1)]


def test_position_is_refused_after_signing_out(company, running_task):
    company.driver.post("/auth/signout")
    assert read_error(send_position(company.driver, running_task)) == (401, "unauthorized")


def test_position_of_a_deactivated_driver_is_not_stored(company, running_task):
    company.admin.post(f"/members/{company.driver.id}/deactivate")
    send_position(company.driver, running_task)
    assert get_position(company, running_task) is None


def test_eta_of_a_finished_stop_is_ignored(company):
    task = create_accepted_task(company, 2)
    deliver_stop(company, task["stops"][0])
    send_position(company.driver, task, etas=[{"stop_id": task["stops"][0]["id"], "eta": get_timestamp()}])
    assert get_stop(company, task["stops"][0])["eta"] is None


def test_completing_a_task_keeps_the_position_sent_for_another(company, accepted_task, stop):
    other_task = create_accepted_task(company)
    deliver_stop(company, stop)
    read_json(send_position(company.driver, accepted_task))
    deliver_stop(company, other_task["stops"][0])
    assert read_json(company.dispatcher.get(f"/tasks/{accepted_task['id']}/position"))["position"] is not None
