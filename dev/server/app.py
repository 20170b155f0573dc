"""The development entry for gunicorn and Celery."""

import logging

from dev.server.settings import DATA_DIRECTORY, build_config
from dropslip import create_app

app = create_app(build_config())
# A log line for every request would scroll the QR code and the sign-in codes out of view.
app.logger.setLevel(logging.WARNING)

celery = app.extensions["celery"]
celery.conf.beat_schedule_filename = str(DATA_DIRECTORY / "celerybeat-schedule")
