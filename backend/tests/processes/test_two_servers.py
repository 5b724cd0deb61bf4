"""The mails belong to a professional, because the running scheduler also reminds travelers."""

import asyncio

import pytest

from tests.auth.helpers import log_in
from tests.helpers import wait_until
from tests.mail.helpers import enqueue_test_mail


@pytest.fixture
async def servers(start_server):
    return await asyncio.gather(start_server(), start_server())


async def test_each_mail_is_sent_once(servers, smtp_server, session, professional):
    recipients = [f"user{index:02}@example.com" for index in range(20)]
    for recipient in recipients:
        enqueue_test_mail(session, professional, to=recipient)
    # A process sends one mail at a time, so the second one must come from the other process.
    smtp_server.defer_replies_until(message_count=2)

    await session.commit()
    await wait_until(session, "NOT EXISTS (SELECT FROM outbox_mails)")
    await asyncio.gather(*(server.stop() for server in servers))

    assert sorted(message["To"] for message in smtp_server.messages) == recipients


async def test_a_rate_limit_is_shared_for_each_forwarded_client_address(servers):
    clients = [server.client for server in servers]

    for client_address in ("203.0.113.7", "203.0.113.8"):
        for client in clients:
            client.headers["X-Forwarded-For"] = client_address
        responses = await asyncio.gather(*map(log_in, clients * 8))

        assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 6
