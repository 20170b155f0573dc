"""Disconnects a socket when the token that opened it expires. The app then connects with its renewed token."""

import time
from threading import Timer

from flask import current_app
from flask_jwt_extended import decode_token

# Keyed by socket id. Under gevent, a timer is a greenlet.
_timers: dict[str, Timer] = {}


def start_expiry_timer(socket_id: str, token: str) -> None:
    remaining_seconds = decode_token(token, allow_expired=True)["exp"] - time.time()
    server = current_app.extensions["socketio"].server
    timer = _timers[socket_id] = Timer(remaining_seconds, server.disconnect, [socket_id], {"namespace": "/"})
    timer.daemon = True
    timer.start()


def cancel_expiry_timer(socket_id: str) -> None:
    if timer := _timers.pop(socket_id, None):
        timer.cancel()
