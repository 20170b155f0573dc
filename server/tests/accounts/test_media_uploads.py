import errno
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from itertools import product

import pytest
from PIL import ExifTags, Image
from werkzeug.test import EnvironBuilder

from dropslip.database import db
from dropslip.errors import ApiError
from dropslip.media import storage
from dropslip.media.images import MAX_IMAGE_BYTES, normalize_image
from tests.support.accounts import create_client_id
from tests.support.images import build_upload_form, encode_image, send_upload
from tests.support.responses import read_error, read_json

ROTATE_CLOCKWISE = 6


def download_upload(user, content):
    response = user.get(f"/media/{read_json(send_upload(user, content))['key']}")
    return Image.open(BytesIO(response.data))


def list_files(app):
    return {path for path in app.config["MEDIA_DIRECTORY"].rglob("*") if path.is_file()}


def raise_disk_full(_descriptor):
    raise OSError(errno.ENOSPC, "No space left on device")


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_image_keeps_its_format(company, image_format):
    assert download_upload(company.driver, encode_image(image_format)).format == image_format


def test_photo_is_turned_upright(company):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_CLOCKWISE
    assert download_upload(company.driver, encode_image("JPEG", (40, 20), exif=exif)).size == (20, 40)


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_metadata_is_removed(company, image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    key = read_json(send_upload(company.driver, encode_image(image_format, exif=exif, comment="secret")))["key"]
    assert b"secret" not in company.driver.get(f"/media/{key}").data


def test_transparent_signature_gets_a_white_background(company):
    image = download_upload(company.driver, encode_image(mode="RGBA", color=(0, 0, 0, 0)))
    assert image.getpixel((0, 0)) == (255, 255, 255)


def test_image_of_25_megapixels_is_accepted_and_shrunk(company):
    assert download_upload(company.driver, encode_image("JPEG", (5000, 5000), mode="L")).size == (2048, 2048)


@pytest.mark.parametrize("size", [(5001, 5000), (14_000, 14_000)])
def test_image_over_25_megapixels_is_refused(company, size):
    assert read_error(send_upload(company.driver, encode_image(size=size, mode="1"))) == (422, "image_too_large")


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 201), (1, 413), (100_000, 413)])
def test_file_is_limited_to_10_megabytes(company, extra_bytes, expected_status):
    content = encode_image().ljust(MAX_IMAGE_BYTES + extra_bytes, b"\0")
    assert send_upload(company.driver, content).status_code == expected_status


@pytest.mark.parametrize(
    "content", [b"", b"<svg/>", encode_image("GIF"), encode_image()[:50]], ids=["empty", "svg", "gif", "truncated"]
)
def test_other_content_is_refused(company, content):
    assert read_error(send_upload(company.driver, content)) == (422, "invalid_image")


def test_repeated_upload_stores_one_file(app, company):
    driver, client_id, files_before = company.driver, create_client_id(), list_files(app)
    with ThreadPoolExecutor(4) as executor:
        keys = set(executor.map(lambda _: read_json(send_upload(driver, client_id=client_id))["key"], range(4)))
    assert {path.name for path in list_files(app) - files_before} == keys
    assert len(keys) == 1


def test_client_id_cannot_be_reused_for_another_image(company):
    send_upload(company.driver, client_id=(client_id := create_client_id()))
    assert read_error(send_upload(company.driver, encode_image(color="red"), client_id)) == (409, "client_id_reused")


def test_members_do_not_share_client_ids(company):
    client_id = create_client_id()
    keys = {read_json(send_upload(user, client_id=client_id))["key"] for user in (company.driver, company.admin)}
    assert len(keys) == 2


def test_full_disk_answers_503_and_leaves_no_file(app, company, monkeypatch):
    files_before = list_files(app)
    monkeypatch.setattr(storage.os, "fsync", raise_disk_full)
    assert read_error(send_upload(company.driver)) == (503, "service_unavailable")
    assert list_files(app) == files_before


def test_upload_succeeds_once_the_disk_has_space(company, monkeypatch):
    client_id = create_client_id()
    with monkeypatch.context() as patch:
        patch.setattr(storage.os, "fsync", raise_disk_full)
        send_upload(company.driver, client_id=client_id)
    key = read_json(send_upload(company.driver, client_id=client_id))["key"]
    assert company.driver.get(f"/media/{key}").status_code == 200


def test_unattached_upload_is_visible_only_to_its_uploader(company):
    key = read_json(send_upload(company.driver))["key"]
    assert company.admin.get(f"/media/{key}").status_code == 404


@pytest.mark.parametrize("key", ["missing", "..", "%00"])
def test_unknown_key_gets_404(company, key):
    assert company.admin.get(f"/media/{key}").status_code == 404


def test_upload_holds_no_database_connection_while_its_body_arrives(company):
    checked_out_counts = []

    class ObservedBody(BytesIO):
        def readinto(self, buffer):
            checked_out_counts.append(db.engine.pool.checkedout())
            return super().readinto(buffer)

    request = EnvironBuilder(method="POST", data=build_upload_form()).get_request()
    body = ObservedBody(request.get_data())
    read_json(company.driver.post("/media", input_stream=body, content_type=request.content_type))
    assert set(checked_out_counts) == {0}


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_damaged_header_is_accepted_or_refused_but_never_crashes(image_format):
    exif = Image.Exif()
    exif.update(
        {ExifTags.Base.Orientation: ROTATE_CLOCKWISE, ExifTags.Base.Artist: "Sam", ExifTags.Base.XResolution: 72.0}
    )
    content, outcomes = encode_image(image_format, exif=exif), set()
    for index, value in product(range(120), (0, 2, 3, 5, 255)):
        try:
            normalize_image(content[:index] + bytes([value]) + content[index + 1 :])
            outcomes.add("accepted")
        except ApiError:
            outcomes.add("refused")
    assert outcomes == {"accepted", "refused"}
