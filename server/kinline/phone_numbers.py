"""Parsing and formatting of telephone numbers. Stored numbers are in E.164."""

import re
import unicodedata
from functools import lru_cache
from typing import NamedTuple
from urllib.parse import unquote

import phonenumbers
from phonenumbers import (
    NumberParseException,
    PhoneNumber,
    PhoneNumberFormat,
    PhoneNumberType,
    ValidationResult,
)

from kinline.errors import ErrorCode, InvalidInputError

# Older address books write a pause as "p" and a wait as "w".
PAUSE_LETTERS = re.compile(r"(?<=\d) ?[pw]+ ?(?=\d)", re.IGNORECASE)
# The tones that a phone sends after the call connects.
POST_DIAL_SEQUENCE = re.compile(r"[,;].*")
DIGIT_SEPARATOR = re.compile(r"(?<=\d)\D+(?=\d)")
LETTER_OR_ASTERISK = re.compile(r"[^\W\d_]|\*")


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
    text = _normalize_notation(text)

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
    if _has_merged_extension(text, number):
        raise create_error(ErrorCode.NUMBER_HAS_LETTERS)

    result = _validate_length(number)
    if result == ValidationResult.IS_POSSIBLE_LOCAL_ONLY:
        raise create_error(ErrorCode.NUMBER_MISSING_AREA_CODE)
    if result != ValidationResult.IS_POSSIBLE:
        raise create_error(ErrorCode.NUMBER_INVALID)
    e164 = phonenumbers.format_number(number, PhoneNumberFormat.E164)
    return ParsedNumber(e164, number.extension)


def normalize_call_number(text: str, region_code: str) -> str | None:
    """Return the E.164 form of a call's number, else its dialled digits, else None (withheld)."""
    dialed_text = POST_DIAL_SEQUENCE.sub("", _normalize_notation(text))
    try:
        return parse_number(dialed_text, region_code).e164
    except InvalidInputError:
        return phonenumbers.normalize_diallable_chars_only(dialed_text) or None


# A page of calls repeats a few numbers.
@lru_cache(maxsize=4096)
def format_number(e164: str, region_code: str | None, extension: str | None = None) -> str:
    """Return `e164` in national format if it belongs to `region_code`, else international."""
    try:
        number = phonenumbers.parse(e164)
    except NumberParseException:
        # A call record keeps a short number, such as 911, as it was dialled.
        return e164
    # In national format, the forged caller ID +1911 would read as an emergency number.
    if not phonenumbers.is_possible_number(number):
        return e164
    number.extension = extension
    is_national = region_code is not None and (
        number.country_code == phonenumbers.country_code_for_region(region_code)
    )
    return phonenumbers.format_number(
        number, PhoneNumberFormat.NATIONAL if is_national else PhoneNumberFormat.INTERNATIONAL
    )


def _normalize_notation(text: str) -> str:
    """Return `text` with ASCII digits, "," for a pause, and a `tel:` URI's escapes decoded."""
    text = PAUSE_LETTERS.sub(",", unicodedata.normalize("NFKC", unquote(text)))
    return phonenumbers.normalize_digits_only(text, keep_non_digits=True)


def _has_merged_extension(text: str, number: PhoneNumber) -> bool:
    """The parser skips an extension label that it does not know, and joins the digits around it."""
    separators = DIGIT_SEPARATOR.findall(text)
    main_number_separators = separators[:-1] if number.extension else separators
    return any(LETTER_OR_ASTERISK.search(separator) for separator in main_number_separators)


def _validate_length(number: PhoneNumber) -> int:
    """Return a `ValidationResult`. An unassigned `number` needs a subscriber number's length.

    Many regions have service numbers as short as a subscriber number without its area code.
    """
    if phonenumbers.is_valid_number(number):
        return ValidationResult.IS_POSSIBLE
    return phonenumbers.is_possible_number_for_type_with_reason(
        number, PhoneNumberType.FIXED_LINE_OR_MOBILE
    )
