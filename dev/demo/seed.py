"""Creates the demo: a courier company with two weeks of work, and an empty company."""

import json
from pathlib import Path

from flask import Flask
from sqlalchemy import select

from dev.demo.api import create_user
from dev.server.accounts import create_company
from dropslip.companies.models import Company
from dropslip.database import db

ACCOUNTS = json.loads(Path(__file__).with_name("accounts.json").read_text())


def seed_demo(app: Flask) -> None:
    with app.app_context():
        if db.session.scalar(select(Company.id).limit(1)):
            return
        company_id = create_company(name="Clear Creek Couriers", time_zone="America/Denver", phone_region="US")
        empty_id = create_company(name="Summit Parcel", time_zone="America/Denver", phone_region="US")
    for role in ("admin", "dispatcher", "driver"):
        create_user(app, company_id, role, **ACCOUNTS[role])
    create_user(app, empty_id, "admin", **ACCOUNTS["emptyCompanyAdmin"])
