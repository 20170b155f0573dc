"""Positions and stop events check their token in their own statements, so each check is tried on each of them."""

from dataclasses import replace

import jwt
import pytest

from tests.support.clock import advance_clock
from tests.support.responses import read_error
from tests.support.tasks import send_position, start_stop

UNAUTHORIZED = (401, "unauthorized")


@pytest.fixture(params=["position", "event", "scan"])
def send_write(request, company, accepted_task, stop):
    attempt = start_stop(company, stop)

    def send_as(driver):
        attempt.driver = driver
        if request.param == "position":
            return send_position(driver, accepted_task)
        return attempt.arrive() if request.param == "event" else attempt.scan("PK-1")

    return send_as


@pytest.mark.parametrize(("key", "algorithm"), [(jwt.Key.load("x" * 32, "HS256"), "HS256"), (None, "none")])
def test_token_without_the_servers_signature_gets_401(company, send_write, key, algorithm):
    claims = jwt.decode(company.driver.token, options={"verify_signature": False})
    assert read_error(send_write(replace(company.driver, token=jwt.encode(claims, key, algorithm)))) == UNAUTHORIZED


def test_expired_token_gets_401(company, send_write):
    with advance_clock(days=31):
        assert read_error(send_write(company.driver)) == UNAUTHORIZED


def test_revoked_token_gets_401(company, send_write):
    company.driver.post("/auth/signout")
    assert read_error(send_write(company.driver)) == UNAUTHORIZED


def test_deactivated_driver_gets_401(company, send_write):
    company.admin.post(f"/members/{company.driver.id}/deactivate")
    assert read_error(send_write(company.driver)) == UNAUTHORIZED


def test_driver_who_became_a_dispatcher_gets_403(company, send_write):
    company.admin.put(f"/members/{company.driver.id}/role", {"role": "dispatcher"})
    assert read_error(send_write(company.driver)) == (403, "forbidden")
