from sqlalchemy import update

from dropslip.auth.models import SessionToken
from dropslip.database import db
from tests.access.case import ROLES, AccessCase, Request
from tests.support.mail import create_address, get_mailbox


def prepare_code_request(company):
    get_mailbox(company.app)
    return Request("/auth/code", {"email": create_address()})


def prepare_verification(company):
    body = prepare_code_request(company).json
    company.app.test_client().post("/auth/code", json=body)
    return Request("/auth/verify", body | {"code": get_mailbox(company.app).read_code(body["email"])})


def prepare_switch(company):
    """Every role's token belongs to one address here, so that one membership is a valid choice for each."""
    member_ids = [getattr(company, role).id for role in ROLES]
    with company.app.app_context():
        tokens = update(SessionToken).where(SessionToken.member_id.in_(member_ids))
        db.session.execute(tokens.values(email=company.admin.email))
        db.session.commit()
    return Request("/auth/switch", {"member_id": company.admin.id})


def prepare_deletion(company):
    company.add_member("admin")
    return Request("/me")


CASES = [
    AccessCase("POST /auth/code", None, prepare_code_request),
    AccessCase("POST /auth/verify", None, prepare_verification),
    AccessCase("POST /auth/switch", ROLES, prepare_switch),
    AccessCase("POST /auth/renew", ROLES, lambda _: Request("/auth/renew"), names_record=False),
    AccessCase("POST /auth/signout", ROLES, lambda _: Request("/auth/signout"), names_record=False),
    AccessCase("GET /me", ROLES, lambda _: Request("/me"), names_record=False),
    AccessCase("PATCH /me", ROLES, lambda _: Request("/me", {"push_enabled": False}), names_record=False),
    AccessCase("DELETE /me", ROLES, prepare_deletion, names_record=False),
]
