"""Reduces text to the form in which it is indexed and searched."""

import unicodedata


def fold_word(word: str) -> str:
    """Keeps only the letters and digits of `word`, in lower case and without accents."""
    return "".join(character for character in unicodedata.normalize("NFKD", word).casefold() if character.isalnum())


def build_search_text(*values: str | None) -> str:
    return " ".join(fold_word(value) for value in values if value)
