"""Matches a file's headers to import fields."""

import re
from collections.abc import Sequence

from dropslip.geocoding.normalization import build_text_key
from dropslip.imports.reader.fields import HEADERS_BY_FIELD, ImportField

# The zero-based index of the column that holds each field.
ColumnMapping = dict[ImportField, int]

_DESTINATION_QUALIFIER = re.compile(r"\b(?:shipping|ship to|ship|drop off|dropoff|destination|delivery)\b")
_BILLING_QUALIFIER = re.compile(r"\bbilling\b")
_NUMBER_WORD = re.compile(r"\b(?:number|num|nr|numero|n)\b")
# A billing address may be anywhere, so only the ways to reach the buyer are taken from billing columns.
_BILLING_FIELDS = (ImportField.CONTACT_PHONE, ImportField.RECIPIENT_EMAIL)
_DESTINATION_RANK, _PLAIN_RANK, _BILLING_RANK = range(3)
_LINE_ITEM_HEADER = "lineitemname"


def _compact_header(header_key: str) -> str:
    return _NUMBER_WORD.sub("no", header_key).replace(" ", "")


_FIELDS_BY_HEADER = {
    _compact_header(build_text_key(header)): (field, header_rank)
    for field, headers in HEADERS_BY_FIELD.items()
    for header_rank, header in enumerate(headers.split(","))
}


def match_columns(headers: Sequence[str]) -> ColumnMapping:
    """Returns the best column for each field that some header names."""
    header_keys = [build_text_key(header.replace("#", " no")) for header in headers]
    matches = sorted((*match, index) for index, key in enumerate(header_keys) if (match := _match_header(key)))
    mapping: ColumnMapping = {}
    for _rank, field, index in matches:
        mapping.setdefault(field, index)
    # In a Shopify export, "Name" is the order number.
    if "name" in header_keys and _LINE_ITEM_HEADER in map(_compact_header, header_keys):
        name_index = header_keys.index("name")
        mapping = {field: index for field, index in mapping.items() if index != name_index}
        mapping[ImportField.ORDER_REFERENCE] = name_index
    return mapping


def _match_header(header_key: str) -> tuple[tuple[int, int], ImportField] | None:
    """Returns the field that `header_key` names, after the rank of this header among those that name it."""
    for qualifier_rank, bare_key in (
        (_PLAIN_RANK, header_key),
        (_DESTINATION_RANK, _DESTINATION_QUALIFIER.sub("", header_key)),
        (_BILLING_RANK, _BILLING_QUALIFIER.sub("", header_key)),
    ):
        field, header_rank = _FIELDS_BY_HEADER.get(_compact_header(bare_key), (None, 0))
        if field and (qualifier_rank != _BILLING_RANK or field in _BILLING_FIELDS):
            return (qualifier_rank, header_rank), field
    return None
