"""What the customer sees once the office has applied proof that a driver collected offline."""

import pytest

from tests.support.deliveries import get_delivery
from tests.support.notifications import list_notification_types
from tests.support.responses import read_json
from tests.support.tasks import (
    DriverAttempt,
    arrive_at_stop,
    cancel_task,
    create_accepted_task,
    decide_conflict,
    deliver_stop,
    fail_stop,
    get_task,
    move_stops,
    reassign_task,
    record_outcome,
    reschedule_stop,
    start_stop,
    sync_offline_delivery,
)


@pytest.fixture
def moved_copy(company, stop):
    """The copy of `stop` in an accepted task of the other driver."""
    target = create_accepted_task(company, driver=company.other_driver)
    read_json(move_stops(company, [stop], target))
    return get_task(company, target)["stops"][-1]


def apply_offline_delivery(company, stop):
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))


def apply_offline_failure(company, stop):
    attempt = DriverAttempt(company, stop)
    attempt.report("failed")
    read_json(decide_conflict(company, "apply", attempt))


@pytest.mark.parametrize("work_on_copy", [start_stop, fail_stop])
def test_delivery_prevails_over_the_work_on_its_copy(company, stop, moved_copy, work_on_copy):
    work_on_copy(company, moved_copy, company.other_driver)
    apply_offline_delivery(company, stop)
    assert get_delivery(company, stop)["status"] == "delivered"


def test_failure_leaves_an_underway_copy_on_its_way(company, stop, moved_copy):
    start_stop(company, moved_copy, company.other_driver)
    apply_offline_failure(company, stop)
    assert get_delivery(company, stop)["status"] == "underway"


def test_failure_leaves_a_delivered_copy_delivered(company, stop, moved_copy):
    deliver_stop(company, moved_copy, company.other_driver)
    apply_offline_failure(company, stop)
    assert get_delivery(company, stop)["status"] == "delivered"


def test_failure_is_not_announced_after_the_copy_was_delivered(company, stop, moved_copy):
    customer = company.customer
    deliver_stop(company, moved_copy, company.other_driver)
    apply_offline_failure(company, stop)
    assert list_notification_types(customer) == ["stop_underway", "stop_delivered"]


def test_delivery_of_a_cancelled_copy_replaces_the_failure(company, stop):
    fail_stop(company, stop)
    target = create_accepted_task(company)
    reschedule_stop(company, stop, target)
    cancel_task(company, target)
    apply_offline_delivery(company, get_task(company, target)["stops"][-1])
    assert get_delivery(company, stop)["status"] == "delivered"


def test_delivery_names_the_driver_who_made_it(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    apply_offline_delivery(company, stop)
    assert get_delivery(company, stop)["driver_first_name"] == "Sam"


def test_delivery_replaces_the_outcome_that_the_office_assumed(company, stop):
    record_outcome(company, stop, "failed")
    apply_offline_delivery(company, stop)
    assert get_delivery(company, stop)["earlier_attempts"] == []


def test_retry_enters_the_history(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.report("retry")
    decide_conflict(company, "apply", attempt)
    assert [entry["outcome"] for entry in get_delivery(company, stop)["earlier_attempts"]] == ["retry"]


def test_applied_receipt_stays_when_a_later_retake_is_dismissed(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.sign(receiver_name="First Name")
    decide_conflict(company, "apply", attempt)
    attempt.sign(receiver_name="Second Name")
    read_json(decide_conflict(company, "dismiss", attempt))
    assert get_delivery(company, stop)["final_attempt"]["receipt"]["receiver_name"] == "First Name"


def test_failure_applied_in_mid_sync_yields_to_the_rest_of_the_attempt(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.report("failed")
    decide_conflict(company, "apply", attempt)
    attempt.send("feedback_withdrawn")
    attempt.sign()
    read_json(decide_conflict(company, "apply", attempt))
    assert get_delivery(company, stop)["status"] == "delivered"


def test_receipt_taken_before_the_office_recorded_a_failure_is_shown(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    record_outcome(company, stop, "failed")
    attempt.complete()
    read_json(decide_conflict(company, "apply", attempt))
    assert get_delivery(company, stop)["final_attempt"]["receipt"]["receiver_name"] == "J. Rivera"
