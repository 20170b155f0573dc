"""Another request commits after a stop event has read its state, and before the event is saved."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from dropslip.events import stop_events
from tests.support.accounts import create_client_id
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    DriverAttempt,
    arrive_at_stop,
    cancel_task,
    create_accepted_task,
    edit_stop,
    end_route,
    get_stop,
    get_task,
    list_events,
    record_outcome,
    remove_stop,
    send_position,
    start_stop,
)


@pytest.fixture
def run_before_save(monkeypatch):
    """Takes requests, and sends one of them before each of the next saves."""
    save_change = stop_events.save_change
    pending_requests = []

    def send_request_then_save(*arguments):
        if pending_requests:
            # A thread gives the request its own Flask context and database session.
            with ThreadPoolExecutor(1) as executor:
                read_json(executor.submit(pending_requests.pop()).result())
        return save_change(*arguments)

    monkeypatch.setattr(stop_events, "save_change", send_request_then_save)
    return lambda *requests: pending_requests.extend(requests)


def test_cancelled_task_does_not_start(company, accepted_task, stop, run_before_save):
    run_before_save(lambda: cancel_task(company, accepted_task))
    assert read_error(DriverAttempt(company, stop).start()) == (409, "task_cancelled")


def test_withdrawn_stop_does_not_start(company, accepted_task, stop, run_before_save):
    run_before_save(lambda: remove_stop(company, accepted_task))
    assert read_error(DriverAttempt(company, stop).start()) == (409, "stop_withdrawn")


def test_arrival_does_not_undo_an_outcome_from_the_office(company, stop, run_before_save):
    attempt = start_stop(company, stop)
    run_before_save(lambda: record_outcome(company, stop, "failed"))
    attempt.arrive()
    assert get_stop(company, stop)["status"] == "failed"


def test_arrival_does_not_undo_the_end_of_the_route(company, accepted_task, stop, run_before_save):
    attempt = start_stop(company, stop)
    run_before_save(lambda: end_route(company.driver, accepted_task))
    attempt.arrive()
    assert get_stop(company, stop)["status"] == "failed"


def test_arrival_keeps_a_newer_eta(company, accepted_task, stop, run_before_save):
    attempt = start_stop(company, stop)
    eta = "2030-05-04T10:00:00+00:00"
    run_before_save(lambda: send_position(company.driver, accepted_task, etas=[{"stop_id": stop["id"], "eta": eta}]))
    attempt.arrive()
    assert get_stop(company, stop)["eta"] == eta


def test_stop_that_became_the_last_completes_the_task(company, accepted_task, stop, run_before_save):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    run_before_save(lambda: remove_stop(company, accepted_task, stop_index=1))
    attempt.complete()
    assert get_task(company, accepted_task)["status"] == "completed"


def test_stop_underway_in_another_task_blocks_the_start(company, stop, run_before_save):
    other_stop = create_accepted_task(company)["stops"][0]
    run_before_save(DriverAttempt(company, other_stop).start)
    assert read_error(DriverAttempt(company, stop).start()) == (409, "another_stop_active")


def test_client_id_taken_in_another_task_is_refused(company, stop, run_before_save):
    other_stop = create_accepted_task(company, driver=company.other_driver)["stops"][0]
    attempt, other_attempt = DriverAttempt(company, stop), DriverAttempt(company, other_stop, company.other_driver)
    attempt.id = other_attempt.id = create_client_id()
    run_before_save(other_attempt.start)
    assert read_error(attempt.start()) == (409, "client_id_reused")


def test_retried_event_is_stored_once(company, accepted_task, stop, run_before_save):
    run_before_save(lambda: edit_stop(company, accepted_task, notes="Ring twice"))
    start_stop(company, stop)
    assert [event["type"] for event in list_events(company, accepted_task)].count("stop_underway") == 1


def test_task_that_keeps_changing_gets_a_retryable_error(company, accepted_task, stop, run_before_save, monkeypatch):
    monkeypatch.setattr(stop_events, "MAX_TRY_COUNT", 2)
    run_before_save(*[lambda: edit_stop(company, accepted_task, notes=create_client_id())] * 2)
    assert read_error(DriverAttempt(company, stop).start()) == (503, "service_unavailable")
