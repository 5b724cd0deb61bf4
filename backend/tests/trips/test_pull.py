import asyncio

import pytest

from tests.builders import Account
from tests.helpers import create_client, open_app
from tests.trips.helpers import build_trip_body, create_trip, fetch_trip_page, post_batch, put_trip


async def test_pull_returns_changes_after_the_cursor_in_revision_order(traveler):
    trip = await create_trip(traveler)
    await create_trip(traveler)
    cursor = (await fetch_trip_page(traveler))["cursor"]
    new_trip = await create_trip(traveler)
    edited_trip = (await put_trip(traveler, trip, state="NJ")).json()

    page = await fetch_trip_page(traveler, since=cursor)

    assert page == {"trips": [new_trip, edited_trip], "cursor": 4, "hasMore": False}


async def test_pull_with_no_changes_keeps_the_cursor(traveler):
    await create_trip(traveler)

    page = await fetch_trip_page(traveler, since=1)

    assert page == {"trips": [], "cursor": 1, "hasMore": False}


@pytest.mark.parametrize(("limit", "has_more"), [(2, True), (3, False)])
async def test_has_more_tells_whether_trips_follow_the_page(traveler, limit, has_more):
    await post_batch(traveler, [build_trip_body() for _ in range(3)])

    page = await fetch_trip_page(traveler, limit=limit)

    assert (len(page["trips"]), page["cursor"], page["hasMore"]) == (limit, limit, has_more)


async def pull_trip_ids_until_done(account, writes):
    trip_ids, cursor = [], 0
    while True:
        are_writes_done = writes.done()
        page = await fetch_trip_page(account, since=cursor)
        trip_ids += [trip["id"] for trip in page["trips"]]
        cursor = page["cursor"]
        if are_writes_done and not page["hasMore"]:
            return trip_ids


@pytest.fixture
async def second_device(config, traveler):
    """The traveler on a second app, whose requests do not wait for the first app's pool."""
    async with open_app(config) as second_app:
        yield Account(traveler.user, create_client(second_app, headers=traveler.client.headers))


async def test_cursor_misses_none_of_200_concurrent_writes(traveler, second_device):
    writes = asyncio.gather(*(create_trip(traveler) for _ in range(200)))

    pulled_ids = await pull_trip_ids_until_done(second_device, writes)

    assert sorted(pulled_ids) == sorted(trip["id"] for trip in await writes)
