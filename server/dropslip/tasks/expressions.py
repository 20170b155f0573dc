"""SQL expressions that lists, counts and reports share. Each needs its tables in the statement."""

from datetime import datetime, time

from sqlalchemy import ColumnElement, DateTime, and_, func, select

from dropslip.events.models import TaskEvent
from dropslip.positions.models import DriverPosition
from dropslip.tasks.models import Stop, StopStatus, Task

IS_HANDED_OVER = Stop.status.in_([StopStatus.DELIVERED, StopStatus.PARTIAL])


def build_deadline(time_zone: str) -> ColumnElement[datetime]:
    """The end of the stop's window, or of its delivery date where it has none."""
    local_deadline = Task.delivery_date + func.coalesce(Stop.window_end, time.max)
    return func.timezone(time_zone, local_deadline, type_=DateTime(timezone=True))


def build_is_on_time(time_zone: str) -> ColumnElement[bool]:
    """A delivered or partial stop is on time if the driver arrived by its deadline."""
    return and_(IS_HANDED_OVER, func.coalesce(Stop.arrived_at, Stop.completed_at) <= build_deadline(time_zone))


def build_last_seen_at() -> ColumnElement[datetime]:
    """When the server last heard from the task's driver, by a position or by an event of that task."""
    position_time = select(DriverPosition.received_at).where(DriverPosition.driver_id == Task.driver_id)
    event_time = (
        select(TaskEvent.received_at)
        .where(TaskEvent.task_id == Task.id, TaskEvent.actor_id == Task.driver_id)
        .order_by(TaskEvent.sequence.desc())
        .limit(1)
    )
    times = (statement.correlate(Task).scalar_subquery() for statement in (position_time, event_time))
    return func.greatest(*times, type_=DateTime(timezone=True))
