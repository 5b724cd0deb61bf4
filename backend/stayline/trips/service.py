from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Result, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.auth.errors import AccountDeletedError
from stayline.clock import get_utc_now
from stayline.errors import InvalidFieldsError
from stayline.trips.errors import TripConflictError, TripLimitReachedError, TripNotFoundError
from stayline.trips.models import Trip
from stayline.trips.schemas import TripCreate, TripPage, TripResponse, TripUpdate

MAX_LIVE_TRIP_COUNT = 20_000

# Core statements skip the ORM's per-row cost, and module-level ones are built only once.
TRIPS_TABLE = Trip.metadata.tables[Trip.__tablename__]
USERS_TABLE = User.metadata.tables[User.__tablename__]

SELECT_CHANGED_TRIPS = (
    select(TRIPS_TABLE)
    .where(
        TRIPS_TABLE.c.owner_id == bindparam("owner_id"),
        TRIPS_TABLE.c.revision > bindparam("since"),
    )
    .order_by(TRIPS_TABLE.c.revision)
    .limit(bindparam("limit"))
)
INSERT_MISSING_TRIPS = (
    insert(TRIPS_TABLE)
    .on_conflict_do_nothing(constraint=TRIPS_TABLE.primary_key)
    .returning(TRIPS_TABLE)
)
INCREMENT_REVISION = (
    update(USERS_TABLE)
    .where(USERS_TABLE.c.id == bindparam("owner_id"))
    .values(revision=USERS_TABLE.c.revision + bindparam("revision_count"))
    .returning(USERS_TABLE.c.revision)
)


@dataclass(frozen=True)
class TripCreationResult:
    trips: list[TripResponse]
    is_replay: bool


def parse_trip_rows(result: Result[*tuple[Any, ...]]) -> list[TripResponse]:
    """Return the rows of a statement that selects or returns TRIPS_TABLE."""
    column_names = tuple(result.keys())
    return [
        TripResponse.model_validate(dict(zip(column_names, row, strict=True)))
        for row in result.all()
    ]


def has_column_values(trip: TripResponse, column_values: Mapping[str, object]) -> bool:
    return all(getattr(trip, name) == value for name, value in column_values.items())


async def reserve_revisions(session: AsyncSession, owner_id: UUID, revision_count: int) -> range:
    """Return the owner's next revisions, and lock the owner's row until the transaction ends.

    The lock makes revisions commit in ascending order, so a cursor never skips a row.
    """
    last_revision = await session.scalar(
        INCREMENT_REVISION, {"owner_id": owner_id, "revision_count": revision_count}
    )
    if last_revision is None:
        raise AccountDeletedError
    return range(last_revision - revision_count + 1, last_revision + 1)


async def check_trip_limit(session: AsyncSession, owner_id: UUID, last_revision: int) -> None:
    # Every trip holds a distinct revision, so last_revision is an upper bound of the count.
    if last_revision <= MAX_LIVE_TRIP_COUNT:
        return
    result = await session.execute(
        select(func.count()).where(Trip.owner_id == owner_id, ~Trip.deleted)
    )
    if result.scalar_one() > MAX_LIVE_TRIP_COUNT:
        raise TripLimitReachedError(MAX_LIVE_TRIP_COUNT)


async def find_trips(
    session: AsyncSession, owner_id: UUID, trip_ids: Sequence[str]
) -> list[TripResponse]:
    statement = select(TRIPS_TABLE).where(Trip.owner_id == owner_id, Trip.id.in_(trip_ids))
    return parse_trip_rows(await session.execute(statement))


async def list_changed_trips(
    session: AsyncSession, owner_id: UUID, *, since: int, limit: int
) -> TripPage:
    parameters = {"owner_id": owner_id, "since": since, "limit": limit + 1}
    changed_trips = parse_trip_rows(await session.execute(SELECT_CHANGED_TRIPS, parameters))
    trips = changed_trips[:limit]
    cursor = trips[-1].revision if trips else since
    return TripPage(trips=trips, cursor=cursor, has_more=len(changed_trips) > limit)


async def create_trips(
    session: AsyncSession, owner_id: UUID, new_trips: Sequence[TripCreate]
) -> TripCreationResult:
    """Store or replay all of new_trips, or none, and return them in the same order."""
    if not new_trips:
        return TripCreationResult([], is_replay=False)
    revisions = await reserve_revisions(session, owner_id, len(new_trips))
    now = get_utc_now()
    shared_values = {"owner_id": owner_id, "created_at": now, "updated_at": now}
    rows = [
        trip.model_dump() | shared_values | {"revision": revision}
        for trip, revision in zip(new_trips, revisions, strict=True)
    ]
    inserted_trips = parse_trip_rows(await session.execute(INSERT_MISSING_TRIPS, rows))
    stored_by_id = {trip.id: trip for trip in inserted_trips}

    replayed_by_id = {trip.id: trip for trip in new_trips if trip.id not in stored_by_id}
    if replayed_by_id:
        for trip in await find_trips(session, owner_id, list(replayed_by_id)):
            if trip.deleted or not has_column_values(trip, replayed_by_id[trip.id].model_dump()):
                raise TripConflictError(trip)
            stored_by_id[trip.id] = trip

    if inserted_trips:
        await check_trip_limit(session, owner_id, revisions[-1])
    await session.commit()
    trips = [stored_by_id[trip.id] for trip in new_trips]
    return TripCreationResult(trips, is_replay=not inserted_trips)


async def apply_trip_change(
    session: AsyncSession,
    owner_id: UUID,
    trip_id: str,
    column_values: Mapping[str, object],
    base_revision: int | None,
) -> TripResponse:
    """Write column_values to the trip. A trip that already has them is returned unchanged."""
    [revision] = await reserve_revisions(session, owner_id, 1)
    stored_trips = await find_trips(session, owner_id, [trip_id])
    if not stored_trips:
        raise TripNotFoundError
    [current_trip] = stored_trips
    if has_column_values(current_trip, column_values):
        await session.rollback()
        return current_trip
    if base_revision is not None and base_revision != current_trip.revision:
        raise TripConflictError(current_trip)

    result = await session.execute(
        update(TRIPS_TABLE)
        .filter_by(owner_id=owner_id, id=trip_id)
        .values(**column_values, revision=revision, updated_at=get_utc_now())
        .returning(TRIPS_TABLE)
    )
    [changed_trip] = parse_trip_rows(result)
    if current_trip.deleted:
        await check_trip_limit(session, owner_id, revision)
    await session.commit()
    return changed_trip


async def update_trip(
    session: AsyncSession, owner_id: UUID, trip_id: str, trip_update: TripUpdate
) -> TripResponse:
    if trip_update.id not in (None, trip_id):
        raise InvalidFieldsError({"id": "These changes belong to a different trip."})
    column_values = trip_update.model_dump(exclude={"id", "base_revision"}) | {"deleted": False}
    return await apply_trip_change(
        session, owner_id, trip_id, column_values, trip_update.base_revision
    )


async def delete_trip(
    session: AsyncSession, owner_id: UUID, trip_id: str, base_revision: int | None
) -> TripResponse:
    return await apply_trip_change(session, owner_id, trip_id, {"deleted": True}, base_revision)
