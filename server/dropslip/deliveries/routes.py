from uuid import UUID

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.api.pagination import Page
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.deliveries import listing
from dropslip.deliveries.schemas import DeliveryPageSchema, DeliveryQuerySchema, DeliverySchema
from dropslip.deliveries.view import Delivery, build_delivery
from dropslip.members.models import Role
from dropslip.tasks.visibility import get_visible_stop

blueprint = Blueprint("deliveries", __name__)


@blueprint.get("/stops")
@require_roles(Role.CUSTOMER)
@blueprint.arguments(DeliveryQuerySchema, location="query")
@blueprint.response(200, DeliveryPageSchema)
def list_deliveries(query: Body) -> Page[Delivery]:
    """Lists the customer's deliveries: today's, then upcoming ones, then earlier ones."""
    return listing.list_deliveries(get_current_member(), query)


@blueprint.get("/stops/<uuid:stop_id>")
@require_roles(Role.CUSTOMER)
@blueprint.response(200, DeliverySchema)
def get_delivery(stop_id: UUID) -> Delivery:
    """Returns the delivery that a stop belongs to, even if that stop was moved or rescheduled since."""
    return build_delivery(listing.find_current_stop(get_visible_stop(get_current_member(), stop_id)))
