"""Gives every failure the same JSON body."""

from flask import Flask, Response, current_app, jsonify, request
from marshmallow import fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from dropslip.api.fields import ResponseSchema, build_enum_field
from dropslip.errors import ApiError, ErrorCode

ERROR_CODES_BY_STATUS = {404: ErrorCode.NOT_FOUND, 500: ErrorCode.SERVER_ERROR}


class FieldErrorSchema(ResponseSchema):
    field = fields.String()
    message = fields.String()


class ErrorBodySchema(ResponseSchema):
    error_code = build_enum_field(ErrorCode)
    message = fields.String()
    field_errors = fields.List(fields.Nested(FieldErrorSchema))
    is_conflict = fields.Boolean(metadata={"description": "The refused event's proof was stored as a sync conflict."})


def build_error_response(error: ApiError) -> tuple[Response, int]:
    return jsonify(ErrorBodySchema().dump(error)), error.status_code


def handle_http_exception(error: HTTPException) -> tuple[Response, int]:
    status_code = error.code or 500
    error_code = ERROR_CODES_BY_STATUS.get(status_code, ErrorCode.INVALID_REQUEST)
    return build_error_response(ApiError(status_code, error_code, error.description or error.name))


def handle_large_body(_error: RequestEntityTooLarge) -> tuple[Response, int]:
    message = f"The request body exceeds the limit of {request.max_content_length} bytes."
    return build_error_response(ApiError(413, ErrorCode.PAYLOAD_TOO_LARGE, message))


def handle_database_outage(error: Exception) -> tuple[Response, int]:
    current_app.logger.warning("Database unavailable: %s", error)
    return build_error_response(ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable."))


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(RequestEntityTooLarge, handle_large_body)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
