"""Sends the requests that schemathesis generates from openapi.json. Set EXAMPLE_COUNT for a longer search."""

import os

import pytest
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from tests.bad_input.operations import API_CASES, find_operation, get_token
from tests.support.mail import get_mailbox

EXAMPLE_COUNT = int(os.environ.get("EXAMPLE_COUNT", "8"))
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]


def read_path_parameters(operation, path):
    names = operation.path.split("/")
    values = path.partition("?")[0].split("/")
    return {name[1:-1]: value for name, value in zip(names, values, strict=True) if name.startswith("{")}


def use_existing_ids(generated_body, valid_body):
    """A random id would end nearly every request at the 404, before the code that reads the other fields."""
    if isinstance(generated_body, dict) and isinstance(valid_body, dict):
        for name in generated_body.keys() & valid_body.keys():
            if name.endswith("_id") and name != "client_id":
                generated_body[name] = valid_body[name]


@pytest.mark.parametrize("access_case", API_CASES, ids=lambda case: case.route)
def test_generated_requests_get_documented_responses(access_case, app, company):
    get_mailbox(app)
    operation = find_operation(access_case)
    valid_request = access_case.prepare(company)
    headers = {"Authorization": f"Bearer {get_token(access_case, company)}"}
    path_parameters = read_path_parameters(operation, valid_request.path)
    strategy = operation.as_strategy(path_parameters=path_parameters, headers=headers)
    if operation.body or operation.query:
        strategy |= operation.as_strategy(GenerationMode.NEGATIVE, path_parameters=path_parameters, headers=headers)

    @given(strategy)
    @settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    def send_request(case):
        use_existing_ids(case.body, valid_request.json)
        case.validate_response(case.call(app=app, headers=headers), checks=CHECKS)

    send_request()
