"""Writes a stop event's records in one statement, unless its task has changed since it was read."""

from functools import cache
from uuid import UUID

from msgspec import Struct
from msgspec.json import encode
from psycopg.errors import ForeignKeyViolation, UniqueViolation
from sqlalchemy import (
    JSON,
    Connection,
    Function,
    Insert,
    Select,
    TableValuedAlias,
    Text,
    Update,
    bindparam,
    cast,
    insert,
    select,
    text,
    update,
)
from sqlalchemy.exc import IntegrityError

from dropslip.database import Model, db, get_table
from dropslip.events import models, records
from dropslip.events.stop_change import StopChange
from dropslip.media.attachment import attach_media, build_missing_media_error
from dropslip.notifications.models import Notification
from dropslip.tasks.locking import INCREMENT_REVISION
from dropslip.tasks.models import Stop, Task

RecordClass = type[Struct]

MODELS: dict[RecordClass, type[Model]] = {
    records.StopProgress: Stop,
    records.AttemptRecord: models.Attempt,
    records.EventRecord: models.TaskEvent,
    records.ReceiptRecord: models.Receipt,
    records.FeedbackRecord: models.Feedback,
    records.PackageScanRecord: models.ScanRecord,
    records.NotificationRecord: Notification,
}

# Waits for the task's lock and takes it. It returns no row if the revision has moved on, and then nothing is written.
unchanged_task = (
    INCREMENT_REVISION.where(Task.id == bindparam("changed_task_id"), Task.revision == bindparam("expected_revision"))
    .returning(Task.id)
    .cte("unchanged_task")
)
IS_TASK_UNCHANGED = select(unchanged_task).exists()


def build_json_rows(function_name: str, record_class: RecordClass) -> TableValuedAlias:
    """Reads the JSON parameter that is named after `record_class` as rows of its table."""
    row_type = text(f"NULL::{MODELS[record_class].__tablename__}")
    json_value = cast(bindparam(record_class.__name__, type_=Text), JSON)
    return Function(function_name, row_type, json_value).table_valued(*record_class.__struct_fields__)


def build_insert(record_class: RecordClass) -> Insert:
    rows = build_json_rows("json_populate_recordset", record_class)
    source = select(rows).where(IS_TASK_UNCHANGED)
    return insert(MODELS[record_class]).from_select(record_class.__struct_fields__, source, include_defaults=False)


def build_update(record_class: RecordClass) -> Update:
    table = get_table(MODELS[record_class])
    row = build_json_rows("json_populate_record", record_class)
    values = {name: row.c[name] for name in record_class.__struct_fields__ if name != "id"}
    return update(table).where(table.c.id == row.c.id, IS_TASK_UNCHANGED).values(values)


@cache
def build_save_statement(
    inserted_classes: tuple[RecordClass, ...], updated_classes: tuple[RecordClass, ...]
) -> Select[UUID]:
    inserts = [build_insert(record_class).cte() for record_class in inserted_classes]
    updates = [build_update(record_class).cte() for record_class in updated_classes]
    return select(unchanged_task.c.id).add_cte(*inserts, *updates)


def write_records(connection: Connection, change: StopChange) -> bool:
    statement = build_save_statement(tuple(change.inserted_records), tuple(change.updated_records))
    parameters = {
        record_class.__name__: encode(value).decode()
        for record_class, value in (change.inserted_records | change.updated_records).items()
    }
    task = change.state.task
    try:
        task_id = connection.scalar(
            statement, {"changed_task_id": task.id, "expected_revision": task.revision, **parameters}
        )
    except IntegrityError as error:
        # A request for another task has taken the same client id, or set another of the driver's stops underway.
        if isinstance(error.orig, UniqueViolation):
            return False
        if isinstance(error.orig, ForeignKeyViolation) and error.orig.diag.constraint_name == "fk_receipts_image_key":
            raise build_missing_media_error(change.image_keys[0]) from error
        raise
    return task_id is not None


def save_change(autocommit_connection: Connection, change: StopChange) -> bool:
    """Commits `change`. Returns False, having written nothing, if its state is outdated."""
    if not change.image_keys and not change.follow_ups:
        return write_records(autocommit_connection, change)
    if not write_records(db.session.connection(), change):
        db.session.rollback()
        return False
    attach_media(change.event.actor_id, change.image_keys, change.stop.id)
    if change.follow_ups:
        stop = db.session.get_one(Stop, change.stop.id)
        for follow_up in change.follow_ups:
            follow_up(stop)
    db.session.commit()
    return True
