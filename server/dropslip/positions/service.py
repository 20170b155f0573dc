"""Keeps each driver's latest position and the ETAs that come with it."""

from datetime import timedelta

from sqlalchemy import bindparam, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import selectinload

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode
from dropslip.members.models import Member
from dropslip.positions.models import DriverPosition
from dropslip.realtime.changes import get_customer_room, get_office_room, publish_change
from dropslip.tasks.changes import publish_task_change
from dropslip.tasks.locking import lock_task
from dropslip.tasks.models import Stop, Task, TaskStatus
from dropslip.tasks.queries import select_task_summaries
from dropslip.tasks.visibility import build_task_visibility, get_visible_task

# A stored position further ahead of its arrival than this came from a wrong clock, and yields to any other.
CLOCK_TOLERANCE = timedelta(seconds=60)

positions = DriverPosition.__table__
POSITION_VALUES = [bindparam(column.name, type_=column.type) for column in positions.columns]
position_insert = insert(DriverPosition).from_select(
    positions.columns.keys(),
    select(*POSITION_VALUES).where(
        Task.id == bindparam("task_id"), Task.driver_id == bindparam("driver_id"), Task.status == TaskStatus.IN_PROGRESS
    ),
)
# Built once, because every driver on the road runs it each minute.
UPSERT_POSITION = position_insert.on_conflict_do_update(
    index_elements=[DriverPosition.driver_id],
    set_=dict(position_insert.excluded),
    where=or_(
        position_insert.excluded.at >= DriverPosition.at,
        DriverPosition.at > DriverPosition.received_at + CLOCK_TOLERANCE,
    ),
).returning(
    select(Stop.customer_id)
    .where(Stop.id == bindparam("stop_id"), Stop.task_id == bindparam("task_id"))
    .scalar_subquery()
)


def save_position(driver: Member, body: Body) -> None:
    etas = body.pop("etas")
    # Locked before the position's row, which is the order in which completing a task takes them.
    locked_task = lock_task(driver, body["task_id"]) if etas else None
    values = body | {"driver_id": driver.id, "received_at": get_current_time()}
    saved_row = db.session.connection().execute(UPSERT_POSITION, values).one_or_none()
    if saved_row is None:
        require_in_progress(get_visible_task(driver, body["task_id"]))
        return
    publish_change(get_office_room(driver.company_id), ["positions"])
    if customer_id := saved_row[0]:
        publish_change(get_customer_room(customer_id), ["deliveries"])
    if locked_task:
        save_etas(locked_task, etas)


def require_in_progress(task: Task) -> None:
    if task.status != TaskStatus.IN_PROGRESS:
        raise ApiError(409, ErrorCode.TASK_NOT_IN_PROGRESS, f"task_id={task.id} has status={task.status}.")


def save_etas(task: Task, etas: list[Body]) -> None:
    etas_by_stop_id = {entry["stop_id"]: entry["eta"] for entry in etas}
    stops = [stop for stop in task.stops if stop.id in etas_by_stop_id and stop.is_unfinished]
    updated_at = get_current_time()
    for stop in stops:
        stop.eta = etas_by_stop_id[stop.id]
        stop.eta_updated_at = updated_at
    publish_task_change(task, stops)


def fetch_live_task_page(member: Member, query: Body) -> Page[Task]:
    statement = select_task_summaries(build_task_visibility(member), Task.status == TaskStatus.IN_PROGRESS)
    return fetch_page(statement.options(selectinload(Task.position)), [Task.ref, Task.id], query)
