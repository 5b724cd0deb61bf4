import pickle

from anyio import CapacityLimiter, fail_after, to_process, to_thread

from stayline.exports.year_record import YearRecord
from stayline.reports.document import render_pickled_report
from stayline.reports.errors import ReportTimeoutError

WORKER_LIMITER = CapacityLimiter(2)
# Includes the wait for a free worker.
RENDER_TIMEOUT_SECONDS = 120


async def render_report_in_worker(record: YearRecord) -> bytes:
    """Render in a process, because a thread would contend with the event loop for the GIL."""
    # to_process would pickle the record on the event loop, which a large one blocks.
    pickled_record = await to_thread.run_sync(pickle.dumps, record)
    try:
        with fail_after(RENDER_TIMEOUT_SECONDS):
            return await to_process.run_sync(
                render_pickled_report, pickled_record, cancellable=True, limiter=WORKER_LIMITER
            )
    except TimeoutError as error:
        raise ReportTimeoutError from error
