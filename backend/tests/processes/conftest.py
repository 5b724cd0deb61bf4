import asyncio
import os
import re
import signal
import sys
from contextlib import AsyncExitStack

import pytest
from httpx import AsyncClient
from sqlalchemy import text

from dev.environment import BACKEND_DIRECTORY
from tests.helpers import WAIT_TIMEOUT_SECONDS, add_url_parameters
from tests.mail.smtp_server import HOST

APPLICATION_NAME = "stayline_test_server"
STARTUP_PATTERN = re.compile(r"Uvicorn running on (\S+)")


class ServerProcess:
    """The production entry point under uvicorn, on a free loopback port."""

    async def start(self, environment, exit_stack):
        self.process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-m", "uvicorn", "stayline.main:app"),
            *("--host", HOST, "--port", "0", "--workers", "1"),
            cwd=BACKEND_DIRECTORY,
            env=os.environ | environment,
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )
        self.log = ""
        self.startup_event = asyncio.Event()
        self.log_reader = asyncio.create_task(self.read_log())
        exit_stack.push_async_callback(self.kill)
        await asyncio.wait_for(self.startup_event.wait(), WAIT_TIMEOUT_SECONDS)
        startup_match = STARTUP_PATTERN.search(self.log)
        assert startup_match, self.log
        self.client = await exit_stack.enter_async_context(
            AsyncClient(base_url=startup_match[1], timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)
        )

    async def read_log(self):
        async for line in self.process.stdout:
            self.log += line.decode()
            if STARTUP_PATTERN.search(line.decode()):
                self.startup_event.set()
        self.startup_event.set()

    async def stop(self, stop_signal=signal.SIGINT):
        if self.process.returncode is None:
            self.process.send_signal(stop_signal)
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            await self.process.wait()
            await self.log_reader

    async def kill(self):
        await self.stop(signal.SIGKILL)


@pytest.fixture
async def start_server(config, smtp_server):
    """A function that starts a server on the test database and the local SMTP server."""
    await smtp_server.start()
    environment = {
        "DATABASE_URL": add_url_parameters(config.database_url, application_name=APPLICATION_NAME),
        "JWT_SECRET": config.jwt_secret.get_secret_value(),
        "PUBLIC_URL": config.public_url,
        "BCRYPT_ROUNDS": str(config.bcrypt_rounds),
        "DATABASE_POOL_SIZE": "4",
        "FORWARDED_ALLOW_IPS": HOST,
        "SMTP_HOST": HOST,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_CA_FILE": str(smtp_server.ca_file),
        "SMTP_FROM_ADDRESS": "mail@example.com",
    }
    async with AsyncExitStack() as exit_stack:

        async def start_server():
            server = ServerProcess()
            await server.start(environment, exit_stack)
            return server

        yield start_server


@pytest.fixture
async def server(start_server, traveler):
    """A server process whose client is signed in as the traveler."""
    server = await start_server()
    server.client.headers["Authorization"] = traveler.client.headers["Authorization"]
    return server


@pytest.fixture
def drop_server_connections(session):
    """A function that terminates the server processes' connections to the test database."""
    statement = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND application_name = :name"
    )
    return lambda: session.execute(statement, {"name": APPLICATION_NAME})
