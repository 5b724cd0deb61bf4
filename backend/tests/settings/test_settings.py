import asyncio

import pytest

from stayline.states import StateCode

DEFAULT_SETTINGS = {
    "trackingOn": False,
    "remindersOn": True,
    "reminderWeekday": 1,
    "warnMarginDays": 30,
    "timeZone": "America/New_York",
    "homeState": None,
    "lastAlertByState": {},
}


async def put_settings(account, **changes):
    return await account.client.put("/settings", json=changes)


async def fetch_settings(account):
    return (await account.client.get("/settings")).json()


async def test_new_account_has_the_default_settings(traveler):
    assert await fetch_settings(traveler) == DEFAULT_SETTINGS


@pytest.mark.parametrize(
    "changes",
    [
        {},
        {"trackingOn": True},
        {"remindersOn": False},
        {"reminderWeekday": 0},
        {"warnMarginDays": 180},
        {"homeState": "FL"},
        {"timeZone": "Pacific/Honolulu"},
        {"timeZone": "America/Indianapolis"},
        {"timeZone": "US/Pacific"},
        {"timeZone": "Asia/Calcutta"},
        {"lastAlertByState": {"2027:NY": "approaching", "2027:NY:detected": "reached"}},
    ],
)
async def test_update_changes_only_the_given_fields(traveler, changes):
    response = await put_settings(traveler, **changes)

    assert response.json() == DEFAULT_SETTINGS | changes
    assert await fetch_settings(traveler) == DEFAULT_SETTINGS | changes


async def test_professional_can_update_settings(professional):
    await put_settings(professional, timeZone="America/Chicago")

    assert (await fetch_settings(professional))["timeZone"] == "America/Chicago"


async def test_null_clears_the_home_state(traveler):
    await put_settings(traveler, homeState="FL")

    response = await put_settings(traveler, homeState=None)

    assert response.json()["homeState"] is None


async def test_concurrent_updates_of_different_fields_are_both_kept(traveler):
    await asyncio.gather(
        put_settings(traveler, homeState="FL"), put_settings(traveler, warnMarginDays=5)
    )

    settings = await fetch_settings(traveler)
    assert (settings["homeState"], settings["warnMarginDays"]) == ("FL", 5)


async def test_alert_merge_keeps_the_higher_level_per_key(traveler):
    await put_settings(traveler, lastAlertByState={"2027:NY": "reached", "2027:CA": "safe"})

    response = await put_settings(
        traveler, lastAlertByState={"2027:NY": "approaching", "2027:CA": "approaching"}
    )

    assert response.json()["lastAlertByState"] == {"2027:NY": "reached", "2027:CA": "approaching"}


async def test_concurrent_alert_merges_lose_no_key(traveler):
    keys = {f"2027:{state}" for state in StateCode}

    await asyncio.gather(
        *(put_settings(traveler, lastAlertByState={key: "reached"}) for key in keys)
    )

    assert (await fetch_settings(traveler))["lastAlertByState"].keys() == keys


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("trackingOn", None),
        ("remindersOn", "yes"),
        ("reminderWeekday", 7),
        ("warnMarginDays", 0),
        ("warnMarginDays", None),
        ("warnMarginDays", 10**30),
        ("timeZone", "Mars/Olympus_Mons"),
        ("timeZone", "America"),
        ("timeZone", "localtime"),
        ("timeZone", "UTC\x00"),
        ("timeZone", None),
        ("homeState", "PR"),
        ("lastAlertByState", None),
        ("lastAlertByState", {"NY": "reached"}),
        ("lastAlertByState", {"2027:PR": "reached"}),
        ("lastAlertByState", {"2027:NY": "urgent"}),
    ],
)
async def test_invalid_setting_is_rejected(traveler, field, value):
    response = await put_settings(traveler, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_margin_error_names_the_allowed_range(traveler):
    response = await put_settings(traveler, warnMarginDays=181)

    assert response.json()["message"] == "Enter a warning margin from 1 to 180 days."
