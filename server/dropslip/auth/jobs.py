from datetime import timedelta

from celery import Task, shared_task
from sqlalchemy import delete

from dropslip.auth.models import RateLimitCounter, SessionToken, SignInCode
from dropslip.database import db, get_current_time


@shared_task
def delete_expired_credentials() -> None:
    for model in (SignInCode, SessionToken, RateLimitCounter):
        db.session.execute(delete(model).where(model.expires_at <= get_current_time()))
        db.session.commit()


SCHEDULE: list[tuple[Task, timedelta]] = [(delete_expired_credentials, timedelta(hours=1))]
