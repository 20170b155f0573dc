"""Creates the demo: a courier company with two weeks of work, and an empty company."""

from datetime import datetime, timedelta
from random import Random

import time_machine
from flask import Flask
from sqlalchemy import select

from dev.demo.clock import Clock
from dev.demo.company import TIME_ZONE, create_demo_company, create_empty_company
from dev.demo.history import DAY_COUNT, create_history
from dev.demo.planning import Planner
from dev.demo.today import Today
from dropslip.companies.models import Company
from dropslip.database import db


def has_company(app: Flask) -> bool:
    with app.app_context():
        return db.session.scalar(select(Company.id).limit(1)) is not None


def seed_demo(app: Flask) -> None:
    if has_company(app):
        return
    print("Creating the demo companies…")
    now = datetime.now(TIME_ZONE)
    random = Random(3)
    with time_machine.travel((now - timedelta(days=DAY_COUNT + 1)).timestamp()) as traveller:
        create_empty_company(app)
        company = create_demo_company(app)
        planner, clock = Planner(company, random), Clock(traveller)
        create_history(company, planner, clock, random, now.date())
        for user in (company.admin, company.dispatcher, company.customer, *company.drivers):
            user.send("POST", "/notifications/read", {})
        Today(company, planner, clock, random, now).create_tasks()
        # Turned on last, so that the history sends none.
        company.admin.send(
            "PATCH", "/company", {f"email_on_{kind}": True for kind in ("underway", "delivered", "failed")}
        )
