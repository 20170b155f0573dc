"""The rules for a driver's actions. The phone holds a copy; `tests/rule_cases.json` tests both."""

import re
from collections.abc import Collection, Mapping
from dataclasses import dataclass
from typing import Any

from dropslip.errors import ErrorCode
from dropslip.events.models import EventType, FeedbackOutcome
from dropslip.tasks.models import ReceiptMode, StopStatus, TaskStatus

MIN_RECEIVER_NAME_LENGTH = 2
RECEIPT_CODE = re.compile(r"[0-9]{4,8}")


@dataclass(frozen=True)
class RuleState:
    """What the rules read. The stop's fields keep their defaults for an action on the whole task."""

    task_status: TaskStatus
    is_task_driver: bool = True
    is_task_due: bool = True
    has_active_stop: bool = False
    stop_status: StopStatus = StopStatus.PENDING
    is_stop_withdrawn: bool = False
    is_stop_reopenable: bool = False
    is_attempt_active: bool = False
    has_receipt: bool = False
    feedback_outcome: FeedbackOutcome | None = None


def find_refusal(event_type: EventType, state: RuleState) -> ErrorCode | None:
    if not state.is_task_driver:
        return ErrorCode.TASK_REASSIGNED
    if state.task_status == TaskStatus.CANCELLED:
        return ErrorCode.TASK_CANCELLED
    if state.is_stop_withdrawn:
        return ErrorCode.STOP_WITHDRAWN
    if state.task_status == TaskStatus.COMPLETED:
        return ErrorCode.TASK_COMPLETED
    if event_type in (EventType.ACCEPTED, EventType.DECLINED):
        return None if state.task_status == TaskStatus.ASSIGNED else ErrorCode.INVALID_TASK_STATUS
    if state.task_status not in (TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS):
        return ErrorCode.TASK_NOT_ACCEPTED
    match event_type:
        case EventType.LOADED:
            return None
        case EventType.STOP_UNDERWAY:
            return find_start_refusal(state)
        case EventType.ROUTE_ENDED:
            return None if state.task_status == TaskStatus.IN_PROGRESS else ErrorCode.TASK_NOT_IN_PROGRESS
        case EventType.STOP_REOPENED:
            is_allowed = state.stop_status == StopStatus.FAILED and state.is_stop_reopenable
            return None if is_allowed else ErrorCode.STOP_NOT_REOPENABLE
        case _:
            return find_attempt_refusal(event_type, state)


def find_start_refusal(state: RuleState) -> ErrorCode | None:
    if not state.is_task_due:
        return ErrorCode.TASK_SCHEDULED
    if state.stop_status != StopStatus.PENDING:
        return ErrorCode.STOP_NOT_PENDING
    if state.has_active_stop:
        return ErrorCode.ANOTHER_STOP_ACTIVE
    return None


def find_attempt_refusal(event_type: EventType, state: RuleState) -> ErrorCode | None:
    if not state.is_attempt_active:
        return ErrorCode.ATTEMPT_NOT_ACTIVE
    has_arrived = state.stop_status == StopStatus.ARRIVED
    match event_type:
        case EventType.ARRIVED if has_arrived:
            return ErrorCode.ALREADY_ARRIVED
        case EventType.STOP_RELEASED if state.has_receipt:
            return ErrorCode.ATTEMPT_HAS_RECEIPT
        case EventType.FEEDBACK_WITHDRAWN if state.feedback_outcome is None:
            return ErrorCode.FEEDBACK_REQUIRED
        case EventType.RECEIPT | EventType.COMPLETED if not has_arrived:
            return ErrorCode.ARRIVAL_REQUIRED
        case EventType.COMPLETED if get_completion_status(state.has_receipt, state.feedback_outcome) is None:
            return ErrorCode.RECEIPT_REQUIRED
        case _:
            return None


def get_completion_status(has_receipt: bool, feedback_outcome: FeedbackOutcome | None) -> StopStatus | None:
    """Returns the status that Complete gives the stop, or None if the attempt cannot be completed."""
    if feedback_outcome == FeedbackOutcome.FAILED:
        return StopStatus.FAILED
    if not has_receipt or feedback_outcome == FeedbackOutcome.RETRY:
        return None
    return StopStatus.PARTIAL if feedback_outcome == FeedbackOutcome.PARTIAL else StopStatus.DELIVERED


def find_receipt_refusal(receipt: Mapping[str, Any], allowed_modes: Collection[str]) -> ErrorCode | None:
    if receipt["mode"] not in allowed_modes:
        return ErrorCode.RECEIPT_MODE_NOT_ALLOWED
    if receipt["mode"] == ReceiptMode.CODE:
        return None if RECEIPT_CODE.fullmatch(receipt["code"] or "") else ErrorCode.INVALID_RECEIPT_CODE
    if len(receipt["receiver_name"].strip()) < MIN_RECEIVER_NAME_LENGTH:
        return ErrorCode.RECEIVER_NAME_REQUIRED
    return None if receipt["image_key"] else ErrorCode.RECEIPT_IMAGE_REQUIRED
