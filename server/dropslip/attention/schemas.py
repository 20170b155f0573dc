from marshmallow import Schema, fields

from dropslip.api.fields import ResponseSchema, Text, build_enum_field
from dropslip.api.pagination import PageSchema
from dropslip.attention.models import AttentionKind
from dropslip.errors import ErrorCode
from dropslip.events.models import EventFlag
from dropslip.members.schemas import MemberReferenceSchema
from dropslip.tasks.schemas import StopSchema, TaskReferenceSchema


class AttentionAttemptSchema(ResponseSchema):
    id = fields.String()
    actor = fields.Nested(MemberReferenceSchema)
    arrival_lat = fields.Float(allow_none=True)
    arrival_lng = fields.Float(allow_none=True)
    arrival_distance_m = fields.Float(allow_none=True)
    arrival_flags = fields.List(build_enum_field(EventFlag))
    refusal_code = build_enum_field(ErrorCode, allow_none=True)


class AttentionItemSchema(ResponseSchema):
    """`at` is when it happened: for a silent driver the last contact, for a late stop the end of its window."""

    key = fields.String()
    kind = build_enum_field(AttentionKind)
    at = fields.DateTime()
    task = fields.Nested(TaskReferenceSchema)
    stop = fields.Nested(StopSchema, allow_none=True)
    attempt = fields.Nested(AttentionAttemptSchema, allow_none=True)


class AttentionPageSchema(PageSchema):
    items = fields.List(fields.Nested(AttentionItemSchema))


class AttentionCountSchema(ResponseSchema):
    item_count = fields.Integer()


class DismissalSchema(Schema):
    key = Text(300, 1, required=True)
