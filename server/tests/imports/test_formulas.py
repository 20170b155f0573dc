import io
import zipfile

import xlsxwriter

from dropslip.imports.reader.report import build_report
from tests.imports.files import build_xlsx


def build_formula_workbook(**options):
    """Writes one stop whose package code is a formula. `value` is the result to store with it."""
    output = io.BytesIO()
    with xlsxwriter.Workbook(output) as workbook:
        sheet = workbook.add_worksheet()
        sheet.write_row("A1", ["Address", "Barcode"])
        sheet.write("A2", "7 Oak Street")
        sheet.write_formula("B2", "=C2", **options)
    return output.getvalue()


def replace_xml(content, old, new):
    output = io.BytesIO()
    with zipfile.ZipFile(io.BytesIO(content)) as source, zipfile.ZipFile(output, "w") as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old, new))
    return output.getvalue()


def list_errors(content):
    return [(error["error_code"], error["row_number"]) for error in build_report(content, "US")["errors"]]


def read_codes(content):
    [stop] = build_report(content, "US")["stops"]
    return stop["expected_codes"]


def test_formula_gives_its_stored_value():
    assert read_codes(build_formula_workbook(value="PK-1")) == ["PK-1"]


def test_formula_that_gave_empty_text_is_an_empty_cell():
    assert read_codes(replace_xml(build_formula_workbook(value="PK-1"), b"PK-1", b"")) is None


def test_formula_that_was_calculated_to_zero_gives_zero():
    assert read_codes(replace_xml(build_formula_workbook(), b' fullCalcOnLoad="1"', b"")) == ["0"]


def test_formula_with_no_value_is_refused_at_its_row():
    content = build_xlsx([["Address", "Barcode"], ["7 Oak Street", "PK-1"], ["9 Oak Street", '="PK-"&2']])

    assert list_errors(content) == [("import_uncalculated_formula", 3)]


def test_formula_with_a_placeholder_zero_is_refused():
    assert list_errors(build_formula_workbook()) == [("import_uncalculated_formula", 2)]


def test_formula_with_no_value_is_ignored_in_a_column_that_is_not_imported():
    assert read_codes(build_xlsx([["Address", "Barcode", "Weight"], ["7 Oak Street", "PK-1", "=2*3"]])) == ["PK-1"]
