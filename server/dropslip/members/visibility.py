"""Which members the office may read."""

from uuid import UUID

from sqlalchemy import Select, select

from dropslip.database import db
from dropslip.errors import require_found
from dropslip.members.models import Member


def select_visible_members(viewer: Member) -> Select[Member]:
    """Leaves out members whose data was deleted."""
    return select(Member).where(Member.company_id == viewer.company_id, Member.email.is_not(None))


def get_visible_member(viewer: Member, member_id: UUID) -> Member:
    member = db.session.scalar(select_visible_members(viewer).where(Member.id == member_id))
    return require_found(member, "member_id", member_id)
