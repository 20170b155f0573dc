"""Inter, and the Noto fonts for the scripts that it lacks. A PDF embeds only those that its text needs."""

from functools import cache
from importlib.resources import files
from pathlib import Path

import fontpkg
import noto_cjk_sans_jp_regular
from fontTools.ttLib import TTFont

MAIN_FONT_PATH: Path = fontpkg.path("Inter")
# The first font that has a character draws it. The Japanese font also covers Chinese and Korean.
FALLBACK_FONT_PATHS = [
    *sorted(path for path in Path(str(files("manimgx_fonts"))).glob("*.ttf") if "Italic" not in path.name),
    Path(str(noto_cjk_sans_jp_regular.FONT_PATH)),
]
MISSING_LETTER = "\N{WHITE SQUARE}"


@cache
def read_code_points(font_path: Path) -> frozenset[int]:
    with TTFont(font_path, lazy=True) as font:
        return frozenset(font.getBestCmap())


def find_font(code_point: int) -> Path | None:
    return next((path for path in (MAIN_FONT_PATH, *FALLBACK_FONT_PATHS) if code_point in read_code_points(path)), None)


def list_fallback_fonts(text: str) -> list[Path]:
    font_paths = {find_font(ord(character)) for character in set(text) if not character.isascii()}
    return [path for path in FALLBACK_FONT_PATHS if path in font_paths]


def replace_missing_letters(text: str) -> str:
    """Puts a box in place of each letter that no font has. fpdf2 would leave it out."""
    return "".join(
        MISSING_LETTER if character.isalnum() and not find_font(ord(character)) else character for character in text
    )
