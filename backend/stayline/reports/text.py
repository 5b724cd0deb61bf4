"""Turns plain text into paragraphs. ReportLab parses markup, so all user input passes here."""

import unicodedata
from html import escape

from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import stringWidth
from reportlab.platypus import Flowable, KeepInFrame, Paragraph, Spacer

from stayline.reports.theme import FONTS, MONO_FONT, REGULAR_FONT

# Covers Greek and Cyrillic, which the text font lacks.
FALLBACK_FONT = MONO_FONT
CHARACTER_SUBSTITUTIONS = str.maketrans(
    {
        # The okina of Hawaiian place names, which has the same shape as this quotation mark.
        "\N{MODIFIER LETTER TURNED COMMA}": "\N{LEFT SINGLE QUOTATION MARK}",
        # These two select the form of an emoji and have no shape of their own.
        "\N{ZERO WIDTH JOINER}": "",
        "\N{VARIATION SELECTOR-16}": "",
    }
)


class TextLine(Flowable):
    """Looks like a one-line Paragraph, without the cost of markup parsing and line breaking."""

    def __init__(self, text: str, style: ParagraphStyle) -> None:
        super().__init__()
        self.text = text
        self.style = style

    def wrap(self, available_width: float, _available_height: float) -> tuple[float, float]:
        self.width = available_width
        return self.width, self.style.leading

    def draw(self) -> None:
        baseline = self.style.leading - self.style.fontSize
        self.canv.setFont(self.style.fontName, self.style.fontSize)
        self.canv.setFillColor(self.style.textColor)
        if self.style.alignment == TA_RIGHT:
            self.canv.drawRightString(self.width, baseline, self.text)
        else:
            self.canv.drawString(0, baseline, self.text)


def split_lines(text: str) -> list[str]:
    """Return the lines of text, with accents composed and each run of whitespace as one space."""
    composed_text = unicodedata.normalize("NFC", text).translate(CHARACTER_SUBSTITUTIONS)
    return [" ".join(line.split()) for line in composed_text.strip().splitlines()]


def has_glyph(font_name: str, character: str) -> bool:
    return ord(character) in FONTS[font_name].face.charToGlyph


def has_unsupported_character(text: str) -> bool:
    return any(
        not has_glyph(REGULAR_FONT, character) and not has_glyph(FALLBACK_FONT, character)
        for character in set("".join(split_lines(text)))
    )


def describe_character(character: str) -> str:
    """Return the name of a symbol such as an emoji, and the code point of anything else."""
    if unicodedata.category(character).startswith("S"):
        return unicodedata.name(character).lower()
    return f"U+{ord(character):04X}"


def build_character_markup(character: str, font_name: str) -> str:
    if has_glyph(font_name, character):
        return escape(character, quote=False)
    if has_glyph(FALLBACK_FONT, character):
        return f'<font name="{FALLBACK_FONT}">{character}</font>'
    return f"[{describe_character(character)}]"


def build_paragraph(text: str, style: ParagraphStyle) -> Paragraph:
    lines = [
        "".join(build_character_markup(character, style.fontName) for character in line)
        for line in split_lines(text)
    ]
    return Paragraph("<br/>".join(lines), style)


def build_bounded_paragraph(text: str, style: ParagraphStyle, *, max_lines: int) -> KeepInFrame:
    """Return a paragraph that shrinks to the height of max_lines, for a cell that cannot split."""
    # A maximum width of 0 means the available width.
    return KeepInFrame(0, max_lines * style.leading, [build_paragraph(text, style)], mode="shrink")


def is_drawable_line(line: str, style: ParagraphStyle, width: float) -> bool:
    return stringWidth(line, style.fontName, style.fontSize) <= width and all(
        has_glyph(style.fontName, character) for character in set(line)
    )


def build_cell_text(
    text: str, style: ParagraphStyle, *, width: float, max_lines: int | None = None
) -> Flowable:
    """Return a TextLine if text fits in width, else a paragraph, bounded if max_lines is given."""
    match split_lines(text):
        case []:
            return Spacer(0, 0)
        case [line] if is_drawable_line(line, style, width):
            return TextLine(line, style)
    if max_lines is None:
        return build_paragraph(text, style)
    return build_bounded_paragraph(text, style, max_lines=max_lines)
