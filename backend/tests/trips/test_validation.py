import json
from datetime import datetime

import pytest
import time_machine

from tests.helpers import JSON_HEADERS
from tests.trips.helpers import build_trip_body, post_trip

DATE_MESSAGE = "Choose a valid date."
INCOME_MESSAGE = "Enter an amount from $0 to $100,000,000."
CHARACTER_MESSAGE = "This contains a character that can't be saved."


@pytest.mark.parametrize(
    "fields",
    [
        {"startDate": "2024-01-01", "endDate": "2024-12-31"},
        {"startDate": "1970-01-01", "endDate": "1970-01-01"},
        {"incomeCents": 0},
        {"incomeCents": 10_000_000_000},
        {"notes": "🗽" * 500},
        {"city": "é" * 100},
        {"city": None, "incomeCents": None, "notes": None},
        {"state": "DC"},
    ],
)
async def test_boundary_value_is_stored_exactly(traveler, fields):
    response = await post_trip(traveler, **fields)

    assert response.status_code == 201
    assert {name: response.json()[name] for name in fields} == fields


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("state", "PR", "Choose a state."),
        ("state", None, "Choose a state."),
        ("state", "\ud800", "Choose a state."),
        ("purpose", "leisure", "Choose Business, Personal or Mixed."),
        ("endDate", "2025-03-02", "The end date must be on or after the start date."),
        ("endDate", "2026-03-04", "A trip can last up to 366 days. Split it in two."),
        ("endDate", "9999-12-31", "Choose a date no more than one year from today."),
        ("startDate", "1969-12-31", "Choose a date in 1970 or later."),
        ("startDate", "0000-01-01", DATE_MESSAGE),
        ("startDate", "2025-02-29", DATE_MESSAGE),
        ("startDate", "2025-03-03T00:00:00Z", DATE_MESSAGE),
        ("startDate", "20250303", DATE_MESSAGE),
        ("startDate", 1740960000, DATE_MESSAGE),
        ("incomeCents", -1, INCOME_MESSAGE),
        ("incomeCents", 10_000_000_001, INCOME_MESSAGE),
        ("incomeCents", 10**30, INCOME_MESSAGE),
        ("incomeCents", 12.5, INCOME_MESSAGE),
        ("incomeCents", "12", INCOME_MESSAGE),
        ("incomeCents", True, INCOME_MESSAGE),
        pytest.param("notes", "🗽" * 501, "Use 500 characters or fewer.", id="long-notes"),
        pytest.param("city", "a" * 101, "Use 100 characters or fewer.", id="long-city"),
        ("notes", "a\x00b", CHARACTER_MESSAGE),
        ("city", "a\ud800b", CHARACTER_MESSAGE),
    ],
)
async def test_invalid_field_gets_its_message(traveler, field, value, expected_message):
    # httpx's json= cannot encode a lone surrogate.
    content = json.dumps(build_trip_body(startDate="2025-03-03") | {field: value})

    response = await traveler.client.post("/trips", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_message})


async def test_state_dates_and_purpose_are_required(traveler):
    response = await traveler.client.post("/trips", json={"id": "trip"})

    assert response.json()["fields"].keys() == {"state", "startDate", "endDate", "purpose"}


@pytest.mark.parametrize(
    ("utc_date", "trip_date", "expected_status"),
    [
        ("2024-06-10", "2025-06-11", 201),
        ("2024-06-10", "2025-06-12", 422),
        ("2024-02-28", "2025-03-01", 201),
        ("2024-02-29", "2025-03-01", 201),
        ("2024-02-29", "2025-03-02", 422),
        ("2023-02-28", "2024-03-01", 201),
        ("2023-12-31", "2025-01-01", 201),
    ],
)
async def test_latest_date_is_one_year_after_tomorrow(
    traveler, utc_date, trip_date, expected_status
):
    with time_machine.travel(datetime.fromisoformat(f"{utc_date}T12:00:00Z")):
        response = await post_trip(traveler, startDate=trip_date, endDate=trip_date)

    assert response.status_code == expected_status


@pytest.mark.parametrize("trip_id", ["", "a/b", "a\x00", "a\n", "a" * 65, 7])
async def test_malformed_id_is_rejected(traveler, trip_id):
    response = await post_trip(traveler, id=trip_id)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["id"])


@pytest.mark.parametrize(
    ("method", "url", "field"),
    [
        ("GET", f"/trips?since={10**30}", "since"),
        ("GET", "/trips?since=-1", "since"),
        ("GET", "/trips?limit=0", "limit"),
        ("GET", "/trips?limit=501", "limit"),
        ("DELETE", f"/trips/trip?baseRevision={10**30}", "baseRevision"),
        ("DELETE", "/trips/a%00b", "id"),
    ],
)
async def test_invalid_parameter_is_rejected(traveler, method, url, field):
    response = await traveler.client.request(method, url)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_cursor_larger_than_32_bits_is_accepted(traveler):
    response = await traveler.client.get("/trips", params={"since": 2**40})

    assert (response.status_code, response.json()["cursor"]) == (200, 2**40)
