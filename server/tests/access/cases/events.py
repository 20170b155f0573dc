from tests.access.case import OFFICE, AccessCase, Request
from tests.access.cases.tasks import build_task_request
from tests.support.accounts import create_client_id
from tests.support.tasks import create_accepted_task, create_task, get_timestamp, start_stop


def build_answer_request(action, **fields):
    def prepare(company):
        body = {"client_id": create_client_id(), "at": get_timestamp()} | fields
        return Request(f"/tasks/{create_task(company)['id']}/{action}", body)

    return prepare


def prepare_event(company):
    attempt = start_stop(company, create_accepted_task(company)["stops"][0])
    return Request(f"/events/{create_client_id()}", attempt.build_event("arrived"))


def prepare_scan(company):
    attempt = start_stop(company, create_accepted_task(company)["stops"][0])
    return Request(f"/scans/{create_client_id()}", attempt.build_scan("PK-1"))


CASES = [
    AccessCase("POST /tasks/<uuid:task_id>/accept", ("driver",), build_answer_request("accept")),
    AccessCase("POST /tasks/<uuid:task_id>/decline", ("driver",), build_answer_request("decline", reason="Ill")),
    AccessCase("PUT /events/<client_id>", ("driver",), prepare_event),
    AccessCase("PUT /scans/<client_id>", ("driver",), prepare_scan),
    AccessCase("GET /tasks/<uuid:task_id>/events", OFFICE, build_task_request("/tasks/{id}/events")),
]
