"""What the overview shows from a phone's other tables, for many phones in one query."""

from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import DateTime, Uuid, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from kinline.db import db
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert
from kinline.modules.calls.models import IS_COUNTED_CALL, CallRecord
from kinline.modules.calls.recent import EMERGENCY_CALLBACK_WINDOW, build_callback_condition
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.settings.models import PhoneSettings
from kinline.statements import CURRENT_TIME


class PhoneDetails(NamedTuple):
    settings_version: int
    low_battery_pct: int
    screening_suspended_until: datetime | None
    # One item for each unresolved alert.
    alert_kinds: list[str]
    calls_today: int
    callback_until: datetime | None


# One row for each phone, with the bounds of today in its time zone.
_TODAY = (
    func.unnest(
        bindparam("phone_ids", type_=ARRAY(Uuid)),
        bindparam("day_starts", type_=ARRAY(DateTime(timezone=True))),
        bindparam("day_ends", type_=ARRAY(DateTime(timezone=True))),
    )
    .table_valued("phone_id", "starts_at", "ends_at")
    .render_derived()
)
_SELECT_ALERT_KINDS = select(Alert.kind).where(Alert.phone_id == _TODAY.c.phone_id, IS_UNRESOLVED)
_COUNT_CALLS_TODAY = select(func.count()).where(
    CallRecord.phone_id == _TODAY.c.phone_id,
    CallRecord.started_at >= _TODAY.c.starts_at,
    CallRecord.started_at < _TODAY.c.ends_at,
    IS_COUNTED_CALL,
)
_SELECT_CALLBACK_DEADLINE = select(
    func.max(CallRecord.started_at) + EMERGENCY_CALLBACK_WINDOW
).where(CallRecord.phone_id == _TODAY.c.phone_id, build_callback_condition(CURRENT_TIME))
SELECT_DETAILS = select(
    PhoneSettings.phone_id,
    PhoneSettings.version,
    PhoneSettings.low_battery_pct,
    PhoneSettings.screening_suspended_until,
    func.array(_SELECT_ALERT_KINDS.scalar_subquery()),
    _COUNT_CALLS_TODAY.scalar_subquery(),
    _SELECT_CALLBACK_DEADLINE.scalar_subquery(),
).join(_TODAY, _TODAY.c.phone_id == PhoneSettings.phone_id)


def load_phone_details(phones: list[ManagedPhone]) -> dict[UUID, PhoneDetails]:
    parameters = {
        "phone_ids": [phone.id for phone in phones],
        "day_starts": [phone.get_day_start() for phone in phones],
        "day_ends": [phone.get_day_start(days_ago=-1) for phone in phones],
    }
    rows = db.session.execute(SELECT_DETAILS, parameters)
    return {phone_id: PhoneDetails._make(values) for phone_id, *values in rows}
