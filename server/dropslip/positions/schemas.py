from marshmallow import Schema, fields, validate

from dropslip.api.fields import ResponseSchema, build_latitude_field, build_longitude_field, build_timestamp_field
from dropslip.api.pagination import PageSchema
from dropslip.tasks.models import MAX_STOP_COUNT
from dropslip.tasks.schemas import TaskSummarySchema


class EtaInputSchema(Schema):
    stop_id = fields.UUID(required=True)
    eta = build_timestamp_field(required=True)


class PositionInputSchema(Schema):
    """`stop_id` is the stop that is underway on the phone."""

    task_id = fields.UUID(required=True)
    stop_id = fields.UUID(load_default=None)
    lat = build_latitude_field(required=True)
    lng = build_longitude_field(required=True)
    at = build_timestamp_field(required=True)
    etas = fields.List(fields.Nested(EtaInputSchema), load_default=list, validate=validate.Length(max=MAX_STOP_COUNT))


class PositionSchema(ResponseSchema):
    stop_id = fields.UUID(allow_none=True)
    lat = fields.Float()
    lng = fields.Float()
    at = fields.DateTime(attribute="seen_at")


class TaskPositionSchema(ResponseSchema):
    position = fields.Nested(PositionSchema, allow_none=True)


class LiveTaskSchema(TaskSummarySchema, TaskPositionSchema):
    pass


class LiveTaskPageSchema(PageSchema):
    items = fields.List(fields.Nested(LiveTaskSchema))
