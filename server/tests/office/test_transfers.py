from datetime import timedelta

from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    arrive_at_stop,
    build_transfer,
    cancel_task,
    create_accepted_task,
    create_task,
    deliver_stop,
    fail_stop,
    get_stop_detail,
    get_task,
    move_stops,
    record_outcome,
    remove_stop,
    reschedule_stop,
    start_stop,
)


def get_copy(company, stop):
    return get_stop_detail(company, stop)["linked_stops"][-1]


def test_moving_closes_the_stop_and_publishes_a_pending_copy(company, stop):
    move_stops(company, [stop])
    original, copy = get_stop_detail(company, stop)["linked_stops"]
    assert (original["status"], original["close_reason"]) == ("failed", "moved")
    assert (copy["status"], copy["task"]["status"]) == ("pending", "assigned")


def test_copy_keeps_the_receipt_code(company, stop):
    move_stops(company, [stop])
    assert get_copy(company, stop)["receipt_code"] == stop["receipt_code"]


def test_moving_does_not_notify_the_customer(company, stop):
    customer = company.customer
    move_stops(company, [stop])
    assert list_notification_types(customer) == []


def test_moving_the_remaining_stops_completes_the_task(company, accepted_task, stop):
    deliver_stop(company, stop)
    start_stop(company, accepted_task["stops"][1])
    move_stops(company, accepted_task["stops"][1:])
    assert get_task(company, accepted_task)["status"] == "completed"


def test_running_task_can_receive_stops(company, accepted_task):
    target = create_accepted_task(company, driver=company.other_driver)
    start_stop(company, target["stops"][0], company.other_driver)
    move_stops(company, accepted_task["stops"], target)
    assert [stop["number"] for stop in get_task(company, target)["stops"]] == [1, 2, 3]


def test_finished_stop_cannot_be_moved(company, stop):
    deliver_stop(company, stop)
    assert read_error(move_stops(company, [stop])) == (409, "stop_not_editable")


def test_task_that_is_not_accepted_cannot_be_emptied(company):
    assert read_error(move_stops(company, create_task(company)["stops"])) == (422, "stops_required")


def test_full_task_receives_no_stop(company, stop):
    assert read_error(move_stops(company, [stop], create_task(company, 500))) == (422, "too_many_stops")


def test_target_of_another_company_gets_404(company, other_company, stop):
    assert read_error(move_stops(company, [stop], create_task(other_company))) == (404, "not_found")


def test_repeated_move_returns_the_same_task(company, stop):
    path, body = f"/office/tasks/{stop['task_id']}/move", build_transfer(company) | {"stop_ids": [stop["id"]]}
    assert read_json(company.dispatcher.post(path, body)) == read_json(company.dispatcher.post(path, body))


def test_rescheduled_partial_stop_holds_only_the_undelivered_packages(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    attempt.report("partial", undelivered_codes=["PK-2"])
    attempt.complete()
    reschedule_stop(company, stop)
    assert get_copy(company, stop)["expected_codes"] == ["PK-2"]


def test_failed_stop_can_be_rescheduled_into_its_own_running_task(company, accepted_task, stop):
    fail_stop(company, stop)
    reschedule_stop(company, stop, accepted_task)
    assert [stop["status"] for stop in get_task(company, accepted_task)["stops"]] == ["failed", "pending", "pending"]


def test_delivered_stop_cannot_be_rescheduled(company, stop):
    deliver_stop(company, stop)
    assert read_error(reschedule_stop(company, stop)) == (409, "stop_not_editable")


def test_stop_cannot_be_rescheduled_into_the_past(company, stop):
    fail_stop(company, stop)
    assert read_error(reschedule_stop(company, stop, delivery_date=str(company.today - timedelta(1)))) == (
        422,
        "date_in_past",
    )


def test_stop_is_rescheduled_once(company, stop):
    fail_stop(company, stop)
    reschedule_stop(company, stop)
    assert read_error(reschedule_stop(company, stop)) == (409, "stop_rescheduled")


def test_stop_can_be_rescheduled_again_after_its_copy_is_cancelled(company, stop):
    fail_stop(company, stop)
    company.dispatcher.post(f"/tasks/{read_json(reschedule_stop(company, stop))['id']}/cancel")
    assert reschedule_stop(company, stop).status_code == 200


def test_copy_allows_no_further_guesses_of_the_receipt_code(company, accepted_task, stop):
    attempt = arrive_at_stop(company, stop)
    for _ in range(5):
        attempt.enter_code("0000")
    target = create_accepted_task(company)
    move_stops(company, [stop], target)
    copy_attempt = arrive_at_stop(company, get_task(company, target)["stops"][-1])
    assert read_json(copy_attempt.enter_code(stop["receipt_code"]))["code_verified"] is False


def test_stop_can_be_rescheduled_again_after_its_copy_is_withdrawn(company, stop):
    fail_stop(company, stop)
    target = create_accepted_task(company)
    reschedule_stop(company, stop, target)
    read_json(remove_stop(company, target, 1))
    assert reschedule_stop(company, stop).status_code == 200


def test_ended_task_receives_no_stop(company, stop):
    target = create_accepted_task(company)
    cancel_task(company, target)
    assert read_error(move_stops(company, [stop], target)) == (409, "invalid_task_status")


def test_stop_of_a_cancelled_task_cannot_be_moved(company, accepted_task, stop):
    read_json(cancel_task(company, accepted_task))
    assert read_error(move_stops(company, [stop])) == (409, "invalid_task_status")


def test_stop_cannot_be_moved_into_its_own_task(company, accepted_task, stop):
    assert read_error(move_stops(company, [stop], accepted_task)) == (422, "invalid_request")


def test_move_that_names_another_tasks_stop_gets_404(company, stop):
    assert move_stops(company, [stop, *create_task(company)["stops"]]).status_code == 404


def test_task_that_is_not_accepted_can_give_up_some_stops(company):
    assert move_stops(company, create_task(company, 2)["stops"][:1]).status_code == 200


def test_repeated_reschedule_returns_the_same_task(company, stop):
    fail_stop(company, stop)
    path, body = f"/office/stops/{stop['id']}/reschedule", build_transfer(company)
    first_task, second_task = (read_json(company.dispatcher.post(path, body)) for _ in range(2))
    assert first_task["id"] == second_task["id"]


def test_rescheduled_partial_stop_that_lists_no_package_holds_them_all(company, stop):
    read_json(record_outcome(company, stop, "partial"))
    target = get_task(company, read_json(reschedule_stop(company, stop)))
    assert target["stops"][0]["expected_codes"] == stop["expected_codes"]
