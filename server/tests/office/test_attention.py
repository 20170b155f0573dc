from datetime import UTC, datetime, timedelta

from dropslip.attention.jobs import notify_timed_items
from tests.support.clock import advance_clock
from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    PIN,
    accept_task,
    arrive_at_stop,
    build_edit,
    build_stop,
    create_accepted_task,
    create_conflict,
    create_task,
    decline_task,
    deliver_stop,
    fail_stop,
    move_stops,
    record_outcome,
    reschedule_stop,
    send_position,
    start_stop,
)


def list_items(company):
    return read_json(company.dispatcher.get("/attention"))["items"]


def list_kinds(company):
    return [item["kind"] for item in list_items(company)]


def dismiss_first_item(company):
    return company.dispatcher.post("/attention/dismissals", {"key": list_items(company)[0]["key"]})


def test_day_that_goes_well_needs_no_attention(company, stop):
    deliver_stop(company, stop)
    create_task(company, delivery_date=str(company.today + timedelta(1)))
    assert list_kinds(company) == []


def test_items_of_another_company_are_not_listed(company, other_company):
    create_conflict(other_company)
    create_task(other_company)
    assert list_kinds(company) == []


def test_task_of_today_is_listed_until_it_is_accepted(company):
    task = create_task(company)
    assert list_kinds(company) == ["not_accepted"]
    accept_task(company.driver, task)
    assert list_kinds(company) == []


def test_declined_task_is_listed(company):
    decline_task(company.driver, create_task(company))
    assert list_kinds(company) == ["declined"]


def test_task_of_a_deactivated_driver_is_listed(company, accepted_task):
    company.admin.post(f"/members/{company.driver.id}/deactivate")
    assert list_kinds(company) == ["no_active_driver"]


def test_unfinished_task_of_an_earlier_date_is_listed(company):
    create_accepted_task(company, delivery_date=str(company.today - timedelta(1)))
    assert list_kinds(company) == ["overdue_task"]


def test_stop_past_its_window_is_listed(company):
    create_accepted_task(
        company, stops=[build_stop(company, window_end="01:00"), build_stop(company, window_end="23:00")]
    )
    assert [(item["kind"], item["stop"]["number"]) for item in list_items(company)] == [("late_stop", 1)]


def test_stop_whose_eta_misses_its_window_is_listed(company):
    task = create_accepted_task(company, stops=[build_stop(company, window_end="20:00")])
    start_stop(company, task["stops"][0])
    eta = datetime.now(UTC) + timedelta(hours=9)
    send_position(company.driver, task, etas=[{"stop_id": task["stops"][0]["id"], "eta": eta.isoformat()}])
    assert list_kinds(company) == ["late_stop"]


def test_driver_is_listed_after_ten_silent_minutes_until_a_position_arrives(company, accepted_task, stop):
    start_stop(company, stop)
    with advance_clock(minutes=11):
        assert list_kinds(company) == ["silent_driver"]
        send_position(company.driver, accepted_task)
        assert list_kinds(company) == []


def test_failed_stop_is_listed_until_it_is_rescheduled(company, stop):
    fail_stop(company, stop)
    assert list_kinds(company) == ["failed_stop"]
    reschedule_stop(company, stop, delivery_date=str(company.today + timedelta(1)))
    assert list_kinds(company) == []


def test_moved_stop_is_not_listed_as_failed(company, stop):
    move_stops(company, [stop])
    assert "failed_stop" not in list_kinds(company)


def test_partial_stop_is_listed(company, stop):
    record_outcome(company, stop, "partial")
    assert list_kinds(company) == ["partial_stop"]


def test_far_arrival_is_listed_until_the_pin_moves_there(company, stop):
    arrival = PIN | {"lat": PIN["lat"] + 0.01}
    start_stop(company, stop).arrive(**arrival)
    assert list_kinds(company) == ["flagged_arrival"]
    company.dispatcher.put(f"/office/stops/{stop['id']}/pin", arrival)
    assert list_kinds(company) == []


def test_code_mismatch_is_listed_until_the_right_code_is_typed(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.enter_code("0000")
    assert list_kinds(company) == ["code_mismatch"]
    attempt.enter_code(stop["receipt_code"])
    assert list_kinds(company) == []


def test_conflict_comes_first(company):
    create_task(company)
    create_conflict(company)
    assert list_kinds(company) == ["sync_conflict", "not_accepted"]


def test_conflict_cannot_be_hidden_without_a_decision(company):
    create_conflict(company)
    assert read_error(dismiss_first_item(company)) == (422, "invalid_request")


def test_dismissed_item_leaves_the_count(company):
    create_task(company)
    create_task(company)
    dismiss_first_item(company)
    assert read_json(company.dispatcher.get("/attention/count")) == {"item_count": 1}


def test_dismissed_item_returns_when_its_cause_repeats(company):
    task = create_task(company)
    decline_task(company.driver, task)
    dismiss_first_item(company)
    company.dispatcher.post(f"/tasks/{task['id']}/reassign", {"driver_id": company.other_driver.id})
    decline_task(company.other_driver, task)
    assert list_kinds(company) == ["declined"]


def test_dismissed_late_stop_returns_when_it_is_late_on_its_new_date(company):
    yesterday = str(company.today - timedelta(1))
    task = create_task(company, delivery_date=yesterday, stops=[build_stop(company, window_end="00:01")])
    late_item = next(item for item in list_items(company) if item["kind"] == "late_stop")
    company.dispatcher.post("/attention/dismissals", {"key": late_item["key"]})
    company.dispatcher.put(f"/tasks/{task['id']}", build_edit(task, delivery_date=str(company.today)))
    assert "late_stop" in list_kinds(company)


def test_next_page_continues_the_list(company):
    create_task(company)
    create_conflict(company)
    cursor = read_json(company.dispatcher.get("/attention", limit=1))["next_cursor"]
    assert [item["kind"] for item in read_json(company.dispatcher.get("/attention", cursor=cursor))["items"]] == [
        "not_accepted"
    ]


def test_job_notifies_each_timed_item_once(app, company):
    task = create_accepted_task(company, stops=[build_stop(company, window_end="01:00")])
    start_stop(company, task["stops"][0])
    with advance_clock(minutes=11), app.app_context():
        notify_timed_items.run()
        notify_timed_items.run()
    assert sorted(list_notification_types(company.dispatcher)) == ["driver_silent", "stop_late", "task_accepted"]
