import phonenumbers
import pytest

from dropslip.imports.reader.code_pages import get_code_page
from dropslip.imports.reader.report import build_report
from tests.imports.files import build_csv

REGIONAL_NAMES = [
    ("FR", "cp1252", "Crêperie Zoë"),
    ("IS", "cp1252", "Þýðingastofan"),
    ("EG", "cp1256", "صيدلية الزاوية"),
    ("MA", "cp1256", "Crêperie Zoë"),
    ("BG", "cp1251", "Иван Петров"),
    ("PL", "cp1250", "Łukasz Wałęsa"),
    ("TR", "cp1254", "Ayşe Doğan"),
    ("GR", "cp1253", "Γιώργος Παππάς"),
    ("IL", "cp1255", "דוד כהן"),
    ("TH", "cp874", "สมชาย ใจดี"),
    ("JP", "cp932", "さくら薬局"),
    ("CN", "gbk", "北京药店"),
    ("KR", "cp949", "서울약국"),
]
FOREIGN_NAMES = [
    ("cp1256", "صيدلية الزاوية"),
    ("cp1251", "Иван Петров"),
    ("cp1253", "Γιώργος Παππάς"),
    ("cp1250", "Łukasz Wałęsa"),
]


def build_file(name, encoding):
    """The name is in row 52, after many rows of plain ASCII."""
    rows = [["Customer", "Address"], *[["Ann", "7 Oak Street"]] * 50, [name, "9 Oak Street"]]
    return build_csv(rows, encoding=encoding)


def list_errors(content, region):
    return [(error["error_code"], error["row_number"]) for error in build_report(content, region)["errors"]]


@pytest.mark.parametrize(("region", "code_page", "name"), REGIONAL_NAMES)
def test_code_page_of_the_region_is_read(region, code_page, name):
    assert build_report(build_file(name, code_page), region)["stops"][-1]["customer_name"] == name


@pytest.mark.parametrize(("region", "name"), [(region, name) for region, _, name in REGIONAL_NAMES])
def test_utf_8_is_preferred_to_the_code_page(region, name):
    assert build_report(build_file(name, "utf-8"), region)["stops"][-1]["customer_name"] == name


@pytest.mark.parametrize(("code_page", "name"), FOREIGN_NAMES)
def test_code_page_of_another_region_is_refused_at_its_row(code_page, name):
    assert list_errors(build_file(name, code_page), "US") == [("import_wrong_encoding", 52)]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16"])
def test_unicode_text_is_never_taken_for_garbled(encoding):
    assert list_errors(build_file("Jäääär OÜ", encoding), "EE") == []


def test_garbled_header_is_refused():
    content = build_csv([["Customer", "العنوان"], ["Ann", "7 Oak Street"]], encoding="cp1256")

    assert list_errors(content, "US") == [("import_wrong_encoding", None)]


def test_bytes_that_the_code_page_lacks_are_refused():
    assert list_errors(build_file("山田\u3000太郎", "cp932"), "US") == [("import_wrong_encoding", None)]


def test_every_phone_region_has_a_code_page():
    assert {"a".encode(get_code_page(region)) for region in phonenumbers.SUPPORTED_REGIONS} == {b"a"}
