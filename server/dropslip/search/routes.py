from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.members.models import OFFICE_ROLES
from dropslip.search import service
from dropslip.search.schemas import StopSearchPageSchema, StopSearchQuerySchema, TaskSearchQuerySchema
from dropslip.tasks.models import Stop, Task
from dropslip.tasks.schemas import TaskSummaryPageSchema

blueprint = Blueprint("search", __name__, url_prefix="/search")


@blueprint.get("/stops")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(StopSearchQuerySchema, location="query")
@blueprint.response(200, StopSearchPageSchema)
def search_stops(query: Body) -> Page[Stop]:
    """By order reference, package code, customer, recipient, address or phone."""
    return service.search_stops(get_current_member(), query)


@blueprint.get("/tasks")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(TaskSearchQuerySchema, location="query")
@blueprint.response(200, TaskSummaryPageSchema)
def search_tasks(query: Body) -> Page[Task]:
    """By task reference."""
    return service.search_tasks(get_current_member(), query)
