from flask import Flask, Request, Response
from flask.sessions import SessionInterface
from werkzeug.middleware.proxy_fix import ProxyFix

from dropslip.operations.request_log import register_request_log


class NoCookieSession(SessionInterface):
    """Clients send bearer tokens. Flask's default would build a cookie signer for each request."""

    def open_session(self, app: Flask, request: Request) -> None:
        return None


def disable_caching_by_default(response: Response) -> Response:
    """A phone's HTTP cache would keep a member's responses on its disk after sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def register_middleware(app: Flask) -> None:
    if proxy_count := app.config["PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]  # Flask's documented way.
    app.session_interface = NoCookieSession()
    register_request_log(app)
    app.after_request(disable_caching_by_default)
