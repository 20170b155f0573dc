from datetime import timedelta
from uuid import UUID

from celery import Task, shared_task
from sqlalchemy import delete, select

from dropslip.database import db, get_current_time
from dropslip.errors import ErrorCode
from dropslip.imports.models import COMMITTED_STATUSES, PROCESSING_STATUSES, DeliveryImport, ImportStatus
from dropslip.imports.processing import process_import

STALL_TIMEOUT = timedelta(minutes=1)
MAX_RETRY_COUNT = 3
REVIEW_RETENTION_PERIOD = timedelta(days=7)


def start_processing(delivery_import: DeliveryImport) -> None:
    """Call it after the commit that queued the import. A small file is finished when this returns."""
    if delivery_import.is_large:
        process_large_import.delay(str(delivery_import.id))
    else:
        process_import(delivery_import.id)


@shared_task
def process_large_import(import_id: str) -> None:
    process_import(UUID(import_id))


@shared_task
def retry_stalled_imports() -> None:
    """Resumes imports whose message was lost or whose worker died. One that never advances fails."""
    stalled_imports = db.session.scalars(
        select(DeliveryImport)
        .where(DeliveryImport.status.in_(PROCESSING_STATUSES))
        .where(DeliveryImport.updated_at < get_current_time() - STALL_TIMEOUT)
        .with_for_update(skip_locked=True)
    ).all()
    for delivery_import in stalled_imports:
        delivery_import.retry_count += 1
        if delivery_import.retry_count > MAX_RETRY_COUNT:
            delivery_import.status = ImportStatus.FAILED
            delivery_import.error_code = ErrorCode.IMPORT_FAILED
    db.session.commit()
    for delivery_import in stalled_imports:
        process_large_import.delay(str(delivery_import.id))


@shared_task
def delete_abandoned_imports() -> None:
    db.session.execute(
        delete(DeliveryImport)
        .where(DeliveryImport.status.not_in(COMMITTED_STATUSES))
        .where(DeliveryImport.updated_at < get_current_time() - REVIEW_RETENTION_PERIOD)
    )
    db.session.commit()


SCHEDULE: list[tuple[Task, timedelta]] = [
    (retry_stalled_imports, timedelta(seconds=30)),
    (delete_abandoned_imports, timedelta(hours=6)),
]
