from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("session", __name__)
