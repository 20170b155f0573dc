import pytest

from tests.support import tasks
from tests.support.pdf import read_pdf, read_pdf_text


def request_proof(company, recipient_name):
    task = tasks.create_task(company, stops=[tasks.build_stop(company, recipient_name=recipient_name)])
    return company.dispatcher.get(f"/tasks/{task['id']}/proof")


@pytest.mark.parametrize("name", ["北京药店", "さくら薬局", "김민수", "כהן", "สมชาย", "कमल", "გიორგი"])
def test_name_in_another_script_is_printed(company, name):
    assert name in read_pdf_text(request_proof(company, name))


def test_letter_that_no_font_has_is_printed_as_a_box(company):
    assert "Pema □□" in read_pdf_text(request_proof(company, "Pema ཀཁ"))


def test_latin_text_embeds_no_fallback_font(company):
    [page] = read_pdf(request_proof(company, "Crêperie Zoë")).pages
    assert len(page["/Resources"]["/Font"]) == 1
