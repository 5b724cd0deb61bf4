"""The report's figures. contract/year_summary_cases.json holds the app to the same rules."""

import datetime
from collections import Counter, defaultdict
from dataclasses import dataclass, field

from stayline.exports.year_record import DateRange, TripRecord, YearRecord
from stayline.residency import StateDayCount
from stayline.states import StateCode
from stayline.trips.enums import TripPurpose


@dataclass
class CalendarDay:
    date: datetime.date
    is_future: bool
    is_abroad: bool = False
    trips_by_state: dict[StateCode, list[TripRecord]] = field(default_factory=dict)

    @property
    def is_planned(self) -> bool:
        return self.is_future and bool(self.trips_by_state)

    @property
    def is_unlogged(self) -> bool:
        return not (self.is_future or self.is_abroad or self.trips_by_state)


@dataclass
class StateSummary:
    count: StateDayCount
    planned_day_count: int = 0
    day_counts_by_purpose: Counter[TripPurpose] = field(default_factory=Counter)
    income_cents: int = 0


@dataclass(frozen=True)
class YearSummary:
    days_by_month: dict[int, list[CalendarDay]]
    states: dict[StateCode, StateSummary]
    abroad_day_count: int
    planned_day_count: int
    unlogged_day_count: int


def get_day_purpose(trips: list[TripRecord]) -> TripPurpose:
    """Return the purpose of one date in one state, given the trips that cover it."""
    purposes = {trip.purpose for trip in trips}
    return purposes.pop() if len(purposes) == 1 else TripPurpose.MIXED


def get_income_in_year(trip: TripRecord, year: int) -> int:
    """Split income by days: the trip's first year rounds down, its second takes the remainder."""
    income_cents = trip.income_cents or 0
    first_year = trip.date_range.start_date.year
    first_year_day_count = trip.date_range.clip_to_year(first_year).count_days()
    first_year_cents = income_cents * first_year_day_count // trip.date_range.count_days()
    return first_year_cents if year == first_year else income_cents - first_year_cents


def list_calendar_days(record: YearRecord) -> list[CalendarDay]:
    today = record.created_at.date()
    year_range = DateRange(datetime.date(record.year, 1, 1), datetime.date(record.year, 12, 31))
    days = {date: CalendarDay(date, is_future=date > today) for date in year_range.list_dates()}
    for trip in record.trips:
        for date in trip.date_range.clip_to_year(record.year).list_dates():
            days[date].trips_by_state.setdefault(trip.state, []).append(trip)
    for abroad_range in record.abroad_ranges:
        for date in abroad_range.clip_to_year(record.year).list_dates():
            days[date].is_abroad = True
    return list(days.values())


def summarize_states(record: YearRecord, days: list[CalendarDay]) -> dict[StateCode, StateSummary]:
    summaries = {count.state: StateSummary(count) for count in record.state_counts}
    for day in days:
        for state, trips in day.trips_by_state.items():
            summaries[state].day_counts_by_purpose[get_day_purpose(trips)] += 1
            if day.is_planned:
                summaries[state].planned_day_count += 1
    for trip in record.trips:
        summaries[trip.state].income_cents += get_income_in_year(trip, record.year)
    return summaries


def summarize_year(record: YearRecord) -> YearSummary:
    days = list_calendar_days(record)
    days_by_month = defaultdict(list)
    for day in days:
        days_by_month[day.date.month].append(day)
    return YearSummary(
        days_by_month=days_by_month,
        states=summarize_states(record, days),
        abroad_day_count=sum(day.is_abroad for day in days),
        planned_day_count=sum(day.is_planned for day in days),
        unlogged_day_count=sum(day.is_unlogged for day in days),
    )
