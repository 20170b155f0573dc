"""Search conditions whose selectivity PostgreSQL can estimate."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select
from sqlalchemy.orm import QueryableAttribute

from dropslip.database import db

MAX_LISTED_ID_COUNT = 1000


def build_id_condition(column: QueryableAttribute[UUID | None], id_statement: Select[UUID]) -> ColumnElement[bool]:
    """Returns `column IN id_statement`, with the ids read beforehand unless there are many.

    Beside an OR, a subquery makes the planner expect many matches and scan every stop instead of the trigram index.
    """
    ids = db.session.scalars(id_statement.limit(MAX_LISTED_ID_COUNT + 1)).all()
    return column.in_(id_statement if len(ids) > MAX_LISTED_ID_COUNT else ids)
