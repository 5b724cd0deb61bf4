from uuid import uuid4

import pytest

from tests.builders import insert_link
from tests.helpers import get_error

CLIENT_PATHS = [
    "/clients/{client_id}",
    "/clients/{client_id}/trips",
    "/export/2025.csv?clientId={client_id}",
    "/export/2025.pdf?clientId={client_id}",
]
LIST_PATHS = ["/clients", "/export/clients/2025.csv"]


@pytest.mark.parametrize("path", CLIENT_PATHS)
async def test_removing_a_link_ends_access_at_once(session, professional, traveler, path):
    link = await insert_link(session, professional, traveler)
    url = path.format(client_id=traveler.user.id)
    linked_response = await professional.client.get(url)

    await traveler.client.delete(f"/links/{link.id}")

    assert linked_response.status_code == 200
    assert get_error(await professional.client.get(url)) == (404, "client_not_found")


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_a_removed_client_is_not_listed(session, professional, traveler, path):
    link = await insert_link(session, professional, traveler)
    linked_response = await professional.client.get(path)

    await traveler.client.delete(f"/links/{link.id}")

    assert traveler.user.email in linked_response.text
    assert traveler.user.email not in (await professional.client.get(path)).text


@pytest.mark.parametrize("path", CLIENT_PATHS)
async def test_an_unknown_client_is_not_found(professional, insert_client, path):
    await insert_client()

    response = await professional.client.get(path.format(client_id=uuid4()))

    assert get_error(response) == (404, "client_not_found")


@pytest.mark.parametrize("path", ["/export/2025.csv", "/export/2025.pdf"])
async def test_a_professional_has_no_export_of_their_own(professional, path):
    assert get_error(await professional.client.get(path)) == (403, "wrong_role")
