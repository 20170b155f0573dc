"""The object store: one file per key under MEDIA_DIRECTORY."""

import os
from pathlib import Path
from uuid import uuid4

from flask import Response, current_app, send_file
from werkzeug.utils import secure_filename

from dropslip.media.models import Media


def get_media_path(key: str) -> Path:
    file_name = secure_filename(key)
    media_directory: Path = current_app.config["MEDIA_DIRECTORY"]
    return media_directory / file_name[:2] / file_name


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_media_file(key: str, content: bytes) -> None:
    """Returns once the whole file would survive a power cut. On OSError, it leaves no partial file."""
    path = get_media_path(key)
    if not path.parent.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        sync_directory(path.parent.parent)
    temporary_path = path.with_name(f"{uuid4().hex}.tmp")
    try:
        with temporary_path.open("wb") as file:
            file.write(content)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)
    finally:
        temporary_path.unlink(missing_ok=True)
    sync_directory(path.parent)


def send_media_file(media: Media) -> Response:
    response = send_file(get_media_path(media.key), mimetype=media.content_type)
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
