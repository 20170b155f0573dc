from tests.access.case import OFFICE, AccessCase, Request
from tests.support.responses import read_json
from tests.support.tasks import create_task


def prepare_dismissal(company):
    create_task(company)
    (item,) = read_json(company.dispatcher.get("/attention"))["items"]
    return Request("/attention/dismissals", {"key": item["key"]})


CASES = [
    AccessCase("GET /attention", OFFICE, lambda company: Request("/attention"), names_record=False),
    AccessCase("GET /attention/count", OFFICE, lambda company: Request("/attention/count"), names_record=False),
    AccessCase("POST /attention/dismissals", OFFICE, prepare_dismissal),
]
