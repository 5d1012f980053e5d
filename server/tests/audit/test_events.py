from tests.support.resources import (
    list_items,
    list_values,
    post_contact,
    post_listed_number,
    post_reminder,
    put_contact,
    put_emergency_config,
    put_reminder,
    put_settings,
)


def list_edits(client, phone):
    """Return (action, subject) of each event after the pairing, oldest first."""
    events = reversed(list_items(client, phone, "audit-events")[:-1])
    return [(event["action"], event["subject"]) for event in events]


def test_settings_event_has_the_actor_and_the_changed_values(owner_client, comanager_client, phone):
    put_settings(comanager_client, phone, ringVolume=3)

    event = list_items(owner_client, phone, "audit-events")[0]

    assert event["actor"]["displayName"] == "Daniel"
    assert event["changes"] == [{"field": "ringVolume", "before": 7, "after": 3}]


def test_emergency_event_has_the_changed_values(owner_client, phone):
    put_emergency_config(owner_client, phone, mode="confirm")

    event = list_items(owner_client, phone, "audit-events")[0]

    assert event["changes"] == [{"field": "mode", "before": "normal", "after": "confirm"}]


def test_contact_edits_are_recorded(owner_client, phone):
    contact = post_contact(owner_client, phone, name="Ana").json
    put_contact(owner_client, phone, contact, name="Anna")
    owner_client.delete(f"{phone.path}/contacts/{contact['id']}")

    assert list_edits(owner_client, phone) == [
        ("contactCreated", "Ana"),
        ("contactUpdated", "Anna"),
        ("contactDeleted", "Anna"),
    ]


def test_reminder_edits_are_recorded(owner_client, phone):
    reminder = post_reminder(owner_client, phone, text="Lunch").json
    put_reminder(owner_client, phone, reminder, repeat="weekdays", weekdays=[1])
    owner_client.delete(f"{phone.path}/reminders/{reminder['id']}")

    assert list_edits(owner_client, phone) == [
        ("reminderCreated", "Lunch"),
        ("reminderUpdated", "Lunch"),
        ("reminderDeleted", "Lunch"),
    ]


def test_listed_number_edits_are_recorded(owner_client, phone):
    listed_number = post_listed_number(owner_client, phone, "2025550143", "blocklist").json
    owner_client.delete(f"{phone.path}/listed-numbers/{listed_number['id']}")

    assert list_edits(owner_client, phone) == [
        ("numberBlocked", "(202) 555-0143"),
        ("numberUnlisted", "(202) 555-0143"),
    ]


def test_location_request_is_recorded(owner_client, phone):
    owner_client.post(f"{phone.path}/commands", json={"kind": "locate"})

    assert list_edits(owner_client, phone) == [("locationRequested", None)]


def test_rejected_edit_is_not_recorded(owner_client, phone):
    put_settings(owner_client, phone, quietStart="22:00")

    assert list_values(owner_client, phone, "audit-events", "action") == ["phonePaired"]
