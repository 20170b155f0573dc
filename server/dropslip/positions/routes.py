from uuid import UUID

from flask import Response, g

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page, PageQuerySchema
from dropslip.auth.guard import (
    authorize_member,
    get_bearer_token,
    get_current_member,
    require_roles,
    require_signed_token,
)
from dropslip.errors import ApiError, ErrorCode
from dropslip.members.models import OFFICE_ROLES, Role
from dropslip.positions.queries import fetch_live_task_page
from dropslip.positions.schemas import LiveTaskPageSchema, PositionInputSchema, TaskPositionSchema
from dropslip.positions.service import save_position
from dropslip.tasks.models import Task, TaskStatus
from dropslip.tasks.visibility import get_visible_task

blueprint = Blueprint("positions", __name__)


@blueprint.put("/positions")
@require_signed_token
@blueprint.arguments(PositionInputSchema)
@blueprint.response(204)
def put_position(body: Body) -> Response:
    """Ignores a position that is older than the stored one."""
    if not save_position(g.token_id, body):
        # The write checked the token, the role and the task in one statement. Find which of them refused it, if any.
        task = get_visible_task(authorize_member(get_bearer_token(), Role.DRIVER), body["task_id"])
        if task.status != TaskStatus.IN_PROGRESS:
            raise ApiError(409, ErrorCode.TASK_NOT_IN_PROGRESS, f"task_id={task.id} has status={task.status}.")
    return Response(status=204)


@blueprint.get("/positions")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, LiveTaskPageSchema)
def list_live_tasks(query: Body) -> Page[Task]:
    """Every task in progress, with its driver's position."""
    return fetch_live_task_page(get_current_member(), query)


@blueprint.get("/tasks/<uuid:task_id>/position")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, TaskPositionSchema)
def get_task_position(task_id: UUID) -> Task:
    return get_visible_task(get_current_member(), task_id)
