from datetime import date, datetime, time
from zoneinfo import ZoneInfo

import pytest

from kinline.modules.reminders.models import RepeatRule
from kinline.modules.reminders.rules import Schedule, get_next_occurrence

NEW_YORK = ZoneInfo("America/New_York")


def list_occurrences(schedule, start_date, max_count=3):
    occurrences = []
    instant = datetime.combine(date.fromisoformat(start_date), time.min, NEW_YORK)
    while len(occurrences) < max_count and (
        instant := get_next_occurrence(schedule, NEW_YORK, instant)
    ):
        occurrences.append(instant.astimezone(NEW_YORK).isoformat(timespec="minutes"))
    return occurrences


def test_time_skipped_by_daylight_saving_occurs_once():
    assert list_occurrences(Schedule(time(2, 30), RepeatRule.DAILY), "2027-03-13") == [
        "2027-03-13T02:30-05:00",
        "2027-03-14T03:30-04:00",
        "2027-03-15T02:30-04:00",
    ]


def test_time_repeated_by_daylight_saving_occurs_once():
    assert list_occurrences(Schedule(time(1, 30), RepeatRule.DAILY), "2027-11-06") == [
        "2027-11-06T01:30-04:00",
        "2027-11-07T01:30-04:00",
        "2027-11-08T01:30-05:00",
    ]


@pytest.mark.parametrize(
    ("once_on", "local_time", "expected"),
    [
        (date(2027, 3, 14), time(2, 30), "2027-03-14T03:30-04:00"),
        (date(2027, 11, 7), time(1, 30), "2027-11-07T01:30-04:00"),
    ],
)
def test_one_off_reminder_occurs_once_on_a_daylight_saving_day(once_on, local_time, expected):
    schedule = Schedule(local_time, RepeatRule.NONE, once_on=once_on)

    assert list_occurrences(schedule, "2027-01-01") == [expected]


def test_weekdays_are_iso_numbers_of_the_local_day():
    schedule = Schedule(time(23, 0), RepeatRule.WEEKDAYS, weekdays=(1, 7))

    assert list_occurrences(schedule, "2027-01-01") == [
        "2027-01-03T23:00-05:00",
        "2027-01-04T23:00-05:00",
        "2027-01-10T23:00-05:00",
    ]
