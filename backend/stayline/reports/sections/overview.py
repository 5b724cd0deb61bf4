from reportlab.platypus import Flowable, KeepTogether, Spacer, Table

from stayline.exports.year_record import YearRecord
from stayline.reports import theme
from stayline.reports.drawings import LOGO_SIZE, build_logo
from stayline.reports.formatting import format_count, format_date, format_time
from stayline.reports.layout import (
    ALL_CELLS,
    build_card,
    build_grid,
    build_no_trips_card,
    build_padding,
    build_section_heading,
    build_title,
)
from stayline.reports.sections.state_table import build_state_table
from stayline.reports.text import (
    build_bounded_paragraph,
    build_paragraph,
    has_unsupported_character,
)
from stayline.reports.year_summary import YearSummary
from stayline.states import STATE_NAMES

COUNTING_RULE = (
    "Every date of a trip, from the first to the last, counts as one day in that state, even if "
    "only part of it was spent there. A date counts once per state however many trips cover it, "
    "and a date spent in two states counts for both."
)
DISCLAIMER = (
    "Domicile or keeping a home can make someone a resident at any count, and work can be taxed "
    "from the first day. This report is the traveler's own record and is not tax advice."
)
UNSUPPORTED_CHARACTER_NOTE = (
    "A character that this report can't print appears in square brackets, by its name or its "
    "Unicode number. The CSV export has the original text."
)
TERM_COLUMN_WIDTH = 66


def build_detail(label: str, value: str, caption: str = "") -> list[Flowable]:
    return [
        build_paragraph(label, theme.CAPTION),
        build_bounded_paragraph(value, theme.HEADING, max_lines=4),
        Spacer(0, 1),
        build_paragraph(caption, theme.SECONDARY),
    ]


def build_header(record: YearRecord) -> Table:
    brand = build_grid(
        [[build_logo(), build_title("Stayline", theme.HEADING)]],
        [LOGO_SIZE + 7, 100],
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
    )
    home_state_name = STATE_NAMES[record.home_state] if record.home_state else "Not set"
    details = [
        build_detail("traveler", record.display_name, record.email),
        build_detail("home state", home_state_name),
        build_detail("created", format_date(record.created_at), format_time(record.created_at)),
    ]
    content = [
        brand,
        Spacer(0, 14),
        build_title(f"Residency report {record.year}", theme.HEADLINE),
        Spacer(0, 14),
        build_grid([details], [264, 132, 96], ("RIGHTPADDING", *ALL_CELLS, 12)),
    ]
    return build_card([content], background=theme.BACKGROUND, vertical_padding=18)


def build_totals(record: YearRecord, summary: YearSummary) -> Table:
    totals = [
        (format_count(len(record.trips), "trip"), f"in {record.year}"),
        (format_count(summary.abroad_day_count, "day"), "abroad"),
        (format_count(summary.planned_day_count, "day"), "planned"),
        (format_count(summary.unlogged_day_count, "day"), "not logged"),
    ]
    cells = [
        [build_paragraph(figure, theme.TITLE), build_paragraph(label, theme.CAPTION)]
        for figure, label in totals
    ]
    return build_card(cells, background=theme.SURFACE_MUTED, vertical_padding=11)


def list_user_texts(record: YearRecord) -> list[str]:
    trip_texts = [text for trip in record.trips for text in (trip.city, trip.notes) if text]
    return [record.display_name, record.email, *trip_texts]


def build_definitions(record: YearRecord) -> Flowable:
    today = format_date(record.created_at)
    margin = format_count(record.warn_margin_days, "day")
    definitions = {
        "status": f"Reached at the threshold, Approaching within {margin} of it, otherwise Safe.",
        "planned": f"Trip dates after {today}. They are included in each state's days.",
        "not logged": f"Dates up to and including {today} with no trip and no stay abroad.",
        "abroad": "Dates outside the 50 states and DC. A stay abroad counts for no state.",
        "mixed": "Dates of a mixed trip, or of trips with different purposes in one state.",
        "income": "Split between the two years by days when a trip crosses New Year.",
    }
    if any(has_unsupported_character(text) for text in list_user_texts(record)):
        definitions["[brackets]"] = UNSUPPORTED_CHARACTER_NOTE
    table = build_grid(
        [[term, build_paragraph(text, theme.BODY)] for term, text in definitions.items()],
        [TERM_COLUMN_WIDTH, theme.CONTENT_WIDTH - TERM_COLUMN_WIDTH],
        *build_padding(horizontal=0, vertical=1.5),
        ("FONT", (0, 0), (0, -1), theme.CAPTION.fontName, theme.CAPTION.fontSize),
        ("TEXTCOLOR", (0, 0), (0, -1), theme.PRIMARY),
        ("TOPPADDING", (0, 0), (0, -1), 3),
    )
    return KeepTogether(
        [
            build_paragraph("How to read this report", theme.HEADING),
            Spacer(0, 5),
            table,
            Spacer(0, 8),
            build_paragraph(DISCLAIMER, theme.SECONDARY),
        ]
    )


def build_overview_section(record: YearRecord, summary: YearSummary) -> list[Flowable]:
    return [
        build_header(record),
        Spacer(0, 8),
        build_totals(record, summary),
        Spacer(0, 18),
        *build_section_heading("Days by state", COUNTING_RULE),
        build_state_table(record, summary) if record.trips else build_no_trips_card(record.year),
        Spacer(0, 20),
        build_definitions(record),
    ]
