"""Tells open apps what to refetch, once the transaction that changed it has committed."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from flask import current_app, has_request_context
from sqlalchemy import event
from sqlalchemy.orm import Session

from dropslip.database import db

PENDING_CHANGES_KEY = "pending_changes"


def get_company_room(company_id: UUID) -> str:
    return f"company:{company_id}"


def get_office_room(company_id: UUID) -> str:
    return f"office:{company_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_customer_room(customer_id: UUID) -> str:
    return f"customer:{customer_id}"


def emit_change(room: str, tags: Iterable[str]) -> None:
    """Sends a `changed` message at once, for a write that is already committed."""
    current_app.extensions["socketio"].emit("changed", {"tags": sorted(tags)}, to=room)


def publish_change(room: str, tags: Iterable[str]) -> None:
    """Queues a `changed` message for `room`. `tags` are the names of the blueprints whose data changed."""
    # Jobs and commands hold no sockets; the app polls for their results.
    if has_request_context():
        db.session.info.setdefault(PENDING_CHANGES_KEY, defaultdict(set))[room].update(tags)


@event.listens_for(db.session, "after_commit")
def emit_pending_changes(session: Session) -> None:
    for room, tags in session.info.pop(PENDING_CHANGES_KEY, {}).items():
        emit_change(room, tags)


@event.listens_for(db.session, "after_rollback")
def discard_pending_changes(session: Session) -> None:
    session.info.pop(PENDING_CHANGES_KEY, None)
