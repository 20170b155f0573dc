"""Writes to and looks up a task's event history."""

from typing import Any

from dropslip.api.idempotency import require_same_content
from dropslip.database import db
from dropslip.events.models import EventType, TaskEvent
from dropslip.members.models import Member
from dropslip.tasks.models import Stop, Task


def record_event(
    event_type: EventType, actor: Member, task: Task, stop: Stop | None = None, **columns: Any
) -> TaskEvent:
    event = TaskEvent(type=event_type, actor_id=actor.id, task_id=task.id, stop=stop, **columns)
    db.session.add(event)
    return event


def find_repeated_event(client_id: str, content_hash: str) -> TaskEvent | None:
    """Returns the event that an earlier copy of this request wrote. Call it with the task locked."""
    event = db.session.get(TaskEvent, client_id)
    if event is not None:
        require_same_content(client_id, event.content_hash, content_hash)
    return event
