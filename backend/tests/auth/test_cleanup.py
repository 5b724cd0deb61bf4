from datetime import timedelta

import pytest
from sqlalchemy import func, select

from stayline.auth.cleanup import delete_expired_rows
from stayline.auth.models import MailedCode, RefreshSession, RefreshToken
from stayline.rate_limits.models import RateLimitCounter
from tests.auth.helpers import refresh_tokens


@pytest.mark.parametrize(
    ("model", "age", "expected_row_count"),
    [
        (RateLimitCounter, timedelta(hours=2), 1),
        (RateLimitCounter, timedelta(days=1), 0),
        (MailedCode, timedelta(days=1), 1),
        (MailedCode, timedelta(days=8), 0),
        (RefreshSession, timedelta(days=399), 1),
        (RefreshSession, timedelta(days=400), 0),
    ],
)
async def test_deletes_rows_only_once_they_expire(
    tokens, session, session_factory, advance_clock, model, age, expected_row_count
):
    advance_clock(age)

    await delete_expired_rows(session_factory)

    assert await session.scalar(select(func.count()).select_from(model)) == expected_row_count


async def test_deletes_old_used_tokens_except_the_one_that_a_retry_needs(
    client, tokens, session, session_factory, advance_clock
):
    for _ in range(3):
        tokens = (await refresh_tokens(client, tokens)).json()
    advance_clock(timedelta(days=30))

    await delete_expired_rows(session_factory)

    assert sorted(await session.scalars(select(RefreshToken.generation))) == [2, 3]
