"""Reduces text to the form in which it is indexed and searched."""

import re
import unicodedata

MAX_TERM_COUNT = 8
# The symbology identifier that a scanner puts before a code, such as "]C1".
SCANNER_PREFIX = re.compile(r"^\][A-Za-z][0-9A-Za-z]")


def fold_word(word: str) -> str:
    """Keeps only the letters and digits of `word`, in lower case and without accents."""
    return "".join(character for character in unicodedata.normalize("NFKD", word).casefold() if character.isalnum())


def build_search_text(*values: str | None) -> str:
    return " ".join(fold_word(value) for value in values if value)


def split_query(query: str) -> list[str]:
    """Returns terms of letters and digits only, so they are safe in a LIKE pattern."""
    terms = [term for word in SCANNER_PREFIX.sub("", query).split() if (term := fold_word(word))]
    number = "".join(terms)
    if number.isdecimal():
        # A phone or a barcode: its spacing and its leading zeros depend on who wrote or scanned it.
        return [number.lstrip("0") or number]
    return terms[:MAX_TERM_COUNT]
