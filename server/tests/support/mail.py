"""A real SMTP server on loopback, which keeps the messages that the app sends."""

from contextlib import contextmanager
from email import message_from_bytes, policy
from functools import cache
from uuid import uuid4

from aiosmtpd.controller import Controller

from dropslip.mail.jobs import send_due_emails
from tests.support.processes import find_free_port

REFUSED_DOMAIN = "refused.example.com"
STARTUP_TIMEOUT_SECONDS = 60


def create_address():
    return f"{uuid4().hex[:12]}@example.com"


class Mailbox:
    def __init__(self, app):
        self.app = app
        self.messages = []
        self.is_down = False

    async def handle_RCPT(self, _server, _session, envelope, address, _options):  # noqa: N802 - aiosmtpd's hook name
        if self.is_down:
            return "421 Service not available"
        if address.endswith(REFUSED_DOMAIN):
            return "550 No such user"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"

    @contextmanager
    def simulate_outage(self):
        self.is_down = True
        try:
            yield
        finally:
            self.is_down = False

    def list_messages(self, address):
        return [message for message in self.messages if message["To"] == address]

    def read_code(self, address):
        return self.list_messages(address)[-1]["Subject"][:6]

    def run_send_job(self):
        with self.app.app_context():
            send_due_emails.run()

    def deliver_messages(self, address):
        """Runs the worker's job, and returns every message that `address` has received."""
        self.run_send_job()
        return self.list_messages(address)


def start_smtp_server(mailbox, **options):
    server = Controller(mailbox, "127.0.0.1", find_free_port(), ready_timeout=STARTUP_TIMEOUT_SECONDS, **options)
    server.start()
    return server


@cache
def get_mailbox(app):
    """Starts the server on first use, and points `app` at it."""
    mailbox = Mailbox(app)
    app.extensions["mail"].port = start_smtp_server(mailbox).port
    return mailbox


def read_body(message, subtype):
    return message.get_body(subtype).get_content()
