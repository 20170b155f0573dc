from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("media", __name__)
