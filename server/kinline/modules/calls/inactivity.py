"""The condition behind the no-calls alert."""

from datetime import timedelta

from sqlalchemy import Exists, exists, literal, select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.alerts.models import AlertKind
from kinline.modules.alerts.service import resolve_alert_kind
from kinline.modules.calls.models import IS_COUNTED_CALL, CallRecord
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.settings.models import PhoneSettings

NO_CALLS_PERIOD = PhoneSettings.no_calls_days * literal(timedelta(days=1))


def build_recent_call_condition() -> Exists:
    """True for a `PhoneSettings` row whose phone has a counted call within `no_calls_days`."""
    return exists().where(
        CallRecord.phone_id == PhoneSettings.phone_id,
        CallRecord.started_at > get_current_time() - NO_CALLS_PERIOD,
        IS_COUNTED_CALL,
    )


def resolve_no_calls_alert(phone: ManagedPhone) -> None:
    statement = select(PhoneSettings.phone_id).where(
        PhoneSettings.phone_id == phone.id, build_recent_call_condition()
    )
    if db.session.scalar(statement):
        resolve_alert_kind(phone, AlertKind.NO_CALLS)
