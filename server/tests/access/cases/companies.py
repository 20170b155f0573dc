from tests.access.case import ROLES, AccessCase, Request

CASES = [
    AccessCase("GET /company", ROLES, lambda _: Request("/company"), names_record=False),
    AccessCase("PATCH /company", ("admin",), lambda _: Request("/company", {"name": "Acme"}), names_record=False),
    AccessCase("GET /company/options", ("admin",), lambda _: Request("/company/options"), names_record=False),
]
