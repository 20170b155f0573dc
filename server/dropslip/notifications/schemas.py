from marshmallow import Schema, fields, validate

from dropslip.api.fields import ResponseSchema, build_enum_field
from dropslip.api.pagination import MAX_PAGE_SIZE, PageSchema
from dropslip.members.schemas import MemberReferenceSchema
from dropslip.notifications.models import NotificationType

MAX_NOTIFICATION_ID = 2**63 - 1


class NotificationParametersSchema(ResponseSchema):
    """What the app needs to word a notification. A value that its type does not use is null."""

    task_ref = fields.String(allow_none=True, dump_default=None)
    delivery_date = fields.String(allow_none=True, dump_default=None, metadata={"format": "date"})
    stop_number = fields.Integer(allow_none=True, dump_default=None)
    address = fields.String(allow_none=True, dump_default=None)
    reason = fields.String(allow_none=True, dump_default=None)
    category = fields.String(allow_none=True, dump_default=None)


class NotificationSchema(ResponseSchema):
    id = fields.Integer()
    type = build_enum_field(NotificationType)
    task_id = fields.UUID(allow_none=True)
    stop_id = fields.UUID(allow_none=True)
    driver = fields.Nested(MemberReferenceSchema, allow_none=True)
    parameters = fields.Nested(NotificationParametersSchema)
    created_at = fields.AwareDateTime()
    read_at = fields.AwareDateTime(allow_none=True)


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema))
    unread_count = fields.Integer()


class NotificationSelectionSchema(Schema):
    ids = fields.List(
        fields.Integer(validate=validate.Range(1, MAX_NOTIFICATION_ID)),
        validate=validate.Length(max=MAX_PAGE_SIZE),
        metadata={"description": "Omit it to select every notification."},
    )
