"""The office's operations on a whole task."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from dropslip.api.fields import Body
from dropslip.api.idempotency import hash_content, require_same_content
from dropslip.database import db
from dropslip.events.history import record_event
from dropslip.events.models import EventType
from dropslip.geocoding.confirmed_pins import save_confirmed_pins
from dropslip.members.models import Member
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import notify_driver
from dropslip.realtime.changes import get_member_room, publish_change
from dropslip.tasks.changes import mark_office_change, publish_task_change
from dropslip.tasks.locking import lock_company, lock_task, lock_task_and_copies
from dropslip.tasks.models import CANCELLABLE_TASK_STATUSES, UNSTARTED_TASK_STATUSES, Task, TaskStatus
from dropslip.tasks.stops import append_stop, get_content, issue_receipt_code, restore_originals
from dropslip.tasks.validation import (
    get_active_driver,
    get_company_member,
    require_publishable_stops,
    require_status,
    require_unused_reference,
    resolve_stop_values,
)


def create_task_once(member: Member, body: Body) -> Task:
    """Returns the first result again for a repeated `client_id`."""
    lock_company(member)
    content_hash = hash_content(body)
    task = db.session.scalar(
        select(Task).where(Task.company_id == member.company_id, Task.client_id == body["client_id"])
    )
    if task is not None:
        require_same_content(body["client_id"], task.content_hash, content_hash)
        return task
    task = create_task(member, body)
    task.client_id = body["client_id"]
    task.content_hash = content_hash
    return task


def create_task(member: Member, body: Body) -> Task:
    """`body` is what TaskContentSchema loads. Call it with the company locked."""
    stop_bodies = resolve_stop_values(member, body["stops"])
    task = create_empty_draft(member, body["ref"], body["delivery_date"], body["driver_id"])
    for stop_body in stop_bodies:
        append_stop(task, stop_body)
    db.session.flush()
    save_confirmed_pins(member.company_id, task.stops)
    if body["publish"]:
        publish_task(member, task)
    publish_task_change(task, task.stops)
    return task


def create_empty_draft(member: Member, ref: str, delivery_date: date, driver_id: UUID | None) -> Task:
    driver = get_company_member(member, driver_id) if driver_id else None
    require_unused_reference(member, ref, delivery_date)
    task = Task(id=uuid4(), company_id=member.company_id, created_by=member.id, status=TaskStatus.DRAFT, stops=[])
    task.ref, task.delivery_date, task.driver = ref, delivery_date, driver
    db.session.add(task)
    return task


def publish_task(member: Member, task: Task) -> None:
    db.session.flush()
    get_active_driver(member, task.driver_id)
    require_publishable_stops([get_content(stop) for stop in task.stops])
    task.status = TaskStatus.ASSIGNED
    for stop in task.stops:
        issue_receipt_code(stop)
    record_event(EventType.PUBLISHED, member, task, driver_id=task.driver_id, details={"stop_count": len(task.stops)})
    notify_driver(NotificationType.TASK_ASSIGNED, task, task.driver_id)
    mark_office_change(task, task.stops)


def delete_draft(member: Member, task_id: UUID) -> None:
    task = lock_task(member, task_id)
    require_status(task, [TaskStatus.DRAFT])
    publish_task_change(task, [])
    db.session.delete(task)


def reassign_task(member: Member, task_id: UUID, driver_id: UUID) -> Task:
    task = lock_task(member, task_id)
    assign_driver(member, task, driver_id)
    mark_office_change(task, task.stops)
    return task


def assign_driver(member: Member, task: Task, driver_id: UUID | None) -> None:
    """Makes the task assigned again, so that its driver, new or not, has to accept it."""
    driver = get_active_driver(member, driver_id)
    require_status(task, UNSTARTED_TASK_STATUSES)
    if task.driver_id is not None and task.driver_id != driver.id:
        release_driver(task, task.driver_id)
    task.driver, task.driver_id = driver, driver.id
    task.status = TaskStatus.ASSIGNED
    task.decline_reason = task.accepted_at = None
    record_event(EventType.REASSIGNED, member, task, driver_id=driver.id)
    notify_driver(NotificationType.TASK_ASSIGNED, task, driver.id)


def release_driver(task: Task, driver_id: UUID) -> None:
    task.former_driver_ids = [*task.former_driver_ids, driver_id]
    for stop in task.stops:
        stop.loaded_codes = []
    if task.status != TaskStatus.DECLINED:
        notify_driver(NotificationType.TASK_REASSIGNED, task, driver_id)
    publish_change(get_member_room(driver_id), ["tasks"])


def cancel_task(member: Member, task_id: UUID) -> Task:
    task = lock_task_and_copies(member, task_id)
    require_status(task, CANCELLABLE_TASK_STATUSES)
    mark_cancelled(member, task)
    restore_originals(task.stops)
    return task


def mark_cancelled(member: Member, task: Task) -> None:
    task.status = TaskStatus.CANCELLED
    record_event(EventType.CANCELLED, member, task)
    notify_driver(NotificationType.TASK_CANCELLED, task, task.driver_id)
    mark_office_change(task, task.stops)
