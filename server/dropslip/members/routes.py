from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("members", __name__)
