"""Tries each limit at its value and one past it, on a real API process with capped memory and a request timeout."""

import json
import math

import pytest
import requests

from tests.imports.review import build_file, build_row
from tests.support.accounts import create_client_id
from tests.support.images import encode_image
from tests.support.processes import ApiProcess
from tests.support.tasks import build_stop, build_task

MEGABYTE = 1024 * 1024
MEMORY_CAP_KILOBYTES = 640 * 1024
TIMEOUT_SECONDS = 60


@pytest.fixture(scope="module")
def api(app, settings, tmp_path_factory):
    api = ApiProcess(settings, tmp_path_factory.mktemp("limits") / "api.log")
    api.command = ["sh", "-c", f'ulimit -d {MEMORY_CAP_KILOBYTES}; exec "$@"', "sh", *api.command]
    with api:
        yield api


def build_stop_count_request(company, stop_count):
    return requests.Request("POST", "/tasks", json=build_task(company, stop_count))


def build_codes_request(company, codes):
    return requests.Request(
        "POST", "/tasks", json=build_task(company, stops=[build_stop(company, expected_codes=codes)])
    )


def build_code_count_request(company, code_count):
    return build_codes_request(company, [f"PK-{index}" for index in range(code_count)])


def build_code_length_request(company, length):
    return build_codes_request(company, ["7" * length])


def build_json_size_request(company, byte_count):
    body = json.dumps(build_task(company)).ljust(byte_count)
    return requests.Request("POST", "/tasks", {"Content-Type": "application/json"}, data=body)


def build_page_size_request(_company, page_size):
    return requests.Request("GET", f"/tasks?limit={page_size}")


def build_image_request(content):
    return requests.Request("POST", "/media", data={"client_id": create_client_id()}, files={"file": content})


def build_image_size_request(_company, byte_count):
    return build_image_request(encode_image().ljust(byte_count, b"\0"))


def build_pixel_count_request(_company, pixel_count):
    """Rounds up to whole rows of pixels."""
    return build_image_request(encode_image(size=(5000, math.ceil(pixel_count / 5000)), mode="RGBA"))


def build_import_request(content):
    return requests.Request("POST", f"/imports?client_id={create_client_id()}", files={"file": ("day.csv", content)})


def build_import_size_request(company, byte_count):
    content = build_file([build_row(company, Notes="x" * 900)] * 10_000)
    return build_import_request(content.ljust(byte_count, b"\n"))


def build_row_count_request(company, row_count):
    return build_import_request(build_file([build_row(company)] * row_count))


LIMITS = [
    (build_stop_count_request, 500, 422),
    (build_code_count_request, 200, 422),
    (build_code_length_request, 128, 422),
    (build_json_size_request, 2 * MEGABYTE, 413),
    (build_page_size_request, 100, 422),
    (build_image_size_request, 10 * MEGABYTE, 413),
    (build_pixel_count_request, 25_000_000, 422),
    (build_import_size_request, 10 * MEGABYTE, 413),
    (build_row_count_request, 20_000, 422),
]


def send_request(api, company, request):
    request.url = api.url + request.url
    request.headers["Authorization"] = f"Bearer {company.dispatcher.token}"
    with requests.Session() as session:
        return session.send(request.prepare(), timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize(("build_request", "limit"), [(build_request, limit) for build_request, limit, _ in LIMITS])
def test_request_at_the_limit_succeeds(api, company, build_request, limit):
    response = send_request(api, company, build_request(company, limit))
    assert response.ok, response.text


@pytest.mark.parametrize(("build_request", "limit", "status_code"), LIMITS)
def test_request_past_the_limit_is_refused_with_the_limit(api, company, build_request, limit, status_code):
    response = send_request(api, company, build_request(company, limit + 1))
    assert response.status_code == status_code
    assert str(limit) in response.json()["message"]
