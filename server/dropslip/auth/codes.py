"""Sends and checks one-time sign-in codes. These functions commit, because a refusal must keep its counters."""

import hmac
import secrets
from datetime import timedelta

from flask import current_app
from sqlalchemy.dialects.postgresql import insert

from dropslip.auth.hashing import compute_keyed_hash, hash_email
from dropslip.auth.models import SignInCode
from dropslip.auth.rate_limits import RateLimit, get_client_network
from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode, build_field_error
from dropslip.localization.languages import Language
from dropslip.localization.translator import Translator
from dropslip.mail.rendering import render_message
from dropslip.mail.sender import AddressRefusedError, MailUnavailableError, send_message

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5

REQUESTS_PER_ADDRESS = RateLimit("code_requests_per_address", 6, timedelta(minutes=15))
FAILURES_PER_ADDRESS = RateLimit("code_failures_per_address", 20, timedelta(hours=12))
# One network gets half of an address's limits, so that it cannot block sign-in from other networks.
REQUESTS_PER_ADDRESS_AND_NETWORK = RateLimit("code_requests_per_address_and_ip", 3, REQUESTS_PER_ADDRESS.window)
FAILURES_PER_ADDRESS_AND_NETWORK = RateLimit("code_failures_per_address_and_ip", 10, FAILURES_PER_ADDRESS.window)
# A depot's 100 drivers can share one IP, and each may ask again or mistype a few times.
REQUESTS_PER_NETWORK = RateLimit("code_requests_per_ip", 500, timedelta(minutes=15))
FAILURES_PER_NETWORK = RateLimit("code_failures_per_ip", 300, timedelta(minutes=15))


def hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("sign_in_code", email, code)


def build_address_and_network(email: str) -> str:
    return f"{email} {get_client_network()}"


def store_code(email: str, code: str) -> None:
    columns = {
        "code_hash": hash_code(email, code),
        "failure_count": 0,
        "expires_at": get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    statement = insert(SignInCode).values(email_hash=hash_email(email), **columns)
    db.session.execute(statement.on_conflict_do_update(index_elements=[SignInCode.email_hash], set_=columns))


def send_code_email(email: str, code: str, language: Language) -> None:
    translator = Translator(language)
    subject = translator.translate("sign_in.subject", code=code)
    send_message(
        render_message(
            "sign_in", email, subject, translator, brand="Dropslip", code=code, minutes=CODE_LIFETIME_MINUTES
        )
    )


def send_code(email: str, language: Language) -> None:
    """Replaces the address's code. If the e-mail cannot be sent, the previous code stays valid."""
    REQUESTS_PER_NETWORK.consume(get_client_network())
    REQUESTS_PER_ADDRESS_AND_NETWORK.consume(build_address_and_network(email))
    REQUESTS_PER_ADDRESS.consume(email)
    db.session.commit()
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    try:
        send_code_email(email, code, language)
    except AddressRefusedError as error:
        raise build_field_error(ErrorCode.INVALID_REQUEST, "email", str(error)) from error
    except MailUnavailableError as error:
        REQUESTS_PER_ADDRESS_AND_NETWORK.refund(build_address_and_network(email))
        REQUESTS_PER_ADDRESS.refund(email)
        db.session.commit()
        current_app.logger.warning("A sign-in code was not sent: %s", error)
        raise ApiError(503, ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the e-mail.") from error
    store_code(email, code)
    db.session.commit()


def redeem_code(email: str, code: str) -> None:
    """Raises unless `code` is the address's valid code. The caller's commit then uses the code up."""
    # Counting before comparing locks the counters, so parallel guesses are checked one at a time.
    FAILURES_PER_NETWORK.consume(get_client_network())
    FAILURES_PER_ADDRESS_AND_NETWORK.consume(build_address_and_network(email))
    FAILURES_PER_ADDRESS.consume(email)
    stored = db.session.get(SignInCode, hash_email(email), with_for_update=True)
    if stored is None or stored.expires_at <= get_current_time() or stored.failure_count >= MAX_FAILURES_PER_CODE:
        # The rollback takes this try off the counters: with no valid code, it guessed nothing.
        raise ApiError(422, ErrorCode.SIGN_IN_CODE_EXPIRED, "This address has no valid code. Request a new one.")
    if not hmac.compare_digest(stored.code_hash, hash_code(email, code)):
        stored.failure_count += 1
        db.session.commit()
        raise build_field_error(ErrorCode.INVALID_SIGN_IN_CODE, "code", "Not the code that was sent last.")
    db.session.delete(stored)
    FAILURES_PER_NETWORK.refund(get_client_network())
    FAILURES_PER_ADDRESS_AND_NETWORK.refund(build_address_and_network(email))
    FAILURES_PER_ADDRESS.refund(email)
    REQUESTS_PER_ADDRESS_AND_NETWORK.reset(build_address_and_network(email))
    REQUESTS_PER_ADDRESS.reset(email)
