"""Turns the operator's settings into Flask configuration."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

import jwt

from dropslip.database import AUTOCOMMIT_BIND, AUTOCOMMIT_ENGINE_OPTIONS, ENGINE_OPTIONS

REQUIRED_SETTINGS = ("DATABASE_URL", "SECRET_KEY", "PUBLIC_URL", "MEDIA_DIRECTORY", "SMTP_HOST", "MAIL_FROM")
MIN_SECRET_KEY_LENGTH = 32
JWT_ALGORITHM = "HS256"
MAX_JSON_BYTES = 2 * 1024 * 1024
# What an upload's body holds besides its file.
MULTIPART_OVERHEAD_BYTES = 16 * 1024
SMTP_SECURITY_MODES = ("starttls", "ssl", "none")


class ConfigurationError(Exception):
    """A setting is missing or invalid."""


def validate_settings(settings: Mapping[str, str]) -> None:
    missing_names = [name for name in REQUIRED_SETTINGS if not settings.get(name)]
    if missing_names:
        raise ConfigurationError(f"Set {', '.join(missing_names)}. .env.example describes every setting.")
    if len(settings["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")
    if get_smtp_security(settings) not in SMTP_SECURITY_MODES:
        raise ConfigurationError(f"SMTP_SECURITY={settings['SMTP_SECURITY']!r} is not one of {SMTP_SECURITY_MODES}.")


def get_smtp_security(settings: Mapping[str, str]) -> str:
    return settings.get("SMTP_SECURITY") or "starttls"


def build_flask_config(settings: Mapping[str, str]) -> dict[str, Any]:
    validate_settings(settings)
    return {
        "SECRET_KEY": settings["SECRET_KEY"],
        # Every request decodes a token, at a cost that grows with its length, so it carries no unused claim.
        "JWT_SECRET_KEY": jwt.Key.load(settings["SECRET_KEY"], JWT_ALGORITHM),
        "JWT_ALGORITHM": JWT_ALGORITHM,
        "JWT_COOKIE_CSRF_PROTECT": False,
        "JWT_ENCODE_NBF": False,
        "PUBLIC_URL": settings["PUBLIC_URL"].rstrip("/"),
        "MEDIA_DIRECTORY": Path(settings["MEDIA_DIRECTORY"]).resolve(),
        "REDIS_URL": settings.get("REDIS_URL") or None,
        "CORS_ORIGINS": [origin.strip() for origin in settings.get("CORS_ORIGINS", "").split(",") if origin.strip()],
        "PROXY_COUNT": int(settings.get("PROXY_COUNT") or 0),
        # Upload routes raise this limit for their own request.
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings["DATABASE_URL"],
        "SQLALCHEMY_ENGINE_OPTIONS": ENGINE_OPTIONS,
        "SQLALCHEMY_BINDS": {AUTOCOMMIT_BIND: {"url": settings["DATABASE_URL"], **AUTOCOMMIT_ENGINE_OPTIONS}},
        "MAIL_SERVER": settings["SMTP_HOST"],
        "MAIL_PORT": int(settings.get("SMTP_PORT") or 587),
        "MAIL_USE_TLS": get_smtp_security(settings) == "starttls",
        "MAIL_USE_SSL": get_smtp_security(settings) == "ssl",
        "MAIL_USERNAME": settings.get("SMTP_USERNAME") or None,
        "MAIL_PASSWORD": settings.get("SMTP_PASSWORD") or None,
        "MAIL_DEFAULT_SENDER": settings["MAIL_FROM"],
        "MAIL_DEBUG": False,
    }
