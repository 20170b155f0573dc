from tests.access.case import AccessCase, Request
from tests.support.deliveries import create_accepted_stop


def prepare_detail(company):
    return Request(f"/stops/{create_accepted_stop(company)['id']}")


CASES = [
    AccessCase("GET /stops", ("customer",), lambda _: Request("/stops"), names_record=False),
    AccessCase("GET /stops/<uuid:stop_id>", ("customer",), prepare_detail),
]
