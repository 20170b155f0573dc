"""Tells the people who can see a task that it changed."""

from collections.abc import Iterable
from uuid import UUID

from dropslip.realtime.changes import emit_change, get_customer_room, get_member_room, get_office_room, publish_change
from dropslip.tasks.models import Stop, Task, TaskStatus

OFFICE_TAGS = ("tasks", "events", "office", "attention", "positions")


def publish_task_change(task: Task, stops: Iterable[Stop]) -> None:
    """Reaches the office and the customers of `stops`. A driver's phone already shows its own actions."""
    publish_change(get_office_room(task.company_id), OFFICE_TAGS)
    if task.status == TaskStatus.DRAFT:
        return
    for customer_id in {stop.customer_id for stop in stops if stop.customer_id}:
        publish_change(get_customer_room(customer_id), ["deliveries"])


def emit_task_change(company_id: UUID, customer_ids: Iterable[UUID | None], tags: Iterable[str] = OFFICE_TAGS) -> None:
    """Reaches the office and the customers at once, for a write that is already committed."""
    emit_change(get_office_room(company_id), tags)
    for customer_id in {customer_id for customer_id in customer_ids if customer_id}:
        emit_change(get_customer_room(customer_id), ["deliveries"])


def mark_office_change(task: Task, stops: Iterable[Stop]) -> None:
    """Makes open edit forms stale, and reaches the driver too."""
    task.version += 1
    publish_task_change(task, stops)
    if task.driver_id and task.status != TaskStatus.DRAFT:
        publish_change(get_member_room(task.driver_id), ["tasks"])
