from datetime import timedelta
from http import HTTPStatus
from math import ceil

from stayline.errors import ApiError


def format_duration(duration: timedelta) -> str:
    """Return duration rounded up to whole minutes or hours, such as "15 minutes"."""
    minute_count = ceil(duration / timedelta(minutes=1))
    count, unit = (
        (minute_count, "minute") if minute_count < 60 else (ceil(minute_count / 60), "hour")
    )
    return f"1 {unit}" if count == 1 else f"{count} {unit}s"


class RateLimitedError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, reason: str, retry_after: timedelta) -> None:
        self.message = f"{reason} Try again in {format_duration(retry_after)}."
        self.headers = {"Retry-After": str(ceil(retry_after.total_seconds()))}
