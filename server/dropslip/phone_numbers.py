"""Validates phone numbers with libphonenumber."""

import phonenumbers

from dropslip.errors import ErrorCode, build_field_error


def parse_phone_number(text: str, region: str) -> str | None:
    """Returns `text` in E.164, or None if it is not a valid number when dialled from `region`."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_phone_field(text: str | None, region: str, field: str) -> str | None:
    """Returns an optional request field in E.164, or raises a 422 that names `field`."""
    if not text:
        return None
    phone_number = parse_phone_number(text, region)
    if phone_number is None:
        raise build_field_error(ErrorCode.INVALID_PHONE, field, f"{text!r} is not a phone number in region {region}.")
    return phone_number
