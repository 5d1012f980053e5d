from uuid import uuid4

import pytest

from tests.support.audio import read_media_fixture
from tests.support.resources import (
    get_field_errors,
    list_items,
    list_values,
    post_reminder,
    put_reminder,
)


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"repeat": "daily"}, "2027-06-09T09:00:00-04:00"),
        ({"repeat": "daily", "time": "08:00"}, "2027-06-10T08:00:00-04:00"),
        ({"repeat": "weekdays", "weekdays": [7, 5]}, "2027-06-11T09:00:00-04:00"),
        ({"repeat": "weekdays", "weekdays": [3], "time": "07:00"}, "2027-06-16T07:00:00-04:00"),
        ({"repeat": "none", "date": "2027-12-24"}, "2027-12-24T09:00:00-05:00"),
        ({"active": False}, None),
    ],
)
def test_next_occurrence_is_in_the_time_zone_of_the_phone(owner_client, phone, fields, expected):
    assert post_reminder(owner_client, phone, **fields).json["nextOccurrenceAt"] == expected


@pytest.mark.parametrize(("time", "date"), [("23:30", "2027-06-09"), ("07:59", "2027-06-10")])
def test_one_off_date_defaults_to_the_next_occurrence(owner_client, phone, time, date):
    assert post_reminder(owner_client, phone, repeat="none", time=time).json["date"] == date


@pytest.mark.parametrize(
    ("fields", "field_errors"),
    [
        ({"text": " "}, {"text": "required"}),
        ({"text": "x" * 121}, {"text": "tooLong"}),
        ({"time": "24:00"}, {"time": "invalidInput"}),
        ({"repeat": "weekdays"}, {"weekdays": "weekdayRequired"}),
        ({"repeat": "weekdays", "weekdays": [0]}, {"weekdays": "outOfRange"}),
        ({"repeat": "weekdays", "weekdays": [8]}, {"weekdays": "outOfRange"}),
        ({"repeat": "none", "date": "2027-06-08"}, {"date": "dateInPast"}),
        ({"repeat": "none", "date": "9999-12-31"}, {"date": "outOfRange"}),
        ({"mode": "noteAudio"}, {"audioUrl": "audioRequired"}),
        ({"mode": "noteAudio", "audioUrl": f"/media/{uuid4()}"}, {"audioUrl": "mediaNotFound"}),
    ],
)
def test_create_names_the_invalid_field(owner_client, phone, fields, field_errors):
    assert get_field_errors(post_reminder(owner_client, phone, **fields)) == (422, field_errors)


def test_recorded_reminder_describes_its_clip(owner_client, phone):
    url = owner_client.upload_file(phone, read_media_fixture("clip.m4a")).json["url"]

    reminder = post_reminder(owner_client, phone, mode="noteAudio", audioUrl=url).json

    assert reminder["audioUrl"] == url
    assert (reminder["audioDurationSec"], reminder["audioRecordedBy"]) == (1, "Maya")


def test_speech_reminder_needs_no_clip(owner_client, phone):
    response = post_reminder(owner_client, phone, mode="noteAudio", audioSource="speech")

    assert response.status_code == 201


def test_repeated_create_makes_one_reminder(owner_client, phone):
    reminder_id = post_reminder(owner_client, phone).json["id"]

    assert post_reminder(owner_client, phone, id=reminder_id).status_code == 201
    assert list_values(owner_client, phone, "reminders", "id") == [reminder_id]


def test_update_clears_the_fields_of_the_previous_repeat_rule(owner_client, phone):
    reminder = post_reminder(owner_client, phone, repeat="none").json

    assert put_reminder(owner_client, phone, reminder, repeat="daily").json["date"] is None


def test_update_rejects_a_stale_version(owner_client, phone):
    reminder = post_reminder(owner_client, phone).json
    put_reminder(owner_client, phone, reminder, text="First")

    assert put_reminder(owner_client, phone, reminder, text="Second").status_code == 409


def test_update_to_a_past_time_changes_nothing(owner_client, phone):
    reminder = post_reminder(owner_client, phone, repeat="none").json

    assert put_reminder(owner_client, phone, reminder, time="07:00").status_code == 422
    assert list_items(owner_client, phone, "reminders") == [reminder]


def test_delete_removes_the_reminder(owner_client, phone):
    reminder = post_reminder(owner_client, phone).json

    owner_client.delete(f"{phone.path}/reminders/{reminder['id']}")

    assert list_items(owner_client, phone, "reminders") == []
