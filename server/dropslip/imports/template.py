"""The workbook that a dispatcher can fill in or send to a shipper."""

import io

from openpyxl import Workbook
from openpyxl.styles import Font, PatternFill
from openpyxl.utils import get_column_letter
from openpyxl.worksheet.datavalidation import DataValidation

from dropslip.imports.reader.limits import MAX_ROW_COUNT
from dropslip.localization.languages import Language

TEXT_FORMAT = "@"
COLUMN_WIDTH = 22
HEADER_COLOR = "006B63"
HEADERS = {
    Language.EN: "Task, Date, Driver, Order, Customer, Account, Address, Phone, Email, Package codes, Receipt, "
    "Earliest time, Latest time, Notes",
    Language.FR: "Tournée, Date, Chauffeur, Commande, Client, Code client, Adresse, Téléphone, Courriel, Codes colis, "
    "Preuve de livraison, Au plus tôt, Au plus tard, Remarques",
    Language.AR: "المهمة, التاريخ, السائق, رقم الطلب, العميل, رقم الحساب, العنوان, الهاتف, البريد الإلكتروني, "
    "رموز الطرود, إثبات الاستلام, من الساعة, إلى الساعة, ملاحظات",
}
# The format that each column expects, shown while one of its cells is selected.
FORMAT_HINTS = {1: "2027-03-15", 9: "PK-1001 | PK-1002", 10: "signature | photo | code", 11: "09:00", 12: "17:00"}


def build_template(language: Language) -> bytes:
    """It has no example row, which someone would import by mistake."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    sheet.title = "Dropslip"
    sheet.freeze_panes = "A2"
    sheet.sheet_view.rightToLeft = language == Language.AR
    for index, header in enumerate(HEADERS[language].split(", ")):
        letter = get_column_letter(index + 1)
        # Text columns keep Excel from dropping leading zeros and rounding long codes.
        sheet.column_dimensions[letter].number_format = TEXT_FORMAT
        sheet.column_dimensions[letter].width = COLUMN_WIDTH
        cell = sheet.cell(row=1, column=index + 1, value=header)
        cell.font = Font(bold=True, color="FFFFFF")
        cell.fill = PatternFill("solid", start_color=HEADER_COLOR)
        if hint := FORMAT_HINTS.get(index):
            sheet.add_data_validation(
                DataValidation(sqref=f"{letter}2:{letter}{MAX_ROW_COUNT + 1}", prompt=hint, showInputMessage=True)
            )
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
