import pytest

from stayline.accounts.models import Role
from tests.builders import insert_account, insert_link
from tests.helpers import get_error
from tests.sharing.helpers import list_links


@pytest.fixture
async def link(session, professional, traveler):
    return await insert_link(session, professional, traveler)


@pytest.mark.parametrize("role", Role)
async def test_either_side_removes_a_link(professional, traveler, link, role):
    account = professional if role is Role.PROFESSIONAL else traveler

    response = await account.client.delete(f"/links/{link.id}")

    assert response.status_code == 204
    assert await list_links(professional) == await list_links(traveler) == []


async def test_removing_is_idempotent(traveler, link):
    await traveler.client.delete(f"/links/{link.id}")

    response = await traveler.client.delete(f"/links/{link.id}")

    assert response.status_code == 204


async def test_another_user_does_not_list_the_link(app, link):
    assert await list_links(await insert_account(app)) == []


async def test_another_user_cannot_remove_the_link(app, traveler, link):
    other_traveler = await insert_account(app)

    response = await other_traveler.client.delete(f"/links/{link.id}")

    assert get_error(response) == (404, "link_not_found")
    assert len(await list_links(traveler)) == 1
