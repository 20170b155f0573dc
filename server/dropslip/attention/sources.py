"""One query per kind of item. An item leaves the list as soon as its query no longer finds it."""

from datetime import timedelta
from typing import Any

from sqlalchemy import (
    DateTime,
    Select,
    SQLColumnExpression,
    Subquery,
    Text,
    Uuid,
    cast,
    func,
    literal,
    null,
    or_,
    select,
    union_all,
)
from sqlalchemy.orm import aliased

from dropslip.attention.models import AttentionKind
from dropslip.companies.models import Company
from dropslip.database import get_current_time
from dropslip.events.models import Attempt, ConflictStatus, EventFlag, Receipt
from dropslip.members.models import Member, Role
from dropslip.tasks.expressions import build_deadline, build_last_seen_at
from dropslip.tasks.models import IS_COUNTED_STOP, WORKABLE_TASK_STATUSES, Stop, StopStatus, Task, TaskStatus

ItemSelect = Select[*tuple[Any, ...]]

SILENCE_THRESHOLD = timedelta(minutes=10)
OUTCOME_RETENTION = timedelta(days=14)


def select_items(
    kind: AttentionKind, *key_parts: Any, at: Any, stop_id: Any = None, attempt_id: Any = None
) -> ItemSelect:
    """`key_parts` identify one occurrence, so that a dismissed item returns if its cause happens again."""
    return select(
        literal(list(AttentionKind).index(kind)).label("rank"),
        literal(kind.value).label("kind"),
        func.concat_ws(":", kind.value, *key_parts, type_=Text).label("key"),
        cast(at, DateTime(timezone=True)).label("at"),
        Task.id.label("task_id"),
        cast(null() if stop_id is None else stop_id, Uuid).label("stop_id"),
        cast(null() if attempt_id is None else attempt_id, Text).label("attempt_id"),
    ).select_from(Task)


def select_task_items(company: Company) -> list[ItemSelect]:
    today = company.get_today()
    driver = aliased(Member)
    return [
        select_items(AttentionKind.NO_ACTIVE_DRIVER, Task.id, Task.driver_id, at=Task.updated_at)
        .join(driver, Task.driver)
        .where(Task.status.in_(WORKABLE_TASK_STATUSES), or_(~driver.active, driver.role != Role.DRIVER)),
        select_items(AttentionKind.DECLINED, Task.id, Task.version, at=Task.updated_at).where(
            Task.status == TaskStatus.DECLINED
        ),
        select_items(AttentionKind.NOT_ACCEPTED, Task.id, Task.driver_id, Task.delivery_date, at=Task.updated_at).where(
            Task.status == TaskStatus.ASSIGNED, Task.delivery_date <= today
        ),
        select_items(AttentionKind.OVERDUE_TASK, Task.id, Task.delivery_date, at=Task.updated_at).where(
            Task.status.in_([TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS]), Task.delivery_date < today
        ),
    ]


def select_timed_items(company: Company) -> list[ItemSelect]:
    """The items that the passing of time causes."""
    now, deadline, last_seen_at = get_current_time(), build_deadline(company.time_zone), build_last_seen_at()
    return [
        select_items(AttentionKind.SILENT_DRIVER, Task.id, func.extract("epoch", last_seen_at), at=last_seen_at).where(
            Task.status == TaskStatus.IN_PROGRESS, last_seen_at <= now - SILENCE_THRESHOLD
        ),
        select_items(
            AttentionKind.LATE_STOP, Stop.id, Task.delivery_date, Stop.window_end, at=deadline, stop_id=Stop.id
        )
        .join(Task.stops)
        .where(
            Task.status.in_(WORKABLE_TASK_STATUSES),
            Task.delivery_date <= company.get_today(),
            IS_COUNTED_STOP,
            Stop.status.in_([StopStatus.PENDING, StopStatus.UNDERWAY]),
            Stop.window_end.is_not(None),
            func.greatest(Stop.eta, now) > deadline,
        ),
    ]


def select_stop_items(company: Company) -> list[ItemSelect]:
    def select_recent(kind: AttentionKind, at: Any, *conditions: SQLColumnExpression[bool]) -> ItemSelect:
        return (
            select_items(kind, Stop.id, Stop.attempt_id, at=at, stop_id=Stop.id, attempt_id=Stop.attempt_id)
            .join(Task.stops)
            .where(Stop.company_id == company.id, at > get_current_time() - OUTCOME_RETENTION, *conditions)
        )

    latest_code_verified = (
        select(Receipt.code_verified)
        .where(Receipt.attempt_id == Stop.attempt_id)
        .order_by(Receipt.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )
    is_far_arrival = Attempt.arrival_flags.contains([EventFlag.FAR_FROM_STOP])
    is_pin_at_arrival = (Stop.lat == Attempt.arrival_lat) & (Stop.lng == Attempt.arrival_lng)
    return [
        select_items(
            AttentionKind.SYNC_CONFLICT, Attempt.id, at=Attempt.started_at, stop_id=Stop.id, attempt_id=Attempt.id
        )
        .join(Task.stops)
        .join(Stop.attempts)
        .where(Attempt.conflict_status == ConflictStatus.OPEN),
        select_recent(AttentionKind.FAILED_STOP, Stop.completed_at, Stop.status == StopStatus.FAILED, Stop.is_current),
        select_recent(
            AttentionKind.PARTIAL_STOP, Stop.completed_at, Stop.status == StopStatus.PARTIAL, Stop.is_current
        ),
        select_recent(
            AttentionKind.CODE_MISMATCH, Stop.arrived_at, Stop.code_mismatch_count > 0, latest_code_verified.is_(False)
        ),
        select_recent(
            AttentionKind.FLAGGED_ARRIVAL,
            Stop.arrived_at,
            or_(Attempt.arrival_flags.contains([EventFlag.NO_LOCATION]), is_far_arrival & ~is_pin_at_arrival),
            # Implied by the rest, but needed for the query to start from ix_attempts_flagged_arrivals.
            func.cardinality(Attempt.arrival_flags) > 0,
            Attempt.arrived_at > get_current_time() - OUTCOME_RETENTION,
            Attempt.stop_id == Stop.id,
        ).join(Stop.attempt),
    ]


def combine_items(company: Company, statements: list[ItemSelect]) -> Subquery:
    return union_all(*(statement.where(Task.company_id == company.id) for statement in statements)).subquery("items")


def select_all_items(company: Company) -> Subquery:
    return combine_items(company, select_task_items(company) + select_timed_items(company) + select_stop_items(company))
