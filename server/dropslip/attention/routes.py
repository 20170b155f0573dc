from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("attention", __name__)
