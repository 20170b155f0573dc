"""Tells the people who can see a task that it changed."""

from collections.abc import Iterable
from uuid import UUID

from dropslip.realtime.changes import emit_change, get_customer_room, get_member_room, get_office_room, publish_change
from dropslip.tasks.models import Stop, Task, TaskStatus

OFFICE_TAGS = ("tasks", "events", "office", "attention", "positions")


def build_tags_by_room(
    company_id: UUID, customer_ids: Iterable[UUID | None], office_tags: Iterable[str]
) -> dict[str, Iterable[str]]:
    """Names the office and the customers. A driver's phone already shows its own actions."""
    customer_rooms = {get_customer_room(customer_id): ["deliveries"] for customer_id in customer_ids if customer_id}
    return {get_office_room(company_id): office_tags, **customer_rooms}


def publish_task_change(task: Task, stops: Iterable[Stop]) -> None:
    """Reaches the office and the customers of `stops` when the transaction commits."""
    customer_ids = [] if task.status == TaskStatus.DRAFT else [stop.customer_id for stop in stops]
    for room, tags in build_tags_by_room(task.company_id, customer_ids, OFFICE_TAGS).items():
        publish_change(room, tags)


def emit_task_change(
    company_id: UUID, customer_ids: Iterable[UUID | None], office_tags: Iterable[str] = OFFICE_TAGS
) -> None:
    """Reaches the office and the customers at once, for a write that is already committed."""
    for room, tags in build_tags_by_room(company_id, customer_ids, office_tags).items():
        emit_change(room, tags)


def mark_office_change(task: Task, stops: Iterable[Stop]) -> None:
    """Makes open edit forms stale, and reaches the driver too."""
    task.version += 1
    publish_task_change(task, stops)
    if task.driver_id and task.status != TaskStatus.DRAFT:
        publish_change(get_member_room(task.driver_id), ["tasks"])
