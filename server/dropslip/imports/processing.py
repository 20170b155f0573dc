"""Takes an import from its file to its review in committed steps, so that any worker can resume it."""

from dataclasses import asdict
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from dropslip.database import db, get_current_time
from dropslip.geocoding.service import Geocoder
from dropslip.imports.duplicate_codes import flag_duplicate_codes
from dropslip.imports.grouping import assign_tasks
from dropslip.imports.layouts import fill_layout
from dropslip.imports.models import PROCESSING_STATUSES, DeliveryImport, ImportStatus, ImportStop
from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.stop_parsing import detect_file_date_order
from dropslip.imports.reader.stop_rows import StopRows, collect_stop_rows
from dropslip.imports.reader.table import Table, read_table
from dropslip.imports.reader.unreadable_cells import check_cells_are_readable
from dropslip.imports.stop_checks import check_stop

CHECK_BATCH_SIZE = 500
SAMPLE_ROW_COUNT = 50
MAX_SAMPLE_LENGTH = 80


def process_import(import_id: UUID) -> None:
    """Does nothing for an import that is finished or deleted."""
    geocoder: Geocoder | None = None
    while delivery_import := lock_processing_import(import_id):
        geocoder = geocoder or Geocoder(delivery_import.company)
        if delivery_import.status == ImportStatus.READING:
            read_file(delivery_import)
        else:
            check_next_stops(delivery_import, geocoder)
        delivery_import.updated_at = get_current_time()
        delivery_import.retry_count = 0
        db.session.commit()


def lock_processing_import(import_id: UUID) -> DeliveryImport | None:
    return db.session.scalar(
        select(DeliveryImport)
        .where(DeliveryImport.id == import_id, DeliveryImport.status.in_(PROCESSING_STATUSES))
        .with_for_update()
        .execution_options(populate_existing=True)
    )


def read_file(delivery_import: DeliveryImport) -> None:
    try:
        table = read_table(delivery_import.content, delivery_import.company.phone_region, delivery_import.sheet_name)
        store_columns(delivery_import, table)
        check_cells_are_readable(table, delivery_import.mapping)
    except ImportFileError as error:
        delivery_import.status = ImportStatus.FAILED
        delivery_import.error_code = error.error_code
        delivery_import.error_row_number = error.row_number
        return
    all_stop_rows = collect_stop_rows(table, delivery_import.mapping)
    delivery_import.detected_date_order = detect_file_date_order(all_stop_rows)
    store_stop_rows(delivery_import, all_stop_rows)
    delivery_import.status = ImportStatus.CHECKING


def store_columns(delivery_import: DeliveryImport, table: Table) -> None:
    delivery_import.sheet_name = table.sheet_name
    delivery_import.sheet_names = table.sheet_names
    delivery_import.headers = table.headers
    delivery_import.sample_values = collect_sample_values(table)
    fill_layout(delivery_import)


def collect_sample_values(table: Table) -> list[str]:
    """Returns each column's first value, by which the dispatcher recognises it."""
    sample_values = [""] * len(table.headers)
    for row in reversed(table.rows[:SAMPLE_ROW_COUNT]):
        for index, cell in enumerate(row.cells[: len(sample_values)]):
            sample_values[index] = cell[:MAX_SAMPLE_LENGTH] or sample_values[index]
    return sample_values


def store_stop_rows(delivery_import: DeliveryImport, all_stop_rows: list[StopRows]) -> None:
    """A stop that exists keeps the dispatcher's changes and its pin."""
    rows = [
        {"import_id": delivery_import.id, "row_number": stop.row_number, "source_rows": list(map(asdict, stop.rows))}
        for stop in all_stop_rows
    ]
    db.session.execute(
        delete(ImportStop).where(
            ImportStop.import_id == delivery_import.id,
            ImportStop.row_number.not_in([stop.row_number for stop in all_stop_rows]),
        )
    )
    statement = insert(ImportStop)
    new_values = {"source_rows": statement.excluded.source_rows, "is_checked": False}
    db.session.execute(
        statement.on_conflict_do_update(index_elements=["import_id", "row_number"], set_=new_values), rows
    )


def check_next_stops(delivery_import: DeliveryImport, geocoder: Geocoder) -> None:
    stops = db.session.scalars(
        select(ImportStop)
        .where(ImportStop.import_id == delivery_import.id, ~ImportStop.is_checked)
        .order_by(ImportStop.row_number)
        .limit(CHECK_BATCH_SIZE)
        .execution_options(populate_existing=True)
    ).all()
    # Each address look-up would otherwise flush the stop before it.
    with db.session.no_autoflush:
        for stop in stops:
            check_stop(delivery_import, stop, geocoder)
    if len(stops) < CHECK_BATCH_SIZE:
        assign_tasks(delivery_import)
        flag_duplicate_codes(delivery_import)
        delivery_import.status = ImportStatus.IN_REVIEW
