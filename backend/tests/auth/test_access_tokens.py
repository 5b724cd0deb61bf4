from datetime import timedelta

import jwt
import pytest

from stayline.auth.access_tokens import load_signing_key
from tests.auth.helpers import get_account, sign_up
from tests.helpers import get_error


@pytest.fixture
def payload(tokens):
    return jwt.decode(tokens["accessToken"], options={"verify_signature": False})


async def test_refuses_a_request_without_a_token(client):
    response = await client.get("/account")

    assert get_error(response) == (401, "invalid_token")


async def test_refuses_a_malformed_token(client):
    response = await get_account(client, "not-a-token")

    assert get_error(response) == (401, "invalid_token")


async def test_refuses_a_token_after_15_minutes(client, advance_clock):
    await sign_up(client)
    advance_clock(timedelta(minutes=15))

    response = await client.get("/account")

    assert get_error(response) == (401, "invalid_token")


async def test_refuses_an_unsigned_token(client, payload):
    response = await get_account(client, jwt.encode(payload, None, "none"))

    assert get_error(response) == (401, "invalid_token")


async def test_refuses_a_token_signed_with_another_secret(client, payload):
    response = await get_account(client, jwt.encode(payload, jwt.Key.load("x" * 32, "HS256")))

    assert get_error(response) == (401, "invalid_token")


@pytest.mark.parametrize("claim", ["exp", "sub", "sid"])
async def test_refuses_a_token_without_a_required_claim(client, config, payload, claim):
    del payload[claim]

    response = await get_account(client, jwt.encode(payload, load_signing_key(config)))

    assert get_error(response) == (401, "invalid_token")


async def test_refuses_a_refresh_token_as_an_access_token(client, tokens):
    response = await get_account(client, tokens["refreshToken"])

    assert get_error(response) == (401, "invalid_token")
