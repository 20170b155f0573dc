"""Reads all that a stop event depends on, in one statement."""

from typing import Any
from uuid import UUID

from msgspec import Struct
from msgspec.json import decode
from sqlalchemy import ColumnElement, Connection, Select, Text, bindparam, cast, func, or_, select

from dropslip.auth.guard import IS_TOKEN_MEMBER
from dropslip.companies.models import Company
from dropslip.database import Model, get_table
from dropslip.events.actions import DriverAction, build_driver_condition, get_attempt_id
from dropslip.events.latest_proof import find_latest_feedback, find_latest_receipt
from dropslip.events.models import Attempt, Feedback, Receipt, TaskEvent
from dropslip.events.records import AttemptRecord, EventRecord, FeedbackRecord, ReceiptRecord, StopRecord, TaskRecord
from dropslip.members.models import Member, Role
from dropslip.notifications.recording import select_customer_member_ids
from dropslip.tasks.models import IS_UNFINISHED_STOP, Stop, Task


class StopState(Struct):
    driver_id: UUID
    time_zone: str
    has_stop_emails: bool
    task: TaskRecord
    stop: StopRecord
    # The attempt that the event names, and its proof.
    attempt: AttemptRecord | None
    receipts: list[ReceiptRecord]
    feedback_reports: list[FeedbackRecord]
    # The event that an earlier request stored under the same client id.
    stored_event: EventRecord | None
    has_active_stop: bool
    has_other_unfinished_stop: bool
    customer_member_ids: list[UUID]

    @property
    def accepted_receipt(self) -> ReceiptRecord | None:
        return find_latest_receipt(self.receipts, include_refused=False)

    @property
    def accepted_feedback(self) -> FeedbackRecord | None:
        return find_latest_feedback(self.feedback_reports, include_refused=False)


def select_rows(model: type[Model], condition: ColumnElement[bool]) -> Select[Any]:
    """Selects each matching row as one value, which `to_json` turns into an object."""
    return select(get_table(model).table_valued()).where(condition)


def build_state_statement() -> Select[str]:
    attempt_id = bindparam("attempt_id", type_=Text)
    receipts = select_rows(Receipt, Receipt.attempt_id == attempt_id).order_by(Receipt.sequence)
    feedback_reports = select_rows(Feedback, Feedback.attempt_id == attempt_id).order_by(Feedback.sequence)
    active_stops = select(Stop.id).where(Stop.active_driver_id == Member.id).correlate(Member)
    other_stops = select(Stop.id).where(Stop.task_id == Task.id, Stop.id != bindparam("stop_id")).correlate(Task)
    customer_member_ids = select_customer_member_ids(Stop.customer_id).correlate(Stop)
    has_stop_emails = or_(Company.email_on_underway, Company.email_on_delivered, Company.email_on_failed)
    state = (
        select(
            Member.id.label("driver_id"),
            Company.time_zone,
            has_stop_emails.label("has_stop_emails"),
            get_table(Task).table_valued().label("task"),
            get_table(Stop).table_valued().label("stop"),
            select_rows(Attempt, Attempt.id == attempt_id).label("attempt"),
            func.array(receipts.scalar_subquery()).label("receipts"),
            func.array(feedback_reports.scalar_subquery()).label("feedback_reports"),
            select_rows(TaskEvent, TaskEvent.id == bindparam("client_id")).label("stored_event"),
            active_stops.exists().label("has_active_stop"),
            other_stops.where(IS_UNFINISHED_STOP).exists().label("has_other_unfinished_stop"),
            func.array(customer_member_ids.scalar_subquery()).label("customer_member_ids"),
        )
        .where(IS_TOKEN_MEMBER, Member.role == Role.DRIVER, Company.id == Member.company_id)
        .where(Task.id == bindparam("task_id"), build_driver_condition(Member.id))
        .where(Stop.id == bindparam("stop_id"), Stop.task_id == Task.id)
        .subquery("state")
    )
    return select(cast(func.to_json(state.table_valued()), Text))


SELECT_STATE = build_state_statement()


def fetch_stop_state(connection: Connection, token_id: UUID, client_id: str, action: DriverAction) -> StopState | None:
    """Returns None unless the token is that of a driver who may send events to the stop."""
    parameters = {
        "token_id": token_id,
        "client_id": client_id,
        "task_id": action.task_id,
        "stop_id": action.stop_id,
        "attempt_id": get_attempt_id(client_id, action),
    }
    state_json = connection.scalar(SELECT_STATE, parameters)
    return None if state_json is None else decode(state_json, type=StopState)
