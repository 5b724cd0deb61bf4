import pytest

from stayline.accounts.models import Role
from stayline.clock import get_utc_now
from tests.builders import insert_account
from tests.helpers import get_error
from tests.sharing.helpers import (
    accept_invite,
    create_invite,
    decline_invite,
    insert_clients,
    list_invites,
    list_links,
    revoke_invite,
    set_invite_expiry,
)

UNKNOWN_INVITE = {"code": "22222222"}

parametrize_replies = pytest.mark.parametrize("reply_to_invite", [accept_invite, decline_invite])


async def test_only_the_sender_and_recipient_list_an_invite(app, professional, traveler, invite):
    other_traveler = await insert_account(app)
    other_professional = await insert_account(app, role=Role.PROFESSIONAL)

    assert await list_invites(professional) == await list_invites(traveler) == [invite]
    assert await list_invites(other_professional) == await list_invites(other_traveler) == []


async def test_an_unconfirmed_traveler_lists_no_invites(app, professional):
    traveler = await insert_account(app, email_verified_at=None)

    await create_invite(professional, traveler)

    assert await list_invites(traveler) == []


async def test_an_unconfirmed_traveler_accepts_by_code(app, professional):
    traveler = await insert_account(app, email_verified_at=None)

    response = await accept_invite(traveler, await create_invite(professional, traveler))

    assert response.status_code == 200


async def test_accepting_replaces_the_invite_with_a_link(professional, traveler, invite):
    link = (await accept_invite(traveler, invite)).json()

    assert link["professional"] == invite["professional"]
    assert link["traveler"] == {
        "id": str(traveler.user.id),
        "displayName": "Sam Rivera",
        "email": traveler.user.email,
    }
    assert await list_links(professional) == await list_links(traveler) == [link]
    assert await list_invites(traveler) == []


async def test_accepts_a_code_in_lower_case_with_spaces(traveler, invite):
    response = await accept_invite(traveler, {"code": " ".join(invite["code"].lower())})

    assert response.status_code == 200


async def test_accepting_again_returns_the_link_even_at_the_limit(
    session, professional, traveler, invite
):
    link = (await accept_invite(traveler, invite)).json()
    await insert_clients(session, professional, 199)

    response = await accept_invite(traveler, invite)

    assert (response.status_code, response.json()) == (200, link)


async def test_a_code_never_links_again_after_removal(professional, traveler, invite):
    link = (await accept_invite(traveler, invite)).json()
    await professional.client.delete(f"/links/{link['id']}")

    response = await accept_invite(traveler, invite)

    assert get_error(response) == (410, "invite_used")


async def test_a_declined_code_never_links(traveler, invite):
    await decline_invite(traveler, invite)

    response = await accept_invite(traveler, invite)

    assert get_error(response) == (410, "invite_used")


async def test_declining_is_idempotent(professional, traveler, invite):
    await decline_invite(traveler, invite)

    response = await decline_invite(traveler, invite)

    assert response.status_code == 204
    assert await list_invites(professional) == []


@parametrize_replies
async def test_rejects_another_address(app, invite, reply_to_invite):
    response = await reply_to_invite(await insert_account(app), invite)

    assert get_error(response) == (403, "invite_email_mismatch")
    assert response.json()["message"] == "This invite was sent to another address"


@parametrize_replies
async def test_rejects_an_unknown_code(traveler, reply_to_invite):
    response = await reply_to_invite(traveler, UNKNOWN_INVITE)

    assert get_error(response) == (404, "invite_not_found")


@parametrize_replies
async def test_rejects_an_expired_code(session, traveler, invite, reply_to_invite):
    await set_invite_expiry(session, invite, get_utc_now())

    response = await reply_to_invite(traveler, invite)

    assert get_error(response) == (410, "invite_expired")


@parametrize_replies
async def test_rejects_a_revoked_code(professional, traveler, invite, reply_to_invite):
    await revoke_invite(professional, invite)

    response = await reply_to_invite(traveler, invite)

    assert get_error(response) == (410, "invite_revoked")


@parametrize_replies
@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(9, 200), (10, 429)])
async def test_ten_wrong_codes_block_further_attempts(
    traveler, invite, reply_to_invite, wrong_code_count, expected_status
):
    for _ in range(wrong_code_count):
        await reply_to_invite(traveler, UNKNOWN_INVITE)

    response = await accept_invite(traveler, invite)

    assert response.status_code == expected_status
