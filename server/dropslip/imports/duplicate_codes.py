from sqlalchemy import select, update

from dropslip.database import db
from dropslip.imports.models import DeliveryImport, ImportStop


def flag_duplicate_codes(delivery_import: DeliveryImport) -> None:
    """Marks each stop that repeats a package code of an earlier stop, and unmarks the others."""
    stops = db.session.execute(
        select(
            ImportStop.row_number,
            ImportStop.expected_codes,
            ImportStop.accepted_duplicate_code,
            ImportStop.duplicate_code,
            ImportStop.duplicate_row_number,
        )
        .where(ImportStop.import_id == delivery_import.id, ~ImportStop.is_skipped)
        .order_by(ImportStop.row_number)
    )
    first_row_numbers: dict[str, int] = {}
    changes = []
    for row_number, codes, accepted_code, *stored_flag in stops:
        earlier_rows = [(code, first_row_numbers.setdefault(code.upper(), row_number)) for code in codes]
        duplicates = [[code, earlier_row] for code, earlier_row in earlier_rows if earlier_row != row_number]
        flag = duplicates[0] if duplicates and duplicates[0][0] != accepted_code else [None, None]
        if flag != stored_flag:
            key = {"import_id": delivery_import.id, "row_number": row_number}
            changes.append(key | {"duplicate_code": flag[0], "duplicate_row_number": flag[1]})
    if changes:
        db.session.execute(update(ImportStop), changes)
