from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("operations", __name__)
