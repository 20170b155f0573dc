from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("positions", __name__)
