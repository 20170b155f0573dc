"""Writes to and looks up a task's event history."""

from typing import Any

from sqlalchemy import bindparam, select

from dropslip.api.idempotency import require_same_content
from dropslip.database import db
from dropslip.events.models import EventType, TaskEvent
from dropslip.members.models import Member
from dropslip.tasks.models import Stop, Task

# Every driver action runs it, and nearly always finds nothing.
SELECT_CONTENT_HASH = select(TaskEvent.content_hash).where(TaskEvent.id == bindparam("client_id"))


def record_event(
    event_type: EventType, actor: Member, task: Task, stop: Stop | None = None, **columns: Any
) -> TaskEvent:
    event = TaskEvent(type=event_type, actor_id=actor.id, task_id=task.id, stop=stop, **columns)
    db.session.add(event)
    return event


def find_repeated_event(client_id: str, content_hash: str) -> TaskEvent | None:
    """Returns the event that an earlier copy of this request wrote. Call it with the task locked."""
    row = db.session.connection().execute(SELECT_CONTENT_HASH, {"client_id": client_id}).first()
    if row is None:
        return None
    require_same_content(client_id, row.content_hash, content_hash)
    return db.session.get_one(TaskEvent, client_id)
