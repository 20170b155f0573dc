"""Selects the stops of a proof of delivery."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from dropslip.database import db
from dropslip.events.models import Attempt
from dropslip.localization.translator import Translator
from dropslip.members.models import Member, Role
from dropslip.proof.document import ProofDocument
from dropslip.proof.sections import SectionBuilder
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
    stops = load_stops(member, Stop.delivery_id == get_visible_stop(member, stop_id).delivery_id)
    (current_stop,) = (stop for stop in stops if stop.is_current)
    builder = SectionBuilder(translator)
    if member.role == Role.CUSTOMER:
        sections = [builder.build_customer_section(current_stop, stops)]
    else:
        sections = [builder.build_office_section(stop) for stop in stops]
    return ProofDocument(member.company.name, current_stop.order_reference or current_stop.address, sections)


def build_task_document(member: Member, task_id: UUID, translator: Translator) -> ProofDocument:
    task = get_visible_task(member, task_id)
    stops = sorted(load_stops(member, Stop.task_id == task.id), key=lambda stop: stop.number)
    builder = SectionBuilder(translator)
    sections = [builder.build_office_section(stop) for stop in stops if stop.attempts or not stop.withdrawn_at]
    return ProofDocument(member.company.name, builder.translate("task_title", ref=task.ref), sections)
