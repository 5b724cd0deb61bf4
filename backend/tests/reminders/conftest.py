from datetime import datetime

import pytest

from stayline.reminders.service import enqueue_due_reminders


@pytest.fixture
def run_reminder_job(session_factory, config, deliver_mails):
    """A function that runs the job and returns every mail sent so far.

    The default time is a Monday at 9:00 in New York, when default settings are due.
    """

    async def run_reminder_job(now="2025-06-02T09:00-04:00"):
        await enqueue_due_reminders(session_factory, config, now=datetime.fromisoformat(now))
        return await deliver_mails()

    return run_reminder_job
