from datetime import datetime

from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, KeepTogether, Table

from stayline.exports.year_record import TripRecord, YearRecord
from stayline.reports import theme
from stayline.reports.formatting import (
    format_count,
    format_date,
    format_date_range,
    format_money,
    format_time,
)
from stayline.reports.layout import (
    ALL_CELLS,
    TableRow,
    build_grid,
    build_no_trips_card,
    build_padding,
    build_section_heading,
)
from stayline.reports.text import build_cell_text, build_paragraph
from stayline.states import STATE_NAMES
from stayline.trips.enums import TripSource

DESCRIPTION = (
    "A typed trip was entered or imported by the traveler. A detected trip came from the phone's "
    "location and was confirmed by the traveler. The times are when Stayline's server received "
    "the trip and its last edit, in the traveler's time zone."
)
SOURCE_LABELS = {TripSource.MANUAL: "Typed", TripSource.LOCATION: "Detected"}
COLUMN_WIDTHS = (30, 234, 88, 176)
NOTES_STYLE = ParagraphStyle("notes", theme.SECONDARY, leftIndent=COLUMN_WIDTHS[0], spaceAfter=6)


def format_server_time(value: datetime, record: YearRecord) -> str:
    local_time = value.astimezone(record.created_at.tzinfo)
    return f"{format_date(local_time)}, {format_time(local_time)}"


def format_trip_days(trip: TripRecord, year: int) -> str:
    range_in_year = trip.date_range.clip_to_year(year)
    days_text = format_count(range_in_year.count_days(), "day")
    return days_text if range_in_year == trip.date_range else f"{days_text} in {year}"


def build_trip_row(trip: TripRecord, record: YearRecord) -> Table:
    state_name = STATE_NAMES[trip.state]
    location = f"{trip.city}, {state_name}" if trip.city else state_name
    details = [
        format_date_range(trip.date_range),
        trip.purpose.capitalize(),
        SOURCE_LABELS[trip.source],
    ]
    income = "" if trip.income_cents is None else format_money(trip.income_cents)
    days = format_trip_days(trip, record.year)
    _, location_width, days_width, _ = COLUMN_WIDTHS
    cells: TableRow = [
        f"#{trip.number}",
        [
            build_cell_text(location, theme.ROW_TITLE, width=location_width, max_lines=6),
            build_cell_text(" · ".join(details), theme.CAPTION, width=location_width),
        ],
        [
            build_cell_text(days, theme.RIGHT_ROW_TITLE, width=days_width),
            build_cell_text(income, theme.RIGHT_CAPTION, width=days_width),
        ],
        f"recorded   {format_server_time(trip.created_at, record)}\n"
        f"last edit  {format_server_time(trip.updated_at, record)}",
    ]
    return build_grid(
        [cells],
        COLUMN_WIDTHS,
        *build_padding(horizontal=0, vertical=5),
        ("LINEABOVE", *ALL_CELLS, 0.4, theme.BORDER),
        ("FONT", *ALL_CELLS, theme.CAPTION.fontName, theme.CAPTION.fontSize, theme.CAPTION.leading),
        ("TEXTCOLOR", *ALL_CELLS, theme.TEXT_SECONDARY),
        ("TOPPADDING", (1, 0), (2, 0), 3),
        ("BOTTOMPADDING", *ALL_CELLS, 1 if trip.notes else 4),
        ("LEFTPADDING", (3, 0), (3, 0), 18),
    )


def build_trip_entry(trip: TripRecord, record: YearRecord) -> Flowable:
    row = build_trip_row(trip, record)
    if not trip.notes:
        return row
    # Outside the table, so that notes taller than a page can be split.
    return KeepTogether([row, build_paragraph(trip.notes, NOTES_STYLE)])


def build_trips_section(record: YearRecord) -> list[Flowable]:
    # A table per trip keeps layout time linear: ReportLab copies a long table at each page break.
    entries = [build_trip_entry(trip, record) for trip in record.trips]
    return [
        *build_section_heading("Trips", DESCRIPTION),
        *(entries or [build_no_trips_card(record.year)]),
    ]
