"""Leaky-bucket counters in PostgreSQL, which every API process shares."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from flask import request
from sqlalchemy import delete, func, update
from sqlalchemy.dialects.postgresql import insert

from dropslip.auth.hashing import compute_keyed_hash
from dropslip.auth.models import RateLimitCounter
from dropslip.database import db, get_current_time
from dropslip.errors import ApiError, ErrorCode

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    """Allows `max_count` hits at once. They drain one by one over `window`, so a full counter soon takes another."""

    name: str
    max_count: int
    window: timedelta

    @property
    def hit_duration(self) -> timedelta:
        return self.window / self.max_count

    def build_key(self, subject: str) -> str:
        return compute_keyed_hash("rate_limit", self.name, subject)

    def consume(self, subject: str) -> None:
        """Counts one hit or raises a 429. The counter stays locked until the transaction ends."""
        now = get_current_time()
        statement = insert(RateLimitCounter).values(key=self.build_key(subject), expires_at=now + self.hit_duration)
        expires_at = db.session.scalars(
            statement.on_conflict_do_update(
                index_elements=[RateLimitCounter.key],
                set_={"expires_at": func.greatest(RateLimitCounter.expires_at, now) + self.hit_duration},
            ).returning(RateLimitCounter.expires_at)
        ).one()
        # The time is read again, because a request that began later may have taken the lock first.
        if expires_at > get_current_time() + self.window:
            message = f"{self.name} exceeds the limit of {self.max_count} in {self.window}."
            raise ApiError(429, ErrorCode.RATE_LIMITED, message)

    def refund(self, subject: str) -> None:
        db.session.execute(
            update(RateLimitCounter)
            .where(RateLimitCounter.key == self.build_key(subject))
            .values(expires_at=RateLimitCounter.expires_at - self.hit_duration)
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
