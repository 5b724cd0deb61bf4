from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.abroad_periods.models import AbroadPeriod
from stayline.abroad_periods.schemas import AbroadPeriodResponse
from stayline.trips.fields import DateRange


async def list_abroad_periods(session: AsyncSession, owner_id: UUID) -> list[AbroadPeriodResponse]:
    result = await session.execute(
        select(AbroadPeriod.id, AbroadPeriod.start_date, AbroadPeriod.end_date)
        .where(AbroadPeriod.owner_id == owner_id)
        .order_by(AbroadPeriod.start_date, AbroadPeriod.id)
    )
    return [AbroadPeriodResponse.model_validate(row) for row in result]


async def upsert_abroad_period(
    session: AsyncSession, owner_id: UUID, period_id: str, date_range: DateRange
) -> AbroadPeriodResponse:
    dates = date_range.model_dump()
    await session.execute(
        insert(AbroadPeriod)
        .values(owner_id=owner_id, id=period_id, **dates)
        .on_conflict_do_update(index_elements=[AbroadPeriod.owner_id, AbroadPeriod.id], set_=dates)
    )
    await session.commit()
    return AbroadPeriodResponse(id=period_id, **dates)


async def delete_abroad_period(session: AsyncSession, owner_id: UUID, period_id: str) -> None:
    await session.execute(delete(AbroadPeriod).filter_by(owner_id=owner_id, id=period_id))
    await session.commit()
