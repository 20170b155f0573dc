from tests.access.case import ROLES, AccessCase, Request

CASES = [
    AccessCase("GET /notifications", ROLES, lambda _: Request("/notifications"), names_record=False),
    AccessCase("POST /notifications/read", ROLES, lambda _: Request("/notifications/read", {}), names_record=False),
]
