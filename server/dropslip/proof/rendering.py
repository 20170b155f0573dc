"""Draws a ProofDocument as an A4 PDF."""

import re
import time
from io import BytesIO

from fpdf import FPDF, Align, XPos, YPos
from fpdf.enums import TextMode
from PIL import Image

from dropslip.database import get_current_time
from dropslip.localization.translator import Translator
from dropslip.media.storage import get_media_path
from dropslip.proof.document import AttemptSection, ProofDocument, Row, StopSection
from dropslip.proof.fonts import MAIN_FONT_PATH, list_fallback_fonts, replace_missing_letters
from dropslip.proof.wording import ProofWording

# Lengths are in millimetres.
MARGIN = 18
HEADER_HEIGHT = 30
LABEL_WIDTH = 42
LINE_HEIGHT = 5.4
CHIP_WIDTH = 36
IMAGE_BOX = (62, 42)
GAP = 4
MIN_SECTION_HEIGHT = 42
MAX_IMAGE_SIDE_PIXELS = 900
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")

BRAND, INK, MUTED, BORDER, WHITE = "#006B63", "#1A1A2E", "#5B6776", "#E0E5E8", "#FFFFFF"
NEUTRAL_COLORS = ("#475467", "#EAECF0")
STATUS_COLORS = {
    "delivered": ("#166534", "#DCFCE7"),
    "partial": ("#92400E", "#FEF3C7"),
    "retry": ("#92400E", "#FEF3C7"),
    "failed": ("#B42318", "#FEE4E2"),
    "underway": ("#1D4ED8", "#DBEAFE"),
    "arrived": ("#5B21B6", "#EDE9FE"),
}


def load_image(key: str) -> BytesIO:
    """Shrinks the image to what the page can show, so that a long task stays small enough to share."""
    path = get_media_path(key)
    with Image.open(path) as image:
        if max(image.size) <= MAX_IMAGE_SIDE_PIXELS:
            return BytesIO(path.read_bytes())
        output, image_format = BytesIO(), image.format
        image.thumbnail((MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS))
        image.save(output, image_format)
    return output


class ProofPdf(FPDF):
    def __init__(self, document: ProofDocument, translator: Translator) -> None:
        super().__init__(format="A4")
        self.document = document
        self.wording = ProofWording(translator)
        self.is_rtl = translator.direction == "rtl"
        self.text_align = Align.R if self.is_rtl else Align.L
        created_at = self.wording.format_instant(get_current_time())
        self.footer_text = self.wording.translate("footer", time_zone=translator.time_zone, created_at=created_at)
        self.fallback_font_names: list[str] = []
        self.add_font("latin", fname=MAIN_FONT_PATH)
        self.set_font("latin")
        # By default, fpdf2 replaces "{nb}" in any text with the page count.
        self.alias_nb_pages(None)  # type: ignore[arg-type]  # None is its documented way to turn that off.
        self.set_margins(MARGIN, MARGIN)
        self.set_auto_page_break(True, MARGIN + GAP)
        self.c_margin = 0
        self.set_title(f"{self.wording.translate('title')} · {document.subject}")
        self.set_lang(translator.language)

    def get_box_x(self, offset: float, width: float) -> float:
        """Mirrors a box that starts `offset` from the margin when the page reads right to left."""
        return self.w - MARGIN - offset - width if self.is_rtl else MARGIN + offset

    def add_fallback_fonts(self, text: str) -> None:
        for font_path in list_fallback_fonts(text):
            if font_path.stem not in self.fallback_font_names:
                self.add_font(font_path.stem, fname=font_path)
                self.fallback_font_names.append(font_path.stem)
                self.set_fallback_fonts(self.fallback_font_names)

    def draw_text(
        self,
        text: str,
        size: float,
        color: str = INK,
        offset: float = 0,
        width: float | None = None,
        align: Align | None = None,
    ) -> None:
        width = width or self.epw - offset
        text = replace_missing_letters(CONTROL_CHARACTERS.sub(" ", text))
        self.add_fallback_fonts(text)
        # Joining and reordering letters is slow, and plain ASCII needs neither.
        self.set_text_shaping(not text.isascii())
        self.set_font_size(size)
        self.set_text_color(color)
        self.set_x(self.get_box_x(offset, width))
        line_height = max(LINE_HEIGHT, size / 2)
        # Breaking lines costs more than drawing them.
        draw_cell = self.cell if self.get_string_width(text) < width else self.multi_cell
        draw_cell(width, line_height, text, align=align or self.text_align, new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def draw_heading(self, text: str, size: float, color: str = INK, width: float | None = None) -> None:
        """Outlines the letters: deriving a bold face from the variable font takes seconds."""
        with self.local_context(text_mode=TextMode.FILL_STROKE, draw_color=color, line_width=size / 90):
            self.draw_text(text, size, color, width=width)

    def footer(self) -> None:
        self.set_y(-MARGIN + GAP)
        self.draw_text(self.footer_text, 8, MUTED)
        self.set_y(-MARGIN + GAP)
        page_label = self.wording.translate("page", number=self.page_no())
        self.draw_text(page_label, 8, MUTED, align=Align.L if self.is_rtl else Align.R)

    def draw_document(self) -> None:
        self.add_page()
        self.set_fill_color(BRAND)
        self.rect(0, 0, self.w, HEADER_HEIGHT, style="F")
        self.set_y(8)
        self.draw_heading(self.wording.translate("title"), 18, WHITE)
        self.draw_text(self.document.company_name[:90], 11, WHITE)
        self.set_y(HEADER_HEIGHT + GAP)
        for stop in self.document.stops:
            self.draw_stop(stop)
            # Lets a gevent worker serve other requests during a long task.
            time.sleep(0)

    def reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def draw_title(self, title: str, status: str, size: float) -> None:
        top = self.y
        text_color, fill_color = STATUS_COLORS.get(status, NEUTRAL_COLORS)
        offset = self.epw - CHIP_WIDTH
        self.set_fill_color(fill_color)
        self.rect(self.get_box_x(offset, CHIP_WIDTH), top, CHIP_WIDTH, 6.6, "F", round_corners=True, corner_radius=3)
        self.set_y(top + 0.6)
        self.draw_text(self.wording.translate(f"status.{status}"), 9, text_color, offset, CHIP_WIDTH, Align.C)
        self.set_y(top)
        self.draw_heading(title, size, width=offset - GAP)
        self.ln(2)

    def draw_rule(self, color: str) -> None:
        self.ln(GAP)
        self.set_draw_color(color)
        self.line(MARGIN, self.y, self.w - MARGIN, self.y)
        self.ln(GAP)

    def draw_rows(self, rows: list[Row]) -> None:
        for label_key, value in rows:
            if value:
                self.reserve_height(LINE_HEIGHT)
                top = self.y
                self.draw_text(self.wording.translate(label_key), 9, MUTED, width=LABEL_WIDTH)
                self.set_y(top)
                self.draw_text(value, 10, offset=LABEL_WIDTH)

    def draw_stop(self, stop: StopSection) -> None:
        self.reserve_height(MIN_SECTION_HEIGHT)
        self.ln(GAP)
        self.draw_title(stop.title, stop.status, 14)
        self.draw_rows(stop.rows)
        for attempt in stop.attempts:
            self.draw_attempt(attempt)
        self.draw_rule(BRAND)

    def draw_attempt(self, attempt: AttemptSection) -> None:
        self.reserve_height(MIN_SECTION_HEIGHT)
        self.draw_rule(BORDER)
        self.draw_title(attempt.title, attempt.status, 11)
        self.draw_rows(attempt.rows)
        for index in range(0, len(attempt.image_keys), 2):
            self.draw_image_row(attempt.image_keys[index : index + 2])

    def draw_image_row(self, keys: list[str]) -> None:
        width, height = IMAGE_BOX
        self.ln(2)
        self.reserve_height(height)
        self.set_draw_color(BORDER)
        for column, key in enumerate(keys):
            x = self.get_box_x(LABEL_WIDTH + column * (width + GAP), width)
            self.image(load_image(key), x + 1, self.y + 1, width - 2, height - 2, keep_aspect_ratio=True)
            self.rect(x, self.y, width, height, round_corners=True, corner_radius=2)
        self.ln(height)


def render_pdf(document: ProofDocument, translator: Translator) -> bytes:
    pdf = ProofPdf(document, translator)
    pdf.draw_document()
    return bytes(pdf.output())
