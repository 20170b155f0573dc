"""E-mails about a stop, to its recipient or else to its customer's contact address."""

from flask_mail import Message
from sqlalchemy import select

from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.deliveries.listing import find_current_stop
from dropslip.deliveries.view import Delivery, DeliveryStatus, build_delivery
from dropslip.localization.languages import Language
from dropslip.localization.translator import Translator
from dropslip.mail.models import EmailKind, OutgoingEmail
from dropslip.mail.rendering import render_message
from dropslip.members.models import Member
from dropslip.tasks.models import Stop, StopStatus
from dropslip.tracking import opt_outs, wording
from dropslip.tracking.links import get_link_state, issue_first_link

# After an outage or a late sync, the stop may have moved on. Its e-mail is then out of date, and is skipped.
STATUSES_BY_KIND = {
    EmailKind.STOP_UNDERWAY: (DeliveryStatus.UNDERWAY, DeliveryStatus.ARRIVED),
    EmailKind.STOP_DELIVERED: (DeliveryStatus.DELIVERED, DeliveryStatus.PARTIAL),
    EmailKind.STOP_FAILED: (DeliveryStatus.FAILED,),
}


def is_kind_enabled(company: Company, kind: EmailKind) -> bool:
    return {
        EmailKind.STOP_UNDERWAY: company.email_on_underway,
        EmailKind.STOP_DELIVERED: company.email_on_delivered,
        EmailKind.STOP_FAILED: company.email_on_failed,
    }[kind]


def find_recipient(stop: Stop) -> str | None:
    return stop.recipient_email or (stop.customer.email if stop.customer else None)


def queue_stop_email(kind: EmailKind, stop: Stop) -> None:
    if is_kind_enabled(db.session.get_one(Company, stop.company_id), kind) and find_recipient(stop):
        issue_first_link(stop)
        db.session.add(OutgoingEmail(kind=kind, stop_id=stop.id))


def find_language(company: Company, recipient: str) -> Language:
    statement = select(Member.language).where(Member.company_id == company.id, Member.email == recipient)
    return db.session.scalar(statement) or company.language


def list_detail_rows(delivery: Delivery, translator: Translator) -> list[tuple[str, str]]:
    """Returns pairs of a label and its value. The page lists the package codes."""
    translate, package_count = translator.translate, len(delivery.package_codes)
    detail_rows = [(translate("page.address"), delivery.address), (translate("stop.reference"), delivery.reference)]
    if package_count:
        detail_rows.append((translate("stop.contents"), translate("packages", count=package_count)))
    if delivery.final_attempt and delivery.final_attempt.undelivered_codes:
        detail_rows.append(
            (translate("status.failed"), translate("packages", count=len(delivery.final_attempt.undelivered_codes)))
        )
    if delivery.final_attempt and delivery.final_attempt.is_recorded_by_office:
        detail_rows.append((translate("receipt.remark"), translate("page.recorded_by_office")))
    return detail_rows


def build_stop_message(kind: EmailKind, stop: Stop) -> Message | None:
    """Returns None if the e-mail is no longer due."""
    recipient, delivery = find_recipient(stop), build_delivery(stop)
    if recipient is None or delivery.status not in STATUSES_BY_KIND[kind]:
        return None
    if not stop.is_current and find_current_stop(stop).status == StopStatus.DELIVERED:
        return None
    company = db.session.get_one(Company, stop.company_id)
    opt_out_key = opt_outs.build_opt_out_key(company.id, recipient)
    if opt_outs.is_opted_out(opt_out_key):
        return None
    translator = Translator(find_language(company, recipient), company.time_zone, company.phone_region)
    unsubscribe_url = opt_outs.build_unsubscribe_url(opt_out_key)
    return render_message(
        "stop",
        recipient,
        translator.translate(f"stop.subject.{delivery.status}", company=company.name, reference=delivery.reference),
        translator,
        headers={"List-Unsubscribe": f"<{unsubscribe_url}>", "List-Unsubscribe-Post": "List-Unsubscribe=One-Click"},
        brand=company.name,
        delivery=delivery,
        summary=wording.summarize_delivery(delivery, translator),
        detail_rows=list_detail_rows(delivery, translator),
        tracking_url=get_link_state(stop).url,
        unsubscribe_url=unsubscribe_url,
    )
