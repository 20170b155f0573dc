"""One delivered stop reads the same in the monitor, the customer's app, the tracking page and the PDF."""

import re
from io import BytesIO
from urllib.parse import urljoin

import pytest
from PIL import Image

from tests.support.accounts import Tenant
from tests.support.deliveries import create_accepted_stop, get_delivery, issue_tracking_path
from tests.support.images import encode_image, send_upload
from tests.support.pdf import read_pdf_images, read_pdf_text
from tests.support.responses import read_json
from tests.support.tasks import get_stop_detail, start_stop

RECEIVER_NAME = "Zoë Rivera"
INK_COLOR = (12, 34, 56)


@pytest.fixture(scope="module")
def company(app):
    return Tenant(app, time_zone="Asia/Tokyo")


@pytest.fixture(scope="module")
def delivered_stop(company):
    """The driver arrives at 10:31 and completes at 10:36, local time."""
    stop = create_accepted_stop(company)
    attempt = start_stop(company, stop)
    attempt.arrive(at=f"{company.today}T10:31:00+09:00")
    image_key = read_json(send_upload(company.driver, encode_image(color=INK_COLOR)))["key"]
    attempt.sign(receiver_name=RECEIVER_NAME, image_key=image_key)
    read_json(attempt.complete(at=f"{company.today}T10:36:00+09:00"))
    return stop


def read_color(image_bytes):
    return Image.open(BytesIO(image_bytes)).convert("RGB").getpixel((0, 0))


def assert_attempt_holds_proof(user, attempt):
    assert attempt["receipt"]["receiver_name"] == RECEIVER_NAME
    assert (attempt["arrived_at"][11:], attempt["ended_at"][11:]) == ("01:31:00+00:00", "01:36:00+00:00")
    assert read_color(user.get(f"/media/{attempt['receipt']['image_key']}").data) == INK_COLOR


def assert_text_holds_proof(text):
    assert [expected for expected in (RECEIVER_NAME, "10:31", "10:36") if expected not in text] == []


def test_monitor_shows_the_proof(company, delivered_stop):
    assert_attempt_holds_proof(company.dispatcher, get_stop_detail(company, delivered_stop)["attempts"][0])


def test_customer_app_shows_the_proof(company, delivered_stop):
    assert_attempt_holds_proof(company.customer, get_delivery(company, delivered_stop)["final_attempt"])


def test_tracking_page_shows_the_proof(company, client, delivered_stop):
    path = issue_tracking_path(company, delivered_stop)
    page = client.get(path).text
    assert_text_holds_proof(page)
    (image_url,) = re.findall(r'<img[^>]* src="([^"]+)"', page)
    assert read_color(client.get(urljoin(path, image_url)).data) == INK_COLOR


@pytest.mark.parametrize("role", ["dispatcher", "customer"])
def test_pdf_shows_the_proof(company, delivered_stop, role):
    response = getattr(company, role).get(f"/stops/{delivered_stop['id']}/proof")
    assert_text_holds_proof(read_pdf_text(response))
    assert [image.convert("RGB").getpixel((0, 0)) for image in read_pdf_images(response)] == [INK_COLOR]
