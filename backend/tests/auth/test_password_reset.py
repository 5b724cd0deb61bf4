import asyncio
from datetime import timedelta

import pytest

from stayline.clock import get_utc_now
from stayline.sharing.models import LinkStatus
from tests.auth.helpers import (
    EMAIL,
    NEW_PASSWORD,
    UNKNOWN_EMAIL,
    WRONG_CODE,
    confirm_reset,
    get_account,
    get_latest_code,
    log_in,
    refresh_tokens,
    request_reset,
)
from tests.builders import insert_account, insert_link
from tests.helpers import get_error


@pytest.fixture
async def code(client, tokens, deliver_mails):
    await request_reset(client)
    return get_latest_code(await deliver_mails())


async def test_mails_the_code_as_text_and_html(code, deliver_mails):
    mail = (await deliver_mails())[-1]

    assert (mail.to, mail.subject) == (EMAIL, "Reset your Stayline password")
    assert code in mail.html


async def test_replaces_the_password(client, code):
    response = await confirm_reset(client, code)

    assert response.status_code == 204
    assert (await log_in(client)).status_code == 401
    assert (await log_in(client, password=NEW_PASSWORD)).status_code == 200


async def test_confirms_the_address(client, code):
    await confirm_reset(client, code)

    response = await log_in(client, password=NEW_PASSWORD)

    assert response.json()["user"]["emailVerifiedAt"] is not None


async def test_signs_out_every_device(client, tokens, code):
    await confirm_reset(client, code)

    assert (await get_account(client, tokens["accessToken"])).status_code == 401
    assert (await refresh_tokens(client, tokens)).status_code == 401


@pytest.mark.parametrize(
    ("is_confirmed", "expected_status"), [(False, LinkStatus.REMOVED), (True, LinkStatus.ACTIVE)]
)
async def test_removes_links_only_of_an_unconfirmed_address(
    app, client, session, professional, deliver_mails, is_confirmed, expected_status
):
    verified_at = get_utc_now() if is_confirmed else None
    traveler = await insert_account(app, email=EMAIL, email_verified_at=verified_at)
    link = await insert_link(session, professional, traveler)
    await request_reset(client)

    await confirm_reset(client, get_latest_code(await deliver_mails()))

    await session.refresh(link)
    assert link.status is expected_status


async def test_a_code_works_once_when_requests_race(client, code):
    responses = await asyncio.gather(*(confirm_reset(client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 400, 400]


async def test_a_short_password_does_not_consume_the_code(client, code):
    response = await confirm_reset(client, code, password="short")

    assert response.json()["fields"].keys() == {"password"}
    assert (await confirm_reset(client, code)).status_code == 204


async def test_refuses_the_code_of_another_account(client, code, traveler):
    response = await confirm_reset(client, code, traveler.user.email)

    assert get_error(response) == (400, "invalid_code")


async def test_refuses_a_confirmation_code(client, tokens, deliver_mails):
    response = await confirm_reset(client, get_latest_code(await deliver_mails()))

    assert get_error(response) == (400, "invalid_code")


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
async def test_accepts_5_requests_a_day_for_any_address(client, tokens, email):
    responses = [await request_reset(client, email) for _ in range(6)]

    assert [(response.status_code, response.text) for response in responses[:5]] == [(202, "")] * 5
    assert get_error(responses[5]) == (429, "rate_limited")


async def test_mails_nothing_to_an_unknown_address(client, deliver_mails):
    await request_reset(client, UNKNOWN_EMAIL)

    assert await deliver_mails() == []


@pytest.mark.parametrize("code_age", [timedelta(0), timedelta(minutes=15)])
async def test_wrong_codes_get_the_response_of_an_unknown_address(
    client, code, advance_clock, code_age
):
    advance_clock(code_age)
    expected_body = (await confirm_reset(client, WRONG_CODE, UNKNOWN_EMAIL)).text

    responses = [await confirm_reset(client, WRONG_CODE) for _ in range(7)]

    assert {(response.status_code, response.text) for response in responses} == {
        (400, expected_body)
    }
