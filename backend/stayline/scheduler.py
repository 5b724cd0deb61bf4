import logging
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stayline.auth.cleanup import delete_expired_rows
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.database import SessionFactory
from stayline.mail.mailer import Mailer
from stayline.mail.outbox import deliver_pending_mail
from stayline.reminders.service import enqueue_due_reminders

logger = logging.getLogger(__name__)
# The scheduler warns each time a job outlasts its interval, which mail delivery does routinely.
logger.setLevel(logging.ERROR)


def create_scheduler(
    session_factory: SessionFactory, config: Config, mailer: Mailer
) -> AsyncIOScheduler:
    """Return a scheduler whose jobs run at start-up and then repeat. Every process runs one."""
    scheduler = AsyncIOScheduler(
        timezone=UTC, logger=logger, job_defaults={"misfire_grace_time": None}
    )
    options = {"trigger": "interval", "next_run_time": get_utc_now()}
    scheduler.add_job(deliver_pending_mail, args=[session_factory, mailer], seconds=1, **options)
    scheduler.add_job(enqueue_due_reminders, args=[session_factory, config], minutes=1, **options)
    scheduler.add_job(delete_expired_rows, args=[session_factory], hours=1, **options)
    return scheduler
