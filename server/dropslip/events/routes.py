import re
from uuid import UUID

from flask import g

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import CLIENT_ID_PATTERN, Body
from dropslip.api.pagination import Page, PageQuerySchema
from dropslip.auth.guard import (
    authorize_member,
    get_bearer_token,
    get_current_member,
    require_roles,
    require_signed_token,
)
from dropslip.database import connect_autocommit, db
from dropslip.errors import ApiError, ErrorCode, build_field_error
from dropslip.events.actions import DriverAction
from dropslip.events.models import EventType, TaskEvent
from dropslip.events.records import EventRecord
from dropslip.events.refusals import build_refusal_error
from dropslip.events.schemas import (
    AcceptInputSchema,
    DeclineInputSchema,
    EventInputSchema,
    EventPageSchema,
    EventResultSchema,
    ScanInputSchema,
)
from dropslip.events.stop_events import process_stop_action
from dropslip.events.task_events import process_task_action
from dropslip.events.timeline import fetch_timeline_page
from dropslip.members.models import OFFICE_ROLES, Member, Role
from dropslip.tasks.visibility import get_visible_task

blueprint = Blueprint("events", __name__)


def require_client_id(client_id: str) -> None:
    if not re.fullmatch(CLIENT_ID_PATTERN, client_id):
        raise build_field_error(
            ErrorCode.INVALID_REQUEST, "client_id", f"{client_id!r} must match {CLIENT_ID_PATTERN}."
        )


def commit_task_action(driver: Member, client_id: str, action: DriverAction) -> TaskEvent:
    event = process_task_action(driver, client_id, action)
    db.session.commit()
    return event


def commit_stop_action(client_id: str, action: DriverAction) -> EventRecord:
    """A refused event is committed too, before its refusal is raised."""
    with connect_autocommit() as connection:
        event = process_stop_action(connection, g.token_id, client_id, action)
    if event is None:
        # One statement checked the token, the role, the task and the stop. Find which of them failed.
        authorize_member(get_bearer_token(), Role.DRIVER)
        raise ApiError(404, ErrorCode.NOT_FOUND, f"No record has task_id={action.task_id}, stop_id={action.stop_id}.")
    g.member_id = event.actor_id
    if event.refusal_code:
        raise build_refusal_error(event, event.refusal_code)
    return event


@blueprint.post("/tasks/<uuid:task_id>/accept")
@require_roles(Role.DRIVER)
@blueprint.arguments(AcceptInputSchema)
@blueprint.response(200, EventResultSchema)
def accept_task(body: Body, task_id: UUID) -> TaskEvent:
    action = DriverAction(EventType.ACCEPTED, task_id, body["at"])
    return commit_task_action(get_current_member(), body["client_id"], action)


@blueprint.post("/tasks/<uuid:task_id>/decline")
@require_roles(Role.DRIVER)
@blueprint.arguments(DeclineInputSchema)
@blueprint.response(200, EventResultSchema)
def decline_task(body: Body, task_id: UUID) -> TaskEvent:
    action = DriverAction(EventType.DECLINED, task_id, body["at"], payload={"reason": body["reason"]})
    return commit_task_action(get_current_member(), body["client_id"], action)


@blueprint.put("/events/<client_id>")
@require_signed_token
@blueprint.arguments(EventInputSchema)
@blueprint.response(200, EventResultSchema)
def put_event(body: Body, client_id: str) -> TaskEvent | EventRecord:
    require_client_id(client_id)
    event_type, receipt, feedback = EventType(body.pop("type")), body.pop("receipt"), body.pop("feedback")
    action = DriverAction(event_type, payload=receipt or feedback or {}, **body)
    if action.stop_id is None:
        return commit_task_action(authorize_member(get_bearer_token(), Role.DRIVER), client_id, action)
    return commit_stop_action(client_id, action)


@blueprint.put("/scans/<client_id>")
@require_signed_token
@blueprint.arguments(ScanInputSchema)
@blueprint.response(200, EventResultSchema)
def put_scan(body: Body, client_id: str) -> EventRecord:
    require_client_id(client_id)
    action = DriverAction(
        type=EventType.SCANNED if body["attempt_id"] else EventType.LOADED,
        task_id=body["task_id"],
        at=body["scanned_at"],
        stop_id=body["stop_id"],
        attempt_id=body["attempt_id"],
        payload={name: body[name] for name in ("code", "matched", "matched_code")},
    )
    return commit_stop_action(client_id, action)


@blueprint.get("/tasks/<uuid:task_id>/events")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, EventPageSchema)
def list_task_events(query: Body, task_id: UUID) -> Page[TaskEvent]:
    return fetch_timeline_page(get_visible_task(get_current_member(), task_id), query)
