from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.abroad_periods.service import list_abroad_periods
from stayline.accounts.models import Role, User
from stayline.auth.roles import check_role
from stayline.clients.access import get_client
from stayline.clock import get_utc_now
from stayline.day_counts import count_days_by_state, is_trip_in_year
from stayline.exports.year_record import DateRange, TripRecord, YearRecord
from stayline.settings.service import get_settings
from stayline.trips.models import Trip

# The event loop serves other requests between partitions.
PARTITION_SIZE = 1000


async def get_owner_id(session: AsyncSession, *, caller: User, client_id: UUID | None) -> UUID:
    """Return whose records to export: a traveler's own, or those of a professional's client."""
    if client_id is None:
        check_role(caller, Role.TRAVELER)
        return caller.id
    check_role(caller, Role.PROFESSIONAL)
    client = await get_client(session, professional_id=caller.id, client_id=client_id)
    return client.id


async def list_trip_records(
    session: AsyncSession, *, owner_id: UUID, year: int
) -> list[TripRecord]:
    result = await session.stream(
        select(
            Trip.start_date,
            Trip.end_date,
            Trip.state,
            Trip.city,
            Trip.purpose,
            Trip.income_cents,
            Trip.notes,
            Trip.source,
            Trip.created_at,
            Trip.updated_at,
        )
        .where(Trip.owner_id == owner_id, is_trip_in_year(year))
        # The "C" collation orders ids by code point, as the app's export does.
        .order_by(Trip.start_date, Trip.end_date, Trip.state, Trip.id.collate("C"))
    )
    trips: list[TripRecord] = []
    async for rows in result.partitions(PARTITION_SIZE):
        trips += [
            TripRecord(
                number=number,
                date_range=DateRange(row.start_date, row.end_date),
                state=row.state,
                city=row.city,
                purpose=row.purpose,
                income_cents=row.income_cents,
                notes=row.notes,
                source=row.source,
                created_at=row.created_at,
                updated_at=row.updated_at,
            )
            for number, row in enumerate(rows, start=len(trips) + 1)
        ]
    return trips


async def read_year_record(session: AsyncSession, *, owner_id: UUID, year: int) -> YearRecord:
    settings = await get_settings(session, owner_id)
    owner = await session.get_one(User, owner_id)
    counts_by_owner = await count_days_by_state(session, owner_ids=[owner_id], year=year)
    abroad_periods = await list_abroad_periods(session, owner_id)
    return YearRecord(
        year=year,
        display_name=owner.display_name,
        email=owner.email,
        home_state=settings.home_state,
        warn_margin_days=settings.warn_margin_days,
        created_at=get_utc_now().astimezone(ZoneInfo(settings.time_zone)),
        state_counts=counts_by_owner[owner_id],
        trips=await list_trip_records(session, owner_id=owner_id, year=year),
        abroad_ranges=[DateRange(period.start_date, period.end_date) for period in abroad_periods],
    )


async def load_year_record(
    session: AsyncSession, *, caller: User, client_id: UUID | None, year: int
) -> YearRecord:
    """Check access and read the year from one snapshot, then release the session's connection."""
    # Authentication began a transaction, and the isolation level can be set only on a new one.
    await session.close()
    async with session.begin():
        await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        owner_id = await get_owner_id(session, caller=caller, client_id=client_id)
        return await read_year_record(session, owner_id=owner_id, year=year)
