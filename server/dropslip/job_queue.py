"""The Celery application. Each feature's `jobs.py` declares its jobs and their `SCHEDULE`."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from dropslip.attention import jobs as attention_jobs
from dropslip.auth import jobs as auth_jobs
from dropslip.geocoding import jobs as geocoding_jobs
from dropslip.imports import jobs as import_jobs
from dropslip.mail import jobs as mail_jobs
from dropslip.media import jobs as media_jobs
from dropslip.notifications import jobs as notification_jobs
from dropslip.operations import jobs as operation_jobs

JOB_MODULES = (
    attention_jobs,
    auth_jobs,
    geocoding_jobs,
    import_jobs,
    mail_jobs,
    media_jobs,
    notification_jobs,
    operation_jobs,
)


def create_celery(app: Flask) -> Celery:
    class ApplicationJob(Task):  # type: ignore[misc]  # Celery is untyped.
        def __call__(self, *arguments: Any, **options: Any) -> Any:
            with app.app_context():
                return self.run(*arguments, **options)

    celery = Celery(app.name, task_cls=ApplicationJob)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"] or f"sqla+{app.config['SQLALCHEMY_DATABASE_URI']}",
        broker_connection_retry_on_startup=True,
        task_ignore_result=True,
        beat_schedule={
            job.name: {"task": job.name, "schedule": interval}
            for module in JOB_MODULES
            for job, interval in module.SCHEDULE
        },
    )
    celery.set_default()
    return celery
