import pytest

from dropslip.members.name_replacement import replace_name
from tests.support import tasks
from tests.support.pdf import read_pdf_text
from tests.support.responses import read_json

NAME = "Zoë Quarrington"


@pytest.fixture
def customer(company):
    company.customer.patch("/me", {"display_name": NAME})
    return company.customer


def create_task_for(company, recipient_name, **fields):
    return tasks.create_accepted_task(
        company, stops=[tasks.build_stop(company, recipient_name=recipient_name, **fields)]
    )


def get_customer_name(company):
    return read_json(company.admin.get(f"/customers/{company.customer_id}"))["name"]


def test_typed_name_is_in_no_response_export_or_pdf(company, customer):
    task = create_task_for(company, NAME, notes=f"Ask for {NAME}")
    [stop] = task["stops"]
    read_json(tasks.start_stop(company, stop).report("retry", note=f"{NAME} is out"))
    attempt = tasks.arrive_at_stop(company, stop)
    receipt = {"mode": "code", "code": "1234", "receiver_name": "zoe quarrington", "remark": f"{NAME} saw a dent"}
    read_json(attempt.send("receipt", receipt=receipt))
    read_json(attempt.complete())
    read_json(tasks.record_outcome(company, stop, "failed", reason=f"{NAME} called"))

    customer.delete("/me")

    task_path, dates = f"/tasks/{task['id']}", {"start_date": company.today, "end_date": company.today}
    paths = (task_path, f"{task_path}/events", f"/office/stops/{stop['id']}")
    texts = [str(read_json(company.admin.get(path))) for path in paths]
    texts.append(company.admin.get("/reports/export", format="csv", **dates).text)
    texts.append(read_pdf_text(company.admin.get(f"{task_path}/proof")))
    assert [("Former user" in text, "quarrington" in text.lower()) for text in texts] == [(True, False)] * 5


def test_search_no_longer_finds_the_name(company, customer):
    create_task_for(company, NAME)
    customer.delete("/me")
    assert read_json(company.admin.get("/search/stops", q="Quarrington"))["items"] == []


def test_receipt_keeps_its_signature(company, customer):
    [stop] = create_task_for(company, NAME)["stops"]
    image_key = tasks.create_media_key(company, company.driver)
    tasks.deliver_stop(company, stop, receiver_name=NAME, image_key=image_key)
    customer.delete("/me")
    receipt = tasks.get_stop_detail(company, stop)["attempts"][0]["receipt"]
    assert (receipt["receiver_name"], receipt["image_key"]) == ("Former user", image_key)


def test_other_recipient_of_the_customer_keeps_their_name(company, customer):
    [stop] = create_task_for(company, "Ira Bell")["stops"]
    customer.delete("/me")
    assert tasks.get_stop(company, stop)["recipient_name"] == "Ira Bell"


def test_namesake_at_another_customer_keeps_their_name(company, customer):
    task = create_task_for(company, NAME, customer_id=company.add_customer())
    tasks.deliver_stop(company, task["stops"][0], receiver_name=NAME)
    customer.delete("/me")
    responses = (tasks.get_stop_detail(company, task["stops"][0]), tasks.list_events(company, task))
    assert "Former user" not in str(responses)


def test_customer_record_in_the_members_name_is_renamed(company, customer):
    company.admin.put(f"/customers/{company.customer_id}", {"name": NAME})
    customer.delete("/me")
    assert get_customer_name(company) == "Former user"


def test_customer_record_that_another_member_shares_keeps_its_name(company):
    company.add_member("customer", "Corner Pharmacy", customer_id=company.customer_id)
    company.customer.patch("/me", {"display_name": "Corner Pharmacy"})
    company.customer.delete("/me")
    assert get_customer_name(company) == "Corner Pharmacy"


@pytest.mark.parametrize(
    ("name", "text", "expected_text"),
    [
        ("Zoë Li", " ZOE  li. ", "X"),
        ("Zoë Li", "Mrs Zoë Li (reception), or Zoë Li's son", "Mrs X (reception), or X's son"),
        ("Jean-Luc Roy", "Jean Luc Roy", "X"),
        ("mei.chen", "Mei Chen", "X"),
        ("Zoë Li", "Zoë Lindqvist", "Zoë Lindqvist"),
        ("Rose", "rose", "X"),
        ("Rose", "Behind the rose bush", "Behind the rose bush"),
        ("...", "", ""),
    ],
)
def test_name_is_replaced_only_where_it_stands_whole(name, text, expected_text):
    assert replace_name(text, name, "X") == expected_text
