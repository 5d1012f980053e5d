import pytest

from tests.support.clients import pair_phone
from tests.support.resources import (
    get_field_errors,
    post_contact,
    post_listed_number,
    put_contact,
)


@pytest.mark.parametrize(
    "text",
    [
        "(202) 555-0143",
        "202.555.0143",
        "+1 202 555 0143",
        "1-202-555-0143",
        " 202/555-0143\n",
        "\u202d+1 (202) 555-0143\u202c",
        "202\u00a0555\u20110143",
        "202\u2013555\u20130143",
        "\uff0b\uff11\uff12\uff10\uff12\uff15\uff15\uff15\uff10\uff11\uff14\uff13",
        "\u0662\u0660\u0662\u0665\u0665\u0665\u0660\u0661\u0664\u0663",
        "tel:+1-202-555-0143",
        "tel:%2B1%20202%20555%200143",
        "Mobile: 202 555 0143",
    ],
)
def test_typed_and_pasted_forms_are_one_number(owner_client, phone, text):
    contact = post_contact(owner_client, phone, number=text).json

    assert (contact["number"], contact["formattedNumber"]) == ("+12025550143", "(202) 555-0143")


@pytest.mark.parametrize(
    ("region_code", "text", "expected"),
    [
        ("US", "011 44 20 7946 0958", "+442079460958"),
        ("US", "+44 (0)20 7946 0958", "+442079460958"),
        ("US", "(555) 555-0143", "+15555550143"),
        ("GB", "020 7946 0958", "+442079460958"),
        ("GB", "07700 900123", "+447700900123"),
        ("GB", "0800 1111", "+448001111"),
        ("GB", "001 202 555 0143", "+12025550143"),
        ("PT", "912 345 678", "+351912345678"),
        ("IT", "02 1234 5678", "+390212345678"),
        ("DE", "030 / 123456", "+4930123456"),
        ("BR", "(11) 96123-4567", "+5511961234567"),
        ("AU", "(02) 5550 4321", "+61255504321"),
    ],
)
def test_number_is_parsed_in_the_region_of_the_phone(owner_client, region_code, text, expected):
    phone = pair_phone(owner_client, regionCode=region_code)

    assert post_contact(owner_client, phone, number=text).json["number"] == expected


def test_imported_number_is_parsed_in_the_region_of_the_request(owner_client, phone):
    contact = post_contact(owner_client, phone, number="020 7946 0958", regionCode="GB").json

    assert contact["formattedNumber"] == "+44 20 7946 0958"


@pytest.mark.parametrize(
    ("region_code", "text", "error_code"),
    [
        ("US", " ", "required"),
        ("US", "555-0143", "numberMissingAreaCode"),
        ("US", "555-0143 x123", "numberMissingAreaCode"),
        ("US", "555-0143p123", "numberMissingAreaCode"),
        ("GB", "946 0958", "numberMissingAreaCode"),
        ("AU", "9374 4000", "numberMissingAreaCode"),
        ("BR", "96123-4567", "numberMissingAreaCode"),
        ("US", "9-1-1", "numberIsEmergency"),
        ("GB", "999", "numberIsEmergency"),
        ("PT", "112", "numberIsEmergency"),
        ("US", "234-5678 Mom", "numberHasLetters"),
        ("US", "555-0143 or 123", "numberHasLetters"),
        ("DE", "030 123456 DW 12", "numberHasLetters"),
        ("DE", "030 123456*12", "numberHasLetters"),
        ("US", "202 555 01433", "numberInvalid"),
        ("US", "Mom", "numberInvalid"),
        ("JP", "1234-5678", "numberInvalid"),
    ],
)
def test_number_is_refused_with_its_cause(owner_client, region_code, text, error_code):
    phone = pair_phone(owner_client, regionCode=region_code)

    response = post_contact(owner_client, phone, number=text)

    assert get_field_errors(response) == (422, {"number": error_code})


@pytest.mark.parametrize(
    "suffix", [" x12", " ext. 12", ";ext=12", ",12", ",,12#", ";12", "p12", "W12"]
)
def test_extension_never_becomes_extra_digits(owner_client, phone, suffix):
    # German numbers vary in length, so two extra digits would still make a valid number.
    contact = post_contact(owner_client, phone, number=f"+49 30 123456{suffix}").json

    assert (contact["number"], contact["extension"]) == ("+4930123456", "12")


@pytest.mark.parametrize("field", ["number", "formattedNumber"])
@pytest.mark.parametrize("number", ["202 555 0143", "+44 20 7946 0958", "+51 1 1234567"])
def test_update_with_the_returned_number_keeps_the_extension(owner_client, phone, number, field):
    contact = post_contact(owner_client, phone, number=f"{number} x12").json

    response = put_contact(owner_client, phone, contact, number=contact[field])

    assert response.json["extension"] == "12"


def test_blocklisted_number_is_refused_for_an_unblocked_contact(owner_client, phone):
    post_listed_number(owner_client, phone, "+12025550143", "blocklist")

    response = post_contact(owner_client, phone, number="(202) 555-0143")

    assert get_field_errors(response) == (422, {"number": "numberBlocked"})
