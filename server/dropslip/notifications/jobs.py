from datetime import timedelta

from celery import Task, shared_task
from sqlalchemy import delete

from dropslip.database import db, get_current_time
from dropslip.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=90)


@shared_task
def delete_old_notifications() -> None:
    db.session.execute(delete(Notification).where(Notification.created_at < get_current_time() - RETENTION_PERIOD))
    db.session.commit()


SCHEDULE: list[tuple[Task, timedelta]] = [(delete_old_notifications, timedelta(hours=6))]
