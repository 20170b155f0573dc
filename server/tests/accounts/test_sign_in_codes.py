from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import select

from dropslip.auth import codes
from dropslip.auth.jobs import delete_expired_credentials
from dropslip.auth.models import SignInCode
from dropslip.database import db
from tests.support.clock import advance_clock
from tests.support.mail import REFUSED_DOMAIN, create_address, read_body
from tests.support.responses import read_error, read_json
from tests.support.sign_in import Phone, build_wrong_code


@pytest.fixture
def email():
    return create_address()


@pytest.fixture
def frozen_clock():
    """A network's counter gives back a hit every few seconds."""
    with time_machine.travel(datetime.now(UTC), tick=False):
        yield


def send_in_parallel(send_request, request_count):
    with ThreadPoolExecutor(8) as executor:
        return list(executor.map(lambda _index: send_request(), range(request_count)))


def send_wrong_codes(phone, email, code, guess_count):
    for _ in range(guess_count):
        assert read_error(phone.verify_code(email, build_wrong_code(code))) == (422, "invalid_sign_in_code")


def test_code_signs_a_member_in(phone, company):
    user = phone.sign_in(company.driver.email)
    assert read_json(user.get("/me"))["member"]["id"] == company.driver.id


def test_address_is_trimmed_and_compared_without_case(phone, mailbox, company):
    phone.request_code(f"  {company.driver.email.upper()} ")
    response = phone.verify_code(company.driver.email.title(), mailbox.read_code(company.driver.email))
    assert response.status_code == 200


def test_known_and_unknown_addresses_get_the_same_answer(phone, company, email):
    known, unknown = phone.request_code(company.driver.email), phone.request_code(email)
    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_holds_the_code(phone, mailbox, email, subtype):
    code = phone.receive_code(email)
    assert code in read_body(mailbox.list_messages(email)[0], subtype)


def test_email_uses_the_requested_language(phone, mailbox, email):
    phone.request_code(email, language="ar")
    assert '<html lang="ar" dir="rtl">' in read_body(mailbox.list_messages(email)[0], "html")


def test_email_falls_back_to_the_members_language(phone, mailbox, company):
    company.driver.patch("/me", {"language": "fr"})
    phone.request_code(company.driver.email)
    assert "code de connexion" in mailbox.list_messages(company.driver.email)[0]["Subject"]


def test_smtp_failure_reaches_the_user(phone, mailbox, email):
    with mailbox.simulate_outage():
        assert read_error(phone.request_code(email)) == (503, "mail_unavailable")


def test_smtp_failure_keeps_the_previous_code(phone, mailbox, email):
    code = phone.receive_code(email)
    with mailbox.simulate_outage():
        phone.request_code(email)
    assert phone.verify_code(email, code).status_code == 200


def test_smtp_failures_do_not_use_up_the_requests(phone, mailbox, email):
    with mailbox.simulate_outage():
        for _ in range(codes.REQUESTS_PER_ADDRESS.max_count):
            phone.request_code(email)
    assert phone.request_code(email).status_code == 204


@pytest.mark.parametrize("address", [f"sam@{REFUSED_DOMAIN}", "sam", "sam@example.com\r\nBcc: a@example.com"])
def test_undeliverable_address_is_a_field_error(phone, address):
    response = phone.request_code(address)
    assert (response.status_code, response.json["field_errors"][0]["field"]) == (422, "email")


def test_code_is_stored_as_a_keyed_hash(app, phone, email, monkeypatch):
    code = phone.receive_code(email)
    with app.app_context():
        stored_hash = db.session.get(SignInCode, codes.hash_email(email)).code_hash
        monkeypatch.setitem(app.config, "SECRET_KEY", "another-secret-key")
        assert stored_hash not in (code, codes.hash_code(email, code))


def test_code_works_once(phone, email):
    code = phone.receive_code(email)
    responses = send_in_parallel(lambda: phone.verify_code(email, code), 8)
    assert sorted(response.status_code for response in responses) == [200] + [422] * 7


def test_code_works_only_for_its_address(phone, email):
    assert phone.verify_code(create_address(), phone.receive_code(email)).status_code == 422


@pytest.mark.parametrize(("minutes", "expected_status"), [(8, 200), (10, 422)])
def test_code_lasts_ten_minutes(phone, email, minutes, expected_status):
    code = phone.receive_code(email)
    with advance_clock(minutes=minutes):
        assert phone.verify_code(email, code).status_code == expected_status


def test_new_code_replaces_the_previous_one(phone, email, monkeypatch):
    numbers = iter([111111, 222222])
    monkeypatch.setattr(codes.secrets, "randbelow", lambda _limit: next(numbers))
    first_code = phone.receive_code(email)
    phone.receive_code(email)
    assert read_error(phone.verify_code(email, first_code)) == (422, "invalid_sign_in_code")


def test_code_survives_four_wrong_tries(phone, email):
    code = phone.receive_code(email)
    send_wrong_codes(phone, email, code, 4)
    assert phone.verify_code(email, code).status_code == 200


def test_five_wrong_tries_end_the_code(phone, email):
    code = phone.receive_code(email)
    send_wrong_codes(phone, email, code, 5)
    assert read_error(phone.verify_code(email, code)) == (422, "sign_in_code_expired")


def test_parallel_guesses_from_many_networks_get_five_tries_in_all(app, phone, email):
    wrong_code = build_wrong_code(phone.receive_code(email))
    responses = send_in_parallel(lambda: Phone(app).verify_code(email, wrong_code), 24)
    assert [response.json["error_code"] for response in responses].count("invalid_sign_in_code") == 5


def test_requests_are_limited_per_address(app, email):
    responses = send_in_parallel(lambda: Phone(app).request_code(email), 8)
    assert sorted(response.status_code for response in responses) == [204] * 6 + [429] * 2


def test_request_limit_ends_with_its_window(phone, email):
    send_in_parallel(lambda: phone.request_code(email), 6)
    with advance_clock(minutes=15):
        assert phone.request_code(email).status_code == 204


def test_successful_sign_ins_are_not_limited_per_address(phone, email):
    tokens = {phone.sign_in(email).token for _ in range(codes.FAILURES_PER_ADDRESS.max_count + 1)}
    assert len(tokens) == codes.FAILURES_PER_ADDRESS.max_count + 1


def exhaust_failures_from_many_networks(app, email):
    for _ in range(codes.FAILURES_PER_ADDRESS.max_count // codes.MAX_FAILURES_PER_CODE):
        send_wrong_codes(Phone(app), email, Phone(app).receive_code(email), codes.MAX_FAILURES_PER_CODE)


def test_failures_are_limited_per_address_across_codes(app, phone, email):
    exhaust_failures_from_many_networks(app, email)
    assert read_error(phone.verify_code(email, phone.receive_code(email))) == (429, "rate_limited")


def test_owner_signs_in_36_minutes_after_others_used_up_the_failures(app, phone, email):
    exhaust_failures_from_many_networks(app, email)
    with advance_clock(minutes=36):
        assert phone.verify_code(email, phone.receive_code(email)).status_code == 200


def test_36_minutes_give_back_only_one_guess(app, phone, email):
    exhaust_failures_from_many_networks(app, email)
    with advance_clock(minutes=36):
        wrong_code = build_wrong_code(phone.receive_code(email))
        assert [Phone(app).verify_code(email, wrong_code).status_code for _ in range(2)] == [422, 429]


def test_refused_tries_do_not_extend_the_block(app, phone, email):
    exhaust_failures_from_many_networks(app, email)
    send_in_parallel(lambda: Phone(app).verify_code(email, "000000"), 8)
    with advance_clock(minutes=36):
        assert phone.verify_code(email, phone.receive_code(email)).status_code == 200


def test_requests_from_one_network_do_not_block_another(app, phone, email):
    other_phone = Phone(app)
    send_in_parallel(lambda: other_phone.request_code(email), 10)
    assert phone.verify_code(email, phone.receive_code(email)).status_code == 200


def test_wrong_codes_from_one_network_do_not_block_another(app, phone, email):
    other_phone = Phone(app)
    for _ in range(4):
        wrong_code = build_wrong_code(Phone(app).receive_code(email))
        for _ in range(codes.MAX_FAILURES_PER_CODE):
            other_phone.verify_code(email, wrong_code)
    assert phone.verify_code(email, phone.receive_code(email)).status_code == 200


def exhaust_rate_limit(app, rate_limit, subject):
    with app.app_context():
        for _ in range(rate_limit.max_count):
            rate_limit.consume(subject)
        db.session.commit()


@pytest.mark.usefixtures("frozen_clock")
def test_requests_are_limited_per_ip(app, phone, email):
    exhaust_rate_limit(app, codes.REQUESTS_PER_NETWORK, phone.ip_address)
    assert read_error(phone.request_code(email)) == (429, "rate_limited")


@pytest.mark.usefixtures("frozen_clock")
def test_failures_are_limited_per_ipv6_prefix(app, phone, email):
    exhaust_rate_limit(app, codes.FAILURES_PER_NETWORK, "2001:db8:1:2::/64")
    response = Phone(app, "2001:db8:1:2::99").verify_code(email, phone.receive_code(email))
    assert read_error(response) == (429, "rate_limited")


def test_a_depots_100_drivers_sign_in_from_one_ip(phone):
    users = send_in_parallel(lambda: phone.sign_in(create_address()), 100)
    assert len({user.token for user in users}) == 100


def test_cleanup_deletes_only_expired_codes(app, phone, email):
    with advance_clock(minutes=-11):
        phone.request_code(expired_email := create_address())
    phone.request_code(email)
    with app.app_context():
        delete_expired_credentials.run()
        hashes = set(db.session.scalars(select(SignInCode.email_hash)))
        assert hashes & {codes.hash_email(email), codes.hash_email(expired_email)} == {codes.hash_email(email)}
