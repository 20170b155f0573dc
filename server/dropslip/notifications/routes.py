from sqlalchemy import ColumnElement, and_, func, select, update
from sqlalchemy.orm import joinedload

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import PageQuerySchema, fetch_page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db, get_current_time
from dropslip.members.models import Member, Role
from dropslip.notifications.models import Notification
from dropslip.notifications.schemas import NotificationPageSchema, NotificationSelectionSchema
from dropslip.realtime.changes import get_member_room, publish_change

blueprint = Blueprint("notifications", __name__)


def build_unread_condition(member: Member) -> ColumnElement[bool]:
    return and_(Notification.member_id == member.id, Notification.read_at.is_(None))


@blueprint.get("/notifications")
@require_roles(*Role)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, NotificationPageSchema)
def list_notifications(query: Body) -> Body:
    """Lists the member's notifications, newest first."""
    member = get_current_member()
    statement = select(Notification).where(Notification.member_id == member.id).options(joinedload(Notification.driver))
    page = fetch_page(statement, [Notification.id], query, descending=True)
    unread_count = db.session.scalar(select(func.count()).where(build_unread_condition(member)))
    return {"items": page.items, "next_cursor": page.next_cursor, "unread_count": unread_count}


@blueprint.post("/notifications/read")
@require_roles(*Role)
@blueprint.arguments(NotificationSelectionSchema)
@blueprint.response(204)
def mark_notifications_read(body: Body) -> None:
    member = get_current_member()
    statement = update(Notification).where(build_unread_condition(member)).values(read_at=get_current_time())
    if "ids" in body:
        statement = statement.where(Notification.id.in_(body["ids"]))
    db.session.execute(statement)
    publish_change(get_member_room(member.id), ["notifications"])
    db.session.commit()
