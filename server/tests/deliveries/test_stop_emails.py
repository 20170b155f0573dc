import re
from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from dropslip.mail import jobs
from tests.support import tasks
from tests.support.accounts import Tenant
from tests.support.clock import advance_clock
from tests.support.deliveries import create_accepted_stop, get_delivery, issue_tracking_path
from tests.support.mail import REFUSED_DOMAIN, create_address, get_mailbox, read_body
from tests.support.responses import read_json

ALL_KINDS = {"email_on_underway": True, "email_on_delivered": True, "email_on_failed": True}


@pytest.fixture
def mailbox(app):
    mailbox = get_mailbox(app)
    mailbox.run_send_job()
    return mailbox


@pytest.fixture
def company(app, mailbox):
    return Tenant(app, **ALL_KINDS)


@pytest.fixture
def email():
    return create_address()


@pytest.fixture
def stop(company, email):
    return create_accepted_stop(company, recipient_email=email, order_reference="SO-7")


def list_subjects(mailbox, email):
    return [message["Subject"] for message in mailbox.deliver_messages(email)]


def get_unsubscribe_url(company, mailbox, email):
    tasks.deliver_stop(company, create_accepted_stop(company, recipient_email=email))
    return mailbox.deliver_messages(email)[-1]["List-Unsubscribe"].strip("<> ")


@pytest.mark.parametrize(
    ("act", "expected_subject"),
    [
        (tasks.start_stop, "Your delivery from Riverton Couriers is on the way (SO-7)"),
        (tasks.deliver_stop, "Riverton Couriers delivered SO-7"),
        (tasks.fail_stop, "Riverton Couriers could not deliver SO-7"),
    ],
)
def test_recipient_gets_one_email_for_the_current_state(company, mailbox, email, stop, act, expected_subject):
    act(company, stop)
    mailbox.run_send_job()
    assert list_subjects(mailbox, email) == [expected_subject]


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_holds_the_link_and_the_receipt_code(company, mailbox, email, stop, subtype):
    tasks.start_stop(company, stop)
    body = read_body(mailbox.deliver_messages(email)[0], subtype)
    assert f"https://dropslip.example.com{issue_tracking_path(company, stop)}" in body
    assert get_delivery(company, stop)["receipt_code"] in body


def test_late_failure_email_is_skipped_once_the_copy_is_delivered(company, mailbox, email, stop):
    tasks.fail_stop(company, stop)
    target = tasks.create_accepted_task(company)
    tasks.reschedule_stop(company, stop, target)
    tasks.deliver_stop(company, tasks.get_task(company, target)["stops"][-1])
    assert [subject for subject in list_subjects(mailbox, email) if "could not" in subject] == []


def test_email_does_not_bring_a_revoked_link_back(company, mailbox, email, stop):
    company.dispatcher.delete(f"/stops/{stop['id']}/tracking-link")
    tasks.start_stop(company, stop)
    assert "/track/" not in read_body(mailbox.deliver_messages(email)[0], "html")


@pytest.mark.parametrize(("has_recipient", "expected_count"), [(False, 1), (True, 0)])
def test_customers_address_is_used_only_without_a_recipients(company, mailbox, email, has_recipient, expected_count):
    fields = {"recipient_email": create_address()} if has_recipient else {}
    tasks.start_stop(company, create_accepted_stop(company, customer_id=company.add_customer(email=email), **fields))
    assert len(mailbox.deliver_messages(email)) == expected_count


def test_kind_that_is_turned_off_is_not_sent(company, mailbox, email, stop):
    company.admin.patch("/company", {"email_on_delivered": False})
    tasks.deliver_stop(company, stop)
    assert list_subjects(mailbox, email) == []


def test_moved_stop_sends_no_failure(company, mailbox, email, stop):
    read_json(tasks.move_stops(company, [stop]))
    assert list_subjects(mailbox, email) == []


def test_members_language_comes_before_the_companys(company, mailbox):
    company.admin.patch("/company", {"language": "ar"})
    company.customer.patch("/me", {"language": "fr"})
    tasks.deliver_stop(company, create_accepted_stop(company, recipient_email=company.customer.email))
    assert "a livré" in list_subjects(mailbox, company.customer.email)[0]


def test_markup_and_line_breaks_stay_text(company, mailbox, email):
    text = "<x-injected>\r\nX-Added: 1"
    company.admin.patch("/company", {"name": text})
    stop = create_accepted_stop(company, recipient_email=email, address=text, order_reference=text)
    tasks.deliver_stop(company, stop, receiver_name=text)
    (message,) = mailbox.deliver_messages(email)
    assert "X-Added" not in message
    assert "<x-injected>" not in read_body(message, "html")


def test_email_survives_a_long_smtp_outage(company, mailbox, email, stop):
    tasks.deliver_stop(company, stop)
    with mailbox.simulate_outage():
        for hours in range(6):
            with advance_clock(hours=hours):
                mailbox.run_send_job()
    with advance_clock(hours=6):
        assert list_subjects(mailbox, email) == ["Riverton Couriers delivered SO-7"]


def test_refused_address_does_not_hold_up_other_emails(company, mailbox, email, stop):
    tasks.deliver_stop(company, create_accepted_stop(company, recipient_email=f"jo@{REFUSED_DOMAIN}"))
    tasks.deliver_stop(company, stop)
    assert len(mailbox.deliver_messages(email)) == 1


def test_email_that_cannot_be_rendered_does_not_hold_up_others(company, mailbox, stop, monkeypatch):
    tasks.start_stop(company, stop)
    monkeypatch.setattr(jobs, "build_stop_message", Mock(side_effect=KeyError))
    invited = read_json(company.admin.post("/members/invite", {"email": create_address(), "role": "driver"}))
    with pytest.raises(KeyError):
        mailbox.run_send_job()
    assert len(mailbox.deliver_messages(invited["email"])) == 1


def test_parallel_workers_send_an_email_once(company, mailbox, email, stop):
    tasks.deliver_stop(company, stop)
    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: mailbox.run_send_job(), range(4)))
    assert len(mailbox.list_messages(email)) == 1


@pytest.mark.parametrize(
    ("forms", "expected_count"),
    [([], 2), ([{"List-Unsubscribe": "One-Click"}], 1), ([{"unsubscribe": ""}, {"resubscribe": ""}], 2)],
    ids=["only opened", "unsubscribed", "resubscribed"],
)
def test_unsubscribing_stops_later_emails(client, company, mailbox, email, stop, forms, expected_count):
    url = get_unsubscribe_url(company, mailbox, email)
    assert client.get(url).status_code == 200
    for form in forms:
        client.post(url, data=form)
    tasks.deliver_stop(company, stop)
    assert len(mailbox.deliver_messages(email)) == expected_count


def test_unsubscribing_leaves_another_companys_emails_on(app, client, company, mailbox, email):
    client.post(get_unsubscribe_url(company, mailbox, email))
    other_company = Tenant(app, **ALL_KINDS)
    tasks.deliver_stop(other_company, create_accepted_stop(other_company, recipient_email=email))
    assert len(mailbox.deliver_messages(email)) == 2


def test_altered_unsubscribe_link_is_refused(client, company, mailbox, email):
    url = get_unsubscribe_url(company, mailbox, email)
    assert client.post(re.sub(r"\.[^./]+$", ".altered", url)).status_code == 404
