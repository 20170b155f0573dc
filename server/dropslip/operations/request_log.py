"""Logs one line for each request.

A line names the route's pattern, never the path, query or body: those hold link secrets, codes and addresses.
"""

import logging
import secrets
import sys
import time

from flask import Flask, Response, g, request
from flask.logging import default_handler
from werkzeug.exceptions import InternalServerError

from dropslip.api.error_handlers import handle_http_exception

REQUEST_ID_HEADER = "X-Request-ID"

# The same object as `app.logger`, without the cost of the `current_app` proxy.
logger = logging.getLogger("dropslip")


def start_request() -> None:
    g.request_id = secrets.token_hex(8)
    g.request_start_time = time.perf_counter()


def log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request_id=%s method=%s route=%s status=%d duration_ms=%.1f member_id=%s client_ip=%s",
        g.request_id,
        request.method,
        request.url_rule or "-",
        response.status_code,
        (time.perf_counter() - g.request_start_time) * 1000,
        g.get("member_id", "-"),
        request.remote_addr,
    )
    return response


def log_unhandled_exception(error: Exception) -> tuple[Response, int]:
    """Replaces Flask's own report, which prints the request's path."""
    logger.error("request_id=%s raised an exception", g.request_id, exc_info=error)
    return handle_http_exception(InternalServerError())


def register_request_log(app: Flask) -> None:
    app.logger.setLevel(logging.INFO)
    # Its default stream is the same one behind two proxies, which double the cost of a line.
    default_handler.setStream(sys.stderr)
    app.before_request(start_request)
    app.after_request(log_response)
    app.register_error_handler(Exception, log_unhandled_exception)
