"""Starts an import and changes its settings."""

import hashlib

from sqlalchemy import delete, exists, func, select

from dropslip.api.fields import Body
from dropslip.api.idempotency import require_same_content
from dropslip.customers.visibility import get_company_customer
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode, build_field_error
from dropslip.imports.layouts import save_layout
from dropslip.imports.models import COMMITTED_STATUSES, DeliveryImport, ImportGrouping, ImportStatus, ImportStop
from dropslip.imports.reader.cells import clean_cell
from dropslip.imports.reader.table import is_workbook, measure_content, read_table
from dropslip.imports.visibility import select_visible_imports
from dropslip.members.models import Member
from dropslip.tasks.locking import lock_company

# A file within these bounds is processed within the request.
MAX_SMALL_WORKBOOK_BYTES = 128 * 1024
MAX_SMALL_ROW_COUNT = 200
MAX_FILE_NAME_LENGTH = 200
DEFAULT_FILE_NAME = "Import"
PLAIN_SETTINGS = ("grouping", "date_order", "default_date", "default_receipt_modes")


def create_import(member: Member, client_id: str, file_name: str, content: bytes) -> DeliveryImport:
    """Returns the first result again for a repeated `client_id`."""
    is_large = is_large_file(content, member.company.phone_region)
    content_hash = hashlib.sha256(content).hexdigest()
    lock_company(member)
    delivery_import = db.session.scalar(select_visible_imports(member).where(DeliveryImport.client_id == client_id))
    if delivery_import is not None:
        require_same_content(client_id, delivery_import.content_hash, content_hash)
        return delivery_import
    delivery_import = DeliveryImport(
        company_id=member.company_id,
        client_id=client_id,
        file_name=clean_cell(file_name)[:MAX_FILE_NAME_LENGTH] or DEFAULT_FILE_NAME,
        content=content,
        content_hash=content_hash,
        is_large=is_large,
    )
    db.session.add(delivery_import)
    return delivery_import


def is_large_file(content: bytes, region: str) -> bool:
    """Raises for an unreadable file. Only a large workbook is too slow to read here; its faults come from the job."""
    if is_workbook(content) and measure_content(content) > MAX_SMALL_WORKBOOK_BYTES:
        return True
    return len(read_table(content, region).rows) > MAX_SMALL_ROW_COUNT


def change_settings(delivery_import: DeliveryImport, body: Body) -> None:
    """Queues the import to be processed again. The dispatcher's fixes stay, unless the sheet changes."""
    if "shipper_id" in body:
        shipper_id = body["shipper_id"]
        delivery_import.shipper = get_company_customer(delivery_import.company_id, shipper_id) if shipper_id else None
    if "column_fields" in body:
        change_columns(delivery_import, body["column_fields"])
    for name in PLAIN_SETTINGS:
        if name in body:
            setattr(delivery_import, name, body[name])
    if "column_fields" in body or "grouping" in body:
        save_layout(delivery_import)
    if body.get("sheet_name", delivery_import.sheet_name) != delivery_import.sheet_name:
        change_sheet(delivery_import, body["sheet_name"])
    delivery_import.status = ImportStatus.READING


def change_columns(delivery_import: DeliveryImport, column_fields: list[str | None]) -> None:
    if len(column_fields) != len(delivery_import.headers):
        message = f"Has {len(column_fields)} items, but the file has {len(delivery_import.headers)} columns."
        raise build_field_error(ErrorCode.INVALID_REQUEST, "column_fields", message)
    column_indexes = {str(field): index for index, field in enumerate(column_fields) if field}
    if len(column_indexes) != sum(1 for field in column_fields if field):
        raise build_field_error(ErrorCode.INVALID_REQUEST, "column_fields", "Names one field for two columns.")
    delivery_import.column_indexes = column_indexes
    if delivery_import.grouping == ImportGrouping.NONE:
        # Lets a newly mapped task or driver column take effect.
        delivery_import.grouping = None


def change_sheet(delivery_import: DeliveryImport, sheet_name: str) -> None:
    if sheet_name not in delivery_import.sheet_names:
        message = f"{sheet_name!r} is not one of {delivery_import.sheet_names}."
        raise build_field_error(ErrorCode.INVALID_REQUEST, "sheet_name", message)
    delivery_import.sheet_name = sheet_name
    delivery_import.column_indexes = None
    db.session.execute(delete(ImportStop).where(ImportStop.import_id == delivery_import.id))


def discard_import(delivery_import: DeliveryImport) -> None:
    if delivery_import.status in COMMITTED_STATUSES:
        message = f"import_id={delivery_import.id} has created tasks and cannot be discarded."
        raise ApiError(409, ErrorCode.IMPORT_NOT_EDITABLE, message)
    db.session.delete(delivery_import)


def delete_imports_naming_driver(driver: Member) -> None:
    """For a data deletion: an import under review shows its file's cells. A committed one keeps none."""
    names = [text.lower() for text in (driver.email, driver.display_name) if text]
    names_driver = exists(
        select(ImportStop).where(
            ImportStop.import_id == DeliveryImport.id, func.lower(ImportStop.driver_text).in_(names)
        )
    )
    db.session.execute(delete(DeliveryImport).where(DeliveryImport.company_id == driver.company_id, names_driver))
