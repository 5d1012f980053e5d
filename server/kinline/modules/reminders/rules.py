"""When a reminder occurs."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from kinline.modules.reminders.models import RepeatRule


@dataclass(frozen=True)
class Schedule:
    """`weekdays` are ISO numbers. `once_on` applies to `RepeatRule.NONE` only."""

    local_time: time
    repeat: RepeatRule
    weekdays: tuple[int, ...] = ()
    once_on: date | None = None


def get_next_occurrence(schedule: Schedule, zone: ZoneInfo, after: datetime) -> datetime | None:
    """Return the first occurrence strictly after `after`, in UTC.

    A day has one occurrence at most. A time that daylight saving skips occurs after the gap;
    one that it repeats occurs the first time.
    """
    for day in _list_candidate_days(schedule, after.astimezone(zone).date()):
        occurrence = datetime.combine(day, schedule.local_time, zone).astimezone(UTC)
        if occurrence > after:
            return occurrence
    return None


def _list_candidate_days(schedule: Schedule, today: date) -> list[date]:
    if schedule.repeat == RepeatRule.NONE:
        return [schedule.once_on] if schedule.once_on else []
    # Starts yesterday, whose occurrence a gap just before midnight moves into today.
    days = [today + timedelta(days=offset) for offset in range(-1, 8)]
    if schedule.repeat == RepeatRule.DAILY:
        return days
    return [day for day in days if day.isoweekday() in schedule.weekdays]
