from uuid import UUID

from dropslip.events.history import record_event
from dropslip.events.models import EventType
from dropslip.geocoding.confirmed_pins import save_confirmed_pins
from dropslip.members.models import Member
from dropslip.tasks.changes import mark_office_change
from dropslip.tasks.locking import lock_stop
from dropslip.tasks.models import TaskStatus


def move_pin(member: Member, stop_id: UUID, lat: float, lng: float) -> None:
    """Works on a finished stop too, so that the next delivery to its address gets the right pin."""
    stop = lock_stop(member, stop_id)
    stop.lat, stop.lng, stop.pin_is_approximate = lat, lng, False
    save_confirmed_pins(member.company_id, [stop])
    if stop.task.status != TaskStatus.DRAFT:
        record_event(EventType.PIN_MOVED, member, stop.task, stop, lat=lat, lng=lng)
    mark_office_change(stop.task, [stop])
