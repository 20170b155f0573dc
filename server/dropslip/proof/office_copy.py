"""The office's copy: every attempt of a stop, in full."""

from dropslip.events.models import Attempt
from dropslip.office.status import get_recorded_status
from dropslip.proof.document import AttemptSection, Row, StopSection
from dropslip.proof.wording import ProofWording, join_texts, list_image_keys
from dropslip.tasks.models import CloseReason, Stop, StopStatus


def format_coordinates(lat: float | None, lng: float | None) -> str | None:
    return None if lat is None or lng is None else f"{lat:.5f}, {lng:.5f}"


def build_office_section(wording: ProofWording, stop: Stop) -> StopSection:
    rows: list[Row] = [
        ("task", stop.task.ref),
        ("order_reference", stop.order_reference),
        ("customer", stop.customer.name if stop.customer else None),
        ("address", stop.address),
        *wording.list_schedule_rows(stop.task.delivery_date, stop.window_start, stop.window_end),
        ("packages", join_texts(stop.expected_codes)),
        ("issue", wording.translate("not_attempted") if stop.close_reason == CloseReason.NOT_ATTEMPTED else None),
        ("pin", format_coordinates(stop.lat, stop.lng)),
    ]
    sections = [build_attempt_section(wording, number, attempt) for number, attempt in enumerate(stop.attempts, 1)]
    title = wording.translate("stop_title", number=stop.number, name=stop.display_name or stop.address)
    return StopSection(title, get_recorded_status(stop), rows, sections)


def build_attempt_section(wording: ProofWording, number: int, attempt: Attempt) -> AttemptSection:
    receipt, feedback, distance = attempt.receipt, attempt.feedback, attempt.arrival_distance_m
    is_recorded_by_office = attempt.is_recorded_by_office
    started_at = None if is_recorded_by_office else attempt.started_at
    rows: list[Row] = [
        ("recorded_by" if is_recorded_by_office else "driver", attempt.actor.display_name),
        ("reason", attempt.office_reason),
        *wording.list_time_rows(started_at, attempt.arrived_at, attempt.ended_at),
        ("arrival_location", format_coordinates(attempt.arrival_lat, attempt.arrival_lng)),
        ("arrival_distance", None if distance is None else wording.translate("distance", meters=round(distance))),
        ("flags", describe_flags(wording, attempt)),
        ("scanned", join_texts(scan.matched_code or scan.code for scan in attempt.scans if scan.matched)),
        ("unexpected", join_texts(scan.code for scan in attempt.scans if not scan.matched)),
        *wording.list_receipt_rows(receipt),
    ]
    image_keys = list_image_keys(receipt)
    if feedback:
        rows += [*wording.list_issue_rows(feedback.category, feedback.undelivered_codes), ("note", feedback.note)]
        image_keys += feedback.photo_keys
    status = attempt.outcome or (StopStatus.ARRIVED if attempt.arrived_at else StopStatus.UNDERWAY)
    return AttemptSection(wording.format_attempt_title(number, is_recorded_by_office), status, rows, image_keys)


def describe_flags(wording: ProofWording, attempt: Attempt) -> str:
    keys = [f"flag.{flag}" for flag in attempt.arrival_flags]
    if attempt.conflict_status:
        keys.append(f"conflict.{attempt.conflict_status}")
    if attempt.is_corrected:
        keys.append("corrected")
    return join_texts((wording.translate(key) for key in keys), " · ")
