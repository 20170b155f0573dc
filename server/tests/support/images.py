from io import BytesIO

from PIL import Image

from tests.support.accounts import create_client_id


def encode_image(image_format="PNG", size=(40, 20), color="white", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def build_upload_form(content=None, client_id=None):
    content = encode_image() if content is None else content
    return {"client_id": client_id or create_client_id(), "file": (BytesIO(content), "image")}


def send_upload(user, content=None, client_id=None):
    return user.post("/media", data=build_upload_form(content, client_id))
