"""The app's light theme at print sizes, in points. Pages are white, because they get printed."""

from pathlib import Path
from typing import NamedTuple

from reportlab.lib.colors import Color, HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import LETTER
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont

from stayline.residency import ResidencyStatus

FONT_DIRECTORY = Path(__file__).parent / "fonts"


class Tone(NamedTuple):
    fill: Color
    text: Color
    background: Color


def register_font(font_name: str) -> TTFont:
    font = TTFont(font_name, FONT_DIRECTORY / f"{font_name}.ttf")
    pdfmetrics.registerFont(font)
    return font


PAGE_WIDTH, PAGE_HEIGHT = LETTER
PAGE_MARGIN = 42
CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN

BACKGROUND = HexColor("#eef2f0")
SURFACE = HexColor("#ffffff")
SURFACE_MUTED = HexColor("#f3f6f4")
# Darker than the app's border, which a laser printer drops.
BORDER = HexColor("#d3dbd7")
TEXT_PRIMARY = HexColor("#18211d")
TEXT_SECONDARY = HexColor("#59635e")
PRIMARY = HexColor("#0a7f57")
LOGO_ACCENT = HexColor("#f5b84f")
ABROAD_TONE = Tone(HexColor("#1f5fa8"), HexColor("#1f5fa8"), HexColor("#e5effa"))
STATUS_TONES = {
    ResidencyStatus.SAFE: Tone(PRIMARY, HexColor("#0a6f4d"), HexColor("#e6f4ed")),
    ResidencyStatus.APPROACHING: Tone(
        HexColor("#c77700"), HexColor("#8a5200"), HexColor("#fdf0d9")
    ),
    ResidencyStatus.REACHED: Tone(HexColor("#d23b30"), HexColor("#b3261e"), HexColor("#fce8e6")),
}

REGULAR_FONT = "BricolageGrotesque-Regular"
SEMIBOLD_FONT = "BricolageGrotesque-SemiBold"
BOLD_FONT = "BricolageGrotesque-Bold"
MONO_FONT = "JetBrainsMono-Regular"
FONTS = {name: register_font(name) for name in (REGULAR_FONT, SEMIBOLD_FONT, BOLD_FONT, MONO_FONT)}

BODY = ParagraphStyle(
    "body", fontName=REGULAR_FONT, fontSize=8.5, leading=11, textColor=TEXT_PRIMARY
)
SECONDARY = ParagraphStyle("secondary", BODY, leading=12, textColor=TEXT_SECONDARY)
ROW_TITLE = ParagraphStyle("row_title", BODY, fontName=SEMIBOLD_FONT, fontSize=9, leading=12)
HEADING = ParagraphStyle("heading", BODY, fontName=SEMIBOLD_FONT, fontSize=12, leading=15)
TITLE = ParagraphStyle("title", BODY, fontName=BOLD_FONT, fontSize=18, leading=23)
HEADLINE = ParagraphStyle("headline", TITLE, fontSize=28, leading=34)
CAPTION = ParagraphStyle("caption", SECONDARY, fontName=MONO_FONT, fontSize=7, leading=10)
RIGHT_ROW_TITLE = ParagraphStyle("right_row_title", ROW_TITLE, alignment=TA_RIGHT)
RIGHT_CAPTION = ParagraphStyle("right_caption", CAPTION, alignment=TA_RIGHT)
