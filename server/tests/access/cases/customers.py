from tests.access.case import OFFICE, AccessCase, Request

CUSTOMER = {"name": "Greenleaf Florist"}


def build_customer_case(method, suffix="", json=None):
    return AccessCase(
        f"{method} /customers/<uuid:customer_id>{suffix}",
        OFFICE,
        lambda company: Request(f"/customers/{company.customer_id}{suffix}", json),
    )


CASES = [
    AccessCase("GET /customers", OFFICE, lambda _: Request("/customers"), names_record=False),
    AccessCase("POST /customers", OFFICE, lambda _: Request("/customers", CUSTOMER), names_record=False),
    build_customer_case("GET"),
    build_customer_case("PUT", json=CUSTOMER),
    build_customer_case("GET", "/addresses"),
]
