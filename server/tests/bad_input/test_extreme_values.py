"""Changes one field of a valid request at a time to a value that parsers and databases are known to fail on."""

import json
import reprlib
from copy import deepcopy
from urllib.parse import parse_qsl, quote, urlencode

import pytest

from tests.access.case import AccessCase, Request
from tests.access.test_access import ALL_CASES, get_test_id
from tests.bad_input.operations import API_CASES, SPECIFICATION, find_operation, get_token
from tests.support.accounts import Tenant, create_client_id
from tests.support.mail import get_mailbox
from tests.support.tasks import arrive_at_stop, create_accepted_task

TEXTS = ["a\x00b", "\ud800", "x" * 100_000, "%_\\'\"", "٣" * 6, ""]
EXTREME_VALUES = {
    "string": TEXTS,
    "uuid": ["\x00", "00000000-0000-0000-0000-000000000000"],
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "1900-01-02T00:00:00Z",
        "8999-12-30T00:00:00Z",
    ],
    "number": [float("nan"), float("inf"), 10**400, 5e-324],
    "integer": [float("nan"), 2**31, 10**400, -1],
    "boolean": [[]],
    "array": [[], [None]],
    "object": [[]],
}
DEEP_JSON = '{"a":' * 100_000 + "1" + "}" * 100_000


def build_event_case(event_type, payload):
    def prepare(company):
        attempt = arrive_at_stop(company, create_accepted_task(company)["stops"][0], company.driver)
        return Request(f"/events/{create_client_id()}", attempt.build_event(event_type, **{event_type: payload}))

    return AccessCase("PUT /events/<client_id>", ("driver",), prepare)


CASES = [
    *API_CASES,
    build_event_case("receipt", {"mode": "code", "receiver_name": "J. Rivera", "code": "1234"}),
    build_event_case("feedback", {"category": "other", "outcome": "failed"}),
]


def resolve_schema(schema):
    """Follows references, and drops the null of an optional value."""
    if "$ref" in schema:
        return resolve_schema(SPECIFICATION["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    if alternatives := schema.get("anyOf") or schema.get("allOf"):
        return resolve_schema(alternatives[0])
    return schema | {"type": schema["type"][0]} if isinstance(schema.get("type"), list) else schema


def list_extreme_values(schema):
    schema = resolve_schema(schema)
    values = EXTREME_VALUES.get(schema.get("format")) or EXTREME_VALUES[schema.get("type", "string")]
    return values + [[item] for item in list_extreme_values(schema["items"])] if "items" in schema else values


def iterate_changes(schema, value, path=()):
    """Yields (path, extreme value) for each field that `schema` allows in `value`."""
    for name, field_schema in resolve_schema(schema).get("properties", {}).items():
        yield from (((*path, name), extreme) for extreme in list_extreme_values(field_schema))
        child = value.get(name)
        if isinstance(child, dict):
            yield from iterate_changes(field_schema, child, (*path, name))
        elif isinstance(child, list) and child and isinstance(child[0], dict):
            yield from iterate_changes(resolve_schema(field_schema)["items"], child[0], (*path, name, 0))


def replace_field(body, path, value):
    changed_body = parent = deepcopy(body)
    for key in path[:-1]:
        parent = parent[key]
    parent[path[-1]] = value
    return changed_body


def get_body_schema(case):
    content = find_operation(case).definition.raw.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def list_query_parameters(case):
    return [item for item in find_operation(case).definition.raw.get("parameters", []) if item["in"] == "query"]


def assert_documented_response(case, response, change):
    assert response.status_code < 500, reprlib.repr(change)
    find_operation(case).validate_response(response)


@pytest.fixture
def send(app, client):
    get_mailbox(app)

    def send_request(case, company, path, body=None):
        headers = {"Authorization": f"Bearer {get_token(case, company)}", "Content-Type": "application/json"}
        return client.open(path, method=case.route.split()[0], data=body, headers=headers)

    return send_request


@pytest.mark.parametrize("case", list(filter(get_body_schema, CASES)), ids=get_test_id)
def test_extreme_body_field_gets_a_documented_response(case, app, send):
    company = Tenant(app)
    request = case.prepare(company)
    for path, value in list(iterate_changes(get_body_schema(case), request.json or {})):
        response = send(case, company, request.path, json.dumps(replace_field(request.json or {}, path, value)))
        assert_documented_response(case, response, (path, value))
        # An accepted request has changed the records, and the next one might be refused for that reason alone.
        if response.status_code != 422:
            company = Tenant(app)
            request = case.prepare(company)


@pytest.mark.parametrize("case", list(filter(list_query_parameters, API_CASES)), ids=get_test_id)
def test_extreme_query_parameter_gets_a_documented_response(case, company, send):
    request = case.prepare(company)
    path, _, query = request.path.partition("?")
    valid_parameters = dict(parse_qsl(query)) | request.options.get("query_string", {})
    for parameter in list_query_parameters(case):
        for value in list_extreme_values(parameter["schema"]):
            changed_query = urlencode(valid_parameters | {parameter["name"]: value}, doseq=True, errors="surrogatepass")
            response = send(case, company, f"{path}?{changed_query}")
            assert_documented_response(case, response, (parameter["name"], value))


@pytest.mark.parametrize("case", [case for case in ALL_CASES if "<" in case.route], ids=get_test_id)
def test_extreme_path_parameter_is_refused(case, company, send):
    request = case.prepare(company)
    segments = request.path.partition("?")[0].split("/")
    parameter_index = max(index for index, name in enumerate(case.route.split()[1].split("/")) if "<" in name)
    for value in ("a\x00b", "\ud800", "9" * 3000):
        segments[parameter_index] = quote(value, errors="surrogatepass")
        response = send(case, company, "/".join(segments), json.dumps(request.json))
        assert 400 <= response.status_code < 500, reprlib.repr(value)


@pytest.mark.parametrize("case", list(filter(get_body_schema, API_CASES)), ids=get_test_id)
def test_body_that_is_not_a_json_object_is_refused(case, company, send):
    path = case.prepare(company).path
    for body in (DEEP_JSON, "[1]", "{", b"\xff\xfe{", '{"\\ud800": 1}', "9" * 5000):
        assert send(case, company, path, body).status_code in (400, 422), body[:20]
