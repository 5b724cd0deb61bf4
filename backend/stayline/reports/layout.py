"""The headings, tables and cards that the report's sections share."""

from collections.abc import Sequence
from typing import Any

from reportlab.lib.colors import Color
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, Paragraph, Spacer, Table

from stayline.reports import theme
from stayline.reports.text import build_paragraph

# A str cell is drawn as is, on one line. User input needs build_paragraph.
Cell = str | Flowable | Sequence[Flowable]
TableRow = Sequence[Cell]
TableCommand = tuple[Any, ...]

ALL_CELLS = ((0, 0), (-1, -1))
HEADER_CELLS = ((0, 0), (-1, 0))
CARD_RADIUS = 12


def build_padding(*, horizontal: float, vertical: float) -> list[TableCommand]:
    return [
        ("LEFTPADDING", *ALL_CELLS, horizontal),
        ("RIGHTPADDING", *ALL_CELLS, horizontal),
        ("TOPPADDING", *ALL_CELLS, vertical),
        ("BOTTOMPADDING", *ALL_CELLS, vertical),
    ]


def build_grid(
    rows: Sequence[TableRow], column_widths: Sequence[float], *commands: TableCommand
) -> Table:
    """Return a table with top-aligned cells and no padding, with commands applied on top."""
    style: list[TableCommand] = [
        ("FONT", *ALL_CELLS, theme.BODY.fontName, theme.BODY.fontSize, theme.BODY.leading),
        ("TEXTCOLOR", *ALL_CELLS, theme.TEXT_PRIMARY),
        ("VALIGN", *ALL_CELLS, "TOP"),
        *build_padding(horizontal=0, vertical=0),
        *commands,
    ]
    return Table([list(row) for row in rows], column_widths, style=style, hAlign="LEFT")


def build_data_table(
    rows: Sequence[TableRow], column_widths: Sequence[float], *commands: TableCommand
) -> Table:
    """Return a ruled table whose first row is a header that repeats on each page."""
    table = build_grid(
        rows,
        column_widths,
        ("VALIGN", *ALL_CELLS, "MIDDLE"),
        ("LINEBELOW", *ALL_CELLS, 0.4, theme.BORDER),
        ("LINEBELOW", *HEADER_CELLS, 0.8, theme.TEXT_PRIMARY),
        ("FONT", *HEADER_CELLS, theme.CAPTION.fontName, theme.CAPTION.fontSize),
        ("TEXTCOLOR", *HEADER_CELLS, theme.TEXT_SECONDARY),
        *commands,
    )
    table.repeatRows = 1
    return table


def build_card(cells: TableRow, *, background: Color, vertical_padding: float) -> Table:
    """Return a full-width rounded card with cells in equal columns."""
    return build_grid(
        [cells],
        [theme.CONTENT_WIDTH / len(cells)] * len(cells),
        ("BACKGROUND", *ALL_CELLS, background),
        ("ROUNDEDCORNERS", [CARD_RADIUS] * 4),
        *build_padding(horizontal=18, vertical=vertical_padding),
    )


def build_no_trips_card(year: int) -> Table:
    content = [
        build_paragraph(f"No trips in {year}", theme.HEADING),
        Spacer(0, 2),
        build_paragraph("No days count toward any state.", theme.SECONDARY),
    ]
    return build_card([content], background=theme.SURFACE_MUTED, vertical_padding=18)


def build_title(markup: str, style: ParagraphStyle) -> Paragraph:
    return Paragraph(f'{markup}<font color="{theme.PRIMARY.hexval()}">.</font>', style)


def build_section_heading(title: str, description: str) -> list[Flowable]:
    return [
        build_title(title, theme.TITLE),
        Spacer(0, 3),
        build_paragraph(description, theme.SECONDARY),
        Spacer(0, 10),
    ]
