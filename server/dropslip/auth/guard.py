"""Authenticates a request and checks its member's role."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

import jwt
from flask import current_app, g, request
from flask_jwt_extended import JWTManager, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_smorest import Blueprint
from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import joinedload

from dropslip.auth.models import SessionToken
from dropslip.config import JWT_ALGORITHM
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.members.models import Member, Role

View = Callable[..., Any]

jwt_manager = JWTManager()

IS_TOKEN_MEMBER = and_(SessionToken.id == bindparam("token_id"), SessionToken.member_id == Member.id, Member.active)
# Built once, because every request runs it.
SELECT_TOKEN_MEMBER = select(Member).where(IS_TOKEN_MEMBER).options(joinedload(Member.company, innerjoin=True))


def get_bearer_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")


def decode_token_once(token: str) -> dict[str, Any]:
    """Makes the checks of `decode_token`, which parses a token three times: an eighth of a position's cost."""
    return jwt.decode(token, current_app.config["JWT_SECRET_KEY"], [JWT_ALGORITHM], {"require": ["sub"]})


def read_token_id(token: str, decode: Callable[[str], dict[str, Any]] = decode_token) -> UUID:
    try:
        return UUID(decode(token)["sub"])
    except (JWTExtendedException, jwt.PyJWTError, ValueError) as error:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or expired.") from error


def authenticate_member(token: str) -> Member:
    member = db.session.scalar(SELECT_TOKEN_MEMBER, {"token_id": read_token_id(token)})
    if member is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is revoked or names no active member.")
    return member


def authenticate_token(token: str) -> SessionToken:
    """Also accepts a token that is bound to no membership yet."""
    row = db.session.get(SessionToken, read_token_id(token))
    if row is None or (row.member and not row.member.active):
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is revoked.")
    return row


def guard_view(view: View, authorize: Callable[[str], object]) -> View:
    @wraps(view)
    def run_view(*arguments: Any, **path_parameters: Any) -> Any:
        authorize(get_bearer_token())
        return view(*arguments, **path_parameters)

    documented_view: View = Blueprint.doc(security=[{"bearer": []}])(run_view)
    return documented_view


def authorize_member(token: str, *roles: Role) -> Member:
    member = authenticate_member(token)
    g.member, g.member_id = member, member.id
    if member.role not in roles:
        raise ApiError(403, ErrorCode.FORBIDDEN, f"role={member.role} may not call this route.")
    return member


def require_roles(*roles: Role) -> Callable[[View], View]:
    """Place it directly under the route decorator, so that it runs before the request is parsed."""
    return lambda view: guard_view(view, lambda token: authorize_member(token, *roles))


def require_signed_token(view: View) -> View:
    """Checks only the signature. The route's own statement must apply IS_TOKEN_MEMBER to `g.token_id`."""

    def authorize(token: str) -> None:
        g.token_id = read_token_id(token, decode_token_once)

    return guard_view(view, authorize)


def require_token(view: View) -> View:
    """For the routes that a user needs before choosing a company."""

    def authorize(token: str) -> None:
        g.session_token = authenticate_token(token)

    return guard_view(view, authorize)


def get_current_member() -> Member:
    member: Member = g.member
    return member


def get_current_token() -> SessionToken:
    row: SessionToken = g.session_token
    return row
