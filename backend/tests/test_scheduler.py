"""The mails belong to a professional, because the running scheduler also reminds travelers."""

import asyncio

import pytest

from stayline.app import create_app
from tests.helpers import WAIT_TIMEOUT_SECONDS
from tests.mail.helpers import insert_mail, list_queued_recipients


class BlockingMailer:
    """A Mailer whose sends finish only after release_event is set."""

    def __init__(self):
        self.started_mails = asyncio.Queue()
        self.release_event = asyncio.Event()

    async def send_mail(self, mail):
        self.started_mails.put_nowait(mail)
        await self.release_event.wait()

    async def wait_for_mail(self):
        return await asyncio.wait_for(self.started_mails.get(), WAIT_TIMEOUT_SECONDS)


@pytest.fixture
def blocking_mailer():
    return BlockingMailer()


@pytest.fixture
def lifespan(config, blocking_mailer):
    app = create_app(config, blocking_mailer)
    return app.router.lifespan_context(app)


async def test_shutdown_finishes_the_mail_being_sent_and_starts_no_other(
    lifespan, blocking_mailer, session, professional
):
    await insert_mail(session, professional, to="first@example.com")
    await insert_mail(session, professional, to="second@example.com")

    async with lifespan:
        await blocking_mailer.wait_for_mail()
        blocking_mailer.release_event.set()

    assert await list_queued_recipients(session) == ["second@example.com"]


async def test_shutdown_cancels_a_job_after_the_timeout_without_an_error(
    lifespan, blocking_mailer, session, professional, monkeypatch, caplog
):
    monkeypatch.setattr("stayline.scheduler.SHUTDOWN_TIMEOUT_SECONDS", 0)
    await insert_mail(session, professional, to="first@example.com")

    async with lifespan:
        await blocking_mailer.wait_for_mail()

    assert await list_queued_recipients(session) == ["first@example.com"]
    assert caplog.text == ""
