"""Finds a person's name in text that someone else typed."""

import re

from dropslip.search.text import fold_word

WORD_PATTERN = re.compile(r"[^\s,;:.!?()\"“”«»/'\u2019-]+")


def replace_name(text: str, name: str, replacement: str) -> str:
    """Ignores case, accents and punctuation. A one-word name must be all of `text`, since it may be a common word."""
    name_keys = [fold_word(word) for word in WORD_PATTERN.findall(name)]
    words = list(WORD_PATTERN.finditer(text))
    keys = [fold_word(word[0]) for word in words]
    if keys and keys == name_keys:
        return replacement
    if len(name_keys) < 2:
        return text
    for first_index in range(len(keys)):
        end_index = first_index + len(name_keys)
        if keys[first_index:end_index] == name_keys:
            remainder = replace_name(text[words[end_index - 1].end() :], name, replacement)
            return text[: words[first_index].start()] + replacement + remainder
    return text
