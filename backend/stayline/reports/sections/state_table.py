from reportlab.platypus import Spacer, Table

from stayline.exports.year_record import YearRecord
from stayline.reports import theme
from stayline.reports.drawings import build_badge, build_progress_bar
from stayline.reports.formatting import format_money
from stayline.reports.layout import TableRow, build_data_table, build_padding
from stayline.reports.text import build_paragraph
from stayline.reports.year_summary import StateSummary, YearSummary
from stayline.states import STATE_NAMES, StateCode
from stayline.trips.enums import TripPurpose

COLUMN_WIDTHS = {
    "state": 27,
    "": 125,
    "status": 62,
    "days": 28,
    "threshold": 48,
    "planned": 40,
    "business": 44,
    "personal": 44,
    "mixed": 32,
    "income": 78,
}
PROGRESS_BAR_WIDTH = 112


def build_state_row(summary: StateSummary, home_state: StateCode | None) -> TableRow:
    count = summary.count
    tone = theme.STATUS_TONES[count.status]
    home_suffix = " · Home" if count.state is home_state else ""
    return [
        build_badge(count.state, tone, width=20, height=20),
        [
            build_paragraph(STATE_NAMES[count.state] + home_suffix, theme.ROW_TITLE),
            Spacer(0, 1.5),
            build_progress_bar(summary, PROGRESS_BAR_WIDTH),
        ],
        build_badge(count.status.capitalize(), tone, width=60, height=14),
        str(count.day_count),
        str(count.threshold_days),
        str(summary.planned_day_count),
        str(summary.day_counts_by_purpose[TripPurpose.BUSINESS]),
        str(summary.day_counts_by_purpose[TripPurpose.PERSONAL]),
        str(summary.day_counts_by_purpose[TripPurpose.MIXED]),
        format_money(summary.income_cents),
    ]


def build_state_table(record: YearRecord, summary: YearSummary) -> Table:
    header = list(COLUMN_WIDTHS)
    rows = [build_state_row(state, record.home_state) for state in summary.states.values()]
    days_column = header.index("days")
    return build_data_table(
        [header, *rows],
        list(COLUMN_WIDTHS.values()),
        *build_padding(horizontal=0, vertical=3.5),
        ("ALIGN", (days_column, 0), (-1, -1), "RIGHT"),
        ("FONT", (days_column, 1), (-1, -1), theme.MONO_FONT, 7.5),
        ("FONT", (days_column, 1), (days_column, -1), theme.BOLD_FONT, 11, 14),
    )
