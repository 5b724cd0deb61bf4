from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import Result, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.auth.errors import AccountDeletedError
from stayline.clock import get_utc_now
from stayline.errors import InvalidFieldsError
from stayline.trips.errors import TripConflictError, TripLimitReachedError, TripNotFoundError
from stayline.trips.models import Trip
from stayline.trips.schemas import TripCreate, TripPage, TripResponse, TripUpdate
from stayline.trips.statements import (
    INCREMENT_REVISION,
    INSERT_MISSING_TRIPS,
    SELECT_CHANGED_TRIPS,
    TRIP_COLUMNS,
    TRIPS_TABLE,
)

MAX_LIVE_TRIP_COUNT = 20_000


@dataclass(frozen=True)
class TripCreationResult:
    trips: list[TripResponse]
    is_replay: bool


def parse_trip_rows(result: Result[*tuple[Any, ...]]) -> list[TripResponse]:
    """Return the rows of a statement that selects or returns TRIP_COLUMNS."""
    return [TripResponse(*row) for row in result.all()]


def has_column_values(trip: TripResponse, column_values: Mapping[str, object]) -> bool:
    return all(getattr(trip, name) == value for name, value in column_values.items())


async def reserve_revision(session: AsyncSession, owner_id: UUID) -> int:
    revision: int | None = await session.scalar(
        INCREMENT_REVISION, {"user_id": owner_id, "revision_count": 1}
    )
    if revision is None:
        raise AccountDeletedError
    return revision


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
    statement = select(*TRIP_COLUMNS).where(Trip.owner_id == owner_id, Trip.id.in_(trip_ids))
    return parse_trip_rows(await session.execute(statement))


async def list_live_trips(session: AsyncSession, owner_id: UUID) -> list[TripResponse]:
    """Return the trips that are not deleted, latest first."""
    statement = (
        select(*TRIP_COLUMNS)
        .where(Trip.owner_id == owner_id, ~Trip.deleted)
        .order_by(Trip.start_date.desc(), Trip.id)
    )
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
    parameters = {
        "user_id": owner_id,
        "revision_count": len(new_trips),
        "trips_json": to_json(new_trips, by_alias=False).decode(),
        "now": get_utc_now(),
    }
    inserted_trips = parse_trip_rows(await session.execute(INSERT_MISSING_TRIPS, parameters))
    stored_by_id = {trip.id: trip for trip in inserted_trips}

    replayed_by_id = {trip.id: trip for trip in new_trips if trip.id not in stored_by_id}
    if replayed_by_id:
        for trip in await find_trips(session, owner_id, list(replayed_by_id)):
            if trip.deleted or not has_column_values(trip, replayed_by_id[trip.id].model_dump()):
                raise TripConflictError(trip)
            stored_by_id[trip.id] = trip
    if len(stored_by_id) < len(new_trips):
        raise AccountDeletedError

    if inserted_trips:
        await check_trip_limit(session, owner_id, max(trip.revision for trip in inserted_trips))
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
    revision = await reserve_revision(session, owner_id)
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
        .returning(*TRIP_COLUMNS)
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
