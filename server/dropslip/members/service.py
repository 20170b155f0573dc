"""Invites members and changes their role and status."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from dropslip.api.fields import Body
from dropslip.auth.models import SessionToken
from dropslip.auth.tokens import revoke_tokens
from dropslip.customers.visibility import get_company_customer
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode, FieldError, build_field_error
from dropslip.members.invitation import queue_invitation
from dropslip.members.models import Member, Role
from dropslip.notifications.models import Notification
from dropslip.positions.models import DriverPosition
from dropslip.realtime.changes import get_member_room, get_office_room, publish_change
from dropslip.realtime.connections import disconnect_sockets
from dropslip.tasks.locking import lock_company


def publish_member_change(member: Member) -> None:
    publish_change(get_office_room(member.company_id), ["members", "tasks", "attention", "positions"])
    publish_change(get_member_room(member.id), ["session"])


def update_member(member: Member, columns: Body) -> None:
    for name, value in columns.items():
        setattr(member, name, value)
    publish_member_change(member)


def resolve_customer_link(company_id: UUID, body: Body) -> UUID | None:
    if body["role"] != Role.CUSTOMER:
        return None
    if body.get("customer_id") is None:
        raise build_field_error(ErrorCode.CUSTOMER_REQUIRED, "customer_id", "Required when role=customer.")
    return get_company_customer(company_id, body["customer_id"]).id


def invite_member(company_id: UUID, invitation: Body) -> Member:
    email = invitation["email"]
    member = db.session.scalar(
        insert(Member)
        .values(
            company_id=company_id,
            email=email,
            display_name=invitation.get("display_name") or email.rpartition("@")[0],
            role=invitation["role"],
            customer_id=resolve_customer_link(company_id, invitation),
        )
        .on_conflict_do_nothing(index_elements=[Member.email, Member.company_id])
        .returning(Member)
    )
    if member is None:
        message = f"A member of this company already has email={email}."
        raise ApiError(409, ErrorCode.MEMBER_EXISTS, message, [FieldError("email", message)])
    queue_invitation(member)
    publish_member_change(member)
    return member


def require_another_admin(member: Member) -> None:
    """Raises if `member` is the last active admin. The company's lock stops two admins from removing each other."""
    lock_company(member)
    admin_ids = db.session.scalars(
        select(Member.id).where(Member.company_id == member.company_id, Member.role == Role.ADMIN, Member.active)
    ).all()
    if admin_ids == [member.id]:
        raise ApiError(409, ErrorCode.LAST_ADMIN, f"member_id={member.id} is the company's last active admin.")


def delete_notifications_and_position(member: Member) -> None:
    db.session.execute(delete(Notification).where(Notification.member_id == member.id))
    db.session.execute(delete(DriverPosition).where(DriverPosition.driver_id == member.id))


def change_role(member: Member, body: Body) -> None:
    role, customer_id = body["role"], resolve_customer_link(member.company_id, body)
    if (role, customer_id) == (member.role, member.customer_id):
        return
    require_another_admin(member)
    # Notifications quote records that the new role may not see. An admin and a dispatcher see the same ones.
    if {role, member.role} != {Role.ADMIN, Role.DISPATCHER}:
        delete_notifications_and_position(member)
    update_member(member, {"role": role, "customer_id": customer_id})
    # The app reconnects, and then joins the rooms of the new role.
    disconnect_sockets(SessionToken.member_id == member.id)


def deactivate_member(member: Member) -> None:
    """Also revokes the member's tokens, so that reactivation does not let a lost phone back in."""
    require_another_admin(member)
    update_member(member, {"active": False})
    revoke_tokens(SessionToken.member_id == member.id)
