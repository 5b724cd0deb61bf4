import asyncio

import pytest

from tests.auth.helpers import EMAIL, get_account, log_in, post_sign_up, sign_up
from tests.helpers import get_error


async def test_signs_the_new_user_in_with_an_unconfirmed_address(client):
    response = await post_sign_up(client, role="professional")

    user = response.json()["user"]
    assert response.status_code == 201
    assert user.keys() == {"id", "email", "displayName", "role", "emailVerifiedAt", "createdAt"}
    assert (user["role"], user["emailVerifiedAt"]) == ("professional", None)
    assert (await get_account(client, response.json()["accessToken"])).json() == user


async def test_trims_and_lower_cases_the_email(client):
    body = await sign_up(client, email="  Sam@Example.COM ")

    assert body["user"]["email"] == "sam@example.com"


async def test_refuses_a_taken_email_in_any_case(client):
    await sign_up(client)

    response = await post_sign_up(client, email=EMAIL.upper())

    assert get_error(response) == (409, "email_taken")
    assert response.json()["fields"].keys() == {"email"}


async def test_creates_one_account_when_sign_ups_race(client):
    responses = await asyncio.gather(*(post_sign_up(client) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409, 409]


@pytest.mark.parametrize(
    ("time_zone", "expected_time_zone"),
    [
        ("Pacific/Honolulu", "Pacific/Honolulu"),
        ("Mars/Olympus_Mons", "America/New_York"),
        ("\x00", "America/New_York"),
        (None, "America/New_York"),
    ],
)
async def test_creates_settings_with_a_known_time_zone(client, time_zone, expected_time_zone):
    await sign_up(client, timeZone=time_zone)

    response = await client.get("/settings")

    assert response.json()["timeZone"] == expected_time_zone


@pytest.mark.parametrize("password", ["8 chars.", "é" * 36])
async def test_accepts_a_password_at_either_length_limit(client, password):
    await sign_up(client, password=password)

    response = await log_in(client, password=password)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("field_name", "value", "expected_message"),
    [
        ("email", "sam", "Enter an email address like name@example.com."),
        ("password", "7 chars", "Use at least 8 characters."),
        ("password", "é" * 37, "Use 72 characters or fewer."),
        ("displayName", "  ", "This is too short."),
        ("displayName", "n" * 101, "Use 100 characters or fewer."),
        ("role", "admin", "Choose one of the options."),
    ],
)
async def test_explains_an_invalid_field(client, field_name, value, expected_message):
    response = await post_sign_up(client, **{field_name: value})

    assert get_error(response) == (422, "invalid_fields")
    assert response.json()["fields"][field_name].startswith(expected_message)


async def test_limits_sign_ups_to_100_per_client_address(client):
    responses = await asyncio.gather(
        *(post_sign_up(client, email=f"user{index}@example.com") for index in range(101))
    )

    assert sorted(response.status_code for response in responses) == [201] * 100 + [429]
