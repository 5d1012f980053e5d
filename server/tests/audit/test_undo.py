import pytest

from tests.support.clients import pair_phone
from tests.support.resources import list_items, post_contact, put_settings


def get_newest_event_id(client, phone):
    return list_items(client, phone, "audit-events")[0]["id"]


def undo_event(client, phone, event_id):
    return client.post(f"{phone.path}/audit-events/{event_id}/undo")


@pytest.fixture
def volume_event_id(owner_client, phone):
    put_settings(owner_client, phone, ringVolume=3)
    return get_newest_event_id(owner_client, phone)


@pytest.mark.parametrize(
    "changes",
    [
        {"ringVolume": 0},
        {"blockUnknown": True},
        {"ringtone": "lowPitch"},
        {"quietStart": "22:00", "quietEnd": "07:00"},
        {"featuresOff": ["dialPad", "clock"]},
    ],
)
def test_undo_restores_the_previous_values(owner_client, phone, changes):
    original = owner_client.get(f"{phone.path}/settings").json
    put_settings(owner_client, phone, **changes)

    restored = undo_event(owner_client, phone, get_newest_event_id(owner_client, phone)).json

    assert [restored[field] for field in changes] == [original[field] for field in changes]


def test_undo_is_a_new_pending_edit(owner_client, phone, volume_event_id):
    phone.device_client.acknowledge_commands()

    settings = undo_event(owner_client, phone, volume_event_id).json

    assert (settings["version"], settings["pendingFields"]) == (3, ["ringVolume"])


def test_undo_keeps_a_later_edit_of_another_field(owner_client, phone, volume_event_id):
    put_settings(owner_client, phone, darkMode=True)

    settings = undo_event(owner_client, phone, volume_event_id).json

    assert (settings["ringVolume"], settings["darkMode"]) == (7, True)


def test_undo_conflicts_with_a_later_edit_of_the_same_field(owner_client, phone, volume_event_id):
    put_settings(owner_client, phone, ringVolume=9)

    assert undo_event(owner_client, phone, volume_event_id).status_code == 409


def test_undo_rejects_an_event_that_is_not_a_settings_edit(owner_client, phone):
    post_contact(owner_client, phone)

    response = undo_event(owner_client, phone, get_newest_event_id(owner_client, phone))

    assert response.status_code == 422


def test_undo_rejects_the_event_of_another_phone(owner_client, volume_event_id):
    assert undo_event(owner_client, pair_phone(owner_client), volume_event_id).status_code == 404
