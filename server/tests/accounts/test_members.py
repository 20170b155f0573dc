from concurrent.futures import ThreadPoolExecutor
from datetime import date

import pytest

from dropslip.tasks.models import Task, TaskStatus
from tests.support.clock import advance_clock
from tests.support.mail import create_address, read_body
from tests.support.responses import read_error, read_json


def invite(company, **body):
    return company.admin.post("/members/invite", {"email": create_address(), "role": "driver"} | body)


def list_names(company, **query):
    return [member["display_name"] for member in read_json(company.dispatcher.get("/members", **query))["items"]]


def test_invited_member_signs_in_with_their_role(phone, company):
    invited = read_json(invite(company, role="customer", customer_id=company.customer_id))
    member = read_json(phone.sign_in(invited["email"]).get("/me"))["member"]
    assert (member["role"], member["customer_name"]) == ("customer", "Corner Pharmacy")


def test_member_is_marked_once_signed_in(phone, company):
    invited = read_json(invite(company))
    phone.sign_in(invited["email"])
    member = read_json(company.admin.get(f"/members/{invited['id']}"))
    assert (invited["has_signed_in"], member["has_signed_in"]) == (False, True)


def test_invitation_is_mailed_in_the_companys_language(mailbox, company):
    company.admin.patch("/company", {"language": "fr"})
    (message,) = mailbox.deliver_messages(read_json(invite(company))["email"])
    assert message["Subject"] == "Riverton Couriers vous invite sur Dropslip"


def test_markup_in_an_invitation_stays_text(mailbox, company):
    company.admin.patch("/company", {"name": "<b>Acme</b>"})
    (message,) = mailbox.deliver_messages(read_json(invite(company, display_name="<b>Jo</b> {company}"))["email"])
    html = read_body(message, "html")
    assert "<b>" not in html
    assert "&lt;b&gt;Jo&lt;/b&gt; {company}" in html


@pytest.mark.parametrize("name", ["Acme\r\nX-Added: 1", "=?utf-8?q?Acme=0D=0AX-Added:_1?=", "é" * 90 + "\nX-Added: 1"])
def test_company_name_stays_in_the_subject(mailbox, company, name):
    company.admin.patch("/company", {"name": name})
    (message,) = mailbox.deliver_messages(read_json(invite(company))["email"])
    assert "X-Added" not in message
    assert "X-Added" in message["Subject"]


def test_invitation_survives_an_smtp_outage(mailbox, company):
    mailbox.run_send_job()
    email = read_json(invite(company))["email"]
    with mailbox.simulate_outage():
        assert mailbox.deliver_messages(email) == []
    with advance_clock(minutes=1):
        assert len(mailbox.deliver_messages(email)) == 1


def test_resend_mails_the_invitation_again(mailbox, company):
    invited = read_json(invite(company))
    company.admin.post(f"/members/{invited['id']}/resend")
    assert len(mailbox.deliver_messages(invited["email"])) == 2


def test_resending_is_limited(company):
    responses = [company.admin.post(f"/members/{company.driver.id}/resend") for _ in range(6)]
    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_invitation_of_a_member_deactivated_meanwhile_is_not_mailed(mailbox, company):
    invited = read_json(invite(company))
    company.admin.post(f"/members/{invited['id']}/deactivate")
    assert mailbox.deliver_messages(invited["email"]) == []


def test_address_cannot_be_invited_twice(company):
    assert read_error(invite(company, email=company.driver.email.upper())) == (409, "member_exists")


def test_customer_role_needs_a_customer(company):
    assert read_error(invite(company, role="customer")) == (422, "customer_required")


def test_list_is_sorted_by_name_without_case_across_pages(company):
    for name in ("carl", "Bea", "Zoe"):
        company.add_member("driver", name)
    first_page = read_json(company.dispatcher.get("/members", limit=2))
    names = [member["display_name"] for member in first_page["items"]]
    assert names + list_names(company, cursor=first_page["next_cursor"]) == ["Bea", "carl", "Dana Reyes", "Zoe"]


def test_list_filters_by_role_and_status(company):
    company.add_member("driver", "Bea")
    company.add_member("driver", "Carl", active=False)
    assert list_names(company, role="driver", active="true") == ["Bea"]


@pytest.mark.parametrize(("search", "expected_names"), [("REY dana", ["Dana Reyes"]), ("%", [])])
def test_list_searches_words_literally(company, search, expected_names):
    company.add_member("driver", "Bea")
    assert list_names(company, search=search) == expected_names


def test_list_leaves_out_other_companies(company, other_company):
    other_company.add_member("driver", "Bea")
    assert list_names(company) == ["Dana Reyes"]


def test_role_change_applies_to_the_next_request(company):
    company.admin.put(f"/members/{company.dispatcher.id}/role", {"role": "driver"})
    assert company.dispatcher.get("/members").status_code == 403


def test_leaving_the_customer_role_clears_the_link(company):
    member = read_json(company.admin.put(f"/members/{company.customer.id}/role", {"role": "driver"}))
    assert (member["customer_id"], member["customer_name"]) == (None, None)


def test_role_cannot_link_another_companys_customer(company, other_company):
    body = {"role": "customer", "customer_id": other_company.customer_id}
    assert company.admin.put(f"/members/{company.driver.id}/role", body).status_code == 404


def test_deactivation_applies_to_the_next_request(company):
    company.admin.post(f"/members/{company.driver.id}/deactivate")
    assert company.driver.get("/me").status_code == 401


def test_reactivated_member_signs_in_again_as_the_same_member(phone, company):
    company.admin.post(f"/members/{company.driver.id}/deactivate")
    company.admin.post(f"/members/{company.driver.id}/reactivate")
    assert company.driver.get("/me").status_code == 401
    assert read_json(phone.sign_in(company.driver.email).get("/me"))["member"]["id"] == company.driver.id


@pytest.mark.parametrize(
    "remove_admin",
    [
        lambda admin: admin.put(f"/members/{admin.id}/role", {"role": "dispatcher"}),
        lambda admin: admin.post(f"/members/{admin.id}/deactivate"),
        lambda admin: admin.delete("/me"),
    ],
    ids=["demote", "deactivate", "delete"],
)
def test_last_active_admin_cannot_be_removed(company, remove_admin):
    company.add_member("admin", active=False)
    assert read_error(remove_admin(company.admin)) == (409, "last_admin")


def test_admins_leaving_at_once_leave_one(company):
    admins = [company.add_member("admin") for _ in range(6)]
    with ThreadPoolExecutor(len(admins)) as executor:
        responses = list(executor.map(lambda admin: admin.post(f"/members/{admin.id}/deactivate"), admins))
    assert sorted(response.status_code for response in responses) == [200] * 5 + [409]


def test_open_tasks_leave_out_drafts_and_ended_tasks(company):
    people = {"company_id": company.id, "driver_id": company.driver.id, "created_by": company.admin.id}
    for status in TaskStatus:
        company.save(Task(ref=status.value, delivery_date=date(2027, 1, 4), status=status, **people))
    tasks = read_json(company.admin.get(f"/members/{company.driver.id}/open-tasks"))["items"]
    assert [task["status"] for task in tasks] == ["accepted", "assigned", "declined", "in_progress"]
