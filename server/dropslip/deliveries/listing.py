"""Finds and orders a customer's deliveries."""

from datetime import date, timedelta
from typing import Any

from sqlalchemy import ColumnElement, Integer, Numeric, Select, SQLColumnExpression, and_, case, cast, func, or_, select

from dropslip.api.fields import Body
from dropslip.api.pagination import MAX_PAGE_SIZE, Page, fetch_page
from dropslip.database import db
from dropslip.deliveries.view import Delivery, build_deliveries
from dropslip.members.models import Member
from dropslip.search.conditions import build_id_condition, build_term_condition
from dropslip.search.text import fold_word
from dropslip.tasks.models import ACTIVE_STOP_STATUSES, OPEN_TASK_STATUSES, Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.visibility import select_visible_stops

EARLIER_RANK = 4
RECENT_DAY_COUNTS = (14, 60, 365)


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
        is_matching_task = build_term_condition(Task.search_text, word)
        has_task = build_id_condition(Stop.task_id, task_ids.where(is_matching_task), is_matching_task)
        statement = statement.where(or_(build_term_condition(Stop.search_text, word), has_task))
    return statement


def build_sort_keys(today: date) -> list[SQLColumnExpression[Any]]:
    days_from_today = func.abs(Task.delivery_date - today, type_=Integer)
    latest_completion_first = -func.coalesce(cast(func.extract("epoch", Stop.completed_at), Numeric), 0)
    return [build_section_rank(today), days_from_today, latest_completion_first, Stop.sequence]


def fetch_stop_page(customer: Member, query: Body) -> Page[Stop]:
    """No index has the list's order, so it sorts the fewest rows that are sure to hold the page."""
    statement = select_deliveries(customer, query.get("search", ""))
    today = customer.company.get_today()
    sort_keys = build_sort_keys(today)
    page_size = query.get("limit", MAX_PAGE_SIZE)
    stop_ids = db.session.scalars(statement.with_only_columns(Stop.id).limit(page_size + 1)).all()
    if len(stop_ids) <= page_size:
        return fetch_page(select_visible_stops(customer).where(Stop.id.in_(stop_ids)), sort_keys, query)
    is_overdue = and_(Task.status.in_(OPEN_TASK_STATUSES), build_section_rank(today) < EARLIER_RANK)
    for day_count in RECENT_DAY_COUNTS:
        # These rows sort before all others.
        is_recent = or_(Task.delivery_date > today - timedelta(days=day_count), is_overdue)
        page = fetch_page(statement.where(Task.company_id == customer.company_id, is_recent), sort_keys, query)
        if page.next_cursor is not None:
            return page
    return fetch_page(statement, sort_keys, query)


def list_deliveries(customer: Member, query: Body) -> Page[Delivery]:
    page = fetch_stop_page(customer, query)
    return Page(build_deliveries(page.items), page.next_cursor)
