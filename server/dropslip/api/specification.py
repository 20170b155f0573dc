"""Registers blueprints and collects their OpenAPI description."""

from typing import Any

import flask_smorest
from flask import Flask
from marshmallow import fields

from dropslip.api.error_handlers import ErrorBodySchema


class Api(flask_smorest.Api):  # type: ignore[misc]  # Flask-Smorest is untyped.
    ERROR_SCHEMA = ErrorBodySchema


def create_api(app: Flask) -> Api:
    api = Api(app, spec_kwargs={"title": "Dropslip API", "version": "1", "openapi_version": "3.1.0"})
    components = api.spec.components
    components.security_scheme("bearer", {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"})

    def reference_enum(_converter: object, field: fields.Field[Any], ret: dict[str, Any]) -> dict[str, Any]:
        """Makes each enum a named component, so that the app gets one type for it."""
        if not isinstance(field, fields.Enum):
            return {}
        name = field.enum.__name__
        if name not in components.schemas:
            components.schema(name, {"type": "string", "enum": [member.value for member in field.enum]})
        ret.clear()
        reference = {"$ref": f"#/components/schemas/{name}"}
        return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference

    api.ma_plugin.converter.add_attribute_function(reference_enum)
    return api
