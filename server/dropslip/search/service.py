"""Finds stops and tasks across all dates."""

from sqlalchemy import and_, false, or_, select

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.errors import require_found
from dropslip.members.models import Member
from dropslip.office.stop_detail import select_stops_with_tasks
from dropslip.search.conditions import build_id_condition, build_term_condition
from dropslip.search.text import split_query
from dropslip.tasks.models import Stop, Task
from dropslip.tasks.queries import select_task_summaries
from dropslip.tasks.visibility import build_task_visibility


def search_stops(member: Member, query: Body) -> Page[Stop]:
    """Lists the stops in which, or in whose customer, every term occurs; the newest first."""
    statement = select_stops_with_tasks(member)
    customer_ids = select(Customer.id).where(Customer.company_id == member.company_id)
    if customer_id := query.get("customer_id"):
        require_found(db.session.scalar(customer_ids.where(Customer.id == customer_id)), "customer_id", customer_id)
        statement = statement.where(Stop.customer_id == customer_id)
    terms = split_query(query.get("q", ""))
    if query.get("q") and not terms:
        statement = statement.where(false())
    for term in terms:
        matching_ids = customer_ids.where(build_term_condition(Customer.search_text, term))
        has_customer = build_id_condition(Stop.customer_id, matching_ids, Stop.customer_id.in_(matching_ids))
        statement = statement.where(or_(build_term_condition(Stop.search_text, term), has_customer))
    return fetch_page(statement, [Stop.sequence], query, descending=True)


def search_tasks(member: Member, query: Body) -> Page[Task]:
    conditions = [build_term_condition(Task.search_text, term) for term in split_query(query["q"])]
    statement = select_task_summaries(build_task_visibility(member), and_(*conditions) if conditions else false())
    return fetch_page(statement, [Task.delivery_date, Task.ref], query, descending=True)
