from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("deliveries", __name__)
