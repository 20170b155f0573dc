"""Reads the phone, e-mail, package code, receipt mode and coordinate cells."""

import re

from marshmallow import ValidationError, validate

from dropslip.geocoding.coordinates import Point, is_valid_point
from dropslip.geocoding.normalization import build_text_key
from dropslip.imports.reader.cell_errors import CellErrorCode, InvalidCellError
from dropslip.phone_numbers import parse_phone_number
from dropslip.tasks.models import MAX_CODE_COUNT, MAX_CODE_LENGTH, ReceiptMode

_LIST_SEPARATOR = re.compile(r"[|,;\n\u060c]")
_SCIENTIFIC_NOTATION = re.compile(r"(?<![\w-])\d(?:[.,]\d+)?E\+\d{1,3}\b", re.IGNORECASE)
_WHOLE_NUMBER_WITH_POINT = re.compile(r"(\d+)[.,]0")
_RECEIPT_SEPARATOR = re.compile(r"[|,;\n/+&\u060c]|\b(?:and|or|et|ou)\b", re.IGNORECASE)
_RECEIPT_MODE_NAMES = {
    ReceiptMode.SIGNATURE: "signature, sign, signed, sig, توقيع",
    ReceiptMode.PHOTO_SLIP: "photo, photo slip, photo of slip, slip, picture, صورة",
    ReceiptMode.CODE: "code, pin, pin code, otp, رمز",
}
_RECEIPT_MODES_BY_NAME = {
    build_text_key(name): mode for mode, names in _RECEIPT_MODE_NAMES.items() for name in names.split(",")
}
_validate_email = validate.Email()


def parse_digit_string(text: str) -> str:
    """Undos what a spreadsheet does to digits that it takes for a number, or refuse them if digits were lost."""
    if _SCIENTIFIC_NOTATION.search(text):
        raise InvalidCellError(CellErrorCode.ROUNDED_NUMBER)
    match = _WHOLE_NUMBER_WITH_POINT.fullmatch(text)
    return match[1] if match else text


def parse_phone(text: str, phone_region: str) -> str:
    phone = parse_phone_number(parse_digit_string(text), phone_region)
    if phone is None:
        raise InvalidCellError(CellErrorCode.INVALID_PHONE)
    return phone


def parse_email(text: str) -> str:
    try:
        return _validate_email(text).lower()
    except ValidationError as error:
        raise InvalidCellError(CellErrorCode.INVALID_EMAIL) from error


def parse_package_codes(text: str) -> list[str]:
    """Spaces do not separate codes, because printed SSCC labels contain them."""
    codes = [code.strip() for line in text.splitlines() for code in _LIST_SEPARATOR.split(parse_digit_string(line))]
    unique_codes = list(dict.fromkeys(filter(None, codes)))
    if len(unique_codes) > MAX_CODE_COUNT:
        raise InvalidCellError(CellErrorCode.TOO_MANY_CODES)
    if any(len(code) > MAX_CODE_LENGTH for code in unique_codes):
        raise InvalidCellError(CellErrorCode.TOO_LONG)
    return unique_codes


def parse_receipt_modes(text: str) -> list[ReceiptMode]:
    names = {build_text_key(name) for name in _RECEIPT_SEPARATOR.split(text)} - {""}
    if not names <= _RECEIPT_MODES_BY_NAME.keys():
        raise InvalidCellError(CellErrorCode.INVALID_RECEIPT_MODE)
    modes = {_RECEIPT_MODES_BY_NAME[name] for name in names}
    return [mode for mode in ReceiptMode if mode in modes]


def parse_point(latitude_text: str, longitude_text: str) -> Point:
    try:
        lat, lng = (float(text.replace(",", ".").replace("\u2212", "-")) for text in (latitude_text, longitude_text))
    except ValueError as error:
        raise InvalidCellError(CellErrorCode.INVALID_COORDINATES) from error
    if not is_valid_point(lat, lng):
        raise InvalidCellError(CellErrorCode.INVALID_COORDINATES)
    return Point(lat, lng)
