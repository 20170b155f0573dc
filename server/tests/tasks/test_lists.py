from datetime import timedelta

import pytest

from tests.support.responses import read_json
from tests.support.tasks import (
    build_stop,
    create_accepted_task,
    create_task,
    deliver_stop,
    fail_stop,
    move_stops,
    remove_stop,
)


def list_task_ids(user, **query):
    return [task["id"] for task in read_json(user.get("/tasks", **query))["items"]]


def get_counts(company):
    return read_json(company.dispatcher.get("/tasks/counts", delivery_date=str(company.today)))


def count_queries(record_queries, user, path):
    with record_queries() as statements:
        read_json(user.get(path))
    return len(statements)


def test_list_holds_only_the_company_tasks(company, other_company):
    create_task(other_company)
    task = create_task(company)
    assert list_task_ids(company.dispatcher) == [task["id"]]


def test_driver_lists_only_their_published_tasks(company):
    create_task(company, publish=False)
    create_task(company, driver_id=company.other_driver.id)
    task = create_task(company)
    assert list_task_ids(company.driver) == [task["id"]]


def test_list_filters_by_date_status_and_driver(company):
    create_task(company, delivery_date=str(company.today + timedelta(1)))
    create_task(company, driver_id=company.other_driver.id)
    create_accepted_task(company)
    task = create_task(company)
    query = {"delivery_date": str(company.today), "status": "assigned", "driver_id": company.driver.id}
    assert list_task_ids(company.dispatcher, **query) == [task["id"]]


def test_history_lists_only_ended_tasks(company):
    create_task(company)
    task = create_accepted_task(company)
    deliver_stop(company, task["stops"][0])
    assert list_task_ids(company.driver, is_ended=True) == [task["id"]]


def test_progress_leaves_out_withdrawn_and_moved_stops(company):
    task = create_accepted_task(company, 4)
    deliver_stop(company, task["stops"][0])
    move_stops(company, [task["stops"][1]])
    remove_stop(company, task, 2)
    (summary,) = read_json(company.dispatcher.get("/tasks", status="in_progress"))["items"]
    assert summary["stop_statuses"] == ["delivered", "pending"]


def test_counts_give_each_status(company):
    create_task(company)
    create_task(company)
    create_task(company, publish=False)
    counts = {entry["status"]: entry["task_count"] for entry in get_counts(company)["status_counts"]}
    assert (counts["assigned"], counts["draft"], counts["completed"]) == (2, 1, 0)


def test_counts_give_the_progress_of_the_day(company):
    stops = [build_stop(company, window_end="01:00"), build_stop(company), build_stop(company)]
    late_stop, punctual_stop, _pending_stop = create_accepted_task(company, stops=stops)["stops"]
    deliver_stop(company, late_stop)
    deliver_stop(company, punctual_stop)
    expected = {"stop_count": 3, "finished_stop_count": 2, "active_driver_count": 1, "on_time_rate": 0.5}
    assert expected.items() <= get_counts(company).items()


@pytest.mark.parametrize("path", ["/tasks", "/attention", "/positions", "/search/stops?q=alder"])
def test_list_query_count_does_not_grow_with_rows(company, record_queries, path):
    def add_running_task():
        driver = company.add_member("driver")
        stops = [build_stop(company, customer_id=company.add_customer()) for _ in range(2)]
        fail_stop(company, create_accepted_task(company, driver=driver, stops=stops)["stops"][0], driver)

    add_running_task()
    expected_count = count_queries(record_queries, company.dispatcher, path)
    for _ in range(4):
        add_running_task()
    assert count_queries(record_queries, company.dispatcher, path) == expected_count


@pytest.mark.parametrize("path", ["/tasks/{id}", "/tasks/{id}/events", "/driver/tasks/{id}"])
def test_monitor_query_count_does_not_grow_with_stops(company, record_queries, path):
    user = company.driver if path.startswith("/driver") else company.dispatcher
    small_task, large_task = create_accepted_task(company, 2), create_accepted_task(company, 500)
    for stop in [small_task["stops"][0], *large_task["stops"][:3]]:
        deliver_stop(company, stop)
    small_count, large_count = (
        count_queries(record_queries, user, path.format(**task)) for task in (small_task, large_task)
    )
    assert large_count == small_count
