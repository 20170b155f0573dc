"""Today's tasks: one in each status, drivers on the road, and a few things that need attention."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

from dev.demo.api import Json, User
from dev.demo.clock import Clock
from dev.demo.company import DemoCompany
from dev.demo.driver_run import DriverRun
from dev.demo.planning import Planner, build_window


@dataclass(frozen=True)
class Today:
    company: DemoCompany
    planner: Planner
    clock: Clock
    random: Random
    now: datetime

    def publish_task(self, driver: User, stops: list[Json], minutes_ago: int, day_offset: int = 0) -> DriverRun:
        self.clock.set_time(self.now - timedelta(minutes=minutes_ago), self.now.date())
        task = self.planner.create_task(self.now.date() + timedelta(days=day_offset), driver, stops)
        return DriverRun(driver, task, self.clock, self.random)

    def build_window(self, start_hours: int, end_hours: int) -> Json:
        """The hours count from the start of the current hour."""
        hour = self.now.replace(minute=0)
        return build_window(hour + timedelta(hours=start_hours), hour + timedelta(hours=end_hours), hour.date())

    def send_current_position(self, run: DriverRun, next_stop: Json) -> None:
        self.clock.set_time(self.now)
        run.send_position(next_stop)

    def create_demo_driver_tasks(self, driver: User) -> None:
        """The driver account is between two stops, and has tomorrow's task to accept."""
        stops = self.planner.build_route(7)
        stops[3] |= self.build_window(0, 2)
        stops[5] |= self.build_window(1, 3)
        run = self.publish_task(driver, [self.planner.build_stop(0), *stops], minutes_ago=80)
        run.accept()
        for stop in run.stops[:3]:
            run.deliver(stop)
        self.send_current_position(run, run.stops[3])
        self.publish_task(driver, [*self.planner.build_route(5), self.planner.build_stop(0)], 30, day_offset=1)

    def create_task_on_way_to_customer(self, driver: User) -> None:
        stops = self.planner.build_route(6)
        stops.insert(3, self.planner.build_stop(0, **self.build_window(0, 2)))
        run = self.publish_task(driver, stops, minutes_ago=80)
        run.accept()
        run.deliver(run.stops[0], remark="Outer box is dented; the contents are fine.")
        run.fail(run.stops[1], "recipient_absent", "Closed for lunch, and nobody answers the phone.")
        run.deliver(run.stops[2])
        run.go_to_stop(run.stops[3])
        self.send_current_position(run, run.stops[3])

    def create_late_task(self, driver: User) -> None:
        stops = self.planner.build_route(5)
        stops[1]["expected_codes"] = ["PK-77410", "PK-77411", "PK-77412"]
        stops[2] |= self.build_window(-2, 0)
        run = self.publish_task(driver, stops, minutes_ago=60)
        run.accept()
        run.arrive(run.stops[0], lat_offset=0.006)
        run.save_receipt(run.stops[0])
        run.complete()
        run.deliver_all_but_damaged_package(run.stops[1])
        run.go_to_stop(run.stops[2])
        self.send_current_position(run, run.stops[2])

    def create_completed_task(self, driver: User) -> None:
        stops = self.planner.build_route(4)
        stops[0] |= self.build_window(-4, 0)
        stops[3]["allowed_receipt_modes"] = ["code"]
        run = self.publish_task(driver, stops, minutes_ago=170)
        run.accept()
        for stop in run.stops[:3]:
            run.deliver(stop, stop["allowed_receipt_modes"][-1])
        run.deliver(run.stops[3], "code", code="4821")

    def create_tasks(self) -> None:
        omar, lena, marcus, sofia, tom, aisha = self.company.drivers
        self.create_completed_task(sofia)
        self.create_demo_driver_tasks(omar)
        self.create_task_on_way_to_customer(lena)
        self.create_late_task(marcus)
        self.publish_task(sofia, self.planner.build_route(5), minutes_ago=25).accept()
        self.publish_task(tom, self.planner.build_route(4), minutes_ago=45).decline("My van is in the shop until 3.")
        self.publish_task(aisha, self.planner.build_route(6), minutes_ago=15)
        cancelled_run = self.publish_task(tom, self.planner.build_route(2), minutes_ago=120)
        self.company.dispatcher.send("POST", f"/tasks/{cancelled_run.stops[0]['task_id']}/cancel")
        self.planner.create_task(self.now.date(), None, self.planner.build_route(3))
