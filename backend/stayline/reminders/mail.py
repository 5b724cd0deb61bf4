from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from stayline.accounts.models import User
from stayline.config import Config
from stayline.day_counts import count_days_by_state
from stayline.mail.outbox import enqueue_mail
from stayline.pages.urls import NEW_TRIP_DEEP_LINK, NEW_TRIP_PAGE_PATH
from stayline.reminders.unsubscribe import build_unsubscribe_url
from stayline.states import STATE_NAMES

TOP_STATE_COUNT = 3


async def enqueue_reminder_mails(
    session: AsyncSession, config: Config, users: Sequence[User], year: int
) -> None:
    # An unconfirmed address may belong to someone else, so its mail carries no travel data.
    verified_ids = [user.id for user in users if user.email_verified_at is not None]
    counts_by_owner = await count_days_by_state(session, owner_ids=verified_ids, year=year)
    for user in users:
        enqueue_mail(
            session,
            user_id=user.id,
            to=user.email,
            subject="Time to log your trips",
            template_name="reminder",
            context={
                "year": year,
                "state_counts": counts_by_owner.get(user.id, [])[:TOP_STATE_COUNT],
                "state_names": STATE_NAMES,
                "deep_link": NEW_TRIP_DEEP_LINK,
                "page_url": config.public_url + NEW_TRIP_PAGE_PATH,
            },
            unsubscribe_url=build_unsubscribe_url(config, user),
        )
