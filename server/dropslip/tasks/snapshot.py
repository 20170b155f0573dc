"""What a driver's phone stores for working offline."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, or_, select
from sqlalchemy.orm import joinedload, selectinload

from dropslip.database import db, get_current_time
from dropslip.errors import require_found
from dropslip.events.models import Attempt, TaskEvent
from dropslip.members.models import Member
from dropslip.tasks.models import WORKABLE_TASK_STATUSES, Stop, Task, TaskStatus
from dropslip.tasks.visibility import select_visible_tasks

COMPLETED_TASK_RETENTION = timedelta(hours=24)


def select_driver_tasks(driver: Member) -> Select[Task]:
    proof = (selectinload(Attempt.receipts), selectinload(Attempt.feedback_reports), selectinload(Attempt.scans))
    stops = selectinload(Task.stops).options(joinedload(Stop.customer), joinedload(Stop.attempt).options(*proof))
    return select_visible_tasks(driver).options(stops)


def load_driver_task(driver: Member, task_id: UUID) -> Task:
    return require_found(db.session.scalar(select_driver_tasks(driver).where(Task.id == task_id)), "task_id", task_id)


def load_driver_snapshot(driver: Member) -> dict[str, Any]:
    # The phone skips the outbox items that `event_ids` lists, so the ids and the tasks must come from one view.
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    is_recently_completed = and_(
        Task.status == TaskStatus.COMPLETED, Task.updated_at > get_current_time() - COMPLETED_TASK_RETENTION
    )
    tasks = db.session.scalars(
        select_driver_tasks(driver)
        .where(or_(Task.status.in_(WORKABLE_TASK_STATUSES), is_recently_completed))
        .order_by(Task.delivery_date, Task.ref)
    ).all()
    event_ids = db.session.scalars(
        select(TaskEvent.id).where(TaskEvent.task_id.in_([task.id for task in tasks]), TaskEvent.actor_id == driver.id)
    ).all()
    return {"tasks": tasks, "event_ids": event_ids}
