from tests.imports.review import KNOWN_ADDRESS, upload_rows
from tests.support.tasks import build_stop, create_task

PHONE = "+18605550111"


def import_customer_ids(company, *rows):
    task = next(task for task in upload_rows(company, *rows).commit() if task["ref"] == "N-7")
    return [stop["customer"]["id"] for stop in task["stops"]]


def test_account_number_matches_whatever_the_name(company):
    customer_id = company.add_customer("Lakeside Dental Group", account_number="AC-9")

    assert import_customer_ids(company, {"Account": "ac-9"}) == [customer_id]


def test_name_with_phone_matches(company):
    customer_id = company.add_customer("LAKESIDE DENTAL", phone=PHONE)

    assert import_customer_ids(company, {"Phone": "860 555 0111"}) == [customer_id]


def test_name_with_a_past_address_matches(company):
    customer_id = company.add_customer("Lakeside Dental")
    create_task(company, stops=[build_stop(company, customer_id=customer_id, address="12 Birch St., Millbrook, CT")])

    assert import_customer_ids(company, {}) == [customer_id]


def test_name_alone_never_matches(company):
    customer_id = company.add_customer("Lakeside Dental")

    assert import_customer_ids(company, {}) != [customer_id]


def test_phone_alone_never_matches(company):
    customer_id = company.add_customer("Harbor Books", phone=PHONE)

    assert import_customer_ids(company, {"Phone": PHONE}) != [customer_id]


def test_other_account_number_is_another_customer(company):
    customer_id = company.add_customer("Lakeside Dental", phone=PHONE, account_number="AC-9")

    assert import_customer_ids(company, {"Phone": PHONE, "Account": "AC-10"}) != [customer_id]


def test_two_accounts_never_share_a_record_that_had_no_number(company):
    company.add_customer("Lakeside Dental", phone=PHONE)
    rows = [{"Phone": PHONE, "Account": account_number} for account_number in ("AC-9", "AC-10")]

    assert len(set(import_customer_ids(company, *rows))) == 2


def test_customer_of_another_company_never_matches(company, other_company):
    customer_id = other_company.add_customer("Lakeside Dental", phone=PHONE, account_number="AC-9")

    assert import_customer_ids(company, {"Phone": PHONE, "Account": "AC-9"}) != [customer_id]


def test_rows_of_one_new_customer_share_it(company):
    assert len(set(import_customer_ids(company, {}, {}))) == 1


def test_one_name_in_two_flats_is_two_customers(company):
    rows = [{"Address": f"Flat {number}, {KNOWN_ADDRESS}"} for number in (1, 2)]

    assert len(set(import_customer_ids(company, *rows))) == 2


def test_names_in_a_shippers_file_are_recipients(company):
    review = upload_rows(company, {})
    review.change_settings(shipper_id=company.customer_id)

    (stop,) = review.commit()[0]["stops"]

    assert (stop["customer"]["id"], stop["recipient_name"]) == (company.customer_id, "Lakeside Dental")
