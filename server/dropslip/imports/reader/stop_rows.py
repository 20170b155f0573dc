"""Applies a column mapping to a table, and joins the rows of one order into one stop."""

from dataclasses import dataclass
from enum import StrEnum, auto

from dropslip.geocoding.normalization import build_text_key
from dropslip.imports.reader.cells import Row
from dropslip.imports.reader.column_matching import ColumnMapping
from dropslip.imports.reader.fields import FieldValues, ImportField
from dropslip.imports.reader.table import Table

# An order's rows add to these fields. They must agree on every other field.
_LIST_FIELDS = (ImportField.EXPECTED_CODES, ImportField.NOTES)
_CANCELLED_STATUSES = {"cancelled", "canceled", "wc cancelled", "refunded", "void", "voided", "annule", "annulee"}
_NEGATIVE_WORDS = {"", "no", "n", "false", "0", "non", "null"}


class SkipReason(StrEnum):
    CANCELLED = auto()
    # The row has text only in columns that are not imported.
    NO_VALUES = auto()


@dataclass(frozen=True)
class SourceRow:
    number: int
    values: FieldValues
    # Text beyond the header's last column, which an unquoted separator causes.
    extra_text: str = ""


@dataclass
class StopRows:
    """The rows of one stop, and their joined values."""

    rows: list[SourceRow]
    values: FieldValues

    @property
    def row_number(self) -> int:
        return self.rows[0].number

    @property
    def skip_reason(self) -> SkipReason | None:
        if not self.values:
            return SkipReason.NO_VALUES
        is_cancelled = (
            build_text_key(self.values.get(ImportField.ORDER_STATUS, "")) in _CANCELLED_STATUSES
            or build_text_key(self.values.get(ImportField.CANCELLED_AT, "")) not in _NEGATIVE_WORDS
        )
        return SkipReason.CANCELLED if is_cancelled else None


def join_stop_rows(source_rows: list[SourceRow]) -> StopRows:
    values: FieldValues = {}
    for row in reversed(source_rows):
        values |= row.values
    for field in _LIST_FIELDS:
        if texts := [row.values[field] for row in source_rows if field in row.values]:
            values[field] = "\n".join(dict.fromkeys(texts))
    return StopRows(source_rows, values)


def collect_stop_rows(table: Table, mapping: ColumnMapping) -> list[StopRows]:
    """A row continues an order that has its reference, unless their values differ."""
    row_groups: list[list[SourceRow]] = []
    # Keyed by order reference and address. A continuation row may leave the address empty.
    groups_by_order: dict[tuple[str, str], list[SourceRow]] = {}
    for row in table.rows:
        source_row = _map_row(row, table, mapping)
        order_reference = source_row.values.get(ImportField.ORDER_REFERENCE, "")
        order_key = (order_reference, build_text_key(source_row.values.get(ImportField.ADDRESS, "")))
        group = groups_by_order.get(order_key) if order_reference else None
        if group is None or not _continues_order(source_row, first_row=group[0]):
            group = []
            row_groups.append(group)
        group.append(source_row)
        groups_by_order[order_key] = groups_by_order[order_reference, ""] = group
    return [join_stop_rows(group) for group in row_groups]


def _continues_order(row: SourceRow, first_row: SourceRow) -> bool:
    return all(
        field in _LIST_FIELDS or build_text_key(first_row.values.get(field, text)) == build_text_key(text)
        for field, text in row.values.items()
    )


def _map_row(row: Row, table: Table, mapping: ColumnMapping) -> SourceRow:
    values = {
        field: row.cells[index] for field, index in mapping.items() if index < len(row.cells) and row.cells[index]
    }
    name_parts = [values.pop(ImportField.FIRST_NAME, ""), values.pop(ImportField.LAST_NAME, "")]
    if person_name := " ".join(filter(None, name_parts)):
        has_customer = ImportField.CUSTOMER_NAME in values
        values.setdefault(ImportField.RECIPIENT_NAME if has_customer else ImportField.CUSTOMER_NAME, person_name)
    if ImportField.ADDRESS in values:
        values[ImportField.ADDRESS] = _compose_address(values)
    extra_cells = row.cells[len(table.headers) :] if table.sheet_name is None else []
    return SourceRow(row.number, values, ", ".join(filter(None, extra_cells)))


def _compose_address(values: FieldValues) -> str:
    """Joins the address columns into one line, without a part that the address column already holds."""

    def join_values(*fields: ImportField) -> str:
        return " ".join(values[field] for field in fields if field in values)

    street_line = ", ".join(
        line.strip(" ,") for line in join_values(ImportField.HOUSE_NUMBER, ImportField.ADDRESS).splitlines()
    )
    known_words = f" {build_text_key(street_line.partition(',')[2])} "
    other_parts = [
        join_values(ImportField.ADDRESS_LINE_2),
        join_values(ImportField.CITY),
        join_values(ImportField.REGION, ImportField.POSTCODE),
        join_values(ImportField.COUNTRY),
    ]
    new_parts = [part for part in other_parts if part and f" {build_text_key(part)} " not in known_words]
    return ", ".join([street_line, *new_parts])
