"""Reads a file from end to end and describes the result as JSON."""

from typing import Any

from dropslip.imports.reader.cell_errors import CellErrorCode
from dropslip.imports.reader.column_matching import match_columns
from dropslip.imports.reader.dates import DateOrder
from dropslip.imports.reader.fields import ImportField
from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.stop_parsing import ParsedStop, detect_file_date_order, parse_stop
from dropslip.imports.reader.stop_rows import collect_stop_rows
from dropslip.imports.reader.table import read_table
from dropslip.imports.reader.unreadable_cells import check_cells_are_readable

Report = dict[str, list[dict[str, Any]]]


def build_report(content: bytes, phone_region: str, date_order: DateOrder | None = None) -> Report:
    """`stops` holds the stops that have no error, and `skipped` the rows that are not deliveries."""
    report: Report = {"stops": [], "errors": [], "skipped": []}
    try:
        table = read_table(content, phone_region)
        mapping = match_columns(table.headers)
        check_cells_are_readable(table, mapping)
    except ImportFileError as error:
        report["errors"].append(
            _describe_error(error.row_number, None, None, error.error_code) | {"message": str(error)}
        )
        return report
    if ImportField.ADDRESS not in mapping and ImportField.LATITUDE not in mapping:
        message = f"none of the headers {table.headers} names an address column"
        report["errors"].append(_describe_error(None, None, None, CellErrorCode.MISSING_ADDRESS) | {"message": message})
        return report
    all_stop_rows = collect_stop_rows(table, mapping)
    date_order = date_order or detect_file_date_order(all_stop_rows)
    for stop_rows in all_stop_rows:
        if stop_rows.skip_reason:
            report["skipped"].append({"row_number": stop_rows.row_number, "reason": stop_rows.skip_reason})
            continue
        stop = parse_stop(stop_rows, phone_region, date_order)
        for fault in stop.errors:
            column_name = table.headers[mapping[fault.field]] if fault.field in mapping else None
            report["errors"].append(_describe_error(fault.row_number, column_name, fault.cell_value, fault.error_code))
        if not stop.errors:
            report["stops"].append(_describe_stop(stop_rows.row_number, stop))
    return report


def _describe_error(
    row_number: int | None, column_name: str | None, cell_value: str | None, error_code: str
) -> dict[str, Any]:
    return {
        "row_number": row_number,
        "column_name": column_name,
        "cell_value": cell_value or None,
        "error_code": error_code,
    }


def _describe_stop(row_number: int, stop: ParsedStop) -> dict[str, Any]:
    return {
        "row_number": row_number,
        "task_ref": stop.task_ref,
        "delivery_date": stop.delivery_date and stop.delivery_date.isoformat(),
        "customer_name": stop.customer_name or stop.recipient_name,
        "address": stop.address,
        "contact_phone": stop.contact_phone,
        "expected_codes": stop.expected_codes or None,
    }
