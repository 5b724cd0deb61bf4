import pytest

from stayline.day_counts import count_days_by_state
from stayline.residency import StateDayCount
from tests.builders import insert_account, insert_thresholds, insert_trip, update_settings
from tests.contract_fixtures import get_case_name, insert_case_trips, load_contract_fixture


async def count_owner_days(session, owner, year=2025):
    counts_by_owner = await count_days_by_state(session, owner_ids=[owner.user.id], year=year)
    return counts_by_owner[owner.user.id]


@pytest.mark.parametrize("case", load_contract_fixture("day_count_cases.json"), ids=get_case_name)
async def test_counts_match_the_contract(session, traveler, case):
    await insert_case_trips(session, traveler, case)

    counts = await count_owner_days(session, traveler, case["year"])

    assert {count.state: count.day_count for count in counts} == case["expectedDays"]


async def test_separate_trips_in_one_state_add_up(session, traveler):
    await insert_trip(session, traveler, "2025-03-03", "2025-03-07")
    await insert_trip(session, traveler, "2025-06-01", "2025-06-02")

    counts = await count_owner_days(session, traveler)

    assert counts == [
        StateDayCount("NY", day_count=7, trip_count=2, threshold_days=183, status="safe")
    ]


async def test_a_deleted_trip_does_not_count(session, traveler):
    await insert_trip(session, traveler, deleted=True)

    assert await count_owner_days(session, traveler) == []


async def test_states_are_ordered_by_days_then_by_code(session, traveler):
    await insert_trip(session, traveler, "2025-01-01", "2025-01-02", state="TX")
    await insert_trip(session, traveler, "2025-02-01", "2025-02-02", state="CA")
    await insert_trip(session, traveler, "2025-03-01", "2025-03-03", state="WY")

    counts = await count_owner_days(session, traveler)

    assert [count.state for count in counts] == ["WY", "CA", "TX"]


@pytest.mark.parametrize(
    ("threshold_days", "expected_status"),
    [(5, "reached"), (6, "approaching"), (7, "approaching"), (8, "safe")],
)
async def test_status_follows_the_threshold_and_margin(
    session, traveler, threshold_days, expected_status
):
    await insert_trip(session, traveler, "2025-03-03", "2025-03-07", state="NY")
    await insert_thresholds(session, traveler, NY=threshold_days)
    await update_settings(session, traveler, warn_margin_days=2)

    [count] = await count_owner_days(session, traveler)

    assert (count.threshold_days, count.status) == (threshold_days, expected_status)


async def test_each_owner_has_their_own_days_and_thresholds(app, session, traveler):
    other_traveler = await insert_account(app)
    await insert_trip(session, traveler, "2025-03-03", "2025-03-07", state="NY")
    await insert_trip(session, other_traveler, "2025-03-07", "2025-03-08", state="NY")
    await insert_thresholds(session, other_traveler, NY=2)

    counts_by_owner = await count_days_by_state(
        session, owner_ids=[traveler.user.id, other_traveler.user.id], year=2025
    )

    assert counts_by_owner == {
        traveler.user.id: [StateDayCount("NY", 5, 1, 183, "safe")],
        other_traveler.user.id: [StateDayCount("NY", 2, 1, 2, "reached")],
    }
