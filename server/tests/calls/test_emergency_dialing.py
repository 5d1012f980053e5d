from uuid import uuid4

import pytest

from tests.support.clients import AccountClient, pair_phone
from tests.support.device_calls import (
    dial_emergency_number,
    format_instant_after_noon,
    report_call,
    start_call,
)
from tests.support.resources import put_emergency_config, put_settings


def list_dial_actions(phone, dial_count):
    return [dial_emergency_number(phone)["action"] for _ in range(dial_count)]


@pytest.mark.parametrize(
    ("region_code", "number", "outcome"),
    [
        ("US", "911", "emergency"),
        ("US", "112", "emergency"),
        ("US", "\u202d9-1-1\u202c", "emergency"),
        ("US", "tel:911", "emergency"),
        ("US", "911,1", "emergency"),
        ("US", "\u0669\u0661\u0661", "emergency"),
        ("JP", "\uff11\uff11\uff19", "emergency"),
        ("GB", "999", "emergency"),
        ("AU", "000", "emergency"),
        ("FR", "15", "emergency"),
        ("ZA", "10111", "emergency"),
        ("US", "999", None),
        ("US", "411", None),
        ("US", "9115550143", None),
        ("PT", "911 234 567", None),
    ],
)
def test_emergency_number_matches_exactly_in_its_region(owner_client, region_code, number, outcome):
    phone = pair_phone(owner_client, regionCode=region_code)

    assert dial_emergency_number(phone, number=number)["outcome"] == outcome


@pytest.mark.parametrize(
    ("mode", "action"),
    [
        ("normal", "connect"),
        ("confirm", "confirm"),
        ("caregiversFirst", "dialCaregivers"),
        ("subscription", "dialSubscription"),
    ],
)
def test_only_dials_above_the_cap_follow_the_mode(app, owner_client, phone, mode, action):
    app.test_cli_runner().invoke(args=["subscription", "activate", phone.id, "+12025550100"])
    put_emergency_config(owner_client, phone, mode=mode, maxRepeatPerHour=2)

    assert list_dial_actions(phone, 3) == ["connect", "connect", action]


@pytest.mark.parametrize("mode", ["caregiversFirst", "subscription"])
def test_mode_without_a_number_to_dial_connects(app, mode):
    client = AccountClient(app, phone_number=None)
    phone = pair_phone(client)
    put_emergency_config(client, phone, mode=mode, maxRepeatPerHour=1)

    assert list_dial_actions(phone, 2) == ["connect", "connect"]


@pytest.mark.parametrize(("seconds", "action"), [(3599, "confirm"), (3600, "connect")])
def test_cap_applies_to_a_rolling_hour(owner_client, phone, seconds, action):
    put_emergency_config(owner_client, phone, mode="confirm", maxRepeatPerHour=1)
    dial_emergency_number(phone)

    decision = dial_emergency_number(phone, startedAt=format_instant_after_noon(seconds=seconds))

    assert decision["action"] == action


def test_withheld_number_rings_four_times_after_an_emergency_dial(owner_client, phone):
    put_settings(
        owner_client, phone, blockUnknown=True, quietStart="11:00", quietEnd="15:00", repeatLimit=1
    )
    dial_emergency_number(phone)

    decisions = [
        start_call(phone, number=None, startedAt=format_instant_after_noon(minutes=minutes))
        for minutes in range(4)
    ]

    assert [decision["action"] for decision in decisions] == ["connect"] * 4


@pytest.mark.parametrize(
    ("seconds", "action"),
    [(-301, "reject"), (-300, "connect"), (7199, "connect"), (7200, "reject")],
)
def test_callback_window_lasts_two_hours(owner_client, phone, seconds, action):
    put_settings(owner_client, phone, blockUnknown=True)
    dial_emergency_number(phone)

    decision = start_call(phone, startedAt=format_instant_after_noon(seconds=seconds))

    assert decision["action"] == action


def test_cancelled_dial_opens_no_callback_window(phone):
    call_id = str(uuid4())
    dial_emergency_number(phone, id=call_id)

    report_call(phone, id=call_id, direction="out", number="911", putThrough=False)

    assert start_call(phone)["screeningReason"] is None


def test_dial_uploaded_late_opens_the_callback_window(phone):
    report_call(phone, direction="out", number="911", outcome="emergency")

    assert start_call(phone)["screeningReason"] == "emergencyCallback"


def test_dial_opens_no_callback_window_on_another_phone(owner_client, phone):
    dial_emergency_number(pair_phone(owner_client))

    assert start_call(phone)["screeningReason"] is None
