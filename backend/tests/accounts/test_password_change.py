from tests.auth.helpers import NEW_PASSWORD, get_account, log_in
from tests.builders import PASSWORD
from tests.helpers import get_error


async def change_password(account, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await account.client.put("/account/password", json=body)


async def test_replaces_the_password(client, traveler):
    response = await change_password(traveler)

    assert response.status_code == 204
    assert (await log_in(client, traveler.user.email, PASSWORD)).status_code == 401
    assert (await log_in(client, traveler.user.email, NEW_PASSWORD)).status_code == 200


async def test_signs_out_only_the_other_devices(client, traveler):
    other_tokens = (await log_in(client, traveler.user.email)).json()

    await change_password(traveler)

    assert (await get_account(client, other_tokens["accessToken"])).status_code == 401
    assert (await traveler.client.get("/account")).status_code == 200


async def test_reports_a_wrong_current_password_on_its_field(traveler):
    response = await change_password(traveler, "wrong")

    assert get_error(response) == (400, "wrong_password")
    assert response.json()["fields"].keys() == {"currentPassword"}


async def test_refuses_the_right_password_after_10_wrong_ones(traveler):
    for _ in range(10):
        await change_password(traveler, "wrong")

    response = await change_password(traveler)

    assert get_error(response) == (429, "rate_limited")
