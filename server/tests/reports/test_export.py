import csv
from datetime import datetime
from io import BytesIO, StringIO
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from tests.support.tasks import build_stop, create_accepted_task, create_task, deliver_stop, start_stop

FORMULAS = ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "{=1+1}"]


def request_export(company, file_format):
    date = str(company.today)
    return company.dispatcher.get("/reports/export", start_date=date, end_date=date, format=file_format)


def read_csv_rows(company):
    return list(csv.DictReader(StringIO(request_export(company, "csv").data.decode("utf-8-sig"))))


def read_xlsx_rows(company):
    headers, *rows = load_workbook(BytesIO(request_export(company, "xlsx").data)).active.rows
    return [{header.value: cell for header, cell in zip(headers, row, strict=True)} for row in rows]


def test_row_holds_the_stop_and_its_proof(company, stop):
    deliver_stop(company, stop, receiver_name="Zoë Müller")
    expected = {
        "Driver": "Sam Okafor",
        "Status": "delivered",
        "Package codes": "PK-1|PK-2",
        "Received by": "Zoë Müller",
    }
    assert expected.items() <= read_csv_rows(company)[0].items()


def test_times_are_date_cells_in_the_company_zone(company):
    arrived_at = datetime.now(ZoneInfo(company.time_zone)).replace(microsecond=0)
    start_stop(company, create_accepted_task(company)["stops"][0]).arrive(at=arrived_at.isoformat())
    assert read_xlsx_rows(company)[0]["Arrived"].value == arrived_at.replace(tzinfo=None)


@pytest.mark.parametrize("text", FORMULAS[:4])
def test_formula_stays_text_in_csv(company, text):
    create_task(company, stops=[build_stop(company, recipient_name=text)])
    assert read_csv_rows(company)[0]["Recipient"] == f"'{text}"


@pytest.mark.parametrize("text", [*FORMULAS, "00123"])
def test_formula_stays_text_in_xlsx(company, text):
    create_task(company, stops=[build_stop(company, recipient_name=text)])
    cell = read_xlsx_rows(company)[0]["Recipient"]
    assert (cell.data_type, cell.value) == ("s", text)


def test_export_holds_no_draft_and_no_other_company(company, other_company):
    create_task(company, publish=False)
    create_task(other_company)
    assert read_csv_rows(company) == []


def test_cancelled_stop_is_exported_as_cancelled(company):
    company.dispatcher.post(f"/tasks/{create_task(company)['id']}/cancel")
    assert [row["Status"] for row in read_csv_rows(company)] == ["cancelled"]


@pytest.mark.parametrize(("stop_count", "expected_status"), [(2, 200), (3, 422)])
def test_export_refuses_more_rows_than_its_limit(company, monkeypatch, stop_count, expected_status):
    monkeypatch.setattr("dropslip.reports.export.MAX_ROW_COUNT", 2)
    create_task(company, stop_count)
    assert request_export(company, "xlsx").status_code == expected_status
