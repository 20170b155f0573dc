from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from dropslip.api.fields import (
    Body,
    ResponseSchema,
    Text,
    build_client_id_field,
    build_date_field,
    build_enum_field,
    build_latitude_field,
    build_longitude_field,
)
from dropslip.events.schemas import MAX_NOTE_LENGTH, AttemptSchema, build_code_list_field
from dropslip.office.outcomes import OfficeOutcome
from dropslip.tasks.input_schemas import MAX_REF_LENGTH
from dropslip.tasks.models import MAX_STOP_COUNT, FeedbackCategory
from dropslip.tasks.schemas import StopSchema, TaskReferenceSchema


class NewTargetTaskSchema(Schema):
    ref = Text(MAX_REF_LENGTH, 1, required=True)
    delivery_date = build_date_field(required=True)
    driver_id = fields.UUID(required=True)


class TransferSchema(Schema):
    """Give `target_task_id` for a published task that has not ended, or `new_task` to publish one."""

    client_id = build_client_id_field(required=True)
    target_task_id = fields.UUID(load_default=None)
    new_task = fields.Nested(NewTargetTaskSchema, load_default=None)

    @validates_schema
    def validate_target(self, body: Body, **_options: Any) -> None:
        if (body["target_task_id"] is None) == (body["new_task"] is None):
            raise ValidationError("Give exactly one of target_task_id and new_task.", "target_task_id")


class MoveSchema(TransferSchema):
    stop_ids = fields.List(fields.UUID(), required=True, validate=validate.Length(1, MAX_STOP_COUNT))


class OutcomeInputSchema(Schema):
    """`pending` takes back a wrong outcome while the task is in progress."""

    client_id = build_client_id_field(required=True)
    outcome = build_enum_field(OfficeOutcome, required=True)
    reason = Text(MAX_NOTE_LENGTH, 1, required=True)
    receiver_name = Text(200, load_default="")
    image_key = Text(100, 1, load_default=None)
    category = build_enum_field(FeedbackCategory, load_default=None)
    undelivered_codes = build_code_list_field()


class PinInputSchema(Schema):
    lat = build_latitude_field(required=True)
    lng = build_longitude_field(required=True)


class ConflictDecisionSchema(Schema):
    attempt_id = build_client_id_field(required=True)


class StopWithTaskSchema(StopSchema):
    task = fields.Nested(TaskReferenceSchema)


class StopDetailSchema(ResponseSchema):
    """`attempts` is oldest first. `linked_stops` is the stop and its moved or rescheduled copies, oldest first."""

    stop = fields.Nested(StopWithTaskSchema)
    attempts = fields.List(fields.Nested(AttemptSchema))
    current_attempt_id = fields.String(allow_none=True)
    linked_stops = fields.List(fields.Nested(StopWithTaskSchema))
