"""Issues, renews and revokes bearer tokens."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, delete

from dropslip.auth.models import SessionToken
from dropslip.database import db, get_current_time
from dropslip.members.models import Member
from dropslip.realtime.connections import disconnect_sockets

TOKEN_LIFETIME = timedelta(days=30)


def renew_token(row: SessionToken) -> str:
    """Returns a new JWT for `row`. Earlier ones stay valid, so requests in flight succeed."""
    row.expires_at = get_current_time() + TOKEN_LIFETIME
    db.session.flush()
    token: str = create_access_token(str(row.id), expires_delta=TOKEN_LIFETIME)
    return token


def issue_token(email: str, member: Member | None, sign_in_id: UUID | None = None) -> str:
    row = SessionToken(email=email, member_id=member and member.id, sign_in_id=sign_in_id)
    db.session.add(row)
    return renew_token(row)


def revoke_tokens(condition: ColumnElement[bool]) -> None:
    disconnect_sockets(condition)
    db.session.execute(delete(SessionToken).where(condition))
