"""Two weeks of completed tasks."""

from datetime import date, timedelta
from random import Random
from uuid import uuid4

from dev.demo.api import Json
from dev.demo.clock import Clock, get_local_time
from dev.demo.company import DemoCompany
from dev.demo.driver_run import DriverRun
from dev.demo.planning import Planner

DAY_COUNT = 14
FAILURES = (
    ("recipient_absent", "Closed, and nobody answers the phone."),
    ("address_wrong", "They have moved, and the unit is empty."),
    ("recipient_absent", "Rang twice, no answer."),
    ("refused", "The manager says that this order was cancelled."),
)


def drive_task(run: DriverRun, random: Random) -> list[Json]:
    """Works through every stop, and returns those that failed."""
    failed_stops = []
    run.accept()
    for stop in run.stops:
        chance = random.random()
        if chance < 0.07:
            run.fail(stop, *random.choice(FAILURES))
            failed_stops.append(stop)
            continue
        if chance < 0.12:
            run.arrive(stop)
            run.report_issue("recipient_absent", "retry", "Back in ten minutes, says the sign.")
        run.deliver(stop, stop["allowed_receipt_modes"][-1 if chance > 0.8 else 0], should_scan=False)
    return failed_stops


def create_history(company: DemoCompany, planner: Planner, clock: Clock, random: Random, today: date) -> None:
    """Each failed stop is rescheduled into the next task, so that only the latest ones need attention."""
    failed_stops: list[Json] = []
    for days_ago in range(DAY_COUNT, 0, -1):
        day = today - timedelta(days=days_ago)
        drivers = [company.drivers[0], *random.sample(company.drivers[1:], 0 if day.weekday() > 4 else 1)]
        for driver in drivers:
            clock.set_time(get_local_time(day, 8, random.randrange(30)))
            stops = planner.build_route(random.randint(3, 5))
            stops[-1] |= {"window_start": "08:00", "window_end": random.choice(("09:30", "11:00", "12:00"))}
            if days_ago % 2 and driver is drivers[0]:
                stops.insert(1, planner.build_stop(0))
            task = planner.create_task(day, driver, stops)
            for stop in failed_stops:
                transfer = {"client_id": str(uuid4()), "target_task_id": task["id"]}
                company.dispatcher.send("POST", f"/office/stops/{stop['id']}/reschedule", transfer)
                task = company.dispatcher.send("GET", f"/tasks/{task['id']}")
            failed_stops = drive_task(DriverRun(driver, task, clock, random), random)
