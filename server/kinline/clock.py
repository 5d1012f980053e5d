from datetime import UTC, datetime, timedelta
from functools import cache
from zoneinfo import ZoneInfo

# How far ahead of the server a device's corrected clock may run.
MAX_CLOCK_SKEW = timedelta(minutes=5)


def get_current_time() -> datetime:
    return datetime.now(UTC)


@cache
def get_zone(time_zone: str) -> ZoneInfo:
    """`ZoneInfo` keeps only 8 zones loaded, and reads any other from disk again."""
    return ZoneInfo(time_zone)


def get_utc_offset_min(time_zone: str) -> int:
    utc_offset = get_current_time().astimezone(get_zone(time_zone)).utcoffset() or timedelta()
    return utc_offset // timedelta(minutes=1)
