import pytest

from tests.support.alerting import send_telemetry
from tests.support.clients import AccountClient, pair_phone
from tests.support.factories import ReminderBodyFactory, build_image
from tests.support.resources import put_changes


def test_update_stores_the_name_and_the_normalized_number(owner_client, phone):
    put_changes(owner_client, phone.path, seniorName="Rosa", number="(202) 555-0143")

    details = owner_client.get(phone.path).json
    assert (details["seniorName"], details["number"]) == ("Rosa", "+12025550143")


def test_update_rejects_stale_version(owner_client, phone):
    details = owner_client.get(phone.path).json
    put_changes(owner_client, phone.path, seniorName="Rosa")

    assert owner_client.put(phone.path, json=details).status_code == 409


def test_telemetry_does_not_change_the_version(owner_client, phone):
    details = owner_client.get(phone.path).json
    send_telemetry(phone)

    assert owner_client.put(phone.path, json=details).status_code == 200


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("seniorName", " ", "required"),
        ("timeZone", "Mars/Olympus", "timeZoneUnknown"),
        ("regionCode", "XX", "regionUnknown"),
        ("number", "555-0143", "numberMissingAreaCode"),
    ],
)
def test_update_names_the_invalid_field(field, value, expected_code, owner_client, phone):
    response = put_changes(owner_client, phone.path, **{field: value})

    assert response.json["fields"] == {field: expected_code}


def test_update_rejects_the_photo_of_another_phone(owner_client, phone):
    url = owner_client.upload_file(pair_phone(owner_client), build_image()).json["url"]

    assert put_changes(owner_client, phone.path, photoUrl=url).json["code"] == "mediaNotFound"


def test_new_time_zone_reschedules_reminders(owner_client, phone):
    owner_client.post(f"{phone.path}/reminders", json=ReminderBodyFactory(time="09:00"))

    put_changes(owner_client, phone.path, timeZone="Asia/Kolkata")

    summary = owner_client.get(f"{phone.path}/summary").json
    assert summary["nextReminderAt"].endswith("T09:00:00+05:30")


@pytest.mark.parametrize(("language", "expected_country"), [("en", "Japan"), ("pt", "Japão")])
def test_time_zones_are_listed_in_the_account_language(language, expected_country, app):
    options = AccountClient(app, language=language).get("/time-zones").json["items"]

    [tokyo] = [option for option in options if option["timeZone"] == "Asia/Tokyo"]
    assert (tokyo["country"], tokyo["utcOffsetMin"]) == (expected_country, 540)
