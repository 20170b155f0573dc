"""Which customer records the office may read."""

from uuid import UUID

from sqlalchemy import Select, select

from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.errors import require_found


def select_company_customers(company_id: UUID) -> Select[Customer]:
    return select(Customer).where(Customer.company_id == company_id)


def get_company_customer(company_id: UUID, customer_id: UUID) -> Customer:
    customer = db.session.scalar(select_company_customers(company_id).where(Customer.id == customer_id))
    return require_found(customer, "customer_id", customer_id)
