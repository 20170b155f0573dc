from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from dropslip.operations.request_log import register_request_log


def register_middleware(app: Flask) -> None:
    proxy_count = app.config["PROXY_COUNT"]
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]  # Flask's documented way.
    register_request_log(app)
