"""The SMTP catcher, and the HTTP routes that the preview and Playwright call. Both listen on loopback only."""

import logging

from aiosmtpd.controller import Controller
from flask import Flask, abort, request
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.server.accounts import create_company, create_member
from dev.server.app import app
from dev.server.mailbox import Mailbox, Message
from dev.server.settings import PREVIEW_ORIGIN, SMTP_PORT, TOOLS_PORT

LOOPBACK_ADDRESS = "127.0.0.1"

mailbox = Mailbox()
tools = Flask(__name__)
tools.config["TRUSTED_HOSTS"] = ["localhost", LOOPBACK_ADDRESS]
CORS(tools, origins=[PREVIEW_ORIGIN])


@tools.get("/health")
def get_health() -> dict[str, str]:
    return {"status": "ok"}


@tools.get("/messages")
def list_messages() -> list[Message]:
    return mailbox.list_messages(request.args["email"])


@tools.get("/sign-in-code")
def get_sign_in_code() -> dict[str, str]:
    codes = (message.find_sign_in_code() for message in mailbox.list_messages(request.args["email"]))
    return {"code": next(filter(None, codes), None) or abort(404)}


@tools.post("/companies")
def add_company() -> dict[str, str]:
    columns = request.get_json()
    with app.app_context():
        return {"id": create_company(**columns)}


@tools.post("/members")
def add_member() -> dict[str, str]:
    columns = request.get_json()
    with app.app_context():
        return create_member(**columns)


if __name__ == "__main__":
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    Controller(mailbox, hostname=LOOPBACK_ADDRESS, port=SMTP_PORT, ready_timeout=60).start()
    make_server(LOOPBACK_ADDRESS, TOOLS_PORT, tools, threaded=True).serve_forever()
