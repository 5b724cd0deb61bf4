from reportlab.graphics.shapes import Drawing, Rect, String
from reportlab.lib.colors import Color, Whiter

from stayline.reports import theme
from stayline.reports.year_summary import StateSummary

LOGO_SIZE = 22
PROGRESS_BAR_HEIGHT = 4
PLANNED_COLOR_STRENGTH = 0.45


def build_rounded_rect(
    x: float, y: float, width: float, height: float, *, radius: float, color: Color | None
) -> Rect:
    return Rect(x, y, width, height, rx=radius, ry=radius, fillColor=color, strokeColor=None)


def build_centered_text(
    x: float, y: float, text: str, *, font_name: str, font_size: float, color: Color
) -> String:
    return String(
        x, y, text, fontName=font_name, fontSize=font_size, fillColor=color, textAnchor="middle"
    )


def build_logo() -> Drawing:
    logo = Drawing(LOGO_SIZE, LOGO_SIZE)
    logo.add(build_rounded_rect(0, 0, LOGO_SIZE, LOGO_SIZE, radius=6, color=theme.PRIMARY))
    logo.add(build_rounded_rect(5, 15.8, 12, 1.4, radius=0.7, color=theme.LOGO_ACCENT))
    for x, height in ((5.6, 4), (9.8, 6.5), (14, 9)):
        logo.add(build_rounded_rect(x, 4.8, 2.4, height, radius=1.2, color=theme.SURFACE))
    return logo


def build_badge(text: str, tone: theme.Tone, *, width: float, height: float) -> Drawing:
    badge = Drawing(width, height)
    badge.add(build_rounded_rect(0, 0, width, height, radius=7, color=tone.background))
    badge.add(
        build_centered_text(
            width / 2,
            height / 2 - 2.6,
            text,
            font_name=theme.SEMIBOLD_FONT,
            font_size=7.5,
            color=tone.text,
        )
    )
    return badge


def build_progress_bar(summary: StateSummary, width: float) -> Drawing:
    """Return the days so far, then the planned days in a lighter color, out of the threshold."""
    count = summary.count
    fill = theme.STATUS_TONES[count.status].fill
    layers = [
        (count.threshold_days, theme.BACKGROUND),
        (count.day_count, Whiter(fill, PLANNED_COLOR_STRENGTH)),
        (count.day_count - summary.planned_day_count, fill),
    ]
    height = PROGRESS_BAR_HEIGHT
    bar = Drawing(width, height)
    for day_count, color in layers:
        if day_count > 0:
            layer_width = max(width * min(day_count / count.threshold_days, 1), height)
            bar.add(build_rounded_rect(0, 0, layer_width, height, radius=height / 2, color=color))
    return bar
