import hmac

from flask import current_app


def compute_keyed_hash(*parts: str) -> str:
    """Without SECRET_KEY, a copy of the database is not enough to test guesses against the result."""
    return hmac.new(current_app.config["SECRET_KEY"].encode(), "\n".join(parts).encode(), "sha256").hexdigest()


def hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)
