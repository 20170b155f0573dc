from uuid import UUID

from sqlalchemy import Text, func, or_
from sqlalchemy.orm import joinedload

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page, PageQuerySchema, fetch_page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.customers.visibility import get_company_customer
from dropslip.database import db
from dropslip.members import schemas, service
from dropslip.members.invitation import queue_invitation
from dropslip.members.models import OFFICE_ROLES, Member, Role
from dropslip.members.visibility import get_visible_member, select_visible_members
from dropslip.tasks.models import OPEN_TASK_STATUSES, Task
from dropslip.tasks.visibility import select_visible_tasks

blueprint = Blueprint("members", __name__)


@blueprint.get("/members")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(schemas.MemberQuerySchema, location="query")
@blueprint.response(200, schemas.MemberPageSchema)
def list_members(query: Body) -> Page[Member]:
    """Lists the company's members by name."""
    viewer = get_current_member()
    statement = select_visible_members(viewer).options(joinedload(Member.customer))
    if query.get("role"):
        statement = statement.where(Member.role.in_(query["role"]))
    if "active" in query:
        statement = statement.where(Member.active == query["active"])
    if "customer_id" in query:
        statement = statement.where(Member.customer == get_company_customer(viewer.company_id, query["customer_id"]))
    for word in query.get("search", "").split():
        columns = (Member.display_name, Member.email)
        statement = statement.where(or_(*(column.icontains(word, autoescape=True) for column in columns)))
    return fetch_page(statement, [func.lower(Member.display_name, type_=Text), Member.id], query)


@blueprint.post("/members/invite")
@require_roles(Role.ADMIN)
@blueprint.arguments(schemas.InvitationSchema)
@blueprint.response(201, schemas.MemberSchema)
def invite_member(body: Body) -> Member:
    """Adds a member, who can sign in at once, and queues the invitation e-mail."""
    member = service.invite_member(get_current_member().company_id, body)
    db.session.commit()
    return member


@blueprint.get("/members/<uuid:member_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, schemas.MemberSchema)
def get_member(member_id: UUID) -> Member:
    return get_visible_member(get_current_member(), member_id)


@blueprint.get("/members/<uuid:member_id>/open-tasks")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.OpenTaskPageSchema)
def list_open_tasks(query: Body, member_id: UUID) -> Page[Task]:
    """Lists the tasks that would need another driver if this member were deactivated."""
    viewer = get_current_member()
    driver = get_visible_member(viewer, member_id)
    statement = select_visible_tasks(viewer).where(Task.driver_id == driver.id, Task.status.in_(OPEN_TASK_STATUSES))
    return fetch_page(statement, [Task.delivery_date, Task.ref], query)


@blueprint.post("/members/<uuid:member_id>/resend")
@require_roles(Role.ADMIN)
@blueprint.response(204)
def resend_invitation(member_id: UUID) -> None:
    queue_invitation(get_visible_member(get_current_member(), member_id))
    db.session.commit()


@blueprint.put("/members/<uuid:member_id>/role")
@require_roles(Role.ADMIN)
@blueprint.arguments(schemas.RoleChangeSchema)
@blueprint.response(200, schemas.MemberSchema)
def change_member_role(body: Body, member_id: UUID) -> Member:
    member = get_visible_member(get_current_member(), member_id)
    service.change_role(member, body)
    db.session.commit()
    db.session.refresh(member)
    return member


@blueprint.post("/members/<uuid:member_id>/deactivate")
@require_roles(Role.ADMIN)
@blueprint.response(200, schemas.MemberSchema)
def deactivate_member(member_id: UUID) -> Member:
    member = get_visible_member(get_current_member(), member_id)
    service.deactivate_member(member)
    db.session.commit()
    return member


@blueprint.post("/members/<uuid:member_id>/reactivate")
@require_roles(Role.ADMIN)
@blueprint.response(200, schemas.MemberSchema)
def reactivate_member(member_id: UUID) -> Member:
    member = get_visible_member(get_current_member(), member_id)
    service.update_member(member, {"active": True})
    db.session.commit()
    return member
