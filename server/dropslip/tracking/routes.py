from uuid import UUID

from dropslip.api.blueprint import Blueprint
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db
from dropslip.errors import ApiError, ErrorCode
from dropslip.members.models import OFFICE_ROLES, Role
from dropslip.tasks.models import Stop, TaskStatus
from dropslip.tasks.visibility import get_visible_stop
from dropslip.tracking.links import (
    LinkState,
    TrackingLinkStatus,
    describe_link,
    get_link_state,
    lock_link,
    replace_token,
)
from dropslip.tracking.pages import pages
from dropslip.tracking.schemas import TrackingLinkSchema

# Never the driver, since the page shows the receipt code.
LINK_ROLES = (*OFFICE_ROLES, Role.CUSTOMER)

blueprint = Blueprint("tracking", __name__)
# Registered beside the API's blueprint, so that the HTML pages stay out of its description.
blueprint.record_once(lambda state: state.app.register_blueprint(pages))


def get_published_stop(stop_id: UUID) -> Stop:
    stop = get_visible_stop(get_current_member(), stop_id)
    if stop.task.status == TaskStatus.DRAFT:
        raise ApiError(409, ErrorCode.INVALID_TASK_STATUS, f"stop_id={stop_id} is in a draft, which has no link.")
    return stop


@blueprint.get("/stops/<uuid:stop_id>/tracking-link")
@require_roles(*LINK_ROLES)
@blueprint.response(200, TrackingLinkSchema)
def get_tracking_link(stop_id: UUID) -> LinkState:
    return get_link_state(get_published_stop(stop_id))


@blueprint.put("/stops/<uuid:stop_id>/tracking-link")
@require_roles(*LINK_ROLES)
@blueprint.response(200, TrackingLinkSchema)
def issue_tracking_link(stop_id: UUID) -> LinkState:
    """Returns the active link, or issues one if there is none."""
    link = lock_link(get_published_stop(stop_id))
    if describe_link(link).status != TrackingLinkStatus.ACTIVE:
        replace_token(link)
    db.session.commit()
    return describe_link(link)


@blueprint.post("/stops/<uuid:stop_id>/tracking-link/reissue")
@require_roles(*LINK_ROLES)
@blueprint.response(200, TrackingLinkSchema)
def reissue_tracking_link(stop_id: UUID) -> LinkState:
    """Issues a new link. The previous one stops working."""
    link = lock_link(get_published_stop(stop_id))
    replace_token(link)
    db.session.commit()
    return describe_link(link)


@blueprint.delete("/stops/<uuid:stop_id>/tracking-link")
@require_roles(*LINK_ROLES)
@blueprint.response(200, TrackingLinkSchema)
def revoke_tracking_link(stop_id: UUID) -> LinkState:
    """Turns the link off. E-mails carry no link until a member issues a new one."""
    link = lock_link(get_published_stop(stop_id))
    link.token = None
    db.session.commit()
    return describe_link(link)
