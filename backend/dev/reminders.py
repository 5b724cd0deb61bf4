import asyncio
from datetime import datetime, timedelta
from http import HTTPStatus
from zoneinfo import ZoneInfo

from sqlalchemy import delete, select

from stayline.accounts.models import User
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.database import SessionFactory
from stayline.errors import ApiError
from stayline.reminders.models import ReminderClaim
from stayline.reminders.schedule import REMINDER_TIME
from stayline.reminders.service import claim_week, enqueue_due_reminders, get_week_start
from stayline.settings.models import Settings

# Concurrent runs would claim the week for each other's user.
reminder_job_lock = asyncio.Lock()


class AccountNotFoundError(ApiError):
    status_code = HTTPStatus.NOT_FOUND
    code = "account_not_found"
    message = "No account has this email address."


def get_next_reminder_time(settings: Settings) -> datetime:
    local_now = get_utc_now().astimezone(ZoneInfo(settings.time_zone))
    days_ahead = (settings.reminder_weekday - local_now.isoweekday()) % 7
    reminder_date = local_now.date() + timedelta(days=days_ahead)
    reminder_time = datetime.combine(reminder_date, REMINDER_TIME, local_now.tzinfo)
    return reminder_time if reminder_time > local_now else reminder_time + timedelta(weeks=1)


async def run_reminder_job(session_factory: SessionFactory, config: Config, email: str) -> None:
    """Run the reminder job as of the next reminder time of the user with email.

    That week is first claimed for every other user and released for this one, so the job mails
    nobody else and can be repeated.
    """
    async with reminder_job_lock:
        async with session_factory.begin() as session:
            settings = await session.scalar(select(Settings).join(User).where(User.email == email))
            if settings is None:
                raise AccountNotFoundError
            reminder_time = get_next_reminder_time(settings)
            other_ids = await session.scalars(select(User.id).where(User.id != settings.owner_id))
            await claim_week(session, other_ids.all(), get_week_start(reminder_time.date()))
            await session.execute(delete(ReminderClaim).filter_by(user_id=settings.owner_id))
        await enqueue_due_reminders(session_factory, config, now=reminder_time)
