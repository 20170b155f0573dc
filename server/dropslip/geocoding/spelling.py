"""Typo tolerance by symmetric deletion: one inserted, deleted, replaced or swapped letter."""

from functools import lru_cache

# A shorter name is one letter away from too many others.
MIN_TYPO_LENGTH = 4
MAX_TYPO_LENGTH = 40


@lru_cache(maxsize=10_000)
def list_spellings(key: str) -> frozenset[str]:
    """Returns `key` and each form of it that lacks one letter. Digits stay: 11th is no typo for 12th."""
    if not MIN_TYPO_LENGTH <= len(key) <= MAX_TYPO_LENGTH:
        return frozenset({key})
    shortened = (key[:index] + key[index + 1 :] for index, letter in enumerate(key) if not letter.isdigit())
    return frozenset({key, *shortened})


def is_similar(key: str, other_key: str) -> bool:
    return abs(len(key) - len(other_key)) <= 1 and not list_spellings(key).isdisjoint(list_spellings(other_key))
