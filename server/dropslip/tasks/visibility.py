"""Which tasks and stops a member may read. Every route, export and image goes through these."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, false, select

from dropslip.database import db
from dropslip.errors import require_found
from dropslip.members.models import OFFICE_ROLES, Member, Role
from dropslip.tasks.models import Stop, Task, TaskStatus


def build_task_visibility(member: Member) -> ColumnElement[bool]:
    if member.role in OFFICE_ROLES:
        return Task.company_id == member.company_id
    if member.role == Role.DRIVER:
        return and_(Task.driver_id == member.id, Task.status != TaskStatus.DRAFT)
    return false()


def select_visible_tasks(member: Member) -> Select[Task]:
    return select(Task).where(build_task_visibility(member))


def select_visible_stops(member: Member) -> Select[Stop]:
    """The statement joins each stop's task."""
    statement = select(Stop).join(Stop.task).where(Stop.company_id == member.company_id)
    if member.role == Role.CUSTOMER:
        return statement.where(Stop.customer_id == member.customer_id, Task.status != TaskStatus.DRAFT)
    return statement.where(build_task_visibility(member))


def get_visible_task(member: Member, task_id: UUID) -> Task:
    return require_found(db.session.scalar(select_visible_tasks(member).where(Task.id == task_id)), "task_id", task_id)


def get_visible_stop(member: Member, stop_id: UUID) -> Stop:
    return require_found(db.session.scalar(select_visible_stops(member).where(Stop.id == stop_id)), "stop_id", stop_id)
