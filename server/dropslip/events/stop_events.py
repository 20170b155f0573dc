"""Processes a driver's action at a stop: read its state, check the rule, then store the event with what it changes."""

from uuid import UUID

from sqlalchemy import Connection

from dropslip.api.idempotency import require_same_content
from dropslip.companies.models import get_local_date
from dropslip.errors import ApiError, ErrorCode, require_found
from dropslip.events.actions import DriverAction, build_event
from dropslip.events.models import AttemptOutcome, EventType
from dropslip.events.proof import store_proof, store_scan
from dropslip.events.records import AttemptRecord, EventRecord, NotificationRecord
from dropslip.events.refusals import handle_refused_event
from dropslip.events.rules import RuleState, find_receipt_refusal, find_refusal
from dropslip.events.saving import save_change
from dropslip.events.stop_change import StopChange
from dropslip.events.stop_state import StopState, fetch_stop_state
from dropslip.events.transitions import apply_attempt_event, apply_load_scan
from dropslip.realtime.changes import emit_change, get_member_room
from dropslip.tasks.changes import emit_task_change
from dropslip.tasks.models import is_standing_driver_failure

# Each retry means that another request has changed the task meanwhile.
MAX_TRY_COUNT = 50


def process_stop_action(
    connection: Connection, token_id: UUID, client_id: str, action: DriverAction
) -> EventRecord | None:
    """Returns the committed event, refused or not, or None if the token's member may not send events to the stop."""
    for _ in range(MAX_TRY_COUNT):
        state = fetch_stop_state(connection, token_id, client_id, action)
        if state is None:
            return None
        event = build_event(state.driver_id, client_id, action)
        if state.stored_event is not None:
            require_same_content(client_id, state.stored_event.content_hash, event.content_hash)
            return state.stored_event
        change = build_change(state, event, action)
        if save_change(connection, change):
            emit_stop_change(change)
            return event
    raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, f"task_id={action.task_id} changed {MAX_TRY_COUNT} times.")


def build_change(state: StopState, event: EventRecord, action: DriverAction) -> StopChange:
    change = StopChange(state, event)
    event.refusal_code = find_stop_refusal(state, event, action)
    if event.attempt_id is None:
        store_scan(change, action.payload)
        if event.refusal_code is None:
            apply_load_scan(state.stop, action.payload)
        return change
    attempt = get_or_create_attempt(change, event.attempt_id)
    store_proof(change, attempt, action.payload)
    if event.refusal_code is None:
        apply_attempt_event(change, attempt)
    else:
        handle_refused_event(change, attempt)
    return change


def get_or_create_attempt(change: StopChange, attempt_id: str) -> AttemptRecord:
    """A new attempt counts as interrupted until its `stop_underway` is accepted."""
    event, attempt = change.event, change.state.attempt
    if attempt is None:
        attempt = AttemptRecord(attempt_id, change.stop.id, event.actor_id, event.at, AttemptOutcome.INTERRUPTED)
        change.insert_record(attempt)
        return attempt
    is_own_attempt = attempt.stop_id == change.stop.id and attempt.actor_id == event.actor_id
    change.update_record(require_found(attempt if is_own_attempt else None, "attempt_id", attempt_id))
    return attempt


def find_stop_refusal(state: StopState, event: EventRecord, action: DriverAction) -> ErrorCode | None:
    task, stop, feedback = state.task, state.stop, state.accepted_feedback
    is_current_attempt = event.attempt_id is not None and stop.attempt_id == event.attempt_id
    rule_state = RuleState(
        task_status=task.status,
        is_task_driver=task.driver_id == state.driver_id,
        is_task_due=task.delivery_date <= get_local_date(state.time_zone),
        has_active_stop=state.has_active_stop,
        stop_status=stop.status,
        is_stop_withdrawn=stop.withdrawn_at is not None,
        is_stop_reopenable=is_current_attempt and is_standing_driver_failure(stop),
        is_attempt_active=is_current_attempt and stop.active_driver_id == state.driver_id,
        has_receipt=state.accepted_receipt is not None,
        feedback_outcome=feedback.outcome if feedback else None,
    )
    refusal_code = find_refusal(action.type, rule_state)
    if refusal_code is None and action.type == EventType.RECEIPT:
        return find_receipt_refusal(action.payload, stop.allowed_receipt_modes + stop.former_receipt_modes)
    return refusal_code


def emit_stop_change(change: StopChange) -> None:
    emit_task_change(change.state.task.company_id, [change.stop.customer_id])
    if NotificationRecord in change.inserted_records:
        for member_id in change.state.customer_member_ids:
            emit_change(get_member_room(member_id), ["notifications"])
