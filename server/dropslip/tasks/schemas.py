from marshmallow import fields

from dropslip.api.fields import ResponseSchema, build_clock_time_field, build_enum_field
from dropslip.api.pagination import PageSchema
from dropslip.events.schemas import DriverAttemptSchema
from dropslip.members.schemas import MemberReferenceSchema
from dropslip.tasks.models import CloseReason, FeedbackCategory, ReceiptMode, StopStatus, TaskStatus


class CustomerReferenceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()


class BaseStopSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    name = fields.String(attribute="display_name", allow_none=True)
    address = fields.String()
    pin_is_approximate = fields.Boolean()
    contact_phone = fields.String(allow_none=True)
    order_reference = fields.String(allow_none=True)
    window_start = build_clock_time_field(allow_none=True)
    window_end = build_clock_time_field(allow_none=True)
    expected_codes = fields.List(fields.String())
    loaded_codes = fields.List(fields.String())
    allowed_receipt_modes = fields.List(build_enum_field(ReceiptMode))
    notes = fields.String(allow_none=True)
    status = build_enum_field(StopStatus)
    attempt_count = fields.Integer()
    issue_category = build_enum_field(FeedbackCategory, allow_none=True)
    close_reason = build_enum_field(CloseReason, allow_none=True)
    is_recorded_by_office = fields.Boolean()
    arrived_at = fields.DateTime(allow_none=True)
    completed_at = fields.DateTime(allow_none=True)


class StopSchema(BaseStopSchema):
    task_id = fields.UUID()
    customer = fields.Nested(CustomerReferenceSchema, allow_none=True)
    lat = fields.Float(allow_none=True)
    lng = fields.Float(allow_none=True)
    recipient_name = fields.String(allow_none=True)
    recipient_email = fields.String(allow_none=True)
    receipt_code = fields.String(allow_none=True)
    eta = fields.DateTime(allow_none=True)
    eta_updated_at = fields.DateTime(allow_none=True)
    underway_at = fields.DateTime(allow_none=True)
    withdrawn_at = fields.DateTime(allow_none=True)
    is_current = fields.Boolean(metadata={"description": "False once a copy of the stop has taken over."})
    has_open_conflict = fields.Boolean()


class DriverStopSchema(BaseStopSchema):
    """`attempt` is the one that is running or that decided the status; a pending stop has none."""

    name = fields.String(attribute="display_name")
    lat = fields.Float()
    lng = fields.Float()
    is_reopenable = fields.Boolean()
    attempt = fields.Nested(DriverAttemptSchema, allow_none=True)


class BaseTaskSchema(ResponseSchema):
    id = fields.UUID()
    ref = fields.String()
    delivery_date = fields.Date()
    status = build_enum_field(TaskStatus)
    decline_reason = fields.String(allow_none=True)
    accepted_at = fields.DateTime(allow_none=True)
    started_at = fields.DateTime(allow_none=True)
    completed_at = fields.DateTime(allow_none=True)


class TaskReferenceSchema(BaseTaskSchema):
    driver = fields.Nested(MemberReferenceSchema, allow_none=True)


class TaskSchema(TaskReferenceSchema):
    """`stops` is in planned order, and includes withdrawn and moved stops."""

    version = fields.Integer()
    stops = fields.List(fields.Nested(StopSchema))


class TaskSummarySchema(TaskReferenceSchema):
    stop_statuses = fields.List(build_enum_field(StopStatus))
    last_seen_at = fields.DateTime(allow_none=True)


class TaskSummaryPageSchema(PageSchema):
    items = fields.List(fields.Nested(TaskSummarySchema))


class StatusCountSchema(ResponseSchema):
    status = build_enum_field(TaskStatus)
    task_count = fields.Integer()


class TaskCountsSchema(ResponseSchema):
    """The stop figures leave out drafts and cancelled tasks."""

    status_counts = fields.List(fields.Nested(StatusCountSchema))
    has_any_task = fields.Boolean(metadata={"description": "Whether the company has a task on any date."})
    stop_count = fields.Integer()
    finished_stop_count = fields.Integer()
    active_driver_count = fields.Integer()
    on_time_rate = fields.Float(allow_none=True)


class DriverTaskSchema(BaseTaskSchema):
    """`stops` is in planned order, without withdrawn and moved stops."""

    stops = fields.List(fields.Nested(DriverStopSchema), attribute="counted_stops")


class DriverSnapshotSchema(ResponseSchema):
    """`event_ids` holds the client id of each of this driver's actions on `tasks` that the server has processed."""

    tasks = fields.List(fields.Nested(DriverTaskSchema))
    event_ids = fields.List(fields.String())
