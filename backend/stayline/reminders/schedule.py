from collections import defaultdict
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from stayline.settings.schemas import TIME_ZONE_NAMES

REMINDER_TIME = time(9)
# Local times are computed here because PostgreSQL may not know every zone that the API accepts.
TIME_ZONES = [ZoneInfo(name) for name in TIME_ZONE_NAMES]


def group_due_time_zones_by_date(now: datetime) -> dict[date, list[str]]:
    """Return the names of the zones between REMINDER_TIME and midnight, by their local date."""
    names_by_date: dict[date, list[str]] = defaultdict(list)
    for time_zone in TIME_ZONES:
        local_now = now.astimezone(time_zone)
        if local_now.time() >= REMINDER_TIME:
            names_by_date[local_now.date()].append(time_zone.key)
    return names_by_date
