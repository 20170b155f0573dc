import pytest

from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    PIN,
    DriverAttempt,
    arrive_at_stop,
    build_stop,
    create_accepted_task,
    create_media_key,
    deliver_stop,
    get_stop,
    get_stop_detail,
    list_events,
    start_stop,
)


def get_attempt(company, stop):
    return get_stop_detail(company, stop)["attempts"][-1]


def get_wrong_code(stop):
    return stop["receipt_code"] + "0"


@pytest.mark.parametrize(("lat_offset", "expected_flags"), [(0.00269, []), (0.00271, ["far_from_stop"])])
def test_arrival_over_300_meters_away_is_flagged(company, stop, lat_offset, expected_flags):
    assert read_json(start_stop(company, stop).arrive(lat=PIN["lat"] + lat_offset))["flags"] == expected_flags


def test_arrival_without_a_location_is_flagged(company, stop):
    assert read_json(start_stop(company, stop).arrive(lat=None, lng=None))["flags"] == ["no_location"]


def test_moving_the_pin_keeps_the_arrival_distance(company, stop):
    start_stop(company, stop).arrive(lat=PIN["lat"] + 0.01)
    read_json(company.dispatcher.put(f"/office/stops/{stop['id']}/pin", PIN | {"lat": PIN["lat"] + 0.01}))
    assert round(get_attempt(company, stop)["arrival_distance_m"]) == 1112


def test_receipt_mode_must_be_allowed(company):
    (stop,) = create_accepted_task(company, stops=[build_stop(company, allowed_receipt_modes=["code"])])["stops"]
    assert read_error(arrive_at_stop(company, stop).sign()) == (422, "receipt_mode_not_allowed")


def test_remark_flags_the_receipt(company, stop):
    assert read_json(arrive_at_stop(company, stop).sign(remark="Box dented"))["flags"] == ["remark"]


def test_image_that_was_never_uploaded_is_refused(company, stop):
    assert read_error(arrive_at_stop(company, stop).sign(image_key="unknown")) == (404, "media_not_found")


def test_image_of_another_member_is_refused(company, stop):
    image_key = create_media_key(company, company.other_driver)
    assert read_error(arrive_at_stop(company, stop).sign(image_key=image_key)) == (404, "media_not_found")


def test_image_of_another_stop_is_refused(company, accepted_task, stop):
    image_key = create_media_key(company, company.driver)
    deliver_stop(company, stop, image_key=image_key)
    attempt = arrive_at_stop(company, accepted_task["stops"][1])
    assert read_error(attempt.sign(image_key=image_key)) == (404, "media_not_found")


def test_matched_and_unmatched_scans_are_saved(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.scan("PK-1")
    attempt.scan("PK-9", matched=False)
    assert [(scan["code"], scan["matched"]) for scan in get_attempt(company, stop)["scans"]] == [
        ("PK-1", True),
        ("PK-9", False),
    ]


def test_timeline_shows_only_unmatched_scans(company, accepted_task, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.scan("PK-1")
    attempt.scan("PK-9", matched=False)
    events = list_events(company, accepted_task)
    assert [event["details"]["code"] for event in events if event["type"] == "scanned"] == ["PK-9"]


def test_load_check_records_the_expected_code_once(company, stop):
    for _ in range(2):
        read_json(DriverAttempt(company, stop).scan("pk-2", attempt_id=None, matched_code="PK-2"))
    assert get_stop(company, stop)["loaded_codes"] == ["PK-2"]


def test_right_code_is_verified(company, stop):
    assert read_json(arrive_at_stop(company, stop).enter_code(stop["receipt_code"]))["code_verified"] is True


def test_wrong_code_completes_the_stop_unverified(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.enter_code(get_wrong_code(stop))
    attempt.complete()
    stored_attempt = get_attempt(company, stop)
    assert (stored_attempt["outcome"], stored_attempt["receipt"]["code_verified"]) == ("delivered", False)


@pytest.mark.parametrize(("mismatch_count", "is_verified"), [(4, True), (5, False)])
def test_five_mismatches_end_verification(company, stop, mismatch_count, is_verified):
    attempt = arrive_at_stop(company, stop)
    for _ in range(mismatch_count):
        attempt.enter_code(get_wrong_code(stop))
    assert read_json(attempt.enter_code(stop["receipt_code"]))["code_verified"] is is_verified


@pytest.mark.parametrize(("code", "matched"), [("PK-2", False), ("ZZ-9", True)])
def test_load_check_ignores_an_unmatched_or_unexpected_code(company, stop, code, matched):
    read_json(DriverAttempt(company, stop).scan(code, matched, attempt_id=None))
    assert get_stop(company, stop)["loaded_codes"] == []
