from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("imports", __name__)
