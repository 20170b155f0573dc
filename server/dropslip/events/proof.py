"""Stores what a driver's event says about its attempt. It runs for refused events too, so no proof is lost."""

from secrets import compare_digest

from dropslip.api.fields import Body
from dropslip.database import db
from dropslip.events.distance import FAR_ARRIVAL_METERS, get_distance_meters
from dropslip.events.models import Attempt, EventFlag, Feedback, Receipt, ScanRecord, TaskEvent
from dropslip.media.attachment import attach_media
from dropslip.members.models import Member
from dropslip.tasks.models import ReceiptMode, Stop

MAX_CODE_MISMATCH_COUNT = 5


def store_arrival(event: TaskEvent, stop: Stop, attempt: Attempt) -> None:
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


def verify_receipt_code(stop: Stop, code: str | None) -> bool:
    """Counts each mismatch, so that the code cannot be guessed."""
    is_match = stop.receipt_code is not None and compare_digest((code or "").encode(), stop.receipt_code.encode())
    if not is_match:
        stop.code_mismatch_count += 1
    return is_match and stop.code_mismatch_count < MAX_CODE_MISMATCH_COUNT


def store_receipt(driver: Member, event: TaskEvent, stop: Stop, attempt: Attempt, body: Body) -> None:
    attach_media(driver, [body["image_key"]] if body["image_key"] else [], stop)
    receipt = Receipt(**body, stop_id=stop.id, captured_at=event.at, lat=event.lat, lng=event.lng)
    receipt.remark = body["remark"] or None
    receipt.is_refused = event.refusal_code is not None
    event.details.update(receipt_mode=receipt.mode, receiver_name=receipt.receiver_name)
    if receipt.mode == ReceiptMode.CODE:
        receipt.code_verified = event.details["code_verified"] = verify_receipt_code(stop, receipt.code)
        if not receipt.code_verified:
            event.flags.append(EventFlag.CODE_MISMATCH)
    if receipt.remark:
        event.flags.append(EventFlag.REMARK)
    attempt.receipts.append(receipt)


def store_feedback(driver: Member, event: TaskEvent, stop: Stop, attempt: Attempt, body: Body) -> None:
    attach_media(driver, body["photo_keys"], stop)
    feedback = Feedback(**body, stop_id=stop.id, created_at=event.at, is_refused=event.refusal_code is not None)
    event.details.update(category=feedback.category, outcome=feedback.outcome, photo_count=len(feedback.photo_keys))
    attempt.feedback_reports.append(feedback)


def withdraw_feedback(event: TaskEvent, attempt: Attempt) -> None:
    """A refused withdrawal leaves alone the feedback that the driver already completed the stop with."""
    feedback = attempt.find_feedback(include_refused=event.refusal_code is not None)
    if feedback is not None and (attempt.conflict_status is not None or not attempt.is_completed):
        feedback.withdrawn_at = event.at


def store_scan(event: TaskEvent, stop: Stop, attempt: Attempt | None, body: Body) -> None:
    scan = ScanRecord(id=event.id, stop_id=stop.id, attempt=attempt, scanned_at=event.at, **body)
    event.details["code"] = scan.code
    if not scan.matched:
        event.flags.append(EventFlag.UNMATCHED_SCAN)
    db.session.add(scan)
