"""A driver's action as the phone sends it, and the event that it becomes."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, any_, or_

from dropslip.api.fields import Body
from dropslip.api.idempotency import hash_content
from dropslip.database import get_current_time
from dropslip.events.models import EventFlag, EventType
from dropslip.events.records import EventRecord
from dropslip.tasks.models import Task, TaskStatus

MAX_CLOCK_LEAD = timedelta(minutes=5)


@dataclass(frozen=True)
class DriverAction:
    type: EventType
    task_id: UUID
    at: datetime
    stop_id: UUID | None = None
    attempt_id: str | None = None
    lat: float | None = None
    lng: float | None = None
    # The receipt, the feedback, the scan or the reason for declining.
    payload: Body = field(default_factory=dict)


def build_driver_condition(driver_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Matches the tasks that a driver may send events to. A former driver may still hold proof to sync."""
    return and_(
        Task.status != TaskStatus.DRAFT, or_(Task.driver_id == driver_id, any_(Task.former_driver_ids) == driver_id)
    )


def hash_action(driver_id: UUID, action: DriverAction) -> str:
    return hash_content(driver_id, vars(action))


def get_attempt_id(client_id: str, action: DriverAction) -> str | None:
    return client_id if action.type == EventType.STOP_UNDERWAY else action.attempt_id


def build_event(driver_id: UUID, client_id: str, action: DriverAction) -> EventRecord:
    received_at = get_current_time()
    return EventRecord(
        id=client_id,
        content_hash=hash_action(driver_id, action),
        type=action.type,
        actor_id=driver_id,
        task_id=action.task_id,
        stop_id=action.stop_id,
        attempt_id=get_attempt_id(client_id, action),
        # PostgreSQL cannot parse an offset beyond 15:59.
        at=action.at.astimezone(UTC),
        received_at=received_at,
        lat=action.lat,
        lng=action.lng,
        flags=[EventFlag.FUTURE_TIME] if action.at > received_at + MAX_CLOCK_LEAD else [],
    )
