import asyncio
from datetime import timedelta

import pytest

from tests.auth.helpers import EMAIL, WRONG_CODE, confirm_email, get_latest_code, log_in
from tests.helpers import get_error


@pytest.fixture
async def code(tokens, deliver_mails):
    return get_latest_code(await deliver_mails())


async def test_sign_up_mails_the_code_as_text_and_html(code, deliver_mails):
    [mail] = await deliver_mails()

    assert (mail.to, mail.subject) == (EMAIL, "Confirm your email for Stayline")
    assert code in mail.html


async def test_confirms_the_address_with_a_code_in_any_case_and_spacing(client, code):
    response = await confirm_email(client, f" {code[:4]} {code[4:]}".lower())

    assert response.status_code == 204
    assert (await client.get("/account")).json()["emailVerifiedAt"] is not None


async def test_confirmation_can_be_repeated_after_a_lost_response(client, code):
    await confirm_email(client, code)

    response = await confirm_email(client, code)

    assert response.status_code == 204


async def test_refuses_a_wrong_code(client, code):
    response = await confirm_email(client, WRONG_CODE)

    assert get_error(response) == (400, "invalid_code")
    assert response.json()["fields"].keys() == {"code"}


async def test_refuses_a_code_after_15_minutes(client, code, advance_clock):
    advance_clock(timedelta(minutes=15))
    client.headers["Authorization"] = f"Bearer {(await log_in(client)).json()['accessToken']}"

    response = await confirm_email(client, code)

    assert get_error(response) == (400, "code_expired")
    assert response.json()["fields"].keys() == {"code"}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 204), (5, 400)])
async def test_a_code_allows_5_attempts(client, code, failure_count, expected_status):
    await asyncio.gather(*(confirm_email(client, WRONG_CODE) for _ in range(failure_count)))

    response = await confirm_email(client, code)

    assert response.status_code == expected_status


async def test_a_new_code_replaces_the_previous_one(client, code, deliver_mails):
    await client.post("/auth/email-verification")

    new_code = get_latest_code(await deliver_mails())
    assert get_error(await confirm_email(client, code)) == (400, "invalid_code")
    assert (await confirm_email(client, new_code)).status_code == 204


async def test_mails_at_most_5_codes_a_day(client, code, deliver_mails):
    responses = [await client.post("/auth/email-verification") for _ in range(5)]

    assert [response.status_code for response in responses] == [202, 202, 202, 202, 429]
    assert len(await deliver_mails()) == 5


async def test_mails_no_code_to_a_confirmed_address(traveler, deliver_mails):
    response = await traveler.client.post("/auth/email-verification")

    assert (response.status_code, await deliver_mails()) == (202, [])
