"""Sends one message over SMTP."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Mail, Message

# Below the app's request timeout, because a sign-in code is sent within its request.
SMTP_TIMEOUT_SECONDS = 10
FIRST_PERMANENT_REPLY_CODE = 500

mail = Mail()


class MailUnavailableError(Exception):
    """The SMTP server cannot be reached or did not take the message. A later try may succeed."""


class AddressRefusedError(Exception):
    """The recipient's address can never be delivered to."""


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout, accepts any certificate, and prints messages in debug mode."""

    def configure_host(self) -> smtplib.SMTP:
        settings = self.mail
        host: smtplib.SMTP
        if settings.use_ssl:
            context = ssl.create_default_context()
            host = smtplib.SMTP_SSL(settings.server, settings.port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(settings.server, settings.port, timeout=SMTP_TIMEOUT_SECONDS)
        if settings.use_tls:
            host.starttls(context=ssl.create_default_context())
        if settings.username and settings.password:
            host.login(settings.username, settings.password)
        return host

    def __exit__(self, *_exception: object) -> None:
        """Skips QUIT, whose failure would report an accepted message as unsent."""
        if self.host is not None:
            self.host.close()


def send_message(message: Message) -> None:
    try:
        with VerifiedConnection(current_app.extensions["mail"]) as connection:
            connection.send(message)
    except smtplib.SMTPRecipientsRefused as error:
        ((reply_code, _reply),) = error.recipients.values()
        error_class = AddressRefusedError if reply_code >= FIRST_PERMANENT_REPLY_CODE else MailUnavailableError
        raise error_class(f"The SMTP server answered {reply_code} to the recipient.") from error
    except UnicodeError as error:
        raise AddressRefusedError("The recipient's address cannot be encoded for SMTP.") from error
    except OSError as error:
        raise MailUnavailableError(f"SMTP failed: {error!r}") from error
