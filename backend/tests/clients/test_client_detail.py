from tests.builders import insert_thresholds, insert_trip, update_settings


async def get_detail(professional, traveler):
    response = await professional.client.get(f"/clients/{traveler.user.id}")
    return response.json()


async def test_the_detail_has_the_settings_of_the_client(session, professional, insert_client):
    traveler = await insert_client()
    await update_settings(
        session, traveler, home_state="FL", time_zone="America/Denver", warn_margin_days=7
    )

    detail = await get_detail(professional, traveler)

    assert detail["homeState"] == "FL"
    assert (detail["timeZone"], detail["warnMarginDays"]) == ("America/Denver", 7)


async def test_the_detail_has_changed_and_default_thresholds(session, professional, insert_client):
    traveler = await insert_client()
    await insert_thresholds(session, traveler, NY=10)

    detail = await get_detail(professional, traveler)

    assert {"state": "NY", "days": 10} in detail["thresholds"]
    assert {"state": "CA", "days": 183} in detail["thresholds"]


async def test_the_detail_has_the_abroad_periods_of_the_client(professional, insert_client):
    traveler = await insert_client()
    dates = {"startDate": "2025-05-01", "endDate": "2025-05-09"}
    await traveler.client.put("/abroad-periods/lisbon", json=dates)

    detail = await get_detail(professional, traveler)

    assert detail["abroadPeriods"] == [{"id": "lisbon", **dates}]


async def test_trips_are_listed_newest_first(session, professional, insert_client):
    traveler = await insert_client()
    await insert_trip(session, traveler, "2023-03-03", "2023-03-07", id="older")
    await insert_trip(session, traveler, "2025-03-03", "2025-03-07", id="recent")

    response = await professional.client.get(f"/clients/{traveler.user.id}/trips")

    assert [trip["id"] for trip in response.json()["trips"]] == ["recent", "older"]


async def test_trips_leave_out_tombstones_and_other_clients(session, professional, insert_client):
    traveler = await insert_client()
    await insert_trip(session, traveler, deleted=True)
    await insert_trip(session, await insert_client())

    response = await professional.client.get(f"/clients/{traveler.user.id}/trips")

    assert response.json() == {"trips": []}
