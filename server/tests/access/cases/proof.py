from tests.access.case import OFFICE, AccessCase
from tests.access.cases.office import build_stop_request
from tests.access.cases.tasks import build_task_request

CASES = [
    AccessCase("GET /stops/<uuid:stop_id>/proof", (*OFFICE, "customer"), build_stop_request("/stops/{id}/proof")),
    AccessCase("GET /tasks/<uuid:task_id>/proof", OFFICE, build_task_request("/tasks/{id}/proof")),
]
