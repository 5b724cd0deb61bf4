import pytest

from tests.trips.helpers import (
    build_trip_body,
    create_trip,
    delete_trip,
    fetch_trips,
    post_batch,
    post_trip,
    put_trip,
)


@pytest.fixture(autouse=True)
def limit_accounts_to_two_trips(monkeypatch):
    monkeypatch.setattr("stayline.trips.service.MAX_LIVE_TRIP_COUNT", 2)


@pytest.fixture
async def last_allowed_trip(traveler):
    await create_trip(traveler)
    return await create_trip(traveler)


@pytest.mark.usefixtures("last_allowed_trip")
async def test_create_past_the_limit_is_rejected(traveler):
    response = await post_trip(traveler)

    assert (response.status_code, response.json()["code"]) == (409, "trip_limit_reached")


async def test_batch_that_crosses_the_limit_stores_nothing(traveler):
    response = await post_batch(traveler, [build_trip_body() for _ in range(3)])

    assert response.json()["code"] == "trip_limit_reached"
    assert await fetch_trips(traveler) == []


async def test_replay_succeeds_at_the_limit(traveler, last_allowed_trip):
    response = await post_trip(traveler, id=last_allowed_trip["id"])

    assert response.status_code == 200


async def test_edit_succeeds_at_the_limit(traveler, last_allowed_trip):
    response = await put_trip(traveler, last_allowed_trip, state="NJ")

    assert response.status_code == 200


async def test_tombstones_do_not_count(traveler, last_allowed_trip):
    await delete_trip(traveler, last_allowed_trip)

    response = await post_trip(traveler)

    assert response.status_code == 201


async def test_restore_past_the_limit_is_rejected(traveler, last_allowed_trip):
    tombstone = (await delete_trip(traveler, last_allowed_trip)).json()
    await create_trip(traveler)

    response = await put_trip(traveler, tombstone)

    assert response.json()["code"] == "trip_limit_reached"
