from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from tests.support.accounts import create_client_id
from tests.support.responses import read_json
from tests.support.tasks import (
    DriverAttempt,
    accept_task,
    arrive_at_stop,
    build_edit,
    build_task,
    create_accepted_task,
    create_task,
    get_task,
    list_events,
    start_stop,
)


def run_in_parallel(*calls):
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


# One round may not overlap the requests.
pytestmark = pytest.mark.parametrize("round_index", range(4))


def test_accept_against_cancel_ends_cancelled(company, round_index):
    task = create_task(company)
    acceptance, _cancellation = run_in_parallel(
        lambda: accept_task(company.driver, task), lambda: company.dispatcher.post(f"/tasks/{task['id']}/cancel")
    )
    expected_types = (
        ["published", "accepted", "cancelled"] if acceptance.status_code == 200 else ["published", "cancelled"]
    )
    assert [event["type"] for event in list_events(company, task)] == expected_types
    assert get_task(company, task)["status"] == "cancelled"


def test_one_of_two_simultaneous_edits_wins(company, round_index):
    task = create_task(company)
    users = (company.dispatcher, company.admin)
    responses = run_in_parallel(
        *(partial(user.put, f"/tasks/{task['id']}", build_edit(task, ref=user.id)) for user in users)
    )
    (winner,) = (user for user, response in zip(users, responses, strict=True) if response.status_code == 200)
    assert get_status_codes(responses) == [200, 409]
    assert get_task(company, task)["ref"] == winner.id


def test_one_of_two_stops_of_a_task_goes_underway(company, round_index):
    stops = create_accepted_task(company, 2)["stops"]
    assert get_status_codes(run_in_parallel(*(DriverAttempt(company, stop).start for stop in stops))) == [200, 409]


def test_one_of_two_stops_of_different_tasks_goes_underway(company, round_index):
    stops = [create_accepted_task(company)["stops"][0] for _ in range(2)]
    assert get_status_codes(run_in_parallel(*(DriverAttempt(company, stop).start for stop in stops))) == [200, 409]


def test_simultaneous_repeats_store_one_event(company, round_index):
    task = create_accepted_task(company)
    attempt = start_stop(company, task["stops"][0])
    send_arrival = partial(company.driver.put, f"/events/{create_client_id()}", attempt.build_event("arrived"))
    assert get_status_codes(run_in_parallel(send_arrival, send_arrival)) == [200, 200]
    assert [event["type"] for event in list_events(company, task)].count("arrived") == 1


def test_simultaneous_repeats_create_one_task(company, round_index):
    send_task = partial(company.dispatcher.post, "/tasks", build_task(company))
    assert len({read_json(response)["id"] for response in run_in_parallel(send_task, send_task)}) == 1


def test_parallel_guesses_of_a_receipt_code_are_all_counted(company, stop, round_index):
    attempt = arrive_at_stop(company, stop)
    run_in_parallel(*(partial(attempt.enter_code, f"{guess:04d}") for guess in range(5)))
    assert read_json(attempt.enter_code(stop["receipt_code"]))["code_verified"] is False
