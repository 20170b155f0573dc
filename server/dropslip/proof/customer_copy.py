"""The customer's copy. It reads only a Delivery, so it holds nothing that the customer's app does not show."""

from collections.abc import Iterator
from itertools import count

from dropslip.deliveries.attempts import DeliveryAttempt, DeliveryOutcome
from dropslip.deliveries.view import Delivery
from dropslip.proof.document import AttemptSection, Row, StopSection
from dropslip.proof.wording import ProofWording, join_texts, list_image_keys


def build_customer_section(wording: ProofWording, delivery: Delivery, customer_name: str) -> StopSection:
    rows: list[Row] = [
        ("reference", delivery.reference),
        ("customer", customer_name),
        ("address", delivery.address),
        *wording.list_schedule_rows(delivery.delivery_date, delivery.window_start, delivery.window_end),
        ("packages", join_texts(delivery.package_codes)),
        ("driver", delivery.driver_first_name),
    ]
    numbers = count(1)
    sections = [build_attempt_section(wording, numbers, attempt) for attempt in delivery.attempts]
    return StopSection(delivery.recipient_name or customer_name, delivery.status, rows, sections)


def build_attempt_section(wording: ProofWording, numbers: Iterator[int], attempt: DeliveryAttempt) -> AttemptSection:
    rows = [
        *wording.list_time_rows(attempt.started_at, attempt.arrived_at, attempt.ended_at),
        *wording.list_receipt_rows(attempt.receipt),
        *wording.list_issue_rows(attempt.issue_category, attempt.undelivered_codes),
    ]
    if attempt.outcome == DeliveryOutcome.NOT_ATTEMPTED:
        return AttemptSection(wording.translate("not_attempted"), DeliveryOutcome.FAILED, rows, [])
    title = wording.format_attempt_title(next(numbers), attempt.is_recorded_by_office)
    return AttemptSection(title, attempt.outcome, rows, list_image_keys(attempt.receipt))
