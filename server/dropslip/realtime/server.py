"""The Socket.IO server: it authenticates each socket and puts it in its member's rooms."""

from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO, join_room
from gevent import monkey  # type: ignore[import-untyped]  # gevent ships no types.
from sqlalchemy import delete, select

from dropslip.auth.guard import authenticate_member, read_token_id
from dropslip.auth.models import SessionToken
from dropslip.database import db
from dropslip.errors import ApiError
from dropslip.members.models import OFFICE_ROLES, Member
from dropslip.realtime.changes import get_company_room, get_customer_room, get_member_room, get_office_room
from dropslip.realtime.expiry import cancel_expiry_timer, start_expiry_timer
from dropslip.realtime.models import SocketConnection


def get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]  # Flask-SocketIO adds it.
    return socket_id


def list_rooms(member: Member) -> list[str]:
    rooms = [get_member_room(member.id), get_company_room(member.company_id)]
    if member.role in OFFICE_ROLES:
        rooms.append(get_office_room(member.company_id))
    if member.customer_id:
        rooms.append(get_customer_room(member.customer_id))
    return rooms


def lock_token(token_id: UUID) -> None:
    db.session.execute(select(SessionToken.id).where(SessionToken.id == token_id).with_for_update(read=True))


def accept_socket(auth: object = None) -> None:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        token_id = read_token_id(token)
        lock_token(token_id)
        member = authenticate_member(token)
    except ApiError as error:
        raise ConnectionRefusedError(error.error_code) from error
    for room in list_rooms(member):
        join_room(room)
    db.session.add(SocketConnection(socket_id=get_socket_id(), token_id=token_id))
    db.session.commit()
    start_expiry_timer(get_socket_id(), token)


def release_socket(_reason: str) -> None:
    cancel_expiry_timer(get_socket_id())
    db.session.execute(delete(SocketConnection).where(SocketConnection.socket_id == get_socket_id()))
    db.session.commit()


def register_socket_server(app: Flask) -> None:
    socket_server = SocketIO(
        app,
        # Left to itself, it picks gevent even in a process that gevent has not patched, such as the worker.
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        message_queue=app.config["REDIS_URL"],
        transports=["websocket"],
        # Sockets authenticate with a token and no cookie, so another origin gains nothing.
        cors_allowed_origins="*",
        # Clients send only their token.
        max_http_buffer_size=10_000,
    )
    socket_server.on_event("connect", accept_socket)
    socket_server.on_event("disconnect", release_socket)
