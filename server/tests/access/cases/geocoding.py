from tests.access.case import OFFICE, AccessCase, Request

CASES = [AccessCase("GET /addresses", OFFICE, lambda _company: Request("/addresses?query=Alder"), names_record=False)]
