from tests.access.case import OFFICE, AccessCase, Request

RANGE = "start_date=2027-03-01&end_date=2027-03-31"

CASES = [
    AccessCase("GET /reports", OFFICE, lambda company: Request(f"/reports?{RANGE}"), names_record=False),
    AccessCase(
        "GET /reports/export",
        OFFICE,
        lambda company: Request(f"/reports/export?{RANGE}&format=csv"),
        names_record=False,
    ),
]
