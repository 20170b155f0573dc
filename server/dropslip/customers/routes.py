from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("customers", __name__)
