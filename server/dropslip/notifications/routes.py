from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("notifications", __name__)
