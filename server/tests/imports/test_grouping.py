from datetime import timedelta

from dropslip.imports import grouping
from tests.imports.review import upload_rows
from tests.support.tasks import create_task


def summarize_tasks(review):
    return [(task["ref"], task["stop_count"]) for task in review.list_tasks()]


def test_rows_group_by_their_task_column(company):
    review = upload_rows(company, {}, {"Task": "N-8"}, {"Task": "n-7"})

    assert summarize_tasks(review) == [("N-7", 2), ("N-8", 1)]


def test_each_date_has_its_own_task(company):
    review = upload_rows(company, {}, {"Date": (company.today + timedelta(days=1)).isoformat()})

    assert summarize_tasks(review) == [("N-7", 1), ("N-7", 1)]


def test_dispatcher_can_group_by_postcode(company):
    review = upload_rows(company, {"Zip": "06111"}, {"Zip": "06112"}, {"Zip": "06111"})

    review.change_settings(grouping="postcode")

    assert summarize_tasks(review) == [("06111", 2), ("06112", 1)]


def test_suggested_references_avoid_existing_tasks(company):
    create_task(company, ref="monday")

    review = upload_rows(company, {"Task": None}, {"Task": None, "Driver": company.other_driver.email})

    assert summarize_tasks(review) == [("monday (2)", 1), ("monday (3)", 1)]


def test_reference_from_the_file_that_is_in_use_is_flagged(company):
    create_task(company, ref="N-7")

    assert upload_rows(company, {}).list_tasks()[0]["is_ref_taken"]


def test_group_over_the_stop_limit_is_split(company, monkeypatch):
    monkeypatch.setattr(grouping, "MAX_STOP_COUNT", 2)

    assert summarize_tasks(upload_rows(company, {}, {}, {})) == [("N-7", 2), ("N-7 (2)", 1)]


def test_too_many_groups_ask_for_another_grouping(company, monkeypatch):
    monkeypatch.setattr(grouping, "MAX_TASK_COUNT", 1)

    assert upload_rows(company, {}, {"Task": "N-8"}).get()["questions"] == ["grouping"]


def test_driver_is_matched_by_name(company):
    assert upload_rows(company, {"Driver": "SAM OKAFOR"}).list_tasks()[0]["driver"]["id"] == company.driver.id


def test_name_that_two_drivers_share_matches_neither(company):
    company.add_member("driver", "Sam Okafor")

    (task,) = upload_rows(company, {"Driver": "Sam Okafor"}).list_tasks()

    assert (task["driver"], task["unmatched_drivers"]) == (None, ["Sam Okafor"])


def test_task_whose_rows_name_two_drivers_gets_neither(company):
    assert upload_rows(company, {}, {"Driver": company.other_driver.email}).list_tasks()[0]["needs_driver"]


def test_driver_of_another_company_is_not_matched(company, other_company):
    assert upload_rows(company, {"Driver": other_company.driver.email}).list_tasks()[0]["needs_driver"]


def test_chosen_driver_and_reference_survive_a_change_of_settings(company):
    review = upload_rows(company, {})
    review.change_task(review.list_tasks()[0], ref="East", driver_id=company.other_driver.id)

    review.change_settings(default_receipt_modes=["code"])

    assert [(task["ref"], task["driver"]["id"]) for task in review.list_tasks()] == [("East", company.other_driver.id)]


def test_stop_moves_to_another_task(company):
    review = upload_rows(company, {}, {}, {"Task": "N-8"})

    review.change_row(2, task_id=review.list_tasks()[1]["id"])

    assert summarize_tasks(review) == [("N-7", 1), ("N-8", 2)]


def test_stop_moves_to_a_new_task(company):
    review = upload_rows(company, {}, {})
    body = {"ref": "Extra", "delivery_date": company.today.isoformat(), "driver_id": None}

    company.dispatcher.post(f"{review.path}/stops/3/task", body)

    assert summarize_tasks(review) == [("N-7", 1), ("Extra", 1)]


def test_stop_cannot_move_to_a_task_of_another_import(company):
    review = upload_rows(company, {})
    foreign_task = upload_rows(company, {"Task": "N-8"}).list_tasks()[0]

    assert company.dispatcher.patch(f"{review.path}/stops/2", {"task_id": foreign_task["id"]}).status_code == 404
