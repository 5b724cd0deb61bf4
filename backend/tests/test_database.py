import asyncio

import pytest
from sqlalchemy import text

from tests.helpers import WAIT_TIMEOUT_SECONDS, add_url_parameters, create_client, open_app
from tests.trips.helpers import build_trip_body, create_trip, fetch_trips

SSL_REQUEST_LENGTH = 8
TERMINATE_CONNECTIONS = text(
    f"SELECT pg_terminate_backend(pid, {WAIT_TIMEOUT_SECONDS * 1000}) FROM pg_stat_activity "
    "WHERE datname = current_database() AND application_name = :name"
)


async def get_health_status(config, database_url):
    async with open_app(config, database_url=database_url) as app:
        return (await create_client(app).get("/health")).status_code


async def test_connects_with_the_url_format_of_hosting_providers(config):
    database_url = add_url_parameters(config.database_url, sslmode="prefer")

    status_code = await get_health_status(config, database_url.replace("postgresql:", "postgres:"))

    assert status_code == 200


async def test_sslmode_require_sends_no_login_to_a_server_without_tls(config):
    login_messages = asyncio.Queue()

    async def refuse_tls(reader, writer):
        await reader.readexactly(SSL_REQUEST_LENGTH)
        writer.write(b"N")
        login_messages.put_nowait(await reader.read(1024))
        writer.close()

    async with await asyncio.start_server(refuse_tls, "127.0.0.1", 0) as server:
        port = server.sockets[0].getsockname()[1]

        status_code = await get_health_status(
            config, f"postgres://127.0.0.1:{port}/db?sslmode=require"
        )

    assert (status_code, await login_messages.get()) == (503, b"")


async def test_a_connection_dropped_while_idle_fails_no_request(config, session):
    database_url = add_url_parameters(config.database_url, application_name="idle_app")
    async with open_app(config, database_url=database_url) as app:
        await create_client(app).get("/health")
        is_terminated = await session.scalar(TERMINATE_CONNECTIONS, {"name": "idle_app"})

        response = await create_client(app).get("/health")

    assert (is_terminated, response.status_code) == (True, 200)


@pytest.mark.parametrize("read_path", ["/trips", "/export/2025.csv"])
async def test_a_write_is_atomic_on_a_connection_that_served_a_read(config, traveler, read_path):
    stored_trip = await create_trip(traveler, state="NY")
    conflicting_batch = [build_trip_body(), build_trip_body(id=stored_trip["id"], state="CA")]
    async with open_app(config, database_pool_size=1) as app:
        client = create_client(app, headers=traveler.client.headers)
        (await client.get(read_path)).raise_for_status()

        response = await client.post("/trips/batch", json={"trips": conflicting_batch})

    assert (response.status_code, await fetch_trips(traveler)) == (409, [stored_trip])


async def test_a_returned_connection_goes_to_the_caller_that_waited(config):
    checkout_order = []

    async def connect_twice(engine, caller_name):
        for _ in range(2):
            connection = await engine.connect()
            checkout_order.append(caller_name)
            await connection.close()

    async with open_app(config, database_pool_size=1) as app:
        await asyncio.gather(*(connect_twice(app.state.engine, name) for name in "abc"))

    assert checkout_order == list("abcabc")
