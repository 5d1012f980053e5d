"""Finds the phones that need an alert, with one query per kind. Safe to run concurrently."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.alerts.models import Alert, AlertKind, build_unresolved_alert_condition
from kinline.modules.alerts.service import notify_caregivers, resolve_alert_kind
from kinline.modules.calls.inactivity import HAS_RECENT_CALL, NO_CALLS_CUTOFF
from kinline.modules.monitoring.uptime import detect_recent_outage
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import lock_phones_in_batches
from kinline.modules.settings.models import PhoneSettings

OFFLINE_ALERT_TIMEOUT = timedelta(minutes=60)
# True for a phone that has been paired for `no_calls_days` and had no call in that period.
IS_INACTIVE = and_(ManagedPhone.paired_at <= NO_CALLS_CUTOFF, ~HAS_RECENT_CALL)


def raise_low_battery_alerts(phone_id: UUID | None = None) -> None:
    """An unresolved alert is the disarmed state; telemetry resolves it to re-arm."""
    conditions = [
        ManagedPhone.battery_pct <= PhoneSettings.low_battery_pct,
        ~build_unresolved_alert_condition(AlertKind.LOW_BATTERY),
    ]
    if phone_id:
        conditions.append(ManagedPhone.id == phone_id)
    for batch in _lock_matching_phones(*conditions):
        alerts = [
            Alert(
                phone=phone,
                kind=AlertKind.LOW_BATTERY,
                occurred_at=phone.telemetry_at,
                battery_pct=phone.battery_pct,
            )
            for phone, _ in batch
        ]
        sms_phone_ids = {phone.id for phone, settings in batch if settings.low_battery_sms}
        notify_caregivers(alerts, sms_phone_ids)


def raise_offline_alerts() -> None:
    if detect_recent_outage():
        return
    for batch in _lock_matching_phones(
        ManagedPhone.last_seen_at < get_current_time() - OFFLINE_ALERT_TIMEOUT,
        ~build_unresolved_alert_condition(AlertKind.OFFLINE),
    ):
        alerts = [
            Alert(phone=phone, kind=AlertKind.OFFLINE, occurred_at=phone.last_seen_at)
            for phone, _ in batch
        ]
        notify_caregivers(alerts)


def raise_no_calls_alerts() -> None:
    # Calls made during an outage have not been uploaded yet.
    if detect_recent_outage():
        return
    now = get_current_time()
    for batch in _lock_matching_phones(
        IS_INACTIVE, ~build_unresolved_alert_condition(AlertKind.NO_CALLS)
    ):
        alerts = [
            Alert(
                phone=phone,
                kind=AlertKind.NO_CALLS,
                occurred_at=now - timedelta(days=settings.no_calls_days),
                no_calls_days=settings.no_calls_days,
            )
            for phone, settings in batch
        ]
        notify_caregivers(alerts)


def resolve_no_calls_alerts() -> None:
    """A call resolves its phone's alert at once; this covers a raised `no_calls_days`."""
    for batch in _lock_matching_phones(
        build_unresolved_alert_condition(AlertKind.NO_CALLS), ~IS_INACTIVE
    ):
        for phone, _ in batch:
            resolve_alert_kind(phone, AlertKind.NO_CALLS)


def _lock_matching_phones(
    *conditions: ColumnElement[bool],
) -> Iterator[Sequence[tuple[ManagedPhone, PhoneSettings]]]:
    """Yield batches of the phones that still match once locked, and commit after each batch."""
    matches = select(ManagedPhone, PhoneSettings).join(PhoneSettings).where(*conditions)
    matching_ids = db.session.scalars(matches.with_only_columns(ManagedPhone.id)).all()
    for phone_ids in lock_phones_in_batches(matching_ids):
        yield db.session.execute(matches.where(ManagedPhone.id.in_(phone_ids))).all()
