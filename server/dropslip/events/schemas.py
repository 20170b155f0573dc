from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from dropslip.api.fields import (
    Body,
    ResponseSchema,
    Text,
    build_client_id_field,
    build_enum_field,
    build_latitude_field,
    build_longitude_field,
    build_timestamp_field,
)
from dropslip.api.pagination import PageSchema
from dropslip.errors import ErrorCode
from dropslip.events.models import (
    AttemptOutcome,
    ConflictStatus,
    DriverEventType,
    EventFlag,
    EventType,
    FeedbackOutcome,
)
from dropslip.members.schemas import MemberReferenceSchema
from dropslip.tasks.models import MAX_CODE_COUNT, MAX_CODE_LENGTH, FeedbackCategory, ReceiptMode

MAX_NOTE_LENGTH = 500
MAX_PHOTO_COUNT = 5
# A label such as a QR code can hold far more than a package code.
MAX_SCANNED_CODE_LENGTH = 8000


def build_code_list_field() -> fields.List[str]:
    return fields.List(Text(MAX_CODE_LENGTH, 1), load_default=list, validate=validate.Length(max=MAX_CODE_COUNT))


def require_coordinate_pair(body: Body) -> None:
    if (body["lat"] is None) != (body["lng"] is None):
        raise ValidationError("lat and lng must be given together.", "lat")


class ReceiptInputSchema(Schema):
    mode = build_enum_field(ReceiptMode, required=True)
    receiver_name = Text(200, load_default="")
    image_key = Text(100, 1, load_default=None)
    code = Text(64, load_default=None)
    remark = Text(MAX_NOTE_LENGTH, load_default=None)


class FeedbackInputSchema(Schema):
    category = build_enum_field(FeedbackCategory, required=True)
    outcome = build_enum_field(FeedbackOutcome, required=True)
    note = Text(MAX_NOTE_LENGTH, load_default="")
    photo_keys = fields.List(Text(100, 1), load_default=list, validate=validate.Length(max=MAX_PHOTO_COUNT))
    undelivered_codes = build_code_list_field()


class EventInputSchema(Schema):
    """Every type but `route_ended` names a stop, and every later event of an attempt names the attempt."""

    type = build_enum_field(DriverEventType, required=True)
    task_id = fields.UUID(required=True)
    stop_id = fields.UUID(load_default=None)
    attempt_id = build_client_id_field(load_default=None)
    at = build_timestamp_field(required=True)
    lat = build_latitude_field(load_default=None)
    lng = build_longitude_field(load_default=None)
    receipt = fields.Nested(ReceiptInputSchema, load_default=None)
    feedback = fields.Nested(FeedbackInputSchema, load_default=None)

    @validates_schema
    def validate_fields_of_type(self, body: Body, **_options: Any) -> None:
        require_coordinate_pair(body)
        event_type = body["type"]
        expectations = {
            "stop_id": event_type != EventType.ROUTE_ENDED,
            "attempt_id": event_type not in (EventType.ROUTE_ENDED, EventType.STOP_UNDERWAY),
            "receipt": event_type == EventType.RECEIPT,
            "feedback": event_type == EventType.FEEDBACK,
        }
        for name, is_expected in expectations.items():
            if is_expected != (body[name] is not None):
                raise ValidationError(f"{'Required' if is_expected else 'Not allowed'} for type={event_type}.", name)


class ScanInputSchema(Schema):
    """A scan without `attempt_id` belongs to the load check."""

    task_id = fields.UUID(required=True)
    stop_id = fields.UUID(required=True)
    attempt_id = build_client_id_field(load_default=None)
    code = Text(MAX_SCANNED_CODE_LENGTH, required=True)
    matched = fields.Boolean(required=True)
    matched_code = Text(MAX_CODE_LENGTH, load_default=None)
    scanned_at = build_timestamp_field(required=True)


class AcceptInputSchema(Schema):
    client_id = build_client_id_field(required=True)
    at = build_timestamp_field(required=True)


class DeclineInputSchema(AcceptInputSchema):
    reason = Text(MAX_NOTE_LENGTH, 1, required=True)


class EventResultSchema(ResponseSchema):
    id = fields.String()
    received_at = fields.DateTime()
    flags = fields.List(build_enum_field(EventFlag))
    code_verified = fields.Boolean(attribute="details.code_verified", allow_none=True, dump_default=None)


class DriverReceiptSchema(ResponseSchema):
    mode = build_enum_field(ReceiptMode)
    receiver_name = fields.String()
    image_key = fields.String(allow_none=True)
    code_verified = fields.Boolean(allow_none=True)
    remark = fields.String(allow_none=True)
    captured_at = fields.DateTime()


class ReceiptSchema(DriverReceiptSchema):
    id = fields.UUID()
    code = fields.String(allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    is_refused = fields.Boolean()


class DriverFeedbackSchema(ResponseSchema):
    category = build_enum_field(FeedbackCategory)
    outcome = build_enum_field(FeedbackOutcome)
    note = fields.String()
    photo_keys = fields.List(fields.String())
    undelivered_codes = fields.List(fields.String())
    created_at = fields.DateTime()


class FeedbackSchema(DriverFeedbackSchema):
    id = fields.UUID()
    withdrawn_at = fields.DateTime(allow_none=True)
    is_refused = fields.Boolean()


class ScanSchema(ResponseSchema):
    id = fields.String()
    code = fields.String()
    matched = fields.Boolean()
    matched_code = fields.String(allow_none=True)
    scanned_at = fields.DateTime()


class BaseAttemptSchema(ResponseSchema):
    id = fields.String()
    started_at = fields.DateTime()
    arrived_at = fields.DateTime(allow_none=True)
    arrival_distance_m = fields.Float(allow_none=True)
    arrival_flags = fields.List(build_enum_field(EventFlag))
    ended_at = fields.DateTime(allow_none=True)
    outcome = build_enum_field(AttemptOutcome, allow_none=True)
    scans = fields.List(fields.Nested(ScanSchema))


class DriverAttemptSchema(BaseAttemptSchema):
    receipt = fields.Nested(DriverReceiptSchema, attribute="accepted_receipt", allow_none=True)
    feedback = fields.Nested(DriverFeedbackSchema, attribute="accepted_feedback", allow_none=True)


class AttemptSchema(BaseAttemptSchema):
    """`receipt` and `feedback` are the ones that count; the two lists also hold retaken and withdrawn ones."""

    actor = fields.Nested(MemberReferenceSchema)
    arrival_lat = fields.Float(allow_none=True)
    arrival_lng = fields.Float(allow_none=True)
    receipt = fields.Nested(ReceiptSchema, allow_none=True)
    feedback = fields.Nested(FeedbackSchema, allow_none=True)
    receipts = fields.List(fields.Nested(ReceiptSchema))
    feedback_reports = fields.List(fields.Nested(FeedbackSchema))
    office_reason = fields.String(allow_none=True)
    is_corrected = fields.Boolean()
    conflict_status = build_enum_field(ConflictStatus, allow_none=True)
    refusal_code = build_enum_field(ErrorCode, allow_none=True)


class EventDetailsSchema(Schema):
    """Each event type sets the few fields that describe it."""

    reason = fields.String()
    code = fields.String()
    receipt_mode = build_enum_field(ReceiptMode)
    receiver_name = fields.String()
    code_verified = fields.Boolean()
    category = build_enum_field(FeedbackCategory)
    photo_count = fields.Integer()
    outcome = build_enum_field(AttemptOutcome)
    stop_count = fields.Integer()
    target_task_id = fields.String()
    target_ref = fields.String()
    target_date = fields.String(metadata={"format": "date"})


class StopReferenceSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    address = fields.String()
    name = fields.String(attribute="display_name", allow_none=True)


class EventSchema(ResponseSchema):
    id = fields.String()
    type = build_enum_field(EventType)
    stop = fields.Nested(StopReferenceSchema, allow_none=True)
    attempt_id = fields.String(allow_none=True)
    actor = fields.Nested(MemberReferenceSchema)
    driver = fields.Nested(MemberReferenceSchema, allow_none=True)
    at = fields.DateTime()
    received_at = fields.DateTime()
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    distance_m = fields.Float(allow_none=True)
    flags = fields.List(build_enum_field(EventFlag))
    details = fields.Nested(EventDetailsSchema)
    refusal_code = build_enum_field(ErrorCode, allow_none=True)


class EventPageSchema(PageSchema):
    items = fields.List(fields.Nested(EventSchema))
