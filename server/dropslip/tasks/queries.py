"""The office's and the drivers' task lists."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Text, case, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import joinedload, selectinload, with_expression

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.database import db
from dropslip.errors import require_found
from dropslip.members.models import Member
from dropslip.tasks.expressions import IS_HANDED_OVER, build_is_on_time, build_last_seen_at
from dropslip.tasks.models import FINISHED_STOP_STATUSES, IS_COUNTED_STOP, Stop, Task, TaskStatus
from dropslip.tasks.validation import get_company_member
from dropslip.tasks.visibility import build_task_visibility, select_visible_tasks

ENDED_STATUSES = (TaskStatus.COMPLETED, TaskStatus.CANCELLED)
# Within a date, the most urgent statuses come first.
STATUS_ORDER = (
    TaskStatus.IN_PROGRESS,
    TaskStatus.DECLINED,
    TaskStatus.ASSIGNED,
    TaskStatus.ACCEPTED,
    TaskStatus.DRAFT,
    *ENDED_STATUSES,
)


def build_task_filters(member: Member, query: Body) -> list[ColumnElement[bool]]:
    if "driver_id" in query:
        get_company_member(member, query["driver_id"])
    filters = [getattr(Task, name) == query[name] for name in ("delivery_date", "status", "driver_id") if name in query]
    if "is_ended" in query:
        filters.append(Task.status.in_(ENDED_STATUSES) if query["is_ended"] else Task.status.not_in(ENDED_STATUSES))
    return [build_task_visibility(member), *filters]


def select_task_summaries(*conditions: ColumnElement[bool]) -> Select[Task]:
    """Loads what TaskSummarySchema reads."""
    stop_statuses = (
        select(func.array_agg(aggregate_order_by(cast(Stop.status, Text), Stop.sort_index)))
        .where(Stop.task_id == Task.id, IS_COUNTED_STOP)
        .correlate(Task)
        .scalar_subquery()
    )
    last_seen_at = case((Task.status == TaskStatus.IN_PROGRESS, build_last_seen_at()))
    return (
        select(Task)
        .where(*conditions)
        .options(
            selectinload(Task.driver),
            with_expression(Task.stop_statuses, func.coalesce(stop_statuses, [])),
            with_expression(Task.last_seen_at, last_seen_at),
        )
    )


def fetch_task_page(member: Member, query: Body) -> Page[Task]:
    status_rank = case({status: -index for index, status in enumerate(STATUS_ORDER)}, value=Task.status)
    statement = select_task_summaries(*build_task_filters(member, query))
    return fetch_page(statement, [Task.delivery_date, status_rank, Task.ref], query, descending=True)


def count_tasks(member: Member, query: Body) -> dict[str, Any]:
    filters = build_task_filters(member, query)
    task_counts = dict(
        db.session.execute(select(Task.status, func.count()).where(*filters).group_by(Task.status)).all()
    )
    stop_count, finished_count, handed_over_count, on_time_count, driver_count = db.session.execute(
        select(
            func.count(),
            func.count().filter(Stop.status.in_(FINISHED_STOP_STATUSES)),
            func.count().filter(IS_HANDED_OVER),
            func.count().filter(build_is_on_time(member.company.time_zone)),
            func.count(Task.driver_id.distinct()).filter(Task.status == TaskStatus.IN_PROGRESS),
        )
        .join_from(Task, Task.stops)
        .where(*filters, IS_COUNTED_STOP, Task.status.not_in([TaskStatus.DRAFT, TaskStatus.CANCELLED]))
    ).one()
    return {
        "status_counts": [{"status": status, "task_count": task_counts.get(status, 0)} for status in STATUS_ORDER],
        "has_any_task": db.session.scalar(select(select_visible_tasks(member).exists())),
        "stop_count": stop_count,
        "finished_stop_count": finished_count,
        "active_driver_count": driver_count,
        "on_time_rate": on_time_count / handed_over_count if handed_over_count else None,
    }


def load_task(member: Member, task_id: UUID) -> Task:
    """Loads what TaskSchema reads, also over a task that this request changed."""
    statement = (
        select_visible_tasks(member)
        .where(Task.id == task_id)
        .options(
            joinedload(Task.driver),
            selectinload(Task.stops).options(joinedload(Stop.customer), selectinload(Stop.open_conflicts)),
        )
        .execution_options(populate_existing=True)
    )
    return require_found(db.session.scalar(statement), "task_id", task_id)
