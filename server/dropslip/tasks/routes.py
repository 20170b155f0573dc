from dropslip.api.blueprint import Blueprint

blueprint = Blueprint("tasks", __name__)
