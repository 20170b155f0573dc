"""Collects what one stop event writes, so that `saving.py` can write it all at once."""

from collections.abc import Callable
from typing import Any

from msgspec import Struct

from dropslip.events.records import EventRecord, NotificationRecord, StopProgress
from dropslip.events.stop_state import StopState
from dropslip.notifications.models import NotificationType
from dropslip.notifications.recording import EMAIL_KINDS, describe_delivery, notify_office
from dropslip.tasks.models import Stop
from dropslip.tracking.emails import queue_stop_email


class StopChange:
    def __init__(self, state: StopState, event: EventRecord) -> None:
        self.state = state
        self.event = event
        self.stop = state.stop
        self.inserted_records: dict[type[Struct], list[Struct]] = {EventRecord: [event]}
        self.updated_records: dict[type[Struct], Struct] = {StopProgress: state.stop}
        # The uploads to attach to the stop.
        self.image_keys: list[str] = []
        # Work that is done on the stop's model in the transaction that writes the records.
        self.follow_ups: list[Callable[[Stop], None]] = []

    def insert_record(self, record: Struct) -> None:
        self.inserted_records.setdefault(type(record), []).append(record)

    def update_record(self, record: Struct) -> None:
        """Takes one record of each class, and writes the values that it has when the change is saved."""
        self.updated_records[type(record)] = record

    def add_follow_up(self, follow_up: Callable[[Stop], None]) -> None:
        self.follow_ups.append(follow_up)

    def notify_office(self, notification_type: NotificationType, **parameters: Any) -> None:
        self.add_follow_up(lambda stop: notify_office(notification_type, stop.task, stop, **parameters))

    def notify_customer(self, notification_type: NotificationType) -> None:
        parameters = describe_delivery(self.stop)
        for member_id in self.state.customer_member_ids:
            self.insert_record(
                NotificationRecord(member_id, notification_type, self.stop.id, parameters, self.event.received_at)
            )
        if self.state.has_stop_emails:
            self.add_follow_up(lambda stop: queue_stop_email(EMAIL_KINDS[notification_type], stop))
