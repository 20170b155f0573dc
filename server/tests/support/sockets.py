from collections.abc import Iterator
from contextlib import contextmanager

import socketio


@contextmanager
def connect_socket(url: str, token: str) -> Iterator[socketio.Client]:
    """Connects to a real API process in the way that the app does."""
    socket = socketio.Client(reconnection=False, request_timeout=60)
    socket.connect(url, auth={"token": token}, transports="websocket", wait_timeout=60)
    try:
        yield socket
    finally:
        socket.disconnect()
