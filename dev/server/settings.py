"""The server's settings for development, from the variables that dev/runner passes."""

import os
import secrets
from pathlib import Path

from sqlalchemy import make_url

DATABASE_URL = make_url(os.environ["DATABASE_URL"])
SMTP_PORT = int(os.environ["DEV_SMTP_PORT"])
TOOLS_PORT = int(os.environ["DEV_TOOLS_PORT"])
PREVIEW_ORIGIN = os.environ["CORS_ORIGINS"]

# Each database has its own media, so that several installations can run from one clone.
DATA_ROOT = Path(__file__).parents[1] / ".data"
DATA_DIRECTORY = DATA_ROOT / str(DATABASE_URL.database)


def load_secret_key() -> str:
    """Returns this clone's secret, which is generated once so that tokens survive a restart."""
    path = DATA_ROOT / "secret_key"
    if not path.exists():
        DATA_ROOT.mkdir(exist_ok=True)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def build_config() -> dict[str, str]:
    """Returns the configuration for `create_app`. Mail always goes to the local catcher."""
    return {
        "DATABASE_URL": os.environ["DATABASE_URL"],
        "PUBLIC_URL": os.environ["PUBLIC_URL"],
        "CORS_ORIGINS": PREVIEW_ORIGIN,
        "SECRET_KEY": load_secret_key(),
        "MEDIA_DIRECTORY": str(DATA_DIRECTORY / "media"),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(SMTP_PORT),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Dropslip <no-reply@dropslip.example>",
    }
