"""The condition behind the no-calls alert."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, literal, select

from kinline.db import db
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.service import resolve_alert
from kinline.modules.calls.models import IS_COUNTED_CALL, CallRecord
from kinline.modules.settings.models import PhoneSettings
from kinline.statements import CURRENT_TIME

NO_CALLS_CUTOFF = CURRENT_TIME - PhoneSettings.no_calls_days * literal(timedelta(days=1))
# True for a `PhoneSettings` row whose phone has a counted call within `no_calls_days`.
HAS_RECENT_CALL = exists().where(
    CallRecord.phone_id == PhoneSettings.phone_id,
    CallRecord.started_at > NO_CALLS_CUTOFF,
    IS_COUNTED_CALL,
)
SELECT_ENDED_ALERTS = (
    select(Alert)
    .join(PhoneSettings, PhoneSettings.phone_id == Alert.phone_id)
    .where(Alert.phone_id.in_(bindparam("phone_ids")), Alert.kind == AlertKind.NO_CALLS)
    .where(IS_UNRESOLVED, HAS_RECENT_CALL)
)


def resolve_ended_inactivity(phone_ids: Sequence[UUID]) -> None:
    """Resolve the no-calls alert of each phone that now has a recent call."""
    for alert in db.session.scalars(SELECT_ENDED_ALERTS, {"phone_ids": phone_ids}).all():
        resolve_alert(alert)
