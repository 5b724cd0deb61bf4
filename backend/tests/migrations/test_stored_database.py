"""A database written at revision 0004 works after the upgrade to head."""

from datetime import UTC, datetime
from pathlib import Path

import pytest
from sqlalchemy import MetaData, NullPool

from dev.databases import create_temporary_database, migrate_database
from stayline.database import create_engine
from stayline.mail.outbox import deliver_pending_mail
from stayline.reminders.service import enqueue_due_reminders
from tests.auth.helpers import confirm_reset, log_in, refresh_tokens, request_reset
from tests.builders import PASSWORD
from tests.helpers import create_client, get_error, open_app, run_sql_file

STORED_REVISION = "0004"
STORED_ROWS_PATH = Path(__file__).with_name(f"database_{STORED_REVISION}.sql")
TRAVELER_EMAIL = "sam@example.com"
PROFESSIONAL_EMAIL = "alex@example.com"


async def list_empty_tables(database_url):
    metadata = MetaData()
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(metadata.reflect)
        return [
            name
            for name, table in metadata.tables.items()
            if (await connection.execute(table.select())).first() is None
        ]


@pytest.fixture(scope="module")
async def upgraded_app(config):
    async with create_temporary_database(config.database_url, STORED_REVISION) as database_url:
        await run_sql_file(database_url, STORED_ROWS_PATH)
        assert await list_empty_tables(database_url) == []
        await migrate_database(database_url)
        async with open_app(config, database_url=database_url) as app:
            yield app


@pytest.fixture(autouse=True)
def set_stored_time(time_machine):
    time_machine.move_to(datetime(2025, 6, 2, 13, tzinfo=UTC), tick=False)


@pytest.fixture
def client(upgraded_app):
    return create_client(upgraded_app)


async def fetch_json(client, path, email=TRAVELER_EMAIL):
    access_token = (await log_in(client, email)).raise_for_status().json()["accessToken"]
    response = await client.get(path, headers={"Authorization": f"Bearer {access_token}"})
    return response.raise_for_status().json()


async def test_trips_and_tombstones_are_read(client):
    trip, tombstone = (await fetch_json(client, "/trips"))["trips"]

    assert trip == {
        "id": "albany",
        "ownerId": "00000000-0000-4000-8000-000000000001",
        "state": "NY",
        "city": "Albany",
        "startDate": "2025-03-03",
        "endDate": "2025-03-07",
        "purpose": "business",
        "incomeCents": 10_000_000_000,
        "notes": "Audit 🗽",
        "source": "location",
        "deleted": False,
        "revision": 1,
        "createdAt": "2025-03-08T09:00:00Z",
        "updatedAt": "2025-03-08T09:00:00Z",
    }
    assert (tombstone["deleted"], tombstone["revision"]) == (True, 3)


async def test_settings_are_read(client):
    assert await fetch_json(client, "/settings") == {
        "trackingOn": True,
        "remindersOn": True,
        "reminderWeekday": 1,
        "warnMarginDays": 7,
        "timeZone": "America/New_York",
        "homeState": "FL",
        "lastAlertByState": {"2025:NY": "approaching"},
    }


@pytest.mark.parametrize(
    ("email", "path", "expected_fields"),
    [
        (TRAVELER_EMAIL, "/thresholds", {"state": "NY", "days": 10}),
        (TRAVELER_EMAIL, "/location-days", {"date": "2025-05-30", "state": "NJ"}),
        (TRAVELER_EMAIL, "/abroad-periods", {"startDate": "2025-05-01", "endDate": "2025-05-09"}),
        (TRAVELER_EMAIL, "/links", {"status": "active"}),
        (PROFESSIONAL_EMAIL, "/invites", {"email": "quinn@example.com", "code": "K7QM4XDP"}),
        (PROFESSIONAL_EMAIL, "/clients", {"displayName": "Sam Núñez", "approachingCount": 1}),
    ],
)
async def test_a_stored_record_is_listed(client, email, path, expected_fields):
    [records] = (await fetch_json(client, path, email)).values()

    assert any(expected_fields.items() <= record.items() for record in records)


async def test_a_device_stays_signed_in(client):
    response = await refresh_tokens(client, {"refreshToken": "stored-token"})

    assert response.status_code == 200


async def test_a_mailed_code_works(client):
    response = await confirm_reset(client, "ABCD2345", PROFESSIONAL_EMAIL, PASSWORD)

    assert response.status_code == 204


async def test_a_rate_limit_holds(client):
    assert get_error(await request_reset(client, TRAVELER_EMAIL)) == (429, "rate_limited")


async def test_a_queued_reminder_is_sent_once(upgraded_app, config, mailer):
    await enqueue_due_reminders(upgraded_app.state.session_factory, config)
    await deliver_pending_mail(upgraded_app.state.session_factory, mailer)

    assert [mail.subject for mail in mailer.sent_mails] == ["Stored reminder"]
