"""A well-formed request for each operation, aimed at one traveler's records where it names any."""

import json
from dataclasses import dataclass, field
from urllib.parse import quote, urlencode

import schemathesis

from tests.auth.helpers import NEW_PASSWORD, UNKNOWN_EMAIL, WRONG_CODE
from tests.builders import PASSWORD
from tests.contract_fixtures import load_contract_fixture
from tests.helpers import JSON_HEADERS
from tests.trips.helpers import build_trip_body

OPENAPI_DOCUMENT = load_contract_fixture("openapi.json")
SCHEMA = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
OPERATION_IDS = [
    operation["operationId"]
    for path_item in OPENAPI_DOCUMENT["paths"].values()
    for operation in path_item.values()
]

OWNER_ID = "00000000-0000-4000-8000-000000000001"
LINK_ID = "00000000-0000-4000-8000-000000000002"
INVITE_ID = "00000000-0000-4000-8000-000000000003"
OWNER_EMAIL = "private-owner@example.com"
INVITE_CODE = "K7QM4XDP"
RECORD_ID = "record"

TRIP = build_trip_body(id="new", city="Albany", incomeCents=100, notes="Audit", source="manual")
LOCATION_DAY = {"id": RECORD_ID, "date": "2025-03-03", "state": "WY", "confirmed": True}
WRONG_LOGIN = {"email": OWNER_EMAIL, "password": NEW_PASSWORD}
SETTINGS = {
    "trackingOn": True,
    "remindersOn": False,
    "reminderWeekday": 3,
    "warnMarginDays": 5,
    "timeZone": "UTC",
    "homeState": "FL",
    "lastAlertByState": {"2025:NY": "reached"},
}


@dataclass(frozen=True)
class SampleRequest:
    path_parameters: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None


# An operation that is not listed takes no input.
SAMPLE_REQUESTS = {
    "signUp": SampleRequest(
        body=WRONG_LOGIN | {"displayName": "Sam", "role": "traveler", "timeZone": "UTC"}
    ),
    "logIn": SampleRequest(body=WRONG_LOGIN),
    "refreshTokens": SampleRequest(body={"refreshToken": "unknown", "idempotencyKey": "key"}),
    "logOut": SampleRequest(body={"refreshToken": "unknown"}),
    "confirmEmail": SampleRequest(body={"code": WRONG_CODE}),
    "requestPasswordReset": SampleRequest(body={"email": UNKNOWN_EMAIL}),
    "confirmPasswordReset": SampleRequest(body=WRONG_LOGIN | {"code": WRONG_CODE}),
    "updateAccount": SampleRequest(
        body={"displayName": "Sam", "role": "traveler", "email": OWNER_EMAIL}
    ),
    "changePassword": SampleRequest(
        body={"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
    ),
    "listTrips": SampleRequest(query={"since": 0, "limit": 500}),
    "createTrip": SampleRequest(body=TRIP),
    "createTripBatch": SampleRequest(body={"trips": [TRIP]}),
    "updateTrip": SampleRequest(
        {"id": RECORD_ID}, body=TRIP | {"id": RECORD_ID, "baseRevision": 1}
    ),
    "deleteTrip": SampleRequest({"id": RECORD_ID}, query={"baseRevision": 1}),
    "updateSettings": SampleRequest(body=SETTINGS),
    "updateThresholds": SampleRequest(body={"thresholds": [{"state": "WY", "days": 10}]}),
    "upsertLocationDays": SampleRequest(body={"locationDays": [LOCATION_DAY]}),
    "upsertAbroadPeriod": SampleRequest(
        {"id": RECORD_ID}, body={"startDate": "2025-03-03", "endDate": "2025-03-07"}
    ),
    "deleteAbroadPeriod": SampleRequest({"id": RECORD_ID}),
    "createInvite": SampleRequest(body={"email": UNKNOWN_EMAIL}),
    "acceptInvite": SampleRequest(body={"code": INVITE_CODE}),
    "declineInvite": SampleRequest(body={"code": INVITE_CODE}),
    "resendInvite": SampleRequest({"invite_id": INVITE_ID}),
    "revokeInvite": SampleRequest({"invite_id": INVITE_ID}),
    "removeLink": SampleRequest({"link_id": LINK_ID}),
    "listClients": SampleRequest(query={"year": 2025}),
    "getClient": SampleRequest({"client_id": OWNER_ID}),
    "listClientTrips": SampleRequest({"client_id": OWNER_ID}),
    "exportTripsCsv": SampleRequest({"year": 2025}, query={"clientId": OWNER_ID}),
    "exportClientsCsv": SampleRequest({"year": 2025}),
    "exportResidencyReport": SampleRequest({"year": 2025}, query={"clientId": OWNER_ID}),
    "getInvitePage": SampleRequest({"code": INVITE_CODE}),
    "getUnsubscribePage": SampleRequest({"token": OWNER_ID}),
    "confirmUnsubscribe": SampleRequest({"token": OWNER_ID}),
}


def get_sample_request(operation_id):
    return SAMPLE_REQUESTS.get(operation_id, SampleRequest())


async def send_request(client, operation_id, request=None):
    """Send request, or the operation's sample. httpx's own encoders refuse a lone surrogate."""
    request = request or get_sample_request(operation_id)
    operation = SCHEMA.find_operation_by_id(operation_id)
    segments = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request.path_parameters.items()
    }
    return await client.request(
        operation.method,
        f"{operation.path.format_map(segments)}?{urlencode(request.query, errors='surrogatepass')}",
        content=None if request.body is None else json.dumps(request.body),
        headers=JSON_HEADERS,
    )
