from collections.abc import Iterable, Mapping
from typing import Any

from sqlalchemy.dialects.postgresql import insert

from dropslip.database import Model, db, get_table


def upsert_rows(model: type[Model], rows: Iterable[Mapping[str, Any]], *, replace: bool = True) -> None:
    """Inserts `rows`. A row whose primary key exists replaces the stored one, or with `replace=False` is ignored."""
    table = get_table(model)
    key_names = table.primary_key.columns.keys()
    rows_by_key = {tuple(row[name] for name in key_names): row for row in rows}
    if not rows_by_key:
        return
    statement = insert(table)
    if replace:
        new_values = {name: value for name, value in statement.excluded.items() if name not in key_names}
        statement = statement.on_conflict_do_update(index_elements=key_names, set_=new_values)
    else:
        statement = statement.on_conflict_do_nothing()
    # Writing in key order keeps two transactions from locking the same rows in opposite orders.
    db.session.execute(statement, [rows_by_key[key] for key in sorted(rows_by_key)])
