"""Moves the process's clock, so that the server records the demo's history at the times when it happened."""

from datetime import date, datetime, time, timedelta

import time_machine

from dev.demo.company import TIME_ZONE


def get_local_time(day: date, hour: int, minute: int = 0) -> datetime:
    return datetime.combine(day, time(hour, minute), TIME_ZONE)


class Clock:
    def __init__(self, traveller: time_machine.Traveller) -> None:
        self._traveller = traveller
        self.time = datetime.now(TIME_ZONE)
        self._day = self.time.date()

    def set_time(self, new_time: datetime, day: date | None = None) -> None:
        """`day` is the date of the work that follows, and defaults to that of `new_time`."""
        self.time = new_time
        self._day = day or new_time.date()
        self.advance(0)

    def advance(self, minutes: float) -> str:
        """Returns the new time, for an event's `at`."""
        self.time += timedelta(minutes=minutes)
        # Just after midnight, today's work began yesterday, when the server would have refused to start it.
        self._traveller.move_to(max(self.time, get_local_time(self._day, 0)).timestamp())
        return self.time.isoformat()
