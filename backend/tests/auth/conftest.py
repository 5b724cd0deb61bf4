import pytest

from tests.auth.helpers import sign_up


@pytest.fixture
async def tokens(client):
    """The tokens of a new account with an unconfirmed address, to which client is signed in."""
    return await sign_up(client)
