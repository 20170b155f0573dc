from phonenumbers import SUPPORTED_REGIONS

from dropslip.api.blueprint import Blueprint
from dropslip.api.fields import Body
from dropslip.auth.guard import get_current_member, require_roles
from dropslip.companies.models import Company
from dropslip.companies.schemas import CompanyOptionsSchema, CompanySchema, CompanyUpdateSchema, get_time_zones
from dropslip.database import db
from dropslip.members.models import Role
from dropslip.realtime.changes import get_company_room, publish_change

blueprint = Blueprint("companies", __name__)


@blueprint.get("/company")
@require_roles(*Role)
@blueprint.response(200, CompanySchema)
def get_company() -> Company:
    return get_current_member().company


@blueprint.patch("/company")
@require_roles(Role.ADMIN)
@blueprint.arguments(CompanyUpdateSchema)
@blueprint.response(200, CompanySchema)
def update_company(body: Body) -> Company:
    company = get_current_member().company
    for name, value in body.items():
        setattr(company, name, value)
    publish_change(get_company_room(company.id), ["companies", "session"])
    db.session.commit()
    return company


@blueprint.get("/company/options")
@require_roles(Role.ADMIN)
@blueprint.response(200, CompanyOptionsSchema)
def get_company_options() -> Body:
    """Lists the values that `time_zone` and `phone_region` accept."""
    return {"time_zones": sorted(get_time_zones()), "phone_regions": sorted(SUPPORTED_REGIONS)}
