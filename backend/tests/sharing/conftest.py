import pytest

from tests.sharing.helpers import create_invite


@pytest.fixture
async def invite(professional, traveler):
    return await create_invite(professional, traveler)
