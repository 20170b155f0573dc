"""Lists the ways in which an address can be divided into number, street and locality."""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

from dropslip.geocoding.normalization import build_core_key, build_postcode_key, is_house_number, split_segments
from dropslip.geocoding.vocabulary import GENERIC_WORDS, STREET_TYPE_WORDS

MAX_SEGMENT_COUNT = 8
MAX_SEGMENT_WORD_COUNT = 14
MAX_STREET_WORD_COUNT = 7
MAX_TOWN_WORD_COUNT = 4

Words = list[str]


@dataclass(frozen=True)
class Reading:
    number_key: str | None
    street_words: Words
    # What follows the street before the next comma. A reading holds only if these words name its locality.
    trailing_words: Words
    # Everything after the street, `trailing_words` included.
    locality_words: Words

    @cached_property
    def core_key(self) -> str:
        return build_core_key(self.street_words)

    @cached_property
    def postcode_keys(self) -> list[str]:
        return list_postcode_keys(self.locality_words)


@dataclass(frozen=True)
class AddressQuery:
    readings: list[Reading]
    # Phrases that may name the town, the likeliest first.
    town_keys: list[str]
    postcode_keys: list[str]
    locality_words: Words


def parse_query(address: str) -> AddressQuery:
    segments = _join_single_number([words[:MAX_SEGMENT_WORD_COUNT] for words in split_segments(address)])
    segments = segments[:MAX_SEGMENT_COUNT]
    if not segments:
        return AddressQuery([], [], [], [])
    # Earlier segments name the business or the building.
    street_index = next((index for index, words in enumerate(segments) if _looks_like_street(words)), 0)
    street_segment, *later_segments = segments[street_index:]
    locality_segments = [_find_locality_words(street_segment), *later_segments]
    return AddressQuery(
        readings=list(_iterate_readings(street_segment, [word for words in later_segments for word in words])),
        town_keys=[phrase for words in locality_segments for phrase in _iterate_town_keys(words)],
        postcode_keys=[key for words in locality_segments for key in list_postcode_keys(words)],
        locality_words=[word for words in locality_segments for word in words],
    )


def list_postcode_keys(words: Words) -> list[str]:
    """A postcode is one word with a digit, or two, as in "SW1A 1AA"."""
    candidates = [*map("".join, pairwise(words)), *words]
    return [build_postcode_key(text) for text in candidates if 3 <= len(text) <= 8 and _has_digit(text[:3])]


def _has_digit(text: str) -> bool:
    return any(map(str.isdigit, text))


def _join_single_number(segments: list[Words]) -> list[Words]:
    """Reads "18, rue Cler" and "Via Roma, 18" as one segment."""
    if len(segments) < 2:
        return segments
    first, second, *others = segments
    if _is_single_number(first) or (_is_single_number(second) and not any(map(is_house_number, first))):
        return [first + second, *others]
    return segments


def _is_single_number(words: Words) -> bool:
    return len(words) == 1 and _is_short_number(words[0])


def _is_short_number(word: str) -> bool:
    """Five digits with no street type beside them are more likely a postcode."""
    return is_house_number(word) and not (word.isdigit() and len(word) >= 5)


def _looks_like_street(words: Words) -> bool:
    return len(words) > 1 and (any(map(_is_short_number, words)) or not STREET_TYPE_WORDS.isdisjoint(words))


def _iterate_readings(words: Words, later_words: Words) -> Iterator[Reading]:
    def read_prefixes(number_key: str | None, rest: Words) -> Iterator[Reading]:
        for length in range(1, min(len(rest), MAX_STREET_WORD_COUNT) + 1):
            yield Reading(number_key, rest[:length], rest[length:], rest[length:] + later_words)

    number_indexes = [index for index, word in enumerate(words) if is_house_number(word)][:2]
    for index in number_indexes:
        yield from read_prefixes(words[index], words[index + 1 :])
        if 0 < index <= MAX_STREET_WORD_COUNT:
            yield Reading(words[index], words[:index], words[index + 1 :], words[index + 1 :] + later_words)
    if 0 not in number_indexes:
        yield from read_prefixes(None, words)


def _find_locality_words(words: Words) -> Words:
    """Returns the end of a street segment that has no comma before its town, or all of a segment with no street."""
    if not _looks_like_street(words):
        return words
    start_index = 1 if is_house_number(words[0]) else 0
    for index in range(start_index + 1, len(words)):
        if words[index] in STREET_TYPE_WORDS:
            has_number_next = start_index == 0 and any(map(is_house_number, words[index + 1 : index + 2]))
            return words[index + (2 if has_number_next else 1) :]
        if is_house_number(words[index]):
            return words[index + (0 if start_index else 1) :]
    return []


def _iterate_town_keys(words: Words) -> Iterator[str]:
    for start in range(len(words)):
        for end in range(min(len(words), start + MAX_TOWN_WORD_COUNT), start, -1):
            if not GENERIC_WORDS.issuperset(words[start:end]):
                yield " ".join(words[start:end])
