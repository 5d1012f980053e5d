"""Builds each phone as its member may see it, in a fixed number of queries."""

from collections import defaultdict
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, or_, select

from kinline.clock import get_current_time, get_utc_offset_min
from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.activity.service import build_period_condition
from kinline.modules.alerts.models import IS_UNRESOLVED, Alert, AlertKind
from kinline.modules.calls.models import IS_COUNTED_CALL, CallRecord
from kinline.modules.calls.screening import EMERGENCY_CALLBACK_WINDOW, build_callback_condition
from kinline.modules.geofences.tracking import find_nearest_geofence, load_geofences_by_phone
from kinline.modules.overview.schemas import CaregiverPhone, ContactPhone, PhoneResponse
from kinline.modules.phones.models import (
    CAREGIVER_ROLES,
    ManagedPhone,
    Membership,
)
from kinline.modules.phones.service import list_account_memberships
from kinline.modules.settings.models import PhoneSettings
from kinline.phone_numbers import format_number


def list_phones(account: Account) -> list[PhoneResponse]:
    return _serialize_phones(list_account_memberships(account))


def serialize_phone(membership: Membership) -> PhoneResponse:
    return _serialize_phones([membership])[0]


def _serialize_phones(memberships: list[Membership]) -> list[PhoneResponse]:
    caregiver_memberships = [row for row in memberships if row.role in CAREGIVER_ROLES]
    contact_phones = [
        ContactPhone.from_row(row.phone, role=row.role)
        for row in memberships
        if row.role not in CAREGIVER_ROLES
    ]
    caregiver_phones = (
        _build_caregiver_phones(caregiver_memberships) if caregiver_memberships else []
    )
    return [*map(PhoneResponse, caregiver_phones), *map(PhoneResponse, contact_phones)]


def _build_caregiver_phones(memberships: list[Membership]) -> list[CaregiverPhone]:
    phone_ids = [membership.phone_id for membership in memberships]
    settings_by_phone = _load_settings(phone_ids)
    geofences_by_phone = load_geofences_by_phone(phone_ids)
    alert_kinds_by_phone = _load_active_alert_kinds(phone_ids)
    calls_today_by_phone = _count_calls_today([membership.phone for membership in memberships])
    callback_deadline_by_phone = _load_callback_deadlines(phone_ids)

    def build_phone(membership: Membership) -> CaregiverPhone:
        phone = membership.phone
        settings = settings_by_phone[phone.id]
        alert_kinds = alert_kinds_by_phone[phone.id]
        return CaregiverPhone.from_row(
            phone,
            role=membership.role,
            formatted_number=phone.number and format_number(phone.number, phone.region_code),
            utc_offset_min=get_utc_offset_min(phone.time_zone),
            nearest_geofence=find_nearest_geofence(phone, geofences_by_phone[phone.id]),
            settings_version=settings.version,
            low_battery_pct=settings.low_battery_pct,
            calls_today=calls_today_by_phone.get(phone.id, 0),
            active_alert_count=len(alert_kinds),
            active_alert_kinds=[kind for kind in AlertKind if kind in alert_kinds],
            screening_suspended_until=phone.to_local_deadline(settings.screening_suspended_until),
            emergency_callback_until=phone.to_local_deadline(
                callback_deadline_by_phone.get(phone.id)
            ),
        )

    return [build_phone(membership) for membership in memberships]


def _load_settings(phone_ids: list[UUID]) -> dict[UUID, PhoneSettings]:
    statement = select(PhoneSettings).where(PhoneSettings.phone_id.in_(phone_ids))
    return {settings.phone_id: settings for settings in db.session.scalars(statement)}


def _load_active_alert_kinds(phone_ids: list[UUID]) -> defaultdict[UUID, list[AlertKind]]:
    statement = select(Alert.phone_id, Alert.kind).where(
        Alert.phone_id.in_(phone_ids), IS_UNRESOLVED
    )
    kinds_by_phone = defaultdict(list)
    for phone_id, kind in db.session.execute(statement):
        kinds_by_phone[phone_id].append(kind)
    return kinds_by_phone


def _count_calls_today(phones: list[ManagedPhone]) -> dict[UUID, int]:
    is_today = or_(*(build_period_condition(phone, day_count=1) for phone in phones))
    statement = (
        select(CallRecord.phone_id, func.count())
        .where(is_today, IS_COUNTED_CALL)
        .group_by(CallRecord.phone_id)
    )
    return dict(db.session.execute(statement).all())


def _load_callback_deadlines(phone_ids: list[UUID]) -> dict[UUID, datetime]:
    rows = db.session.execute(
        select(CallRecord.phone_id, func.max(CallRecord.started_at))
        .where(CallRecord.phone_id.in_(phone_ids), build_callback_condition(get_current_time()))
        .group_by(CallRecord.phone_id)
    )
    return {phone_id: dialed_at + EMERGENCY_CALLBACK_WINDOW for phone_id, dialed_at in rows}
