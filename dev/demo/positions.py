"""Stands in for the phones of the demo's drivers who are on the road, so that the maps and ETAs stay live."""

import math
import time
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import requests
from sqlalchemy import select

from dev.demo.api import Json
from dev.demo.company import OTHER_DRIVER_NAMES, build_driver_email
from dev.server.app import app
from dropslip.auth.tokens import issue_token
from dropslip.database import db
from dropslip.members.models import Member

API_URL = f"http://127.0.0.1:{urlsplit(app.config['PUBLIC_URL']).port}"
INTERVAL_SECONDS = 30
ROUND_TRIP_SECONDS = 1200
TIMEOUT_SECONDS = 15


def sign_in_drivers() -> list[requests.Session]:
    emails = [build_driver_email(name) for name in OTHER_DRIVER_NAMES[:2]]
    sessions = []
    with app.app_context():
        for driver in db.session.scalars(select(Member).where(Member.email.in_(emails))):
            sessions.append(requests.Session())
            sessions[-1].headers["Authorization"] = f"Bearer {issue_token(str(driver.email), driver)}"
        db.session.commit()
    return sessions


def build_position(task: Json, stop: Json) -> Json:
    """The driver moves towards the stop and away again, and never arrives."""
    now = datetime.now(UTC)
    distance_factor = 1 + 0.6 * math.cos(2 * math.pi * now.timestamp() / ROUND_TRIP_SECONDS)
    return {
        "task_id": task["id"],
        "stop_id": stop["id"],
        "lat": stop["lat"] - 0.009 * distance_factor,
        "lng": stop["lng"] + 0.012 * distance_factor,
        "at": now.isoformat(),
        "etas": [{"stop_id": stop["id"], "eta": (now + timedelta(minutes=6 * distance_factor)).isoformat()}],
    }


def send_position(session: requests.Session) -> None:
    snapshot = session.get(f"{API_URL}/driver/tasks", timeout=TIMEOUT_SECONDS)
    snapshot.raise_for_status()
    for task in snapshot.json()["tasks"]:
        for stop in task["stops"]:
            if stop["status"] == "underway":
                session.put(f"{API_URL}/positions", json=build_position(task, stop), timeout=TIMEOUT_SECONDS)


if __name__ == "__main__":
    driver_sessions = sign_in_drivers()
    while True:
        time.sleep(INTERVAL_SECONDS)
        for driver_session in driver_sessions:
            # The API is down while it reloads, and the user may have deactivated the driver.
            with suppress(requests.RequestException):
                send_position(driver_session)
