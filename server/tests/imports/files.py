"""Builds delivery files."""

import csv
import io

import openpyxl

HEADERS = ["Task", "Date", "Driver", "Customer", "Address", "Phone", "Package codes", "Receipt", "Notes"]


def build_csv(rows, delimiter=",", encoding="utf-8", line_end="\n"):
    output = io.StringIO()
    csv.writer(output, delimiter=delimiter, lineterminator=line_end).writerows(rows)
    return output.getvalue().encode(encoding)


def build_workbook(sheets):
    """`sheets` maps each sheet's name to its rows."""
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for name, rows in sheets.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def save_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_xlsx(rows):
    return save_workbook(build_workbook({"Deliveries": rows}))
