"""A member's data deletion."""

from sqlalchemy import and_

from dropslip.auth.models import SessionToken
from dropslip.auth.tokens import revoke_tokens
from dropslip.imports.service import delete_imports_naming_driver
from dropslip.localization.translator import Translator
from dropslip.members.customer_erasure import erase_customer_details
from dropslip.members.models import Member
from dropslip.members.service import deactivate_member, delete_notifications_and_position, update_member


def delete_member_data(member: Member) -> None:
    """Records name a member only by id, so renaming the row reaches every response, export and PDF."""
    deactivate_member(member)
    revoke_tokens(and_(SessionToken.email == member.email, SessionToken.member_id.is_(None)))
    delete_notifications_and_position(member)
    delete_imports_naming_driver(member)
    former_name = Translator(member.company.language).translate("former_user")
    if member.customer:
        erase_customer_details(member, member.customer, former_name)
    update_member(member, {"display_name": former_name, "email": None, "auth_user_id": None, "language": None})
