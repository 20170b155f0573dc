from datetime import timedelta

from flask_jwt_extended import create_access_token

from dropslip.auth.models import SessionToken
from dropslip.database import db, get_current_time
from dropslip.members.models import Member

TOKEN_LIFETIME = timedelta(days=30)


def issue_token(email: str, member: Member | None) -> str:
    row = SessionToken(email=email, member_id=member and member.id, expires_at=get_current_time() + TOKEN_LIFETIME)
    db.session.add(row)
    db.session.flush()
    token: str = create_access_token(str(row.id), expires_delta=TOKEN_LIFETIME)
    return token
