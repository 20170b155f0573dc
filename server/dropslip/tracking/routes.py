from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("tracking", __name__)
