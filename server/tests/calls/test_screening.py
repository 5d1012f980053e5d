import pytest

from tests.support.device_calls import (
    dial_emergency_number,
    format_instant_after_noon,
    start_call,
)
from tests.support.resources import post_contact, post_listed_number, put_settings

NUMBER = "+12025550143"
QUIET_HOURS = {"quietStart": "11:00", "quietEnd": "15:00"}
SETTINGS_BY_CONDITION = {
    "blockUnknown": {"blockUnknown": True},
    "quiet": QUIET_HOURS,
    "quietAllowContacts": {**QUIET_HOURS, "quietAllowContacts": True},
    "quietOutgoing": {**QUIET_HOURS, "quietHoursApplyToOutgoing": True},
    "autoAnswer": {"autoAnswer": True},
}


def arrange_condition(client, phone, condition):
    match condition:
        case "contact":
            post_contact(client, phone, number=NUMBER)
        case "blockedContact":
            post_contact(client, phone, number=NUMBER, blocked=True)
        case "exemptContact":
            post_contact(client, phone, number=NUMBER, screeningExempt=True)
        case "allowlist" | "blocklist":
            post_listed_number(client, phone, NUMBER, condition)
        case "emergencyDial":
            dial_emergency_number(phone)
        case "suspended":
            client.put(f"{phone.path}/screening-suspension")
        case "repeated":
            start_call(phone, number=NUMBER)
            put_settings(client, phone, repeatLimit=1)
        case _:
            put_settings(client, phone, **SETTINGS_BY_CONDITION[condition])


@pytest.fixture
def decide_call(owner_client, phone):
    """Arrange the space-separated `conditions` in order, then start a call."""

    def arrange_and_start_call(conditions, direction, number="(202) 555-0143"):
        for condition in conditions.split():
            arrange_condition(owner_client, phone, condition)
        decision = start_call(phone, direction=direction, number=number)
        return decision["action"], decision["outcome"], decision["screeningReason"]

    return arrange_and_start_call


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        ("", ("connect", None, None)),
        ("blockedContact", ("reject", "blocked", "blockedNumber")),
        ("blocklist", ("reject", "blocked", "blockedNumber")),
        ("blockUnknown", ("reject", "blocked", "unknownCaller")),
        ("blockUnknown contact", ("connect", None, None)),
        ("blockUnknown allowlist", ("connect", None, None)),
        ("quiet contact", ("reject", "quiet", "quietHours")),
        ("quietAllowContacts contact", ("connect", None, None)),
        ("quietAllowContacts allowlist", ("reject", "quiet", "quietHours")),
        ("repeated contact", ("reject", "repeatLimited", "repeatLimit")),
        ("autoAnswer contact", ("autoAnswer", "autoAnswered", None)),
        ("autoAnswer exemptContact quiet", ("autoAnswer", "autoAnswered", "screeningExempt")),
        ("autoAnswer contact quiet", ("reject", "quiet", "quietHours")),
        ("autoAnswer allowlist", ("connect", None, None)),
        ("autoAnswer emergencyDial", ("connect", None, "emergencyCallback")),
    ],
)
def test_incoming_call_rules(decide_call, conditions, expected):
    assert decide_call(conditions, "in") == expected


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        ("repeated quiet", ("reject", "quiet", "quietHours")),
        ("repeated quiet blockUnknown", ("reject", "blocked", "unknownCaller")),
        ("repeated quiet exemptContact", ("connect", None, "screeningExempt")),
        ("repeated quiet blockUnknown suspended", ("connect", None, "screeningSuspended")),
        ("repeated suspended emergencyDial", ("connect", None, "emergencyCallback")),
        ("exemptContact suspended emergencyDial blocklist", ("reject", "blocked", "blockedNumber")),
    ],
)
def test_first_matching_rule_decides(decide_call, conditions, expected):
    assert decide_call(conditions, "in") == expected


@pytest.mark.parametrize(
    ("conditions", "expected"),
    [
        ("blocklist blockUnknown quiet", ("connect", None, None)),
        ("autoAnswer contact", ("connect", None, None)),
        ("quietOutgoing", ("reject", "quiet", "quietHours")),
        ("quietOutgoing quietAllowContacts contact", ("reject", "quiet", "quietHours")),
        ("quietOutgoing emergencyDial", ("reject", "quiet", "quietHours")),
        ("quietOutgoing exemptContact", ("connect", None, "screeningExempt")),
        ("quietOutgoing suspended", ("connect", None, "screeningSuspended")),
    ],
)
def test_outgoing_call_rules(decide_call, conditions, expected):
    assert decide_call(conditions, "out") == expected


@pytest.mark.parametrize(("direction", "outcome"), [("in", None), ("out", "emergency")])
def test_emergency_number_precedes_every_other_rule(decide_call, direction, outcome):
    decision = decide_call("blockUnknown quietOutgoing emergencyDial", direction, number="911")

    assert decision == ("connect", outcome, "emergencyNumber")


@pytest.mark.parametrize("number", [None, "", "Anonymous", "9115550143", "+1911"])
def test_withheld_or_emergency_like_number_is_unknown(decide_call, number):
    assert decide_call("blockUnknown", "in", number) == ("reject", "blocked", "unknownCaller")


@pytest.mark.parametrize(
    ("start", "end", "time", "action"),
    [
        ("22:00", "07:00", "21:59:59", "connect"),
        ("22:00", "07:00", "22:00:00", "reject"),
        ("22:00", "07:00", "00:00:00", "reject"),
        ("22:00", "07:00", "06:59:59", "reject"),
        ("22:00", "07:00", "07:00:00", "connect"),
        ("13:00", "15:00", "12:59:59", "connect"),
        ("13:00", "15:00", "13:00:00", "reject"),
        ("13:00", "15:00", "15:00:00", "connect"),
        ("22:00", "00:00", "23:59:59", "reject"),
        ("22:00", "00:00", "00:00:00", "connect"),
    ],
)
def test_quiet_hours_include_the_start_and_exclude_the_end(
    owner_client, phone, start, end, time, action
):
    put_settings(owner_client, phone, quietStart=start, quietEnd=end)

    assert start_call(phone, startedAt=f"2026-06-09T{time}-04:00")["action"] == action


@pytest.mark.parametrize(
    ("started_at", "action"),
    [("2026-03-07T11:30:00Z", "reject"), ("2026-03-08T11:30:00Z", "connect")],
)
def test_quiet_hours_follow_daylight_saving(owner_client, phone, started_at, action):
    put_settings(owner_client, phone, quietStart="22:00", quietEnd="07:00")

    assert start_call(phone, startedAt=started_at)["action"] == action


@pytest.mark.parametrize(("seconds", "action"), [(7199, "connect"), (7200, "reject")])
def test_suspension_lasts_two_hours(owner_client, phone, seconds, action):
    put_settings(owner_client, phone, blockUnknown=True)
    owner_client.put(f"{phone.path}/screening-suspension")

    decision = start_call(phone, startedAt=format_instant_after_noon(seconds=seconds))

    assert decision["action"] == action


def test_resume_ends_the_suspension(owner_client, phone):
    put_settings(owner_client, phone, blockUnknown=True)
    owner_client.put(f"{phone.path}/screening-suspension")

    owner_client.delete(f"{phone.path}/screening-suspension")

    assert start_call(phone)["action"] == "reject"
