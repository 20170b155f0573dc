"""Large files. The broker is replaced by a list, so that each test decides when a job runs."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from dropslip.database import db, get_current_time
from dropslip.imports import jobs, processing, service
from dropslip.imports.models import DeliveryImport
from tests.imports.files import build_xlsx
from tests.imports.review import Review, upload_rows
from tests.support.responses import read_error


@pytest.fixture(autouse=True)
def queued_ids(monkeypatch):
    monkeypatch.setattr(service, "MAX_SMALL_ROW_COUNT", 2)
    monkeypatch.setattr(processing, "CHECK_BATCH_SIZE", 2)
    import_ids = []
    monkeypatch.setattr(jobs.process_large_import, "delay", import_ids.append)
    return import_ids


@pytest.fixture
def review(company):
    return upload_rows(company, {}, {}, {})


def run_job(app, job, *arguments):
    with app.app_context():
        job.run(*arguments)


def set_idle_time(app, review, idle_time):
    with app.app_context():
        statement = update(DeliveryImport).where(DeliveryImport.id == review.id)
        db.session.execute(statement.values(updated_at=get_current_time() - idle_time))
        db.session.commit()


def test_large_file_is_queued(review, queued_ids):
    assert (review.get()["status"], queued_ids) == ("reading", [review.id])


def test_import_cannot_be_committed_while_it_is_processed(review):
    assert read_error(review.send_commit()) == (409, "import_not_editable")


def test_job_that_runs_twice_gives_one_review(app, review):
    for _ in range(2):
        run_job(app, jobs.process_large_import, review.id)

    assert [task["stop_count"] for task in review.list_tasks()] == [3]


def test_interrupted_job_keeps_its_progress_and_resumes(app, review, monkeypatch):
    def lose_connection(_delivery_import):
        raise ConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(processing, "assign_tasks", lose_connection)
        with pytest.raises(ConnectionError):
            run_job(app, jobs.process_large_import, review.id)
    assert review.get()["counts"]["checked_count"] == 2

    run_job(app, jobs.process_large_import, review.id)

    assert review.get()["counts"]["ready_count"] == 3


def test_stalled_import_is_queued_again(app, review, queued_ids):
    set_idle_time(app, review, timedelta(minutes=2))

    run_job(app, jobs.retry_stalled_imports)

    assert queued_ids.count(review.id) == 2


def test_import_that_never_advances_fails(app, review):
    for _ in range(jobs.MAX_RETRY_COUNT + 1):
        set_idle_time(app, review, timedelta(minutes=2))
        run_job(app, jobs.retry_stalled_imports)

    assert (review.get()["status"], review.get()["error_code"]) == ("failed", "import_failed")


def test_fault_in_a_large_workbook_is_reported_by_the_job(app, company, monkeypatch):
    monkeypatch.setattr(service, "MAX_SMALL_WORKBOOK_BYTES", 0)
    review = Review(company, build_xlsx([["Customer", "Address"]]))

    run_job(app, jobs.process_large_import, review.id)

    assert review.get()["error_code"] == "import_no_rows"


def test_abandoned_import_is_deleted(app, company, review):
    set_idle_time(app, review, timedelta(days=8))

    run_job(app, jobs.delete_abandoned_imports)

    assert company.dispatcher.get(review.path).status_code == 404
