from urllib.parse import urlsplit
from uuid import UUID

from dropslip.tracking.opt_outs import build_opt_out_key, build_unsubscribe_url
from tests.access.case import OFFICE, AccessCase, Request
from tests.support.deliveries import create_accepted_stop, create_signed_stop, issue_tracking_path


def build_link_case(method, suffix=""):
    return AccessCase(
        f"{method} /stops/<uuid:stop_id>/tracking-link{suffix}",
        (*OFFICE, "customer"),
        lambda company: Request(f"/stops/{create_accepted_stop(company)['id']}/tracking-link{suffix}"),
    )


def prepare_page(company):
    return Request(issue_tracking_path(company, create_accepted_stop(company)))


def prepare_image(company):
    stop, image_key = create_signed_stop(company)
    return Request(f"{issue_tracking_path(company, stop)}/{image_key}")


def prepare_unsubscription(company):
    with company.app.app_context():
        return Request(urlsplit(build_unsubscribe_url(build_opt_out_key(UUID(company.id), "jo@example.com"))).path)


CASES = [
    build_link_case("GET"),
    build_link_case("PUT"),
    build_link_case("POST", "/reissue"),
    build_link_case("DELETE"),
    AccessCase("GET /track/<token>", None, prepare_page),
    AccessCase("GET /track/<token>/<key>", None, prepare_image),
    AccessCase("GET /unsubscribe/<token>", None, prepare_unsubscription),
    AccessCase("POST /unsubscribe/<token>", None, prepare_unsubscription),
]
