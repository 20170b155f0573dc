"""Processes one driver action: lock, check the rule, store the event and its proof, change state."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import any_, bindparam, exists, or_, select
from sqlalchemy.orm import joinedload

from dropslip.api.fields import Body
from dropslip.api.idempotency import hash_content
from dropslip.database import db, get_current_time
from dropslip.errors import ErrorCode, require_found
from dropslip.events import proof
from dropslip.events.history import find_repeated_event
from dropslip.events.models import Attempt, AttemptOutcome, EventFlag, EventType, TaskEvent
from dropslip.events.refusals import build_refusal_error, handle_refused_event
from dropslip.events.rules import RuleState, find_receipt_refusal, find_refusal
from dropslip.events.transitions import apply_attempt_event, apply_load_scan, apply_task_event
from dropslip.members.models import Member
from dropslip.tasks.changes import publish_task_change
from dropslip.tasks.locking import lock_driver
from dropslip.tasks.models import Stop, Task, TaskStatus

MAX_CLOCK_LEAD = timedelta(minutes=5)
PROOF_DEPENDENT_TYPES = (EventType.STOP_RELEASED, EventType.FEEDBACK_WITHDRAWN, EventType.COMPLETED)

# Built once, because building a statement costs about as much as running it.
LOCK_DRIVEN_TASK = (
    select(Task)
    .where(Task.id == bindparam("task_id"), Task.status != TaskStatus.DRAFT)
    .where(or_(Task.driver_id == bindparam("driver_id"), bindparam("driver_id") == any_(Task.former_driver_ids)))
    .with_for_update(key_share=True)
)
SELECT_TASK_STOP = (
    select(Stop)
    .where(Stop.id == bindparam("stop_id"), Stop.task_id == bindparam("task_id"))
    .options(joinedload(Stop.attempt))
)
SELECT_HAS_ACTIVE_STOP = select(exists().where(Stop.active_driver_id == bindparam("driver_id")))


@dataclass(frozen=True)
class DriverAction:
    type: EventType
    task_id: UUID
    at: datetime
    stop_id: UUID | None = None
    attempt_id: str | None = None
    lat: float | None = None
    lng: float | None = None
    # The receipt, the feedback, the scan or the reason for declining.
    payload: Body = field(default_factory=dict)


def process_action(driver: Member, client_id: str, action: DriverAction) -> TaskEvent:
    """Returns the stored event. A refused stop event is stored too, with its `refusal_code`."""
    if action.type == EventType.STOP_UNDERWAY:
        lock_driver(driver)
    task = lock_driven_task(driver, action.task_id)
    content_hash = hash_content(driver.id, vars(action))
    if repeated_event := find_repeated_event(client_id, content_hash):
        return repeated_event
    event = build_event(driver, client_id, content_hash, action)
    if action.stop_id is None:
        process_task_event(driver, event, task, action)
    else:
        process_stop_event(driver, event, task, action)
    return event


def lock_driven_task(driver: Member, task_id: UUID) -> Task:
    task = db.session.scalar(LOCK_DRIVEN_TASK, {"task_id": task_id, "driver_id": driver.id})
    return require_found(task, "task_id", task_id)


def build_event(driver: Member, client_id: str, content_hash: str, action: DriverAction) -> TaskEvent:
    received_at = get_current_time()
    return TaskEvent(
        id=client_id,
        content_hash=content_hash,
        type=action.type,
        actor_id=driver.id,
        task_id=action.task_id,
        stop_id=action.stop_id,
        attempt_id=client_id if action.type == EventType.STOP_UNDERWAY else action.attempt_id,
        at=action.at,
        received_at=received_at,
        lat=action.lat,
        lng=action.lng,
        flags=[EventFlag.FUTURE_TIME] if action.at > received_at + MAX_CLOCK_LEAD else [],
        details={},
        is_conflict=False,
    )


def process_task_event(driver: Member, event: TaskEvent, task: Task, action: DriverAction) -> None:
    if refusal_code := find_refusal(event.type, RuleState(task.status, task.driver_id == driver.id)):
        raise build_refusal_error(event, refusal_code)
    event.details = action.payload
    db.session.add(event)
    apply_task_event(driver, event, task)
    publish_task_change(task, task.stops)


def process_stop_event(driver: Member, event: TaskEvent, task: Task, action: DriverAction) -> None:
    stop = get_task_stop(task, action.stop_id)
    attempt = get_or_create_attempt(driver, event, stop)
    event.refusal_code = find_stop_refusal(driver, task, stop, attempt, action)
    store_proof(driver, event, stop, attempt, action.payload)
    db.session.add(event)
    if attempt is None:
        if event.refusal_code is None:
            apply_load_scan(stop, action.payload)
    elif event.refusal_code is None:
        apply_attempt_event(driver, event, task, stop, attempt)
    else:
        handle_refused_event(event, task, stop, attempt)
    publish_task_change(task, [stop])


def get_task_stop(task: Task, stop_id: UUID | None) -> Stop:
    stop = db.session.scalar(SELECT_TASK_STOP, {"stop_id": stop_id, "task_id": task.id})
    return require_found(stop, "stop_id", stop_id)


def get_or_create_attempt(driver: Member, event: TaskEvent, stop: Stop) -> Attempt | None:
    """A new attempt counts as interrupted until its `stop_underway` is accepted."""
    if event.attempt_id is None:
        return None
    attempt = db.session.get(Attempt, event.attempt_id)
    if attempt is None:
        attempt = Attempt(id=event.attempt_id, stop_id=stop.id, actor_id=driver.id, started_at=event.at)
        attempt.outcome = AttemptOutcome.INTERRUPTED
        db.session.add(attempt)
    is_own_attempt = attempt.stop_id == stop.id and attempt.actor_id == driver.id
    return require_found(attempt if is_own_attempt else None, "attempt_id", event.attempt_id)


def find_stop_refusal(
    driver: Member, task: Task, stop: Stop, attempt: Attempt | None, action: DriverAction
) -> ErrorCode | None:
    is_current_attempt = attempt is not None and stop.attempt_id == attempt.id
    # The proof and the driver's other stops cost a query each, so they are read only for the rules that use them.
    proof_attempt = attempt if action.type in PROOF_DEPENDENT_TYPES else None
    feedback = proof_attempt.accepted_feedback if proof_attempt else None
    state = RuleState(
        task_status=task.status,
        is_task_driver=task.driver_id == driver.id,
        is_task_due=task.delivery_date <= driver.company.get_today(),
        has_active_stop=action.type == EventType.STOP_UNDERWAY and has_active_stop(driver),
        stop_status=stop.status,
        is_stop_withdrawn=stop.withdrawn_at is not None,
        is_stop_reopenable=is_current_attempt and stop.is_reopenable,
        is_attempt_active=is_current_attempt and stop.active_driver_id == driver.id,
        has_receipt=proof_attempt is not None and proof_attempt.accepted_receipt is not None,
        feedback_outcome=feedback.outcome if feedback else None,
    )
    refusal_code = find_refusal(action.type, state)
    if refusal_code is None and action.type == EventType.RECEIPT:
        return find_receipt_refusal(action.payload, stop.allowed_receipt_modes + stop.former_receipt_modes)
    return refusal_code


def has_active_stop(driver: Member) -> bool:
    return bool(db.session.connection().scalar(SELECT_HAS_ACTIVE_STOP, {"driver_id": driver.id}))


def store_proof(driver: Member, event: TaskEvent, stop: Stop, attempt: Attempt | None, payload: Body) -> None:
    if attempt is None or event.type == EventType.SCANNED:
        proof.store_scan(event, stop, attempt, payload)
    elif event.type == EventType.ARRIVED:
        proof.store_arrival(event, stop, attempt)
    elif event.type == EventType.RECEIPT:
        proof.store_receipt(driver, event, stop, attempt, payload)
    elif event.type == EventType.FEEDBACK:
        proof.store_feedback(driver, event, stop, attempt, payload)
    elif event.type == EventType.FEEDBACK_WITHDRAWN:
        proof.withdraw_feedback(event, attempt)
