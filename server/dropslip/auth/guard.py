"""Authenticates a request and checks its member's role."""

from collections.abc import Callable
from functools import wraps
from typing import Any
from uuid import UUID

from flask import g, request
from flask_jwt_extended import JWTManager, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from flask_smorest import Blueprint
from jwt import PyJWTError
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dropslip.auth.models import SessionToken
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.members.models import Member, Role

View = Callable[..., Any]

jwt_manager = JWTManager()


def authenticate_member(token: str) -> Member:
    try:
        token_id = UUID(decode_token(token)["sub"])
    except (JWTExtendedException, PyJWTError) as error:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is missing, invalid or expired.") from error
    member = db.session.scalar(
        select(Member)
        .join(SessionToken, SessionToken.member_id == Member.id)
        .where(SessionToken.id == token_id, Member.active)
        .options(joinedload(Member.company, innerjoin=True))
    )
    if member is None:
        raise ApiError(401, ErrorCode.UNAUTHORIZED, "The bearer token is revoked or names no active member.")
    return member


def require_roles(*roles: Role) -> Callable[[View], View]:
    """Place it directly under the route decorator, so that it runs before the request is parsed."""

    def decorate(view: View) -> View:
        @wraps(view)
        def guard_view(*arguments: Any, **path_parameters: Any) -> Any:
            g.member = authenticate_member(request.headers.get("Authorization", "").removeprefix("Bearer "))
            if g.member.role not in roles:
                raise ApiError(403, ErrorCode.FORBIDDEN, f"role={g.member.role} may not call this route.")
            return view(*arguments, **path_parameters)

        documented_view: View = Blueprint.doc(security=[{"bearer": []}])(guard_view)
        return documented_view

    return decorate


def get_current_member() -> Member:
    member: Member = g.member
    return member
