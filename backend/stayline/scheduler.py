import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager, suppress
from datetime import UTC
from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from stayline.auth.cleanup import delete_expired_rows
from stayline.clock import get_utc_now
from stayline.config import Config
from stayline.database import SessionFactory
from stayline.mail.mailer import Mailer
from stayline.mail.outbox import deliver_pending_mail
from stayline.reminders.service import enqueue_due_reminders

SHUTDOWN_TIMEOUT_SECONDS = 5

logger = logging.getLogger(__name__)
# The scheduler warns each time a job outlasts its interval, which mail delivery does routinely.
logger.setLevel(logging.ERROR)


class JobRunner:
    """Lets running jobs finish at shutdown. APScheduler would cancel them and log an error."""

    def __init__(self) -> None:
        self.stop_event = asyncio.Event()
        self.running_tasks: set[asyncio.Task[None]] = set()

    async def run_job(self, job: Callable[[], Coroutine[None, None, None]]) -> None:
        if self.stop_event.is_set():
            return
        task = asyncio.create_task(job())
        self.running_tasks.add(task)
        task.add_done_callback(self.running_tasks.discard)
        with suppress(asyncio.CancelledError):
            await task

    async def stop_jobs(self) -> None:
        """Wait for the running jobs, and cancel those left after SHUTDOWN_TIMEOUT_SECONDS."""
        self.stop_event.set()
        with suppress(TimeoutError):
            async with asyncio.timeout(SHUTDOWN_TIMEOUT_SECONDS):
                await asyncio.gather(*self.running_tasks, return_exceptions=True)


@asynccontextmanager
async def run_scheduler(
    session_factory: SessionFactory, config: Config, mailer: Mailer
) -> AsyncIterator[None]:
    """Run each job on entry and then at its interval. Every process runs a scheduler."""
    runner = JobRunner()
    interval_seconds_by_job = {
        partial(deliver_pending_mail, session_factory, mailer, runner.stop_event): 1,
        partial(enqueue_due_reminders, session_factory, config): 60,
        partial(delete_expired_rows, session_factory): 3600,
    }
    scheduler = AsyncIOScheduler(
        timezone=UTC, logger=logger, job_defaults={"misfire_grace_time": None}
    )
    for job, interval_seconds in interval_seconds_by_job.items():
        scheduler.add_job(
            runner.run_job,
            args=[job],
            name=job.func.__name__,
            trigger="interval",
            seconds=interval_seconds,
            next_run_time=get_utc_now(),
        )
    scheduler.start()
    try:
        yield
    finally:
        await runner.stop_jobs()
        scheduler.shutdown()
