from functools import wraps

from flask import Response, request

from dropslip.api.blueprint import Blueprint
from dropslip.api.downloads import FILE_SCHEMA
from dropslip.api.fields import Body
from dropslip.auth.guard import View, get_current_member, require_roles
from dropslip.config import MULTIPART_OVERHEAD_BYTES
from dropslip.database import db
from dropslip.media.images import MAX_IMAGE_BYTES
from dropslip.media.schemas import MediaFileSchema, MediaFormSchema, MediaKeySchema
from dropslip.media.storage import send_media_file
from dropslip.media.upload import store_upload
from dropslip.media.visibility import get_visible_media
from dropslip.members.models import OFFICE_ROLES, Role

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES


def release_connection(view: View) -> View:
    """Ends the guard's transaction before the body is read, so that slow uploads cannot exhaust the pool."""

    @wraps(view)
    def run_view() -> object:
        db.session.commit()
        return view()

    return run_view


@blueprint.post("/media")
@require_roles(Role.DRIVER, *OFFICE_ROLES)
@release_connection
@blueprint.arguments(MediaFormSchema, location="form")
@blueprint.arguments(MediaFileSchema, location="files")
@blueprint.response(201, MediaKeySchema)
def upload_media(form: Body, files: Body) -> Body:
    """Stores a JPEG or PNG of up to 10 MB and 25 megapixels. Repeating the request returns the same key."""
    key = store_upload(get_current_member(), form["client_id"], files["file"].read())
    db.session.commit()
    return {"key": key}


@blueprint.get("/media/<key>")
@require_roles(*Role)
@blueprint.response(200, FILE_SCHEMA, content_type="image/*")
def get_media(key: str) -> Response:
    response = send_media_file(get_visible_media(get_current_member(), key))
    response.headers["Cache-Control"] = "private, max-age=86400"
    response.vary.add("Authorization")
    return response
