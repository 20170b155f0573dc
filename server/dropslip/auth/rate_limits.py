"""Fixed-window counters in PostgreSQL, which every API process shares."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from flask import request
from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from dropslip.auth.hashing import compute_keyed_hash
from dropslip.auth.models import RateLimitCounter
from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta

    def build_key(self, subject: str) -> str:
        return compute_keyed_hash("rate_limit", self.name, subject)

    def consume(self, subject: str) -> None:
        """Counts one hit or raises a 429. The counter stays locked until the transaction ends."""
        now = get_current_time()
        statement = insert(RateLimitCounter).values(
            key=self.build_key(subject), hit_count=1, expires_at=now + self.window
        )
        is_expired = RateLimitCounter.expires_at <= now
        hit_count = db.session.scalars(
            statement.on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={
                    "hit_count": case((is_expired, 1), else_=RateLimitCounter.hit_count + 1),
                    "expires_at": case((is_expired, statement.excluded.expires_at), else_=RateLimitCounter.expires_at),
                },
            ).returning(RateLimitCounter.hit_count)
        ).one()
        if hit_count > self.max_count:
            message = f"{self.name} exceeds the limit of {self.max_count} in {self.window}."
            raise ApiError(429, ErrorCode.RATE_LIMITED, message)

    def refund(self, subject: str) -> None:
        db.session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self.build_key(subject))
            .values(hit_count=RateLimitCounter.hit_count - 1)
        )

    def reset(self, subject: str) -> None:
        db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.key == self.build_key(subject)))


def get_client_network() -> str:
    """The client's IPv4 address, or its IPv6 prefix, since one subscriber holds every address of a /64."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
