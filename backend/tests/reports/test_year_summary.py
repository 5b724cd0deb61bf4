from datetime import datetime

import pytest
import time_machine

from stayline.exports.service import read_year_record
from stayline.reports.year_summary import summarize_year
from tests.contract_fixtures import get_case_name, insert_case_trips, load_contract_fixture

CASES = load_contract_fixture("year_summary_cases.json")


def serialize_state(summary):
    return {
        "dayCount": summary.count.day_count,
        "plannedDayCount": summary.planned_day_count,
        "businessDayCount": summary.day_counts_by_purpose["business"],
        "personalDayCount": summary.day_counts_by_purpose["personal"],
        "mixedDayCount": summary.day_counts_by_purpose["mixed"],
        "incomeCents": summary.income_cents,
    }


def serialize_summary(summary):
    return {
        "states": {state: serialize_state(value) for state, value in summary.states.items()},
        "abroadDayCount": summary.abroad_day_count,
        "plannedDayCount": summary.planned_day_count,
        "unloggedDayCount": summary.unlogged_day_count,
    }


@pytest.mark.parametrize("case", CASES, ids=get_case_name)
async def test_figures_match_the_contract(session, traveler, case):
    await insert_case_trips(session, traveler, case)
    for index, period in enumerate(case["abroadPeriods"]):
        await traveler.client.put(f"/abroad-periods/period-{index}", json=period)

    with time_machine.travel(datetime.fromisoformat(f"{case['today']}T17:00Z")):
        record = await read_year_record(session, owner_id=traveler.user.id, year=case["year"])

    assert serialize_summary(summarize_year(record)) == case["expected"]
