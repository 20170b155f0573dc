"""The app's tests run the same table against the phone's copy of the rules."""

import json
from pathlib import Path

import pytest

from dropslip.events.distance import get_distance_meters
from dropslip.events.rules import RuleState, find_receipt_refusal, find_refusal, get_completion_status

CASES = json.loads((Path(__file__).parent.parent / "rule_cases.json").read_text(encoding="utf-8"))


@pytest.mark.parametrize("case", CASES["transitions"], ids=lambda case: case["name"])
def test_transition(case):
    assert find_refusal(case["event_type"], RuleState(**case["state"])) == case["expected_refusal"]


@pytest.mark.parametrize("case", CASES["completions"])
def test_completion_status(case):
    assert get_completion_status(case["has_receipt"], case["feedback_outcome"]) == case["expected_status"]


@pytest.mark.parametrize("case", CASES["receipts"], ids=lambda case: case["name"])
def test_receipt_validation(case):
    assert find_receipt_refusal(case["receipt"], case["allowed_modes"]) == case["expected_refusal"]


@pytest.mark.parametrize("case", CASES["distances"])
def test_distance(case):
    assert round(get_distance_meters(*case["from"].values(), *case["to"].values())) == case["expected_meters"]
