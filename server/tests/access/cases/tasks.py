from tests.access.case import OFFICE, AccessCase, Request
from tests.support.tasks import build_edit, build_task, create_task


def build_task_request(path, **task_fields):
    """Returns a `prepare` for a request with no body, about a new task."""
    return lambda company: Request(path.format(**create_task(company, **task_fields)))


def prepare_edit(company):
    task = create_task(company)
    return Request(f"/tasks/{task['id']}", build_edit(task, ref="R-edited"))


def prepare_reassignment(company):
    return Request(f"/tasks/{create_task(company)['id']}/reassign", {"driver_id": company.other_driver.id})


def prepare_counts(company):
    return Request(f"/tasks/counts?delivery_date={company.today}&driver_id={company.driver.id}")


CASES = [
    AccessCase("GET /tasks", (*OFFICE, "driver"), lambda company: Request("/tasks"), names_record=False),
    AccessCase("GET /tasks/counts", OFFICE, prepare_counts),
    AccessCase("POST /tasks", OFFICE, lambda company: Request("/tasks", build_task(company))),
    AccessCase("GET /tasks/<uuid:task_id>", OFFICE, build_task_request("/tasks/{id}")),
    AccessCase("PUT /tasks/<uuid:task_id>", OFFICE, prepare_edit),
    AccessCase("DELETE /tasks/<uuid:task_id>", OFFICE, build_task_request("/tasks/{id}", publish=False)),
    AccessCase("POST /tasks/<uuid:task_id>/reassign", OFFICE, prepare_reassignment),
    AccessCase("POST /tasks/<uuid:task_id>/cancel", OFFICE, build_task_request("/tasks/{id}/cancel")),
    AccessCase("GET /driver/tasks", ("driver",), lambda company: Request("/driver/tasks"), names_record=False),
    AccessCase("GET /driver/tasks/<uuid:task_id>", ("driver",), build_task_request("/driver/tasks/{id}")),
]
