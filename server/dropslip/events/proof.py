"""Stores what a driver's event says about its attempt. It runs for refused events too, so no proof is lost."""

from secrets import compare_digest

from dropslip.api.fields import Body
from dropslip.events.distance import FAR_ARRIVAL_METERS, get_distance_meters
from dropslip.events.latest_proof import find_latest_feedback
from dropslip.events.models import COMPLETED_OUTCOMES, EventFlag, EventType
from dropslip.events.records import (
    AttemptRecord,
    EventRecord,
    FeedbackRecord,
    PackageScanRecord,
    ReceiptRecord,
    StopRecord,
)
from dropslip.events.stop_change import StopChange
from dropslip.tasks.models import ReceiptMode

MAX_CODE_MISMATCH_COUNT = 5


def store_proof(change: StopChange, attempt: AttemptRecord, payload: Body) -> None:
    match change.event.type:
        case EventType.ARRIVED:
            store_arrival(change.event, change.stop, attempt)
        case EventType.SCANNED:
            store_scan(change, payload)
        case EventType.RECEIPT:
            store_receipt(change, attempt, payload)
        case EventType.FEEDBACK:
            store_feedback(change, attempt, payload)
        case EventType.FEEDBACK_WITHDRAWN:
            withdraw_feedback(change, attempt)


def store_arrival(event: EventRecord, stop: StopRecord, attempt: AttemptRecord) -> None:
    if event.lat is None or event.lng is None:
        event.flags.append(EventFlag.NO_LOCATION)
    elif stop.lat is not None and stop.lng is not None:
        event.distance_m = get_distance_meters(event.lat, event.lng, stop.lat, stop.lng)
        if event.distance_m > FAR_ARRIVAL_METERS:
            event.flags.append(EventFlag.FAR_FROM_STOP)
    if attempt.arrived_at is None:
        attempt.arrived_at = event.at
        attempt.arrival_lat = event.lat
        attempt.arrival_lng = event.lng
        attempt.arrival_distance_m = event.distance_m
        attempt.arrival_flags = list(event.flags)


def store_scan(change: StopChange, body: Body) -> None:
    event = change.event
    scan = PackageScanRecord(
        id=event.id, stop_id=change.stop.id, attempt_id=event.attempt_id, scanned_at=event.at, **body
    )
    event.details["code"] = scan.code
    if not scan.matched:
        event.flags.append(EventFlag.UNMATCHED_SCAN)
    change.insert_record(scan)


def verify_receipt_code(stop: StopRecord, code: str | None) -> bool:
    """Counts each mismatch, so that the code cannot be guessed."""
    is_match = stop.receipt_code is not None and compare_digest((code or "").encode(), stop.receipt_code.encode())
    if not is_match:
        stop.code_mismatch_count += 1
    return is_match and stop.code_mismatch_count < MAX_CODE_MISMATCH_COUNT


def store_receipt(change: StopChange, attempt: AttemptRecord, body: Body) -> None:
    event = change.event
    receipt = ReceiptRecord(
        **body,
        stop_id=attempt.stop_id,
        attempt_id=attempt.id,
        captured_at=event.at,
        lat=event.lat,
        lng=event.lng,
        is_refused=event.refusal_code is not None,
    )
    receipt.remark = receipt.remark or None
    event.details.update(receipt_mode=receipt.mode, receiver_name=receipt.receiver_name)
    if receipt.mode == ReceiptMode.CODE:
        receipt.code_verified = event.details["code_verified"] = verify_receipt_code(change.stop, receipt.code)
        if not receipt.code_verified:
            event.flags.append(EventFlag.CODE_MISMATCH)
    if receipt.remark:
        event.flags.append(EventFlag.REMARK)
    change.insert_record(receipt)
    change.image_keys = [receipt.image_key] if receipt.image_key else []


def store_feedback(change: StopChange, attempt: AttemptRecord, body: Body) -> None:
    event = change.event
    feedback = FeedbackRecord(
        **body,
        stop_id=attempt.stop_id,
        attempt_id=attempt.id,
        created_at=event.at,
        is_refused=event.refusal_code is not None,
    )
    event.details.update(category=feedback.category, outcome=feedback.outcome, photo_count=len(feedback.photo_keys))
    change.insert_record(feedback)
    change.image_keys = feedback.photo_keys


def withdraw_feedback(change: StopChange, attempt: AttemptRecord) -> None:
    """A refused withdrawal leaves alone the feedback that the driver already completed the stop with."""
    feedback = find_latest_feedback(
        change.state.feedback_reports, include_refused=change.event.refusal_code is not None
    )
    if feedback is not None and (attempt.conflict_status is not None or attempt.outcome not in COMPLETED_OUTCOMES):
        feedback.withdrawn_at = change.event.at
        change.update_record(feedback)
