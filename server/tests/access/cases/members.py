from tests.access.case import OFFICE, AccessCase, Request
from tests.support.mail import create_address

ADMIN = ("admin",)


def build_member_case(method, suffix, roles, json=None):
    return AccessCase(
        f"{method} /members/<uuid:member_id>{suffix}",
        roles,
        lambda company: Request(f"/members/{company.other_driver.id}{suffix}", json),
    )


def prepare_invitation(company):
    body = {"email": create_address(), "role": "customer", "customer_id": company.customer_id}
    return Request("/members/invite", body)


CASES = [
    AccessCase("GET /members", OFFICE, lambda company: Request(f"/members?customer_id={company.customer_id}")),
    AccessCase("POST /members/invite", ADMIN, prepare_invitation),
    build_member_case("GET", "", OFFICE),
    build_member_case("GET", "/open-tasks", OFFICE),
    build_member_case("POST", "/resend", ADMIN),
    build_member_case("PUT", "/role", ADMIN, {"role": "dispatcher"}),
    build_member_case("POST", "/deactivate", ADMIN),
    build_member_case("POST", "/reactivate", ADMIN),
]
