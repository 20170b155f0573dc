"""A row of cell text, as the CSV and XLSX readers both produce it."""

import re
import unicodedata
from typing import NamedTuple

# The text of a formula cell that no spreadsheet app has calculated.
UNCALCULATED_FORMULA = "#UNCALCULATED!"

_INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\ud800-\udfff\ufeff]")
_LINE_BREAKS = re.compile(r"\s*[\r\n]\s*")
_SPACES = re.compile(r"[^\S\n]+")
# Exports write '00123 or ="00123" to keep a spreadsheet from reading a number.
_TEXT_MARKER = re.compile(r"'(\+?\d[\d ()-]*)|=\"(.*)\"")


class Row(NamedTuple):
    number: int
    cells: list[str]


def clean_cell(text: str) -> str:
    """Returns `text` without invisible characters and surplus white space. Line breaks stay."""
    text = _SPACES.sub(" ", _INVISIBLE_CHARACTERS.sub("", text)).strip()
    text = unicodedata.normalize("NFC", _LINE_BREAKS.sub("\n", text))
    if match := _TEXT_MARKER.fullmatch(text):
        return match[1] or match[2]
    return text
