from datetime import timedelta

from sqlalchemy import delete

from stayline.auth.models import (
    REFRESH_SESSION_IDLE_TIMEOUT,
    MailedCode,
    RefreshSession,
    RefreshToken,
)
from stayline.clock import get_utc_now
from stayline.database import SessionFactory
from stayline.rate_limits.models import RateLimitCounter

# While its row exists, an expired code is reported as expired instead of wrong.
EXPIRED_CODE_RETENTION = timedelta(days=7)
# While its row exists, presenting a used token revokes the refresh session.
USED_TOKEN_RETENTION = timedelta(days=30)


async def delete_expired_rows(session_factory: SessionFactory) -> None:
    """Delete expired rate limit counters, codes and refresh sessions, and old used tokens."""
    now = get_utc_now()
    statements = [
        delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now),
        delete(MailedCode).where(MailedCode.expires_at <= now - EXPIRED_CODE_RETENTION),
        delete(RefreshSession).where(
            RefreshSession.rotated_at <= now - REFRESH_SESSION_IDLE_TIMEOUT
        ),
        delete(RefreshToken).where(
            RefreshToken.created_at <= now - USED_TOKEN_RETENTION,
            RefreshToken.refresh_session_id == RefreshSession.id,
            # A device that lost the latest response still holds the previous generation.
            RefreshToken.generation < RefreshSession.generation - 1,
        ),
    ]
    # One transaction per table, because requests lock these tables in different orders.
    for statement in statements:
        async with session_factory.begin() as session:
            await session.execute(statement.execution_options(synchronize_session=False))
