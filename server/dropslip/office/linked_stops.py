"""What an applied sync conflict does to the other stops of its delivery."""

from dropslip.database import db, get_current_time
from dropslip.members.models import Member
from dropslip.tasks.locking import lock_task
from dropslip.tasks.models import Stop, StopStatus, TaskStatus
from dropslip.tasks.progress import reset_stop
from dropslip.tasks.stops import list_linked_stops, restore_originals, withdraw_stop

OUTCOME_RANKS = {StopStatus.FAILED: 0, StopStatus.PARTIAL: 1, StopStatus.DELIVERED: 2}


def is_planned(stop: Stop) -> bool:
    return stop.is_unfinished and stop.task.status != TaskStatus.CANCELLED


def withdraw_superseded_stops(member: Member, stop: Stop, status: StopStatus) -> list[Stop]:
    """Withdraws the pending stops that are linked to `stop`, and the active one too if `status` is delivered."""
    withdrawn_stops = []
    for other in list_linked_stops(stop):
        # A copy made while this request waited for its locks is in a task that it has not locked yet.
        lock_task(member, other.task_id)
        is_superseded = other.status == StopStatus.PENDING or status == StopStatus.DELIVERED
        if other is not stop and is_planned(other) and is_superseded:
            reset_stop(other, get_current_time())
            withdraw_stop(member, other)
            withdrawn_stops.append(other)
    restore_originals(withdrawn_stops)
    return withdrawn_stops


def update_current_stop(stop: Stop, status: StopStatus) -> None:
    """Makes `stop` current, unless a driver is serving the current stop or its outcome is better than `status`."""
    (current,) = (other for other in list_linked_stops(stop) if other.is_current)
    if is_planned(current):
        return
    if current.has_outcome and (OUTCOME_RANKS[current.status], current.sequence) > (
        OUTCOME_RANKS[status],
        stop.sequence,
    ):
        return
    current.is_current = False
    # The unique index allows one current stop per delivery at every moment.
    db.session.flush()
    stop.is_current = True
