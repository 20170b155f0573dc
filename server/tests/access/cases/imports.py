from tests.access.case import OFFICE, AccessCase, Request
from tests.imports.review import build_file, build_row, build_upload_options, upload_rows

IMPORT_RULE = "/imports/<uuid:import_id>"
STOP_RULE = f"{IMPORT_RULE}/stops/<int(max=2147483647):row_number>"
TASK_BODY = {"ref": "N-9", "delivery_date": "2027-05-21", "driver_id": None}


def prepare_upload(company):
    return Request("/imports", options=build_upload_options(build_file([build_row(company)])))


def prepare_task_change(company):
    review = upload_rows(company, {})
    return Request(f"{review.path}/tasks/{review.list_tasks()[0]['id']}", TASK_BODY)


def build_import_case(route, path_suffix="", json=None):
    return AccessCase(route, OFFICE, lambda company: Request(upload_rows(company, {}).path + path_suffix, json))


CASES = [
    AccessCase("POST /imports", OFFICE, prepare_upload, names_record=False),
    AccessCase("GET /imports", OFFICE, lambda _company: Request("/imports"), names_record=False),
    AccessCase("GET /imports/template", OFFICE, lambda _company: Request("/imports/template"), names_record=False),
    build_import_case(f"GET {IMPORT_RULE}"),
    build_import_case(f"PATCH {IMPORT_RULE}", json={"grouping": "none"}),
    build_import_case(f"DELETE {IMPORT_RULE}"),
    build_import_case(f"GET {IMPORT_RULE}/stops", "/stops"),
    build_import_case(f"GET {STOP_RULE}", "/stops/2"),
    build_import_case(f"PATCH {STOP_RULE}", "/stops/2", {"is_skipped": True}),
    build_import_case(f"POST {STOP_RULE}/task", "/stops/2/task", TASK_BODY),
    build_import_case(f"GET {IMPORT_RULE}/tasks", "/tasks"),
    AccessCase(f"PUT {IMPORT_RULE}/tasks/<uuid:task_id>", OFFICE, prepare_task_change),
    build_import_case(f"POST {IMPORT_RULE}/accept-pins", "/accept-pins"),
    build_import_case(f"POST {IMPORT_RULE}/skip-unfixed", "/skip-unfixed"),
    build_import_case(f"POST {IMPORT_RULE}/commit", "/commit", {"publish": False}),
]
