"""Saves customer records and finds their past addresses."""

from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import contains_eager

from dropslip.api.fields import Body
from dropslip.companies.models import Company
from dropslip.customers.models import Customer
from dropslip.customers.visibility import get_company_customer
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode, FieldError
from dropslip.members.models import Member
from dropslip.phone_numbers import normalize_phone_field
from dropslip.realtime.changes import get_customer_room, get_office_room, publish_change
from dropslip.tasks.locking import lock_company
from dropslip.tasks.models import Stop, Task, TaskStatus

# Bounds the work for a shipper with years of stops.
RECENT_STOP_COUNT = 200
MAX_PAST_ADDRESS_COUNT = 20


def get_or_build_customer(member: Member, customer_id: UUID) -> Customer:
    """Returns the record that an earlier copy of the request created, or else a new one."""
    lock_company(member)
    if db.session.get(Customer, customer_id) is None:
        return Customer(id=customer_id, company_id=member.company_id)
    return get_company_customer(member.company_id, customer_id)


def save_customer(company: Company, customer: Customer, body: Body) -> None:
    """Replaces every field, so one that `body` omits is cleared."""
    customer.name = body["name"]
    customer.phone = normalize_phone_field(body.get("phone"), company.phone_region, "phone")
    customer.email = body.get("email")
    customer.account_number = body.get("account_number") or None
    db.session.add(customer)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        message = f"Another customer has account_number={body['account_number']}."
        raise ApiError(
            409, ErrorCode.ACCOUNT_NUMBER_EXISTS, message, [FieldError("account_number", message)]
        ) from error
    publish_change(get_office_room(company.id), ["customers", "members", "tasks"])
    publish_change(get_customer_room(customer.id), ["session"])


def list_past_addresses(customer: Customer) -> list[Stop]:
    """Returns the latest published stop at each address, newest first."""
    recent_stops = db.session.scalars(
        select(Stop)
        .join(Stop.task)
        .options(contains_eager(Stop.task))
        .where(Stop.customer_id == customer.id, Task.status != TaskStatus.DRAFT, Stop.withdrawn_at.is_(None))
        .order_by(Stop.sequence.desc())
        .limit(RECENT_STOP_COUNT)
    )
    stops_by_address: dict[str, Stop] = {}
    for stop in recent_stops:
        stops_by_address.setdefault(stop.address_key, stop)
    return list(stops_by_address.values())[:MAX_PAST_ADDRESS_COUNT]
