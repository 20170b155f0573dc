"""Drives an import through the API."""

import io

from tests.imports.files import build_csv
from tests.support.accounts import create_client_id
from tests.support.responses import read_json

KNOWN_ADDRESS = "12 Birch Street, Millbrook, CT"
UNKNOWN_NUMBER_ADDRESS = "88 Birch Street, Millbrook, CT"
UNKNOWN_ADDRESS = "3 Heron Way, Nowhereville"


def build_row(company, **cells):
    """Returns a row that is ready to publish. A cell that is None removes its column."""
    row = {
        "Task": "N-7",
        "Date": company.today.isoformat(),
        "Driver": company.driver.email,
        "Customer": "Lakeside Dental",
        "Address": KNOWN_ADDRESS,
        "Phone": "",
        "Barcode": "",
        "Receipt": "signature",
    } | cells
    return {header: cell for header, cell in row.items() if cell is not None}


def build_file(rows):
    return build_csv([list(rows[0]), *(row.values() for row in rows)])


def build_upload_options(content, client_id=None):
    return {
        "query_string": {"client_id": client_id or create_client_id()},
        "data": {"file": (io.BytesIO(content), "monday.csv")},
    }


def send_upload(company, content, client_id=None):
    return company.dispatcher.post("/imports", **build_upload_options(content, client_id))


def upload_rows(company, *rows):
    """Each of `rows` holds the cells that differ from a ready row."""
    return Review(company, build_file([build_row(company, **cells) for cells in rows]))


class Review:
    def __init__(self, company, content):
        self.user = company.dispatcher
        self.id = read_json(send_upload(company, content))["id"]
        self.path = f"/imports/{self.id}"

    def get(self):
        return read_json(self.user.get(self.path))

    def list_stops(self, **query):
        return read_json(self.user.get(f"{self.path}/stops", **query))["items"]

    def list_tasks(self):
        return read_json(self.user.get(f"{self.path}/tasks"))["items"]

    def change_settings(self, **settings):
        return read_json(self.user.patch(self.path, settings))

    def change_row(self, row_number, **changes):
        return read_json(self.user.patch(f"{self.path}/stops/{row_number}", changes))

    def change_task(self, task, **changes):
        body = {"ref": task["ref"], "delivery_date": task["delivery_date"], "driver_id": None} | changes
        assert self.user.put(f"{self.path}/tasks/{task['id']}", body).status_code == 204

    def send_commit(self, publish=True, **options):
        return self.user.post(f"{self.path}/commit", {"publish": publish, **options})

    def commit(self, publish=True, **options):
        """Returns every task of the company, with its stops."""
        read_json(self.send_commit(publish, **options))
        return self.list_company_tasks()

    def list_company_tasks(self):
        tasks = sorted(read_json(self.user.get("/tasks"))["items"], key=lambda task: task["ref"])
        return [read_json(self.user.get(f"/tasks/{task['id']}")) for task in tasks]
