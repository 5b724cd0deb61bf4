import asyncio
from unittest.mock import ANY

import pytest
from sqlalchemy import delete

from stayline.accounts.models import User
from tests.builders import insert_account
from tests.helpers import commit_when_blocking, get_error
from tests.trips.helpers import (
    build_trip_body,
    create_trip,
    delete_trip,
    fetch_trips,
    post_batch,
    post_trip,
)


async def test_create_returns_the_stored_trip(traveler):
    body = build_trip_body(city="Albany", incomeCents=123450, notes="Audit", source="location")

    response = await traveler.client.post("/trips", json=body)

    assert response.status_code == 201
    assert response.json() == body | {
        "ownerId": str(traveler.user.id),
        "deleted": False,
        "revision": 1,
        "createdAt": ANY,
        "updatedAt": response.json()["createdAt"],
    }
    assert await fetch_trips(traveler) == [response.json()]


async def test_omitted_fields_take_their_defaults(traveler):
    trip = await create_trip(traveler)

    assert (trip["city"], trip["incomeCents"], trip["notes"]) == (None, None, None)
    assert trip["source"] == "manual"


async def test_identical_replay_returns_the_trip_unchanged(traveler):
    trip = await create_trip(traveler)

    response = await post_trip(traveler, id=trip["id"])

    assert (response.status_code, response.json()) == (200, trip)


async def test_concurrent_replays_create_one_trip(traveler):
    responses = await asyncio.gather(*(post_trip(traveler, id="same") for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


async def test_create_conflicts_with_a_different_stored_trip(traveler):
    trip = await create_trip(traveler, state="NY")

    response = await post_trip(traveler, id=trip["id"], state="NJ")

    assert (response.status_code, response.json()["code"]) == (409, "trip_conflict")
    assert response.json()["currentTrip"] == trip


async def test_replayed_create_does_not_restore_a_deleted_trip(traveler):
    trip = await create_trip(traveler)
    tombstone = (await delete_trip(traveler, trip)).json()

    response = await post_trip(traveler, id=trip["id"])

    assert (response.status_code, response.json()["currentTrip"]) == (409, tombstone)


async def test_two_travelers_can_use_the_same_trip_id(app, traveler):
    await create_trip(await insert_account(app), id="same", state="CA")

    trip = await create_trip(traveler, id="same", state="NY")

    assert await fetch_trips(traveler) == [trip]


@pytest.mark.parametrize("notes", ["", "null", '"}] \\u0000 \\', "café\n\x01🗽"])
async def test_notes_are_stored_unchanged(traveler, notes):
    await create_trip(traveler, notes=notes)

    [trip] = await fetch_trips(traveler)

    assert trip["notes"] == notes


async def test_create_during_account_deletion_reports_the_deletion(session, traveler):
    await session.execute(delete(User))

    response, _ = await asyncio.gather(post_trip(traveler), commit_when_blocking(session))

    assert get_error(response) == (401, "account_deleted")


async def test_batch_stores_500_trips_with_consecutive_revisions(traveler):
    bodies = [build_trip_body(id=f"trip-{index}") for index in range(500)]

    response = await post_batch(traveler, bodies)

    assert [(trip["id"], trip["revision"]) for trip in response.json()["trips"]] == [
        (f"trip-{index}", index + 1) for index in range(500)
    ]


async def test_batch_stores_new_trips_and_replays_stored_ones(traveler):
    stored_trip = await create_trip(traveler, id="stored")

    response = await post_batch(traveler, [build_trip_body(id="new"), build_trip_body(id="stored")])

    new_trip, replayed_trip = response.json()["trips"]
    assert replayed_trip == stored_trip
    assert await fetch_trips(traveler) == [stored_trip, new_trip]


async def test_batch_with_a_conflict_stores_nothing(traveler):
    stored_trip = await create_trip(traveler, id="stored", state="NY")
    bodies = [build_trip_body(), build_trip_body(id="stored", state="NJ")]

    response = await post_batch(traveler, bodies)

    assert response.status_code == 409
    assert await fetch_trips(traveler) == [stored_trip]


async def test_batch_error_names_the_invalid_trip(traveler):
    response = await post_batch(traveler, [build_trip_body(), build_trip_body(state="PR")])

    assert response.json()["fields"] == {"trips.1.state": "Choose a state."}


async def test_batch_of_501_trips_is_rejected(traveler):
    response = await post_batch(traveler, [build_trip_body() for _ in range(501)])

    assert (response.status_code, list(response.json()["fields"])) == (422, ["trips"])


async def test_batch_with_a_duplicate_id_is_rejected(traveler):
    response = await post_batch(traveler, [build_trip_body(id="same")] * 2)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["trips"])


async def test_empty_batch_succeeds(traveler):
    response = await post_batch(traveler, [])

    assert (response.status_code, response.json()) == (200, {"trips": []})
