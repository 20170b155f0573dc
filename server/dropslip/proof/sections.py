"""Words a stop and its attempts, for the office and for the customer."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from zoneinfo import ZoneInfo

from babel import dates

from dropslip.deliveries.view import find_driver_first_name
from dropslip.deliveries.visibility import find_visible_receipt, is_attempt_visible
from dropslip.events.models import Attempt, Feedback, Receipt
from dropslip.localization.translator import Translator
from dropslip.office.status import get_recorded_status
from dropslip.proof.document import AttemptSection, Row, StopSection
from dropslip.tasks.models import CloseReason, ReceiptMode, Stop, StopStatus


def join_texts(texts: Iterable[str | None], separator: str = ", ") -> str:
    return separator.join(dict.fromkeys(text for text in texts if text))


def format_coordinates(lat: float | None, lng: float | None) -> str | None:
    return None if lat is None or lng is None else f"{lat:.5f}, {lng:.5f}"


def get_image_keys(receipt: Receipt | None) -> list[str]:
    return [receipt.image_key] if receipt and receipt.image_key else []


@dataclass(frozen=True)
class SectionBuilder:
    translator: Translator

    def translate(self, key: str, **values: object) -> str:
        return self.translator.translate(f"proof.{key}", **values)

    def format_instant(self, instant: datetime | None) -> str | None:
        """Carries the year and the offset, which a reader needs long after and around a clock change."""
        if instant is None:
            return None
        zone = ZoneInfo(self.translator.time_zone)
        return dates.format_datetime(instant, "d MMM y, HH:mm '(UTC'xxx')'", zone, self.translator.locale)

    def build_office_section(self, stop: Stop) -> StopSection:
        rows: list[Row] = [
            ("task", stop.task.ref),
            *self.list_stop_rows(stop),
            ("pin", format_coordinates(stop.lat, stop.lng)),
        ]
        attempts = [self.build_office_attempt(number, attempt) for number, attempt in enumerate(stop.attempts, 1)]
        title = self.translate("stop_title", number=stop.number, name=stop.display_name)
        return StopSection(title, get_recorded_status(stop), rows, attempts)

    def build_customer_section(self, stop: Stop, linked_stops: list[Stop]) -> StopSection:
        visible = [attempt for linked in linked_stops for attempt in linked.attempts if is_attempt_visible(attempt)]
        attempts = [self.build_customer_attempt(number, attempt) for number, attempt in enumerate(visible, 1)]
        rows = [*self.list_stop_rows(stop), ("driver", find_driver_first_name(stop.task) if stop.arrived_at else None)]
        return StopSection(stop.display_name or stop.address, get_recorded_status(stop), rows, attempts)

    def list_stop_rows(self, stop: Stop) -> list[Row]:
        bounds = {"window_from": stop.window_start, "window_until": stop.window_end}
        window = (self.translate(key, time=self.translator.format_time(at)) for key, at in bounds.items() if at)
        is_not_attempted = stop.close_reason == CloseReason.NOT_ATTEMPTED
        return [
            ("order_reference", stop.order_reference),
            ("customer", stop.customer.name if stop.customer else None),
            ("address", stop.address),
            ("delivery_date", dates.format_date(stop.task.delivery_date, "EEEE d MMMM y", self.translator.locale)),
            ("window", join_texts(window)),
            ("packages", join_texts(stop.expected_codes)),
            ("issue", self.translate("not_attempted") if is_not_attempted else None),
        ]

    def build_customer_attempt(self, number: int, attempt: Attempt) -> AttemptSection:
        receipt = find_visible_receipt(attempt)
        rows: list[Row] = [
            *self.list_time_rows(attempt),
            *self.list_receipt_rows(receipt),
            *self.list_issue_rows(attempt.feedback),
        ]
        return AttemptSection(self.get_title(number, attempt), str(attempt.outcome), rows, get_image_keys(receipt))

    def build_office_attempt(self, number: int, attempt: Attempt) -> AttemptSection:
        receipt, feedback, distance = attempt.receipt, attempt.feedback, attempt.arrival_distance_m
        rows: list[Row] = [
            ("recorded_by" if attempt.office_reason else "driver", attempt.actor.display_name),
            ("reason", attempt.office_reason),
            *self.list_time_rows(attempt),
            ("arrival_location", format_coordinates(attempt.arrival_lat, attempt.arrival_lng)),
            ("arrival_distance", None if distance is None else self.translate("distance", meters=round(distance))),
            ("flags", self.describe_flags(attempt)),
            ("scanned", join_texts(scan.matched_code or scan.code for scan in attempt.scans if scan.matched)),
            ("unexpected", join_texts(scan.code for scan in attempt.scans if not scan.matched)),
            *self.list_receipt_rows(receipt),
            *self.list_issue_rows(feedback),
            ("note", feedback.note if feedback else None),
        ]
        image_keys = get_image_keys(receipt) + (feedback.photo_keys if feedback else [])
        status = attempt.outcome or (StopStatus.ARRIVED if attempt.arrived_at else StopStatus.UNDERWAY)
        return AttemptSection(self.get_title(number, attempt), status, rows, image_keys)

    def get_title(self, number: int, attempt: Attempt) -> str:
        return self.translate("office_attempt" if attempt.office_reason else "attempt", number=number)

    def list_time_rows(self, attempt: Attempt) -> list[Row]:
        return [
            ("started_at", None if attempt.office_reason else self.format_instant(attempt.started_at)),
            ("arrived_at", self.format_instant(attempt.arrived_at)),
            ("ended_at", self.format_instant(attempt.ended_at)),
        ]

    def describe_flags(self, attempt: Attempt) -> str:
        keys = [f"flag.{flag}" for flag in attempt.arrival_flags]
        if attempt.conflict_status:
            keys.append(f"conflict.{attempt.conflict_status}")
        if attempt.is_corrected:
            keys.append("corrected")
        return join_texts((self.translate(key) for key in keys), " · ")

    def list_receipt_rows(self, receipt: Receipt | None) -> list[Row]:
        if receipt is None:
            return []
        mode: str | None
        if receipt.mode == ReceiptMode.CODE:
            mode = self.translate("code_verified" if receipt.code_verified else "code_unverified")
        else:
            mode = self.translate(f"mode.{receipt.mode}") if receipt.image_key else None
        return [
            ("receiver", receipt.receiver_name),
            ("receipt", mode),
            ("captured_at", self.format_instant(receipt.captured_at)),
            ("remark", receipt.remark),
        ]

    def list_issue_rows(self, feedback: Feedback | None) -> list[Row]:
        if feedback is None:
            return []
        return [
            ("issue", self.translate(f"category.{feedback.category}")),
            ("undelivered", join_texts(feedback.undelivered_codes)),
        ]
