from tests.access.case import OFFICE, AccessCase, Request
from tests.support.accounts import create_client_id
from tests.support.tasks import PIN, build_transfer, create_accepted_task, create_conflict, fail_stop


def create_stop(company):
    return create_accepted_task(company)["stops"][0]


def prepare_move(company):
    stop = create_stop(company)
    return Request(f"/office/tasks/{stop['task_id']}/move", build_transfer(company) | {"stop_ids": [stop["id"]]})


def prepare_reschedule(company):
    stop = fail_stop(company, create_stop(company)).stop
    return Request(f"/office/stops/{stop['id']}/reschedule", build_transfer(company))


def prepare_outcome(company):
    body = {"client_id": create_client_id(), "outcome": "delivered", "reason": "Phone died"}
    return Request(f"/office/stops/{create_stop(company)['id']}/outcome", body)


def build_stop_request(path, body=None):
    return lambda company: Request(path.format(**create_stop(company)), body)


def build_conflict_request(path):
    return lambda company: Request(path, {"attempt_id": create_conflict(company).id})


CASES = [
    AccessCase("GET /office/stops/<uuid:stop_id>", OFFICE, build_stop_request("/office/stops/{id}")),
    AccessCase("POST /office/tasks/<uuid:task_id>/move", OFFICE, prepare_move),
    AccessCase("POST /office/stops/<uuid:stop_id>/reschedule", OFFICE, prepare_reschedule),
    AccessCase("POST /office/stops/<uuid:stop_id>/outcome", OFFICE, prepare_outcome),
    AccessCase("PUT /office/stops/<uuid:stop_id>/pin", OFFICE, build_stop_request("/office/stops/{id}/pin", PIN)),
    AccessCase("POST /office/conflicts/apply", OFFICE, build_conflict_request("/office/conflicts/apply")),
    AccessCase("POST /office/conflicts/dismiss", OFFICE, build_conflict_request("/office/conflicts/dismiss")),
]
