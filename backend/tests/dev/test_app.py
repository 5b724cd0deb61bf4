import pytest

from dev.app import create_dev_app
from stayline.mail.mailer import Mail
from tests.builders import insert_account, update_settings
from tests.helpers import create_client


@pytest.fixture(scope="module")
def dev_client(config, mailer, session_factory):
    dev_app = create_dev_app(config, mailer)
    dev_app.state.session_factory = session_factory
    return create_client(dev_app)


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


async def trigger_reminder(dev_client, email):
    return await dev_client.post("/dev/reminders", json={"email": email})


@pytest.mark.parametrize("weekday", range(7))
async def test_reminder_is_sent_whatever_the_weekday(
    dev_client, session, traveler, deliver_mails, weekday
):
    await update_settings(session, traveler, reminder_weekday=weekday, time_zone="Pacific/Honolulu")

    await trigger_reminder(dev_client, traveler.user.email)

    [mail] = await deliver_mails()
    assert "app://trip/new" in mail.text


async def test_each_reminder_request_mails_only_its_user(app, dev_client, traveler, deliver_mails):
    await insert_account(app)

    await trigger_reminder(dev_client, traveler.user.email)
    await trigger_reminder(dev_client, traveler.user.email)

    assert [mail.to for mail in await deliver_mails()] == [traveler.user.email] * 2


async def test_reminder_for_an_unknown_address_is_not_found(dev_client):
    response = await trigger_reminder(dev_client, "nobody@example.com")

    assert response.status_code == 404
