import asyncio
import threading
from unittest.mock import Mock

import bcrypt

from tests.auth.helpers import EMAIL, UNKNOWN_EMAIL, get_account, log_in, sign_up
from tests.helpers import create_client, get_error


async def fail_logins(client, attempt_count, email=EMAIL):
    return [await log_in(client, email, "wrong") for _ in range(attempt_count)]


async def test_signs_in_with_the_email_in_any_case(client):
    user = (await sign_up(client))["user"]

    body = (await log_in(client, f" {EMAIL.upper()} ")).json()

    assert body["user"] == user
    assert (await get_account(client, body["accessToken"])).json() == user


async def test_refuses_a_wrong_password(client):
    await sign_up(client)

    response = await log_in(client, password="wrong")

    assert get_error(response) == (401, "invalid_credentials")


async def test_refuses_a_password_over_72_bytes_that_starts_with_the_right_one(client):
    await sign_up(client, password="p" * 72)

    response = await log_in(client, password="p" * 73)

    assert get_error(response) == (422, "invalid_fields")


async def test_responds_alike_for_a_known_and_an_unknown_address(client):
    await sign_up(client)

    known_responses = await fail_logins(client, 11)
    unknown_responses = await fail_logins(client, 11, UNKNOWN_EMAIL)

    assert [(response.status_code, response.text) for response in known_responses] == [
        (response.status_code, response.text) for response in unknown_responses
    ]


async def test_runs_bcrypt_at_full_cost_for_an_unknown_address(client, config, monkeypatch):
    check_password = Mock(wraps=bcrypt.checkpw)
    monkeypatch.setattr(bcrypt, "checkpw", check_password)

    await log_in(client, UNKNOWN_EMAIL)

    assert check_password.call_args.args[1].startswith(b"$2b$%02d$" % config.bcrypt_rounds)


async def test_runs_bcrypt_off_the_event_loop_with_no_connection_held(
    client, traveler, session_factory, monkeypatch
):
    observations = []

    def record_state(_password, _password_hash):
        is_main_thread = threading.current_thread() is threading.main_thread()
        observations.append((is_main_thread, session_factory.kw["bind"].pool.checkedout()))
        return True

    monkeypatch.setattr(bcrypt, "checkpw", record_state)

    await log_in(client, traveler.user.email)

    assert observations == [(False, 0)]


async def test_refuses_the_right_password_after_10_failures(client):
    await sign_up(client)
    await fail_logins(client, 10)

    response = await log_in(client)

    assert get_error(response) == (429, "rate_limited")
    assert response.json()["message"] == "Too many wrong passwords. Try again in 15 minutes."


async def test_answers_only_10_of_many_concurrent_wrong_passwords(client):
    await sign_up(client)

    responses = await asyncio.gather(*(log_in(client, password="wrong") for _ in range(30)))

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 20


async def test_does_not_limit_concurrent_successful_logins(client):
    await sign_up(client)

    responses = await asyncio.gather(*(log_in(client) for _ in range(30)))

    assert {response.status_code for response in responses} == {200}


async def test_failures_do_not_lock_out_another_client_address(app, client):
    await sign_up(client)
    await fail_logins(client, 10)

    response = await log_in(create_client(app, "203.0.113.7"))

    assert response.status_code == 200
