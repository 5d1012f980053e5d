from datetime import timedelta

from sqlalchemy import update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.jobs import schedule_task
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.service import notify_recipients
from kinline.modules.phones.service import list_caregivers

ESCALATION_DELAY = timedelta(minutes=5)


@schedule_task(timedelta(seconds=15))
def escalate_emergency_alerts() -> None:
    """Send each unacknowledged emergency alert once more, to every caregiver."""
    now = get_current_time()
    alerts = db.session.scalars(
        update(Alert)
        .where(
            Alert.kind == AlertKind.EMERGENCY,
            IS_UNRESOLVED,
            Alert.acknowledged_at.is_(None),
            Alert.escalated_at.is_(None),
            Alert.created_at <= now - ESCALATION_DELAY,
        )
        .values(escalated_at=now)
        .returning(Alert)
    ).all()
    for alert in alerts:
        notify_recipients(alert, list_caregivers(alert.phone_id), allow_sms=True)
