import pytest
from sqlalchemy import text

from tests.builders import update_settings
from tests.trips.helpers import post_trip


@pytest.fixture
async def reject_trip_rows(session):
    await session.execute(text("ALTER TABLE trips ADD CONSTRAINT reject_rows CHECK (false)"))
    await session.commit()
    yield
    await session.execute(text("ALTER TABLE trips DROP CONSTRAINT reject_rows"))
    await session.commit()


@pytest.mark.usefixtures("reject_trip_rows")
async def test_a_database_error_is_logged_without_the_row(server):
    await post_trip(server, notes="private-notes")

    await server.stop()

    assert "CheckViolationError" in server.log
    assert "private-notes" not in server.log


async def test_an_unhandled_error_is_logged_without_the_value(server, session, traveler):
    await update_settings(session, traveler, last_alert_by_state={"2025:NY": "private-value"})
    await server.client.get("/settings")

    await server.stop()

    assert "ValidationError" in server.log
    assert "private-value" not in server.log
