"""Raises and resolves alerts. Callers hold the phone's row lock."""

from sqlalchemy import update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.alerts.messages import build_notification_content
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.schemas import AlertEvent, AlertResponse
from kinline.modules.notifications.service import build_deliveries, queue_deliveries
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone


def raise_alert(alert: Alert, recipients: list[Account], *, allow_sms: bool = False) -> None:
    """Write `alert` and its deliveries in the current transaction."""
    db.session.add(alert)
    db.session.flush()
    notify_recipients(alert, recipients, allow_sms=allow_sms)


def notify_recipients(alert: Alert, recipients: list[Account], *, allow_sms: bool) -> None:
    deliveries = []
    for account in recipients:
        content = build_notification_content(alert, account.language)
        deliveries += build_deliveries(account, content, allow_sms=allow_sms)
    queue_deliveries(deliveries)
    publish_alert(alert)


def resolve_alert_kind(phone: ManagedPhone, kind: AlertKind) -> None:
    alert = db.session.scalar(
        update(Alert)
        .where(Alert.phone_id == phone.id, Alert.kind == kind, IS_UNRESOLVED)
        .values(resolved_at=get_current_time())
        .returning(Alert)
    )
    if alert:
        publish_alert(alert)


def publish_alert(alert: Alert) -> None:
    publish_to_caregivers(alert.phone_id, AlertEvent.from_row(serialize_alert(alert)))


def serialize_alert(alert: Alert) -> AlertResponse:
    return AlertResponse.from_row(alert, senior_name=alert.phone.senior_name)
