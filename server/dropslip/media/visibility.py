"""An image is visible to its uploader, and to whoever may see the record that uses it."""

from sqlalchemy import select

from dropslip.database import db
from dropslip.deliveries.visibility import find_visible_receipt
from dropslip.errors import require_found
from dropslip.media.models import Media
from dropslip.members.models import Member, Role
from dropslip.tasks.models import Stop
from dropslip.tasks.visibility import select_visible_stops


def is_media_visible(member: Member, media: Media) -> bool:
    if media.uploader_id == member.id and member.role != Role.CUSTOMER:
        return True
    stop = db.session.scalar(select_visible_stops(member).where(Stop.id == media.stop_id))
    if stop is None:
        return False
    if member.role != Role.CUSTOMER:
        return True
    receipts = (find_visible_receipt(attempt) for attempt in stop.attempts)
    return any(receipt and receipt.image_key == media.key for receipt in receipts)


def get_visible_media(member: Member, key: str) -> Media:
    # PostgreSQL refuses a NUL in the comparison, and no key holds one.
    media = db.session.scalar(select(Media).where(Media.key == key)) if key.isalnum() else None
    return require_found(media if media and is_media_visible(member, media) else None, "key", key)
