"""An SMTP handler that keeps e-mails in memory instead of delivering them."""

import re
from collections import defaultdict
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

SIGN_IN_CODE_PATTERN = re.compile(r"\d{6}\b")


@dataclass(frozen=True)
class Message:
    subject: str
    text: str
    html: str

    def find_sign_in_code(self) -> str | None:
        match = SIGN_IN_CODE_PATTERN.match(self.subject)
        return match[0] if match else None


def read_body(email: EmailMessage, subtype: str) -> str:
    body = email.get_body(preferencelist=(subtype,))
    return body.get_content() if body else ""


class Mailbox:
    def __init__(self) -> None:
        self._messages_by_recipient: defaultdict[str, list[Message]] = defaultdict(list)

    def list_messages(self, recipient: str) -> list[Message]:
        """Returns the recipient's messages, newest first."""
        return self._messages_by_recipient[recipient.strip().lower()][::-1]

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's name)
        email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        message = Message(str(email["subject"]), read_body(email, "plain"), read_body(email, "html"))
        code = message.find_sign_in_code()
        for recipient in envelope.rcpt_tos:
            self._messages_by_recipient[recipient.lower()].append(message)
            print(f"Sign-in code for {recipient}: {code}" if code else f"E-mail to {recipient}: {message.subject}")
        return "250 OK"
