from typing import Any

from flask import Response

from dropslip.api.blueprint import Blueprint
from dropslip.api.downloads import FILE_SCHEMA, XLSX_CONTENT_TYPE, send_download
from dropslip.api.fields import Body
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.members.models import OFFICE_ROLES
from dropslip.reports.export import iterate_export_rows
from dropslip.reports.figures import build_report
from dropslip.reports.schemas import DateRangeSchema, ExportFormat, ExportQuerySchema, ReportSchema
from dropslip.reports.spreadsheets import write_csv, write_xlsx

WRITERS = {
    ExportFormat.CSV: (write_csv, "text/csv"),
    ExportFormat.XLSX: (write_xlsx, XLSX_CONTENT_TYPE),
}

blueprint = Blueprint("reports", __name__, url_prefix="/reports")


@blueprint.get("")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(DateRangeSchema, location="query")
@blueprint.response(200, ReportSchema)
def get_report(query: Body) -> dict[str, Any]:
    return build_report(get_current_member(), query)


@blueprint.get("/export")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(ExportQuerySchema, location="query")
@blueprint.response(200, FILE_SCHEMA, content_type="*/*")
def export_stops(query: Body) -> Response:
    """Up to 20,000 stops."""
    write_rows, content_type = WRITERS[query["format"]]
    content = write_rows(iterate_export_rows(get_current_member(), query))
    return send_download(content, f"stops-{query['start_date']}-{query['end_date']}.{query['format']}", content_type)
