"""Finds and orders a customer's deliveries."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, Integer, Numeric, Select, and_, case, cast, func, or_, select

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.database import db
from dropslip.deliveries.view import Delivery, build_deliveries
from dropslip.members.models import Member
from dropslip.search.conditions import build_id_condition
from dropslip.search.text import fold_word
from dropslip.tasks.models import ACTIVE_STOP_STATUSES, OPEN_TASK_STATUSES, Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.visibility import select_visible_stops

EARLIER_RANK = 4
RECENT_PERIOD = timedelta(days=14)


def find_current_stop(stop: Stop) -> Stop:
    """Follows a moved or rescheduled stop to its latest published copy."""
    current_stop = db.session.scalar(
        select(Stop)
        .join(Stop.task)
        .where(Stop.delivery_id == stop.delivery_id, Stop.customer_id == stop.customer_id)
        .where(Stop.is_current, Task.status != TaskStatus.DRAFT)
    )
    return current_stop or stop


def build_section_rank(today: date) -> ColumnElement[int]:
    """Ranks deliveries in progress first, then today's with overdue pending ones, then upcoming, then earlier ones."""
    is_pending = and_(
        Stop.status == StopStatus.PENDING, Stop.withdrawn_at.is_(None), Task.status.in_(OPEN_TASK_STATUSES)
    )
    return case(
        (Stop.status.in_(ACTIVE_STOP_STATUSES), 0),
        (Task.delivery_date > today, 3),
        (is_pending, 1),
        (Task.delivery_date == today, 2),
        else_=EARLIER_RANK,
    )


def select_deliveries(customer: Member, search: str) -> Select[Stop]:
    statement = select_visible_stops(customer).where(Stop.is_current)
    task_ids = select(Task.id).where(Task.company_id == customer.company_id).correlate(None)
    for word in map(fold_word, search.split()):
        has_task = build_id_condition(Stop.task_id, task_ids.where(Task.search_text.contains(word)))
        statement = statement.where(or_(Stop.search_text.contains(word), has_task))
    return statement


def list_deliveries(customer: Member, query: Body) -> Page[Delivery]:
    statement = select_deliveries(customer, query.get("search", ""))
    today = customer.company.get_today()
    section_rank = build_section_rank(today)
    days_from_today = func.abs(Task.delivery_date - today, type_=Integer)
    latest_completion_first = -func.coalesce(cast(func.extract("epoch", Stop.completed_at), Numeric), 0)
    sort_keys = [section_rank, days_from_today, latest_completion_first, Stop.sequence]
    # No index has this order. These rows sort before all others, so a page that they fill spares sorting the history.
    is_overdue = and_(Task.status.in_(OPEN_TASK_STATUSES), section_rank < EARLIER_RANK)
    is_recent = and_(
        Task.company_id == customer.company_id, or_(Task.delivery_date > today - RECENT_PERIOD, is_overdue)
    )
    page = fetch_page(statement.where(is_recent), sort_keys, query)
    if page.next_cursor is None:
        page = fetch_page(statement, sort_keys, query)
    return Page(build_deliveries(page.items), page.next_cursor)
