import pytest

from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    DriverAttempt,
    accept_task,
    cancel_task,
    create_accepted_task,
    create_task,
    decline_task,
    deliver_stop,
    get_stop,
    get_task,
    reassign_task,
    start_stop,
)


def test_accepting_notifies_the_office(company):
    create_accepted_task(company)
    assert list_notification_types(company.dispatcher) == ["task_accepted"]


def test_declining_needs_a_reason(company):
    assert read_error(decline_task(company.driver, create_task(company), " ")) == (422, "invalid_request")


def test_dispatcher_sees_the_decline_reason(company):
    task = create_task(company)
    decline_task(company.driver, task, "Flat tyre")
    task = get_task(company, task)
    assert (task["status"], task["decline_reason"]) == ("declined", "Flat tyre")


def test_reassigning_a_declined_task_makes_it_assigned(company):
    task = create_task(company)
    decline_task(company.driver, task)
    task = read_json(reassign_task(company, task))
    assert (task["status"], task["driver"]["id"], task["decline_reason"]) == ("assigned", company.other_driver.id, None)


def test_reassigning_tells_the_former_driver(company):
    reassign_task(company, create_accepted_task(company))
    assert list_notification_types(company.driver)[-1] == "task_reassigned"


def test_former_driver_cannot_read_the_task(company):
    task = create_accepted_task(company)
    reassign_task(company, task)
    assert company.driver.get(f"/driver/tasks/{task['id']}").status_code == 404


def test_cancelling_tells_the_driver(company):
    cancel_task(company, create_accepted_task(company))
    assert list_notification_types(company.driver)[-1] == "task_cancelled"


@pytest.mark.parametrize("send_request", [reassign_task, cancel_task])
def test_task_in_progress_is_neither_reassigned_nor_cancelled(company, send_request):
    task = create_accepted_task(company)
    start_stop(company, task["stops"][0])
    assert read_error(send_request(company, task)) == (409, "invalid_task_status")


def test_declined_task_cannot_be_cancelled(company):
    task = create_task(company)
    decline_task(company.driver, task)
    assert read_error(cancel_task(company, task)) == (409, "invalid_task_status")


def test_driver_works_a_task_that_was_reassigned_back(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    reassign_task(company, accepted_task, company.driver)
    read_json(accept_task(company.driver, accepted_task))
    deliver_stop(company, stop)
    assert get_stop(company, stop)["status"] == "delivered"


def test_former_driver_cannot_accept_the_task(company, accepted_task):
    reassign_task(company, accepted_task)
    assert read_error(accept_task(company.driver, accepted_task)) == (409, "task_reassigned")


def test_reassigning_clears_the_load_check(company, accepted_task, stop):
    read_json(DriverAttempt(company, stop).scan("PK-1", attempt_id=None))
    assert read_json(reassign_task(company, accepted_task))["stops"][0]["loaded_codes"] == []


def test_draft_cannot_be_cancelled(company):
    assert read_error(cancel_task(company, create_task(company, publish=False))) == (409, "invalid_task_status")


def test_completed_task_cannot_be_cancelled(company, accepted_task):
    for stop in accepted_task["stops"]:
        deliver_stop(company, stop)
    assert read_error(cancel_task(company, accepted_task)) == (409, "invalid_task_status")
