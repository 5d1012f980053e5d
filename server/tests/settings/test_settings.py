from functools import partial

import pytest

from tests.support.concurrency import run_concurrently
from tests.support.resources import get_field_errors, put_settings

EXPECTED_DEFAULTS = {
    "blockUnknown": False,
    "quietStart": None,
    "quietEnd": None,
    "quietHoursApplyToOutgoing": False,
    "repeatLimit": 0,
    "repeatLimitAppliesToOutgoing": False,
    "autoAnswer": False,
    "autoAnswerVideo": False,
    "repeatWindowMin": 10,
    "ringVolume": 7,
    "lowBatteryPct": 20,
    "lowBatterySms": True,
    "noCallsDays": 3,
    "featuresOff": [],
}
parametrize_ranges = pytest.mark.parametrize(
    ("field", "minimum", "maximum"),
    [
        ("repeatLimit", 0, 10),
        ("repeatWindowMin", 1, 1440),
        ("autoAnswerDelaySec", 0, 30),
        ("autoLockSec", 0, 3600),
        ("ringVolume", 0, 10),
        ("lowBatteryPct", 5, 50),
        ("noCallsDays", 1, 14),
    ],
)


@pytest.fixture
def settings(owner_client, phone):
    return owner_client.get(f"{phone.path}/settings").json


def test_new_phone_has_the_defaults(settings):
    assert {field: settings[field] for field in EXPECTED_DEFAULTS} == EXPECTED_DEFAULTS


@parametrize_ranges
def test_range_includes_its_bounds(owner_client, phone, field, minimum, maximum):
    for value in (minimum, maximum):
        assert put_settings(owner_client, phone, **{field: value}).json[field] == value


@parametrize_ranges
def test_out_of_range_value_names_its_field(owner_client, phone, field, minimum, maximum):
    for value in (minimum - 1, maximum + 1):
        response = put_settings(owner_client, phone, **{field: value})

        assert get_field_errors(response) == (422, {field: "outOfRange"})


@pytest.mark.parametrize(
    ("changes", "field_errors"),
    [
        ({"quietStart": "22:00"}, {"quietEnd": "quietHoursIncomplete"}),
        ({"quietEnd": "00:00"}, {"quietStart": "quietHoursIncomplete"}),
        ({"quietStart": "00:00", "quietEnd": "00:00"}, {"quietEnd": "quietHoursEqual"}),
        ({"quietStart": "24:00", "quietEnd": "07:00"}, {"quietStart": "invalidInput"}),
        ({"ringVolume": 11}, {"ringVolume": "outOfRange"}),
        ({"ringVolume": 2.5}, {"ringVolume": "invalidInput"}),
        ({"ringtone": "siren"}, {"ringtone": "invalidInput"}),
        ({"featuresOff": ["emergency"]}, {"featuresOff": "invalidInput"}),
        ({"rejectedCallMessage": " "}, {"rejectedCallMessage": "required"}),
    ],
)
def test_invalid_update_names_its_field_and_changes_nothing(
    owner_client, phone, settings, changes, field_errors
):
    response = put_settings(owner_client, phone, darkMode=True, **changes)

    assert get_field_errors(response) == (422, field_errors)
    assert owner_client.get(f"{phone.path}/settings").json == settings


def test_every_switch_is_stored(owner_client, phone, settings):
    changes = {field: not value for field, value in settings.items() if isinstance(value, bool)}

    put_settings(owner_client, phone, **changes)

    stored = owner_client.get(f"{phone.path}/settings").json
    assert {field: stored[field] for field in changes} == changes


def test_features_off_is_stored_as_a_sorted_set(owner_client, phone):
    put_settings(owner_client, phone, featuresOff=["dialPad", "clock", "dialPad"])

    assert owner_client.get(f"{phone.path}/settings").json["featuresOff"] == ["clock", "dialPad"]


def test_update_ignores_read_only_fields(owner_client, phone):
    response = put_settings(owner_client, phone, screeningSuspendedUntil="2999-01-01T00:00:00Z")

    assert response.json["screeningSuspendedUntil"] is None


def test_update_rejects_a_stale_version(owner_client, phone, settings):
    put_settings(owner_client, phone, ringVolume=3)

    response = put_settings(owner_client, phone, ringVolume=9, version=settings["version"])

    assert (response.status_code, response.json["code"]) == (409, "versionConflict")


def test_one_of_two_concurrent_updates_succeeds(owner_client, comanager_client, phone, settings):
    responses = run_concurrently(
        [
            partial(client.put, f"{phone.path}/settings", json={**settings, "ringVolume": 3})
            for client in (owner_client, comanager_client)
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
