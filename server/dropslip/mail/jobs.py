from datetime import timedelta

from celery import Task, shared_task
from flask import current_app
from flask_mail import Message
from sqlalchemy import delete, select

from dropslip.database import db, get_current_time
from dropslip.mail.models import EmailStatus, OutgoingEmail
from dropslip.mail.sender import AddressRefusedError, MailUnavailableError, send_message
from dropslip.members.invitation import build_invitation_message
from dropslip.tracking.emails import build_stop_message

SEND_INTERVAL = timedelta(seconds=5)
RETRY_DELAYS = (timedelta(seconds=10), timedelta(seconds=30), timedelta(minutes=2), timedelta(minutes=5))
RETENTION_PERIOD = timedelta(days=30)


def lock_next_due_email() -> OutgoingEmail | None:
    """The lock lasts until the outcome is committed: a killed worker frees it, and two workers never share a row."""
    return db.session.scalar(
        select(OutgoingEmail)
        .where(OutgoingEmail.status == EmailStatus.PENDING, OutgoingEmail.next_try_at <= get_current_time())
        .order_by(OutgoingEmail.next_try_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def build_message(email: OutgoingEmail) -> Message | None:
    if email.stop:
        return build_stop_message(email.kind, email.stop)
    return build_invitation_message(email.member) if email.member else None


def postpone_email(email: OutgoingEmail) -> None:
    email.next_try_at = get_current_time() + RETRY_DELAYS[min(email.failure_count, len(RETRY_DELAYS) - 1)]
    email.failure_count += 1


def send_email(email: OutgoingEmail) -> EmailStatus:
    message = build_message(email)
    if message is None:
        return EmailStatus.SKIPPED
    try:
        send_message(message)
    except AddressRefusedError as error:
        current_app.logger.warning("E-mail id=%s was refused: %s", email.id, error)
        return EmailStatus.REFUSED
    return EmailStatus.SENT


@shared_task
def send_due_emails() -> None:
    while email := lock_next_due_email():
        try:
            email.status = send_email(email)
        except MailUnavailableError as error:
            current_app.logger.warning("E-mail id=%s will be retried: %s", email.id, error)
            postpone_email(email)
            # During an outage, each further try would hold the worker for a whole SMTP timeout.
            return
        except Exception:
            # Left due, this row would be picked first by every run, and block all others.
            postpone_email(email)
            raise
        finally:
            db.session.commit()


@shared_task
def delete_old_emails() -> None:
    db.session.execute(delete(OutgoingEmail).where(OutgoingEmail.created_at < get_current_time() - RETENTION_PERIOD))
    db.session.commit()


SCHEDULE: list[tuple[Task, timedelta]] = [(send_due_emails, SEND_INTERVAL), (delete_old_emails, timedelta(hours=6))]
