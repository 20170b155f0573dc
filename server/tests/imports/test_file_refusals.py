import io
import random
import struct
import tracemalloc
import zipfile

import pytest

from dropslip.imports.reader.file_errors import ImportFileError
from dropslip.imports.reader.limits import MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES
from dropslip.imports.reader.table import read_table
from tests.imports.files import build_csv, build_xlsx

MEGABYTE = 1024 * 1024
SMALL_TABLE = [["Customer", "Address"], ["Ann", "7 Oak Street"]]


def read_refusal(content):
    with pytest.raises(ImportFileError) as error:
        read_table(content, "US")
    return error.value


def build_zip_bomb(unpacked_megabytes, filler=b" " * MEGABYTE):
    """A valid workbook whose style sheet repeats a megabyte of filler."""
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(build_xlsx(SMALL_TABLE))) as source, zipfile.ZipFile(output, "w", 8) as archive:
        for name in set(source.namelist()) - {"xl/styles.xml"}:
            archive.writestr(name, source.read(name))
        with archive.open("xl/styles.xml", "w") as part:
            for _ in range(unpacked_megabytes):
                part.write(filler)
    return output.getvalue()


def build_padded_sheet(closing_tag, element):
    """A valid workbook whose sheet has 250,000 of `element` before `closing_tag`, stored without compression."""
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(build_xlsx(SMALL_TABLE))) as source, zipfile.ZipFile(output, "w") as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(closing_tag, element * 250_000 + closing_tag, 1))
    return output.getvalue()


def understate_last_part(content):
    size_offset = content.rindex(b"PK\x01\x02") + 24
    return content[:size_offset] + struct.pack("<I", 1000) + content[size_offset + 4 :]


@pytest.mark.parametrize(
    ("build_content", "expected_code"),
    [
        (lambda: build_zip_bomb(MAX_UNPACKED_BYTES // MEGABYTE + 1), "import_unpacked_too_large"),
        (lambda: build_zip_bomb(40), "import_unpacked_too_large"),
        (lambda: build_zip_bomb(6, random.Random(1).randbytes(MEGABYTE)), "import_unpacked_too_large"),
        (lambda: understate_last_part(build_zip_bomb(40)), "import_damaged_workbook"),
        (lambda: build_padded_sheet(b"</row>", b"<c/>"), "import_unpacked_too_large"),
        (lambda: build_padded_sheet(b"</t>", b"<r/>"), "import_unpacked_too_large"),
        (lambda: build_padded_sheet(b"</worksheet>", b"<a/>"), "import_unpacked_too_large"),
    ],
    ids=[
        "over the limit",
        "under the limit",
        "huge style sheet",
        "understated size",
        "huge row",
        "huge text",
        "huge sheet tail",
    ],
)
def test_zip_bomb_is_refused_with_little_memory(build_content, expected_code):
    content = build_content()
    tracemalloc.start()
    error = read_refusal(content)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert error.error_code == expected_code
    assert peak_bytes < 5 * MEGABYTE


def build_word_document():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("word/document.xml", "<document/>")
    return output.getvalue()


REFUSED_FILES = {
    "empty": (b"", "import_no_rows"),
    "header only": (build_csv(SMALL_TABLE[:1]), "import_no_rows"),
    "no header": (build_csv([["Ann", "7 Oak Street"], ["Bo", "9 Oak Street"]]), "import_header_missing"),
    "PDF": (b"%PDF-1.7\n1 0 obj\n", "import_not_spreadsheet"),
    "image": (b"\x89PNG\r\n\x1a\n\0\0\0\rIHDR" + random.Random(1).randbytes(2000), "import_not_spreadsheet"),
    "Word document": (build_word_document(), "import_not_spreadsheet"),
    "Excel 97": (b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(500), "import_legacy_workbook"),
    "cut-off workbook": (build_xlsx(SMALL_TABLE)[:2000], "import_damaged_workbook"),
    "too large": (b"a" * (MAX_FILE_BYTES + 1), "import_file_too_large"),
    "too wide": (build_csv([["Address", "Name"], ["x"] * (MAX_COLUMN_COUNT + 1)]), "import_too_many_columns"),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_refusal_names_its_cause(name):
    content, expected_code = REFUSED_FILES[name]

    assert read_refusal(content).error_code == expected_code


def test_unclosed_quote_is_refused_at_its_row():
    error = read_refusal(b'Customer,Address\nAnn,7 Oak Street\nBo,"9 Oak Street\nCy,11 Oak Street\n')

    assert (error.error_code, error.row_number) == ("import_malformed_csv", 3)


def test_file_at_the_row_limit_is_read():
    assert len(read_table(b"Customer,Address\n" + b"Ann,Oak\n" * MAX_ROW_COUNT, "US").rows) == MAX_ROW_COUNT


def test_file_over_the_row_limit_is_refused():
    assert read_refusal(b"Customer,Address\n" + b"Ann,Oak\n" * (MAX_ROW_COUNT + 1)).error_code == "import_too_many_rows"
