import pytest

from tests.helpers import get_error
from tests.openapi.operations import send_request

QUEUED_OPERATION_IDS = [
    "createTrip",
    "createTripBatch",
    "updateTrip",
    "deleteTrip",
    "updateSettings",
    "updateThresholds",
    "upsertLocationDays",
    "upsertAbroadPeriod",
    "deleteAbroadPeriod",
]


def fail_commit(connection):
    connection.rollback()
    raise ConnectionResetError


@pytest.mark.parametrize("operation_id", QUEUED_OPERATION_IDS)
async def test_a_write_is_not_acknowledged_if_its_commit_fails(
    app, owner, monkeypatch, operation_id
):
    monkeypatch.setattr(app.state.engine.dialect, "do_commit", fail_commit)

    response = await send_request(owner.client, operation_id)

    assert get_error(response) == (503, "service_unavailable")
