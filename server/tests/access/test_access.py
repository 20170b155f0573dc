"""Calls every route as every role. Each module of `cases` lists its feature's routes in `CASES`."""

import pkgutil
from importlib import import_module

import pytest

from tests.access import cases
from tests.access.case import ROLES

ALL_CASES = [
    case
    for module in pkgutil.iter_modules(cases.__path__)
    for case in import_module(f"{cases.__name__}.{module.name}").CASES
]
PRIVATE_CASES = [case for case in ALL_CASES if case.roles is not None]
PUBLIC_CASES = [case for case in ALL_CASES if case.roles is None]
ALLOWED_PAIRS = [(case, role) for case in PRIVATE_CASES for role in case.roles]
FORBIDDEN_PAIRS = [(case, role) for case in PRIVATE_CASES for role in ROLES if role not in case.roles]
RECORD_PAIRS = [(case, role) for case, role in ALLOWED_PAIRS if case.names_record]
PEER_PAIRS = [(case, role) for case, role in RECORD_PAIRS if role in ("driver", "customer")]


def get_test_id(value):
    return getattr(value, "route", value)


def send_as(user, case, company):
    request = case.prepare(company)
    return user.request(case.route.split()[0], request.path, request.json, **request.options)


def send_without_token(client, case, company):
    request = case.prepare(company)
    return client.open(request.path, method=case.route.split()[0], json=request.json, **request.options)


def test_every_route_has_a_case(app):
    routes = {
        f"{method} {rule.rule}" for rule in app.url_map.iter_rules() for method in rule.methods - {"HEAD", "OPTIONS"}
    }
    assert routes == {case.route for case in ALL_CASES}


@pytest.mark.parametrize(("case", "role"), ALLOWED_PAIRS, ids=get_test_id)
def test_allowed_role_succeeds(case, role, company):
    response = send_as(getattr(company, role), case, company)
    assert response.status_code < 300, response.text


@pytest.mark.parametrize(("case", "role"), FORBIDDEN_PAIRS, ids=get_test_id)
def test_other_role_gets_403(case, role, company):
    assert send_as(getattr(company, role), case, company).status_code == 403


@pytest.mark.parametrize(("case", "role"), RECORD_PAIRS, ids=get_test_id)
def test_member_of_another_company_gets_404(case, role, company, other_company):
    assert send_as(getattr(other_company, role), case, company).status_code == 404


@pytest.mark.parametrize(("case", "role"), PEER_PAIRS, ids=get_test_id)
def test_another_driver_or_customer_gets_404(case, role, company):
    assert send_as(getattr(company, f"other_{role}"), case, company).status_code == 404


@pytest.mark.parametrize("case", PRIVATE_CASES, ids=get_test_id)
def test_missing_token_gets_401(case, client, company):
    assert send_without_token(client, case, company).status_code == 401


@pytest.mark.parametrize("case", PUBLIC_CASES, ids=get_test_id)
def test_public_route_needs_no_token(case, client, company):
    response = send_without_token(client, case, company)
    assert response.status_code < 400, response.text
