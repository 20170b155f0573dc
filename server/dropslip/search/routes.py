from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("search", __name__)
