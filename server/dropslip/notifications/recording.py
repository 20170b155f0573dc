"""Records notifications in the transaction of the event that causes them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from dropslip.database import db
from dropslip.mail.models import EmailKind
from dropslip.members.models import OFFICE_ROLES, Member, Role
from dropslip.notifications.models import Notification, NotificationType
from dropslip.realtime.changes import get_member_room, publish_change
from dropslip.tasks.models import WORKABLE_TASK_STATUSES, Stop, Task
from dropslip.tracking.emails import queue_stop_email

EMAIL_KINDS = {
    NotificationType.STOP_UNDERWAY: EmailKind.STOP_UNDERWAY,
    NotificationType.STOP_DELIVERED: EmailKind.STOP_DELIVERED,
    NotificationType.STOP_PARTIAL: EmailKind.STOP_DELIVERED,
    NotificationType.STOP_FAILED: EmailKind.STOP_FAILED,
}

# Built once, because most driver events run one of them.
SELECT_RECIPIENTS = select(Member.id).where(Member.active)
SELECT_OFFICE = SELECT_RECIPIENTS.where(Member.company_id == bindparam("id"), Member.role.in_(OFFICE_ROLES))
SELECT_CUSTOMER_MEMBERS = SELECT_RECIPIENTS.where(Member.customer_id == bindparam("id"))
# A task can name a member who has since been given another role.
SELECT_DRIVER = SELECT_RECIPIENTS.where(Member.id == bindparam("id"), Member.role == Role.DRIVER)


def find_recipient_ids(statement: Select[UUID], record_id: UUID | None) -> Sequence[UUID]:
    return db.session.connection().scalars(statement, {"id": record_id}).all()


def record_notifications(member_ids: Sequence[UUID], **columns: Any) -> None:
    for member_id in member_ids:
        db.session.add(Notification(member_id=member_id, **columns))
        publish_change(get_member_room(member_id), ["notifications"])


def describe_task(task: Task) -> dict[str, Any]:
    return {"task_ref": task.ref, "delivery_date": task.delivery_date.isoformat()}


def notify_office(notification_type: NotificationType, task: Task, stop: Stop | None = None, **parameters: Any) -> None:
    stop_parameters = {"stop_number": stop.number, "address": stop.address} if stop else {}
    record_notifications(
        find_recipient_ids(SELECT_OFFICE, task.company_id),
        type=notification_type,
        task_id=task.id,
        stop_id=stop.id if stop else None,
        driver_id=parameters.pop("driver_id", task.driver_id),
        parameters=describe_task(task) | stop_parameters | parameters,
    )


def notify_driver(notification_type: NotificationType, task: Task, driver_id: UUID | None) -> None:
    record_notifications(
        find_recipient_ids(SELECT_DRIVER, driver_id),
        type=notification_type,
        task_id=task.id,
        parameters=describe_task(task),
    )


def notify_driver_of_change(task: Task) -> None:
    if task.status in WORKABLE_TASK_STATUSES:
        notify_driver(NotificationType.TASK_CHANGED, task, task.driver_id)


def notify_customer(notification_type: NotificationType, stop: Stop) -> None:
    queue_stop_email(EMAIL_KINDS[notification_type], stop)
    record_notifications(
        find_recipient_ids(SELECT_CUSTOMER_MEMBERS, stop.customer_id),
        type=notification_type,
        stop_id=stop.id,
        parameters={"address": stop.address},
    )
