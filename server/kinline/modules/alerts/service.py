"""Raises and resolves alerts. Callers hold the phone's row lock."""

from collections.abc import Container, Mapping, Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.clock import get_current_time
from kinline.db import db, run_after_commit
from kinline.modules.accounts.models import Account
from kinline.modules.alerts.messages import build_notification_content
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.schemas import AlertEvent, AlertResponse
from kinline.modules.notifications.service import (
    build_deliveries,
    queue_deliveries,
    start_urgent_senders,
)
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import load_caregivers_by_phone

SELECT_UNRESOLVED_ALERT = select(Alert).where(
    Alert.phone_id == bindparam("phone_id"), Alert.kind == bindparam("kind"), IS_UNRESOLVED
)


def raise_emergency_alert(
    phone: ManagedPhone, dialed_at: datetime, recipients: list[Account]
) -> None:
    """Write the alert and its deliveries in the current transaction."""
    alert = Alert(phone=phone, kind=AlertKind.EMERGENCY, occurred_at=dialed_at)
    run_after_commit(start_urgent_senders)
    _notify_recipients([alert], {phone.id: recipients})


def notify_caregivers(alerts: Sequence[Alert], sms_phone_ids: Container[UUID] = ()) -> None:
    """Write `alerts`, and their deliveries to every caregiver, in the current transaction.

    An alert goes by SMS too if it is an emergency, or if its phone is in `sms_phone_ids`.
    """
    caregivers_by_phone = load_caregivers_by_phone([alert.phone.id for alert in alerts])
    _notify_recipients(alerts, caregivers_by_phone, sms_phone_ids)


def resolve_alert_kind(phone: ManagedPhone, kind: AlertKind) -> None:
    if alert := db.session.scalar(SELECT_UNRESOLVED_ALERT, {"phone_id": phone.id, "kind": kind}):
        resolve_alert(alert)


def resolve_alert(alert: Alert) -> None:
    alert.resolved_at = get_current_time()
    publish_alert(alert)


def publish_alert(alert: Alert) -> None:
    publish_to_caregivers(alert.phone_id, AlertEvent.from_row(serialize_alert(alert)))


def serialize_alert(alert: Alert) -> AlertResponse:
    return AlertResponse.from_row(alert, senior_name=alert.phone.senior_name)


def _notify_recipients(
    alerts: Sequence[Alert],
    recipients_by_phone: Mapping[UUID, list[Account]],
    sms_phone_ids: Container[UUID] = (),
) -> None:
    db.session.add_all(alerts)
    db.session.flush()
    deliveries = []
    for alert in alerts:
        allow_sms = alert.phone_id in sms_phone_ids
        for account in recipients_by_phone[alert.phone_id]:
            content = build_notification_content(alert, account.language)
            deliveries += build_deliveries(account, content, allow_sms=allow_sms)
        publish_alert(alert)
    queue_deliveries(deliveries)
