"""Parsing and formatting of telephone numbers. Stored numbers are in E.164."""

import unicodedata
from typing import NamedTuple

import phonenumbers
from phonenumbers import NumberParseException, PhoneNumberFormat, ValidationResult

from kinline.errors import ErrorCode, InvalidInputError


class ParsedNumber(NamedTuple):
    e164: str
    extension: str | None


def is_emergency_number(text: str, region_code: str) -> bool:
    """Return whether `text` is exactly an emergency number of `region_code`."""
    return phonenumbers.is_emergency_number(text, region_code)


def parse_number(text: str, region_code: str | None, *, field: str = "number") -> ParsedNumber:
    """Parse a typed or pasted number; `region_code` is the region of national numbers.

    Raises `InvalidInputError` for `field`, with the cause as its code.
    """
    text = unicodedata.normalize("NFKC", text)

    def create_error(code: ErrorCode) -> InvalidInputError:
        message = f"{field} rejected: cause={code}, regionCode={region_code}"
        return InvalidInputError(message, code=code, field=field)

    if not text:
        raise create_error(ErrorCode.REQUIRED)
    if region_code and is_emergency_number(text, region_code):
        raise create_error(ErrorCode.NUMBER_IS_EMERGENCY)
    # The parser maps letters to keypad digits, so "234-5678 Mom" would become another number.
    if phonenumbers.is_alpha_number(text):
        raise create_error(ErrorCode.NUMBER_HAS_LETTERS)
    if region_code is None and "+" not in text:
        raise create_error(ErrorCode.NUMBER_MISSING_COUNTRY_CODE)
    try:
        number = phonenumbers.parse(text, region_code)
    except NumberParseException as error:
        raise create_error(ErrorCode.NUMBER_INVALID) from error

    result = phonenumbers.is_possible_number_with_reason(number)
    if result == ValidationResult.IS_POSSIBLE_LOCAL_ONLY:
        raise create_error(ErrorCode.NUMBER_MISSING_AREA_CODE)
    if result != ValidationResult.IS_POSSIBLE:
        raise create_error(ErrorCode.NUMBER_INVALID)
    e164 = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    return ParsedNumber(e164, number.extension)


def format_number(e164: str, region_code: str | None, extension: str | None = None) -> str:
    """Return `e164` in national format if it belongs to `region_code`, else international."""
    try:
        number = phonenumbers.parse(e164)
    except NumberParseException:
        # A call record keeps a short number, such as 911, as it was dialled.
        return e164
    number.extension = extension
    is_national = region_code is not None and (
        number.country_code == phonenumbers.country_code_for_region(region_code)
    )
    return phonenumbers.format_number(
        number, PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    )
