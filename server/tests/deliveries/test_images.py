"""Which images a customer can open, in the app and through the tracking link."""

import pytest

from dropslip.media.jobs import delete_unattached_media
from dropslip.media.storage import get_media_path
from tests.support import tasks
from tests.support.clock import advance_clock
from tests.support.deliveries import create_accepted_stop, create_signed_stop, issue_tracking_path, upload_image
from tests.support.responses import read_json


@pytest.fixture(params=["app", "link"])
def fetch_image_status(request, client, company):
    def fetch(stop, key):
        if request.param == "app":
            return company.customer.get(f"/media/{key}").status_code
        return client.get(f"{issue_tracking_path(company, stop)}/{key}").status_code

    return fetch


@pytest.fixture
def stop(company):
    return create_accepted_stop(company)


@pytest.fixture
def key(company):
    return upload_image(company.driver)


def test_receipt_image_is_visible(company, fetch_image_status):
    assert fetch_image_status(*create_signed_stop(company)) == 200


def test_receipt_is_hidden_until_the_stop_is_completed(company, stop, key, fetch_image_status):
    read_json(tasks.arrive_at_stop(company, stop).sign(image_key=key))
    assert fetch_image_status(stop, key) == 404


def test_retaken_receipt_is_hidden(company, stop, key, fetch_image_status):
    attempt = tasks.arrive_at_stop(company, stop)
    attempt.sign(image_key=key)
    attempt.sign()
    read_json(attempt.complete())
    assert fetch_image_status(stop, key) == 404


def test_feedback_photo_is_hidden(company, stop, key, fetch_image_status):
    attempt = tasks.arrive_at_stop(company, stop)
    attempt.report("failed", photo_keys=[key])
    read_json(attempt.complete())
    assert fetch_image_status(stop, key) == 404


def test_receipt_of_a_failed_attempt_is_hidden(company, stop, key, fetch_image_status):
    attempt = tasks.arrive_at_stop(company, stop)
    attempt.sign(image_key=key)
    attempt.report("failed")
    read_json(attempt.complete())
    assert fetch_image_status(stop, key) == 404


def test_driver_who_became_a_customer_cannot_open_their_uploads(company, stop, key):
    tasks.deliver_stop(company, stop, image_key=key)
    company.admin.put(f"/members/{company.driver.id}/role", {"role": "customer", "customer_id": company.add_customer()})
    assert company.driver.get(f"/media/{key}").status_code == 404


def test_receipt_that_the_office_corrected_is_hidden(company, fetch_image_status):
    stop, key = create_signed_stop(company)
    read_json(tasks.record_outcome(company, stop, "failed"))
    assert fetch_image_status(stop, key) == 404


@pytest.mark.parametrize(("decision", "expected_status"), [(None, 404), ("dismiss", 404), ("apply", 200)])
def test_conflicts_receipt_is_visible_once_applied(company, stop, key, fetch_image_status, decision, expected_status):
    company.dispatcher.post(f"/tasks/{stop['task_id']}/cancel")
    attempt = tasks.sync_offline_delivery(company, stop, image_key=key)
    if decision:
        read_json(company.dispatcher.post(f"/office/conflicts/{decision}", {"attempt_id": attempt.id}))
    assert fetch_image_status(stop, key) == expected_status


def test_new_customer_never_sees_the_signature_collected_for_the_old_one(company, key, fetch_image_status):
    old_stop = create_accepted_stop(company, customer_id=company.add_customer())
    task = read_json(tasks.edit_stop(company, {"id": old_stop["task_id"]}, customer_id=company.customer_id))
    attempt = tasks.sync_offline_delivery(company, old_stop, image_key=key)
    read_json(company.dispatcher.post("/office/conflicts/apply", {"attempt_id": attempt.id}))
    new_stop = next(stop for stop in task["stops"] if stop["id"] != old_stop["id"])
    assert fetch_image_status(new_stop, key) == 404


def test_cleanup_deletes_only_uploads_unattached_for_30_days(app, company):
    unattached_key, (_stop, attached_key) = upload_image(company.driver), create_signed_stop(company)
    with advance_clock(days=2):
        recent_key = upload_image(company.driver)
    with advance_clock(days=31), app.app_context():
        delete_unattached_media.run()
        kept_keys = [key for key in (unattached_key, attached_key, recent_key) if get_media_path(key).exists()]
    assert kept_keys == [attached_key, recent_key]


def test_office_can_open_an_issue_photo(company, stop, key):
    read_json(tasks.start_stop(company, stop).report("retry", photo_keys=[key]))
    assert company.dispatcher.get(f"/media/{key}").status_code == 200


def test_driver_with_another_task_cannot_open_a_receipt(company):
    _stop, key = create_signed_stop(company)
    tasks.create_accepted_task(company, driver=company.other_driver)
    assert company.other_driver.get(f"/media/{key}").status_code == 404


def test_office_of_another_company_with_stops_cannot_open_a_receipt(company, other_company):
    _stop, key = create_signed_stop(company)
    tasks.create_task(other_company)
    assert other_company.dispatcher.get(f"/media/{key}").status_code == 404
