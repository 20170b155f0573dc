from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, bindparam, or_, update

from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.media.models import Media

# Built once, because most receipts run it.
ATTACH_MEDIA = (
    update(Media)
    .where(Media.key == any_(bindparam("keys", type_=ARRAY(Text))), Media.uploader_id == bindparam("member_id"))
    .where(or_(Media.stop_id.is_(None), Media.stop_id == bindparam("target_stop_id")))
    .values(stop_id=bindparam("target_stop_id"))
    .returning(Media.key)
)


def build_missing_media_error(key: str) -> ApiError:
    return ApiError(404, ErrorCode.MEDIA_NOT_FOUND, f"No unused upload of this member has key={key}.")


def attach_media(uploader_id: UUID, keys: list[str], stop_id: UUID) -> None:
    """Binds the member's own uploads to the stop. An image never serves two stops."""
    if not keys:
        return
    parameters = {"keys": keys, "member_id": uploader_id, "target_stop_id": stop_id}
    attached_keys = db.session.connection().scalars(ATTACH_MEDIA, parameters)
    missing_keys = set(keys) - set(attached_keys)
    if missing_keys:
        raise build_missing_media_error(min(missing_keys))
