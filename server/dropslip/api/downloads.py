"""Responses that are files."""

from io import BytesIO

from flask import Response, send_file

FILE_SCHEMA = {"type": "string", "format": "binary"}
XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def send_download(content: bytes, file_name: str, content_type: str) -> Response:
    response = send_file(BytesIO(content), content_type, as_attachment=True, download_name=file_name)
    response.headers["Cache-Control"] = "no-store"
    return response
