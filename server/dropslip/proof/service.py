"""Selects the stops of a proof of delivery."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from dropslip.database import db
from dropslip.deliveries.listing import find_current_stop
from dropslip.deliveries.view import build_delivery
from dropslip.events.models import Attempt
from dropslip.localization.translator import Translator
from dropslip.members.models import Member
from dropslip.proof.customer_copy import build_customer_section
from dropslip.proof.document import ProofDocument
from dropslip.proof.office_copy import build_office_section
from dropslip.proof.wording import ProofWording
from dropslip.tasks.models import Stop
from dropslip.tasks.visibility import get_visible_stop, get_visible_task, select_visible_stops


def load_stops(member: Member, condition: ColumnElement[bool]) -> list[Stop]:
    attempts = selectinload(Stop.attempts).options(
        joinedload(Attempt.actor),
        selectinload(Attempt.receipts),
        selectinload(Attempt.feedback_reports),
        selectinload(Attempt.scans),
    )
    statement = select_visible_stops(member).where(condition).order_by(Stop.sequence)
    return list(db.session.scalars(statement.options(contains_eager(Stop.task), joinedload(Stop.customer), attempts)))


def build_stop_document(member: Member, stop_id: UUID, translator: Translator) -> ProofDocument:
    """Covers the whole delivery: the stop and its moved or rescheduled copies."""
    current_stop, wording = find_current_stop(get_visible_stop(member, stop_id)), ProofWording(translator)
    if member.customer:
        sections = [build_customer_section(wording, build_delivery(current_stop), member.customer.name)]
    else:
        stops = load_stops(member, Stop.delivery_id == current_stop.delivery_id)
        sections = [build_office_section(wording, stop) for stop in stops]
    return ProofDocument(member.company.name, current_stop.order_reference or current_stop.address, sections)


def build_task_document(member: Member, task_id: UUID, translator: Translator) -> ProofDocument:
    task = get_visible_task(member, task_id)
    stops = sorted(load_stops(member, Stop.task_id == task.id), key=lambda stop: stop.number)
    wording = ProofWording(translator)
    sections = [build_office_section(wording, stop) for stop in stops if stop.attempts or not stop.withdrawn_at]
    return ProofDocument(member.company.name, wording.translate("task_title", ref=task.ref), sections)
