"""Interleaves two drivers' outboxes with the office's changes, and checks what must hold in any order."""

from collections import Counter, deque
from functools import partial

from hypothesis import HealthCheck, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test
from sqlalchemy import select

from dropslip.database import db
from dropslip.tasks.models import Stop, TaskStatus
from tests.support import tasks
from tests.support.accounts import Tenant, create_client_id
from tests.support.responses import read_json

VISITS = (
    ("start", "arrive", "sign", "complete"),
    ("start", "arrive", "report_failed", "complete"),
    ("start", "arrive", "sign", "report_partial", "complete"),
    ("start", "report_retry"),
    ("start", "release"),
    ("start", "arrive", "report_failed", "withdraw_feedback", "sign", "complete"),
    ("start", "arrive", "report_failed", "complete", "reopen"),
)
# An index into a list that grows during the run, taken modulo its length.
indexes = st.integers(0, 11)


def get_item(items, index):
    return items[index % len(items)]


def require_no_server_error(response):
    assert response.status_code < 500, response.text


class Operations(RuleBasedStateMachine):
    def __init__(self, app):
        super().__init__()
        self.app, self.company = app, Tenant(app)
        self.drivers = [self.company.driver, self.company.other_driver]
        self.customer_ids = [self.company.customer_id, self.company.add_customer()]
        self.outboxes = {driver.id: deque() for driver in self.drivers}
        self.sent_receipts = []
        for driver in self.drivers:
            stops = [tasks.build_stop(self.company, customer_id=customer_id) for customer_id in self.customer_ids]
            tasks.create_accepted_task(self.company, driver=driver, stops=stops)
        self.check_stops()

    def get_stop(self, index):
        stop = get_item(self.stops, index)
        return {"id": str(stop.id), "task_id": str(stop.task_id), "customer_id": str(stop.customer_id)}

    def get_task(self, index):
        return {"id": self.get_stop(index)["task_id"]}

    def get_driver(self, index):
        return next(driver for driver in self.drivers if driver.id == str(get_item(self.stops, index).task.driver_id))

    def sign(self, attempt):
        """The receiver's name holds the stop's customer, so that a leak shows."""
        image_key = tasks.create_media_key(self.company, attempt.driver)
        self.sent_receipts.append((attempt.stop, image_key))
        return attempt.sign(image_key=image_key, receiver_name=attempt.stop["customer_id"])

    def send_events(self, driver, event_count):
        outbox = self.outboxes[driver.id]
        for _ in range(min(event_count, len(outbox))):
            require_no_server_error(outbox.popleft()())

    @rule(index=indexes, visit=st.sampled_from(VISITS), synced_count=st.sampled_from([99, 0, 1, 3]))
    def visit_stop(self, index, visit, synced_count):
        driver = self.get_driver(index)
        attempt = tasks.DriverAttempt(self.company, self.get_stop(index), driver)
        events = {
            "start": attempt.start,
            "arrive": attempt.arrive,
            "sign": partial(self.sign, attempt),
            "complete": attempt.complete,
            "release": partial(attempt.send, "stop_released"),
            "reopen": partial(attempt.send, "stop_reopened"),
            "withdraw_feedback": partial(attempt.send, "feedback_withdrawn"),
        } | {f"report_{outcome}": partial(attempt.report, outcome) for outcome in ("failed", "partial", "retry")}
        self.outboxes[driver.id].extend(events[name] for name in visit)
        self.send_events(driver, synced_count)

    @rule(index=indexes, event_count=st.sampled_from([99, 1, 3]))
    def sync_outbox(self, index, event_count):
        self.send_events(get_item(self.drivers, index), event_count)

    @rule(index=indexes, answer=st.sampled_from([tasks.accept_task, tasks.decline_task, tasks.end_route]))
    def answer_task(self, index, answer):
        require_no_server_error(answer(self.get_driver(index), self.get_task(index)))

    @rule(index=indexes, driver_index=st.none() | indexes)
    def reassign_or_cancel_task(self, index, driver_index):
        if driver_index is None:
            response = tasks.cancel_task(self.company, self.get_task(index))
        else:
            response = tasks.reassign_task(self.company, self.get_task(index), get_item(self.drivers, driver_index))
        require_no_server_error(response)

    @rule(index=indexes, change=st.sampled_from(["address", "customer_id", "removal"]))
    def edit_stop(self, index, change):
        stop, task = self.get_stop(index), self.get_task(index)
        form = tasks.build_edit(tasks.get_task(self.company, task))
        (other_customer_id,) = set(self.customer_ids) - {stop["customer_id"]}
        values = {"address": create_client_id(), "customer_id": other_customer_id}
        edited = [entry for entry in form["stops"] if entry["id"] == stop["id"] and change != "removal"]
        form["stops"] = [entry for entry in form["stops"] if entry["id"] != stop["id"]]
        form["stops"] += [entry | {change: values[change]} for entry in edited]
        require_no_server_error(self.company.dispatcher.put(f"/tasks/{task['id']}", form))

    @rule(index=indexes, target_index=st.none() | indexes)
    def transfer_stop(self, index, target_index):
        stop, target = self.get_stop(index), None if target_index is None else self.get_task(target_index)
        if get_item(self.stops, index).is_finished:
            require_no_server_error(tasks.reschedule_stop(self.company, stop, target))
        else:
            require_no_server_error(tasks.move_stops(self.company, [stop], target))

    @rule(index=indexes, outcome=st.sampled_from(["failed", "pending", "delivered", "partial"]))
    def record_outcome(self, index, outcome):
        require_no_server_error(tasks.record_outcome(self.company, self.get_stop(index), outcome))

    @rule(index=indexes, decision=st.sampled_from(["apply", "dismiss"]))
    def decide_conflict(self, index, decision):
        if self.conflicts:
            require_no_server_error(tasks.decide_conflict(self.company, decision, get_item(self.conflicts, index)))

    @invariant()
    def check_stops(self):
        with self.app.app_context():
            statement = select(Stop).where(Stop.company_id == self.company.id).order_by(Stop.sequence)
            self.stops = db.session.scalars(statement).all()
            self.conflicts = [attempt for stop in self.stops for attempt in stop.open_conflicts]
            current_counts = Counter(stop.delivery_id for stop in self.stops if stop.is_current)
            assert current_counts == {stop.delivery_id: 1 for stop in self.stops}
            for stop in self.stops:
                self.check_stop(stop)

    def check_stop(self, stop):
        task = stop.task
        assert stop.attempt_count >= (1 if stop.attempt_id else 0)
        if stop.is_unfinished and task.status != TaskStatus.CANCELLED:
            assert (stop.is_current, task.status != TaskStatus.COMPLETED) == (True, True)
        if stop.active_driver_id:
            assert (task.status, task.driver_id, stop.withdrawn_at) == ("in_progress", stop.active_driver_id, None)
        if task.status in (TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS):
            assert any(other.is_unfinished for other in task.stops)

    def check_proof_is_retrievable(self):
        for stop, image_key in self.sent_receipts:
            attempts = tasks.get_stop_detail(self.company, stop)["attempts"]
            assert image_key in [receipt["image_key"] for attempt in attempts for receipt in attempt["receipts"]]

    def check_customer_view(self):
        customer_id = self.company.customer_id
        deliveries = read_json(self.company.customer.get("/stops"))["items"]
        own_ids = {str(stop.id) for stop in self.stops if stop.is_current and str(stop.customer_id) == customer_id}
        assert {delivery["id"] for delivery in deliveries} == own_ids
        for delivery in deliveries:
            final_attempt = delivery["final_attempt"]
            assert (final_attempt is not None) == (delivery["status"] in ("delivered", "partial", "failed"))
            for attempt in filter(None, [final_attempt, *delivery["earlier_attempts"]]):
                if attempt["outcome"] in ("delivered", "partial") and not attempt["is_recorded_by_office"]:
                    assert attempt["receipt"]["receiver_name"] == customer_id

    def teardown(self):
        for driver in self.drivers:
            self.send_events(driver, len(self.outboxes[driver.id]))
            read_json(driver.get("/driver/tasks"))
        self.check_stops()
        while self.conflicts:
            if tasks.decide_conflict(self.company, "apply", self.conflicts[0]).status_code != 204:
                read_json(tasks.decide_conflict(self.company, "dismiss", self.conflicts[0]))
            self.check_stops()
        self.check_proof_is_retrievable()
        self.check_customer_view()
        read_json(self.company.dispatcher.get("/attention"))


def test_no_order_of_operations_breaks_an_invariant(app):
    options = {"derandomize": True, "database": None, "deadline": None, "suppress_health_check": list(HealthCheck)}
    run_state_machine_as_test(
        partial(Operations, app), settings=settings(max_examples=6, stateful_step_count=25, **options)
    )
