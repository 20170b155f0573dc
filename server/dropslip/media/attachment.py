from sqlalchemy import or_, update

from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.media.models import Media
from dropslip.members.models import Member
from dropslip.tasks.models import Stop


def attach_media(uploader: Member, keys: list[str], stop: Stop) -> None:
    """Binds the member's own uploads to `stop`. An image never serves two stops."""
    if not keys:
        return
    attached_keys = db.session.scalars(
        update(Media)
        .where(Media.key.in_(keys), Media.uploader_id == uploader.id)
        .where(or_(Media.stop_id.is_(None), Media.stop_id == stop.id))
        .values(stop_id=stop.id)
        .returning(Media.key)
    )
    missing_keys = set(keys) - set(attached_keys)
    if missing_keys:
        raise ApiError(404, ErrorCode.MEDIA_NOT_FOUND, f"No unused upload of this member has key={min(missing_keys)}.")
