from datetime import timedelta

import pytest

from tests.auth.helpers import UNKNOWN_EMAIL, request_reset


async def exhaust_reset_limit(client):
    for _ in range(5):
        await request_reset(client)


@pytest.mark.parametrize(
    ("remaining_seconds", "expected_duration"),
    [(1, "1 minute"), (61, "2 minutes"), (3600, "1 hour"), (86_400, "24 hours")],
)
async def test_says_how_long_to_wait(client, advance_clock, remaining_seconds, expected_duration):
    advance_clock(timedelta(0))
    await exhaust_reset_limit(client)
    advance_clock(timedelta(days=1, seconds=-remaining_seconds))

    response = await request_reset(client)

    assert response.headers["Retry-After"] == str(remaining_seconds)
    assert response.json()["message"].endswith(f"Try again in {expected_duration}.")


async def test_starts_a_new_count_when_the_window_ends(client, advance_clock):
    await exhaust_reset_limit(client)
    advance_clock(timedelta(days=1))

    responses = [await request_reset(client) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]


async def test_counts_each_key_separately(client):
    await exhaust_reset_limit(client)

    response = await request_reset(client, UNKNOWN_EMAIL)

    assert response.status_code == 202
