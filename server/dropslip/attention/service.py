"""The office's list of things that need action."""

from typing import Any

from sqlalchemy import ColumnElement, Subquery, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Bundle, joinedload, selectinload

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.attention.models import AttentionKind, AttentionMark
from dropslip.attention.sources import select_all_items
from dropslip.database import db, get_current_time
from dropslip.errors import ErrorCode, build_field_error, require_found
from dropslip.events.models import Attempt
from dropslip.members.models import Member
from dropslip.realtime.changes import get_office_room, publish_change
from dropslip.tasks.models import Stop, Task


def build_is_not_dismissed(member: Member, items: Subquery) -> ColumnElement[bool]:
    return ~exists().where(
        AttentionMark.company_id == member.company_id,
        AttentionMark.key == items.c.key,
        AttentionMark.dismissed_at.is_not(None),
    )


def count_items(member: Member) -> int:
    items = select_all_items(member.company)
    return db.session.scalars(
        select(func.count()).select_from(items).where(build_is_not_dismissed(member, items))
    ).one()


def fetch_item_page(member: Member, query: Body) -> Page[dict[str, Any]]:
    """Orders the items by kind, and the newest first within a kind."""
    items = select_all_items(member.company)
    statement = select(Bundle[Any]("item", *items.c)).where(build_is_not_dismissed(member, items))
    page = fetch_page(statement, [-items.c.rank, items.c.at, items.c.key], query, descending=True)
    tasks = load_by_id(Task, {row.task_id for row in page.items}, joinedload(Task.driver))
    stop_ids = {row.stop_id for row in page.items}
    stops = load_by_id(Stop, stop_ids, joinedload(Stop.customer), selectinload(Stop.open_conflicts))
    attempts = load_by_id(Attempt, {row.attempt_id for row in page.items}, joinedload(Attempt.actor))
    page.items = [
        row._asdict()
        | {"task": tasks[row.task_id], "stop": stops.get(row.stop_id), "attempt": attempts.get(row.attempt_id)}
        for row in page.items
    ]
    return page


def load_by_id(model: Any, ids: set[Any], *options: Any) -> dict[Any, Any]:
    return {
        record.id: record for record in db.session.scalars(select(model).where(model.id.in_(ids)).options(*options))
    }


def dismiss_item(member: Member, key: str) -> None:
    items = select_all_items(member.company)
    kind = require_found(db.session.scalar(select(items.c.kind).where(items.c.key == key)), "key", key)
    if kind == AttentionKind.SYNC_CONFLICT:
        raise build_field_error(ErrorCode.INVALID_REQUEST, "key", "Dismiss a conflict at /office/conflicts/dismiss.")
    dismissal = {"dismissed_at": get_current_time()}
    db.session.execute(
        insert(AttentionMark)
        .values(company_id=member.company_id, key=key, **dismissal)
        .on_conflict_do_update(index_elements=[AttentionMark.company_id, AttentionMark.key], set_=dismissal)
    )
    publish_change(get_office_room(member.company_id), ["attention"])
