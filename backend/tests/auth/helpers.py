"""Calls to the /auth routes, with defaults for the fields that a test does not care about."""

import re

from stayline.codes import CODE_ALPHABET, CODE_LENGTH
from tests.builders import PASSWORD

EMAIL = "sam@example.com"
UNKNOWN_EMAIL = "nobody@example.com"
NEW_PASSWORD = "a-new-password"
WRONG_CODE = "00000000"


async def post_sign_up(client, **overrides):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Sam Rivera", "role": "traveler"}
    return await client.post("/auth/signup", json=body | overrides)


async def sign_up(client, **overrides):
    """Create an account, sign client in to it, and return the response body."""
    response = await post_sign_up(client, **overrides)
    body = response.raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {body['accessToken']}"
    return body


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def refresh_tokens(client, tokens, idempotency_key=None):
    body = {"refreshToken": tokens["refreshToken"], "idempotencyKey": idempotency_key}
    return await client.post("/auth/refresh", json=body)


async def get_account(client, access_token):
    return await client.get("/account", headers={"Authorization": f"Bearer {access_token}"})


async def confirm_email(client, code):
    return await client.post("/auth/email-verification/confirm", json={"code": code})


async def request_reset(client, email=EMAIL):
    return await client.post("/auth/password-reset", json={"email": email})


async def confirm_reset(client, code, email=EMAIL, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return await client.post("/auth/password-reset/confirm", json=body)


def get_latest_code(mails):
    return re.search(rf"\b[{CODE_ALPHABET}]{{{CODE_LENGTH}}}\b", mails[-1].text).group()
