from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("addresses", __name__)
