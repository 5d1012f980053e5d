"""The earlier calls that decide what happens to a new one."""

from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import ColumnElement, DateTime, Interval, and_, bindparam, exists, func, select

from kinline.clock import MAX_CLOCK_SKEW
from kinline.db import db
from kinline.modules.calls.models import IS_NOT_REJECTED, CallOutcome, CallRecord

# Lets a dispatcher call back. Android suspends its own call blocking for the same period.
EMERGENCY_CALLBACK_WINDOW = timedelta(hours=2)
EMERGENCY_REPEAT_WINDOW = timedelta(hours=1)
IS_EMERGENCY_DIAL = CallRecord.outcome == CallOutcome.EMERGENCY


class RecentCalls(NamedTuple):
    is_callback_window_open: bool
    repeat_count: int
    emergency_dial_count: int


def build_callback_condition(instant: ColumnElement[datetime]) -> ColumnElement[bool]:
    """True for an emergency dial whose call-back window is open at `instant`."""
    return and_(
        IS_EMERGENCY_DIAL,
        CallRecord.put_through,
        CallRecord.started_at > instant - EMERGENCY_CALLBACK_WINDOW,
        # The device may have set its clock back since the dial.
        CallRecord.started_at <= instant + MAX_CLOCK_SKEW,
    )


_STARTED_AT = bindparam("started_at", type_=DateTime(timezone=True))
_IS_PHONE_CALL = CallRecord.phone_id == bindparam("phone_id")
_COUNT_EARLIER_CALLS = select(func.count()).where(
    _IS_PHONE_CALL, CallRecord.started_at <= _STARTED_AT
)
_COUNT_REPEATS = _COUNT_EARLIER_CALLS.where(
    CallRecord.started_at > _STARTED_AT - bindparam("repeat_window", type_=Interval),
    # NULL equals nothing: two withheld calls are not known to come from the same caller.
    CallRecord.number == bindparam("number"),
    CallRecord.direction == bindparam("direction"),
    IS_NOT_REJECTED,
)
_COUNT_EMERGENCY_DIALS = _COUNT_EARLIER_CALLS.where(
    CallRecord.started_at > _STARTED_AT - EMERGENCY_REPEAT_WINDOW, IS_EMERGENCY_DIAL
)
SELECT_RECENT_CALLS = select(
    exists().where(_IS_PHONE_CALL, build_callback_condition(_STARTED_AT)),
    _COUNT_REPEATS.scalar_subquery(),
    _COUNT_EMERGENCY_DIALS.scalar_subquery(),
)


def load_recent_calls(call: CallRecord, repeat_window: timedelta) -> RecentCalls:
    parameters = {
        "phone_id": call.phone_id,
        "started_at": call.started_at,
        "number": call.number,
        "direction": call.direction,
        "repeat_window": repeat_window,
    }
    return RecentCalls(*db.session.execute(SELECT_RECENT_CALLS, parameters).one())
