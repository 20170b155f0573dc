from datetime import UTC, datetime, timedelta

import time_machine


def advance_clock(**duration):
    """A context manager inside which the server's clock is ahead by `duration`."""
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))
