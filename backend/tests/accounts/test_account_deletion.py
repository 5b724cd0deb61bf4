from datetime import date, timedelta

import pytest

from stayline.abroad_periods.models import AbroadPeriod
from stayline.accounts.models import Role
from stayline.location_days.models import LocationDay
from stayline.reminders.models import ReminderClaim
from stayline.settings.models import Threshold
from tests.auth.helpers import EMAIL, log_in, post_sign_up, refresh_tokens, request_reset, sign_up
from tests.builders import insert_account, insert_trip
from tests.helpers import get_error, get_rows_by_table
from tests.sharing.helpers import accept_invite, create_invite


async def populate_tables(session, account, other_account):
    """Give account a row in every table. other_account has the other role."""
    owner_id, day = account.user.id, date(2025, 3, 3)
    session.add_all(
        [
            AbroadPeriod(owner_id=owner_id, id="period", start_date=day, end_date=day),
            LocationDay(owner_id=owner_id, id="day", date=day, state="NY", confirmed=False),
            ReminderClaim(user_id=owner_id, week_start=day),
            Threshold(owner_id=owner_id, state="NY", days=10),
        ]
    )
    await insert_trip(session, account, deleted=True)
    await log_in(account.client, account.user.email)
    await request_reset(account.client, account.user.email)
    by_role = {account.user.role: account, other_account.user.role: other_account}
    await link_by_invite(by_role[Role.PROFESSIONAL], by_role[Role.TRAVELER])


async def link_by_invite(professional, traveler):
    invite = await create_invite(professional, traveler)
    (await accept_invite(traveler, invite)).raise_for_status()


@pytest.fixture
async def unconfirmed_traveler(app):
    return await insert_account(app, email=EMAIL, email_verified_at=None)


@pytest.mark.parametrize("role", Role)
async def test_removes_exactly_the_users_rows_from_every_table(
    app, session, traveler, professional, role
):
    other_account = professional if role is Role.TRAVELER else traveler
    await insert_trip(session, other_account)
    expected_rows = await get_rows_by_table(session)
    account = await insert_account(app, email=EMAIL, role=role)
    await populate_tables(session, account, other_account)
    for table_name, rows in (await get_rows_by_table(session)).items():
        assert rows > expected_rows[table_name], f"populate_tables adds no row to {table_name}"

    await account.client.delete("/account")

    remaining_rows = await get_rows_by_table(session)
    assert EMAIL not in str(remaining_rows)
    # Counters hold digests only, and stay so that deleting an account resets no limit.
    del remaining_rows["rate_limit_counters"], expected_rows["rate_limit_counters"]
    assert remaining_rows == expected_rows


async def test_removes_pending_invites_to_a_confirmed_address(session, professional, traveler):
    await create_invite(professional, traveler)

    await traveler.client.delete("/account")

    assert traveler.user.email not in str(await get_rows_by_table(session))


async def test_removes_an_invite_accepted_with_an_unconfirmed_address(
    session, professional, unconfirmed_traveler
):
    await link_by_invite(professional, unconfirmed_traveler)

    await unconfirmed_traveler.client.delete("/account")

    assert EMAIL not in str(await get_rows_by_table(session))


async def test_leaves_no_invite_accepted_with_a_former_address(
    session, professional, unconfirmed_traveler, deliver_mails
):
    await link_by_invite(professional, unconfirmed_traveler)
    await deliver_mails()
    await unconfirmed_traveler.client.patch("/account", json={"email": "corrected@example.com"})

    await unconfirmed_traveler.client.delete("/account")

    assert EMAIL not in str(await get_rows_by_table(session))


async def test_keeps_pending_invites_to_an_unconfirmed_address(
    app, professional, unconfirmed_traveler
):
    await create_invite(professional, unconfirmed_traveler)
    await link_by_invite(await insert_account(app, role=Role.PROFESSIONAL), unconfirmed_traveler)

    await unconfirmed_traveler.client.delete("/account")

    assert len((await professional.client.get("/invites")).json()["invites"]) == 1


@pytest.mark.parametrize("token_age", [timedelta(0), timedelta(days=30)])
async def test_tells_other_devices_that_the_account_was_deleted(client, advance_clock, token_age):
    tokens = await sign_up(client)

    await client.delete("/account")
    advance_clock(token_age)

    assert get_error(await client.get("/account")) == (401, "account_deleted")
    assert get_error(await refresh_tokens(client, tokens)) == (401, "account_deleted")


async def test_frees_the_address_for_a_new_account(client):
    await sign_up(client)

    response = await client.delete("/account")

    assert response.status_code == 204
    assert (await post_sign_up(client)).status_code == 201
