import re
from uuid import UUID

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import CLIENT_ID_PATTERN, Body
from dropslip.api.pagination import Page, PageQuerySchema
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db
from dropslip.errors import ErrorCode, build_field_error
from dropslip.events.models import EventType, TaskEvent
from dropslip.events.refusals import build_refusal_error
from dropslip.events.schemas import (
    AcceptInputSchema,
    DeclineInputSchema,
    EventInputSchema,
    EventPageSchema,
    EventResultSchema,
    ScanInputSchema,
)
from dropslip.events.service import DriverAction, process_action
from dropslip.events.timeline import fetch_timeline_page
from dropslip.members.models import OFFICE_ROLES, Role
from dropslip.tasks.visibility import get_visible_task

blueprint = Blueprint("events", __name__)


def commit_action(client_id: str, action: DriverAction) -> TaskEvent:
    """Commits before it raises a refusal, because the refused event is kept."""
    if not re.fullmatch(CLIENT_ID_PATTERN, client_id):
        raise build_field_error(
            ErrorCode.INVALID_REQUEST, "client_id", f"{client_id!r} must match {CLIENT_ID_PATTERN}."
        )
    event = process_action(get_current_member(), client_id, action)
    db.session.commit()
    if event.refusal_code:
        raise build_refusal_error(event, event.refusal_code)
    return event


@blueprint.post("/tasks/<uuid:task_id>/accept")
@require_roles(Role.DRIVER)
@blueprint.arguments(AcceptInputSchema)
@blueprint.response(200, EventResultSchema)
def accept_task(body: Body, task_id: UUID) -> TaskEvent:
    return commit_action(body["client_id"], DriverAction(EventType.ACCEPTED, task_id, body["at"]))


@blueprint.post("/tasks/<uuid:task_id>/decline")
@require_roles(Role.DRIVER)
@blueprint.arguments(DeclineInputSchema)
@blueprint.response(200, EventResultSchema)
def decline_task(body: Body, task_id: UUID) -> TaskEvent:
    action = DriverAction(EventType.DECLINED, task_id, body["at"], payload={"reason": body["reason"]})
    return commit_action(body["client_id"], action)


@blueprint.put("/events/<client_id>")
@require_roles(Role.DRIVER)
@blueprint.arguments(EventInputSchema)
@blueprint.response(200, EventResultSchema)
def put_event(body: Body, client_id: str) -> TaskEvent:
    event_type, receipt, feedback = EventType(body.pop("type")), body.pop("receipt"), body.pop("feedback")
    return commit_action(client_id, DriverAction(event_type, payload=receipt or feedback or {}, **body))


@blueprint.put("/scans/<client_id>")
@require_roles(Role.DRIVER)
@blueprint.arguments(ScanInputSchema)
@blueprint.response(200, EventResultSchema)
def put_scan(body: Body, client_id: str) -> TaskEvent:
    action = DriverAction(
        type=EventType.SCANNED if body["attempt_id"] else EventType.LOADED,
        task_id=body["task_id"],
        at=body["scanned_at"],
        stop_id=body["stop_id"],
        attempt_id=body["attempt_id"],
        payload={name: body[name] for name in ("code", "matched", "matched_code")},
    )
    return commit_action(client_id, action)


@blueprint.get("/tasks/<uuid:task_id>/events")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, EventPageSchema)
def list_task_events(query: Body, task_id: UUID) -> Page[TaskEvent]:
    return fetch_timeline_page(get_visible_task(get_current_member(), task_id), query)
