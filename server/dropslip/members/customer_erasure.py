"""Erases a customer member's name and e-mail from the records of their own deliveries, where others typed them."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, exists, select, update

from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.events.models import Attempt, Feedback, Receipt, TaskEvent
from dropslip.members.models import Member
from dropslip.members.name_replacement import replace_name
from dropslip.realtime.changes import get_company_room, publish_change
from dropslip.tasks.models import Stop

STOP_TEXT_COLUMNS = (Stop.recipient_name, Stop.notes)
PROOF_TEXT_COLUMNS = (Receipt.receiver_name, Receipt.remark, Feedback.note, Attempt.office_reason)
EVENT_DETAIL_KEYS = ("receiver_name", "reason")


def erase_customer_details(member: Member, customer: Customer, former_name: str) -> None:
    erase_from_customer(member, customer, former_name)
    is_own_stop = Stop.customer_id == customer.id
    db.session.execute(
        update(Stop).where(is_own_stop, Stop.recipient_email == member.email).values(recipient_email=None)
    )
    name, stop_ids = member.display_name, select(Stop.id).where(is_own_stop)
    for column in STOP_TEXT_COLUMNS:
        for stop, text in list_replacements(Stop, column, is_own_stop, name, former_name):
            setattr(stop, column.key, text)
            stop.update_lookup_keys()
    for column in PROOF_TEXT_COLUMNS:
        model: Any = column.class_
        for record, text in list_replacements(model, column, model.stop_id.in_(stop_ids), name, former_name):
            setattr(record, column.key, text)
    # The task's id lets the query use the timeline's index.
    is_own_event = TaskEvent.task_id.in_(select(Stop.task_id).where(is_own_stop)) & TaskEvent.stop_id.in_(stop_ids)
    for key in EVENT_DETAIL_KEYS:
        for event, text in list_replacements(TaskEvent, TaskEvent.details[key].astext, is_own_event, name, former_name):
            event.details = event.details | {key: text}
    publish_change(get_company_room(member.company_id), ["customers", "tasks", "deliveries"])


def erase_from_customer(member: Member, customer: Customer, former_name: str) -> None:
    """A record that other members share is a business or a household, and keeps its name."""
    if customer.email == member.email:
        customer.email = None
    is_shared = exists().where(Member.customer_id == customer.id, Member.id != member.id, Member.email.is_not(None))
    if not db.session.scalar(select(is_shared)):
        customer.name = replace_name(customer.name, member.display_name, former_name)


def list_replacements(
    model: Any, column: SQLColumnExpression[Any], condition: ColumnElement[bool], name: str, former_name: str
) -> list[tuple[Any, str]]:
    """Returns each record whose `column` holds `name`, with its new text. A shipper's other records are not loaded."""
    texts = db.session.scalars(select(column).where(condition, column.is_not(None)).distinct())
    new_texts = {text: new_text for text in texts if (new_text := replace_name(text, name, former_name)) != text}
    rows = db.session.execute(select(model, column).where(condition, column.in_(new_texts)))
    return [(record, new_texts[text]) for record, text in rows]
