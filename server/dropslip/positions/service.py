"""Keeps each driver's latest position and the ETAs that come with it.

Every driver on the road runs these statements each minute, so they are built once and load no models.
"""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import DateTime, Uuid, and_, bindparam, func, or_, select, update
from sqlalchemy.dialects.postgresql import ARRAY, insert

from dropslip.api.fields import Body
from dropslip.auth.guard import IS_TOKEN_MEMBER
from dropslip.database import connect_autocommit, get_current_time
from dropslip.members.models import Member, Role
from dropslip.positions.models import DriverPosition
from dropslip.tasks.changes import OFFICE_TAGS, emit_task_change
from dropslip.tasks.locking import INCREMENT_REVISION
from dropslip.tasks.models import IS_UNFINISHED_STOP, Stop, Task, TaskStatus

# A stored position further ahead of its arrival than this came from a wrong clock, and yields to any other.
CLOCK_TOLERANCE = timedelta(seconds=60)

IS_RUNNING_TASK = and_(Task.id == bindparam("running_task_id"), Task.status == TaskStatus.IN_PROGRESS)

# The lock makes a write wait for an event of the same task, which may complete the task.
running_task = (
    select(Task.id, Task.driver_id, Task.company_id)
    .where(IS_TOKEN_MEMBER, Member.role == Role.DRIVER, Task.driver_id == Member.id, IS_RUNNING_TASK)
    .with_for_update(of=Task, key_share=True)
    .cte("running_task")
)

REPORTED_COLUMNS = ("stop_id", "lat", "lng", "at", "received_at")
reported_values = [bindparam(name, type_=DriverPosition.__table__.c[name].type) for name in REPORTED_COLUMNS]
position_insert = insert(DriverPosition).from_select(
    ("task_id", "driver_id", *REPORTED_COLUMNS), select(running_task.c.id, running_task.c.driver_id, *reported_values)
)
UPSERT_POSITION = position_insert.on_conflict_do_update(
    index_elements=[DriverPosition.driver_id],
    set_=dict(position_insert.excluded),
    where=or_(
        position_insert.excluded.at >= DriverPosition.at,
        DriverPosition.at > DriverPosition.received_at + CLOCK_TOLERANCE,
    ),
).returning(
    select(running_task.c.company_id).scalar_subquery(),
    select(Stop.customer_id)
    .where(Stop.id == bindparam("stop_id"), Stop.task_id == bindparam("running_task_id"))
    .scalar_subquery(),
)

changed_task = INCREMENT_REVISION.where(IS_RUNNING_TASK).returning(Task.id).cte("changed_task")
new_etas = (
    func.unnest(bindparam("stop_ids", type_=ARRAY(Uuid)), bindparam("etas", type_=ARRAY(DateTime(timezone=True))))
    .table_valued("stop_id", "eta")
    .render_derived()
)
UPDATE_ETAS = (
    update(Stop)
    .where(Stop.id == new_etas.c.stop_id, Stop.task_id == changed_task.c.id, IS_UNFINISHED_STOP)
    .values(eta=new_etas.c.eta, eta_updated_at=bindparam("received_at"))
    .returning(Stop.customer_id)
)


def save_position(token_id: UUID, body: Body) -> bool:
    """Returns False if the position is outdated, or the token is not that of the driver of a task in progress."""
    etas = body["etas"]
    parameters = {"token_id": token_id, "running_task_id": body["task_id"], "received_at": get_current_time()}
    position = {name: body[name] for name in ("stop_id", "lat", "lng", "at")}
    with connect_autocommit() as connection:
        saved_row = connection.execute(UPSERT_POSITION, parameters | position).first()
        if saved_row is None:
            return False
        company_id, *customer_ids = saved_row
        if etas:
            columns = {"stop_ids": [entry["stop_id"] for entry in etas], "etas": [entry["eta"] for entry in etas]}
            customer_ids += connection.scalars(UPDATE_ETAS, parameters | columns)
    emit_task_change(company_id, customer_ids, OFFICE_TAGS if etas else ["positions"])
    return True
