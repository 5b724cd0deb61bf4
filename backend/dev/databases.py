"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config as AlembicConfig
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection, create_async_engine

from dev.environment import BACKEND_DIRECTORY
from stayline.database import parse_database_url


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    maintenance_url = parse_database_url(database_url).set(database="postgres")
    engine = create_async_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    async with engine.connect() as connection:
        yield connection


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must end with a database name")
    return database_name


async def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    async with connect_to_server(database_url) as connection:
        is_present = await connection.scalar(
            text("SELECT true FROM pg_database WHERE datname = :name"), {"name": database_name}
        )
        if not is_present:
            quoted_name = connection.dialect.identifier_preparer.quote(database_name)
            await connection.execute(
                text(f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0")
            )


async def drop_database(database_url: str) -> None:
    async with connect_to_server(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(get_database_name(database_url))
        await connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


async def migrate_database(database_url: str, revision: str = "head") -> None:
    alembic_config = AlembicConfig(BACKEND_DIRECTORY / "alembic.ini")
    alembic_config.attributes["database_url"] = database_url
    # migrations/env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, alembic_config, revision)


@asynccontextmanager
async def create_temporary_database(base_url: str, revision: str = "head") -> AsyncIterator[str]:
    """Yield the URL of a new database beside the one at base_url, migrated to revision."""
    database_name = f"{get_database_name(base_url)}_temporary_{secrets.token_hex(4)}"
    database_url = (
        make_url(base_url).set(database=database_name).render_as_string(hide_password=False)
    )
    await create_database_if_missing(database_url)
    try:
        await migrate_database(database_url, revision)
        yield database_url
    finally:
        await drop_database(database_url)
