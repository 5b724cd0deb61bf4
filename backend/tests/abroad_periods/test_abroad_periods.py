import pytest

from tests.builders import insert_account

PERIOD_PATH = "/abroad-periods/lisbon"
PERIOD = {"id": "lisbon", "startDate": "2025-07-07", "endDate": "2025-07-14"}


async def put_period(account, end_date=PERIOD["endDate"]):
    body = {"startDate": PERIOD["startDate"], "endDate": end_date}
    return await account.client.put(PERIOD_PATH, json=body)


async def fetch_periods(account):
    return (await account.client.get("/abroad-periods")).json()["abroadPeriods"]


async def test_put_creates_a_period(traveler):
    response = await put_period(traveler)

    assert (response.status_code, response.json()) == (200, PERIOD)
    assert await fetch_periods(traveler) == [PERIOD]


async def test_put_replaces_the_period_with_the_same_id(traveler):
    await put_period(traveler)

    await put_period(traveler, end_date="2025-07-20")

    assert await fetch_periods(traveler) == [PERIOD | {"endDate": "2025-07-20"}]


async def test_delete_removes_the_period(traveler):
    await put_period(traveler)

    response = await traveler.client.delete(PERIOD_PATH)

    assert response.status_code == 204
    assert await fetch_periods(traveler) == []


async def test_delete_of_a_missing_period_succeeds(traveler):
    response = await traveler.client.delete(PERIOD_PATH)

    assert response.status_code == 204


async def test_another_traveler_cannot_read_the_period(app, traveler):
    await put_period(traveler)

    assert await fetch_periods(await insert_account(app)) == []


async def test_another_traveler_cannot_change_the_period(app, traveler):
    await put_period(traveler)
    other_traveler = await insert_account(app)

    await put_period(other_traveler, end_date="2025-07-20")
    await other_traveler.client.delete(PERIOD_PATH)

    assert await fetch_periods(traveler) == [PERIOD]


@pytest.mark.parametrize("end_date", ["2025-07-06", "2026-07-08", "9999-12-31", "07/14/2025"])
async def test_period_follows_the_trip_date_rules(traveler, end_date):
    response = await put_period(traveler, end_date=end_date)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["endDate"])
