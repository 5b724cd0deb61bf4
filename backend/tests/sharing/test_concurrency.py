import asyncio

import pytest
from sqlalchemy import delete, update

from stayline.accounts.models import Role, User
from tests.builders import insert_account
from tests.helpers import commit_when_blocking, get_error
from tests.sharing.helpers import (
    accept_invite,
    create_invite,
    insert_clients,
    list_links,
    post_invite,
    revoke_invite,
)


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)


async def test_concurrent_invites_to_one_address_create_one(professional):
    responses = await asyncio.gather(
        *(post_invite(professional, "quinn@example.com") for _ in range(4))
    )

    assert get_status_codes(responses) == [201, 409, 409, 409]


async def test_concurrent_accepts_of_one_code_create_one_link(traveler, invite):
    responses = await asyncio.gather(*(accept_invite(traveler, invite) for _ in range(4)))

    [link] = await list_links(traveler)
    assert [response.json() for response in responses] == [link] * 4


async def test_concurrent_accepts_stop_at_the_client_limit(app, session, professional):
    travelers = [await insert_account(app) for _ in range(6)]
    invites = [await create_invite(professional, traveler) for traveler in travelers]
    await insert_clients(session, professional, 198)

    responses = await asyncio.gather(*map(accept_invite, travelers, invites))

    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "client_limit_reached")] * 4
    assert len(await list_links(professional)) == 200


async def test_only_one_of_a_concurrent_accept_and_revoke_succeeds(professional, traveler, invite):
    responses = await asyncio.gather(
        accept_invite(traveler, invite), revoke_invite(professional, invite)
    )

    assert get_status_codes(responses) in ([200, 404], [204, 410])


@pytest.mark.parametrize(
    ("role", "statement", "expected_error"),
    [
        (Role.TRAVELER, update(User).values(role=Role.PROFESSIONAL), (403, "wrong_role")),
        (Role.PROFESSIONAL, update(User).values(role=Role.TRAVELER), (410, "invite_revoked")),
        (Role.TRAVELER, update(User).values(password_hash="reset"), (401, "invalid_token")),
        (Role.TRAVELER, delete(User), (401, "account_deleted")),
        (Role.PROFESSIONAL, delete(User), (404, "invite_not_found")),
    ],
)
async def test_accept_sees_an_account_change_that_commits_while_it_waits(
    session, traveler, invite, role, statement, expected_error
):
    await session.execute(statement.where(User.role == role))

    response, _ = await asyncio.gather(
        accept_invite(traveler, invite), commit_when_blocking(session)
    )

    assert get_error(response) == expected_error
