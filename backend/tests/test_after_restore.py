import pytest

from dev.environment import BACKEND_DIRECTORY
from tests.auth.helpers import log_in
from tests.helpers import TABLES, get_error, run_sql_file
from tests.mail.helpers import insert_mail
from tests.trips.helpers import create_trip, fetch_trip_page

SCRIPT_PATH = BACKEND_DIRECTORY / "scripts" / "after_restore.sql"


async def create_backup(session):
    return {table: (await session.execute(table.select())).mappings().all() for table in TABLES}


async def restore_backup(session, config, backup):
    for table, rows in backup.items():
        await session.execute(table.delete())
        for row in rows:
            await session.execute(table.insert().values(**row))
    await session.commit()
    await run_sql_file(config.database_url, SCRIPT_PATH)


async def renew_sign_in(account):
    tokens = (await log_in(account.client, account.user.email)).json()
    account.client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"


@pytest.mark.parametrize("restore_count", [1, 2])
async def test_a_cursor_from_before_a_restore_misses_no_later_write(
    session, config, traveler, restore_count
):
    backup = await create_backup(session)
    for _ in range(restore_count):
        cursor = (await create_trip(traveler))["revision"]
        await restore_backup(session, config, backup)
        await renew_sign_in(traveler)

    trip = await create_trip(traveler)

    assert (await fetch_trip_page(traveler, since=cursor))["trips"] == [trip]


async def test_a_restore_signs_every_device_out(session, config, traveler):
    await restore_backup(session, config, await create_backup(session))

    assert get_error(await traveler.client.get("/account")) == (401, "invalid_token")


async def test_a_restore_repeats_no_mail(session, config, traveler, deliver_mails):
    await insert_mail(session, traveler)
    backup = await create_backup(session)
    expected_mails = await deliver_mails()

    await restore_backup(session, config, backup)

    assert await deliver_mails() == expected_mails
