"""The customer's view of a stop. The app, the tracking page, e-mails and the customer's PDF show only this."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from dropslip.database import db
from dropslip.deliveries.attempts import DeliveryAttempt, find_final_attempt, list_delivery_attempts
from dropslip.events.models import Attempt
from dropslip.members.models import Member
from dropslip.positions.models import DriverPosition
from dropslip.tasks.models import ReceiptMode, Stop, StopStatus, Task, TaskStatus

CONFIRMED_TASK_STATUSES = (TaskStatus.ACCEPTED, TaskStatus.IN_PROGRESS, TaskStatus.COMPLETED)


class DeliveryStatus(StrEnum):
    SCHEDULED = auto()
    UNDERWAY = auto()
    ARRIVED = auto()
    DELIVERED = auto()
    PARTIAL = auto()
    FAILED = auto()
    CANCELLED = auto()


OPEN_DELIVERY_STATUSES = (DeliveryStatus.SCHEDULED, DeliveryStatus.UNDERWAY, DeliveryStatus.ARRIVED)


@dataclass(frozen=True)
class Delivery:
    id: UUID
    reference: str
    status: DeliveryStatus
    delivery_date: date
    window_start: time | None
    window_end: time | None
    address: str
    lat: float | None
    lng: float | None
    recipient_name: str | None
    package_codes: list[str]
    driver_first_name: str | None
    position: DriverPosition | None
    eta: datetime | None
    eta_updated_at: datetime | None
    receipt_code: str | None
    confirmed_at: datetime | None
    underway_at: datetime | None
    arrived_at: datetime | None
    completed_at: datetime | None
    # The attempt that decided a delivered, partial or failed status.
    final_attempt: DeliveryAttempt | None
    # Oldest first, including those of the delivery's other stops.
    earlier_attempts: list[DeliveryAttempt]

    @property
    def is_open(self) -> bool:
        return self.status in OPEN_DELIVERY_STATUSES

    @property
    def attempts(self) -> list[DeliveryAttempt]:
        return [*self.earlier_attempts, self.final_attempt] if self.final_attempt else self.earlier_attempts


def get_delivery_status(stop: Stop) -> DeliveryStatus:
    if stop.has_outcome:
        return DeliveryStatus(stop.status)
    if stop.withdrawn_at or stop.task.status == TaskStatus.CANCELLED:
        return DeliveryStatus.CANCELLED
    if stop.status in (StopStatus.UNDERWAY, StopStatus.ARRIVED):
        return DeliveryStatus(stop.status)
    return DeliveryStatus.SCHEDULED


def find_first_name(driver: Member | None) -> str | None:
    """A driver whose data was deleted has none."""
    return driver.display_name.split()[0] if driver and driver.email else None


def describe_delivery(stop: Stop, linked_stops: list[Stop], position: DriverPosition | None) -> Delivery:
    task, status = stop.task, get_delivery_status(stop)
    is_open = status in OPEN_DELIVERY_STATUSES
    is_confirmed = task.status in CONFIRMED_TASK_STATUSES and status != DeliveryStatus.CANCELLED
    is_started = status not in (DeliveryStatus.SCHEDULED, DeliveryStatus.CANCELLED)
    has_eta = is_open and task.status == TaskStatus.IN_PROGRESS and not stop.is_finished
    attempts = [attempt for linked_stop in linked_stops for attempt in list_delivery_attempts(linked_stop)]
    final_attempt = find_final_attempt(stop)
    return Delivery(
        id=stop.id,
        reference=stop.order_reference or task.ref,
        status=status,
        delivery_date=task.delivery_date,
        window_start=stop.window_start,
        window_end=stop.window_end,
        address=stop.address,
        lat=stop.lat,
        lng=stop.lng,
        recipient_name=stop.recipient_name,
        package_codes=stop.expected_codes,
        driver_first_name=find_first_name(stop.driver) if is_confirmed or stop.attempt else None,
        position=position if status == DeliveryStatus.UNDERWAY else None,
        eta=stop.eta if has_eta else None,
        eta_updated_at=stop.eta_updated_at if has_eta else None,
        receipt_code=stop.receipt_code if is_open and ReceiptMode.CODE in stop.allowed_receipt_modes else None,
        confirmed_at=task.accepted_at if is_confirmed else None,
        underway_at=stop.underway_at if is_started else None,
        arrived_at=stop.arrived_at if is_started else None,
        completed_at=stop.completed_at if stop.has_outcome else None,
        final_attempt=final_attempt,
        earlier_attempts=[attempt for attempt in attempts if attempt != final_attempt],
    )


def load_linked_stops(stops: Sequence[Stop]) -> dict[UUID, list[Stop]]:
    """Groups `stops` with their originals and copies by delivery id, oldest first, with all that the view reads."""
    statement = (
        select(Stop)
        .where(Stop.delivery_id.in_([stop.delivery_id for stop in stops]))
        .order_by(Stop.sequence)
        .options(
            joinedload(Stop.task).joinedload(Task.driver),
            selectinload(Stop.attempts).options(
                joinedload(Attempt.actor), selectinload(Attempt.receipts), selectinload(Attempt.feedback_reports)
            ),
        )
    )
    stops_by_delivery = defaultdict(list)
    for linked_stop in db.session.scalars(statement):
        stops_by_delivery[linked_stop.delivery_id].append(linked_stop)
    return stops_by_delivery


def load_positions(stops: Sequence[Stop]) -> dict[UUID | None, DriverPosition]:
    """Maps a stop id to its driver's position, if the phone sent that position while heading to that stop."""
    driver_ids = [stop.active_driver_id for stop in stops if stop.active_driver_id]
    positions = db.session.scalars(select(DriverPosition).where(DriverPosition.driver_id.in_(driver_ids)))
    return {position.stop_id: position for position in positions}


def build_deliveries(stops: Sequence[Stop]) -> list[Delivery]:
    """Runs the same number of queries for any number of `stops`."""
    stops_by_delivery, positions = load_linked_stops(stops), load_positions(stops)
    return [describe_delivery(stop, stops_by_delivery[stop.delivery_id], positions.get(stop.id)) for stop in stops]


def build_delivery(stop: Stop) -> Delivery:
    return build_deliveries([stop])[0]
