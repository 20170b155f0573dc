from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load, validate, validates_schema

from dropslip.api.fields import (
    Body,
    Email,
    Text,
    build_client_id_field,
    build_clock_time_field,
    build_date_field,
    build_enum_field,
    build_latitude_field,
    build_longitude_field,
)
from dropslip.api.pagination import PageQuerySchema
from dropslip.events.schemas import build_code_list_field, require_coordinate_pair
from dropslip.tasks.models import MAX_STOP_COUNT, ReceiptMode, TaskStatus

MAX_REF_LENGTH = 64
OPTIONAL_TEXT_FIELDS = ("contact_phone", "order_reference", "recipient_name", "notes")


class StopInputSchema(Schema):
    """`id` names an existing stop of the task. Send `lat` and `lng` only once the pin is confirmed."""

    id = fields.UUID(load_default=None)
    customer_id = fields.UUID(load_default=None)
    address = Text(500, load_default="")
    lat = build_latitude_field(load_default=None)
    lng = build_longitude_field(load_default=None)
    pin_is_approximate = fields.Boolean(load_default=False)
    contact_phone = Text(50, load_default=None)
    order_reference = Text(100, load_default=None)
    recipient_name = Text(200, load_default=None)
    recipient_email = Email(load_default=None)
    window_start = build_clock_time_field(load_default=None)
    window_end = build_clock_time_field(load_default=None)
    expected_codes = build_code_list_field()
    allowed_receipt_modes = fields.List(build_enum_field(ReceiptMode), load_default=list)
    notes = Text(1000, load_default=None)

    @validates_schema
    def validate_pairs(self, body: Body, **_options: Any) -> None:
        require_coordinate_pair(body)
        if body["window_start"] and body["window_end"] and body["window_start"] >= body["window_end"]:
            raise ValidationError("Must be later than window_start.", "window_end")

    @post_load
    def normalize_values(self, body: Body, **_options: Any) -> Body:
        return body | {
            **{name: body[name] or None for name in OPTIONAL_TEXT_FIELDS},
            "expected_codes": list(dict.fromkeys(body["expected_codes"])),
            "allowed_receipt_modes": [mode for mode in ReceiptMode if mode in body["allowed_receipt_modes"]],
        }


class TaskContentSchema(Schema):
    ref = Text(MAX_REF_LENGTH, 1, required=True)
    delivery_date = build_date_field(required=True)
    driver_id = fields.UUID(load_default=None)
    stops = fields.List(fields.Nested(StopInputSchema), required=True, validate=validate.Length(max=MAX_STOP_COUNT))
    publish = fields.Boolean(load_default=False)


class TaskCreationSchema(TaskContentSchema):
    client_id = build_client_id_field(required=True)


class TaskEditSchema(TaskContentSchema):
    """`stops` lists, in planned order, every stop that is neither withdrawn nor moved; an omitted one is removed."""

    version = fields.Integer(required=True)


class ReassignmentSchema(Schema):
    driver_id = fields.UUID(required=True)


class TaskListQuerySchema(PageQuerySchema):
    delivery_date = build_date_field()
    status = build_enum_field(TaskStatus)
    driver_id = fields.UUID()
    is_ended = fields.Boolean(metadata={"description": "Only completed and cancelled tasks, or only the others."})


class TaskCountsQuerySchema(Schema):
    delivery_date = build_date_field(required=True)
    driver_id = fields.UUID()
