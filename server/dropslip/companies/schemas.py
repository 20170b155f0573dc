from functools import cache
from zoneinfo import available_timezones

import phonenumbers
from marshmallow import Schema, ValidationError, fields, validate

from dropslip.api.fields import ResponseSchema, Text, build_enum_field
from dropslip.companies.models import DistanceUnit
from dropslip.localization.languages import Language


@cache
def get_time_zones() -> set[str]:
    # The database lists these two, but they are not places, and phones do not know them.
    return available_timezones() - {"localtime", "Factory"}


def validate_time_zone(name: str) -> None:
    if name not in get_time_zones():
        raise ValidationError("Not an IANA time zone, such as America/New_York.")


def validate_phone_region(region: str) -> None:
    if region not in phonenumbers.SUPPORTED_REGIONS:
        raise ValidationError("Not a two-letter region code, such as US.")


class CompanyUpdateSchema(Schema):
    name = Text(120, min_length=1)
    time_zone = Text(64, validate=validate_time_zone)
    phone_region = Text(2, validate=validate_phone_region)
    distance_unit = build_enum_field(DistanceUnit)
    average_speed_kmh = fields.Float(validate=validate.Range(5, 130))
    language = build_enum_field(Language, metadata={"description": "The language of e-mails to customers."})
    email_on_underway = fields.Boolean()
    email_on_delivered = fields.Boolean()
    email_on_failed = fields.Boolean()


class CompanySchema(ResponseSchema, CompanyUpdateSchema):
    id = fields.UUID()


class CompanyOptionsSchema(ResponseSchema):
    time_zones = fields.List(fields.String())
    phone_regions = fields.List(fields.String())
