from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple

from reportlab.platypus import CondPageBreak, Flowable, Table

from stayline.exports.year_record import TripRecord
from stayline.reports import theme
from stayline.reports.formatting import format_month_day
from stayline.reports.layout import (
    Cell,
    TableCommand,
    build_data_table,
    build_padding,
    build_section_heading,
)
from stayline.reports.text import build_cell_text
from stayline.reports.year_summary import CalendarDay, YearSummary, get_day_purpose
from stayline.states import STATE_NAMES, StateCode


class LogRow(NamedTuple):
    date: Cell
    location: Cell
    running_count: Cell = ""
    cities: Cell = ""
    purpose: Cell = ""
    trip_numbers: Cell = ""


DESCRIPTION = (
    "Every date of the year, with a line for each state it counts for and that state's running "
    "count. A dash marks a future date with nothing planned. Trip numbers refer to the list at "
    "the end of this report."
)
COLUMN_WIDTHS = (76, 100, 50, 130, 86, 86)
CELL_PADDING = 4
CITIES_WIDTH = COLUMN_WIDTHS[3] - 2 * CELL_PADDING
TRIP_NUMBERS_WIDTH = COLUMN_WIDTHS[5] - 2 * CELL_PADDING
UNLOGGED_LABEL = "Not logged"
# The trip list has the full text.
MAX_CITIES_LENGTH = 48
MAX_TRIP_NUMBER_COUNT = 3
MIN_MONTH_START_HEIGHT = 70


def format_cities(trips: list[TripRecord]) -> str:
    cities = ", ".join(dict.fromkeys(trip.city for trip in trips if trip.city))
    return cities if len(cities) <= MAX_CITIES_LENGTH else f"{cities[:MAX_CITIES_LENGTH]}…"


def format_trip_numbers(trips: list[TripRecord]) -> str:
    numbers = ", ".join(f"#{trip.number}" for trip in trips[:MAX_TRIP_NUMBER_COUNT])
    omitted_count = len(trips) - MAX_TRIP_NUMBER_COUNT
    return f"{numbers} and {omitted_count:,} more" if omitted_count > 0 else numbers


def format_log_date(day: CalendarDay) -> str:
    return f"{day.date:%a} {format_month_day(day.date)}"


def build_state_row(day: CalendarDay, trips: list[TripRecord], running_count: int) -> LogRow:
    planned_suffix = " · planned" if day.is_planned else ""
    return LogRow(
        date=format_log_date(day),
        location=STATE_NAMES[trips[0].state],
        running_count=f"day {running_count}",
        cities=build_cell_text(format_cities(trips), theme.BODY, width=CITIES_WIDTH, max_lines=4),
        purpose=get_day_purpose(trips).capitalize() + planned_suffix,
        trip_numbers=build_cell_text(
            format_trip_numbers(trips), theme.RIGHT_CAPTION, width=TRIP_NUMBERS_WIDTH
        ),
    )


def build_day_rows(day: CalendarDay, running_counts: Counter[StateCode]) -> Iterator[LogRow]:
    for state, trips in day.trips_by_state.items():
        yield build_state_row(day, trips, running_counts[state])
    if day.is_abroad:
        yield LogRow(format_log_date(day), "Outside the US")
    elif not day.trips_by_state:
        yield LogRow(format_log_date(day), UNLOGGED_LABEL if day.is_unlogged else "\N{EN DASH}")


def build_month_table(month_name: str, rows: list[LogRow]) -> Table:
    header = LogRow(month_name, "location", "count", "city", "purpose", "trip")
    highlights: list[TableCommand] = []
    for index, row in enumerate(rows, start=1):
        if row.location == UNLOGGED_LABEL:
            highlights.append(("BACKGROUND", (0, index), (-1, index), theme.BACKGROUND))
            highlights.append(("FONTNAME", (1, index), (1, index), theme.SEMIBOLD_FONT))
    return build_data_table(
        [header, *rows],
        COLUMN_WIDTHS,
        *build_padding(horizontal=CELL_PADDING, vertical=1.5),
        ("FONT", (0, 0), (0, 0), theme.HEADING.fontName, theme.HEADING.fontSize, 16),
        ("TEXTCOLOR", (0, 0), (0, 0), theme.TEXT_PRIMARY),
        ("ALIGN", (-1, 0), (-1, 0), "RIGHT"),
        ("FONT", (0, 1), (0, -1), theme.MONO_FONT, 7.5),
        ("FONT", (2, 1), (2, -1), theme.MONO_FONT, 7.5),
        *highlights,
    )


def build_daily_log_section(summary: YearSummary) -> list[Flowable]:
    flowables = build_section_heading("Daily log", DESCRIPTION)
    running_counts: Counter[StateCode] = Counter()
    for days in summary.days_by_month.values():
        rows: list[LogRow] = []
        for day in days:
            running_counts.update(day.trips_by_state.keys())
            rows.extend(build_day_rows(day, running_counts))
        table = build_month_table(f"{days[0].date:%B}", rows)
        table.spaceAfter = 16
        flowables += [CondPageBreak(MIN_MONTH_START_HEIGHT), table]
    return flowables
