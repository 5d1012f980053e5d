from datetime import datetime

import pytest

from tests.support.device_calls import report_call
from tests.support.resources import get_field_errors, list_values, post_contact


def get_activity(client, phone):
    return client.get(f"{phone.path}/activity").json


@pytest.fixture(autouse=True)
def freeze_time_after_utc_midnight(time_machine):
    time_machine.move_to(datetime.fromisoformat("2026-11-02T23:00-05:00"), tick=False)


@pytest.mark.parametrize(
    ("days", "first_date"), [(1, "2026-11-02"), (7, "2026-10-27"), (30, "2026-10-04")]
)
def test_period_has_every_local_day_up_to_today(owner_client, phone, days, first_date):
    dates = list_values(owner_client, phone, "activity", "date", days=days)

    assert (len(dates), dates[0], dates[-1]) == (days, first_date, "2026-11-02")


@pytest.mark.parametrize("days", [0, 31])
def test_days_is_limited(owner_client, phone, days):
    response = owner_client.get(f"{phone.path}/activity?days={days}")

    assert get_field_errors(response) == (422, {"days": "outOfRange"})


@pytest.mark.parametrize(
    "instants",
    [
        [
            "2026-03-07T23:59:59-05:00",
            "2026-03-08T00:00:00-05:00",
            "2026-03-08T23:59:59-04:00",
            "2026-03-09T00:00:00-04:00",
        ],
        [
            "2026-10-31T23:59:59-04:00",
            "2026-11-01T00:00:00-04:00",
            "2026-11-01T23:59:59-05:00",
            "2026-11-02T00:00:00-05:00",
        ],
    ],
    ids=["23-hour-day", "25-hour-day"],
)
def test_calls_are_counted_per_local_day(owner_client, phone, time_machine, instants):
    for instant in instants:
        report_call(phone, startedAt=instant)
    time_machine.move_to(datetime.fromisoformat(instants[-1]))

    assert list_values(owner_client, phone, "activity", "count", days=3) == [1, 2, 1]


@pytest.mark.parametrize(
    ("direction", "outcome", "call_count"),
    [
        ("in", "answered", 1),
        ("in", "autoAnswered", 1),
        ("in", "missed", 0),
        ("in", "blocked", 0),
        ("out", "answered", 1),
        ("out", "missed", 1),
        ("out", "quiet", 0),
        ("out", "repeatLimited", 0),
        ("out", "emergency", 0),
    ],
)
def test_only_answered_and_placed_calls_count(owner_client, phone, direction, outcome, call_count):
    report_call(phone, direction=direction, outcome=outcome)

    assert get_activity(owner_client, phone)["callCount"] == call_count


@pytest.mark.parametrize(
    ("started_at", "expected"),
    [
        ("2026-10-27T00:00:00-04:00", (1, 0)),
        ("2026-10-26T23:00:01-04:00", (0, 0)),
        ("2026-10-26T23:00:00-04:00", (0, 1)),
        ("2026-10-20T00:00:00-04:00", (0, 1)),
        ("2026-10-19T23:59:59-04:00", (0, 0)),
    ],
)
def test_previous_period_ends_at_the_same_time_of_day(owner_client, phone, started_at, expected):
    report_call(phone, startedAt=started_at)

    activity = get_activity(owner_client, phone)

    assert (activity["callCount"], activity["previousCallCount"]) == expected


def test_total_duration_sums_the_period(owner_client, phone):
    report_call(phone, durationSec=60)
    report_call(phone, durationSec=30)

    assert get_activity(owner_client, phone)["totalDurationSec"] == 90


def test_partners_are_ordered_by_call_count(owner_client, phone):
    contact = post_contact(owner_client, phone, name="Ana").json
    for number in ("+12025550143", contact["number"], contact["number"]):
        report_call(phone, number=number)

    partners = get_activity(owner_client, phone)["topPartners"]

    assert [(partner["name"], partner["callCount"]) for partner in partners] == [
        ("Ana", 2),
        (None, 1),
    ]


@pytest.mark.parametrize(
    ("direction", "time", "call_count"),
    [
        ("out", "21:59:59", 0),
        ("out", "22:00:00", 1),
        ("out", "05:59:59", 1),
        ("out", "06:00:00", 0),
        ("in", "23:00:00", 0),
    ],
)
def test_night_calls_are_outgoing_attempts_from_22_to_6(
    owner_client, phone, direction, time, call_count
):
    report_call(phone, direction=direction, outcome="quiet", startedAt=f"2026-11-01T{time}-05:00")

    assert get_activity(owner_client, phone)["nightCallCount"] == call_count
