from uuid import UUID

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page, PageQuerySchema
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db
from dropslip.members.models import OFFICE_ROLES, Role
from dropslip.positions import service
from dropslip.positions.schemas import LiveTaskPageSchema, PositionInputSchema, TaskPositionSchema
from dropslip.tasks.models import Task
from dropslip.tasks.visibility import get_visible_task

blueprint = Blueprint("positions", __name__)


@blueprint.put("/positions")
@require_roles(Role.DRIVER)
@blueprint.arguments(PositionInputSchema)
@blueprint.response(204)
def put_position(body: Body) -> None:
    """Ignores a position that is older than the stored one."""
    service.save_position(get_current_member(), body)
    db.session.commit()


@blueprint.get("/positions")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, LiveTaskPageSchema)
def list_live_tasks(query: Body) -> Page[Task]:
    """Every task in progress, with its driver's position."""
    return service.fetch_live_task_page(get_current_member(), query)


@blueprint.get("/tasks/<uuid:task_id>/position")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, TaskPositionSchema)
def get_task_position(task_id: UUID) -> Task:
    return get_visible_task(get_current_member(), task_id)
