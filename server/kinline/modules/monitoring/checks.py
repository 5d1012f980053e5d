"""Finds the phones that need an alert, with one query per kind. Safe to run concurrently."""

from collections.abc import Iterator
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from kinline.clock import get_current_time
from kinline.db import commit_transaction, db
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.alerts.service import raise_alert, resolve_alert_kind
from kinline.modules.calls.inactivity import NO_CALLS_PERIOD, build_recent_call_condition
from kinline.modules.monitoring.uptime import detect_recent_outage
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import list_caregivers
from kinline.modules.settings.models import PhoneSettings

OFFLINE_ALERT_TIMEOUT = timedelta(minutes=60)


def raise_low_battery_alerts(phone_id: UUID | None = None) -> None:
    """An unresolved alert is the disarmed state; telemetry resolves it to re-arm."""
    conditions = [
        ManagedPhone.battery_pct <= PhoneSettings.low_battery_pct,
        ~_build_alert_condition(AlertKind.LOW_BATTERY),
    ]
    if phone_id:
        conditions.append(ManagedPhone.id == phone_id)
    for phone, settings in _lock_matching_phones(*conditions):
        alert = Alert(
            phone=phone,
            kind=AlertKind.LOW_BATTERY,
            occurred_at=phone.telemetry_at,
            battery_pct=phone.battery_pct,
        )
        raise_alert(alert, list_caregivers(phone.id), allow_sms=settings.low_battery_sms)


def raise_offline_alerts() -> None:
    if detect_recent_outage():
        return
    for phone, _ in _lock_matching_phones(
        ManagedPhone.last_seen_at < get_current_time() - OFFLINE_ALERT_TIMEOUT,
        ~_build_alert_condition(AlertKind.OFFLINE),
    ):
        alert = Alert(phone=phone, kind=AlertKind.OFFLINE, occurred_at=phone.last_seen_at)
        raise_alert(alert, list_caregivers(phone.id))


def raise_no_calls_alerts() -> None:
    # Calls made during an outage have not been uploaded yet.
    if detect_recent_outage():
        return
    now = get_current_time()
    for phone, settings in _lock_matching_phones(
        _build_inactivity_condition(), ~_build_alert_condition(AlertKind.NO_CALLS)
    ):
        alert = Alert(
            phone=phone,
            kind=AlertKind.NO_CALLS,
            occurred_at=now - timedelta(days=settings.no_calls_days),
            no_calls_days=settings.no_calls_days,
        )
        raise_alert(alert, list_caregivers(phone.id))


def resolve_no_calls_alerts() -> None:
    """A call resolves its phone's alert at once; this covers a raised `no_calls_days`."""
    for phone, _ in _lock_matching_phones(
        _build_alert_condition(AlertKind.NO_CALLS), ~_build_inactivity_condition()
    ):
        resolve_alert_kind(phone, AlertKind.NO_CALLS)


def _build_inactivity_condition() -> ColumnElement[bool]:
    """True for a phone that has been paired for `no_calls_days` and had no call in that period."""
    return and_(
        ManagedPhone.paired_at <= get_current_time() - NO_CALLS_PERIOD,
        ~build_recent_call_condition(),
    )


def _build_alert_condition(kind: AlertKind) -> ColumnElement[bool]:
    """True for a phone that has an unresolved alert of `kind`."""
    return exists().where(Alert.phone_id == ManagedPhone.id, Alert.kind == kind, IS_UNRESOLVED)


def _lock_matching_phones(
    *conditions: ColumnElement[bool],
) -> Iterator[tuple[ManagedPhone, PhoneSettings]]:
    """Yield each phone that still matches once it is locked, and commit after each one."""
    matches = select(ManagedPhone, PhoneSettings).join(PhoneSettings).where(*conditions)
    for phone_id in db.session.scalars(matches.with_only_columns(ManagedPhone.id)).all():
        is_phone = ManagedPhone.id == phone_id
        db.session.execute(select(ManagedPhone.id).where(is_phone).with_for_update(key_share=True))
        yield from db.session.execute(matches.where(is_phone)).all()
        commit_transaction()
