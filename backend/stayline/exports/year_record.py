"""One traveler's year as plain values, which can be pickled for a worker process.

Importing FastAPI or SQLAlchemy from here would multiply that process's startup time.
"""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

from stayline.residency import StateDayCount
from stayline.states import StateCode
from stayline.trips.enums import TripPurpose, TripSource


class DateRange(NamedTuple):
    """Both dates are included. The range is empty if end_date precedes start_date."""

    start_date: date
    end_date: date

    def clip_to_year(self, year: int) -> "DateRange":
        return DateRange(
            max(self.start_date, date(year, 1, 1)), min(self.end_date, date(year, 12, 31))
        )

    def count_days(self) -> int:
        return max((self.end_date - self.start_date).days + 1, 0)

    def list_dates(self) -> list[date]:
        return [self.start_date + timedelta(days=offset) for offset in range(self.count_days())]


class TripRecord(NamedTuple):
    # The position in the year's trips, from 1. The report's daily log refers to trips by it.
    number: int
    date_range: DateRange
    state: StateCode
    city: str | None
    purpose: TripPurpose
    income_cents: int | None
    notes: str | None
    source: TripSource
    created_at: datetime
    updated_at: datetime


@dataclass(frozen=True)
class YearRecord:
    year: int
    display_name: str
    email: str
    home_state: StateCode | None
    warn_margin_days: int
    # In the traveler's time zone, so its date is the traveler's today.
    created_at: datetime
    state_counts: list[StateDayCount]
    trips: list[TripRecord]
    abroad_ranges: list[DateRange]
