"""Reads deliveries as their customer, and opens their tracking links."""

from urllib.parse import urlsplit

from tests.support.images import encode_image, send_upload
from tests.support.responses import read_json
from tests.support.tasks import build_stop, create_accepted_task, deliver_stop


def create_accepted_stop(company, **stop_fields):
    return create_accepted_task(company, stops=[build_stop(company, **stop_fields)])["stops"][0]


def upload_image(user, color="white"):
    return read_json(send_upload(user, encode_image(color=color)))["key"]


def create_signed_stop(company):
    """Returns a delivered stop and the key of its signature, whose file exists."""
    stop, image_key = create_accepted_stop(company), upload_image(company.driver)
    deliver_stop(company, stop, image_key=image_key)
    return stop, image_key


def get_delivery(company, stop):
    return read_json(company.customer.get(f"/stops/{stop['id']}"))


def list_deliveries(company, **query):
    return read_json(company.customer.get("/stops", **query))["items"]


def issue_tracking_path(company, stop):
    return urlsplit(read_json(company.dispatcher.put(f"/stops/{stop['id']}/tracking-link"))["url"]).path
