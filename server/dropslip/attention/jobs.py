from datetime import timedelta

from celery import shared_task
from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from dropslip.attention.models import AttentionKind, AttentionMark
from dropslip.attention.sources import combine_items, select_timed_items
from dropslip.companies.models import Company
from dropslip.database import db
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import notify_office
from dropslip.tasks.models import OPEN_TASK_STATUSES, Stop, Task

NOTIFICATION_TYPES = {
    AttentionKind.LATE_STOP: NotificationType.STOP_LATE,
    AttentionKind.SILENT_DRIVER: NotificationType.DRIVER_SILENT,
}


@shared_task
def notify_timed_items() -> None:
    """Notifies the office once of each late stop and each silent driver."""
    has_open_task = exists().where(Task.company_id == Company.id, Task.status.in_(OPEN_TASK_STATUSES))
    for company in db.session.scalars(select(Company).where(has_open_task)).all():
        notify_company(company)
        db.session.commit()


def notify_company(company: Company) -> None:
    items = combine_items(company, select_timed_items(company))
    is_marked = exists().where(AttentionMark.company_id == company.id, AttentionMark.key == items.c.key)
    for item in db.session.execute(select(items).where(~is_marked)).all():
        mark = insert(AttentionMark).values(company_id=company.id, key=item.key).on_conflict_do_nothing()
        if db.session.scalar(mark.returning(AttentionMark.key)):
            stop = db.session.get_one(Stop, item.stop_id) if item.stop_id else None
            notify_office(NOTIFICATION_TYPES[item.kind], db.session.get_one(Task, item.task_id), stop)


SCHEDULE = [(notify_timed_items, timedelta(minutes=1))]
