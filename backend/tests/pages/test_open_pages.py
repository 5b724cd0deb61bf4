import pytest


@pytest.mark.parametrize(
    ("path", "deep_link"),
    [("/open/trip/new", "app://trip/new"), ("/open/invite/k7qm4xdp", "app://invite/K7QM4XDP")],
)
async def test_opens_the_app_and_offers_a_button(client, path, deep_link):
    response = await client.get(path)

    assert f'content="0; url={deep_link}"' in response.text
    assert f'href="{deep_link}"' in response.text


@pytest.mark.parametrize("code", ["K7QM", "K7QM4XDPX", '"><b>K7Q'])
async def test_explains_a_malformed_invite_code(client, code):
    response = await client.get(f"/open/invite/{code}")

    assert response.status_code == 404
    assert "Go back to the email" in response.text


async def test_loads_no_external_resource(client):
    response = await client.get("/open/trip/new")

    assert "default-src 'none'" in response.headers["Content-Security-Policy"]
    assert "https://" not in response.text
