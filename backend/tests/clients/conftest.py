import pytest

from tests.builders import insert_account, insert_link


@pytest.fixture
def insert_client(app, session, professional):
    """A function that returns a new traveler who is linked to the professional."""

    async def insert_client(**overrides):
        traveler = await insert_account(app, **overrides)
        await insert_link(session, professional, traveler)
        return traveler

    return insert_client
