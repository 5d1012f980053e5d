"""Builds each phone as its member may see it, in a fixed number of queries."""

from kinline.clock import get_utc_offset_min
from kinline.modules.accounts.models import Account
from kinline.modules.alerts.models import AlertKind
from kinline.modules.geofences.rules import build_fix, find_nearest_geofence
from kinline.modules.geofences.tracking import load_areas_by_phone
from kinline.modules.overview.details import load_phone_details
from kinline.modules.overview.schemas import CaregiverPhone, ContactPhone, PhoneResponse
from kinline.modules.phones.models import (
    CAREGIVER_ROLES,
    Membership,
)
from kinline.modules.phones.service import list_account_memberships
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
    phones = [membership.phone for membership in memberships]
    details_by_phone = load_phone_details(phones)
    areas_by_phone = load_areas_by_phone([phone.id for phone in phones])

    def build_phone(membership: Membership) -> CaregiverPhone:
        phone = membership.phone
        details = details_by_phone[phone.id]
        fix = build_fix(phone.lat, phone.lng, phone.accuracy_m)
        return CaregiverPhone.from_row(
            phone,
            role=membership.role,
            formatted_number=phone.number and format_number(phone.number, phone.region_code),
            utc_offset_min=get_utc_offset_min(phone.time_zone),
            nearest_geofence=find_nearest_geofence(
                fix, areas_by_phone[phone.id], phone.geofence_state
            ),
            settings_version=details.settings_version,
            low_battery_pct=details.low_battery_pct,
            calls_today=details.calls_today,
            active_alert_count=len(details.alert_kinds),
            active_alert_kinds=[kind for kind in AlertKind if kind in details.alert_kinds],
            screening_suspended_until=phone.to_local_deadline(details.screening_suspended_until),
            emergency_callback_until=phone.to_local_deadline(details.callback_until),
        )

    return [build_phone(membership) for membership in memberships]
