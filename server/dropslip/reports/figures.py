"""Delivery figures for a date range. docs/reports.md defines each one."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Float, Label, Select, and_, case, cast, exists, func, or_, select, tuple_
from sqlalchemy.orm import aliased

from dropslip.api.fields import Body
from dropslip.database import db
from dropslip.events.models import Attempt
from dropslip.members.models import Member
from dropslip.tasks.expressions import IS_HANDED_OVER, build_is_on_time
from dropslip.tasks.models import FINISHED_STOP_STATUSES, CloseReason, Stop, StopStatus, Task, TaskStatus
from dropslip.tasks.visibility import select_visible_stops

IS_FINISHED = Stop.status.in_(FINISHED_STOP_STATUSES)


def select_range_stops(member: Member, query: Body) -> Select[Stop]:
    """The published stops of the range. A moved stop is represented by its copy."""
    return select_visible_stops(member).where(
        Task.delivery_date.between(query["start_date"], query["end_date"]),
        Task.status != TaskStatus.DRAFT,
        Stop.close_reason.is_distinct_from(CloseReason.MOVED),
    )


def build_driver_id() -> ColumnElement[UUID]:
    """`Stop.driver` in SQL. Only in a task that was reassigned can it differ from the task's driver."""
    actor_id = select(Attempt.actor_id).where(Attempt.id == Stop.attempt_id, ~Stop.is_recorded_by_office)
    was_reassigned = func.cardinality(Task.former_driver_ids) > 0
    return func.coalesce(case((was_reassigned, actor_id.correlate(Stop).scalar_subquery())), Task.driver_id)


def build_rate(numerator: ColumnElement[bool], denominator: ColumnElement[bool]) -> ColumnElement[Any]:
    numerator_count = cast(func.count().filter(numerator, denominator), Float)
    return numerator_count / func.nullif(func.count().filter(denominator), 0, type_=Float)


def build_figure_columns(time_zone: str) -> list[Label[Any]]:
    earlier = aliased(Stop)
    is_redelivery = exists().where(
        earlier.delivery_id == Stop.delivery_id,
        earlier.sequence < Stop.sequence,
        earlier.status.in_(FINISHED_STOP_STATUSES),
        earlier.close_reason.is_distinct_from(CloseReason.MOVED),
    )
    is_delivered = Stop.status == StopStatus.DELIVERED
    on_site_seconds = case(
        (Stop.completed_at >= Stop.arrived_at, func.extract("epoch", Stop.completed_at - Stop.arrived_at))
    )
    return [
        func.count().filter(is_delivered).label("delivered_count"),
        func.count().filter(Stop.status == StopStatus.PARTIAL).label("partial_count"),
        func.count().filter(Stop.status == StopStatus.FAILED).label("failed_count"),
        func.count().filter(~IS_FINISHED).label("open_count"),
        build_rate(is_delivered, IS_FINISHED).label("delivered_rate"),
        build_rate(is_delivered & (Stop.attempt_count <= 1), IS_FINISHED & ~is_redelivery).label("first_attempt_rate"),
        build_rate(build_is_on_time(time_zone), IS_HANDED_OVER).label("on_time_rate"),
        func.percentile_cont(0.5).within_group(on_site_seconds).label("median_on_site_seconds"),
    ]


def build_report(member: Member, query: Body) -> dict[str, Any]:
    is_still_planned = and_(Stop.withdrawn_at.is_(None), Task.status != TaskStatus.CANCELLED)
    stops = select_range_stops(member, query).where(or_(IS_FINISHED, is_still_planned))
    figure_columns = build_figure_columns(member.company.time_zone)
    driver_id = build_driver_id()
    statement = stops.with_only_columns(Task.delivery_date.label("date"), driver_id.label("driver_id"), *figure_columns)
    groups = func.grouping_sets(tuple_(), tuple_(Task.delivery_date), tuple_(driver_id))
    rows = db.session.execute(statement.group_by(groups).order_by(Task.delivery_date)).mappings().all()
    return {
        "totals": next(row for row in rows if row["date"] is None and row["driver_id"] is None),
        "days": [row for row in rows if row["date"]],
        "drivers": attach_drivers([dict(row) for row in rows if row["driver_id"]]),
        "failure_reasons": count_failure_reasons(stops),
    }


def attach_drivers(rows: list[dict[str, Any]]) -> list[dict[str, Any]]:
    members = db.session.scalars(select(Member).where(Member.id.in_([row["driver_id"] for row in rows])))
    drivers = {member.id: member for member in members}
    rows = [row | {"driver": drivers[row["driver_id"]]} for row in rows]
    return sorted(rows, key=lambda row: (-row["delivered_count"], row["driver"].display_name))


def count_failure_reasons(stops: Select[Stop]) -> list[Any]:
    statement = (
        stops.with_only_columns(Stop.issue_category.label("category"), func.count().label("stop_count"))
        .where(Stop.status.in_([StopStatus.FAILED, StopStatus.PARTIAL]))
        .group_by(Stop.issue_category)
        .order_by(func.count().desc(), Stop.issue_category)
    )
    return list(db.session.execute(statement).mappings())
