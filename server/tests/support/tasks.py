"""Builds tasks and plays a driver's actions through the API."""

from datetime import UTC, datetime
from uuid import uuid4

from dropslip.media.models import Media
from tests.support.accounts import create_client_id
from tests.support.responses import read_json

PIN = {"lat": 38.9072, "lng": -77.0369}
STOP_INPUT_FIELDS = (
    "id",
    "address",
    "lat",
    "lng",
    "pin_is_approximate",
    "contact_phone",
    "order_reference",
    "recipient_name",
    "recipient_email",
    "window_start",
    "window_end",
    "expected_codes",
    "allowed_receipt_modes",
    "notes",
)


def get_timestamp():
    return datetime.now(UTC).isoformat()


def build_stop(company, **fields):
    defaults = {
        "customer_id": company.customer_id,
        "address": "18 Alder Street, Riverton",
        "expected_codes": ["PK-1", "PK-2"],
        "allowed_receipt_modes": ["signature", "photo_slip", "code"],
    }
    return defaults | PIN | fields


def build_task(company, stop_count=1, **fields):
    defaults = {
        "client_id": create_client_id(),
        "ref": f"R-{uuid4().hex[:8]}",
        "delivery_date": company.today.isoformat(),
        "driver_id": company.driver.id,
        "stops": [build_stop(company) for _ in range(stop_count)],
        "publish": True,
    }
    return defaults | fields


def create_task(company, stop_count=1, **fields):
    return read_json(company.dispatcher.post("/tasks", build_task(company, stop_count, **fields)))


def accept_task(driver, task):
    return driver.post(f"/tasks/{task['id']}/accept", {"client_id": create_client_id(), "at": get_timestamp()})


def decline_task(driver, task, reason="Van is in the workshop"):
    body = {"client_id": create_client_id(), "at": get_timestamp(), "reason": reason}
    return driver.post(f"/tasks/{task['id']}/decline", body)


def create_accepted_task(company, stop_count=1, driver=None, **fields):
    driver = driver or company.driver
    task = create_task(company, stop_count, driver_id=driver.id, **fields)
    read_json(accept_task(driver, task))
    return get_task(company, task)


def get_task(company, task):
    return read_json(company.dispatcher.get(f"/tasks/{task['id']}"))


def get_stop_detail(company, stop):
    return read_json(company.dispatcher.get(f"/office/stops/{stop['id']}"))


def get_stop(company, stop):
    return get_stop_detail(company, stop)["stop"]


def list_events(company, task):
    """Oldest first."""
    return read_json(company.dispatcher.get(f"/tasks/{task['id']}/events"))["items"][::-1]


def build_edit(task, **fields):
    """The editor's form for `task`, as the API returned it."""
    stops = [
        {name: stop[name] for name in STOP_INPUT_FIELDS} | {"customer_id": stop["customer"] and stop["customer"]["id"]}
        for stop in task["stops"]
        if not stop["withdrawn_at"] and stop["close_reason"] != "moved"
    ]
    form = {name: task[name] for name in ("ref", "delivery_date", "version")}
    return form | {"driver_id": task["driver"] and task["driver"]["id"], "stops": stops} | fields


def edit_stop(company, task, stop_index=0, **fields):
    form = build_edit(get_task(company, task))
    form["stops"][stop_index] |= fields
    return company.dispatcher.put(f"/tasks/{task['id']}", form)


def remove_stop(company, task, stop_index=0):
    form = build_edit(get_task(company, task))
    del form["stops"][stop_index]
    return company.dispatcher.put(f"/tasks/{task['id']}", form)


def cancel_task(company, task):
    return company.dispatcher.post(f"/tasks/{task['id']}/cancel")


def reassign_task(company, task, driver=None):
    return company.dispatcher.post(f"/tasks/{task['id']}/reassign", {"driver_id": (driver or company.other_driver).id})


def decide_conflict(company, decision, attempt):
    return company.dispatcher.post(f"/office/conflicts/{decision}", {"attempt_id": attempt.id})


def build_transfer(company, target=None, **new_task_fields):
    """Names `target`, or else a new task for the other driver."""
    if target:
        return {"client_id": create_client_id(), "target_task_id": target["id"]}
    new_task = {"ref": f"R-{uuid4().hex[:8]}", "delivery_date": company.today.isoformat()}
    return {
        "client_id": create_client_id(),
        "new_task": new_task | {"driver_id": company.other_driver.id} | new_task_fields,
    }


def move_stops(company, stops, target=None):
    body = build_transfer(company, target) | {"stop_ids": [stop["id"] for stop in stops]}
    return company.dispatcher.post(f"/office/tasks/{stops[0]['task_id']}/move", body)


def reschedule_stop(company, stop, target=None, **new_task_fields):
    body = build_transfer(company, target, **new_task_fields)
    return company.dispatcher.post(f"/office/stops/{stop['id']}/reschedule", body)


def record_outcome(company, stop, outcome, **fields):
    body = {"client_id": create_client_id(), "outcome": outcome, "reason": "The driver's phone died"} | fields
    return company.dispatcher.post(f"/office/stops/{stop['id']}/outcome", body)


def create_media_key(company, uploader):
    """Stores an upload's row without its file, for tests that never read the image."""
    columns = {"client_id": create_client_id(), "content_hash": "", "content_type": "image/png"}
    return company.save(Media(key=uuid4().hex, company_id=company.id, uploader_id=uploader.id, **columns)).key


def end_route(driver, task):
    body = {"type": "route_ended", "task_id": task["id"], "at": get_timestamp()}
    return driver.put(f"/events/{create_client_id()}", body)


def send_position(driver, task, **fields):
    return driver.put("/positions", {"task_id": task["id"], "at": get_timestamp()} | PIN | fields)


class DriverAttempt:
    """One attempt at `stop`. Each method sends one event and returns the response."""

    def __init__(self, company, stop, driver=None):
        self.company = company
        self.stop = stop
        self.driver = driver or company.driver
        self.id = create_client_id()

    def build_event(self, event_type, **fields):
        event = {"type": event_type, "task_id": self.stop["task_id"], "stop_id": self.stop["id"], "at": get_timestamp()}
        return event | ({} if event_type == "stop_underway" else {"attempt_id": self.id}) | fields

    def send(self, event_type, **fields):
        client_id = self.id if event_type == "stop_underway" else create_client_id()
        return self.driver.put(f"/events/{client_id}", self.build_event(event_type, **fields))

    def start(self, **fields):
        return self.send("stop_underway", **fields)

    def arrive(self, **fields):
        return self.send("arrived", **PIN | fields)

    def build_scan(self, code, matched=True, **fields):
        scan = {"task_id": self.stop["task_id"], "stop_id": self.stop["id"], "attempt_id": self.id}
        return scan | {"code": code, "matched": matched, "scanned_at": get_timestamp()} | fields

    def scan(self, code, matched=True, **fields):
        return self.driver.put(f"/scans/{create_client_id()}", self.build_scan(code, matched, **fields))

    def sign(self, **fields):
        image_key = fields.pop("image_key", None) or create_media_key(self.company, self.driver)
        receipt = {"mode": "signature", "receiver_name": "J. Rivera", "image_key": image_key}
        return self.send("receipt", receipt=receipt | fields)

    def enter_code(self, code):
        return self.send("receipt", receipt={"mode": "code", "receiver_name": "J. Rivera", "code": code})

    def report(self, outcome, category="recipient_absent", **fields):
        return self.send("feedback", feedback={"category": category, "outcome": outcome} | fields)

    def complete(self, **fields):
        return self.send("completed", **fields)


def start_stop(company, stop, driver=None):
    attempt = DriverAttempt(company, stop, driver)
    read_json(attempt.start())
    return attempt


def arrive_at_stop(company, stop, driver=None):
    attempt = start_stop(company, stop, driver)
    read_json(attempt.arrive())
    return attempt


def deliver_stop(company, stop, driver=None, **receipt_fields):
    attempt = arrive_at_stop(company, stop, driver)
    read_json(attempt.sign(**receipt_fields))
    read_json(attempt.complete())
    return attempt


def fail_stop(company, stop, driver=None):
    attempt = arrive_at_stop(company, stop, driver)
    read_json(attempt.report("failed"))
    read_json(attempt.complete())
    return attempt


def sync_offline_delivery(company, stop, driver=None, **receipt_fields):
    """Sends a whole delivery, whatever the server answers to each event."""
    attempt = DriverAttempt(company, stop, driver)
    attempt.responses = [attempt.start(), attempt.arrive(), attempt.sign(**receipt_fields), attempt.complete()]
    return attempt


def create_conflict(company):
    """The office cancels a task while its driver delivers the only stop offline."""
    task = create_accepted_task(company)
    read_json(company.dispatcher.post(f"/tasks/{task['id']}/cancel"))
    return sync_offline_delivery(company, task["stops"][0])
