"""The driver's side of the demo: sends the requests that a phone sends while it works through a task."""

import io
from datetime import timedelta
from random import Random
from uuid import uuid4

from dev.demo.api import Json, User
from dev.demo.clock import Clock
from dev.demo.company import ACCOUNTS, COMPANY_NAME, CUSTOMER_NAMES
from dev.demo.signatures import create_damaged_box_jpeg, create_signature_png, create_slip_jpeg

RECEIVER_NAMES = ("Priya Nair", "Jack Whitfield", "Elena Petrova", "Kofi Mensah", "Holly Bright", "Diego Ortiz")


def get_receiver_name(stop: Json) -> str:
    index = CUSTOMER_NAMES.index(stop["customer"]["name"])
    return RECEIVER_NAMES[index % len(RECEIVER_NAMES)] if index else str(ACCOUNTS["customer"]["name"])


class DriverRun:
    def __init__(self, driver: User, task: Json, clock: Clock, random: Random) -> None:
        self.stops: list[Json] = task["stops"]
        self._driver = driver
        self._task_id = task["id"]
        self._clock = clock
        self._random = random
        self._attempt: Json = {}

    def _respond(self, action: str, **fields: str) -> None:
        body = {"client_id": str(uuid4()), "at": self._clock.advance(4), **fields}
        self._driver.send("POST", f"/tasks/{self._task_id}/{action}", body)

    def _send_event(self, event_type: str, minutes: float, **fields: object) -> str:
        event_id = str(uuid4())
        body = {"type": event_type, "at": self._clock.advance(minutes), **self._attempt, **fields}
        self._driver.send("PUT", f"/events/{event_id}", body)
        return event_id

    def _upload(self, image: bytes) -> str:
        form = {"client_id": str(uuid4()), "file": (io.BytesIO(image), "proof")}
        return str(self._driver.send("POST", "/media", data=form)["key"])

    def accept(self) -> None:
        self._respond("accept")

    def decline(self, reason: str) -> None:
        self._respond("decline", reason=reason)

    def go_to_stop(self, stop: Json) -> None:
        self._attempt = {"task_id": self._task_id, "stop_id": stop["id"]}
        self._attempt["attempt_id"] = self._send_event("stop_underway", 1)

    def arrive(self, stop: Json, lat_offset: float = 0.0001) -> None:
        self.go_to_stop(stop)
        self._send_event("arrived", self._random.uniform(8, 16), lat=stop["lat"] + lat_offset, lng=stop["lng"])

    def scan_packages(self, codes: list[str]) -> None:
        for code in codes:
            fields = {"code": code, "matched": True, "matched_code": code, "scanned_at": self._clock.advance(0.2)}
            self._driver.send("PUT", f"/scans/{uuid4()}", self._attempt | fields)

    def save_receipt(self, stop: Json, mode: str = "signature", **fields: str) -> None:
        name = get_receiver_name(stop)
        if mode == "signature":
            proof = {"image_key": self._upload(create_signature_png(name))}
        elif mode == "photo_slip":
            lines = [stop["name"], stop["address"], f"Order {stop['order_reference']}", *stop["expected_codes"]]
            proof = {"image_key": self._upload(create_slip_jpeg(COMPANY_NAME, lines, name))}
        else:
            proof = {"code": stop["receipt_code"]}
        receipt = {"mode": mode, "receiver_name": name, **proof, **fields}
        self._send_event("receipt", self._random.uniform(2, 5), receipt=receipt, lat=stop["lat"], lng=stop["lng"])

    def report_issue(self, category: str, outcome: str, note: str, **fields: object) -> None:
        self._send_event("feedback", 3, feedback={"category": category, "outcome": outcome, "note": note, **fields})

    def complete(self) -> None:
        self._send_event("completed", 0.5)

    def deliver(self, stop: Json, mode: str = "signature", *, should_scan: bool = True, **receipt: str) -> None:
        self.arrive(stop)
        self.scan_packages(stop["expected_codes"] if should_scan else [])
        self.save_receipt(stop, mode, **receipt)
        self.complete()

    def deliver_all_but_damaged_package(self, stop: Json) -> None:
        *delivered_codes, damaged_code = stop["expected_codes"]
        self.arrive(stop)
        self.scan_packages(delivered_codes)
        photo_keys = [self._upload(create_damaged_box_jpeg())]
        note = "One box is crushed at the corner. The customer kept the rest."
        self.report_issue("damaged", "partial", note, photo_keys=photo_keys, undelivered_codes=[damaged_code])
        self.save_receipt(stop)
        self.complete()

    def fail(self, stop: Json, category: str, note: str) -> None:
        self.arrive(stop)
        self.report_issue(category, "failed", note)
        self.complete()

    def send_position(self, next_stop: Json) -> None:
        """Reports a position about 1.5 km from `next_stop`, with an ETA for it."""
        eta = {"stop_id": next_stop["id"], "eta": (self._clock.time + timedelta(minutes=6)).isoformat()}
        position = {"lat": next_stop["lat"] - 0.009, "lng": next_stop["lng"] + 0.012, "at": self._clock.advance(0)}
        underway_stop_id = next_stop["id"] if self._attempt["stop_id"] == next_stop["id"] else None
        body = {"task_id": self._task_id, "stop_id": underway_stop_id, "etas": [eta], **position}
        self._driver.send("PUT", "/positions", body)
