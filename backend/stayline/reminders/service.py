from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, exists, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import Role, User
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.database import SessionFactory
from stayline.reminders.mail import enqueue_reminder_mails
from stayline.reminders.models import ReminderClaim
from stayline.reminders.schedule import group_due_time_zones_by_date
from stayline.settings.models import Settings
from stayline.trips.models import Trip

# A batch is rendered without yielding to the event loop, so it must stay small.
BATCH_SIZE = 200
RECENT_TRIP_WINDOW = timedelta(days=7)


async def enqueue_due_reminders(
    session_factory: SessionFactory, config: Config, *, now: datetime | None = None
) -> None:
    """Queue this week's reminder for each due traveler. Safe to run in several processes."""
    now = now or get_utc_now()
    for local_date, time_zones in group_due_time_zones_by_date(now).items():
        async with session_factory() as cursor_session:
            due_ids = await cursor_session.stream_scalars(select_due_ids(local_date, time_zones))
            async for user_ids in due_ids.partitions(BATCH_SIZE):
                async with session_factory.begin() as session:
                    claimed_ids = await claim_week(session, user_ids, get_week_start(local_date))
                    users = await list_users_without_recent_trip(session, claimed_ids, now)
                    await enqueue_reminder_mails(session, config, users, local_date.year)


def get_week_start(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())


def select_due_ids(local_date: date, time_zones: Sequence[str]) -> CompoundSelect[UUID]:
    scheduled_ids = (
        select(User.id)
        .join(Settings)
        .where(
            User.role == Role.TRAVELER,
            Settings.reminders_on,
            Settings.reminder_weekday == local_date.isoweekday() % 7,
            Settings.time_zone.in_(time_zones),
        )
    )
    # EXISTS avoids reading the claims when nobody is scheduled.
    claimed_ids = select(ReminderClaim.user_id).where(
        ReminderClaim.week_start >= get_week_start(local_date), scheduled_ids.exists()
    )
    # An anti-join can be planned as a nested loop, which is quadratic as the job adds claims.
    return scheduled_ids.except_(claimed_ids)


async def claim_week(
    session: AsyncSession, user_ids: Sequence[UUID], week_start: date
) -> Sequence[UUID]:
    """Return those of user_ids for which this transaction is the first to claim week_start."""
    # The order prevents deadlocks between processes. The lock skips accounts being deleted.
    claims = (
        select(User.id, literal(week_start))
        .where(User.id.in_(user_ids))
        .order_by(User.id)
        .with_for_update(read=True, key_share=True, skip_locked=True)
    )
    claimed_ids = await session.scalars(
        insert(ReminderClaim)
        .from_select([ReminderClaim.user_id, ReminderClaim.week_start], claims)
        .on_conflict_do_update(
            index_elements=[ReminderClaim.user_id],
            set_={"week_start": week_start},
            where=ReminderClaim.week_start < week_start,
        )
        .returning(ReminderClaim.user_id)
    )
    return claimed_ids.all()


async def list_users_without_recent_trip(
    session: AsyncSession, user_ids: Sequence[UUID], now: datetime
) -> Sequence[User]:
    has_recent_trip = exists().where(
        Trip.owner_id == User.id,
        # Without this repeated condition the planner can scan every trip for each batch.
        Trip.owner_id.in_(user_ids),
        Trip.created_at > now - RECENT_TRIP_WINDOW,
        ~Trip.deleted,
    )
    users = await session.scalars(select(User).where(User.id.in_(user_ids), ~has_recent_trip))
    return users.all()
