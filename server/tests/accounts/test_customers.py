import pytest

from tests.support.accounts import create_client_id
from tests.support.deliveries import create_accepted_stop
from tests.support.responses import read_error, read_json
from tests.support.tasks import build_stop, create_task


def create_customer(company, **body):
    return company.dispatcher.post("/customers", {"name": "Harbor Café"} | body)


def list_names(company, **query):
    return [customer["name"] for customer in read_json(company.dispatcher.get("/customers", **query))["items"]]


def list_addresses(company):
    return read_json(company.dispatcher.get(f"/customers/{company.customer_id}/addresses"))["items"]


def test_phone_is_stored_in_e164(company):
    assert read_json(create_customer(company, phone="(202) 555-0143"))["phone"] == "+12025550143"


def test_invalid_phone_is_a_field_error(company):
    response = create_customer(company, phone="12")
    assert (*read_error(response), response.json["field_errors"][0]["field"]) == (422, "invalid_phone", "phone")


def test_account_number_is_unique_in_a_company(company):
    create_customer(company, account_number="A-1")
    assert read_error(create_customer(company, account_number="A-1")) == (409, "account_number_exists")


def test_blank_account_numbers_do_not_collide(company):
    assert [create_customer(company, account_number=" ").status_code for _ in range(2)] == [201, 201]


def test_refused_edit_changes_nothing(company):
    company.dispatcher.put(f"/customers/{company.customer_id}", {"name": "Renamed", "phone": "12"})
    assert list_names(company) == ["Corner Pharmacy"]


def test_edited_customer_is_found_by_its_new_name(company):
    company.dispatcher.put(f"/customers/{company.customer_id}", {"name": "Renamed"})
    assert (list_names(company, search="renamed"), list_names(company, search="corner")) == (["Renamed"], [])


def test_list_is_sorted_without_case_or_accents(company, other_company):
    other_company.add_customer("Another company's")
    for name in ("Zed", "Éclair", "bakery"):
        company.add_customer(name)
    assert list_names(company) == ["bakery", "Éclair", "Zed"]


@pytest.mark.parametrize("search", ["CAFE harb", "555-0143", "a-17"])
def test_search_matches_the_name_phone_or_account_number(company, search):
    company.add_customer("Greenleaf Florist")
    create_customer(company, phone="2025550143", account_number="A-17")
    assert list_names(company, search=search) == ["Harbor Café"]


def test_past_addresses_hold_the_latest_stop_at_each_address(company):
    create_accepted_stop(company, address="18 Alder Street", notes="Old")
    create_accepted_stop(company, address="7 Kiln Avenue", notes="Dock 2")
    create_accepted_stop(company, address="18 alder st", notes="New")
    assert [address["notes"] for address in list_addresses(company)] == ["New", "Dock 2"]


def test_past_addresses_leave_out_drafts(company):
    create_task(company, stops=[build_stop(company, lat=None, lng=None)], publish=False)
    assert list_addresses(company) == []


def test_retry_with_the_same_id_saves_one_customer(company):
    customer_id = create_client_id()
    create_customer(company, id=customer_id, name="Harbor Caf")
    create_customer(company, id=customer_id, name="Harbor Café")
    assert list_names(company) == ["Harbor Café"]


def test_id_of_another_company_customer_gets_404(company, other_company):
    assert read_error(create_customer(company, id=other_company.customer_id)) == (404, "not_found")
