from typing import NamedTuple

from reportlab.graphics.shapes import Drawing, Group, Rect, String
from reportlab.lib.colors import Color
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable

from stayline.reports import theme
from stayline.reports.drawings import build_centered_text, build_rounded_rect
from stayline.reports.layout import build_grid, build_section_heading
from stayline.reports.year_summary import CalendarDay, YearSummary
from stayline.residency import ResidencyStatus


class CellStyle(NamedTuple):
    text_color: Color
    fill_color: Color | None = None
    border_color: Color | None = None
    dash_pattern: tuple[float, ...] = ()


DESCRIPTION = (
    "Each date shows the states it counts for. NY+2 means New York and two more locations, "
    "which the daily log lists. A date's color repeats the highest status among its states."
)
ABROAD_LABEL = "ab"
WEEKDAY_INITIALS = "SMTWTFS"

MONTHS_PER_ROW = 3
MONTH_GAP = 16
MONTH_WIDTH = (theme.CONTENT_WIDTH - MONTH_GAP * (MONTHS_PER_ROW - 1)) / MONTHS_PER_ROW
CELL_GAP = 1.5
CELL_WIDTH = (MONTH_WIDTH - 6 * CELL_GAP) / 7
CELL_HEIGHT = 18
WEEKS_HEIGHT = 6 * (CELL_HEIGHT + CELL_GAP)
MONTH_HEIGHT = WEEKS_HEIGHT + 37

ABROAD_STYLE = CellStyle(theme.ABROAD_TONE.text, theme.ABROAD_TONE.background)
UNLOGGED_STYLE = CellStyle(
    theme.TEXT_PRIMARY, border_color=theme.TEXT_SECONDARY, dash_pattern=(1.5, 1.5)
)
FUTURE_STYLE = CellStyle(theme.TEXT_SECONDARY)


def get_status_style(status: ResidencyStatus, *, is_planned: bool = False) -> CellStyle:
    tone = theme.STATUS_TONES[status]
    if is_planned:
        return CellStyle(tone.text, border_color=tone.fill)
    return CellStyle(tone.text, tone.background)


def get_cell_style(day: CalendarDay, summary: YearSummary) -> CellStyle:
    if day.trips_by_state:
        statuses = [summary.states[state].count.status for state in day.trips_by_state]
        highest_status = max(statuses, key=list(ResidencyStatus).index)
        return get_status_style(highest_status, is_planned=day.is_planned)
    if day.is_abroad:
        return ABROAD_STYLE
    return UNLOGGED_STYLE if day.is_unlogged else FUTURE_STYLE


def get_cell_label(day: CalendarDay) -> str:
    locations: list[str] = list(day.trips_by_state)
    if day.is_abroad:
        locations.append(ABROAD_LABEL)
    if len(locations) > 2:
        return f"{locations[0]}+{len(locations) - 1}"
    return "·".join(locations)


def build_cell_shape(x: float, width: float, height: float, style: CellStyle) -> Rect:
    shape = build_rounded_rect(x, 0, width, height, radius=height / 4, color=style.fill_color)
    shape.strokeColor = style.border_color
    shape.strokeDashArray = style.dash_pattern
    shape.strokeWidth = 0.5
    return shape


def build_cell_caption(x: float, y: float, text: str, color: Color) -> String:
    center_x = x + CELL_WIDTH / 2
    return build_centered_text(
        center_x, y, text, font_name=theme.MONO_FONT, font_size=6.1, color=color
    )


def build_day_cell(day: CalendarDay, style: CellStyle) -> Group:
    day_number = build_centered_text(
        CELL_WIDTH / 2,
        10.4,
        str(day.date.day),
        font_name=theme.SEMIBOLD_FONT,
        font_size=7,
        color=style.text_color,
    )
    label = build_cell_caption(0, 3, get_cell_label(day), style.text_color)
    return Group(build_cell_shape(0, CELL_WIDTH, CELL_HEIGHT, style), day_number, label)


def build_month(days: list[CalendarDay], summary: YearSummary) -> Drawing:
    first_date = days[0].date
    drawing = Drawing(MONTH_WIDTH, MONTH_HEIGHT)
    drawing.add(
        String(
            0,
            WEEKS_HEIGHT + 14,
            f"{first_date:%B}",
            fontName=theme.SEMIBOLD_FONT,
            fontSize=10,
            fillColor=theme.TEXT_PRIMARY,
        )
    )
    for column, initial in enumerate(WEEKDAY_INITIALS):
        x = column * (CELL_WIDTH + CELL_GAP)
        drawing.add(build_cell_caption(x, WEEKS_HEIGHT + 2, initial, theme.TEXT_SECONDARY))
    first_column = first_date.isoweekday() % 7
    for cell_index, day in enumerate(days, start=first_column):
        row, column = divmod(cell_index, 7)
        cell = build_day_cell(day, get_cell_style(day, summary))
        cell.translate(
            column * (CELL_WIDTH + CELL_GAP), WEEKS_HEIGHT - (row + 1) * (CELL_HEIGHT + CELL_GAP)
        )
        drawing.add(cell)
    return drawing


def build_legend() -> Drawing:
    styles_by_label = {
        **{status.capitalize(): get_status_style(status) for status in ResidencyStatus},
        f"Abroad ({ABROAD_LABEL})": ABROAD_STYLE,
        "Planned": get_status_style(ResidencyStatus.SAFE, is_planned=True),
        "Not logged": UNLOGGED_STYLE,
    }
    font_name, font_size = theme.CAPTION.fontName, theme.CAPTION.fontSize
    legend = Drawing(theme.CONTENT_WIDTH, 10)
    x = 0.0
    for label, style in styles_by_label.items():
        legend.add(build_cell_shape(x, 12, 10, style))
        legend.add(
            String(
                x + 16,
                2.5,
                label,
                fontName=font_name,
                fontSize=font_size,
                fillColor=style.text_color,
            )
        )
        x += stringWidth(label, font_name, font_size) + 32
    return legend


def build_calendar_section(summary: YearSummary) -> list[Flowable]:
    months = [build_month(days, summary) for days in summary.days_by_month.values()]
    rows = [
        months[index : index + MONTHS_PER_ROW] for index in range(0, len(months), MONTHS_PER_ROW)
    ]
    column_widths = [MONTH_WIDTH + MONTH_GAP] * (MONTHS_PER_ROW - 1) + [MONTH_WIDTH]
    return [
        *build_section_heading("Calendar", DESCRIPTION),
        build_legend(),
        build_grid(rows, column_widths),
    ]
