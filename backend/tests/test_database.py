import asyncio

from tests.helpers import add_url_parameters, create_client, open_app

SSL_REQUEST_LENGTH = 8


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
