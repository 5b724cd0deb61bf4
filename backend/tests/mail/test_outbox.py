import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from stayline.clock import get_utc_now
from stayline.mail.outbox import MAX_MAIL_AGE, deliver_pending_mail
from tests.mail.helpers import enqueue_test_mail, insert_mail, list_queued_recipients


@pytest.fixture
def failing_mailer():
    return AsyncMock(**{"send_mail.side_effect": ConnectionError})


async def test_delivers_a_committed_mail_as_text_and_html(session, traveler, deliver_mails):
    await insert_mail(session, traveler)

    [mail] = await deliver_mails()

    assert "app://trip/new" in mail.text
    assert 'href="app://trip/new"' in mail.html


async def test_delivers_nothing_after_a_rollback(session, traveler, deliver_mails):
    enqueue_test_mail(session, traveler)
    await session.flush()

    await session.rollback()

    assert await deliver_mails() == []


async def test_deletes_a_delivered_mail(session, traveler, deliver_mails):
    await insert_mail(session, traveler)

    await deliver_mails()

    assert await list_queued_recipients(session) == []


async def test_delivers_a_code_before_older_bulk_mail(session, traveler, deliver_mails):
    await insert_mail(session, traveler, subject="Reminder", unsubscribe_url="/unsubscribe")
    await insert_mail(session, traveler, subject="Code")

    mails = await deliver_mails()

    assert [mail.subject for mail in mails] == ["Code", "Reminder"]


async def test_concurrent_workers_deliver_each_mail_once(session, traveler, mailer, deliver_mails):
    recipients = [f"user{index:02}@example.com" for index in range(20)]
    for recipient in recipients:
        await insert_mail(session, traveler, to=recipient)

    await asyncio.gather(deliver_mails(), deliver_mails(), deliver_mails())

    assert sorted(mail.to for mail in mailer.sent_mails) == recipients


async def test_a_failing_mail_blocks_no_other(session, session_factory, traveler, failing_mailer):
    await insert_mail(session, traveler, to="first@example.com")
    await insert_mail(session, traveler, to="second@example.com")
    failing_mailer.send_mail.side_effect = [ValueError, None]

    await deliver_pending_mail(session_factory, failing_mailer)

    assert await list_queued_recipients(session) == ["first@example.com"]


async def test_doubles_the_delay_after_each_failure(
    session, session_factory, traveler, failing_mailer, time_machine
):
    await insert_mail(session, traveler)
    start_time = get_utc_now()
    attempt_counts = {}

    for elapsed_seconds in (0, 9, 11, 30, 32, 71, 73):
        time_machine.move_to(start_time + timedelta(seconds=elapsed_seconds), tick=False)
        await deliver_pending_mail(session_factory, failing_mailer)
        attempt_counts[elapsed_seconds] = failing_mailer.send_mail.await_count

    assert attempt_counts == {0: 1, 9: 1, 11: 2, 30: 2, 32: 3, 71: 3, 73: 4}


async def test_drops_a_mail_that_still_fails_at_the_maximum_age(
    session, session_factory, traveler, failing_mailer, time_machine
):
    await insert_mail(session, traveler)
    time_machine.move_to(get_utc_now() + MAX_MAIL_AGE)

    await deliver_pending_mail(session_factory, failing_mailer)

    assert await list_queued_recipients(session) == []
