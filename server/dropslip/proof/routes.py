from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("proof", __name__)
