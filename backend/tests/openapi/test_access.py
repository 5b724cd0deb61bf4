import pytest

from stayline.sharing.models import LinkStatus
from tests.builders import insert_link
from tests.helpers import get_rows_by_table
from tests.openapi.operations import (
    OPENAPI_DOCUMENT,
    OPERATION_IDS,
    OWNER_EMAIL,
    OWNER_ID,
    send_request,
)

CALLER_NAMES = ("signed out", "another traveler", "unlinked professional", "removed professional")
# One status for each of CALLER_NAMES.
EXPECTED_STATUSES = {
    "signUp": (409, 409, 409, 409),
    "logIn": (401, 401, 401, 401),
    "refreshTokens": (401, 401, 401, 401),
    "logOut": (204, 204, 204, 204),
    "requestEmailVerification": (401, 202, 202, 202),
    "confirmEmail": (401, 204, 204, 204),
    "requestPasswordReset": (202, 202, 202, 202),
    "confirmPasswordReset": (400, 400, 400, 400),
    "getAccount": (401, 200, 200, 200),
    "deleteAccount": (401, 204, 204, 204),
    "updateAccount": (401, 409, 409, 409),
    "changePassword": (401, 204, 204, 204),
    "getHealth": (200, 200, 200, 200),
    "listTrips": (401, 200, 403, 403),
    "createTrip": (401, 201, 403, 403),
    "createTripBatch": (401, 200, 403, 403),
    "updateTrip": (401, 404, 403, 403),
    "deleteTrip": (401, 404, 403, 403),
    "getSettings": (401, 200, 200, 200),
    "updateSettings": (401, 200, 200, 200),
    "listThresholds": (401, 200, 403, 403),
    "updateThresholds": (401, 200, 403, 403),
    "listLocationDays": (401, 200, 403, 403),
    "upsertLocationDays": (401, 200, 403, 403),
    "listAbroadPeriods": (401, 200, 403, 403),
    "upsertAbroadPeriod": (401, 200, 403, 403),
    "deleteAbroadPeriod": (401, 204, 403, 403),
    "listInvites": (401, 200, 200, 200),
    "createInvite": (401, 403, 201, 201),
    "acceptInvite": (401, 403, 403, 403),
    "declineInvite": (401, 403, 403, 403),
    "resendInvite": (401, 403, 404, 404),
    "revokeInvite": (401, 403, 404, 404),
    "listLinks": (401, 200, 200, 200),
    "removeLink": (401, 404, 404, 404),
    "listClients": (401, 403, 200, 200),
    "getClient": (401, 403, 404, 404),
    "listClientTrips": (401, 403, 404, 404),
    "exportTripsCsv": (401, 403, 404, 404),
    "exportClientsCsv": (401, 403, 200, 200),
    "exportResidencyReport": (401, 403, 404, 404),
    "getNewTripPage": (200, 200, 200, 200),
    "getInvitePage": (200, 200, 200, 200),
    "getUnsubscribePage": (404, 404, 404, 404),
    "confirmUnsubscribe": (404, 404, 404, 404),
}
OWNER_VALUES = [
    OWNER_ID,
    OWNER_EMAIL,
    "private-name",
    "private-city",
    "private-notes",
    "private-day",
    "private-professional",
    "America/Boise",
    '2025-11-23"',
    '"days":321',
]


@pytest.fixture
async def caller(caller_name, session, client, traveler, professional, owner):
    if caller_name == "removed professional":
        await insert_link(session, professional, owner, status=LinkStatus.REMOVED)
    clients = (client, traveler.client, professional.client, professional.client)
    return clients[CALLER_NAMES.index(caller_name)]


def find_owner_values(text):
    return [value for value in OWNER_VALUES if value in text]


async def get_owner_rows(session):
    rows_by_table = await get_rows_by_table(session)
    # A removed link is also a row of the professional, and is deleted with that account.
    rows_by_table["links"] = {row for row in rows_by_table["links"] if LinkStatus.ACTIVE in row}
    return {row for rows in rows_by_table.values() for row in rows if find_owner_values(row)}


def test_the_openapi_file_lists_the_routes_of_the_app(app):
    assert OPENAPI_DOCUMENT["paths"] == app.openapi()["paths"]


def test_every_operation_has_expected_statuses():
    assert sorted(EXPECTED_STATUSES) == sorted(OPERATION_IDS)


async def test_the_owner_reads_every_value_that_others_must_not(owner):
    responses = [
        await send_request(owner.client, operation_id)
        for operation_id in OPERATION_IDS
        if operation_id.startswith(("get", "list"))
    ]

    assert find_owner_values("".join(response.text for response in responses)) == OWNER_VALUES


@pytest.mark.parametrize("caller_name", CALLER_NAMES)
@pytest.mark.parametrize("operation_id", OPERATION_IDS)
async def test_others_neither_read_nor_change_the_owners_data(
    session, caller, caller_name, operation_id
):
    expected_status = EXPECTED_STATUSES[operation_id][CALLER_NAMES.index(caller_name)]
    expected_rows = await get_owner_rows(session)

    response = await send_request(caller, operation_id)

    assert response.status_code == expected_status
    assert find_owner_values(f"{response.headers} {response.text}") == []
    assert await get_owner_rows(session) == expected_rows


@pytest.mark.parametrize("operation_id", OPERATION_IDS)
async def test_no_response_may_be_cached(owner, linked_professional, operation_id):
    responses = [
        await send_request(account.client, operation_id) for account in (owner, linked_professional)
    ]

    assert {response.headers["Cache-Control"] for response in responses} == {"no-store"}
