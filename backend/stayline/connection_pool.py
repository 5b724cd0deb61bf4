import asyncio
from functools import cached_property

from sqlalchemy import AdaptedConnection, AsyncAdaptedQueuePool
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry
from sqlalchemy.util import await_


class FairQueuePool(AsyncAdaptedQueuePool):
    """Serves callers in arrival order.

    The base class lets a new caller take a returned connection before a waiting one wakes up.
    Under sustained load, waiting requests then starve until they time out.
    """

    @cached_property
    def checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def acquire_checkout_lock(self) -> None:
        async with asyncio.timeout(self.timeout()):
            await self.checkout_lock.acquire()

    # The method that Pool leaves to subclasses. Locking connect() would serialize the pings too.
    def _do_get(self) -> ConnectionPoolEntry:
        await_(self.acquire_checkout_lock())
        try:
            return super()._do_get()
        finally:
            self.checkout_lock.release()


def ping_connection(dbapi_connection: AdaptedConnection, *_event_arguments: object) -> None:
    """Have the pool replace a dead connection. pool_pre_ping takes 3 round trips on asyncpg."""
    try:
        dbapi_connection.run_async(lambda connection: connection.execute("SELECT 1"))
    except Exception as error:
        raise DisconnectionError from error
