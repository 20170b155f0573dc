"""Row locks, always taken in this order: company, driver, then tasks by id. A task's lock covers its stops."""

from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, select

from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.errors import require_found
from dropslip.members.models import Member
from dropslip.tasks.models import Stop, Task
from dropslip.tasks.visibility import build_task_visibility, get_visible_stop

LOCK_MEMBER = select(Member.id).where(Member.id == bindparam("member_id")).with_for_update(key_share=True)


def lock_company(member: Member) -> None:
    """Serialises the requests that claim a reference or a client id, or that remove an admin."""
    db.session.execute(select(Company.id).where(Company.id == member.company_id).with_for_update(key_share=True))


def lock_driver(driver: Member) -> None:
    """Serialises a driver's requests across tasks."""
    db.session.connection().execute(LOCK_MEMBER, {"member_id": driver.id})


def lock_tasks(*conditions: ColumnElement[bool]) -> list[Task]:
    return list(db.session.scalars(select(Task).where(*conditions).order_by(Task.id).with_for_update(key_share=True)))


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
