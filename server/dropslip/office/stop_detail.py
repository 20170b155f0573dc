from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager, joinedload, selectinload

from dropslip.database import db
from dropslip.events.models import Attempt
from dropslip.members.models import Member
from dropslip.tasks.models import Stop, Task
from dropslip.tasks.visibility import get_visible_stop, select_visible_stops


def select_stops_with_tasks(member: Member) -> Select[Stop]:
    """Loads what StopWithTaskSchema reads."""
    return select_visible_stops(member).options(
        contains_eager(Stop.task).selectinload(Task.driver),
        selectinload(Stop.customer),
        selectinload(Stop.open_conflicts),
    )


def load_stop_detail(member: Member, stop_id: UUID) -> dict[str, Any]:
    stop = get_visible_stop(member, stop_id)
    linked_stops = select_stops_with_tasks(member).where(Stop.delivery_id == stop.delivery_id).order_by(Stop.sequence)
    attempts = (
        select(Attempt)
        .where(Attempt.stop_id == stop.id)
        .order_by(Attempt.sequence)
        .options(
            joinedload(Attempt.actor),
            selectinload(Attempt.receipts),
            selectinload(Attempt.feedback_reports),
            selectinload(Attempt.scans),
        )
    )
    return {
        "stop": stop,
        "attempts": db.session.scalars(attempts).all(),
        "current_attempt_id": stop.attempt_id,
        "linked_stops": db.session.scalars(linked_stops).all(),
    }
