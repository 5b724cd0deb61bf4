from anyio import CapacityLimiter, fail_after, to_process

from stayline.exports.year_record import YearRecord
from stayline.reports.document import render_report
from stayline.reports.errors import ReportTimeoutError

WORKER_LIMITER = CapacityLimiter(2)
# Includes the wait for a free worker.
RENDER_TIMEOUT_SECONDS = 120


async def render_report_in_worker(record: YearRecord) -> bytes:
    """Render in a process, because a thread would contend with the event loop for the GIL."""
    try:
        with fail_after(RENDER_TIMEOUT_SECONDS):
            return await to_process.run_sync(
                render_report, record, cancellable=True, limiter=WORKER_LIMITER
            )
    except TimeoutError as error:
        raise ReportTimeoutError from error
