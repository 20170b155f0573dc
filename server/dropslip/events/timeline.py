from sqlalchemy import or_, select
from sqlalchemy.orm import joinedload

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.events.models import EventFlag, EventType, TaskEvent
from dropslip.tasks.models import Stop, Task


def fetch_timeline_page(task: Task, query: Body) -> Page[TaskEvent]:
    """Lists events, the last received first. Matched scans outnumber the rest, so only a stop's detail has them."""
    is_scan = TaskEvent.type.in_([EventType.SCANNED, EventType.LOADED])
    statement = (
        select(TaskEvent)
        .where(TaskEvent.task_id == task.id, or_(~is_scan, TaskEvent.flags.contains([EventFlag.UNMATCHED_SCAN])))
        .options(
            joinedload(TaskEvent.actor),
            joinedload(TaskEvent.driver),
            joinedload(TaskEvent.stop).joinedload(Stop.customer),
        )
    )
    return fetch_page(statement, [TaskEvent.sequence], query, descending=True)
