"""Checks number parsing against libphonenumber's example numbers of every region."""

import phonenumbers
import pytest
from phonenumbers import PhoneMetadata, PhoneNumberFormat, PhoneNumberType

from kinline.phone_numbers import (
    format_number,
    is_emergency_number,
    normalize_call_number,
    parse_number,
)

REGION_CODES = sorted(phonenumbers.SUPPORTED_REGIONS)


@pytest.mark.parametrize("extension", [None, "12"])
@pytest.mark.parametrize(
    "number_type", [PhoneNumberType.FIXED_LINE, PhoneNumberType.MOBILE, PhoneNumberType.TOLL_FREE]
)
def test_formatted_number_parses_to_itself(number_type, extension):
    for region_code in REGION_CODES:
        if example := phonenumbers.example_number_for_type(region_code, number_type):
            e164 = phonenumbers.format_number(example, PhoneNumberFormat.E164)
            text = format_number(e164, region_code, extension)

            assert parse_number(text, region_code) == (e164, extension)


def test_normalized_emergency_number_is_still_recognized():
    for region_code in REGION_CODES:
        metadata = PhoneMetadata.short_metadata_for_region(region_code)
        if metadata and metadata.emergency:
            number = normalize_call_number(metadata.emergency.example_number, region_code)

            assert is_emergency_number(number, region_code)
