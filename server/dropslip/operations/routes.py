from flask import current_app
from marshmallow import fields
from redis import Redis, RedisError
from sqlalchemy import select

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body, ResponseSchema
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode

REDIS_TIMEOUT_SECONDS = 2

blueprint = Blueprint("operations", __name__)


class ServerStatusSchema(ResponseSchema):
    status = fields.String()


def require_redis(url: str) -> None:
    try:
        with Redis.from_url(url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
    except RedisError as error:
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "Redis is unavailable.") from error


@blueprint.get("/health")
@blueprint.response(200, ServerStatusSchema)
def get_health() -> Body:
    """Answers while the process runs. Phones use it to tell whether they are online."""
    return {"status": "ok"}


@blueprint.get("/ready")
@blueprint.response(200, ServerStatusSchema)
def get_readiness() -> Body:
    """Answers 503 while PostgreSQL, or Redis if it is configured, cannot be reached."""
    db.session.execute(select(1))
    if current_app.config["REDIS_URL"]:
        require_redis(current_app.config["REDIS_URL"])
    return {"status": "ok"}
