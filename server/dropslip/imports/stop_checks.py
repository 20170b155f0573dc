"""Checks one stop of an import against its settings, and finds its pin."""

from dataclasses import asdict

from dropslip.geocoding.coordinates import Point
from dropslip.geocoding.matches import AddressMatch, Precision
from dropslip.geocoding.service import Geocoder
from dropslip.imports.models import DeliveryImport, ImportGrouping, ImportPinStatus, ImportStop
from dropslip.imports.reader.cell_errors import CellErrorCode
from dropslip.imports.reader.fields import FieldValues, ImportField
from dropslip.imports.reader.stop_parsing import CellError, ParsedStop, parse_stop
from dropslip.imports.reader.stop_rows import SourceRow, StopRows, join_stop_rows

NAME_FIELDS = {ImportField.CUSTOMER_NAME, ImportField.RECIPIENT_NAME, ImportField.FIRST_NAME, ImportField.LAST_NAME}
COPIED_ATTRIBUTES = (
    "delivery_date",
    "order_reference",
    "customer_name",
    "account_number",
    "recipient_name",
    "recipient_email",
    "contact_phone",
    "expected_codes",
    "receipt_modes",
    "window_start",
    "window_end",
    "notes",
)
MAX_LABEL_LENGTH = 200


def has_name_column(delivery_import: DeliveryImport) -> bool:
    return not NAME_FIELDS.isdisjoint(delivery_import.mapping)


def load_stop_rows(stop: ImportStop) -> StopRows:
    """Returns the stop's rows with the dispatcher's edits applied."""
    source_rows = [
        SourceRow(row["number"], load_values(row["values"]), "" if stop.is_reviewed else row["extra_text"])
        for row in stop.source_rows
    ]
    stop_rows = join_stop_rows(source_rows)
    stop_rows.values |= load_values(stop.edits)
    return stop_rows


def load_values(values: dict[str, str]) -> FieldValues:
    return {ImportField(field): text for field, text in values.items()}


def check_stop(delivery_import: DeliveryImport, stop: ImportStop, geocoder: Geocoder) -> None:
    stop_rows = load_stop_rows(stop)
    date_order = delivery_import.date_order or delivery_import.detected_date_order
    parsed_stop = parse_stop(stop_rows, delivery_import.company.phone_region, date_order)
    for attribute in COPIED_ATTRIBUTES:
        setattr(stop, attribute, getattr(parsed_stop, attribute))
    if not stop_rows.values.get(ImportField.DELIVERY_DATE):
        stop.delivery_date = delivery_import.default_date
    errors = parsed_stop.errors
    if is_name_missing(delivery_import, stop_rows.values):
        errors = [*errors, CellError(stop.row_number, ImportField.CUSTOMER_NAME, "", CellErrorCode.MISSING_NAME)]
    stop.errors = [asdict(error) for error in errors]
    stop.skip_reason = stop_rows.skip_reason
    update_pin(stop, parsed_stop, geocoder)
    update_group(delivery_import, stop, stop_rows.values)
    stop.is_checked = True


def is_name_missing(delivery_import: DeliveryImport, values: FieldValues) -> bool:
    """A file with no name column at all raises one question instead of an error in every row."""
    has_name = values.get(ImportField.CUSTOMER_NAME) or values.get(ImportField.RECIPIENT_NAME)
    return not has_name and delivery_import.shipper_id is None and has_name_column(delivery_import)


def update_pin(stop: ImportStop, parsed_stop: ParsedStop, geocoder: Geocoder) -> None:
    """A pin stays, confirmed or not, for as long as what it was found from stays."""
    has_same_address = parsed_stop.address == stop.address
    stop.address = parsed_stop.address
    is_placed_by_hand = stop.lat is not None and stop.precision is None
    if has_same_address and is_placed_by_hand:
        return
    if parsed_stop.point:
        set_pin(stop, build_given_match(parsed_stop.point))
    elif not has_same_address or stop.precision == Precision.COORDINATES:
        matches = geocoder.search(parsed_stop.address) if parsed_stop.address else []
        set_pin(stop, matches[0] if matches else None)


def build_given_match(point: Point) -> AddressMatch:
    return AddressMatch(f"{point.lat}, {point.lng}", *point, Precision.COORDINATES, needs_confirmation=False)


def set_pin(stop: ImportStop, match: AddressMatch | None) -> None:
    if match is None:
        stop.lat = stop.lng = stop.precision = stop.match_label = None
        stop.pin_status = ImportPinStatus.MISSING
        return
    stop.lat, stop.lng, stop.precision, stop.match_label = match.lat, match.lng, match.precision, match.label
    stop.pin_status = ImportPinStatus.UNCONFIRMED if match.needs_confirmation else ImportPinStatus.CONFIRMED


def update_group(delivery_import: DeliveryImport, stop: ImportStop, values: FieldValues) -> None:
    """A stop stays in its task, also one that it was moved to, until its date or its grouping value changes."""
    grouping = delivery_import.grouping or ImportGrouping.NONE
    label = "" if grouping == ImportGrouping.NONE else values.get(ImportField(grouping), "")
    stop.group_label = " ".join(label.split())[:MAX_LABEL_LENGTH] or None
    stop.driver_text = values.get(ImportField.DRIVER, "")[:MAX_LABEL_LENGTH] or None
    label_key = (stop.group_label or "").casefold()
    group_key = f"{grouping}|{stop.delivery_date}|{label_key}" if stop.delivery_date else None
    if group_key != stop.group_key:
        stop.group_key = group_key
        stop.task_id = None
