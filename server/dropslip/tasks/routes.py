from typing import Any
from uuid import UUID

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db
from dropslip.members.models import OFFICE_ROLES, Role
from dropslip.tasks import editing, queries, service, snapshot
from dropslip.tasks.input_schemas import (
    ReassignmentSchema,
    TaskCountsQuerySchema,
    TaskCreationSchema,
    TaskEditSchema,
    TaskListQuerySchema,
)
from dropslip.tasks.models import Task
from dropslip.tasks.schemas import (
    DriverSnapshotSchema,
    DriverTaskSchema,
    TaskCountsSchema,
    TaskSchema,
    TaskSummaryPageSchema,
)

blueprint = Blueprint("tasks", __name__)


def commit_task(task: Task) -> Task:
    db.session.commit()
    return queries.load_task(get_current_member(), task.id)


@blueprint.get("/tasks")
@require_roles(*OFFICE_ROLES, Role.DRIVER)
@blueprint.arguments(TaskListQuerySchema, location="query")
@blueprint.response(200, TaskSummaryPageSchema)
def list_tasks(query: Body) -> Page[Task]:
    return queries.fetch_task_page(get_current_member(), query)


@blueprint.get("/tasks/counts")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(TaskCountsQuerySchema, location="query")
@blueprint.response(200, TaskCountsSchema)
def get_task_counts(query: Body) -> dict[str, Any]:
    return queries.count_tasks(get_current_member(), query)


@blueprint.post("/tasks")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(TaskCreationSchema)
@blueprint.response(201, TaskSchema)
def create_task(body: Body) -> Task:
    return commit_task(service.create_task_once(get_current_member(), body))


@blueprint.get("/tasks/<uuid:task_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, TaskSchema)
def get_task(task_id: UUID) -> Task:
    return queries.load_task(get_current_member(), task_id)


@blueprint.put("/tasks/<uuid:task_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(TaskEditSchema)
@blueprint.response(200, TaskSchema)
def edit_task(body: Body, task_id: UUID) -> Task:
    return commit_task(editing.edit_task(get_current_member(), task_id, body))


@blueprint.delete("/tasks/<uuid:task_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(204)
def delete_draft(task_id: UUID) -> None:
    service.delete_draft(get_current_member(), task_id)
    db.session.commit()


@blueprint.post("/tasks/<uuid:task_id>/reassign")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(ReassignmentSchema)
@blueprint.response(200, TaskSchema)
def reassign_task(body: Body, task_id: UUID) -> Task:
    return commit_task(service.reassign_task(get_current_member(), task_id, body["driver_id"]))


@blueprint.post("/tasks/<uuid:task_id>/cancel")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, TaskSchema)
def cancel_task(task_id: UUID) -> Task:
    return commit_task(service.cancel_task(get_current_member(), task_id))


@blueprint.get("/driver/tasks")
@require_roles(Role.DRIVER)
@blueprint.response(200, DriverSnapshotSchema)
def get_driver_snapshot() -> dict[str, Any]:
    """The driver's assigned, accepted and in-progress tasks, and those completed in the last 24 hours."""
    return snapshot.load_driver_snapshot(get_current_member())


@blueprint.get("/driver/tasks/<uuid:task_id>")
@require_roles(Role.DRIVER)
@blueprint.response(200, DriverTaskSchema)
def get_driver_task(task_id: UUID) -> Task:
    return snapshot.load_driver_task(get_current_member(), task_id)
