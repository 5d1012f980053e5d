from datetime import timedelta

from sqlalchemy import and_, select
from sqlalchemy.orm import joinedload

from kinline.clock import get_current_time
from kinline.db import db
from kinline.jobs import schedule_task
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.service import notify_caregivers
from kinline.modules.notifications.service import start_urgent_senders
from kinline.modules.phones.service import lock_phones_in_batches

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
    due_phone_ids = db.session.scalars(select(Alert.phone_id).where(is_due).distinct()).all()
    # Every writer locks the phone before its alerts; the opposite order can deadlock.
    for phone_ids in lock_phones_in_batches(due_phone_ids):
        statement = select(Alert).where(Alert.phone_id.in_(phone_ids), is_due)
        alerts = db.session.scalars(statement.options(joinedload(Alert.phone))).all()
        for alert in alerts:
            alert.escalated_at = now
        notify_caregivers(alerts)
    if due_phone_ids:
        start_urgent_senders()
