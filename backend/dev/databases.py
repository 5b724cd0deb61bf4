"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import asyncio
import secrets
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from alembic import command
from alembic.config import Config as AlembicConfig
from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncConnection

from dev.environment import BACKEND_DIRECTORY
from stayline.config import DATABASE_URL_PREFIXES
from stayline.database import create_engine


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[AsyncConnection]:
    maintenance_url = replace_database_name(database_url, "postgres")
    engine = create_engine(maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    async with engine.connect() as connection:
        yield connection


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_url.startswith(DATABASE_URL_PREFIXES) or not database_name:
        raise ValueError("DATABASE_URL must be a PostgreSQL URL with a database name")
    return database_name


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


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


def build_alembic_config(database_url: str) -> AlembicConfig:
    return AlembicConfig(
        BACKEND_DIRECTORY / "alembic.ini", attributes={"database_url": database_url}
    )


async def migrate_database(database_url: str, revision: str = "head") -> None:
    # migrations/env.py starts an event loop of its own.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), revision)


@asynccontextmanager
async def create_temporary_database(base_url: str, revision: str = "head") -> AsyncIterator[str]:
    """Yield the URL of a new database beside the one at base_url, migrated to revision."""
    database_name = f"{get_database_name(base_url)}_temporary_{secrets.token_hex(4)}"
    database_url = replace_database_name(base_url, database_name)
    await create_database_if_missing(database_url)
    try:
        await migrate_database(database_url, revision)
        yield database_url
    finally:
        await drop_database(database_url)
