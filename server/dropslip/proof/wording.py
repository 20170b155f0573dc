"""The texts and rows that the office's copy and the customer's copy share."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from babel import dates

from dropslip.deliveries.attempts import DeliveryReceipt
from dropslip.events.models import Receipt
from dropslip.localization.translator import Translator
from dropslip.proof.document import Row
from dropslip.tasks.models import FeedbackCategory, ReceiptMode


def join_texts(texts: Iterable[str | None], separator: str = ", ") -> str:
    return separator.join(dict.fromkeys(text for text in texts if text))


def list_image_keys(receipt: Receipt | DeliveryReceipt | None) -> list[str]:
    return [receipt.image_key] if receipt and receipt.image_key else []


@dataclass(frozen=True)
class ProofWording:
    translator: Translator

    def translate(self, key: str, **values: object) -> str:
        return self.translator.translate(f"proof.{key}", **values)

    def format_instant(self, instant: datetime | None) -> str | None:
        """Carries the year and the offset, which a reader needs long after and around a clock change."""
        if instant is None:
            return None
        local_time = instant.astimezone(ZoneInfo(self.translator.time_zone))
        date_text = dates.format_skeleton("yMMMd", local_time.date(), locale=self.translator.locale)
        offset = dates.format_datetime(local_time, "xxx", locale=self.translator.locale)
        return f"{date_text}, {self.translator.format_time(local_time)} (UTC{offset})"

    def format_attempt_title(self, number: int, is_recorded_by_office: bool) -> str:
        return self.translate("office_attempt" if is_recorded_by_office else "attempt", number=number)

    def list_schedule_rows(self, delivery_date: date, window_start: time | None, window_end: time | None) -> list[Row]:
        bounds = {"window_from": window_start, "window_until": window_end}
        window = (self.translate(key, time=self.translator.format_time(at)) for key, at in bounds.items() if at)
        return [
            ("delivery_date", dates.format_date(delivery_date, "full", self.translator.locale)),
            ("window", join_texts(window)),
        ]

    def list_time_rows(
        self, started_at: datetime | None, arrived_at: datetime | None, ended_at: datetime | None
    ) -> list[Row]:
        return [
            ("started_at", self.format_instant(started_at)),
            ("arrived_at", self.format_instant(arrived_at)),
            ("ended_at", self.format_instant(ended_at)),
        ]

    def list_receipt_rows(self, receipt: Receipt | DeliveryReceipt | None) -> list[Row]:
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

    def list_issue_rows(self, category: FeedbackCategory | None, undelivered_codes: list[str]) -> list[Row]:
        if category is None:
            return []
        return [("issue", self.translate(f"category.{category}")), ("undelivered", join_texts(undelivered_codes))]
