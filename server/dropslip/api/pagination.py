"""Keyset pagination behind an opaque cursor."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields, validate
from sqlalchemy import Label, Select, Text, cast, literal, tuple_
from sqlalchemy.sql import SQLColumnExpression

from dropslip.api.fields import Body, ResponseSchema
from dropslip.api.fields import Text as TextField
from dropslip.database import db
from dropslip.errors import ErrorCode, build_field_error

MAX_PAGE_SIZE = 100

Item = TypeVar("Item")


@dataclass
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuerySchema(Schema):
    cursor = TextField(2000)
    limit = fields.Integer(validate=validate.Range(1, MAX_PAGE_SIZE))


class PageSchema(ResponseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


def fetch_page(
    statement: Select[Any], sort_keys: Sequence[SQLColumnExpression[Any]], query: Body, *, descending: bool = False
) -> Page[Any]:
    """Returns one page of the first entity of `statement`. Together, `sort_keys` must be unique and never null."""
    limit = query.get("limit", MAX_PAGE_SIZE)
    keys: list[Label[Any]] = [key.label(f"sort_key_{index}") for index, key in enumerate(sort_keys)]
    # The salt binds a cursor to its sort order, so that its values always fit the columns' types.
    serializer = URLSafeSerializer(current_app.config["SECRET_KEY"], salt=",".join(str(key) for key in sort_keys))
    if query.get("cursor"):
        try:
            values = serializer.loads(query["cursor"])
        except BadData as error:
            raise build_field_error(ErrorCode.INVALID_REQUEST, "cursor", "Not a cursor of this list.") from error
        position = tuple_(*(cast(literal(value, Text), key.type) for key, value in zip(keys, values, strict=True)))
        statement = statement.where(tuple_(*sort_keys) < position if descending else tuple_(*sort_keys) > position)
    order = [key.desc() if descending else key.asc() for key in keys]
    rows = db.session.execute(statement.add_columns(*keys).order_by(*order).limit(limit + 1)).all()
    has_next_page = len(rows) > limit
    next_cursor = serializer.dumps([str(value) for value in rows[limit - 1][-len(keys) :]]) if has_next_page else None
    return Page([row[0] for row in rows[:limit]], next_cursor)
