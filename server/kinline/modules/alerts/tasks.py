from datetime import timedelta

from sqlalchemy import and_, select

from kinline.clock import get_current_time
from kinline.db import commit_transaction, db
from kinline.jobs import schedule_task
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.service import notify_recipients
from kinline.modules.phones.service import list_caregivers, lock_phone

ESCALATION_DELAY = timedelta(minutes=5)


@schedule_task(timedelta(seconds=15))
def escalate_emergency_alerts() -> None:
    """Send each unacknowledged emergency alert once more, to every caregiver."""
    now = get_current_time()
    is_due = and_(
        Alert.kind == AlertKind.EMERGENCY,
        IS_UNRESOLVED,
        Alert.acknowledged_at.is_(None),
        Alert.escalated_at.is_(None),
        Alert.created_at <= now - ESCALATION_DELAY,
    )
    for phone_id in db.session.scalars(select(Alert.phone_id).where(is_due).distinct()).all():
        # Every writer locks the phone before its alerts; the opposite order can deadlock.
        lock_phone(phone_id)
        for alert in db.session.scalars(
            select(Alert).where(Alert.phone_id == phone_id, is_due)
        ).all():
            alert.escalated_at = now
            notify_recipients(alert, list_caregivers(phone_id), allow_sms=True)
        commit_transaction()
