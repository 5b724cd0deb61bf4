import pytest
from httpx import ASGITransport, AsyncClient

from dev.app import create_dev_app
from stayline.mail.mailer import Mail


@pytest.fixture(scope="module")
def dev_client(config, mailer, session_factory):
    dev_app = create_dev_app(config, mailer)
    dev_app.state.session_factory = session_factory
    return AsyncClient(transport=ASGITransport(dev_app), base_url=config.public_url)


def build_mail_fields(to):
    return {"to": to, "subject": "Subject", "text": "Text", "html": "<p>Text</p>"}


@pytest.mark.parametrize(
    ("query", "expected_recipients"),
    [("", ["b@example.com", "a@example.com"]), ("?to=a@example.com", ["a@example.com"])],
)
async def test_mailbox_lists_matching_mails_oldest_first(
    dev_client, mailer, query, expected_recipients
):
    await mailer.send_mail(Mail(**build_mail_fields("b@example.com")))
    await mailer.send_mail(Mail(**build_mail_fields("a@example.com")))

    response = await dev_client.get(f"/dev/mail{query}")

    assert response.json() == [build_mail_fields(to) for to in expected_recipients]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:5173", True),
        ("http://127.0.0.1:4173", True),
        ("http://localhost.example.com", False),
        ("https://example.com", False),
    ],
)
async def test_cors_allows_only_loopback_origins(dev_client, origin, is_allowed):
    response = await dev_client.get("/dev/logins", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed
