"""An import belongs to its company's office."""

from uuid import UUID

from sqlalchemy import Select, select

from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode, require_found
from dropslip.imports.models import DeliveryImport, ImportStatus, ImportStop, ImportTask
from dropslip.members.models import Member


def select_visible_imports(member: Member) -> Select[DeliveryImport]:
    return select(DeliveryImport).where(DeliveryImport.company_id == member.company_id)


def get_visible_import(member: Member, import_id: UUID, *, lock: bool = False) -> DeliveryImport:
    statement = select_visible_imports(member).where(DeliveryImport.id == import_id)
    return require_found(db.session.scalar(statement.with_for_update() if lock else statement), "import_id", import_id)


def lock_import_in_review(member: Member, import_id: UUID) -> DeliveryImport:
    delivery_import = get_visible_import(member, import_id, lock=True)
    require_in_review(delivery_import)
    return delivery_import


def require_in_review(delivery_import: DeliveryImport) -> None:
    if delivery_import.status != ImportStatus.IN_REVIEW:
        message = f"import_id={delivery_import.id} has status={delivery_import.status} and cannot be changed."
        raise ApiError(409, ErrorCode.IMPORT_NOT_EDITABLE, message)


def get_import_stop(delivery_import: DeliveryImport, row_number: int) -> ImportStop:
    return require_found(db.session.get(ImportStop, (delivery_import.id, row_number)), "row_number", row_number)


def get_import_task(delivery_import: DeliveryImport, task_id: UUID) -> ImportTask:
    statement = select(ImportTask).where(ImportTask.import_id == delivery_import.id, ImportTask.id == task_id)
    return require_found(db.session.scalar(statement), "task_id", task_id)
