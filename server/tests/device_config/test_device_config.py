from tests.support.clients import DeviceClient, pair_phone
from tests.support.resources import (
    post_contact,
    post_listed_number,
    post_reminder,
    put_changes,
    put_emergency_config,
    put_settings,
)


def get_device_config(phone):
    return phone.device_client.get("/device/config").json


def test_config_has_the_latest_edits(owner_client, phone):
    put_emergency_config(owner_client, phone, mode="confirm")
    settings = put_settings(owner_client, phone, ringVolume=3).json
    contact = post_contact(owner_client, phone).json
    reminder = post_reminder(owner_client, phone).json

    config = get_device_config(phone)

    assert config["emergency"]["mode"] == "confirm"
    assert config["settings"] == settings
    assert config["contacts"] == [contact]
    assert [item["id"] for item in config["reminders"]] == [reminder["id"]]


def test_blocked_contact_is_only_on_the_blocklist(owner_client, phone):
    contact = post_contact(owner_client, phone, blocked=True).json

    config = get_device_config(phone)

    assert (config["contacts"], config["blocklist"]) == ([], [contact["number"]])


def test_config_separates_the_allowlist_and_the_blocklist(owner_client, phone):
    post_listed_number(owner_client, phone, "+12025550143", "allowlist")
    post_listed_number(owner_client, phone, "+12025550144", "blocklist")

    config = get_device_config(phone)

    assert (config["allowlist"], config["blocklist"]) == (["+12025550143"], ["+12025550144"])


def test_caregiver_numbers_exclude_contact_role_members(contact_client, comanager_client, phone):
    assert put_changes(contact_client, "/account", phoneNumber="+12025550122").status_code == 200

    assert get_device_config(phone)["caregiverNumbers"] == ["+12025550111"]


def test_config_excludes_the_data_of_another_phone(owner_client, phone):
    post_contact(owner_client, phone)
    post_reminder(owner_client, phone)
    post_listed_number(owner_client, phone, "+12025550143", "allowlist")

    config = get_device_config(pair_phone(owner_client))

    assert (config["contacts"], config["reminders"], config["allowlist"]) == ([], [], [])


def test_unpaired_device_has_no_config(app):
    response = DeviceClient(app).get("/device/config")

    assert (response.status_code, response.json["code"]) == (403, "deviceNotPaired")
