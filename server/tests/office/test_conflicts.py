import pytest

from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    DriverAttempt,
    accept_task,
    arrive_at_stop,
    cancel_task,
    create_conflict,
    create_task,
    decide_conflict,
    deliver_stop,
    edit_stop,
    end_route,
    fail_stop,
    get_stop,
    get_stop_detail,
    get_task,
    list_events,
    move_stops,
    reassign_task,
    record_outcome,
    remove_stop,
    start_stop,
    sync_offline_delivery,
)


def get_stored_attempt(company, attempt):
    (stored,) = (entry for entry in get_stop_detail(company, attempt.stop)["attempts"] if entry["id"] == attempt.id)
    return stored


def move_first_stop(company, task):
    return move_stops(company, task["stops"][:1])


@pytest.mark.parametrize("change_task", [cancel_task, reassign_task, remove_stop, move_first_stop])
def test_proof_collected_during_an_office_change_is_a_conflict(company, accepted_task, stop, change_task):
    read_json(change_task(company, accepted_task))
    stored_attempt = get_stored_attempt(company, sync_offline_delivery(company, stop))
    assert (stored_attempt["conflict_status"], stored_attempt["receipt"]["receiver_name"]) == ("open", "J. Rivera")


def test_driver_learns_that_the_proof_went_to_the_office(company):
    assert [response.json["is_conflict"] for response in create_conflict(company).responses] == [
        False,
        False,
        True,
        True,
    ]


def test_office_is_notified_once_per_conflict(company):
    create_conflict(company)
    assert list_notification_types(company.dispatcher).count("sync_conflict") == 1


def test_refused_attempt_without_proof_is_no_conflict(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.start()
    attempt.arrive()
    assert get_stored_attempt(company, attempt)["conflict_status"] is None


def test_accepted_receipt_with_a_refused_complete_is_a_conflict(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    move_stops(company, [stop])
    assert attempt.complete().json["is_conflict"] is True


def record_first_stop_as_failed(company, task):
    return record_outcome(company, task["stops"][0], "failed")


def end_driver_route(company, task):
    return end_route(company.driver, task)


@pytest.mark.parametrize("close_stop", [move_first_stop, record_first_stop_as_failed, end_driver_route])
def test_closing_a_stop_that_has_a_receipt_is_a_conflict(company, accepted_task, stop, close_stop):
    read_json(arrive_at_stop(company, stop).sign())
    read_json(close_stop(company, accepted_task))
    assert get_stop(company, stop)["has_open_conflict"] is True


@pytest.mark.parametrize("outcome", ["delivered", "pending"])
def test_confirming_or_taking_back_a_receipt_is_no_conflict(company, stop, outcome):
    arrive_at_stop(company, stop).sign()
    read_json(record_outcome(company, stop, outcome))
    assert get_stop(company, stop)["has_open_conflict"] is False


def test_applying_without_a_complete_uses_the_time_of_the_receipt(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    move_stops(company, [stop])
    read_json(decide_conflict(company, "apply", attempt))
    assert get_stop(company, stop)["completed_at"] == get_stored_attempt(company, attempt)["receipt"]["captured_at"]


def test_changed_receipt_modes_cause_no_conflict(company, accepted_task, stop):
    read_json(edit_stop(company, accepted_task, allowed_receipt_modes=["code"]))
    sync_offline_delivery(company, stop)
    assert get_stop(company, stop)["status"] == "delivered"


def test_refused_receipt_and_complete_do_not_block_later_stops(company, accepted_task, stop):
    sync_offline_delivery(company, stop, receiver_name="J")
    sync_offline_delivery(company, accepted_task["stops"][1])
    stops = get_task(company, accepted_task)["stops"]
    assert [(stop["status"], stop["has_open_conflict"]) for stop in stops] == [("pending", True), ("delivered", False)]


def test_valid_retake_closes_the_conflict_of_a_refused_receipt(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign(receiver_name="J")
    attempt.sign()
    attempt.complete()
    assert get_stop(company, stop)["has_open_conflict"] is False


def test_new_customer_never_gets_the_offline_signature(company, accepted_task, stop):
    task = read_json(edit_stop(company, accepted_task, customer_id=company.add_customer()))
    (new_stop,) = (entry for entry in task["stops"] if entry["number"] == 3)
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    detail = get_stop_detail(company, new_stop)
    assert (detail["attempts"], len(detail["linked_stops"])) == ([], 1)


def test_applying_delivers_the_stop_and_keeps_the_task_cancelled(company):
    attempt = create_conflict(company)
    read_json(decide_conflict(company, "apply", attempt))
    stop = get_stop(company, attempt.stop)
    assert (stop["status"], stop["task"]["status"]) == ("delivered", "cancelled")


def test_applying_keeps_the_time_of_the_delivery(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.sign()
    attempt.complete(at="2026-05-04T10:00:00+00:00")
    decide_conflict(company, "apply", attempt)
    assert get_stop(company, stop)["completed_at"] == "2026-05-04T10:00:00+00:00"


def test_applying_withdraws_the_pending_copy(company, stop):
    move_stops(company, [stop], create_task(company, driver_id=company.other_driver.id))
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    original, copy = get_stop_detail(company, stop)["linked_stops"]
    assert (original["status"], original["is_current"], copy["withdrawn_at"] is not None) == ("delivered", True, True)


def test_applying_cancels_a_task_that_held_only_the_copy(company, stop):
    target = read_json(move_stops(company, [stop]))
    decide_conflict(company, "apply", sync_offline_delivery(company, stop))
    assert get_task(company, target)["status"] == "cancelled"


def test_applying_never_overwrites_a_delivery(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    accept_task(company.other_driver, accepted_task)
    deliver_stop(company, stop, company.other_driver)
    attempt = sync_offline_delivery(company, stop)
    assert read_error(decide_conflict(company, "apply", attempt)) == (409, "stop_already_delivered")


def test_applying_frees_the_new_driver_who_was_on_the_way(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    accept_task(company.other_driver, accepted_task)
    start_stop(company, stop, company.other_driver)
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    assert DriverAttempt(company, accepted_task["stops"][1], company.other_driver).start().status_code == 200


def test_dismissing_keeps_the_proof_and_the_stop_status(company):
    attempt = create_conflict(company)
    read_json(decide_conflict(company, "dismiss", attempt))
    assert get_stop(company, attempt.stop)["status"] == "pending"
    assert get_stored_attempt(company, attempt)["receipt"] is not None


@pytest.mark.parametrize(
    ("decision", "expected_type"), [("apply", "conflict_applied"), ("dismiss", "conflict_dismissed")]
)
def test_timeline_records_the_decision(company, decision, expected_type):
    attempt = create_conflict(company)
    decide_conflict(company, decision, attempt)
    assert list_events(company, {"id": attempt.stop["task_id"]})[-1]["type"] == expected_type


def test_conflict_is_decided_once(company):
    attempt = create_conflict(company)
    decide_conflict(company, "dismiss", attempt)
    assert read_error(decide_conflict(company, "apply", attempt)) == (409, "conflict_resolved")


def test_office_is_told_when_closing_a_stop_opens_a_conflict(company, accepted_task, stop):
    read_json(arrive_at_stop(company, stop).sign())
    read_json(end_route(company.driver, accepted_task))
    assert "sync_conflict" in list_notification_types(company.dispatcher)


def test_applying_the_last_unfinished_stop_completes_the_task(company, accepted_task, stop):
    read_json(reassign_task(company, accepted_task))
    read_json(accept_task(company.other_driver, accepted_task))
    deliver_stop(company, accepted_task["stops"][1], company.other_driver)
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    assert get_task(company, accepted_task)["status"] == "completed"


def test_timeline_names_the_applied_outcome(company):
    attempt = create_conflict(company)
    read_json(decide_conflict(company, "apply", attempt))
    assert list_events(company, {"id": attempt.stop["task_id"]})[-1]["details"]["outcome"] == "delivered"


def test_applied_failure_withdraws_the_pending_copy(company, stop):
    target = read_json(move_stops(company, [stop]))
    attempt = DriverAttempt(company, stop)
    attempt.start()
    attempt.report("failed")
    read_json(decide_conflict(company, "apply", attempt))
    assert get_task(company, target)["stops"][0]["withdrawn_at"] is not None


def test_applying_does_not_withdraw_its_own_stop(company, accepted_task, stop):
    read_json(reassign_task(company, accepted_task))
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    assert get_stop(company, stop)["withdrawn_at"] is None


def test_applying_keeps_another_drivers_failure_uncorrected(company, accepted_task, stop):
    read_json(reassign_task(company, accepted_task))
    read_json(accept_task(company.other_driver, accepted_task))
    fail_stop(company, stop, company.other_driver)
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    assert [attempt["is_corrected"] for attempt in get_stop_detail(company, stop)["attempts"]] == [False, False]


def test_further_proof_in_an_open_conflict_notifies_no_one(company):
    create_conflict(company).sign()
    assert list_notification_types(company.dispatcher).count("sync_conflict") == 1


def test_complete_that_arrives_after_applying_leaves_the_conflict_decided(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    attempt = DriverAttempt(company, stop)
    attempt.sign()
    read_json(decide_conflict(company, "apply", attempt))
    attempt.complete()
    assert get_stored_attempt(company, attempt)["conflict_status"] == "applied"


def test_refused_withdrawal_without_proof_is_no_conflict(company, accepted_task, stop):
    cancel_task(company, accepted_task)
    assert DriverAttempt(company, stop).send("feedback_withdrawn").json["is_conflict"] is False


def test_complete_after_the_office_took_back_the_receipt_is_a_conflict(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.sign()
    read_json(record_outcome(company, stop, "pending"))
    assert attempt.complete().json["is_conflict"] is True


def test_applying_leaves_a_copy_in_a_cancelled_task(company, stop):
    target = read_json(move_stops(company, [stop]))
    read_json(cancel_task(company, target))
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    assert get_task(company, target)["stops"][0]["withdrawn_at"] is None


def test_applying_leaves_a_copy_that_has_an_outcome(company, stop):
    target = read_json(move_stops(company, [stop]))
    read_json(accept_task(company.other_driver, target))
    fail_stop(company, get_task(company, target)["stops"][0], company.other_driver)
    read_json(decide_conflict(company, "apply", sync_offline_delivery(company, stop)))
    assert get_task(company, target)["stops"][0]["status"] == "failed"
