"""Records notifications in the transaction of the event that causes them."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select

from dropslip.database import db
from dropslip.events.records import StopRecord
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


def select_member_ids(*conditions: ColumnElement[bool]) -> Select[UUID]:
    return select(Member.id).where(Member.active, *conditions)


def select_customer_member_ids(customer_id: UUID | SQLColumnExpression[UUID | None]) -> Select[UUID]:
    return select_member_ids(Member.customer_id == customer_id)


def record_notifications(recipients: Select[UUID], **columns: Any) -> None:
    for member_id in db.session.connection().scalars(recipients):
        db.session.add(Notification(member_id=member_id, **columns))
        publish_change(get_member_room(member_id), ["notifications"])


def describe_delivery(stop: Stop | StopRecord) -> dict[str, Any]:
    return {"address": stop.address}


def describe_task(task: Task) -> dict[str, Any]:
    return {"task_ref": task.ref, "delivery_date": task.delivery_date.isoformat()}


def notify_office(notification_type: NotificationType, task: Task, stop: Stop | None = None, **parameters: Any) -> None:
    stop_parameters = {"stop_number": stop.number, "address": stop.address} if stop else {}
    record_notifications(
        select_member_ids(Member.company_id == task.company_id, Member.role.in_(OFFICE_ROLES)),
        type=notification_type,
        task_id=task.id,
        stop_id=stop.id if stop else None,
        driver_id=parameters.pop("driver_id", task.driver_id),
        parameters=describe_task(task) | stop_parameters | parameters,
    )


def notify_driver(notification_type: NotificationType, task: Task, driver_id: UUID | None) -> None:
    record_notifications(
        # A task can name a member who has since been given another role.
        select_member_ids(Member.id == driver_id, Member.role == Role.DRIVER),
        type=notification_type,
        task_id=task.id,
        parameters=describe_task(task),
    )


def notify_driver_of_change(task: Task) -> None:
    if task.status in WORKABLE_TASK_STATUSES:
        notify_driver(NotificationType.TASK_CHANGED, task, task.driver_id)


def notify_customer(notification_type: NotificationType, stop: Stop) -> None:
    queue_stop_email(EMAIL_KINDS[notification_type], stop)
    if stop.customer_id is not None:
        recipients = select_customer_member_ids(stop.customer_id)
        record_notifications(recipients, type=notification_type, stop_id=stop.id, parameters=describe_delivery(stop))
