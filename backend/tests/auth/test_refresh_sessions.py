import asyncio
from datetime import timedelta

import pytest

from tests.auth.helpers import get_account, log_in, refresh_tokens
from tests.helpers import get_error

INVALID_TOKEN = (401, "invalid_token")


async def log_out(client, tokens):
    return await client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


async def test_refresh_returns_a_new_working_pair(client, tokens, advance_clock):
    advance_clock(timedelta(days=90))

    new_tokens = (await refresh_tokens(client, tokens)).json()

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert (await get_account(client, new_tokens["accessToken"])).status_code == 200
    assert (await refresh_tokens(client, new_tokens)).status_code == 200


@pytest.mark.parametrize(("first_key", "second_key"), [(None, None), ("a", None), ("a", "b")])
async def test_reusing_a_token_revokes_its_session(client, tokens, first_key, second_key):
    new_tokens = (await refresh_tokens(client, tokens, first_key)).json()

    response = await refresh_tokens(client, tokens, second_key)

    assert get_error(response) == INVALID_TOKEN
    assert get_error(await get_account(client, new_tokens["accessToken"])) == INVALID_TOKEN
    assert get_error(await refresh_tokens(client, new_tokens)) == INVALID_TOKEN


@pytest.mark.parametrize("received_index", [0, 1])
async def test_either_pair_works_when_a_refresh_races_with_its_retry(
    client, tokens, received_index
):
    responses = await asyncio.gather(*(refresh_tokens(client, tokens, "key") for _ in range(2)))

    response = await refresh_tokens(client, responses[received_index].json())

    assert response.status_code == 200


async def test_a_retry_is_reuse_once_the_successor_was_used(client, tokens):
    new_tokens = (await refresh_tokens(client, tokens, "key")).json()
    await refresh_tokens(client, new_tokens, "key")

    response = await refresh_tokens(client, tokens, "key")

    assert get_error(response) == INVALID_TOKEN


async def test_only_one_of_concurrent_refreshes_without_a_key_succeeds(client, tokens):
    responses = await asyncio.gather(*(refresh_tokens(client, tokens) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


async def test_refresh_refuses_an_access_token(client, tokens):
    response = await refresh_tokens(client, {"refreshToken": tokens["accessToken"]})

    assert get_error(response) == INVALID_TOKEN


async def test_refresh_refuses_a_session_idle_for_400_days(client, tokens, advance_clock):
    advance_clock(timedelta(days=400))

    response = await refresh_tokens(client, tokens)

    assert get_error(response) == INVALID_TOKEN


async def test_logout_revokes_both_tokens_at_once(client, tokens):
    await log_out(client, tokens)

    assert get_error(await get_account(client, tokens["accessToken"])) == INVALID_TOKEN
    assert get_error(await refresh_tokens(client, tokens)) == INVALID_TOKEN


async def test_logout_keeps_other_devices_signed_in(client, tokens):
    other_tokens = (await log_in(client)).json()

    await log_out(client, tokens)

    assert (await refresh_tokens(client, other_tokens)).status_code == 200


async def test_logout_can_be_repeated(client, tokens):
    responses = [await log_out(client, tokens) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
