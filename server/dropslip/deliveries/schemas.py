from marshmallow import fields

from dropslip.api.fields import ResponseSchema, Text, build_clock_time_field, build_enum_field
from dropslip.api.pagination import PageQuerySchema, PageSchema
from dropslip.deliveries.attempts import DeliveryOutcome
from dropslip.deliveries.view import DeliveryStatus
from dropslip.tasks.models import FeedbackCategory, ReceiptMode


class DeliveryQuerySchema(PageQuerySchema):
    search = Text(128, metadata={"description": "Words of the reference, address, recipient or a package code."})


class DeliveryReceiptSchema(ResponseSchema):
    mode = build_enum_field(ReceiptMode)
    receiver_name = fields.String()
    image_key = fields.String(allow_none=True)
    code_verified = fields.Boolean(allow_none=True)
    remark = fields.String(allow_none=True)
    captured_at = fields.AwareDateTime()


class DeliveryAttemptSchema(ResponseSchema):
    id = fields.String()
    outcome = build_enum_field(DeliveryOutcome)
    arrived_at = fields.AwareDateTime(allow_none=True)
    ended_at = fields.AwareDateTime()
    issue_category = build_enum_field(FeedbackCategory, allow_none=True)
    undelivered_codes = fields.List(fields.String())
    receipt = fields.Nested(DeliveryReceiptSchema, allow_none=True)
    is_recorded_by_office = fields.Boolean()


class DeliveryPositionSchema(ResponseSchema):
    lat = fields.Float()
    lng = fields.Float()
    at = fields.AwareDateTime(attribute="seen_at")


class DeliverySchema(ResponseSchema):
    id = fields.UUID(metadata={"description": "The id of the current stop."})
    reference = fields.String(metadata={"description": "The order reference, or else the task's."})
    status = build_enum_field(DeliveryStatus)
    delivery_date = fields.Date()
    window_start = build_clock_time_field(allow_none=True)
    window_end = build_clock_time_field(allow_none=True)
    address = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    recipient_name = fields.String(allow_none=True)
    package_codes = fields.List(fields.String())
    driver_first_name = fields.String(allow_none=True)
    position = fields.Nested(DeliveryPositionSchema, allow_none=True)
    eta = fields.AwareDateTime(allow_none=True)
    eta_updated_at = fields.AwareDateTime(allow_none=True)
    receipt_code = fields.String(allow_none=True)
    confirmed_at = fields.AwareDateTime(allow_none=True)
    underway_at = fields.AwareDateTime(allow_none=True)
    arrived_at = fields.AwareDateTime(allow_none=True)
    completed_at = fields.AwareDateTime(allow_none=True)
    final_attempt = fields.Nested(DeliveryAttemptSchema, allow_none=True)
    earlier_attempts = fields.List(fields.Nested(DeliveryAttemptSchema))


class DeliveryPageSchema(PageSchema):
    items = fields.List(fields.Nested(DeliverySchema))
