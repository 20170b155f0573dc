from tests.access.case import OFFICE, AccessCase, Request
from tests.support.images import build_upload_form


def prepare_upload(_company):
    return Request("/media", options={"data": build_upload_form()})


CASES = [
    AccessCase("POST /media", (*OFFICE, "driver"), prepare_upload, names_record=False),
]
