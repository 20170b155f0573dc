"""The invitation e-mail."""

from datetime import timedelta

from flask_mail import Message

from dropslip.auth.rate_limits import RateLimit
from dropslip.database import db
from dropslip.localization.translator import Translator
from dropslip.mail.models import EmailKind, OutgoingEmail
from dropslip.mail.rendering import render_message
from dropslip.members.models import Member

INVITATIONS_PER_MEMBER = RateLimit("invitations_per_member", 5, timedelta(hours=1))


def queue_invitation(member: Member) -> None:
    INVITATIONS_PER_MEMBER.consume(str(member.id))
    db.session.add(OutgoingEmail(kind=EmailKind.INVITATION, member_id=member.id))


def build_invitation_message(member: Member) -> Message | None:
    if not member.active or member.email is None:
        return None
    company = member.company
    translator = Translator(member.language or company.language)
    subject = translator.translate("invitation.subject", company=company.name)
    return render_message("invitation", member.email, subject, translator, brand=company.name, member=member)
