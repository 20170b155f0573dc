from tests.access.case import AccessCase, Request

CASES = [
    AccessCase("GET /health", None, lambda _company: Request("/health")),
    AccessCase("GET /ready", None, lambda _company: Request("/ready")),
]
