"""The dispatcher's changes to the stops and tasks of an import under review."""

from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, func, select, update

from dropslip.api.fields import Body
from dropslip.database import db
from dropslip.errors import ErrorCode, build_field_error
from dropslip.geocoding.service import Geocoder
from dropslip.imports.duplicate_codes import flag_duplicate_codes
from dropslip.imports.grouping import assign_tasks
from dropslip.imports.models import DeliveryImport, ImportPinStatus, ImportStop, ImportTask
from dropslip.imports.reader.cells import clean_cell
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.stop_checks import check_stop
from dropslip.imports.visibility import get_import_task
from dropslip.members.models import Member
from dropslip.tasks.models import MAX_STOP_COUNT
from dropslip.tasks.validation import get_active_driver


def change_stop(delivery_import: DeliveryImport, stop: ImportStop, body: Body) -> None:
    if "values" in body:
        stop.edits = stop.edits | {field: clean_cell(text) for field, text in body["values"].items()}
        # Saving a row accepts it as the dispatcher saw it.
        stop.is_reviewed = True
        stop.accepted_duplicate_code = stop.duplicate_code or stop.accepted_duplicate_code
    if "pin" in body:
        stop.edits = stop.edits | {ImportField.LATITUDE: "", ImportField.LONGITUDE: ""}
    if "is_skipped" in body:
        stop.skip_choice = body["is_skipped"]
    check_stop(delivery_import, stop, Geocoder(delivery_import.company))
    if "pin" in body:
        place_pin(stop, body["pin"])
    if stop.task_id is None:
        assign_tasks(delivery_import)
    if "task_id" in body:
        move_stop(stop, get_import_task(delivery_import, body["task_id"]))
    flag_duplicate_codes(delivery_import)


def place_pin(stop: ImportStop, pin: Body) -> None:
    """The pin also serves the file's other rows with this address that have no confirmed one."""
    has_same_address = (ImportStop.address == stop.address) & ImportStop.address.is_not(None)
    is_unconfirmed = ImportStop.pin_status != ImportPinStatus.CONFIRMED
    db.session.execute(
        update(ImportStop)
        .where(ImportStop.import_id == stop.import_id)
        .where((ImportStop.row_number == stop.row_number) | (has_same_address & is_unconfirmed))
        .values(
            lat=pin["lat"],
            lng=pin["lng"],
            precision=None,
            match_label=None,
            pin_status=ImportPinStatus.APPROXIMATE if pin["is_approximate"] else ImportPinStatus.CONFIRMED,
        )
    )


def move_stop(stop: ImportStop, task: ImportTask) -> None:
    if stop.group_key is None:
        raise build_field_error(ErrorCode.INVALID_REQUEST, "task_id", f"row_number={stop.row_number} has no date.")
    other_stops = (ImportStop.task_id == task.id) & (ImportStop.row_number != stop.row_number)
    if db.session.execute(select(func.count()).where(other_stops)).scalar_one() >= MAX_STOP_COUNT:
        raise build_field_error(ErrorCode.TOO_MANY_STOPS, "task_id", f"The task has {MAX_STOP_COUNT} stops already.")
    stop.task = task


def add_task(member: Member, stop: ImportStop, body: Body) -> None:
    """A task exists only while it has a stop, so it starts with `stop`."""
    last_index = db.session.scalar(
        select(func.max(ImportTask.sort_index)).where(ImportTask.import_id == stop.import_id)
    )
    task = ImportTask(id=uuid4(), import_id=stop.import_id, sort_index=(last_index or 0) + 1)
    change_task(member, task, body)
    db.session.add(task)
    move_stop(stop, task)


def change_task(member: Member, task: ImportTask, body: Body) -> None:
    driver_id: UUID | None = body["driver_id"]
    task.driver = get_active_driver(member, driver_id) if driver_id else None
    task.ref, task.delivery_date = body["ref"], body["delivery_date"]
    task.is_driver_chosen = True
    if driver_id:
        task.unmatched_drivers = []


def accept_approximate_pins(delivery_import: DeliveryImport) -> None:
    db.session.execute(
        update(ImportStop)
        .where(ImportStop.import_id == delivery_import.id, ~ImportStop.is_skipped)
        .where(ImportStop.pin_status == ImportPinStatus.UNCONFIRMED)
        .values(pin_status=ImportPinStatus.APPROXIMATE)
    )


def skip_stops(delivery_import: DeliveryImport, condition: ColumnElement[bool]) -> None:
    statement = update(ImportStop).where(ImportStop.import_id == delivery_import.id, condition)
    db.session.execute(statement.values(skip_choice=True))
    flag_duplicate_codes(delivery_import)
