from collections.abc import AsyncIterator
from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any, ClassVar
from uuid import UUID

from fastapi import Depends, Request
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, event
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, mapped_column

from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.connection_pool import FairQueuePool, ping_connection

SessionFactory = async_sessionmaker[AsyncSession]

# Account deletion relies on this cascade to remove every row of the user.
UserForeignKey = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
CreationTime = Annotated[datetime, mapped_column(default=get_utc_now)]


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
            "ck": "%(table_name)s_%(constraint_name)s_check",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def create_engine(database_url: str, **options: object) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg accepts libpq parameters such as sslmode only in a URL that it parses itself.
        connect_args={"dsn": database_url},
        # Keeps trip contents, codes and token hashes out of exception messages.
        hide_parameters=True,
        **options,
    )


def create_pooled_engine(config: Config) -> AsyncEngine:
    engine = create_engine(
        config.database_url,
        poolclass=FairQueuePool,
        pool_size=config.database_pool_size,
        max_overflow=0,
    )
    event.listen(engine.sync_engine, "checkout", ping_connection)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.app.state.session_factory
    return session_factory


AppSessionFactory = Annotated[SessionFactory, Depends(get_session_factory)]


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield a session that rolls back on exit.

    Services commit explicitly. A commit after this yield could fail behind a 200 response, and
    the app would then drop the operation from its queue.
    """
    session_factory = await get_session_factory(request)
    # GET routes never write, so a READ COMMITTED transaction would only add two round trips.
    state = request.app.state
    engine = state.autocommit_engine if request.method == "GET" else state.engine
    async with session_factory(bind=engine) as session:
        yield session


DatabaseSession = Annotated[AsyncSession, Depends(get_session)]
