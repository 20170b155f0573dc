from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("reports", __name__)
