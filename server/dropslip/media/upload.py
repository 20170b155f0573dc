"""Stores an upload once per client id."""

import hashlib

from flask import current_app
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from dropslip.api.idempotency import hash_content, require_same_content
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.media.images import normalize_image
from dropslip.media.models import Media
from dropslip.media.storage import write_media_file
from dropslip.members.models import Member

KEY_LENGTH = 32


def store_upload(uploader: Member, client_id: str, content: bytes) -> str:
    """Returns the key. The file is on disk before its row commits, so a key never names a missing file."""
    image = normalize_image(content)
    content_hash = hashlib.sha256(content).hexdigest()
    # Derived from the request, so that a retry after a crash overwrites the file instead of orphaning it.
    key = hash_content(uploader.id, client_id)[:KEY_LENGTH]
    is_new = db.session.scalar(
        insert(Media)
        .values(
            key=key,
            company_id=uploader.company_id,
            uploader_id=uploader.id,
            client_id=client_id,
            content_hash=content_hash,
            content_type=image.content_type,
        )
        .on_conflict_do_nothing()
        .returning(Media.key)
    )
    if not is_new:
        require_same_content(
            client_id, db.session.scalar(select(Media.content_hash).where(Media.key == key)), content_hash
        )
        return key
    try:
        write_media_file(key, image.content)
    except OSError as error:
        current_app.logger.error("MEDIA_DIRECTORY is not writable: %s", error)
        raise ApiError(503, ErrorCode.SERVICE_UNAVAILABLE, "The media volume is full or not writable.") from error
    return key
