import asyncio
from contextlib import asynccontextmanager

from httpx import ASGITransport, AsyncClient
from sqlalchemy import NullPool, make_url, text

from dev.recording_mailer import RecordingMailer
from stayline.app import create_app
from stayline.database import create_engine
from stayline.metadata import load_metadata

TABLES = load_metadata().sorted_tables
# Reached only by a failing test.
WAIT_TIMEOUT_SECONDS = 120
JSON_HEADERS = {"Content-Type": "application/json"}


def create_client(app, client_address="127.0.0.1", headers=None):
    transport = ASGITransport(app, client=(client_address, 50000))
    return AsyncClient(transport=transport, base_url=app.state.config.public_url, headers=headers)


@asynccontextmanager
async def open_app(config, **overrides):
    """Yield an app with its own connection pool and no scheduler."""
    app = create_app(config.model_copy(update=overrides), RecordingMailer())
    try:
        yield app
    finally:
        await app.state.engine.dispose()


def get_error(response):
    return response.status_code, response.json()["code"]


def add_url_parameters(database_url, **parameters):
    url = make_url(database_url).update_query_dict(parameters)
    return url.render_as_string(hide_password=False)


async def get_rows_by_table(session):
    return {
        table.name: {repr(row._asdict()) for row in await session.execute(table.select())}
        for table in TABLES
    }


async def run_sql_file(database_url, path):
    async with create_engine(database_url, poolclass=NullPool).connect() as connection:
        # SQLAlchemy prepares each query, and a prepared query holds only one statement.
        raw_connection = await connection.get_raw_connection()
        await raw_connection.driver_connection.execute(path.read_text("utf-8"))


async def wait_until(session, sql_condition):
    is_true = False
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not is_true:
            is_true = await session.scalar(text(f"SELECT {sql_condition}"))


async def wait_until_blocking(session):
    """Return once another connection waits for a lock that session holds."""
    await wait_until(
        session, "EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
    )


async def commit_when_blocking(session):
    await wait_until_blocking(session)
    await session.commit()
