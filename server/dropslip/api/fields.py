"""Marshmallow building blocks that every feature's schemas share."""

import re
from collections.abc import Mapping
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

Body = dict[str, Any]

# PostgreSQL stores neither NUL nor a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")
CLIENT_ID_PATTERN = r"^[A-Za-z0-9_-]{8,64}$"


class ResponseSchema(Schema):
    """Marks every field as required, so that the generated types have no optional properties."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.required = True


class Text(fields.String):
    """Trimmed text of bounded length."""

    def __init__(self, max_length: int, min_length: int = 0, **options: Any) -> None:
        super().__init__(**options)
        self.validators.insert(0, validate.Length(min=min_length, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> str:
        text = super()._deserialize(value, attr, data, **options)
        if UNSTORABLE_CHARACTER.search(text):
            raise ValidationError("Contains NUL or a lone surrogate.")
        return text.strip()


class Email(Text):
    """An e-mail address, trimmed and in lower case."""

    def __init__(self, **options: Any) -> None:
        super().__init__(254, validate=validate.Email(), **options)

    def _deserialize(self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **options: Any) -> str:
        return super()._deserialize(value, attr, data, **options).lower()


class EnumValue(fields.Enum[StrEnum]):
    """Also serialises the plain text that an array or JSON column returns."""

    def _serialize(self, value: StrEnum | None, attr: str | None, obj: Any, **options: Any) -> str | None:
        return None if value is None else str(value)


def build_enum_field(enum_class: type[StrEnum], **options: Any) -> EnumValue:
    return EnumValue(enum_class, by_value=fields.String, **options)


def build_client_id_field(**options: Any) -> Text:
    return Text(64, validate=validate.Regexp(CLIENT_ID_PATTERN), **options)


def build_latitude_field(**options: Any) -> fields.Float:
    return fields.Float(validate=validate.Range(-90, 90), **options)


def build_longitude_field(**options: Any) -> fields.Float:
    return fields.Float(validate=validate.Range(-180, 180), **options)


def build_date_field(**options: Any) -> fields.Date:
    return fields.Date(validate=validate.Range(date(2000, 1, 1), date(2100, 12, 31)), **options)


def build_timestamp_field(**options: Any) -> fields.AwareDateTime:
    """Accepts any time that a wrong device clock can show, but none that overflows in another time zone."""
    bounds = validate.Range(datetime(1900, 1, 1, tzinfo=UTC), datetime(9000, 1, 1, tzinfo=UTC))
    return fields.AwareDateTime(validate=bounds, **options)


def build_clock_time_field(**options: Any) -> fields.Time:
    """A time of day in the company's time zone."""
    return fields.Time(format="%H:%M", metadata={"format": "HH:mm", "pattern": r"^\d\d:\d\d$"}, **options)
