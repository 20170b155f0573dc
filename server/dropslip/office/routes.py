from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("office", __name__)
