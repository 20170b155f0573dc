from uuid import UUID

from sqlalchemy import or_, update

from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.media.models import Media
from dropslip.tasks.models import Stop


def build_missing_media_error(key: str) -> ApiError:
    return ApiError(404, ErrorCode.MEDIA_NOT_FOUND, f"No unused upload of this member has key={key}.")


def attach_media(uploader_id: UUID, keys: list[str], stop: Stop) -> None:
    """Binds the member's own uploads to `stop`. An image never serves two stops."""
    if not keys:
        return
    attached_keys = db.session.scalars(
        update(Media)
        .where(Media.key.in_(keys), Media.uploader_id == uploader_id)
        .where(or_(Media.stop_id.is_(None), Media.stop_id == stop.id))
        .values(stop_id=stop.id)
        .returning(Media.key)
    )
    missing_keys = set(keys) - set(attached_keys)
    if missing_keys:
        raise build_missing_media_error(min(missing_keys))
