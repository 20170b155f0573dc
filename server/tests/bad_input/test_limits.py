"""Each limit, at its value and one past it. The tests of media and imports hold those of images and files."""

import json

import pytest

from tests.support.responses import read_json
from tests.support.tasks import build_stop, build_task

MAX_JSON_BYTES = 2 * 1024 * 1024


def send_stops(company, stop_count):
    return company.dispatcher.post("/tasks", build_task(company, stop_count))


def send_codes(company, codes):
    return company.dispatcher.post("/tasks", build_task(company, stops=[build_stop(company, expected_codes=codes)]))


def send_code_count(company, code_count):
    return send_codes(company, [f"PK-{index}" for index in range(code_count)])


def send_code_length(company, length):
    return send_codes(company, ["7" * length])


def send_json_size(company, byte_count):
    body = json.dumps(build_task(company)).ljust(byte_count)
    return company.dispatcher.post("/tasks", data=body, content_type="application/json")


def send_page_size(company, page_size):
    return company.dispatcher.get("/tasks", limit=page_size)


LIMITS = [
    (send_stops, 500, 422),
    (send_code_count, 200, 422),
    (send_code_length, 128, 422),
    (send_json_size, MAX_JSON_BYTES, 413),
    (send_page_size, 100, 422),
]


@pytest.mark.parametrize(("send", "limit"), [(send, limit) for send, limit, _status_code in LIMITS])
def test_request_at_the_limit_succeeds(company, send, limit):
    assert send(company, limit).status_code in (200, 201)


@pytest.mark.parametrize(("send", "limit", "status_code"), LIMITS)
def test_request_past_the_limit_is_refused_with_the_limit(company, send, limit, status_code):
    response = send(company, limit + 1)
    assert response.status_code == status_code
    assert str(limit) in response.json["message"]
