from datetime import timedelta

import pytest

from tests.support.accounts import create_client_id
from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    cancel_task,
    create_accepted_task,
    create_media_key,
    decide_conflict,
    deliver_stop,
    get_stop,
    get_stop_detail,
    get_task,
    move_stops,
    reassign_task,
    record_outcome,
    remove_stop,
    start_stop,
    sync_offline_delivery,
)


def test_recorded_outcome_is_labelled(company, stop):
    record_outcome(company, stop, "delivered")
    stop = get_stop(company, stop)
    assert (stop["status"], stop["is_recorded_by_office"]) == ("delivered", True)


def test_recorded_outcome_keeps_its_reason_and_slip(company, stop):
    image_key = create_media_key(company, company.dispatcher)
    record_outcome(company, stop, "delivered", image_key=image_key, reason="Slip handed in")
    (attempt,) = get_stop_detail(company, stop)["attempts"]
    assert (attempt["office_reason"], attempt["receipt"]["image_key"]) == ("Slip handed in", image_key)


def test_outcome_needs_a_reason(company, stop):
    assert read_error(record_outcome(company, stop, "failed", reason="")) == (422, "invalid_request")


def test_correction_keeps_the_original_in_the_history(company, stop):
    deliver_stop(company, stop)
    record_outcome(company, stop, "failed")
    attempts = get_stop_detail(company, stop)["attempts"]
    assert [(attempt["outcome"], attempt["is_corrected"]) for attempt in attempts] == [
        ("delivered", True),
        ("failed", False),
    ]


def test_wrong_stop_can_be_made_pending_and_delivered_again(company, stop):
    deliver_stop(company, stop)
    record_outcome(company, stop, "pending")
    deliver_stop(company, stop, receiver_name="Right Name")
    assert get_stop_detail(company, stop)["attempts"][-1]["receipt"]["receiver_name"] == "Right Name"


def test_completed_task_is_never_reopened(company):
    (stop,) = create_accepted_task(company)["stops"]
    deliver_stop(company, stop)
    assert read_error(record_outcome(company, stop, "pending")) == (409, "invalid_task_status")


def test_recording_every_stop_completes_the_task(company, accepted_task, stop):
    start_stop(company, stop)
    for task_stop in accepted_task["stops"]:
        record_outcome(company, task_stop, "delivered")
    assert get_task(company, accepted_task)["status"] == "completed"


def test_future_task_takes_no_outcome(company):
    (stop,) = create_accepted_task(company, delivery_date=str(company.today + timedelta(1)))["stops"]
    assert read_error(record_outcome(company, stop, "delivered")) == (409, "task_scheduled")


def test_repeated_request_records_one_attempt(company, stop):
    client_id = create_client_id()
    for _ in range(2):
        read_json(record_outcome(company, stop, "failed", client_id=client_id))
    assert len(get_stop_detail(company, stop)["attempts"]) == 1


def test_proof_from_a_revived_phone_is_kept_as_a_conflict(company, stop):
    record_outcome(company, stop, "failed")
    sync_offline_delivery(company, stop)
    assert get_stop(company, stop)["has_open_conflict"] is True


def test_outcome_that_was_taken_back_counts_no_attempt(company, stop):
    deliver_stop(company, stop)
    record_outcome(company, stop, "pending")
    assert get_stop(company, stop)["attempt_count"] == 0


@pytest.mark.parametrize("change_task", [cancel_task, remove_stop, reassign_task])
def test_applied_conflict_can_be_corrected(company, accepted_task, stop, change_task):
    change_task(company, accepted_task)
    decide_conflict(company, "apply", sync_offline_delivery(company, stop))
    read_json(record_outcome(company, stop, "failed"))
    assert get_stop(company, stop)["status"] == "failed"


def test_withdrawn_stop_takes_no_outcome(company, accepted_task, stop):
    remove_stop(company, accepted_task)
    assert read_error(record_outcome(company, stop, "delivered")) == (409, "stop_withdrawn")


def test_stop_of_a_cancelled_task_takes_no_outcome(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    assert read_error(record_outcome(company, stop, "delivered")) == (409, "invalid_task_status")


def test_moved_stop_takes_no_outcome(company, stop):
    move_stops(company, [stop])
    assert read_error(record_outcome(company, stop, "delivered")) == (409, "stop_rescheduled")


def test_first_recorded_outcome_starts_the_task(company, accepted_task, stop):
    read_json(record_outcome(company, stop, "delivered"))
    assert get_task(company, accepted_task)["status"] == "in_progress"


def test_outcome_for_an_unvisited_stop_counts_one_attempt(company, stop):
    read_json(record_outcome(company, stop, "delivered"))
    assert get_stop(company, stop)["attempt_count"] == 1


def test_pending_stop_cannot_be_made_pending(company, accepted_task, stop):
    deliver_stop(company, accepted_task["stops"][1])
    assert read_error(record_outcome(company, stop, "pending")) == (409, "stop_not_editable")


@pytest.mark.parametrize(
    ("outcome", "category", "expected_category"),
    [("failed", "refused", "refused"), ("failed", None, "other"), ("partial", None, "partial")],
)
def test_recorded_outcome_has_an_issue_category(company, stop, outcome, category, expected_category):
    read_json(record_outcome(company, stop, outcome, category=category))
    assert get_stop(company, stop)["issue_category"] == expected_category


def test_recorded_receiver_needs_no_slip(company, stop):
    read_json(record_outcome(company, stop, "delivered", receiver_name="Grace Liu"))
    assert get_stop_detail(company, stop)["attempts"][0]["receipt"]["receiver_name"] == "Grace Liu"


def test_recorded_delivery_with_no_receiver_or_slip_has_no_receipt(company, stop):
    read_json(record_outcome(company, stop, "delivered"))
    assert get_stop_detail(company, stop)["attempts"][0]["receipt"] is None


def test_photo_of_a_recorded_failure_is_an_issue_photo(company, stop):
    image_key = create_media_key(company, company.dispatcher)
    read_json(record_outcome(company, stop, "failed", image_key=image_key))
    [attempt] = get_stop_detail(company, stop)["attempts"]
    assert (attempt["receipt"], attempt["feedback"]["photo_keys"]) == (None, [image_key])


def test_customer_is_told_of_a_recorded_outcome(company, stop):
    customer = company.customer
    read_json(record_outcome(company, stop, "delivered"))
    assert list_notification_types(customer) == ["stop_delivered"]
