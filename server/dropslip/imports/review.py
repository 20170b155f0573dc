"""Describes an import for its review: counts, open questions, and what is wrong with each task."""

from collections import Counter
from dataclasses import dataclass
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from dropslip.database import db
from dropslip.imports.grouping import list_taken_refs
from dropslip.imports.models import (
    COMMITTED_STATUSES,
    DeliveryImport,
    ImportPinStatus,
    ImportStatus,
    ImportStop,
    ImportStopState,
    ImportTask,
)
from dropslip.imports.reader.cell_errors import CellErrorCode
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.stop_checks import has_name_column
from dropslip.members.models import Role


class ImportQuestion(StrEnum):
    """What the file leaves open. Each is answered once, by a setting."""

    ADDRESS_COLUMN = auto()
    DATE_ORDER = auto()
    DEFAULT_DATE = auto()
    RECEIPT_MODES = auto()
    SHIPPER = auto()
    # The grouping gives too many tasks.
    GROUPING = auto()


@dataclass(frozen=True)
class StopCounts:
    total_count: int
    checked_count: int
    ready_count: int
    to_check_count: int
    to_fix_count: int
    skipped_count: int
    # The rest count only stops that are not skipped.
    invalid_count: int
    unconfirmed_pin_count: int
    ambiguous_date_count: int
    undated_count: int
    no_receipt_mode_count: int
    ungrouped_count: int


@dataclass(frozen=True)
class TaskReview:
    task: ImportTask
    stop_count: int
    is_ref_taken: bool
    needs_driver: bool


def has_error(**attributes: str) -> ColumnElement[bool]:
    return ImportStop.errors.contains([attributes])


def count_stops(delivery_import: DeliveryImport) -> StopCounts:
    def count_kept(*conditions: ColumnElement[bool]) -> ColumnElement[int]:
        return func.count().filter(~ImportStop.is_skipped, *conditions)

    def count_missing(field: ImportField, is_empty: ColumnElement[bool]) -> ColumnElement[int]:
        # A row with no address, such as a total, raises no question.
        return count_kept(is_empty, ImportStop.address.is_not(None), ~has_error(field=field))

    counts = {
        "total_count": func.count(),
        "checked_count": func.count().filter(ImportStop.is_checked),
        **{f"{state}_count": func.count().filter(ImportStop.state == state) for state in ImportStopState},
        "invalid_count": count_kept(has_error()),
        "unconfirmed_pin_count": count_kept(ImportStop.pin_status == ImportPinStatus.UNCONFIRMED),
        "ambiguous_date_count": count_kept(has_error(error_code=CellErrorCode.AMBIGUOUS_DATE)),
        "undated_count": count_missing(ImportField.DELIVERY_DATE, ImportStop.delivery_date.is_(None)),
        "no_receipt_mode_count": count_missing(ImportField.RECEIPT_MODES, ImportStop.receipt_modes == []),
        "ungrouped_count": count_kept(ImportStop.group_key.is_not(None), ImportStop.task_id.is_(None)),
    }
    row = db.session.execute(select(*counts.values()).where(ImportStop.import_id == delivery_import.id)).one()
    return StopCounts(**dict(zip(counts, row, strict=True)))


def list_questions(delivery_import: DeliveryImport, counts: StopCounts) -> list[ImportQuestion]:
    if delivery_import.status != ImportStatus.IN_REVIEW:
        return []
    if {ImportField.ADDRESS, ImportField.LATITUDE}.isdisjoint(delivery_import.mapping):
        return [ImportQuestion.ADDRESS_COLUMN]
    is_open = {
        ImportQuestion.DATE_ORDER: counts.ambiguous_date_count > 0,
        ImportQuestion.DEFAULT_DATE: counts.undated_count > 0,
        ImportQuestion.RECEIPT_MODES: counts.no_receipt_mode_count > 0 and not delivery_import.default_receipt_modes,
        ImportQuestion.SHIPPER: not has_name_column(delivery_import) and delivery_import.shipper_id is None,
        ImportQuestion.GROUPING: counts.ungrouped_count > 0,
    }
    return [question for question in is_open if is_open[question]]


def find_ambiguous_date(delivery_import: DeliveryImport) -> str | None:
    errors = db.session.scalar(
        select(ImportStop.errors)
        .where(ImportStop.import_id == delivery_import.id, has_error(error_code=CellErrorCode.AMBIGUOUS_DATE))
        .order_by(ImportStop.row_number)
        .limit(1)
    )
    dates = (error["cell_value"] for error in errors or [] if error["error_code"] == CellErrorCode.AMBIGUOUS_DATE)
    return next(dates, None)


def review_tasks(delivery_import: DeliveryImport) -> dict[UUID, TaskReview]:
    """Returns the tasks that have a stop to import, in order."""
    stop_counts = (
        select(ImportStop.task_id, func.count().label("stop_count"))
        .where(ImportStop.import_id == delivery_import.id, ~ImportStop.is_skipped)
        .group_by(ImportStop.task_id)
        .subquery()
    )
    rows = db.session.execute(
        select(ImportTask, stop_counts.c.stop_count)
        .join(stop_counts, stop_counts.c.task_id == ImportTask.id)
        .options(joinedload(ImportTask.driver))
        .order_by(ImportTask.sort_index)
    ).all()
    ref_counts = Counter((task.delivery_date, task.ref) for task, _stop_count in rows)
    ref_counts.update(list_taken_refs(delivery_import.company_id, {delivery_date for delivery_date, _ in ref_counts}))
    return {
        task.id: TaskReview(
            task,
            stop_count,
            is_ref_taken=ref_counts[task.delivery_date, task.ref] > 1,
            needs_driver=not (task.driver and task.driver.active and task.driver.role == Role.DRIVER),
        )
        for task, stop_count in rows
    }


def find_earlier_upload(delivery_import: DeliveryImport) -> DeliveryImport | None:
    """Returns another upload of the same file, preferring one that created tasks."""
    is_committed = DeliveryImport.status.in_(COMMITTED_STATUSES)
    return db.session.scalar(
        select(DeliveryImport)
        .where(
            DeliveryImport.company_id == delivery_import.company_id,
            DeliveryImport.content_hash == delivery_import.content_hash,
            DeliveryImport.id != delivery_import.id,
            DeliveryImport.status != ImportStatus.FAILED,
            is_committed | (DeliveryImport.created_at < delivery_import.created_at),
        )
        .order_by(is_committed.desc(), DeliveryImport.created_at.desc())
        .limit(1)
    )
