import pytest

from tests.support.device_calls import start_call
from tests.support.resources import get_field_errors, list_items, list_values, post_listed_number

NUMBER = "+12025550143"


def test_saving_a_number_again_moves_it_to_the_other_list(owner_client, phone):
    post_listed_number(owner_client, phone, NUMBER, "blocklist", label="Clinic")

    post_listed_number(owner_client, phone, "(202) 555-0143", "allowlist")

    [item] = list_items(owner_client, phone, "listed-numbers")
    assert (item["number"], item["listType"], item["label"]) == (NUMBER, "allowlist", "Clinic")


def test_listed_number_is_not_a_contact(owner_client, phone):
    post_listed_number(owner_client, phone, NUMBER, "allowlist")

    assert list_items(owner_client, phone, "contacts") == []


@pytest.mark.parametrize(
    ("number", "from_call_record", "error_code"),
    [
        ("555-0143", False, "numberMissingAreaCode"),
        ("911", False, "numberIsEmergency"),
        ("911", True, "numberIsEmergency"),
        ("", True, "required"),
    ],
)
def test_number_is_refused_with_its_cause(
    owner_client, phone, number, from_call_record, error_code
):
    response = post_listed_number(
        owner_client, phone, number, "blocklist", fromCallRecord=from_call_record
    )

    assert get_field_errors(response) == (422, {"number": error_code})


@pytest.mark.parametrize("caller_id", ["202-555-0143", "72345", "+1202555014399"])
def test_any_caller_id_in_the_history_can_be_blocked(owner_client, phone, caller_id):
    start_call(phone, number=caller_id)
    [number] = list_values(owner_client, phone, "calls", "number")

    post_listed_number(owner_client, phone, number, "blocklist", fromCallRecord=True)

    assert start_call(phone, number=caller_id)["screeningReason"] == "blockedNumber"


def test_deleted_number_is_no_longer_blocked(owner_client, phone):
    item = post_listed_number(owner_client, phone, NUMBER, "blocklist").json

    owner_client.delete(f"{phone.path}/listed-numbers/{item['id']}")

    assert start_call(phone, number=NUMBER)["action"] == "connect"
