import pytest

from tests.support.accounts import Tenant
from tests.support.deliveries import upload_image
from tests.support.pdf import read_pdf, read_pdf_images, read_pdf_text
from tests.support.responses import read_json
from tests.support.tasks import (
    PIN,
    accept_task,
    arrive_at_stop,
    build_stop,
    create_accepted_task,
    deliver_stop,
    end_route,
    fail_stop,
    get_task,
    record_outcome,
    remove_stop,
    reschedule_stop,
    start_stop,
)


def get_proof(user, stop):
    return user.get(f"/stops/{stop['id']}/proof")


def create_stop(company, **fields):
    return create_accepted_task(company, stops=[build_stop(company, **fields), build_stop(company)])["stops"][0]


def sign_for_stop(company, stop, **receipt_fields):
    return deliver_stop(company, stop, image_key=upload_image(company.driver), **receipt_fields)


@pytest.fixture
def retried_stop(company):
    """A first attempt with everything that only the office may see, then a delivery."""
    stop = create_stop(company, notes="Gate code 4411", order_reference="SO-1001")
    attempt = start_stop(company, stop)
    attempt.arrive(lat=PIN["lat"] + 0.01)
    attempt.scan("FOREIGN-1", matched=False)
    attempt.report("retry", note="Angry dog", photo_keys=[upload_image(company.driver, "red")])
    sign_for_stop(company, stop)
    return stop


OFFICE_TEXTS = ["Sam Okafor", "38.91720, -77.03690", "Far from delivery point", "FOREIGN-1", "Angry dog", "Stop 1"]
SHARED_TEXTS = [
    "Riverton Couriers",
    "SO-1001",
    "18 Alder Street",
    "PK-1, PK-2",
    "Recipient absent",
    "Attempt 2",
    "J. Rivera",
]


def test_office_copy_holds_every_attempt_in_full(company, retried_stop):
    text = read_pdf_text(get_proof(company.dispatcher, retried_stop))
    assert [expected for expected in OFFICE_TEXTS + SHARED_TEXTS if expected not in text] == []


def test_customer_copy_holds_only_what_the_customer_may_see(company, retried_stop):
    text = read_pdf_text(get_proof(company.customer, retried_stop))
    assert [entry for entry in [*OFFICE_TEXTS, *SHARED_TEXTS, "Gate code"] if entry in text] == SHARED_TEXTS


@pytest.mark.parametrize(("role", "expected_count"), [("dispatcher", 2), ("customer", 1)])
def test_only_the_office_copy_holds_issue_photos(company, retried_stop, role, expected_count):
    assert len(read_pdf_images(get_proof(getattr(company, role), retried_stop))) == expected_count


def test_customer_copy_leaves_out_a_corrected_receipt(company, stop):
    sign_for_stop(company, stop, receiver_name="Wrong Door")
    record_outcome(company, stop, "failed")
    text = read_pdf_text(get_proof(company.customer, stop))
    assert "Recorded by office" in text
    assert "Wrong Door" not in text


def test_failed_stop_has_a_proof(company, stop):
    fail_stop(company, stop)
    assert "Issue Recipient absent" in read_pdf_text(get_proof(company.dispatcher, stop))


def test_times_are_in_the_company_zone_with_their_offset(app):
    company = Tenant(app, time_zone="America/New_York")
    stop = create_stop(company)
    start_stop(company, stop).arrive(at="2026-07-01T14:31:00Z")
    assert "Arrived Jul 1, 2026, 10:31 AM (UTC-04:00)" in read_pdf_text(get_proof(company.dispatcher, stop))


def test_mismatched_code_is_not_called_verified(company, stop):
    attempt = arrive_at_stop(company, stop)
    attempt.enter_code("0000")
    attempt.complete()
    assert "Code, not verified" in read_pdf_text(get_proof(company.customer, stop))


def test_accented_name_prints(company, stop):
    sign_for_stop(company, stop, receiver_name="Zoë Łukasiewicz Nguyễn")
    assert "Zoë Łukasiewicz Nguyễn" in read_pdf_text(get_proof(company.dispatcher, stop))


def test_arabic_name_prints(company, stop):
    sign_for_stop(company, stop, receiver_name="سمير")
    # Text extraction does not keep the order of right-to-left letters.
    assert set("سمير") <= set(read_pdf_text(get_proof(company.dispatcher, stop)))


def test_markup_in_every_text_field_stays_text(app):
    markup = "<b>x</b> **y** {nb} \\(z"
    company = Tenant(app, name=markup)
    driver = company.add_member("driver", markup)
    fields = dict.fromkeys(["address", "recipient_name", "order_reference"], markup)
    stops = [build_stop(company, customer_id=company.add_customer(markup), expected_codes=[markup], **fields)]
    (stop,) = create_accepted_task(company, driver=driver, ref=markup, stops=stops)["stops"]
    attempt = arrive_at_stop(company, stop, driver)
    attempt.sign(image_key=upload_image(driver), receiver_name=markup, remark=markup)
    attempt.report("partial", note=markup)
    assert read_pdf_text(get_proof(company.dispatcher, stop)).count(markup) == 11


@pytest.mark.parametrize("language", ["fr", "ar"])
def test_proof_is_in_the_language_of_its_reader(company, retried_stop, language):
    reader = company.add_member("dispatcher", language=language)
    assert read_pdf(get_proof(reader, retried_stop)).root_object["/Lang"] == language


def test_rescheduled_delivery_has_one_proof(company, stop):
    fail_stop(company, stop)
    target = read_json(reschedule_stop(company, stop, driver_id=company.driver.id))
    accept_task(company.driver, target)
    sign_for_stop(company, get_task(company, target)["stops"][0])
    text = read_pdf_text(get_proof(company.customer, stop))
    assert text.index("Recipient absent") < text.index("J. Rivera")


def test_task_proof_holds_each_stop_that_was_not_withdrawn(company):
    task = create_accepted_task(company, 3)
    remove_stop(company, task, 1)
    text = read_pdf_text(company.dispatcher.get(f"/tasks/{task['id']}/proof"))
    assert [number for number in (1, 2, 3) if f"Stop {number} " in text] == [1, 3]


def test_customer_copy_numbers_only_the_visits(company, accepted_task, stop):
    start_stop(company, stop)
    end_route(company.driver, accepted_task)
    target = create_accepted_task(company)
    reschedule_stop(company, stop, target)
    sign_for_stop(company, get_task(company, target)["stops"][-1])
    assert "Attempt 1" in read_pdf_text(get_proof(company.customer, stop))


def test_customer_copy_says_that_the_stop_was_not_attempted(company, accepted_task, stop):
    start_stop(company, stop)
    end_route(company.driver, accepted_task)
    assert "Not attempted" in read_pdf_text(get_proof(company.customer, stop))
