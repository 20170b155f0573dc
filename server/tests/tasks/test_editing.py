from datetime import timedelta

from tests.support.notifications import list_notification_types
from tests.support.responses import read_error, read_json
from tests.support.tasks import (
    build_edit,
    build_stop,
    create_accepted_task,
    create_task,
    deliver_stop,
    edit_stop,
    get_stop,
    get_stop_detail,
    remove_stop,
    start_stop,
)


def save_form(company, task, **fields):
    return company.dispatcher.put(f"/tasks/{task['id']}", build_edit(task, **fields))


def reverse_stops(company, task):
    return read_json(save_form(company, task, stops=build_edit(task)["stops"][::-1]))["stops"]


def test_reordering_a_draft_renumbers_its_stops(company):
    task = create_task(company, 2, publish=False)
    stops = reverse_stops(company, task)
    assert [(stop["id"], stop["number"]) for stop in stops] == [
        (task["stops"][1]["id"], 1),
        (task["stops"][0]["id"], 2),
    ]


def test_reordering_a_published_task_keeps_the_numbers(company):
    assert [stop["number"] for stop in reverse_stops(company, create_task(company, 2))] == [2, 1]


def test_stop_removed_from_a_draft_is_deleted(company):
    task = create_task(company, 2, publish=False)
    assert [stop["id"] for stop in read_json(remove_stop(company, task))["stops"]] == [task["stops"][1]["id"]]


def test_draft_can_be_published_with_a_new_driver_and_stop(company):
    task = create_task(company, 0, driver_id=None, publish=False)
    response = save_form(company, task, publish=True, driver_id=company.driver.id, stops=[build_stop(company)])
    assert read_json(response)["status"] == "assigned"


def test_stop_removed_after_publishing_is_withdrawn(company):
    task = create_task(company, 2)
    read_json(remove_stop(company, task))
    assert get_stop(company, task["stops"][0])["withdrawn_at"] is not None


def test_added_stop_takes_a_number_that_was_never_used(company):
    task = read_json(remove_stop(company, create_task(company, 2), 1))
    task = read_json(save_form(company, task, stops=[*build_edit(task)["stops"], build_stop(company)]))
    assert [stop["number"] for stop in task["stops"] if not stop["withdrawn_at"]] == [1, 3]


def test_new_notes_keep_the_stop(company):
    task = create_task(company)
    (stop,) = read_json(edit_stop(company, task, notes="Side door"))["stops"]
    assert (stop["id"], stop["notes"]) == (task["stops"][0]["id"], "Side door")


def test_new_address_replaces_the_stop_within_the_same_delivery(company):
    task = create_task(company)
    read_json(edit_stop(company, task, address="5 Orchard Lane"))
    linked_stops = get_stop_detail(company, task["stops"][0])["linked_stops"]
    assert [(stop["address"], stop["is_current"]) for stop in linked_stops] == [
        ("18 Alder Street, Riverton", False),
        ("5 Orchard Lane", True),
    ]


def test_new_customer_starts_another_delivery(company):
    _old_stop, new_stop = read_json(edit_stop(company, create_task(company), customer_id=company.add_customer()))[
        "stops"
    ]
    assert [stop["id"] for stop in get_stop_detail(company, new_stop)["linked_stops"]] == [new_stop["id"]]


def test_edit_notifies_the_driver(company):
    edit_stop(company, create_accepted_task(company), notes="Side door")
    assert list_notification_types(company.driver)[-1] == "task_changed"


def test_unchanged_form_notifies_nobody(company):
    read_json(save_form(company, create_accepted_task(company)))
    assert list_notification_types(company.driver) == ["task_assigned"]


def test_stale_edit_is_refused(company):
    task = create_task(company)
    read_json(save_form(company, task, ref="R-first"))
    assert read_error(save_form(company, task, ref="R-second")) == (409, "stale_version")


def test_progress_on_another_stop_does_not_make_an_edit_stale(company):
    task = create_accepted_task(company, 2)
    form = build_edit(task)
    form["stops"][1]["notes"] = "Side door"
    deliver_stop(company, task["stops"][0])
    assert read_json(save_form(company, task, **form))["stops"][1]["notes"] == "Side door"


def test_underway_stop_cannot_be_edited(company):
    task = create_accepted_task(company)
    start_stop(company, task["stops"][0])
    assert read_error(edit_stop(company, task, notes="Side door")) == (409, "stop_not_editable")


def test_delivered_stop_cannot_be_removed(company):
    task = create_accepted_task(company, 2)
    deliver_stop(company, task["stops"][0])
    assert read_error(remove_stop(company, task)) == (409, "stop_not_editable")


def test_last_stop_cannot_be_removed(company):
    assert read_error(remove_stop(company, create_task(company))) == (422, "stops_required")


def test_new_date_makes_an_accepted_task_assigned_again(company):
    response = save_form(company, create_accepted_task(company), delivery_date=str(company.today + timedelta(1)))
    assert read_json(response)["status"] == "assigned"


def test_task_in_progress_keeps_its_driver(company):
    task = create_accepted_task(company)
    start_stop(company, task["stops"][0])
    assert read_error(save_form(company, task, driver_id=company.other_driver.id)) == (409, "invalid_task_status")


def test_withdrawing_the_last_pending_stop_completes_the_task(company):
    task = create_accepted_task(company, 2)
    deliver_stop(company, task["stops"][0])
    assert read_json(remove_stop(company, task, 1))["status"] == "completed"


def test_completed_task_cannot_be_edited(company):
    task = create_accepted_task(company)
    deliver_stop(company, task["stops"][0])
    assert read_error(save_form(company, task, ref="R-2")) == (409, "invalid_task_status")


def test_stop_of_another_task_gets_404(company):
    foreign_stop = create_task(company)["stops"][0]
    assert read_error(edit_stop(company, create_task(company), id=foreign_stop["id"])) == (404, "not_found")


def test_new_driver_makes_an_accepted_task_assigned_again(company, accepted_task):
    form = build_edit(accepted_task, driver_id=company.other_driver.id)
    assert read_json(company.dispatcher.put(f"/tasks/{accepted_task['id']}", form))["status"] == "assigned"


def test_new_address_with_a_new_recipient_starts_another_delivery(company, accepted_task, stop):
    read_json(edit_stop(company, accepted_task, address="81 Alder Street", recipient_name="Noor Haddad"))
    assert len(get_stop_detail(company, stop)["linked_stops"]) == 1


def test_edit_cannot_take_another_tasks_reference(company, accepted_task):
    form = build_edit(accepted_task, ref=create_task(company)["ref"])
    assert read_error(company.dispatcher.put(f"/tasks/{accepted_task['id']}", form)) == (422, "reference_exists")


def test_draft_can_lose_its_driver(company):
    task = create_task(company, publish=False)
    assert read_json(company.dispatcher.put(f"/tasks/{task['id']}", build_edit(task, driver_id=None)))["driver"] is None


def test_added_stop_gets_a_receipt_code(company, accepted_task):
    form = build_edit(accepted_task)
    form["stops"].append(build_stop(company))
    assert read_json(company.dispatcher.put(f"/tasks/{accepted_task['id']}", form))["stops"][-1]["receipt_code"]


def test_stop_gets_a_receipt_code_once_it_allows_one(company):
    task = create_task(company, stops=[build_stop(company, allowed_receipt_modes=["signature"])])
    assert read_json(edit_stop(company, task, allowed_receipt_modes=["code"]))["stops"][0]["receipt_code"]
