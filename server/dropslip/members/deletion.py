"""A member's data deletion."""

from sqlalchemy import and_, update

from dropslip.auth.models import SessionToken
from dropslip.auth.tokens import revoke_tokens
from dropslip.customers.models import Customer
from dropslip.database import db
from dropslip.imports.service import delete_imports_naming_driver
from dropslip.localization.translator import Translator
from dropslip.members.models import Member
from dropslip.members.service import deactivate_member, delete_notifications_and_position, update_member
from dropslip.tasks.models import Stop


def erase_contact_address(member: Member) -> None:
    """A customer's member is often also the contact of the customer record and of its stops."""
    db.session.execute(
        update(Stop)
        .where(Stop.customer_id == member.customer_id, Stop.recipient_email == member.email)
        .values(recipient_email=None)
    )
    db.session.execute(
        update(Customer).where(Customer.id == member.customer_id, Customer.email == member.email).values(email=None)
    )


def delete_member_data(member: Member) -> None:
    """Records name a member only by id, so renaming the row reaches every response, export and PDF."""
    deactivate_member(member)
    revoke_tokens(and_(SessionToken.email == member.email, SessionToken.member_id.is_(None)))
    delete_notifications_and_position(member)
    delete_imports_naming_driver(member)
    if member.customer_id:
        erase_contact_address(member)
    former_name = Translator(member.company.language).translate("former_user")
    update_member(member, {"display_name": former_name, "email": None, "auth_user_id": None, "language": None})
