from datetime import datetime, timedelta

import pytest

from stayline.accounts.models import Role
from stayline.clock import get_utc_now
from stayline.rate_limits.service import record_attempt
from stayline.sharing.sent_invites import DAILY_INVITE_LIMIT
from tests.builders import insert_account, insert_link
from tests.helpers import get_error
from tests.sharing.helpers import (
    accept_invite,
    insert_clients,
    list_invites,
    post_invite,
    resend_invite,
    revoke_invite,
    set_invite_expiry,
)


async def test_creates_a_pending_invite_for_fourteen_days(professional, time_machine):
    time_machine.move_to(get_utc_now(), tick=False)

    response = await post_invite(professional, " Quinn@Example.com ")

    invite = response.json()
    assert response.status_code == 201
    assert (invite["email"], invite["status"]) == ("quinn@example.com", "pending")
    assert datetime.fromisoformat(invite["expiresAt"]) == get_utc_now() + timedelta(days=14)


async def test_mails_the_code_and_both_links(traveler, invite, deliver_mails):
    code = invite["code"]

    [mail] = await deliver_mails()

    assert mail.to == traveler.user.email
    assert f"Your invite code: {code}" in mail.text
    for url in (f"app://invite/{code}", f"https://stayline.example/open/invite/{code}"):
        assert url in mail.text
        assert f'href="{url}"' in mail.html


async def test_the_senders_name_stays_text_in_the_mail(app, deliver_mails):
    name = '=SUM(A1), "Al"\n<b>'
    professional = await insert_account(app, role=Role.PROFESSIONAL, display_name=name)

    await post_invite(professional, "quinn@example.com")

    [mail] = await deliver_mails()
    assert mail.subject == '=SUM(A1), "Al" <b> invited you to Stayline'
    assert name in mail.text
    assert "=SUM(A1), &#34;Al&#34;\n&lt;b&gt;" in mail.html


async def test_an_unconfirmed_professional_cannot_invite(app):
    professional = await insert_account(app, role=Role.PROFESSIONAL, email_verified_at=None)

    response = await post_invite(professional, "quinn@example.com")

    assert get_error(response) == (403, "email_not_verified")


async def test_a_traveler_cannot_invite(traveler):
    response = await post_invite(traveler, "quinn@example.com")

    assert get_error(response) == (403, "wrong_role")


async def test_rejects_the_senders_own_address(professional):
    response = await post_invite(professional, professional.user.email)

    assert get_error(response) == (422, "invalid_fields")


async def test_rejects_an_address_with_a_pending_invite(professional, invite):
    response = await post_invite(professional, invite["email"])

    assert get_error(response) == (409, "already_invited")


async def test_invites_an_address_again_after_expiry(session, professional, invite):
    await set_invite_expiry(session, invite, get_utc_now())

    response = await post_invite(professional, invite["email"])

    assert await list_invites(professional) == [response.json()]


async def test_rejects_a_current_client(session, professional, traveler):
    await insert_link(session, professional, traveler)

    response = await post_invite(professional, traveler.user.email)

    assert get_error(response) == (409, "already_client")


async def test_rejects_an_invite_at_the_client_limit(session, professional):
    await insert_clients(session, professional, 200)

    response = await post_invite(professional, "quinn@example.com")

    assert get_error(response) == (409, "client_limit_reached")


async def test_resending_mails_the_same_invite(professional, invite, deliver_mails):
    await resend_invite(professional, invite)

    first_mail, second_mail = await deliver_mails()
    assert first_mail == second_mail


async def test_resending_renews_the_expiry(session, professional, invite):
    await set_invite_expiry(session, invite, get_utc_now() + timedelta(days=1))

    await resend_invite(professional, invite)

    [renewed_invite] = await list_invites(professional)
    assert datetime.fromisoformat(renewed_invite["expiresAt"]) > get_utc_now() + timedelta(days=13)


async def test_resending_counts_against_the_daily_limit(session, professional, invite):
    for _ in range(248):
        await record_attempt(session, DAILY_INVITE_LIMIT, str(professional.user.id))
    await session.commit()
    (await resend_invite(professional, invite)).raise_for_status()

    response = await post_invite(professional, "quinn@example.com")

    assert get_error(response) == (429, "rate_limited")


async def test_one_address_gets_at_most_five_mails_a_day(professional, invite, deliver_mails):
    for _ in range(5):
        await resend_invite(professional, invite)
    await revoke_invite(professional, invite)

    response = await post_invite(professional, invite["email"])

    assert get_error(response) == (429, "rate_limited")
    assert len(await deliver_mails()) == 5


async def test_revoking_is_idempotent(professional, invite):
    await revoke_invite(professional, invite)

    response = await revoke_invite(professional, invite)

    assert response.status_code == 204
    assert await list_invites(professional) == []


@pytest.mark.parametrize("change_invite", [resend_invite, revoke_invite])
async def test_another_professionals_invite_is_not_found(app, invite, change_invite):
    other_professional = await insert_account(app, role=Role.PROFESSIONAL)

    response = await change_invite(other_professional, invite)

    assert get_error(response) == (404, "invite_not_found")


@pytest.mark.parametrize("change_invite", [resend_invite, revoke_invite])
async def test_an_accepted_invite_cannot_be_changed(professional, traveler, invite, change_invite):
    await accept_invite(traveler, invite)

    response = await change_invite(professional, invite)

    assert get_error(response) == (404, "invite_not_found")
