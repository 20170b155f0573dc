"""Creates, copies and withdraws stops."""

import secrets
from collections.abc import Iterable
from uuid import uuid4

from sqlalchemy import select

from dropslip.api.fields import Body
from dropslip.database import db, get_current_time
from dropslip.events.history import record_event
from dropslip.events.models import EventType
from dropslip.members.models import Member
from dropslip.tasks.models import ReceiptMode, Stop, StopStatus, Task

# What the dispatcher enters for a stop.
CONTENT_FIELDS = (
    "customer_id",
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


def get_content(stop: Stop) -> Body:
    return {name: getattr(stop, name) for name in CONTENT_FIELDS}


def set_content(stop: Stop, content: Body) -> None:
    for name in CONTENT_FIELDS:
        setattr(stop, name, content[name])
    stop.update_lookup_keys()


def append_stop(task: Task, content: Body) -> Stop:
    number = max((stop.number for stop in task.stops), default=0) + 1
    stop = Stop(id=uuid4(), company_id=task.company_id, number=number, sort_index=number, status=StopStatus.PENDING)
    set_content(stop, content)
    task.stops.append(stop)
    return stop


def issue_receipt_code(stop: Stop) -> None:
    if ReceiptMode.CODE in stop.allowed_receipt_modes and stop.receipt_code is None:
        stop.receipt_code = f"{secrets.randbelow(1_000_000):06d}"


def append_copy(task: Task, original: Stop, content: Body) -> Stop:
    """The copy takes over the delivery: its tracking link, its receipt code and that code's mismatch count."""
    original.is_current = False
    db.session.flush()
    copy = append_stop(task, content)
    copy.delivery_id = original.delivery_id
    copy.receipt_code = original.receipt_code
    copy.code_mismatch_count = original.code_mismatch_count
    if not original.has_outcome:
        # An attempt that is still running ends here with no outcome.
        copy.attempt_count = original.attempt_count - (1 if original.attempt_id else 0)
    issue_receipt_code(copy)
    return copy


def list_linked_stops(stop: Stop) -> list[Stop]:
    """Returns every stop of the delivery, oldest first."""
    return list(db.session.scalars(select(Stop).where(Stop.delivery_id == stop.delivery_id).order_by(Stop.sequence)))


def withdraw_stop(actor: Member, stop: Stop) -> None:
    stop.withdrawn_at = get_current_time()
    stop.eta = stop.eta_updated_at = None
    record_event(EventType.STOP_WITHDRAWN, actor, stop.task, stop)


def restore_originals(abandoned_stops: Iterable[Stop]) -> None:
    """Hands each delivery back to its last stop with an outcome, which can then be rescheduled again."""
    abandoned = {stop.delivery_id: stop for stop in abandoned_stops if stop.is_current and not stop.has_outcome}
    earlier_stops = select(Stop).where(Stop.delivery_id.in_(abandoned), ~Stop.is_current).order_by(Stop.sequence)
    originals = {stop.delivery_id: stop for stop in db.session.scalars(earlier_stops) if stop.has_outcome}
    for delivery_id in originals:
        abandoned[delivery_id].is_current = False
    # The unique index allows one current stop per delivery at every moment.
    db.session.flush()
    for original in originals.values():
        original.is_current = True
