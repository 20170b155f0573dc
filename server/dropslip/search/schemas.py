from marshmallow import fields

from dropslip.api.fields import Text
from dropslip.api.pagination import PageQuerySchema, PageSchema
from dropslip.office.schemas import StopWithTaskSchema

MAX_QUERY_LENGTH = 200


class StopSearchQuerySchema(PageQuerySchema):
    """`customer_id` without `q` lists that customer's delivery history."""

    q = Text(MAX_QUERY_LENGTH)
    customer_id = fields.UUID()


class TaskSearchQuerySchema(PageQuerySchema):
    q = Text(MAX_QUERY_LENGTH, 1, required=True)


class StopSearchPageSchema(PageSchema):
    items = fields.List(fields.Nested(StopWithTaskSchema))
