from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.location_days.models import LocationDay
from stayline.location_days.schemas import LocationDayResponse, LocationDayUpsert

RESPONSE_COLUMNS = (LocationDay.id, LocationDay.date, LocationDay.state, LocationDay.confirmed)


async def list_location_days(session: AsyncSession, owner_id: UUID) -> list[LocationDayResponse]:
    result = await session.execute(
        select(*RESPONSE_COLUMNS)
        .where(LocationDay.owner_id == owner_id)
        .order_by(LocationDay.date, LocationDay.state)
    )
    return [LocationDayResponse.model_validate(row) for row in result]


async def upsert_location_days(
    session: AsyncSession, owner_id: UUID, location_days: Sequence[LocationDayUpsert]
) -> list[LocationDayResponse]:
    """Return the stored row for each date and state. A row keeps its id and stays confirmed."""
    if not location_days:
        return []
    # Locking rows in a fixed order prevents a deadlock between concurrent requests. Among
    # duplicates a confirmed one sorts last, so it replaces the others.
    sorted_days = sorted(location_days, key=lambda day: (day.date, day.state, day.confirmed))
    rows_by_key = {
        (day.date, day.state): day.model_dump() | {"owner_id": owner_id} for day in sorted_days
    }
    statement = insert(LocationDay).values(list(rows_by_key.values()))
    result = await session.execute(
        statement.on_conflict_do_update(
            index_elements=[LocationDay.owner_id, LocationDay.date, LocationDay.state],
            set_={"confirmed": LocationDay.confirmed | statement.excluded.confirmed},
        ).returning(*RESPONSE_COLUMNS)
    )
    await session.commit()
    return [LocationDayResponse.model_validate(row) for row in result]
