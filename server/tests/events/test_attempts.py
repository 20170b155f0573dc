from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from tests.support.accounts import Tenant
from tests.support.notifications import list_notification_types
from tests.support.responses import read_error
from tests.support.tasks import (
    DriverAttempt,
    arrive_at_stop,
    create_accepted_task,
    create_task,
    deliver_stop,
    end_route,
    fail_stop,
    get_stop,
    get_stop_detail,
    get_task,
    record_outcome,
    reschedule_stop,
    start_stop,
)


def test_any_stop_can_start_the_task(company, accepted_task):
    start_stop(company, accepted_task["stops"][1])
    task = get_task(company, accepted_task)
    assert (task["status"], [stop["status"] for stop in task["stops"]]) == ("in_progress", ["pending", "underway"])


def test_second_stop_cannot_start(company, accepted_task, stop):
    start_stop(company, stop)
    assert read_error(DriverAttempt(company, accepted_task["stops"][1]).start()) == (409, "another_stop_active")


def test_future_task_cannot_start(company):
    task = create_accepted_task(company, delivery_date=str(company.today + timedelta(1)))
    assert read_error(DriverAttempt(company, task["stops"][0]).start()) == (409, "task_scheduled")


def test_today_is_the_date_in_the_company_time_zone(app):
    with time_machine.travel(datetime(2027, 3, 14, 20, tzinfo=UTC)):
        company = Tenant(app, time_zone="Pacific/Auckland")
        task = create_accepted_task(company, delivery_date="2027-03-15")
        assert DriverAttempt(company, task["stops"][0]).start().status_code == 200


def test_receipt_and_complete_deliver_the_stop(company, stop):
    deliver_stop(company, stop)
    assert get_stop(company, stop)["status"] == "delivered"


def test_customer_is_told_of_departure_and_delivery(company, stop):
    customer = company.customer
    deliver_stop(company, stop)
    assert list_notification_types(customer) == ["stop_underway", "stop_delivered"]


def test_last_finished_stop_completes_the_task(company, accepted_task):
    deliver_stop(company, accepted_task["stops"][0])
    fail_stop(company, accepted_task["stops"][1])
    assert get_task(company, accepted_task)["status"] == "completed"


def test_office_is_told_of_feedback_and_completion(company):
    fail_stop(company, create_accepted_task(company)["stops"][0])
    assert list_notification_types(company.dispatcher) == ["task_accepted", "feedback_filed", "task_completed"]


def test_partial_feedback_with_a_receipt_makes_the_stop_partial(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    attempt.report("partial", "damaged", undelivered_codes=["PK-2"])
    attempt.complete()
    stop = get_stop(company, stop)
    assert (stop["status"], stop["issue_category"]) == ("partial", "damaged")


def test_retry_makes_the_stop_pending_at_once(company, stop):
    start_stop(company, stop).report("retry")
    assert get_stop(company, stop)["status"] == "pending"


def test_second_attempt_delivers_and_both_stay_in_the_history(company, stop):
    arrive_at_stop(company, stop).report("retry")
    deliver_stop(company, stop)
    detail = get_stop_detail(company, stop)
    assert detail["stop"]["status"] == "delivered"
    assert [attempt["outcome"] for attempt in detail["attempts"]] == ["retry", "delivered"]


def test_receipt_of_an_earlier_attempt_does_not_complete_a_later_one(company, stop):
    first_attempt = arrive_at_stop(company, stop)
    first_attempt.sign()
    first_attempt.report("retry")
    assert read_error(arrive_at_stop(company, stop).complete()) == (409, "receipt_required")


def test_released_stop_is_pending_and_counts_no_attempt(company, stop):
    start_stop(company, stop).send("stop_released")
    stop = get_stop(company, stop)
    assert (stop["status"], stop["attempt_count"]) == ("pending", 0)


def test_stop_with_a_receipt_cannot_be_released(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    assert read_error(attempt.send("stop_released")) == (409, "attempt_has_receipt")


def test_retaken_receipt_replaces_the_first(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign(receiver_name="Wrong Name")
    attempt.sign(receiver_name="Right Name")
    assert get_stop_detail(company, stop)["attempts"][0]["receipt"]["receiver_name"] == "Right Name"


def test_withdrawn_feedback_lets_the_stop_be_delivered_and_stays_in_the_history(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.report("failed")
    attempt.send("feedback_withdrawn")
    attempt.sign()
    attempt.complete()
    (stored_attempt,) = get_stop_detail(company, stop)["attempts"]
    assert (stored_attempt["outcome"], len(stored_attempt["feedback_reports"])) == ("delivered", 1)


def test_reopened_stop_can_be_delivered(company, stop):
    fail_stop(company, stop).send("stop_reopened")
    deliver_stop(company, stop)
    assert [attempt["outcome"] for attempt in get_stop_detail(company, stop)["attempts"]] == ["failed", "delivered"]


def test_rescheduled_stop_cannot_be_reopened(company, stop):
    attempt = fail_stop(company, stop)
    reschedule_stop(company, stop)
    assert read_error(attempt.send("stop_reopened")) == (409, "stop_not_reopenable")


def test_ending_the_route_fails_the_unfinished_stops(company, accepted_task, stop):
    deliver_stop(company, stop)
    end_route(company.driver, accepted_task)
    task = get_task(company, accepted_task)
    assert task["status"] == "completed"
    assert [(stop["status"], stop["close_reason"]) for stop in task["stops"]] == [
        ("delivered", None),
        ("failed", "not_attempted"),
    ]


def test_stop_that_the_office_failed_cannot_be_reopened(company, stop):
    attempt = fail_stop(company, stop)
    record_outcome(company, stop, "failed")
    assert read_error(attempt.send("stop_reopened")) == (409, "stop_not_reopenable")


def test_earlier_attempt_cannot_act_on_the_running_one(company, stop):
    earlier_attempt = start_stop(company, stop)
    earlier_attempt.report("retry")
    start_stop(company, stop)
    assert read_error(earlier_attempt.arrive()) == (409, "attempt_not_active")


def test_draft_takes_no_event(company):
    (stop,) = create_task(company, publish=False)["stops"]
    assert read_error(DriverAttempt(company, stop).start()) == (404, "not_found")


@pytest.mark.parametrize("outcome", ["partial", "failed"])
def test_customer_is_told_of_an_incomplete_delivery(company, stop, outcome):
    customer, attempt = company.customer, arrive_at_stop(company, stop)
    attempt.sign()
    attempt.report(outcome)
    attempt.complete()
    assert list_notification_types(customer)[-1] == f"stop_{outcome}"


def test_customer_is_told_of_a_stop_that_was_not_attempted(company, accepted_task, stop):
    customer = company.customer
    start_stop(company, stop)
    end_route(company.driver, accepted_task)
    assert list_notification_types(customer) == ["stop_underway", "stop_failed", "stop_failed"]
