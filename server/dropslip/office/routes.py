from typing import Any
from uuid import UUID

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db
from dropslip.members.models import OFFICE_ROLES
from dropslip.office import conflicts, outcomes, pins, transfers
from dropslip.office.schemas import (
    ConflictDecisionSchema,
    MoveSchema,
    OutcomeInputSchema,
    PinInputSchema,
    StopDetailSchema,
    TransferSchema,
)
from dropslip.office.stop_detail import load_stop_detail
from dropslip.tasks.models import Task
from dropslip.tasks.schemas import TaskReferenceSchema

blueprint = Blueprint("office", __name__, url_prefix="/office")


@blueprint.get("/stops/<uuid:stop_id>")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, StopDetailSchema)
def get_stop_detail(stop_id: UUID) -> dict[str, Any]:
    return load_stop_detail(get_current_member(), stop_id)


@blueprint.post("/tasks/<uuid:task_id>/move")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(MoveSchema)
@blueprint.response(200, TaskReferenceSchema)
def move_stops(body: Body, task_id: UUID) -> Task:
    """Returns the task that received the stops."""
    target = transfers.move_stops(get_current_member(), task_id, body)
    db.session.commit()
    return target


@blueprint.post("/stops/<uuid:stop_id>/reschedule")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(TransferSchema)
@blueprint.response(200, TaskReferenceSchema)
def reschedule_stop(body: Body, stop_id: UUID) -> Task:
    """Returns the task that received the copy."""
    target = transfers.reschedule_stop(get_current_member(), stop_id, body)
    db.session.commit()
    return target


@blueprint.post("/stops/<uuid:stop_id>/outcome")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(OutcomeInputSchema)
@blueprint.response(204)
def record_outcome(body: Body, stop_id: UUID) -> None:
    outcomes.record_outcome(get_current_member(), stop_id, body)
    db.session.commit()


@blueprint.put("/stops/<uuid:stop_id>/pin")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PinInputSchema)
@blueprint.response(204)
def move_pin(body: Body, stop_id: UUID) -> None:
    pins.move_pin(get_current_member(), stop_id, body["lat"], body["lng"])
    db.session.commit()


@blueprint.post("/conflicts/apply")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(ConflictDecisionSchema)
@blueprint.response(204)
def apply_conflict(body: Body) -> None:
    conflicts.apply_conflict(get_current_member(), body["attempt_id"])
    db.session.commit()


@blueprint.post("/conflicts/dismiss")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(ConflictDecisionSchema)
@blueprint.response(204)
def dismiss_conflict(body: Body) -> None:
    conflicts.dismiss_conflict(get_current_member(), body["attempt_id"])
    db.session.commit()
