"""Pairs each operation of openapi.json with the access case that knows how to make it succeed."""

import json
import re
from pathlib import Path

import schemathesis

from tests.access.test_access import ALL_CASES

SPECIFICATION = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
SCHEMA = schemathesis.openapi.from_dict(SPECIFICATION)


def find_operation(case):
    """Returns None for the tracking pages, which are not part of the API."""
    method, rule = case.route.split()
    path = re.sub(r"<(?:[^>]*:)?(\w+)>", r"{\1}", rule)
    return SCHEMA[path][method] if path in SPECIFICATION["paths"] else None


API_CASES = [case for case in ALL_CASES if find_operation(case)]


def get_token(case, company):
    return getattr(company, case.roles[0]).token if case.roles else ""
