import pytest

from tests.support.resources import (
    get_field_errors,
    put_emergency_config,
)


def get_emergency_config(client, phone):
    return client.get(f"{phone.path}/emergency").json


def test_new_phone_dials_normally_with_a_cap_of_three(owner_client, phone):
    config = get_emergency_config(owner_client, phone)

    assert (config["mode"], config["maxRepeatPerHour"]) == ("normal", 3)


def test_recipients_gain_each_new_caregiver_but_no_contact(
    owner_client, comanager_client, contact_client, phone
):
    recipient_ids = get_emergency_config(owner_client, phone)["notifyAccountIds"]

    assert set(recipient_ids) == {owner_client.account_id, comanager_client.account_id}


def test_removing_the_only_recipient_selects_the_remaining_caregivers(
    owner_client, comanager_client, phone
):
    put_emergency_config(owner_client, phone, notifyAccountIds=[comanager_client.account_id])

    owner_client.delete(f"{phone.path}/members/{comanager_client.account_id}")

    assert get_emergency_config(owner_client, phone)["notifyAccountIds"] == [
        owner_client.account_id
    ]


@pytest.mark.parametrize(
    ("field", "value", "error_code"),
    [
        ("mode", "off", "invalidInput"),
        ("maxRepeatPerHour", 0, "outOfRange"),
        ("maxRepeatPerHour", 11, "outOfRange"),
        ("notifyAccountIds", [], "recipientRequired"),
    ],
)
def test_update_names_the_invalid_field(owner_client, phone, field, value, error_code):
    response = put_emergency_config(owner_client, phone, **{field: value})

    assert get_field_errors(response) == (422, {field: error_code})


@pytest.mark.parametrize("client_name", ["stranger_client", "contact_client"])
def test_recipient_must_be_a_caregiver(request, owner_client, phone, client_name):
    account_ids = [owner_client.account_id, request.getfixturevalue(client_name).account_id]

    response = put_emergency_config(owner_client, phone, notifyAccountIds=account_ids)

    assert get_field_errors(response) == (422, {"notifyAccountIds": "recipientRequired"})


def test_update_rejects_a_stale_version(owner_client, phone):
    version = get_emergency_config(owner_client, phone)["version"]
    put_emergency_config(owner_client, phone, mode="confirm")

    assert put_emergency_config(owner_client, phone, version=version).status_code == 409


def test_caregiver_cannot_activate_the_subscription(owner_client, phone):
    response = put_emergency_config(
        owner_client, phone, subscriptionActive=True, subscriptionNumber="+12025550100"
    )

    assert response.json["subscriptionActive"] is False


def test_caregiver_without_a_push_token_is_not_listed_with_push(owner_client, phone):
    [caregiver] = owner_client.get(f"{phone.path}/emergency").json["caregivers"]

    assert caregiver["channels"] == ["sms", "email"]
