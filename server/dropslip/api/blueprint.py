"""The blueprint class of every feature: it validates requests and documents routes."""

import reprlib
from collections.abc import Callable, Iterator
from typing import Any, NoReturn

import flask_smorest
from flask import Request
from marshmallow import Schema, ValidationError, missing
from webargs.flaskparser import FlaskParser

from dropslip.errors import ApiError, ErrorCode, FieldError

MAX_FIELD_ERROR_COUNT = 50


def iterate_field_errors(messages: Any, value: Any, path: tuple[str, ...] = ()) -> Iterator[FieldError]:
    """Flattens marshmallow's nested `messages`, and names the rejected part of `value` in each."""
    if not isinstance(messages, dict):
        received = [] if value is missing else [f"Received {reprlib.repr(value)}."]
        yield FieldError(".".join(path), " ".join([*messages, *received]))
        return
    for key, child_messages in messages.items():
        if key == "_schema":
            yield from iterate_field_errors(child_messages, value, path)
        else:
            yield from iterate_field_errors(child_messages, get_child_value(value, key), (*path, str(key)))


def get_child_value(value: Any, key: str | int) -> Any:
    try:
        return value[key]
    except (LookupError, TypeError):
        return missing


class RequestParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise ApiError(422, ErrorCode.INVALID_REQUEST, f"The JSON body cannot be parsed: {error}") from error

    def handle_error(self, error: ValidationError, *_arguments: Any, **_options: Any) -> NoReturn:
        (messages,) = error.messages_dict.values()
        field_errors = list(iterate_field_errors(messages, error.data))[:MAX_FIELD_ERROR_COUNT]
        message = " ".join(f"{field_error.field}: {field_error.message}" for field_error in field_errors)
        raise ApiError(422, ErrorCode.INVALID_REQUEST, message, field_errors)


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]  # Flask-Smorest is untyped.
    """The blueprint's name is the cache tag of its routes in the app; a route's function names its hook."""

    ARGUMENTS_PARSER = RequestParser()

    def arguments(self, schema_class: type[Schema], **options: Any) -> Any:
        # Given a class, the parser would build the schema again for each request.
        return super().arguments(schema_class(), **options)

    def add_url_rule(self, rule: str, endpoint: str | None, view_func: Callable[..., Any], **options: Any) -> None:
        first_word, *other_words = view_func.__name__.split("_")
        operation_id = first_word + "".join(word.title() for word in other_words)
        super().add_url_rule(rule, endpoint, self.doc(operationId=operation_id)(view_func), **options)
