from io import BytesIO

from pypdf import PdfReader


def read_pdf(response):
    assert response.status_code == 200, response.text
    return PdfReader(BytesIO(response.data))


def read_pdf_text(response):
    """Returns the text of all pages on one line."""
    return " ".join(" ".join(page.extract_text() for page in read_pdf(response).pages).split())


def read_pdf_images(response):
    return [entry.image for page in read_pdf(response).pages for entry in page.images]
