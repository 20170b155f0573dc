from tests.access.case import OFFICE, AccessCase, Request
from tests.access.cases.tasks import build_task_request
from tests.support.tasks import PIN, create_accepted_task, get_timestamp, start_stop


def prepare_position(company):
    task = create_accepted_task(company)
    start_stop(company, task["stops"][0])
    return Request("/positions", {"task_id": task["id"], "at": get_timestamp()} | PIN)


CASES = [
    AccessCase("PUT /positions", ("driver",), prepare_position),
    AccessCase("GET /positions", OFFICE, lambda company: Request("/positions"), names_record=False),
    AccessCase("GET /tasks/<uuid:task_id>/position", OFFICE, build_task_request("/tasks/{id}/position")),
]
