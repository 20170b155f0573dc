from dataclasses import replace
from datetime import date

import pytest
from sqlalchemy import select

from dropslip.auth.jobs import delete_expired_credentials
from dropslip.auth.models import SessionToken
from dropslip.database import db
from dropslip.tasks.models import Task, TaskStatus
from tests.support.clock import advance_clock
from tests.support.mail import create_address
from tests.support.responses import read_error, read_json


def switch_membership(user, member_id):
    return replace(user, token=read_json(user.post("/auth/switch", {"member_id": member_id}))["token"])


@pytest.fixture
def second_membership(company, other_company):
    return other_company.add_member("dispatcher", email=company.driver.email)


def test_address_with_no_membership_gets_an_empty_profile(phone):
    email = create_address()
    me = read_json(phone.sign_in(email).get("/me"))
    assert me == {"email": email, "member": None, "company": None, "memberships": []}


def test_token_with_no_membership_reads_no_company_data(phone):
    assert phone.sign_in(create_address()).get("/company").status_code == 401


def test_checking_again_finds_a_later_invitation(phone, company):
    user = phone.sign_in(create_address())
    invited = read_json(company.admin.post("/members/invite", {"email": user.email, "role": "driver"}))
    assert [membership["id"] for membership in read_json(user.get("/me"))["memberships"]] == [invited["id"]]


def test_address_in_two_companies_must_choose(phone, second_membership):
    me = read_json(phone.sign_in(second_membership.email).get("/me"))
    assert me["member"] is None
    assert [membership["company_name"] for membership in me["memberships"]] == ["Hillside Freight", "Riverton Couriers"]


def test_switching_gives_a_token_for_the_other_company(company, other_company, second_membership):
    switched = switch_membership(company.driver, second_membership.id)
    assert read_json(switched.get("/company"))["id"] == other_company.id


def test_switching_to_a_colleague_is_refused(company):
    assert company.driver.post("/auth/switch", {"member_id": company.admin.id}).status_code == 404


def test_switching_to_a_deactivated_membership_is_refused(company, other_company, second_membership):
    other_company.admin.post(f"/members/{second_membership.id}/deactivate")
    assert company.driver.post("/auth/switch", {"member_id": second_membership.id}).status_code == 404


def test_switching_waits_for_a_task_in_progress(company, second_membership):
    people = {"company_id": company.id, "driver_id": company.driver.id, "created_by": company.admin.id}
    company.save(Task(ref="R-1", delivery_date=date(2027, 1, 4), status=TaskStatus.IN_PROGRESS, **people))
    response = company.driver.post("/auth/switch", {"member_id": second_membership.id})
    assert read_error(response) == (409, "task_in_progress")


def test_sign_out_revokes_the_token(company):
    company.driver.post("/auth/signout")
    assert company.driver.get("/me").status_code == 401


def test_sign_out_revokes_the_token_from_before_a_switch(company, second_membership):
    switch_membership(company.driver, second_membership.id).post("/auth/signout")
    assert company.driver.get("/me").status_code == 401


def test_sign_out_leaves_another_phone_signed_in(phone, company):
    phone.sign_in(company.driver.email).post("/auth/signout")
    assert company.driver.get("/me").status_code == 200


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (31, 401)])
def test_token_lasts_30_days(company, days, expected_status):
    driver = company.driver
    with advance_clock(days=days):
        assert driver.get("/company").status_code == expected_status


def test_renewed_token_outlives_the_first_one_and_the_cleanup(app, company):
    with advance_clock(days=-40):
        driver = company.driver
    with advance_clock(days=-20):
        renewed = replace(driver, token=read_json(driver.post("/auth/renew"))["token"])
    with app.app_context():
        delete_expired_credentials.run()
    assert renewed.get("/company").status_code == 200


def test_renewal_keeps_requests_in_flight_valid(company):
    company.driver.post("/auth/renew")
    assert company.driver.get("/company").status_code == 200


def test_cleanup_deletes_expired_tokens(app, company):
    with advance_clock(days=-31):
        driver = company.driver
    with app.app_context():
        delete_expired_credentials.run()
        assert db.session.scalars(select(SessionToken).where(SessionToken.email == driver.email)).all() == []


@pytest.mark.parametrize("path", ["/me", "/company"])
@pytest.mark.parametrize("damage", [lambda _: "", lambda _: "a.b.c", lambda _: "é", lambda token: token[:-8] + "A" * 8])
def test_bad_token_gets_401(company, path, damage):
    user = replace(company.driver, token=damage(company.driver.token))
    assert read_error(user.get(path)) == (401, "unauthorized")


def test_profile_update_changes_only_the_given_fields(company):
    member = read_json(company.driver.patch("/me", {"push_enabled": False}))["member"]
    assert (member["push_enabled"], member["display_name"]) == (False, "Sam Okafor")


@pytest.mark.parametrize("body", [{"role": "admin"}, {"display_name": "  "}])
def test_profile_update_refuses_a_role_or_an_empty_name(company, body):
    assert company.driver.patch("/me", body).status_code == 422


def test_sign_in_remembers_the_apps_language(phone, company):
    user = phone.sign_in(company.driver.email, language="fr")
    assert read_json(user.get("/me"))["member"]["language"] == "fr"
