"""Lets the recipient of stop e-mails stop them, with no account."""

from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from dropslip.auth.hashing import hash_email
from dropslip.database import db
from dropslip.tracking.models import EmailOptOut

# A company id and an address's hash: the primary key of EmailOptOut.
OptOutKey = tuple[UUID, str]


def create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="unsubscribe")


def build_opt_out_key(company_id: UUID, email: str) -> OptOutKey:
    return company_id, hash_email(email)


def build_unsubscribe_url(key: OptOutKey) -> str:
    company_id, email_hash = key
    return f"{current_app.config['PUBLIC_URL']}/unsubscribe/{create_serializer().dumps([company_id.hex, email_hash])}"


def parse_unsubscribe_token(token: str) -> OptOutKey | None:
    try:
        company_id, email_hash = create_serializer().loads(token)
    except BadData:
        return None
    return UUID(company_id), email_hash


def is_opted_out(key: OptOutKey) -> bool:
    return db.session.get(EmailOptOut, key) is not None


def opt_out(key: OptOutKey) -> None:
    company_id, email_hash = key
    db.session.execute(
        insert(EmailOptOut).values(company_id=company_id, email_hash=email_hash).on_conflict_do_nothing()
    )


def opt_in(key: OptOutKey) -> None:
    company_id, email_hash = key
    db.session.execute(delete(EmailOptOut).filter_by(company_id=company_id, email_hash=email_hash))
