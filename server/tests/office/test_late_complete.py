"""A Complete that arrives after its attempt has ended."""

from tests.support import tasks
from tests.support.responses import read_json


def get_conflict_status(company, stop):
    return tasks.get_stop_detail(company, stop)["attempts"][0]["conflict_status"]


def test_failure_reported_before_the_stop_moved_is_a_conflict(company, stop):
    attempt = tasks.arrive_at_stop(company, stop)
    read_json(attempt.report("failed"))
    read_json(tasks.move_stops(company, [stop]))
    attempt.complete()
    assert get_conflict_status(company, stop) == "open"


def test_dismissed_conflict_stays_dismissed(company, stop):
    attempt = tasks.arrive_at_stop(company, stop)
    read_json(attempt.sign())
    read_json(tasks.move_stops(company, [stop]))
    read_json(tasks.decide_conflict(company, "dismiss", attempt))
    attempt.complete()
    assert get_conflict_status(company, stop) == "dismissed"


def test_second_complete_of_a_delivered_stop_is_no_conflict(company, stop):
    tasks.deliver_stop(company, stop).complete()
    assert get_conflict_status(company, stop) is None
