from datetime import timedelta

from celery import Task

SCHEDULE: list[tuple[Task, timedelta]] = []
