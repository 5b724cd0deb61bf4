import io
import pickle

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    CondPageBreak,
    Flowable,
    Frame,
    PageBreak,
    PageTemplate,
)

from stayline.exports.year_record import YearRecord
from stayline.reports import theme
from stayline.reports.sections.daily_log import build_daily_log_section
from stayline.reports.sections.overview import build_overview_section
from stayline.reports.sections.trip_list import build_trips_section
from stayline.reports.sections.year_calendar import build_calendar_section
from stayline.reports.text import build_bounded_paragraph
from stayline.reports.year_summary import summarize_year

CONTENT_BOTTOM = 54
FOOTER_TOP = 40
PAGE_NUMBER_WIDTH = 90
MIN_TRIPS_START_HEIGHT = 240


def get_page_number_form_name(page_number: int) -> str:
    return f"pageNumber{page_number}"


class PageNumberCanvas(Canvas):
    """Defines each page's "Page 2 of 9" form on saving, when the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(get_page_number_form_name(page_number))
            self.setFont(theme.CAPTION.fontName, theme.CAPTION.fontSize)
            self.setFillColor(theme.TEXT_SECONDARY)
            self.drawRightString(
                theme.PAGE_WIDTH - theme.PAGE_MARGIN,
                FOOTER_TOP - theme.CAPTION.fontSize,
                f"Page {page_number} of {page_count}",
            )
            self.endForm()
        super().save()


class Bookmark(Flowable):
    """Adds the page that it lands on to the PDF's outline."""

    def __init__(self, title: str) -> None:
        super().__init__()
        self.title = title

    def draw(self) -> None:
        self.canv.bookmarkPage(self.title)
        self.canv.addOutlineEntry(self.title, self.title)


def build_frame(*, bottom: float, top: float, width: float) -> Frame:
    return Frame(
        theme.PAGE_MARGIN,
        bottom,
        width,
        top - bottom,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )


def build_page_template(footer_text: str) -> PageTemplate:
    def draw_footer(canvas: Canvas, _document: BaseDocTemplate) -> None:
        width = theme.CONTENT_WIDTH - PAGE_NUMBER_WIDTH
        frame = build_frame(bottom=0, top=FOOTER_TOP, width=width)
        frame.add(build_bounded_paragraph(footer_text, theme.CAPTION, max_lines=2), canvas)
        canvas.doForm(get_page_number_form_name(canvas.getPageNumber()))

    content_frame = build_frame(
        bottom=CONTENT_BOTTOM, top=theme.PAGE_HEIGHT - theme.PAGE_MARGIN, width=theme.CONTENT_WIDTH
    )
    return PageTemplate(frames=[content_frame], onPageEnd=draw_footer)


def build_flowables(record: YearRecord) -> list[Flowable]:
    summary = summarize_year(record)
    return [
        Bookmark("Days by state"),
        *build_overview_section(record, summary),
        PageBreak(),
        Bookmark("Calendar"),
        *build_calendar_section(summary),
        PageBreak(),
        Bookmark("Daily log"),
        *build_daily_log_section(summary),
        CondPageBreak(MIN_TRIPS_START_HEIGHT),
        Bookmark("Trips"),
        *build_trips_section(record),
    ]


def render_report(record: YearRecord) -> bytes:
    title = f"Residency report {record.year} · {record.display_name}"
    output = io.BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=[build_page_template(f"Stayline · {title}")],
        title=title,
        author=record.display_name,
        subject="Days spent in each US state",
        creator="Stayline",
        lang="en-US",
        initialFontName=theme.REGULAR_FONT,
    )
    document.build(build_flowables(record), canvasmaker=PageNumberCanvas)
    return output.getvalue()


def render_pickled_report(pickled_record: bytes) -> bytes:
    return render_report(pickle.loads(pickled_record))
