from datetime import timedelta

from celery import Task, shared_task
from sqlalchemy import delete

from dropslip.database import db, get_current_time
from dropslip.media.models import Media
from dropslip.media.storage import get_media_path

UNATTACHED_LIFETIME = timedelta(days=30)


@shared_task
def delete_unattached_media() -> None:
    keys = db.session.scalars(
        delete(Media)
        .where(Media.stop_id.is_(None), Media.created_at < get_current_time() - UNATTACHED_LIFETIME)
        .returning(Media.key)
    ).all()
    # Rows go first: a crash here leaves a file with no row, never a row with no file.
    db.session.commit()
    for key in keys:
        get_media_path(key).unlink(missing_ok=True)


SCHEDULE: list[tuple[Task, timedelta]] = [(delete_unattached_media, timedelta(hours=6))]
