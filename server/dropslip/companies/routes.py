from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("companies", __name__)
