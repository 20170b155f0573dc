from datetime import timedelta

from celery import shared_task

from dropslip.database import db
from dropslip.geocoding.data.bundled import load_bundled_data


@shared_task
def load_missing_address_data() -> None:
    """Gives a new installation its bundled address data without a step for the operator."""
    load_bundled_data()
    db.session.commit()


SCHEDULE = [(load_missing_address_data, timedelta(minutes=1))]
