from tests.access.case import OFFICE, AccessCase, Request

CASES = [
    AccessCase("GET /addresses", OFFICE, lambda _company: Request("/addresses?query=Alder"), names_record=False),
    AccessCase("GET /addresses/main-town", OFFICE, lambda _: Request("/addresses/main-town"), names_record=False),
]
