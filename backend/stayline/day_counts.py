"""The server's only count of days per state. The app's counterpart is domain/dayCounts.ts."""

from collections.abc import Sequence
from datetime import date
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import ColumnElement, Select, Subquery, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.residency import DEFAULT_THRESHOLD_DAYS, StateDayCount, get_residency_status
from stayline.settings.models import Settings, Threshold
from stayline.trips.models import Trip

TaxYear = Annotated[int, Field(ge=1970, le=date.max.year)]


def is_trip_in_year(year: int) -> ColumnElement[bool]:
    """Return the condition for a trip that is not deleted and has at least one date in year."""
    return and_(
        ~Trip.deleted, Trip.start_date <= date(year, 12, 31), Trip.end_date >= date(year, 1, 1)
    )


def build_state_totals(*, owner_ids: Sequence[UUID], year: int) -> Subquery:
    """Return rows of owner_id, state, day_count and trip_count."""
    range_in_year = func.daterange(
        func.greatest(Trip.start_date, date(year, 1, 1)),
        func.least(Trip.end_date, date(year, 12, 31)),
        "[]",
    )
    # range_agg merges overlapping ranges, so a date counts once per state.
    merged = (
        select(
            Trip.owner_id,
            Trip.state,
            func.count().label("trip_count"),
            func.range_agg(range_in_year).label("date_ranges"),
        )
        .where(Trip.owner_id.in_(owner_ids), is_trip_in_year(year))
        .group_by(Trip.owner_id, Trip.state)
        .subquery()
    )
    date_range = func.unnest(merged.c.date_ranges).column_valued("date_range")
    # PostgreSQL normalizes a daterange to an exclusive upper bound.
    day_count = select(func.sum(func.upper(date_range) - func.lower(date_range))).label("day_count")
    return select(merged.c.owner_id, merged.c.state, day_count, merged.c.trip_count).subquery()


def build_day_count_query(*, owner_ids: Sequence[UUID], year: int) -> Select[*tuple[Any, ...]]:
    """Return a row per owner, with parallel arrays that have an element per state.

    A row per state would be up to 10,000 rows for 200 clients, which takes Python longer to
    allocate and garbage-collect than the query takes to run.
    """
    totals = build_state_totals(owner_ids=owner_ids, year=year)
    return (
        select(
            totals.c.owner_id,
            Settings.warn_margin_days,
            func.array_agg(totals.c.state),
            func.array_agg(totals.c.day_count),
            func.array_agg(totals.c.trip_count),
            func.array_agg(func.coalesce(Threshold.days, DEFAULT_THRESHOLD_DAYS)),
        )
        .join_from(totals, Settings, Settings.owner_id == totals.c.owner_id)
        .outerjoin(
            Threshold,
            and_(Threshold.owner_id == totals.c.owner_id, Threshold.state == totals.c.state),
        )
        .group_by(totals.c.owner_id, Settings.warn_margin_days)
    )


async def count_days_by_state(
    session: AsyncSession, *, owner_ids: Sequence[UUID], year: int
) -> dict[UUID, list[StateDayCount]]:
    """Map each of owner_ids to its states with days in year: most days first, then by code."""
    rows = await session.execute(build_day_count_query(owner_ids=owner_ids, year=year))
    counts_by_owner: dict[UUID, list[StateDayCount]] = {owner_id: [] for owner_id in owner_ids}
    for owner_id, margin_days, *state_arrays in rows:
        counts = counts_by_owner[owner_id]
        for state, day_count, trip_count, threshold_days in zip(*state_arrays, strict=True):
            status = get_residency_status(
                day_count=day_count, threshold_days=threshold_days, warn_margin_days=margin_days
            )
            counts.append(StateDayCount(state, day_count, trip_count, threshold_days, status))
        counts.sort(key=lambda count: (-count.day_count, count.state))
    return counts_by_owner
