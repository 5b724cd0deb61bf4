import pytest

from tests.builders import insert_account


def build_location_day(**overrides):
    return {"id": "day", "date": "2025-03-03", "state": "NY", "confirmed": False} | overrides


async def post_location_days(account, location_days):
    return await account.client.post("/location-days", json={"locationDays": location_days})


async def fetch_location_days(account):
    return (await account.client.get("/location-days")).json()["locationDays"]


async def test_one_date_can_have_two_states(traveler):
    location_days = [build_location_day(id="a", state="NJ"), build_location_day(id="b", state="NY")]

    response = await post_location_days(traveler, location_days)

    assert (response.status_code, response.json()) == (200, {"locationDays": location_days})
    assert await fetch_location_days(traveler) == location_days


async def test_upsert_matches_on_date_and_state_and_keeps_the_first_id(traveler):
    await post_location_days(traveler, [build_location_day(id="first")])

    await post_location_days(traveler, [build_location_day(id="second", confirmed=True)])

    assert await fetch_location_days(traveler) == [build_location_day(id="first", confirmed=True)]


async def test_confirmed_never_returns_to_false(traveler):
    await post_location_days(traveler, [build_location_day(confirmed=True)])

    response = await post_location_days(traveler, [build_location_day(confirmed=False)])

    assert response.json()["locationDays"] == [build_location_day(confirmed=True)]


async def test_duplicates_in_one_request_are_merged(traveler):
    duplicates = [build_location_day(confirmed=confirmed) for confirmed in (False, True, False)]

    await post_location_days(traveler, duplicates)

    assert await fetch_location_days(traveler) == [build_location_day(confirmed=True)]


async def test_list_omits_the_days_of_another_traveler(app, traveler):
    await post_location_days(await insert_account(app), [build_location_day()])

    assert await fetch_location_days(traveler) == []


@pytest.mark.parametrize(("day_count", "expected_status"), [(0, 200), (500, 200), (501, 422)])
async def test_request_holds_up_to_500_days(traveler, day_count, expected_status):
    response = await post_location_days(traveler, [build_location_day()] * day_count)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("field", "value"),
    [("latitude", 40.7), ("date", "9999-12-31"), ("state", "PR"), ("id", "\x00"), ("confirmed", 1)],
)
async def test_invalid_or_unknown_field_is_rejected(traveler, field, value):
    response = await post_location_days(traveler, [build_location_day(**{field: value})])

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [f"locationDays.0.{field}"]
