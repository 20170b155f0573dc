"""Celery's entry point: `celery --app dropslip.worker worker`, and `celery --app dropslip.worker beat`."""

from dropslip import create_app

celery = create_app().extensions["celery"]
