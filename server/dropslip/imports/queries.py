"""Builds the responses of the import routes."""

from dataclasses import asdict

from sqlalchemy import case, inspect, select
from sqlalchemy.orm import joinedload

from dropslip.api.fields import Body
from dropslip.api.pagination import Page, fetch_page
from dropslip.database import Model
from dropslip.imports.input_schemas import EDITABLE_FIELDS
from dropslip.imports.layouts import list_groupings
from dropslip.imports.models import DeliveryImport, ImportStop, ImportStopState, ImportTask
from dropslip.imports.reader.cell_errors import CellErrorCode
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.review import (
    TaskReview,
    count_stops,
    find_ambiguous_date,
    find_earlier_upload,
    list_questions,
    review_tasks,
)
from dropslip.imports.stop_checks import load_stop_rows
from dropslip.imports.visibility import get_import_task
from dropslip.tasks.models import ReceiptMode

STATE_RANK = case(*((ImportStop.state == state, rank) for rank, state in enumerate(ImportStopState)))


def get_column_values(record: Model) -> Body:
    return {
        column.key: getattr(record, column.key) for column in inspect(type(record)).column_attrs if not column.deferred
    }


def describe_import(delivery_import: DeliveryImport) -> Body:
    counts = count_stops(delivery_import)
    task_reviews = review_tasks(delivery_import).values()
    fields_by_index = {index: field for field, index in delivery_import.mapping.items()}
    return get_column_values(delivery_import) | {
        "columns": [
            {
                "header": header,
                "sample_value": delivery_import.sample_values[index],
                "field": fields_by_index.get(index),
            }
            for index, header in enumerate(delivery_import.headers)
        ],
        "groupings": list_groupings(delivery_import),
        "default_receipt_modes": list(map(ReceiptMode, delivery_import.default_receipt_modes)),
        "shipper": delivery_import.shipper,
        "questions": list_questions(delivery_import, counts),
        "ambiguous_date": find_ambiguous_date(delivery_import) if counts.ambiguous_date_count else None,
        "counts": {
            **asdict(counts),
            "task_count": len(task_reviews),
            "no_driver_task_count": sum(review.needs_driver for review in task_reviews),
            "taken_ref_task_count": sum(review.is_ref_taken for review in task_reviews),
        },
        "earlier_upload": find_earlier_upload(delivery_import),
    }


def describe_stop(delivery_import: DeliveryImport, stop: ImportStop) -> Body:
    values = load_stop_rows(stop).values
    return get_column_values(stop) | {
        "values": {field.value: values.get(field, "") for field in EDITABLE_FIELDS},
        "errors": [describe_error(delivery_import, error) for error in stop.errors],
        "task_ref": stop.task.ref if stop.task else None,
        "delivery_date": stop.task.delivery_date if stop.task else None,
    }


def describe_error(delivery_import: DeliveryImport, error: Body) -> Body:
    column_index = (delivery_import.column_indexes or {}).get(error["field"])
    return error | {
        "field": error["field"] and ImportField(error["field"]),
        "column_name": None if column_index is None else delivery_import.headers[column_index],
        "error_code": CellErrorCode(error["error_code"]),
    }


def list_stops(delivery_import: DeliveryImport, query: Body) -> Page[Body]:
    """One task's stops are in file order. Otherwise those to fix come first."""
    statement = (
        select(ImportStop).where(ImportStop.import_id == delivery_import.id).options(joinedload(ImportStop.task))
    )
    if "state" in query:
        statement = statement.where(ImportStop.state.in_(query["state"]))
    if "task_id" in query:
        statement = statement.where(ImportStop.task_id == get_import_task(delivery_import, query["task_id"]).id)
        page = fetch_page(statement, [ImportStop.row_number], query)
    else:
        page = fetch_page(statement, [STATE_RANK, ImportStop.row_number], query)
    return Page([describe_stop(delivery_import, stop) for stop in page.items], page.next_cursor)


def list_tasks(delivery_import: DeliveryImport, query: Body) -> Page[TaskReview]:
    reviews = review_tasks(delivery_import)
    page = fetch_page(select(ImportTask).where(ImportTask.id.in_(reviews)), [ImportTask.sort_index], query)
    return Page([reviews[task.id] for task in page.items], page.next_cursor)
