from datetime import datetime

import pytest
import time_machine
from sqlalchemy import func, select

from dev.logins import TRAVELER_LOGIN
from dev.seed.service import seed_database
from stayline.accounts.models import User
from stayline.clock import get_utc_now
from stayline.day_counts import count_days_by_state
from stayline.settings.models import Settings
from stayline.trips.models import Trip


async def fetch_traveler(session):
    return await session.scalar(select(User).where(User.email == TRAVELER_LOGIN.email))


@pytest.mark.parametrize(
    "timestamp", ["2027-01-01T00:30Z", "2028-02-29T12:00Z", "2029-12-31T23:30Z"]
)
async def test_traveler_has_every_status_in_the_current_year(session, config, timestamp):
    now = datetime.fromisoformat(timestamp)

    with time_machine.travel(now):
        await seed_database(session, config)

    traveler = await fetch_traveler(session)
    counts = await count_days_by_state(session, owner_ids=[traveler.id], year=now.year)
    assert {count.status for count in counts[traveler.id]} == {"safe", "approaching", "reached"}


async def test_traveler_is_already_alerted_of_each_status(session, config):
    year = get_utc_now().year

    await seed_database(session, config)

    settings = await session.get(Settings, (await fetch_traveler(session)).id)
    assert settings.last_alert_by_state == {
        f"{year - 1}:FL": "reached",
        f"{year}:FL": "reached",
        f"{year}:NY": "approaching",
    }


async def test_revision_counter_matches_the_last_seeded_trip(session, config):
    await seed_database(session, config)

    traveler = await fetch_traveler(session)
    assert traveler.revision == await session.scalar(
        select(func.max(Trip.revision)).where(Trip.owner_id == traveler.id)
    )


async def test_second_seed_adds_nothing(session, config):
    await seed_database(session, config)
    trip_count = await session.scalar(select(func.count(Trip.id)))

    await seed_database(session, config)

    assert await session.scalar(select(func.count(Trip.id))) == trip_count
