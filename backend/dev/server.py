"""Runs the API for development, with seed data and a mailer that prints."""

import argparse
import asyncio
import signal
import socket
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import uvicorn
from pydantic import SecretStr
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError, DBAPIError

from dev.app import create_dev_app
from dev.databases import (
    connect_to_server,
    create_database_if_missing,
    create_temporary_database,
    get_database_name,
    migrate_database,
)
from dev.environment import DevEnvironment
from dev.logins import DEV_LOGINS
from dev.recording_mailer import PrintingMailer
from dev.seed.service import seed_database
from stayline.config import MIN_BCRYPT_ROUNDS, Config

LOOPBACK_HOST = "127.0.0.1"
DEV_JWT_SECRET = SecretStr("stayline-development-only-jwt-secret")


def check_port_available(port: int) -> None:
    try:
        socket.create_server((LOOPBACK_HOST, port)).close()
    except OSError:
        raise SystemExit(
            f"Cannot listen on port {port}. Stop the process that uses it, or set API_PORT in .env."
        ) from None


async def check_database_server(database_url: str) -> None:
    """Exit with a one-line message, free of the password, if database_url is unusable."""
    try:
        get_database_name(database_url)
    except (ArgumentError, ValueError):
        raise SystemExit("DATABASE_URL must have the form postgresql://host:port/name") from None
    try:
        async with connect_to_server(database_url):
            pass
    except (OSError, DBAPIError) as error:
        url = make_url(database_url)
        reason = str(error).partition("\n")[0] or type(error).__name__
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url.host or 'localhost'}:{url.port or 5432}. "
            f"Start it, or set DATABASE_URL in .env. Cause: {reason}"
        ) from None


@asynccontextmanager
async def prepare_database(database_url: str, *, is_temporary: bool) -> AsyncIterator[str]:
    """Yield the URL of a migrated database."""
    if is_temporary:
        async with create_temporary_database(database_url) as temporary_url:
            yield temporary_url
    else:
        await create_database_if_missing(database_url)
        await migrate_database(database_url)
        yield database_url


def capture_stop_signals() -> asyncio.Event:
    """Return an event that SIGINT and SIGTERM set instead of ending the process.

    uvicorn raises the signal again after its shutdown. The default handler would then end the
    process before a temporary database is dropped.
    """
    stop_event = asyncio.Event()
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda *_: stop_event.set())
    return stop_event


def print_startup_message(config: Config) -> None:
    login_lines = [
        f"  {login.role:<13} {login.email:<19} {login.password}  ({login.display_name})"
        for login in DEV_LOGINS
    ]
    print(f"Stayline API: {config.public_url}", "Test logins:", *login_lines, sep="\n", flush=True)


async def run_server(environment: DevEnvironment, *, is_temporary: bool) -> None:
    check_port_available(environment.api_port)
    await check_database_server(environment.database_url)
    stop_event = capture_stop_signals()
    async with prepare_database(environment.database_url, is_temporary=is_temporary) as url:
        config = Config(
            database_url=url,
            jwt_secret=DEV_JWT_SECRET,
            public_url=f"http://localhost:{environment.api_port}",
        )
        if is_temporary:
            config.bcrypt_rounds = MIN_BCRYPT_ROUNDS
        app = create_dev_app(config, PrintingMailer())
        async with app.state.session_factory() as session:
            await seed_database(session, config)
        if stop_event.is_set():
            return
        print_startup_message(config)
        server_config = uvicorn.Config(
            app, host=LOOPBACK_HOST, port=environment.api_port, log_level="warning"
        )
        await uvicorn.Server(server_config).serve()


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m dev.server", description=__doc__)
    parser.add_argument(
        "--temporary-database",
        action="store_true",
        help="use a new database that is dropped on exit, and the minimum bcrypt cost",
    )
    arguments = parser.parse_args()
    asyncio.run(run_server(DevEnvironment(), is_temporary=arguments.temporary_database))


if __name__ == "__main__":
    main()
