from datetime import timedelta

from tests.support.accounts import create_client_id
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    create_accepted_task,
    create_media_key,
    deliver_stop,
    get_stop,
    get_stop_detail,
    get_task,
    record_outcome,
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
