import pytest
from aiosmtpd.smtp import AuthResult

from stayline.mail.outbox import deliver_pending_mail
from tests.mail.helpers import insert_mail, list_queued_recipients


@pytest.fixture
def send_mail(session, session_factory, traveler):
    async def send_mail(mailer, **overrides):
        await insert_mail(session, traveler, **overrides)
        await deliver_pending_mail(session_factory, mailer)

    return send_mail


def authenticate_login(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials.password == b"correct", handled=False)


async def test_sends_text_and_html_parts_over_starttls(smtp_server, send_mail):
    await smtp_server.start(require_starttls=True)

    await send_mail(smtp_server.create_mailer())

    [message] = smtp_server.messages
    assert (message["From"], message["To"]) == ("Stayline <mail@example.com>", "sam@example.com")
    assert [part.get_content_type() for part in message.iter_parts()] == ["text/plain", "text/html"]


async def test_sends_over_implicit_tls(smtp_server, send_mail):
    await smtp_server.start(implicit_tls_context=smtp_server.tls_context, tls_context=None)

    await send_mail(smtp_server.create_mailer(tls_mode="implicit"))

    assert len(smtp_server.messages) == 1


async def test_sends_to_a_non_ascii_address(smtp_server, send_mail):
    await smtp_server.start(enable_SMTPUTF8=True)

    await send_mail(smtp_server.create_mailer(), to="zoë@example.com")

    assert smtp_server.messages[0]["To"] == "zoë@example.com"


@pytest.mark.parametrize(("password", "expected_queue_length"), [("correct", 0), ("wrong", 1)])
async def test_keeps_a_mail_until_the_login_succeeds(
    smtp_server, send_mail, session, password, expected_queue_length
):
    await smtp_server.start(auth_required=True, authenticator=authenticate_login)

    await send_mail(smtp_server.create_mailer(username="stayline", password=password))

    assert len(await list_queued_recipients(session)) == expected_queue_length


@pytest.mark.parametrize("command", ["RCPT", "DATA"])
@pytest.mark.parametrize("reply", ["451 Try again later", "530 Authentication required"])
async def test_keeps_a_mail_after_a_temporary_refusal(
    smtp_server, send_mail, session, command, reply
):
    await smtp_server.start()
    smtp_server.replies[command] = reply

    await send_mail(smtp_server.create_mailer())

    assert await list_queued_recipients(session) == ["sam@example.com"]


@pytest.mark.parametrize("command", ["RCPT", "DATA"])
async def test_drops_a_mail_after_a_permanent_refusal(smtp_server, send_mail, session, command):
    await smtp_server.start()
    smtp_server.replies[command] = "550 Rejected"

    await send_mail(smtp_server.create_mailer())

    assert await list_queued_recipients(session) == []


@pytest.mark.parametrize("command", ["RCPT", "DATA"])
@pytest.mark.parametrize("reply_code", [451, 550])
async def test_logs_a_refusal_without_the_address(
    smtp_server, send_mail, caplog, command, reply_code
):
    await smtp_server.start()
    smtp_server.replies[command] = f"{reply_code} <sam@example.com> is over quota"

    await send_mail(smtp_server.create_mailer())

    assert f"replied with code {reply_code}" in caplog.text
    assert "sam@example.com" not in caplog.text


async def test_keeps_a_mail_while_the_server_is_down(smtp_server, send_mail, session):
    await smtp_server.start()
    smtp_server.listener.close()

    await send_mail(smtp_server.create_mailer())

    assert await list_queued_recipients(session) == ["sam@example.com"]


async def test_sends_nothing_to_a_server_without_tls(smtp_server, send_mail, session):
    await smtp_server.start(tls_context=None)

    await send_mail(smtp_server.create_mailer())

    assert smtp_server.messages == []
    assert await list_queued_recipients(session) == ["sam@example.com"]


async def test_sends_nothing_to_a_server_with_an_untrusted_certificate(smtp_server, send_mail):
    await smtp_server.start()

    await send_mail(smtp_server.create_mailer(ca_file=None))

    assert smtp_server.messages == []


async def test_sends_a_long_unsubscribe_url_unencoded(smtp_server, send_mail):
    await smtp_server.start()
    unsubscribe_url = f"https://stayline.example/unsubscribe/{'t' * 200}"

    await send_mail(smtp_server.create_mailer(), unsubscribe_url=unsubscribe_url)

    raw_headers = dict(smtp_server.messages[0].raw_items())
    assert raw_headers["List-Unsubscribe"] == f"<{unsubscribe_url}>"
    assert raw_headers["List-Unsubscribe-Post"] == "List-Unsubscribe=One-Click"


@pytest.mark.parametrize(
    ("subject", "expected_subject"),
    [
        ('=SUM(A1), "Zoë" <b>', '=SUM(A1), "Zoë" <b>'),
        ("Alex\r\nReply-To: other", "Alex Reply-To: other"),
        ("=?utf-8?q?Alex=0AReply-To:_other?=", "= ?utf-8?q?Alex=0AReply-To:_other?="),
    ],
)
async def test_a_subject_stays_one_header(smtp_server, send_mail, subject, expected_subject):
    await smtp_server.start()

    await send_mail(smtp_server.create_mailer(), subject=subject)

    [message] = smtp_server.messages
    assert (message["Subject"], message["Reply-To"]) == (expected_subject, None)
