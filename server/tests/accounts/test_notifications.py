from dropslip.notifications.jobs import delete_old_notifications
from tests.support import tasks
from tests.support.clock import advance_clock
from tests.support.deliveries import create_accepted_stop
from tests.support.responses import read_json


def get_page(user, **query):
    return read_json(user.get("/notifications", **query))


def test_notification_carries_what_the_app_needs_to_word_it(company):
    task = tasks.create_task(company)
    tasks.decline_task(company.driver, task, "Flat tyre")
    (notification,) = get_page(company.dispatcher)["items"]
    assert (notification["type"], notification["driver"]["display_name"]) == ("task_declined", "Sam Okafor")
    assert (
        notification["parameters"].items() >= {"task_ref": task["ref"], "reason": "Flat tyre", "address": None}.items()
    )


def test_customers_notification_names_neither_the_task_nor_the_driver(company):
    customer = company.customer
    tasks.start_stop(company, create_accepted_stop(company))
    (notification,) = get_page(customer)["items"]
    assert (notification["type"], notification["task_id"], notification["driver"]) == ("stop_underway", None, None)


def test_another_customer_is_not_notified(company, stop):
    other_customer = company.other_customer
    tasks.deliver_stop(company, stop)
    assert get_page(other_customer)["items"] == []


def test_office_of_another_company_is_not_notified(company, other_company):
    other_dispatcher = other_company.dispatcher
    tasks.create_accepted_task(company)
    assert get_page(other_dispatcher)["items"] == []


def test_list_is_newest_first_and_counts_unread_beyond_its_page(company):
    created_tasks = [tasks.create_task(company) for _ in range(3)]
    page = get_page(company.driver, limit=1)
    assert (page["items"][0]["task_id"], page["unread_count"]) == (created_tasks[-1]["id"], 3)


def test_marking_one_read_leaves_the_others(company):
    for _ in range(2):
        tasks.create_task(company)
    company.driver.post("/notifications/read", {"ids": [get_page(company.driver)["items"][0]["id"]]})
    assert [item["read_at"] is None for item in get_page(company.driver)["items"]] == [False, True]


def test_marking_all_read_reaches_only_the_members_own(company):
    admin = company.admin
    tasks.create_accepted_task(company)
    admin.post("/notifications/read", {})
    assert [get_page(user)["unread_count"] for user in (admin, company.dispatcher)] == [0, 1]


def test_push_switch_keeps_the_list(company):
    company.driver.patch("/me", {"push_enabled": False})
    tasks.create_task(company)
    assert get_page(company.driver)["unread_count"] == 1


def test_demoted_dispatcher_loses_the_offices_notifications(company):
    tasks.create_accepted_task(company)
    company.admin.put(f"/members/{company.dispatcher.id}/role", {"role": "driver"})
    assert get_page(company.dispatcher)["items"] == []


def test_cleanup_deletes_notifications_after_90_days(app, company):
    tasks.create_task(company)
    with advance_clock(days=2):
        recent_task = tasks.create_task(company)
    with advance_clock(days=91), app.app_context():
        delete_old_notifications.run()
    assert [item["task_id"] for item in get_page(company.driver)["items"]] == [recent_task["id"]]


def test_driver_who_became_a_customer_hears_nothing_of_their_tasks(company, accepted_task):
    company.admin.put(f"/members/{company.driver.id}/role", {"role": "customer", "customer_id": company.customer_id})
    read_json(tasks.cancel_task(company, accepted_task))
    assert get_page(company.driver)["items"] == []
