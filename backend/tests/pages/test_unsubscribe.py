import pytest

from stayline.reminders.unsubscribe import build_unsubscribe_url
from tests.builders import insert_account


@pytest.fixture
def unsubscribe_url(config, traveler):
    return build_unsubscribe_url(config, traveler.user)


async def has_reminders_on(account):
    return (await account.client.get("/settings")).json()["remindersOn"]


async def test_get_shows_a_form_and_changes_nothing(client, traveler, unsubscribe_url):
    response = await client.get(unsubscribe_url)

    assert '<form method="post">' in response.text
    assert await has_reminders_on(traveler)


async def test_post_turns_off_only_that_users_reminders(app, client, traveler, unsubscribe_url):
    other_traveler = await insert_account(app)

    response = await client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert "Reminders are off" in response.text
    assert not await has_reminders_on(traveler)
    assert await has_reminders_on(other_traveler)


async def test_post_succeeds_for_a_deleted_account(client, traveler, unsubscribe_url):
    await traveler.client.delete("/account")

    response = await client.post(unsubscribe_url)

    assert response.status_code == 200


async def test_a_link_sent_to_a_former_address_changes_nothing(app, client, config):
    traveler = await insert_account(app, email_verified_at=None)
    unsubscribe_url = build_unsubscribe_url(config, traveler.user)
    await traveler.client.patch("/account", json={"email": "corrected@example.com"})

    await client.post(unsubscribe_url)

    assert await has_reminders_on(traveler)


@pytest.mark.parametrize("method", ["GET", "POST"])
async def test_rejects_a_truncated_token(client, traveler, unsubscribe_url, method):
    response = await client.request(method, unsubscribe_url[:-4])

    assert response.status_code == 404
    assert await has_reminders_on(traveler)


async def test_the_token_is_not_an_access_token(client, unsubscribe_url):
    token = unsubscribe_url.rpartition("/")[2]

    response = await client.get("/links", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_an_access_token_does_not_unsubscribe(client, traveler):
    access_token = traveler.client.headers["Authorization"].removeprefix("Bearer ")

    response = await client.post(f"/unsubscribe/{access_token}")

    assert response.status_code == 404
