from datetime import UTC, datetime

import pytest
import time_machine
from sqlalchemy import Engine, event

from tests.builders import insert_link, insert_thresholds, insert_trip, update_settings


async def list_clients(professional):
    response = await professional.client.get("/clients?year=2025")
    return response.json()["clients"]


async def count_list_queries(professional):
    statements = []

    def record_statement(statement, **_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement, named=True)
    try:
        await list_clients(professional)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


async def insert_five_day_trips(session, traveler, **threshold_days_by_state):
    await insert_thresholds(session, traveler, **threshold_days_by_state)
    for state in threshold_days_by_state:
        await insert_trip(session, traveler, "2025-03-03", "2025-03-07", state=state)


async def test_a_client_with_no_trips_has_zero_counts(session, professional, traveler):
    link = await insert_link(session, professional, traveler)

    assert await list_clients(professional) == [
        {
            "id": str(traveler.user.id),
            "linkId": str(link.id),
            "displayName": "Sam Rivera",
            "email": traveler.user.email,
            "homeState": None,
            "homeStateDayCount": 0,
            "tripCount": 0,
            "approachingCount": 0,
            "reachedCount": 0,
        }
    ]


async def test_states_are_counted_by_status(session, professional, insert_client):
    await insert_five_day_trips(session, await insert_client(), NY=5, NJ=10, CT=20, FL=183)

    [summary] = await list_clients(professional)

    assert (summary["reachedCount"], summary["approachingCount"]) == (1, 2)


async def test_the_trip_count_covers_trips_that_touch_the_year(
    session, professional, insert_client
):
    traveler = await insert_client()
    await update_settings(session, traveler, home_state="FL")
    await insert_trip(session, traveler, "2024-12-30", "2025-01-01", state="FL")
    await insert_trip(session, traveler, "2025-06-01", "2025-06-02")
    await insert_trip(session, traveler, "2025-07-01", "2025-07-02", deleted=True)
    await insert_trip(session, traveler, "2026-01-01", "2026-01-02")

    [summary] = await list_clients(professional)

    assert summary["tripCount"] == 2


async def test_the_home_state_is_named_and_not_urgent(session, professional, insert_client):
    traveler = await insert_client()
    await update_settings(session, traveler, home_state="FL")
    await insert_five_day_trips(session, traveler, FL=5, NY=183)

    [summary] = await list_clients(professional)

    assert (summary["homeState"], summary["homeStateDayCount"]) == ("FL", 5)
    assert (summary["reachedCount"], summary["approachingCount"]) == (0, 0)


async def test_clients_are_ordered_by_urgency_then_by_name(session, professional, insert_client):
    await insert_client(display_name="Blake")
    await insert_client(display_name="avery")
    await insert_five_day_trips(session, await insert_client(display_name="Casey"), NY=10)
    await insert_five_day_trips(session, await insert_client(display_name="Drew"), NY=10, NJ=10)
    await insert_five_day_trips(session, await insert_client(display_name="Emery"), NY=5)

    names = [summary["displayName"] for summary in await list_clients(professional)]

    assert names == ["Emery", "Drew", "Casey", "avery", "Blake"]


async def test_the_default_year_is_current_in_the_time_zone_of_the_professional(
    session, professional, insert_client
):
    await insert_trip(session, await insert_client(), "2020-03-03", "2020-03-07")
    await update_settings(session, professional, time_zone="Pacific/Honolulu")

    with time_machine.travel(datetime(2021, 1, 1, 8, tzinfo=UTC)):
        response = await professional.client.get("/clients")

    assert response.json()["clients"][0]["tripCount"] == 1


async def test_the_query_count_does_not_grow_with_the_client_count(
    session, professional, insert_client
):
    await insert_trip(session, await insert_client())
    single_client_query_count = await count_list_queries(professional)

    for _ in range(10):
        await insert_trip(session, await insert_client())

    assert await count_list_queries(professional) == single_client_query_count > 0


@pytest.mark.parametrize("year", ["1969", "10000", "next"])
async def test_an_invalid_year_is_refused(professional, year):
    response = await professional.client.get("/clients", params={"year": year})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["year"])
