from datetime import UTC, datetime, timedelta

import time_machine

from tests.support.responses import read_json
from tests.support.tasks import (
    DriverAttempt,
    build_stop,
    create_accepted_task,
    create_task,
    decide_conflict,
    deliver_stop,
    fail_stop,
    reassign_task,
    reschedule_stop,
    start_stop,
)


def get_snapshot(driver):
    return read_json(driver.get("/driver/tasks"))


def test_snapshot_keeps_an_accepted_task_of_an_earlier_date(company):
    task = create_accepted_task(company, delivery_date=str(company.today - timedelta(3)))
    assert [entry["id"] for entry in get_snapshot(company.driver)["tasks"]] == [task["id"]]


def test_snapshot_drops_a_cancelled_task(company):
    company.dispatcher.post(f"/tasks/{create_task(company)['id']}/cancel")
    assert get_snapshot(company.driver)["tasks"] == []


def test_snapshot_holds_no_draft_and_no_other_driver_task(company):
    create_task(company, publish=False)
    create_task(company, driver_id=company.other_driver.id)
    assert get_snapshot(company.driver)["tasks"] == []


def test_snapshot_drops_a_task_completed_over_a_day_ago(company):
    deliver_stop(company, create_accepted_task(company)["stops"][0])
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=25)):
        assert get_snapshot(company.driver)["tasks"] == []


def test_snapshot_lists_the_ids_of_processed_events(company):
    attempt = start_stop(company, create_accepted_task(company)["stops"][0])
    assert attempt.id in get_snapshot(company.driver)["event_ids"]


def test_snapshot_never_holds_the_receipt_code(company):
    receipt_code = create_accepted_task(company)["stops"][0]["receipt_code"]
    assert f'"{receipt_code}"' not in company.driver.get("/driver/tasks").text


def test_driver_sees_the_recipient_or_else_the_customer(company):
    create_task(company, stops=[build_stop(company, recipient_name="Kim Park"), build_stop(company)])
    (task,) = get_snapshot(company.driver)["tasks"]
    assert [stop["name"] for stop in task["stops"]] == ["Kim Park", "Corner Pharmacy"]


def is_first_stop_reopenable(driver, task):
    return read_json(driver.get(f"/driver/tasks/{task['id']}"))["stops"][0]["is_reopenable"]


def test_stop_that_the_driver_failed_is_reopenable(company, accepted_task, stop):
    fail_stop(company, stop)
    assert is_first_stop_reopenable(company.driver, accepted_task) is True


def test_stop_that_a_former_driver_failed_is_not_reopenable(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.report("failed")
    read_json(decide_conflict(company, "apply", attempt))
    assert is_first_stop_reopenable(company.other_driver, accepted_task) is False


def test_rescheduled_stop_is_not_reopenable(company, accepted_task, stop):
    fail_stop(company, stop)
    read_json(reschedule_stop(company, stop))
    assert is_first_stop_reopenable(company.driver, accepted_task) is False
