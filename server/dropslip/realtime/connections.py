"""Disconnects sockets once the transaction that ended their access has committed."""

from flask import current_app
from sqlalchemy import ColumnElement, delete, event, select
from sqlalchemy.orm import Session

from dropslip.auth.models import SessionToken
from dropslip.database import db
from dropslip.realtime.models import SocketConnection

PENDING_DISCONNECTS_KEY = "pending_disconnects"


def disconnect_sockets(token_condition: ColumnElement[bool]) -> None:
    # A connecting socket holds its token's lock, so it is either listed here or sees the committed change.
    token_ids = db.session.scalars(select(SessionToken.id).where(token_condition).with_for_update()).all()
    socket_ids = db.session.scalars(
        delete(SocketConnection).where(SocketConnection.token_id.in_(token_ids)).returning(SocketConnection.socket_id)
    )
    db.session.info.setdefault(PENDING_DISCONNECTS_KEY, []).extend(socket_ids)


@event.listens_for(db.session, "after_commit")
def run_pending_disconnects(session: Session) -> None:
    for socket_id in session.info.pop(PENDING_DISCONNECTS_KEY, []):
        # The disconnect handler runs SQL, which `session` cannot do yet. A new context gives it its own session.
        with current_app.app_context():
            current_app.extensions["socketio"].server.disconnect(socket_id, namespace="/")


@event.listens_for(db.session, "after_rollback")
def discard_pending_disconnects(session: Session) -> None:
    session.info.pop(PENDING_DISCONNECTS_KEY, None)
