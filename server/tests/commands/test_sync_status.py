import pytest

from tests.support.resources import (
    list_values,
    post_contact,
    post_reminder,
    put_emergency_config,
    put_settings,
)


def get_sync_fields(client, phone):
    settings = client.get(f"{phone.path}/settings").json
    return settings["syncStatus"], sorted(settings["pendingFields"])


@pytest.mark.parametrize("status", ["applied", "failed"])
@pytest.mark.parametrize(
    ("resource", "edit_resource"),
    [
        ("settings", put_settings),
        ("emergency", put_emergency_config),
        ("contacts", post_contact),
        ("reminders", post_reminder),
    ],
)
def test_edit_is_pending_until_acknowledged(owner_client, phone, resource, edit_resource, status):
    assert edit_resource(owner_client, phone).json["syncStatus"] == "pending"

    phone.device_client.acknowledge_commands(status)

    assert owner_client.get(f"{phone.path}/{resource}").json["syncStatus"] == status


def test_every_caregiver_sees_the_pending_fields(owner_client, comanager_client, phone):
    put_settings(owner_client, phone, ringVolume=3)
    put_settings(owner_client, phone, darkMode=True)

    assert get_sync_fields(comanager_client, phone) == ("pending", ["darkMode", "ringVolume"])


@pytest.mark.parametrize(
    ("status_by_index", "expected"),
    [
        ({0: "applied"}, ("pending", ["darkMode"])),
        ({1: "applied"}, ("applied", [])),
        ({0: "failed"}, ("pending", ["darkMode", "ringVolume"])),
        ({1: "applied", 0: "applied"}, ("applied", [])),
        ({1: "applied", 0: "failed"}, ("applied", [])),
        ({0: "applied", 1: "failed"}, ("failed", ["darkMode"])),
    ],
)
def test_two_edits_are_acknowledged_in_any_order(
    owner_client, phone, device_client, status_by_index, expected
):
    put_settings(owner_client, phone, ringVolume=3)
    put_settings(owner_client, phone, darkMode=True)
    commands = device_client.get("/device/commands").json["items"]

    for index, status in status_by_index.items():
        device_client.put(f"/device/commands/{commands[index]['id']}", json={"status": status})

    assert get_sync_fields(owner_client, phone) == expected


def test_only_the_edited_contact_is_pending(owner_client, phone):
    post_contact(owner_client, phone)
    phone.device_client.acknowledge_commands()

    post_contact(owner_client, phone)

    assert list_values(owner_client, phone, "contacts", "syncStatus") == ["applied", "pending"]


def test_retry_makes_a_failed_edit_pending(owner_client, phone):
    put_settings(owner_client, phone, ringVolume=3)
    phone.device_client.acknowledge_commands("failed")

    owner_client.post(f"{phone.path}/sync-retry")

    assert get_sync_fields(owner_client, phone) == ("pending", ["ringVolume"])


def test_repeated_retry_queues_the_failed_kind_once(owner_client, phone):
    post_contact(owner_client, phone)
    phone.device_client.acknowledge_commands("failed")

    owner_client.post(f"{phone.path}/sync-retry")
    owner_client.post(f"{phone.path}/sync-retry")

    commands = phone.device_client.get("/device/commands").json["items"]
    assert [command["kind"] for command in commands] == ["syncContacts"]
