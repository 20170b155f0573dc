"""Row locks, always taken in this order: company, then tasks by id.

A task's lock covers its stops and their attempts. Whoever changes one of them also increments the task's `revision`,
which is how a stop event, which reads without the lock, learns that what it read is outdated.
"""

from uuid import UUID

from sqlalchemy import ColumnElement, select, update

from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.errors import require_found
from dropslip.members.models import Member
from dropslip.tasks.models import Stop, Task
from dropslip.tasks.visibility import build_task_visibility, get_visible_stop

# Naming `updated_at` keeps its `onupdate` from applying.
INCREMENT_REVISION = update(Task).values(revision=Task.revision + 1, updated_at=Task.updated_at)


def lock_company(member: Member) -> None:
    """Serialises the requests that claim a reference or a client id, or that remove an admin."""
    db.session.execute(select(Company.id).where(Company.id == member.company_id).with_for_update(key_share=True))


def lock_tasks(*conditions: ColumnElement[bool]) -> list[Task]:
    tasks = list(db.session.scalars(select(Task).where(*conditions).order_by(Task.id).with_for_update(key_share=True)))
    db.session.connection().execute(INCREMENT_REVISION.where(Task.id.in_([task.id for task in tasks])))
    return tasks


def lock_task(member: Member, task_id: UUID) -> Task:
    tasks = lock_tasks(build_task_visibility(member), Task.id == task_id)
    return require_found(next(iter(tasks), None), "task_id", task_id)


def lock_linked_tasks(member: Member, stop_condition: ColumnElement[bool], other_task_id: UUID | None = None) -> None:
    """Locks `other_task_id` and every task that holds a matching stop or a copy of one."""
    delivery_ids = select(Stop.delivery_id).where(stop_condition).correlate(None)
    task_ids = db.session.scalars(select(Stop.task_id).where(Stop.delivery_id.in_(delivery_ids)).distinct()).all()
    lock_tasks(build_task_visibility(member), Task.id.in_([*task_ids, other_task_id]))


def lock_stop(member: Member, stop_id: UUID, other_task_id: UUID | None = None) -> Stop:
    lock_linked_tasks(member, Stop.id == stop_id, other_task_id)
    return get_visible_stop(member, stop_id)


def lock_task_and_copies(member: Member, task_id: UUID, other_task_id: UUID | None = None) -> Task:
    lock_linked_tasks(member, Stop.task_id == task_id, other_task_id)
    return lock_task(member, task_id)
