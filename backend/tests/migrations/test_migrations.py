import asyncio

from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import MetaData, NullPool

from dev.databases import build_alembic_config, create_temporary_database
from stayline.database import create_engine
from stayline.metadata import load_metadata


async def list_schema_differences(database_url, metadata):
    def compare_schema(connection):
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})
        return compare_metadata(context, metadata)

    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        return await connection.run_sync(compare_schema)


async def test_the_migrations_match_the_models(config):
    assert await list_schema_differences(config.database_url, load_metadata()) == []


async def test_the_downgrades_remove_every_table(config):
    async with create_temporary_database(config.database_url) as database_url:
        await asyncio.to_thread(command.downgrade, build_alembic_config(database_url), "base")

        assert await list_schema_differences(database_url, MetaData()) == []
