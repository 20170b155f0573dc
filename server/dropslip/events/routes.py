from dropslip.api.blueprint import Blueprint
from dropslip.events import models  # noqa: F401
from dropslip.media import attachment  # noqa: F401
from dropslip.notifications import recording  # noqa: F401
from dropslip.positions import models as position_models  # noqa: F401

blueprint = Blueprint("events", __name__)
