import pytest

from dev.databases import create_temporary_database
from dev.environment import DevEnvironment
from dev.recording_mailer import RecordingMailer
from stayline.accounts.models import Role
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.mail.outbox import deliver_pending_mail
from tests.builders import insert_account
from tests.helpers import TABLES, create_client, open_app
from tests.mail.smtp_server import LocalSmtpServer

PUBLIC_URL = "https://stayline.example"


@pytest.fixture(scope="session")
async def config():
    async with create_temporary_database(DevEnvironment().database_url) as database_url:
        yield Config(
            database_url=database_url, jwt_secret="s" * 32, public_url=PUBLIC_URL, bcrypt_rounds=4
        )


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
async def app(config):
    """The app without its lifespan, so no scheduled job runs unless a test calls it."""
    async with open_app(config) as app:
        yield app


@pytest.fixture(scope="session")
def session_factory(app):
    return app.state.session_factory


@pytest.fixture(autouse=True)
async def reset_state(session_factory, mailer):
    mailer.sent_mails.clear()
    async with session_factory.begin() as session:
        for table in reversed(TABLES):
            await session.execute(table.delete())


@pytest.fixture
async def session(session_factory):
    async with session_factory() as session:
        yield session


@pytest.fixture
def deliver_mails(session_factory, mailer):
    """A function that delivers the outbox and returns every mail sent so far, oldest first."""

    async def deliver_mails():
        await deliver_pending_mail(session_factory, mailer)
        return list(mailer.sent_mails)

    return deliver_mails


@pytest.fixture
def advance_clock(time_machine):
    """A function that moves the clock forward by a timedelta and freezes it."""
    return lambda duration: time_machine.move_to(get_utc_now() + duration, tick=False)


@pytest.fixture
def client(app):
    """A signed-out HTTP client."""
    return create_client(app)


@pytest.fixture
async def traveler(app):
    return await insert_account(app, role=Role.TRAVELER, display_name="Sam Rivera")


@pytest.fixture
async def professional(app):
    return await insert_account(app, role=Role.PROFESSIONAL, display_name="Alex Morgan")


@pytest.fixture
async def smtp_server(tmp_path):
    server = LocalSmtpServer(tmp_path / "ca.pem")
    yield server
    server.listener.close()
