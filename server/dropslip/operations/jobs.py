from datetime import timedelta

from celery import shared_task
from sqlalchemy import inspect, text

from dropslip.database import db


@shared_task
def delete_consumed_broker_messages() -> None:
    """Celery's database broker only hides a message once a worker has taken it. With Redis there is no table."""
    if inspect(db.session.connection()).has_table("kombu_message"):
        db.session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
        db.session.commit()


SCHEDULE = [(delete_consumed_broker_messages, timedelta(minutes=10))]
