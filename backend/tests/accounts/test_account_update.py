import asyncio

import pytest

from stayline.settings.models import Settings
from stayline.sharing.models import LinkStatus
from tests.auth.helpers import confirm_email, confirm_reset, get_latest_code, request_reset, sign_up
from tests.builders import insert_link, insert_trip
from tests.helpers import get_error
from tests.sharing.helpers import accept_invite, create_invite

CORRECTED_EMAIL = "corrected@example.com"


async def update_account(client, **changes):
    return await client.patch("/account", json=changes)


async def test_changes_only_the_name(traveler):
    user = (await traveler.client.get("/account")).json()

    response = await update_account(traveler.client, displayName=" Samira ")

    assert response.json() == user | {"displayName": "Samira"}
    assert (await traveler.client.get("/account")).json() == response.json()


async def test_correcting_the_email_mails_a_code_to_the_new_address(client, deliver_mails):
    await sign_up(client)

    await update_account(client, email=CORRECTED_EMAIL)

    mails = await deliver_mails()
    assert mails[-1].to == CORRECTED_EMAIL
    assert (await confirm_email(client, get_latest_code(mails))).status_code == 204


async def test_correcting_the_email_invalidates_older_codes(client, deliver_mails):
    await sign_up(client)
    confirmation_code = get_latest_code(await deliver_mails())
    await request_reset(client)
    reset_code = get_latest_code(await deliver_mails())

    await update_account(client, email=CORRECTED_EMAIL)

    assert (await confirm_email(client, confirmation_code)).status_code == 400
    assert (await confirm_reset(client, reset_code, CORRECTED_EMAIL)).status_code == 400


async def test_a_taken_email_changes_nothing(client, traveler):
    user = (await sign_up(client))["user"]

    response = await update_account(client, displayName="Samira", email=traveler.user.email)

    assert get_error(response) == (409, "email_taken")
    assert (await client.get("/account")).json() == user


async def test_allows_10_attempts_a_day_to_correct_the_email(client, traveler):
    await sign_up(client)

    responses = [await update_account(client, email=traveler.user.email) for _ in range(11)]

    assert [response.status_code for response in responses] == [409] * 10 + [429]


async def test_refuses_to_change_a_confirmed_email(traveler):
    response = await update_account(traveler.client, email=CORRECTED_EMAIL)

    assert get_error(response) == (409, "email_already_verified")


async def test_accepts_the_current_role_and_email_of_a_linked_user(session, professional, traveler):
    await insert_link(session, professional, traveler)

    response = await update_account(traveler.client, role="traveler", email=traveler.user.email)

    assert response.status_code == 200


async def test_refuses_a_role_change_on_either_side_of_a_link(session, professional, traveler):
    await insert_link(session, professional, traveler)

    traveler_response = await update_account(traveler.client, role="professional")
    professional_response = await update_account(professional.client, role="traveler")

    assert get_error(traveler_response) == (409, "account_has_links")
    assert get_error(professional_response) == (409, "account_has_links")


async def test_a_removed_link_does_not_block_a_role_change(session, professional, traveler):
    await insert_link(session, professional, traveler, status=LinkStatus.REMOVED)

    response = await update_account(traveler.client, role="professional")

    assert response.json()["role"] == "professional"


async def test_a_role_change_turns_tracking_and_reminders_off(session, traveler):
    await traveler.client.put("/settings", json={"trackingOn": True, "remindersOn": True})

    await update_account(traveler.client, role="professional")

    settings = await session.get(Settings, traveler.user.id)
    assert (settings.tracking_on, settings.reminders_on) == (False, False)


async def test_a_role_change_keeps_the_trips(session, traveler):
    trip = await insert_trip(session, traveler)

    await update_account(traveler.client, role="professional")
    await update_account(traveler.client, role="traveler")

    [stored_trip] = (await traveler.client.get("/trips")).json()["trips"]
    assert stored_trip["id"] == trip.id


async def test_a_role_change_revokes_pending_invites(professional, traveler):
    invite = await create_invite(professional, traveler)

    await update_account(professional.client, role="traveler")

    assert get_error(await accept_invite(traveler, invite)) == (410, "invite_revoked")


@pytest.mark.parametrize("new_role", ["traveler", "professional"])
async def test_only_one_of_a_role_change_and_an_acceptance_succeeds(
    professional, traveler, new_role
):
    invite = await create_invite(professional, traveler)
    account = professional if new_role == "traveler" else traveler

    responses = await asyncio.gather(
        accept_invite(traveler, invite), update_account(account.client, role=new_role)
    )

    assert sorted(response.is_success for response in responses) == [False, True]
