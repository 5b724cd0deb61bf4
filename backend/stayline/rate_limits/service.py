"""Fixed-window rate limits, kept in PostgreSQL so that they hold across server processes."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.clock import get_utc_now
from stayline.digests import compute_digest
from stayline.rate_limits.errors import RateLimitedError
from stayline.rate_limits.models import RateLimitCounter


@dataclass(frozen=True, kw_only=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta
    # The sentence that the user reads before "Try again in 15 minutes."
    reason: str

    def hash_key(self, key: str) -> bytes:
        return compute_digest(f"{self.name}:{key}")


async def record_attempt(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Count one attempt by key, or raise RateLimitedError if it exceeds limit.

    The attempt counts only if the caller commits. The counter row stays locked until the
    transaction ends, which serializes concurrent attempts by the same key.
    """
    now = get_utc_now()
    window_end = now + limit.window
    is_expired = RateLimitCounter.expires_at <= now
    result = await session.execute(
        insert(RateLimitCounter)
        .values(key_hash=limit.hash_key(key), attempt_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    )
    attempt_count, expires_at = result.one()
    if attempt_count > limit.max_attempts:
        # A concurrent attempt can start the window after `now` was read.
        raise RateLimitedError(limit.reason, min(expires_at - now, limit.window))


async def check_rate_limit(session: AsyncSession, limit: RateLimit, key: str) -> None:
    """Raise RateLimitedError if key has no attempts left, without counting one.

    A limit on failures calls this on every request and record_attempt on each failure.
    """
    now = get_utc_now()
    expires_at = await session.scalar(
        select(RateLimitCounter.expires_at).where(
            RateLimitCounter.key_hash == limit.hash_key(key),
            RateLimitCounter.attempt_count >= limit.max_attempts,
            RateLimitCounter.expires_at > now,
        )
    )
    if expires_at is not None:
        raise RateLimitedError(limit.reason, expires_at - now)
