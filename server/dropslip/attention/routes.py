from typing import Any

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page, PageQuerySchema
from dropslip.attention import service
from dropslip.attention.schemas import AttentionCountSchema, AttentionPageSchema, DismissalSchema
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.database import db
from dropslip.members.models import OFFICE_ROLES

blueprint = Blueprint("attention", __name__, url_prefix="/attention")


@blueprint.get("")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AttentionPageSchema)
def list_attention_items(query: Body) -> Page[dict[str, Any]]:
    return service.fetch_item_page(get_current_member(), query)


@blueprint.get("/count")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, AttentionCountSchema)
def get_attention_count() -> dict[str, int]:
    return {"item_count": service.count_items(get_current_member())}


@blueprint.post("/dismissals")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(DismissalSchema)
@blueprint.response(204)
def dismiss_attention_item(body: Body) -> None:
    service.dismiss_item(get_current_member(), body["key"])
    db.session.commit()
