from tests.access.case import OFFICE, ROLES, AccessCase, Request
from tests.support.deliveries import create_signed_stop
from tests.support.images import build_upload_form


def prepare_upload(_company):
    return Request("/media", options={"data": build_upload_form()})


def prepare_download(company):
    _stop, image_key = create_signed_stop(company)
    return Request(f"/media/{image_key}")


CASES = [
    AccessCase("GET /media/<key>", ROLES, prepare_download),
    AccessCase("POST /media", (*OFFICE, "driver"), prepare_upload, names_record=False),
]
