import asyncio
from uuid import uuid4

from httpx import TransportError
from sqlalchemy import text

from tests.helpers import wait_until, wait_until_blocking
from tests.trips.helpers import create_trip, fetch_trips, post_trip

WRITER_COUNT = 4


async def write_trips_during(interrupt, server, session):
    """Create trips while interrupt runs. Map each trip id to its status, or None if unanswered."""
    statuses = {}
    stop_event = asyncio.Event()

    async def write_trips():
        while not stop_event.is_set():
            trip_id = uuid4().hex
            try:
                statuses[trip_id] = (await post_trip(server, id=trip_id)).status_code
            except TransportError:
                statuses[trip_id] = None

    async with asyncio.TaskGroup() as writers:
        for _ in range(WRITER_COUNT):
            writers.create_task(write_trips())
        await wait_until(session, "(SELECT count(*) FROM trips) >= 20")
        # Holds a request inside its transaction, before it inserts its trip.
        await session.execute(text("LOCK TABLE trips IN SHARE MODE"))
        await wait_until_blocking(session)
        stop_event.set()
        await interrupt()
        await session.rollback()
    return statuses


async def resend_unacknowledged_trips(account, statuses):
    for trip_id, status_code in statuses.items():
        if status_code != 201:
            await create_trip(account, id=trip_id)


async def test_a_killed_server_loses_no_acknowledged_write(server, session, traveler):
    statuses = await write_trips_during(server.kill, server, session)

    await resend_unacknowledged_trips(traveler, statuses)

    assert set(statuses.values()) == {201, None}
    assert sorted(trip["id"] for trip in await fetch_trips(traveler)) == sorted(statuses)


async def test_dropped_connections_lose_no_acknowledged_write(
    server, session, drop_server_connections
):
    statuses = await write_trips_during(drop_server_connections, server, session)

    await resend_unacknowledged_trips(server, statuses)

    assert set(statuses.values()) == {201, 503}
    assert sorted(trip["id"] for trip in await fetch_trips(server)) == sorted(statuses)
