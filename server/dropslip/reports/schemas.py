from enum import StrEnum, auto
from typing import Any

from marshmallow import Schema, ValidationError, fields, validates_schema

from dropslip.api.fields import Body, ResponseSchema, build_date_field, build_enum_field
from dropslip.members.schemas import MemberReferenceSchema
from dropslip.tasks.models import FeedbackCategory

MAX_DAY_COUNT = 366


class ExportFormat(StrEnum):
    CSV = auto()
    XLSX = auto()


class DateRangeSchema(Schema):
    """Delivery dates, both included."""

    start_date = build_date_field(required=True)
    end_date = build_date_field(required=True)

    @validates_schema
    def validate_length(self, query: Body, **_options: Any) -> None:
        if not 0 <= (query["end_date"] - query["start_date"]).days < MAX_DAY_COUNT:
            raise ValidationError(f"The range must cover 1 to {MAX_DAY_COUNT} days.", "end_date")


class ExportQuerySchema(DateRangeSchema):
    format = build_enum_field(ExportFormat, required=True)


class FiguresSchema(ResponseSchema):
    """A rate is null when it has no stop to count."""

    delivered_count = fields.Integer()
    partial_count = fields.Integer()
    failed_count = fields.Integer()
    open_count = fields.Integer()
    delivered_rate = fields.Float(allow_none=True)
    first_attempt_rate = fields.Float(allow_none=True)
    on_time_rate = fields.Float(allow_none=True)
    median_on_site_seconds = fields.Float(allow_none=True)


class DayFiguresSchema(FiguresSchema):
    date = fields.Date()


class DriverFiguresSchema(FiguresSchema):
    driver = fields.Nested(MemberReferenceSchema)


class FailureReasonSchema(ResponseSchema):
    """`category` is null for stops that were not attempted."""

    category = build_enum_field(FeedbackCategory, allow_none=True)
    stop_count = fields.Integer()


class ReportSchema(ResponseSchema):
    """`days` holds only dates with stops. Drivers are ordered by deliveries, and reasons by stops."""

    totals = fields.Nested(FiguresSchema)
    days = fields.List(fields.Nested(DayFiguresSchema))
    drivers = fields.List(fields.Nested(DriverFiguresSchema))
    failure_reasons = fields.List(fields.Nested(FailureReasonSchema))
