import asyncio

import pytest

from stayline.states import StateCode
from tests.builders import insert_account

DEFAULT_DAYS_BY_STATE = dict.fromkeys(StateCode, 183)


async def put_thresholds(account, days_by_state):
    thresholds = [{"state": state, "days": days} for state, days in days_by_state.items()]
    return await account.client.put("/thresholds", json={"thresholds": thresholds})


def get_days_by_state(response):
    return {threshold["state"]: threshold["days"] for threshold in response.json()["thresholds"]}


async def test_all_51_thresholds_default_to_183(traveler):
    response = await traveler.client.get("/thresholds")

    assert list(get_days_by_state(response).values()) == [183] * 51


async def test_update_changes_only_the_given_states(traveler):
    await put_thresholds(traveler, {"NY": 10, "CA": 1})

    response = await put_thresholds(traveler, {"NY": 366})

    assert get_days_by_state(response) == DEFAULT_DAYS_BY_STATE | {"NY": 366, "CA": 1}


async def test_empty_update_changes_nothing(traveler):
    response = await put_thresholds(traveler, {})

    assert get_days_by_state(response) == DEFAULT_DAYS_BY_STATE


async def test_update_does_not_affect_another_traveler(app, traveler):
    await put_thresholds(await insert_account(app), {"NY": 10})

    response = await traveler.client.get("/thresholds")

    assert get_days_by_state(response) == DEFAULT_DAYS_BY_STATE


async def test_concurrent_updates_in_opposite_orders_succeed(traveler):
    state_orders = [list(StateCode), list(reversed(StateCode))] * 5

    responses = await asyncio.gather(
        *(put_thresholds(traveler, dict.fromkeys(states, 90)) for states in state_orders)
    )

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize("days", [0, 367, 10**30, 10.5, "10", None])
async def test_invalid_threshold_is_rejected(traveler, days):
    response = await put_thresholds(traveler, {"NY": days})

    assert response.status_code == 422
    assert response.json()["fields"] == {
        "thresholds.0.days": "Enter a threshold from 1 to 366 days."
    }
