from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.geocoding import service
from dropslip.geocoding.area import find_main_town
from dropslip.geocoding.schemas import AddressMatchListSchema, AddressQuerySchema, MainTownSchema
from dropslip.members.models import OFFICE_ROLES

blueprint = Blueprint("addresses", __name__)


@blueprint.get("/addresses")
@require_roles(*OFFICE_ROLES)
@blueprint.arguments(AddressQuerySchema, location="query")
@blueprint.response(200, AddressMatchListSchema)
def search_addresses(query: Body) -> Body:
    """Find an address. The best match comes first, and each states its precision."""
    return {"items": service.search_addresses(get_current_member().company, query["query"])}


@blueprint.get("/addresses/main-town")
@require_roles(*OFFICE_ROLES)
@blueprint.response(200, MainTownSchema)
def get_main_town() -> Body:
    """Get the town where a map starts before the company has a pin."""
    return {"town": find_main_town(get_current_member().company)}
