from io import BytesIO

from pypdf import PdfReader


def read_pdf(response):
    assert response.status_code == 200, response.text
    return PdfReader(BytesIO(response.data))


def read_pdf_text(response):
    """Returns the text of all pages on one line."""
    text = " ".join(page.extract_text() for page in read_pdf(response).pages)
    # pypdf reads the high byte of a CJK font's two-byte code as a NUL.
    return " ".join(text.replace("\0", "").split())


def read_pdf_images(response):
    return [entry.image for page in read_pdf(response).pages for entry in page.images]
