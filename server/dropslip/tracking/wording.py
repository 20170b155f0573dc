"""Puts a delivery into words, for the tracking page and the stop e-mails."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from dropslip.database import get_current_time
from dropslip.deliveries.attempts import DeliveryAttempt, DeliveryOutcome, DeliveryReceipt
from dropslip.deliveries.view import Delivery, DeliveryStatus
from dropslip.localization.translator import Translator
from dropslip.tasks.models import ReceiptMode

STALE_ETA_AGE = timedelta(minutes=10)
RELATIVE_DAY_KEYS = {0: "summary.today", 1: "summary.tomorrow"}


@dataclass(frozen=True)
class Summary:
    lead: str | None
    headline: str
    detail: str | None = None
    is_delayed: bool = False


@dataclass(frozen=True)
class Step:
    # Selects the icon and the colour.
    kind: str
    title: str
    at: datetime | None
    detail: str | None = None


def format_window(delivery: Delivery, translator: Translator) -> str | None:
    times = {"start": delivery.window_start, "end": delivery.window_end}
    bounds = {name: translator.format_time(value) for name, value in times.items() if value is not None}
    return translator.translate(f"window.{'_'.join(bounds)}", **bounds) if bounds else None


def format_receipt(receipt: DeliveryReceipt, translator: Translator) -> str:
    if not receipt.receiver_name:
        return translator.translate("receipt.title")
    key = "receipt.signed_by" if receipt.mode == ReceiptMode.SIGNATURE else "receipt.received_by"
    return translator.translate(key, name=receipt.receiver_name)


def format_issue(attempt: DeliveryAttempt, translator: Translator) -> str | None:
    if attempt.outcome == DeliveryOutcome.NOT_ATTEMPTED:
        return translator.translate("issue.not_attempted")
    return translator.translate(f"issue.{attempt.issue_category}") if attempt.issue_category else None


def format_attempt(attempt: DeliveryAttempt, translator: Translator) -> str | None:
    """Says who received the packages, or else why nobody did."""
    return format_receipt(attempt.receipt, translator) if attempt.receipt else format_issue(attempt, translator)


def summarize_underway(delivery: Delivery, translator: Translator) -> Summary:
    translate, now = translator.translate, get_current_time()
    name = delivery.driver_first_name or translate("driver")
    lead = translate("summary.driver_underway", name=name)
    if delivery.eta is None or delivery.eta_updated_at is None:
        return Summary(None, lead, format_window(delivery, translator))
    updated = translate("summary.updated", time=translator.format_time(min(delivery.eta_updated_at, now)))
    if now - delivery.eta_updated_at > STALE_ETA_AGE:
        return Summary(None, lead, updated)
    if delivery.eta < now:
        return Summary(lead, translate("summary.running_late"), updated)
    return Summary(lead, translate("summary.arriving", time=translator.format_time(delivery.eta)), updated)


def summarize_scheduled(delivery: Delivery, translator: Translator) -> Summary:
    translate, now = translator.translate, get_current_time()
    date_text = translator.format_date(delivery.delivery_date)
    days_ahead = (delivery.delivery_date - now.astimezone(ZoneInfo(translator.time_zone)).date()).days
    not_before = None
    if delivery.eta and delivery.eta > now:
        not_before = translate("summary.not_before", time=translator.format_time(delivery.eta))
    if days_ahead < 0:
        was_due = translate("summary.was_due", date=date_text)
        return Summary(was_due, translate("status.delayed"), not_before, is_delayed=True)
    lead = translate("summary.next_attempt" if delivery.earlier_attempts else "summary.scheduled")
    headline = translate(RELATIVE_DAY_KEYS[days_ahead]) if days_ahead in RELATIVE_DAY_KEYS else date_text
    details = [format_window(delivery, translator), not_before]
    return Summary(lead, headline, " · ".join(filter(None, details)) or None)


def summarize_delivery(delivery: Delivery, translator: Translator) -> Summary:
    translate = translator.translate
    if delivery.status == DeliveryStatus.SCHEDULED:
        return summarize_scheduled(delivery, translator)
    if delivery.status == DeliveryStatus.UNDERWAY:
        return summarize_underway(delivery, translator)
    if delivery.status == DeliveryStatus.ARRIVED:
        name = delivery.driver_first_name or translate("driver")
        return Summary(None, translate("summary.driver_arrived", name=name))
    if delivery.completed_at is None:
        lead = translator.format_date(delivery.delivery_date)
        return Summary(lead, translate("status.cancelled"), translate("summary.cancelled"))
    detail = format_attempt(delivery.final_attempt, translator) if delivery.final_attempt else None
    return Summary(translator.format_date_time(delivery.completed_at), translate(f"status.{delivery.status}"), detail)


def list_steps(delivery: Delivery, translator: Translator) -> list[Step]:
    """Newest first. The steps that are still to come have no time."""
    outcome = DeliveryStatus.DELIVERED if delivery.is_open else delivery.status
    times = {
        outcome.value: delivery.completed_at,
        "arrived": delivery.arrived_at,
        "underway": delivery.underway_at,
        "confirmed": delivery.confirmed_at,
    }
    return [
        Step(kind, translator.translate(f"status.{kind}"), at) for kind, at in times.items() if at or delivery.is_open
    ]


def list_earlier_steps(delivery: Delivery, translator: Translator) -> list[Step]:
    steps = []
    for attempt in reversed(delivery.earlier_attempts):
        kind = attempt.outcome.value if attempt.outcome in ("delivered", "partial") else "failed"
        title = translator.translate(f"status.{kind}")
        steps.append(Step(kind, title, attempt.ended_at, format_attempt(attempt, translator)))
    return steps
