import socket
import ssl
import subprocess

import pytest
from flask_mail import Message

from dropslip.mail import sender
from tests.support.mail import Mailbox, create_address, start_smtp_server
from tests.support.processes import find_free_port


@pytest.fixture
def mail_settings(app, mailbox):
    return app.extensions["mail"]


def send_test_message(app):
    with app.app_context():
        sender.send_message(Message("Hello", [create_address()], body="secret-body"))


def test_silent_server_times_out(app, mail_settings, monkeypatch):
    monkeypatch.setattr(sender, "SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as silent_server:
        monkeypatch.setattr(mail_settings, "port", silent_server.getsockname()[1])
        with pytest.raises(sender.MailUnavailableError, match="timed out"):
            send_test_message(app)


def test_stopped_server_is_an_outage(app, mail_settings, monkeypatch):
    monkeypatch.setattr(mail_settings, "port", find_free_port())
    with pytest.raises(sender.MailUnavailableError):
        send_test_message(app)


def test_debug_mode_prints_no_message(app, mail_settings, monkeypatch, capfd):
    monkeypatch.setattr(mail_settings, "debug", 1)
    send_test_message(app)
    assert "secret-body" not in "".join(capfd.readouterr())


@pytest.fixture
def self_signed_context(tmp_path):
    key_path, certificate_path = tmp_path / "key.pem", tmp_path / "certificate.pem"
    options = ["-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=127.0.0.1"]
    command = ["openssl", "req", *options, "-keyout", key_path, "-out", certificate_path]
    subprocess.run(command, check=True, capture_output=True)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path, key_path)
    return context


@pytest.mark.parametrize(("setting", "server_option"), [("use_tls", "tls_context"), ("use_ssl", "ssl_context")])
def test_untrusted_certificate_is_refused(app, mail_settings, monkeypatch, self_signed_context, setting, server_option):
    server = start_smtp_server(Mailbox(app), **{server_option: self_signed_context})
    monkeypatch.setattr(mail_settings, "port", server.port)
    monkeypatch.setattr(mail_settings, setting, True)
    try:
        with pytest.raises(sender.MailUnavailableError, match="CERTIFICATE_VERIFY_FAILED"):
            send_test_message(app)
    finally:
        server.stop()
