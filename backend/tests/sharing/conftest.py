import pytest

from tests.sharing.actions import create_invite


@pytest.fixture
async def invite(professional, traveler):
    return await create_invite(professional, traveler)
