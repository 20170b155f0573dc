from uuid import UUID, uuid4

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.customers import schemas, service
from dropslip.customers.models import Customer
from dropslip.customers.visibility import get_company_customer, select_company_customers
from dropslip.database import db
from dropslip.members.models import OFFICE_ROLES
from dropslip.search.text import fold_word

blueprint = Blueprint("customers", __name__)


@blueprint.get("/customers")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(schemas.CustomerQuerySchema, location="query")
@blueprint.response(200, schemas.CustomerPageSchema)
def list_customers(query: Body) -> Page[Customer]:
    """Lists the company's customers by name."""
    statement = select_company_customers(get_current_member().company_id)
    for word in query.get("search", "").split():
        statement = statement.where(Customer.search_text.contains(fold_word(word)))
    return fetch_page(statement, [Customer.search_text, Customer.id], query)


@blueprint.post("/customers")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(schemas.CustomerCreationSchema)
@blueprint.response(201, schemas.CustomerSchema)
def create_customer(body: Body) -> Customer:
    member = get_current_member()
    customer = service.get_or_build_customer(member, body.get("id") or uuid4())
    service.save_customer(member.company, customer, body)
    db.session.commit()
    return customer


@blueprint.get("/customers/<uuid:customer_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, schemas.CustomerSchema)
def get_customer(customer_id: UUID) -> Customer:
    return get_company_customer(get_current_member().company_id, customer_id)


@blueprint.put("/customers/<uuid:customer_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(schemas.CustomerInputSchema)
@blueprint.response(200, schemas.CustomerSchema)
def update_customer(body: Body, customer_id: UUID) -> Customer:
    company = get_current_member().company
    customer = get_company_customer(company.id, customer_id)
    service.save_customer(company, customer, body)
    db.session.commit()
    return customer


@blueprint.get("/customers/<uuid:customer_id>/addresses")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, schemas.PastAddressListSchema)
def list_customer_addresses(customer_id: UUID) -> Body:
    """Lists the customer's recent addresses, newest first."""
    return {"items": service.list_past_addresses(get_company_customer(get_current_member().company_id, customer_id))}
