"""Reduces address text to words that compare equal across case, accents, punctuation and abbreviations."""

import re
import unicodedata

from dropslip.geocoding.vocabulary import CANONICAL_WORDS, GENERIC_WORDS, UNIT_WORDS

# Folding can lengthen text, and an index entry holds at most 2,704 bytes.
MAX_KEY_LENGTH = 500

# Unicode gives these letters no decomposition, so removing combining marks leaves them as they are.
_LETTER_REPLACEMENTS = str.maketrans({"æ": "ae", "œ": "oe", "ø": "o", "ł": "l", "đ": "d", "\u0131": "i", "ة": "\u0647"})
_WORD = re.compile(r"[^\W_]+")
_DIGITS = re.compile(r"\d{1,9}")
_ZIP_EXTENSION = re.compile(r"(?<=\b\d{5})-\d{4}\b")
_SEGMENT_SEPARATOR = re.compile(r"[,;\n\u060c]")
_POSSESSIVE_APOSTROPHE = re.compile(r"['\u2019](?=s\b)")
_DOTTED_INITIALS = re.compile(r"\b([a-z])\.([a-z])\b\.?")
_COMPOUND_STREET = re.compile(r"(?<=[a-z]{3})(?:strasse|str)\b")
_NUMBER_SUFFIX = re.compile(r"(?<=\d) (bis|ter)\b")
_NUMBER_RANGE = re.compile(r"\b(\d{1,4}[a-z]?)[-/](\d{1,4}[a-z]?)\b")
_HOUSE_NUMBER = re.compile(r"\d{1,6}(?:[a-z]|bis|ter)?(?:x\d{1,4}[a-z]?)?")
_UNIT_NAMES = "|".join(UNIT_WORDS)
_UNIT_ID = r"(?:[a-z]?-?\d[\w-]{0,8}|[a-z])\b"
_UNIT = re.compile(
    rf"\b\d+(?:st|nd|rd|th|er|e|eme) (?:floor|etage)\b"
    rf"|#? ?\b(?:{_UNIT_NAMES})\b\.? ?#? ?{_UNIT_ID}"
    rf"|(?<=.)# ?{_UNIT_ID}"
)


def fold_text(text: str) -> str:
    """Returns `text` in lower case, without accents and with ASCII digits."""
    if text.isascii():
        return text.lower()
    characters = (
        str(unicodedata.decimal(character, character))
        for character in unicodedata.normalize("NFKD", text).casefold()
        if not unicodedata.combining(character)
    )
    return "".join(characters).translate(_LETTER_REPLACEMENTS)


def build_text_key(text: str) -> str:
    """Returns the folded words of `text`, joined by single spaces."""
    return " ".join(_WORD.findall(fold_text(text)))


def split_words(text: str) -> list[str]:
    """Returns the folded words of `text`, with each abbreviation in its canonical form."""
    text = _POSSESSIVE_APOSTROPHE.sub("", fold_text(text))
    text = _ZIP_EXTENSION.sub("", text)
    text = _DOTTED_INITIALS.sub(r"\1\2", text)
    text = _COMPOUND_STREET.sub(" street", text)
    text = _NUMBER_SUFFIX.sub(r"\1", text)
    # "12-14" and "3/18" each name one house, so they must stay one word.
    text = _NUMBER_RANGE.sub(r"\1x\2", text)
    return [CANONICAL_WORDS.get(word, word) for word in _WORD.findall(text)]


def split_segments(address: str) -> list[list[str]]:
    """Returns the words of each comma-separated part of `address`, without its unit ("Apt 2")."""
    segments = _SEGMENT_SEPARATOR.split(_UNIT.sub(",", fold_text(address)))
    return [words for segment in segments if (words := split_words(segment))]


def is_house_number(word: str) -> bool:
    return _HOUSE_NUMBER.fullmatch(word) is not None


def build_name_key(name: str) -> str:
    return " ".join(split_words(name))


def build_number_key(number: str) -> str:
    return "".join(_WORD.findall(_NUMBER_RANGE.sub(r"\1x\2", fold_text(number))))


def extract_number_value(number_key: str) -> int:
    """Returns 12 for "12b", and 0 for a number with no digit."""
    match = _DIGITS.search(number_key)
    return int(match[0]) if match else 0


def build_postcode_key(postcode: str) -> str:
    """Leading zeros are not significant, because spreadsheets remove them."""
    return "".join(_WORD.findall(fold_text(_ZIP_EXTENSION.sub("", postcode)))).lstrip("0")


def build_core_key(street_words: list[str]) -> str:
    """Returns the distinctive part of a street name: "alder" for North Alder Street."""
    return " ".join([word for word in street_words if word not in GENERIC_WORDS] or street_words)


def build_address_key(address: str) -> str:
    """Returns the key under which spellings of one building's address compare equal."""
    first_segment, *other_segments = split_segments(address) or [[]]
    if first_segment and is_house_number(first_segment[-1]) and not is_house_number(first_segment[0]):
        first_segment = [first_segment[-1], *first_segment[:-1]]
    return " ".join(word for segment in (first_segment, *other_segments) for word in segment)[:MAX_KEY_LENGTH]
