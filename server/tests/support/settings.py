from pathlib import Path


def build_settings(database_url: str, media_directory: Path) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "a-secret-key-that-only-the-tests-use",
        "PUBLIC_URL": "https://dropslip.example.com",
        "MEDIA_DIRECTORY": str(media_directory),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "Dropslip <dropslip@example.com>",
    }
