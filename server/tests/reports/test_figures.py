from datetime import datetime, timedelta

import pytest

from tests.support.accounts import Tenant
from tests.support.responses import read_json
from tests.support.tasks import (
    build_stop,
    create_accepted_task,
    create_task,
    decide_conflict,
    deliver_stop,
    edit_stop,
    end_route,
    fail_stop,
    get_task,
    move_stops,
    reassign_task,
    remove_stop,
    reschedule_stop,
    start_stop,
    sync_offline_delivery,
)


def get_report(company, start_date="2026-03-07", end_date="2026-03-08"):
    return read_json(company.dispatcher.get("/reports", start_date=start_date, end_date=end_date))


def get_first_attempt_rate(company):
    return get_report(company, str(company.today), str(company.today))["totals"]["first_attempt_rate"]


def finish_stop(company, stop, driver, arrived_at, minutes_on_site, outcome="delivered", category="recipient_absent"):
    attempt = start_stop(company, stop, driver)
    attempt.arrive(at=arrived_at)
    if outcome != "failed":
        attempt.sign()
    if outcome != "delivered":
        attempt.report(outcome, category)
    read_json(
        attempt.complete(at=(datetime.fromisoformat(arrived_at) + timedelta(minutes=minutes_on_site)).isoformat())
    )


@pytest.fixture(scope="module")
def report(app):
    """New York's clocks go forward on 8 March 2026, so a window that ends at 12:00 moves from 17:00 to 16:00 UTC.

    Sam, 7 March: on time (4 min); on time at the second attempt (6 min); failed (2 min); one stop moved to Lena.
    Lena, 8 March: late (10 min); partial and on time (8 min); the moved stop, not attempted.
    """
    company = Tenant(app, time_zone="America/New_York")
    sam, lena = company.driver, company.other_driver
    stop = build_stop(company, window_end="12:00")
    saturday = create_accepted_task(company, delivery_date="2026-03-07", stops=[stop] * 4)["stops"]
    sunday_task = create_accepted_task(company, driver=lena, delivery_date="2026-03-08", stops=[stop] * 2)
    move_stops(company, saturday[3:], sunday_task)
    finish_stop(company, saturday[0], sam, "2026-03-07T16:30:00Z", 4)
    start_stop(company, saturday[1]).report("retry")
    finish_stop(company, saturday[1], sam, "2026-03-07T16:50:00Z", 6)
    finish_stop(company, saturday[2], sam, "2026-03-07T18:00:00Z", 2, "failed")
    finish_stop(company, sunday_task["stops"][0], lena, "2026-03-08T16:30:00Z", 10)
    finish_stop(company, sunday_task["stops"][1], lena, "2026-03-08T15:30:00Z", 8, "partial", "damaged")
    end_route(lena, sunday_task)
    create_task(company, delivery_date="2026-03-08")
    create_task(company, delivery_date="2026-03-09")
    create_task(company, delivery_date="2026-03-08", publish=False)
    company.dispatcher.post(f"/tasks/{create_task(company, delivery_date='2026-03-08')['id']}/cancel")
    return get_report(company)


def test_totals_equal_the_hand_computed_figures(report):
    assert report["totals"] == {
        "delivered_count": 3,
        "partial_count": 1,
        "failed_count": 2,
        "open_count": 1,
        "delivered_rate": 3 / 6,
        "first_attempt_rate": 2 / 6,
        "on_time_rate": 3 / 4,
        "median_on_site_seconds": 6 * 60,
    }


def test_on_time_rate_follows_the_clock_change(report):
    assert [(day["date"], day["on_time_rate"]) for day in report["days"]] == [("2026-03-07", 1), ("2026-03-08", 1 / 2)]


def test_each_driver_has_their_own_figures(report):
    rates = [(entry["driver"]["display_name"], entry["delivered_rate"]) for entry in report["drivers"]]
    assert rates == [("Sam Okafor", 2 / 3), ("Lena Marsh", 1 / 3)]


def test_failure_reasons_leave_out_the_moved_stop(report):
    counts = {reason["category"]: reason["stop_count"] for reason in report["failure_reasons"]}
    assert counts == {"damaged": 1, "recipient_absent": 1, None: 1}


def test_redelivery_does_not_count_as_a_first_attempt(company, accepted_task, stop):
    fail_stop(company, stop)
    reschedule_stop(company, stop, accepted_task)
    deliver_stop(company, get_task(company, accepted_task)["stops"][-1])
    assert get_first_attempt_rate(company) == 0


def test_range_without_stops_has_no_rates(company, report):
    assert get_report(company)["totals"]["delivered_rate"] is None


@pytest.mark.parametrize(
    ("end_date", "expected_status"), [("2025-12-31", 422), ("2027-01-01", 200), ("2027-01-02", 422)]
)
def test_range_covers_1_to_366_days(company, end_date, expected_status):
    assert company.dispatcher.get("/reports", start_date="2026-01-01", end_date=end_date).status_code == expected_status


def test_delivery_at_a_corrected_address_is_a_second_attempt(company, accepted_task, stop):
    start_stop(company, stop).report("retry", "address_wrong")
    task = read_json(edit_stop(company, accepted_task, address="81 Alder Street"))
    deliver_stop(company, next(entry for entry in task["stops"] if entry["number"] == 3))
    assert get_first_attempt_rate(company) == 0


def test_stop_moved_while_underway_is_still_delivered_on_its_first_attempt(company, stop):
    start_stop(company, stop)
    target = create_accepted_task(company, driver=company.other_driver)
    move_stops(company, [stop], target)
    deliver_stop(company, get_task(company, target)["stops"][-1], company.other_driver)
    assert get_first_attempt_rate(company) == 1


def test_applied_conflict_after_a_retry_is_a_second_attempt(company, accepted_task, stop):
    start_stop(company, stop).report("retry")
    remove_stop(company, accepted_task)
    decide_conflict(company, "apply", sync_offline_delivery(company, stop))
    assert get_first_attempt_rate(company) == 0


def test_applied_conflict_counts_for_the_driver_who_delivered(company, accepted_task, stop):
    reassign_task(company, accepted_task)
    decide_conflict(company, "apply", sync_offline_delivery(company, stop))
    drivers = get_report(company, str(company.today), str(company.today))["drivers"]
    counts = [(entry["driver"]["display_name"], entry["delivered_count"]) for entry in drivers]
    assert counts == [("Sam Okafor", 1), ("Lena Marsh", 0)]
