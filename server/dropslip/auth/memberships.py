"""Binds a signed-in address to one of its memberships."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from dropslip.auth.hashing import hash_email
from dropslip.auth.models import SessionToken
from dropslip.auth.tokens import issue_token
from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode, require_found
from dropslip.localization.languages import Language
from dropslip.members.models import Member
from dropslip.members.service import publish_member_change
from dropslip.tasks.models import Task, TaskStatus


def list_memberships(email: str) -> list[Member]:
    statement = select(Member).join(Member.company).options(contains_eager(Member.company))
    return list(db.session.scalars(statement.where(Member.email == email, Member.active).order_by(Company.name)))


def find_language(email: str) -> Language:
    memberships = list_memberships(email)
    return (memberships[0].language or memberships[0].company.language) if memberships else Language.EN


def record_sign_in(member: Member, email: str) -> None:
    if not member.has_signed_in:
        member.auth_user_id = hash_email(email)
        publish_member_change(member)


def start_session(email: str, language: Language | None) -> str:
    """Returns a token, which is bound to a membership only if the address has exactly one."""
    memberships = list_memberships(email)
    for membership in memberships:
        membership.language = language or membership.language
    if len(memberships) != 1:
        return issue_token(email, None)
    record_sign_in(memberships[0], email)
    return issue_token(email, memberships[0])


def require_no_task_in_progress(member_id: UUID) -> None:
    task_id = db.session.scalar(
        select(Task.id).where(Task.driver_id == member_id, Task.status == TaskStatus.IN_PROGRESS).limit(1)
    )
    if task_id:
        raise ApiError(409, ErrorCode.TASK_IN_PROGRESS, f"task_id={task_id} of this member is in progress.")


def switch_session(current: SessionToken, member_id: UUID) -> str:
    memberships = {membership.id: membership for membership in list_memberships(current.email)}
    member = require_found(memberships.get(member_id), "member_id", member_id)
    if current.member_id and current.member_id != member_id:
        require_no_task_in_progress(current.member_id)
    record_sign_in(member, current.email)
    return issue_token(current.email, member, current.sign_in_id)
