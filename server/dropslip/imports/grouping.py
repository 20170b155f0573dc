"""Divides an import's stops into tasks, and gives each task its reference and driver."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import date
from itertools import count
from pathlib import PurePath
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import Row, delete, exists, select, update

from dropslip.database import db
from dropslip.imports.drivers import DriverDirectory
from dropslip.imports.models import DeliveryImport, ImportGrouping, ImportStop, ImportTask
from dropslip.tasks.input_schemas import MAX_REF_LENGTH
from dropslip.tasks.models import MAX_STOP_COUNT, Task

MAX_TASK_COUNT = 1000
# Leaves room for a suffix such as " (12)".
MAX_SUGGESTED_REF_LENGTH = MAX_REF_LENGTH - 7
MAX_UNMATCHED_DRIVER_COUNT = 3

StopSummary = Row[*tuple[Any, ...]]


def assign_tasks(delivery_import: DeliveryImport) -> None:
    """Puts each dated stop that has no task into one. With too many groups it assigns none, which raises a question."""
    delete_empty_tasks(delivery_import)
    stops = db.session.execute(
        select(
            ImportStop.row_number,
            ImportStop.task_id,
            ImportStop.group_key,
            ImportStop.group_label,
            ImportStop.delivery_date,
        )
        .where(ImportStop.import_id == delivery_import.id, ImportStop.group_key.is_not(None))
        .order_by(ImportStop.row_number)
    ).all()
    if len({stop.group_key for stop in stops}) > MAX_TASK_COUNT:
        return
    builder = TaskBuilder(delivery_import, stops)
    changes = [
        {"import_id": delivery_import.id, "row_number": stop.row_number, "task_id": builder.place_stop(stop)}
        for stop in stops
        if stop.task_id is None
    ]
    db.session.flush()
    if changes:
        db.session.execute(update(ImportStop), changes)
    assign_drivers(delivery_import)


def list_import_tasks(delivery_import: DeliveryImport) -> Sequence[ImportTask]:
    statement = select(ImportTask).where(ImportTask.import_id == delivery_import.id).order_by(ImportTask.sort_index)
    return db.session.scalars(statement).all()


def list_taken_refs(company_id: UUID, delivery_dates: set[date]) -> set[tuple[date, str]]:
    statement = select(Task.delivery_date, Task.ref).where(
        Task.company_id == company_id, Task.delivery_date.in_(delivery_dates)
    )
    return {(task.delivery_date, task.ref) for task in db.session.execute(statement)}


def delete_empty_tasks(delivery_import: DeliveryImport) -> None:
    has_stops = exists().where(ImportStop.task_id == ImportTask.id)
    db.session.execute(delete(ImportTask).where(ImportTask.import_id == delivery_import.id, ~has_stops))


class TaskBuilder:
    """Adds a task for each new group, and another whenever a group's task is full."""

    def __init__(self, delivery_import: DeliveryImport, stops: Sequence[StopSummary]) -> None:
        tasks = list_import_tasks(delivery_import)
        self._import = delivery_import
        self._last_tasks = {task.group_key: task for task in tasks}
        self._stop_counts = Counter(stop.task_id for stop in stops)
        self._sort_indexes = count(tasks[-1].sort_index + 1 if tasks else 0)
        self._own_refs = {(task.delivery_date, task.ref) for task in tasks}
        self._taken_refs = list_taken_refs(delivery_import.company_id, {stop.delivery_date for stop in stops})

    def place_stop(self, stop: StopSummary) -> UUID:
        task = self._last_tasks.get(stop.group_key)
        if task is None or self._stop_counts[task.id] >= MAX_STOP_COUNT:
            task = self._last_tasks[stop.group_key] = self._add_task(stop)
        self._stop_counts[task.id] += 1
        return task.id

    def _add_task(self, stop: StopSummary) -> ImportTask:
        task = ImportTask(
            id=uuid4(),
            import_id=self._import.id,
            group_key=stop.group_key,
            sort_index=next(self._sort_indexes),
            ref=self._choose_ref(stop),
            delivery_date=stop.delivery_date,
        )
        self._own_refs.add((task.delivery_date, task.ref))
        db.session.add(task)
        return task

    def _choose_ref(self, stop: StopSummary) -> str:
        """A reference from the file is kept even if a task has it, so that the review shows the clash."""
        # A driver's name must stay out of references, which outlast the deletion of that driver's data.
        has_usable_label = stop.group_label and self._import.grouping != ImportGrouping.DRIVER
        label: str = stop.group_label if has_usable_label else PurePath(self._import.file_name).stem
        is_from_file = self._import.grouping == ImportGrouping.TASK_REF and stop.group_label is not None
        ref, numbers = label[:MAX_REF_LENGTH], count(2)
        while (key := (stop.delivery_date, ref)) in self._own_refs or (key in self._taken_refs and not is_from_file):
            ref = f"{label[:MAX_SUGGESTED_REF_LENGTH]} ({next(numbers)})"
        return ref


def assign_drivers(delivery_import: DeliveryImport) -> None:
    """A task gets a driver only if all its rows that name one name the same."""
    texts_by_task: dict[UUID | None, list[str]] = defaultdict(list)
    named_drivers = db.session.execute(
        select(ImportStop.task_id, ImportStop.driver_text)
        .join(ImportStop.task)
        # A stop that was moved here does not bring its driver along.
        .where(ImportStop.import_id == delivery_import.id, ImportStop.group_key == ImportTask.group_key)
        .where(~ImportStop.is_skipped)
        .distinct()
        .order_by(ImportStop.driver_text)
    )
    for task_id, driver_text in named_drivers:
        if driver_text:
            texts_by_task[task_id].append(driver_text)
    drivers = DriverDirectory(delivery_import.company_id)
    for task in list_import_tasks(delivery_import):
        if not task.is_driver_chosen:
            task.driver = drivers.find_common_driver(texts_by_task[task.id])
            task.unmatched_drivers = [] if task.driver else texts_by_task[task.id][:MAX_UNMATCHED_DRIVER_COUNT]
