import asyncio

import pytest

from tests.builders import insert_account
from tests.trips.helpers import build_trip_body, create_trip, delete_trip, fetch_trips, put_trip


async def test_update_replaces_the_fields_and_takes_the_next_revision(traveler):
    trip = await create_trip(traveler, state="NY", city="Albany")

    edited_trip = (await put_trip(traveler, trip, state="NJ")).json()

    assert (edited_trip["state"], edited_trip["city"], edited_trip["revision"]) == ("NJ", None, 2)
    assert await fetch_trips(traveler) == [edited_trip]


async def test_update_changes_updated_at_but_not_created_at(traveler):
    trip = await create_trip(traveler)

    edited_trip = (await put_trip(traveler, trip, state="NJ")).json()

    assert edited_trip["createdAt"] == trip["createdAt"]
    assert edited_trip["updatedAt"] != trip["updatedAt"]


async def test_update_without_a_source_keeps_the_stored_source(traveler):
    trip = await create_trip(traveler, source="location")

    response = await put_trip(traveler, trip, state="NJ")

    assert response.json()["source"] == "location"


async def test_update_needs_no_id_in_the_body(traveler):
    trip = await create_trip(traveler)
    body = build_trip_body(state="NJ", baseRevision=trip["revision"])
    del body["id"]

    response = await traveler.client.put(f"/trips/{trip['id']}", json=body)

    assert (response.status_code, response.json()["id"]) == (200, trip["id"])


async def test_update_rejects_a_body_id_that_differs_from_the_path(traveler):
    trip = await create_trip(traveler)

    response = await put_trip(traveler, trip, id="another")

    assert (response.status_code, list(response.json()["fields"])) == (422, ["id"])


@pytest.mark.parametrize("send_change", [put_trip, delete_trip])
async def test_replayed_change_returns_the_first_result(traveler, send_change):
    trip = await create_trip(traveler, state="CA")
    first_response = await send_change(traveler, trip)

    response = await send_change(traveler, trip)

    assert (response.status_code, response.json()) == (200, first_response.json())


@pytest.mark.parametrize("send_change", [put_trip, delete_trip])
async def test_change_with_a_stale_revision_conflicts(traveler, send_change):
    trip = await create_trip(traveler)
    current_trip = (await put_trip(traveler, trip, state="NJ")).json()

    response = await send_change(traveler, trip)

    assert (response.status_code, response.json()["currentTrip"]) == (409, current_trip)
    assert await fetch_trips(traveler) == [current_trip]


@pytest.mark.parametrize("send_change", [put_trip, delete_trip])
async def test_unknown_trip_is_not_found(traveler, send_change):
    response = await send_change(traveler, {"id": "unknown", "revision": 1})

    assert (response.status_code, response.json()["code"]) == (404, "trip_not_found")


@pytest.mark.parametrize("send_change", [put_trip, delete_trip])
async def test_trip_of_another_traveler_is_not_found(app, traveler, send_change):
    trip = await create_trip(traveler, state="CA")

    response = await send_change(await insert_account(app), trip)

    assert response.status_code == 404
    assert await fetch_trips(traveler) == [trip]


async def test_only_one_concurrent_edit_of_a_revision_succeeds(traveler):
    trip = await create_trip(traveler)

    responses = await asyncio.gather(
        *(put_trip(traveler, trip, state=state) for state in ("NJ", "CT", "PA"))
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


async def test_delete_leaves_a_tombstone(traveler):
    trip = await create_trip(traveler)

    tombstone = (await delete_trip(traveler, trip)).json()

    assert (tombstone["deleted"], tombstone["revision"]) == (True, 2)
    assert await fetch_trips(traveler) == [tombstone]


async def test_delete_without_a_base_revision_is_unconditional(traveler):
    trip = await create_trip(traveler)
    await put_trip(traveler, trip, state="NJ")

    response = await traveler.client.delete(f"/trips/{trip['id']}")

    assert (response.status_code, response.json()["deleted"]) == (200, True)


async def test_update_with_the_tombstone_revision_restores_the_trip(traveler):
    tombstone = (await delete_trip(traveler, await create_trip(traveler))).json()

    response = await put_trip(traveler, tombstone)

    assert (response.status_code, response.json()["deleted"]) == (200, False)


async def test_update_based_on_a_revision_before_the_delete_conflicts(traveler):
    trip = await create_trip(traveler)
    await delete_trip(traveler, trip)

    response = await put_trip(traveler, trip)

    assert (response.status_code, response.json()["currentTrip"]["deleted"]) == (409, True)
