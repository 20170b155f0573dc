from tests.access.case import OFFICE, AccessCase, Request

CASES = [
    AccessCase(
        "GET /search/stops", OFFICE, lambda company: Request(f"/search/stops?q=a&customer_id={company.customer_id}")
    ),
    AccessCase("GET /search/tasks", OFFICE, lambda company: Request("/search/tasks?q=R-1"), names_record=False),
]
