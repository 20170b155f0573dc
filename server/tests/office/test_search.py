import pytest

from tests.support.responses import read_json
from tests.support.tasks import build_stop, create_task


@pytest.fixture
def expected_stop(company):
    fields = {
        "customer_id": company.add_customer("Café Müller"),
        "address": "240 Mill Road",
        "recipient_name": "Kim Park",
        "order_reference": "#SO-1001",
        "contact_phone": "+12025550143",
        "expected_codes": ["PK-88213", "106141411234567897"],
    }
    stops = [build_stop(company, **fields), build_stop(company)]
    return create_task(company, stops=stops, ref="R-2041", delivery_date="2020-02-03")["stops"][0]


def find_stop_ids(company, **query):
    return [stop["id"] for stop in read_json(company.dispatcher.get("/search/stops", **query))["items"]]


@pytest.mark.parametrize(
    "query",
    [
        "so-1001",
        "pk88213",
        "]C100106141411234567897",
        "cafe muller",
        "park kim",
        "mill 240",
        "(202) 555-0143",
        "müller mill",
        "im",
    ],
)
def test_stop_is_found(company, expected_stop, query):
    assert find_stop_ids(company, q=query) == [expected_stop["id"]]


@pytest.mark.parametrize("query", ["%", "_", "mill alder"])
def test_query_that_matches_no_stop_finds_nothing(company, expected_stop, query):
    assert find_stop_ids(company, q=query) == []


def test_stop_of_another_company_is_not_found(other_company, expected_stop):
    assert find_stop_ids(other_company, q="mill") == []


def test_customer_filter_lists_the_delivery_history(company, expected_stop):
    assert find_stop_ids(company, customer_id=expected_stop["customer"]["id"]) == [expected_stop["id"]]


def test_task_is_found_by_reference(company, expected_stop):
    create_task(company, ref="R-9")
    assert [task["ref"] for task in read_json(company.dispatcher.get("/search/tasks", q="r 2041"))["items"]] == [
        "R-2041"
    ]
