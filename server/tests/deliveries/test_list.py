from datetime import timedelta

import pytest

from tests.support.deliveries import create_accepted_stop, create_signed_stop, list_deliveries
from tests.support.responses import read_json
from tests.support.tasks import build_stop, create_accepted_task, create_task, deliver_stop, start_stop


def create_stop(company, order_reference, day_offset):
    delivery_date = (company.today + timedelta(days=day_offset)).isoformat()
    stops = [build_stop(company, order_reference=order_reference)]
    return create_accepted_task(company, stops=stops, delivery_date=delivery_date)["stops"][0]


def test_list_holds_only_the_customers_own_stops(company):
    stops = [build_stop(company, customer_id=company.add_customer()), build_stop(company)]
    task = create_task(company, stops=stops)
    assert [delivery["id"] for delivery in list_deliveries(company)] == [task["stops"][1]["id"]]


def test_drafts_are_not_listed(company):
    create_task(company, publish=False)
    assert list_deliveries(company) == []


@pytest.mark.parametrize("limit", [1, 100])
def test_pages_run_from_today_through_upcoming_to_earlier(company, limit):
    for name, day_offset in [
        ("last year", -365),
        ("last month", -30),
        ("last week", -7),
        ("done first", 0),
        ("yesterday", -1),
        ("done last", 0),
    ]:
        deliver_stop(company, create_stop(company, name, day_offset))
    for name, day_offset in [("next week", 7), ("tomorrow", 1), ("overdue", -40), ("due", 0)]:
        create_stop(company, name, day_offset)
    start_stop(company, create_stop(company, "underway", 0))
    references, query = [], {"limit": limit}
    while "cursor" not in query or query["cursor"]:
        page = read_json(company.customer.get("/stops", **query))
        references += [delivery["reference"] for delivery in page["items"]]
        query["cursor"] = page["next_cursor"]
    today = ["underway", "due", "overdue", "done last", "done first"]
    assert references == [*today, "tomorrow", "next week", "yesterday", "last week", "last month", "last year"]


@pytest.mark.parametrize("search", ["so-77", "KILN élodie", "bx 9"])
def test_search_finds_a_reference_address_recipient_or_code(company, search):
    create_accepted_stop(company)
    fields = {"address": "7 Kiln Avenue", "recipient_name": "Elodie", "expected_codes": ["BX-9"]}
    stop = create_accepted_stop(company, order_reference="SO-77", **fields)
    assert [delivery["id"] for delivery in list_deliveries(company, search=search)] == [stop["id"]]


def test_search_does_not_match_driver_notes(company):
    create_accepted_stop(company, notes="watchdog")
    assert list_deliveries(company, search="watchdog") == []


def test_query_count_does_not_grow_with_rows(company, record_queries):
    customer, query_counts = company.customer, []
    for _ in range(2):
        create_signed_stop(company)
        with record_queries() as statements:
            customer.get("/stops")
        query_counts.append(len(statements))
    assert query_counts[0] == query_counts[1]
