"""Search conditions whose selectivity PostgreSQL can estimate."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func
from sqlalchemy.orm import QueryableAttribute

from dropslip.database import db

MAX_LISTED_ID_COUNT = 1000
TRIGRAM_LENGTH = 3


def build_term_condition(column: QueryableAttribute[str], term: str) -> ColumnElement[bool]:
    """`term` holds only letters and digits. With LIKE, one that has no trigram would read the whole trigram index."""
    return column.like(f"%{term}%") if len(term) >= TRIGRAM_LENGTH else func.strpos(column, term) > 0


def build_id_condition(
    column: QueryableAttribute[UUID | None], id_statement: Select[UUID], equivalent_condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Returns `column IN` the ids that `id_statement` selects now, or `equivalent_condition` if there are many.

    Beside an OR, a subquery or a join makes the planner scan every stop instead of the trigram index.
    """
    ids = db.session.scalars(id_statement.limit(MAX_LISTED_ID_COUNT + 1)).all()
    return equivalent_condition if len(ids) > MAX_LISTED_ID_COUNT else column.in_(ids)
