"""Remembers a company's column mapping and grouping for the next file with the same headers."""

from dropslip.api.idempotency import hash_content
from dropslip.database import db
from dropslip.geocoding.normalization import build_text_key
from dropslip.imports.models import DeliveryImport, ImportGrouping, ImportLayout
from dropslip.imports.reader.column_matching import match_columns
from dropslip.upsert import upsert_rows

# A postcode column is part of most addresses, so grouping by it is never assumed.
DEFAULT_GROUPINGS = (ImportGrouping.TASK_REF, ImportGrouping.DRIVER, ImportGrouping.ZONE)


def list_groupings(delivery_import: DeliveryImport) -> list[ImportGrouping]:
    """Each grouping but NONE has the value of the field that it needs."""
    mapped_fields = delivery_import.column_indexes or {}
    return [grouping for grouping in ImportGrouping if grouping in mapped_fields or grouping == ImportGrouping.NONE]


def fill_layout(delivery_import: DeliveryImport) -> None:
    """Gives the import a mapping if it has none, and a grouping that its mapping supports."""
    if delivery_import.column_indexes is None:
        layout = db.session.get(ImportLayout, (delivery_import.company_id, hash_headers(delivery_import.headers)))
        matched_columns = {field.value: index for field, index in match_columns(delivery_import.headers).items()}
        delivery_import.column_indexes = layout.column_indexes if layout else matched_columns
        delivery_import.grouping = layout.grouping if layout else None
    groupings = list_groupings(delivery_import)
    if delivery_import.grouping not in groupings:
        supported_defaults = (grouping for grouping in DEFAULT_GROUPINGS if grouping in groupings)
        delivery_import.grouping = next(supported_defaults, ImportGrouping.NONE)


def save_layout(delivery_import: DeliveryImport) -> None:
    row = {
        "company_id": delivery_import.company_id,
        "header_hash": hash_headers(delivery_import.headers),
        "column_indexes": delivery_import.column_indexes,
        "grouping": delivery_import.grouping,
    }
    upsert_rows(ImportLayout, [row])


def hash_headers(headers: list[str]) -> str:
    return hash_content(*map(build_text_key, headers))
