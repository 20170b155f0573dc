"""Builds a message from a pair of HTML and text templates."""

from typing import Any

from flask import render_template
from flask_mail import Message

from dropslip.localization.translator import Translator


def sanitize_header(text: str) -> str:
    """Keeps `text` on one line, and keeps it from being decoded as an RFC 2047 encoded word."""
    return " ".join(text.split()).replace("=?", "= ?")


def render_message(
    template_name: str,
    recipient: str,
    subject: str,
    translator: Translator,
    headers: dict[str, str] | None = None,
    **context: Any,
) -> Message:
    context |= {"subject": subject, "translator": translator, "translate": translator.translate}
    return Message(
        subject=sanitize_header(subject),
        recipients=[recipient],
        body=render_template(f"mail/{template_name}.txt", **context),
        html=render_template(f"mail/{template_name}.html", **context),
        extra_headers={"Auto-Submitted": "auto-generated"} | (headers or {}),
    )
