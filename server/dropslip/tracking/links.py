"""Issues, revokes and resolves tracking links."""

import re
import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dropslip.database import db, get_current_time
from dropslip.deliveries.listing import find_current_stop
from dropslip.tasks.models import Stop, TaskStatus
from dropslip.tracking.models import TrackingLink

LIFETIME_AFTER_END = timedelta(days=30)
TOKEN_BYTE_COUNT = 16
TOKEN_PATTERN = re.compile("[0-9a-f]+")


class TrackingLinkStatus(StrEnum):
    NONE = auto()
    ACTIVE = auto()
    REVOKED = auto()
    EXPIRED = auto()


@dataclass(frozen=True)
class LinkState:
    status: TrackingLinkStatus
    url: str | None = None
    expires_at: datetime | None = None


def find_end_time(stop: Stop) -> datetime | None:
    if stop.has_outcome and stop.completed_at:
        # `completed_at` is a phone's time, which can be years ahead. The task's `updated_at` is the server's.
        is_future_dated = stop.completed_at > get_current_time()
        return stop.task.updated_at if is_future_dated else stop.completed_at
    if stop.withdrawn_at:
        return stop.withdrawn_at
    return stop.task.updated_at if stop.task.status == TaskStatus.CANCELLED else None


def describe_link(link: TrackingLink | None) -> LinkState:
    if link is None:
        return LinkState(TrackingLinkStatus.NONE)
    if link.token is None:
        return LinkState(TrackingLinkStatus.REVOKED)
    end_time = find_end_time(find_current_stop(link.stop))
    # A link that is issued after the end gets the full period too.
    expires_at = max(end_time, link.issued_at) + LIFETIME_AFTER_END if end_time else None
    if expires_at and expires_at <= get_current_time():
        return LinkState(TrackingLinkStatus.EXPIRED, expires_at=expires_at)
    return LinkState(TrackingLinkStatus.ACTIVE, f"{current_app.config['PUBLIC_URL']}/track/{link.token}", expires_at)


def issue_first_link(stop: Stop) -> None:
    """Does nothing if the stop's delivery has ever had a link."""
    token = secrets.token_hex(TOKEN_BYTE_COUNT)
    columns = {"delivery_id": stop.delivery_id, "stop_id": stop.id, "token": token, "issued_at": get_current_time()}
    db.session.execute(insert(TrackingLink).values(columns).on_conflict_do_nothing())


def lock_link(stop: Stop) -> TrackingLink:
    # A driver's event locks the stop before it issues the link. The same order here avoids a deadlock.
    db.session.execute(select(Stop.id).where(Stop.id == stop.id).with_for_update(read=True, key_share=True))
    issue_first_link(stop)
    return db.session.get_one(TrackingLink, stop.delivery_id, with_for_update=True)


def get_link_state(stop: Stop) -> LinkState:
    return describe_link(db.session.get(TrackingLink, stop.delivery_id))


def replace_token(link: TrackingLink) -> None:
    link.token = secrets.token_hex(TOKEN_BYTE_COUNT)
    link.issued_at = get_current_time()


def find_link(token: str) -> TrackingLink | None:
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    return db.session.scalar(select(TrackingLink).where(TrackingLink.token == token))
