"""Checks a task's content against the company's records."""

from collections.abc import Iterable
from datetime import date
from uuid import UUID

from sqlalchemy import select

from dropslip.api.fields import Body
from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode, FieldError, build_field_error, require_found
from dropslip.members.models import Member, Role
from dropslip.phone_numbers import normalize_phone_field
from dropslip.tasks.models import Task, TaskStatus

FIELDS_REQUIRED_TO_PUBLISH = ("customer_id", "address", "lat", "allowed_receipt_modes")


def require_status(task: Task, allowed_statuses: Iterable[TaskStatus]) -> None:
    if task.status not in allowed_statuses:
        message = f"task_id={task.id} has status={task.status}; expected one of {', '.join(allowed_statuses)}."
        raise ApiError(409, ErrorCode.INVALID_TASK_STATUS, message)


def require_unused_reference(member: Member, ref: str, delivery_date: date) -> None:
    """Call it with the company locked."""
    conditions = (Task.company_id == member.company_id, Task.delivery_date == delivery_date, Task.ref == ref)
    if db.session.scalar(select(Task.id).where(*conditions)):
        raise build_field_error(ErrorCode.REFERENCE_EXISTS, "ref", f"{ref!r} is already used on {delivery_date}.")


def get_company_member(member: Member, driver_id: UUID) -> Member:
    statement = select(Member).where(Member.id == driver_id, Member.company_id == member.company_id)
    return require_found(db.session.scalar(statement), "driver_id", driver_id)


def get_active_driver(member: Member, driver_id: UUID | None) -> Member:
    driver = get_company_member(member, driver_id) if driver_id else None
    if driver is None or not driver.active or driver.role != Role.DRIVER:
        raise build_field_error(ErrorCode.DRIVER_REQUIRED, "driver_id", f"{driver_id} is not an active driver.")
    return driver


def resolve_stop_values(member: Member, stop_bodies: list[Body]) -> list[Body]:
    """Returns the bodies with each phone in E.164. Raises 404 for another company's customer."""
    customer_ids = {body["customer_id"] for body in stop_bodies if body["customer_id"]}
    statement = select(Customer.id).where(Customer.id.in_(customer_ids), Customer.company_id == member.company_id)
    for customer_id in customer_ids - set(db.session.scalars(statement)):
        require_found(None, "customer_id", customer_id)
    region = member.company.phone_region
    return [
        body | {"contact_phone": normalize_phone_field(body["contact_phone"], region, f"stops.{index}.contact_phone")}
        for index, body in enumerate(stop_bodies)
    ]


def require_publishable_stops(stop_bodies: list[Body]) -> None:
    if not stop_bodies:
        raise build_field_error(ErrorCode.STOPS_REQUIRED, "stops", "A published task needs at least one stop.")
    field_errors = [
        FieldError(f"stops.{index}.{name}", "Required to publish.")
        for index, body in enumerate(stop_bodies)
        for name in FIELDS_REQUIRED_TO_PUBLISH
        if body[name] in (None, "", [])
    ]
    if field_errors:
        raise ApiError(422, ErrorCode.STOP_INCOMPLETE, f"{field_errors[0].field} is required to publish.", field_errors)
