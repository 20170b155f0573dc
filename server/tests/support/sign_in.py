"""Signs in through the real code flow."""

import secrets
from ipaddress import IPv4Address

from tests.support.accounts import User
from tests.support.mail import get_mailbox
from tests.support.responses import read_json


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


class Phone:
    """A client with an IP address of its own, so that tests share no rate limit."""

    def __init__(self, app, ip_address=None):
        self.app = app
        self.ip_address = ip_address or str(IPv4Address(secrets.randbits(32)))
        self.mailbox = get_mailbox(app)

    def post(self, path, body):
        return self.app.test_client().post(path, json=body, environ_base={"REMOTE_ADDR": self.ip_address})

    def request_code(self, email, **body):
        return self.post("/auth/code", {"email": email, **body})

    def receive_code(self, email):
        assert self.request_code(email).status_code == 204
        return self.mailbox.read_code(email)

    def verify_code(self, email, code, **body):
        return self.post("/auth/verify", {"email": email, "code": code, **body})

    def sign_in(self, email, **body):
        token = read_json(self.verify_code(email, self.receive_code(email), **body))["token"]
        return User(self.app, None, email, token)
