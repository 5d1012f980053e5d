"""Loads the facts about a call and applies the rules to them."""

from datetime import timedelta

from kinline.modules.calls.models import CallRecord
from kinline.modules.calls.recent import load_recent_calls
from kinline.modules.calls.rules import CallDecision, CallFacts, EmergencyPolicy, screen_call
from kinline.modules.contacts.models import Contact
from kinline.modules.emergency.service import get_emergency_config
from kinline.modules.listed_numbers.models import ListType
from kinline.modules.listed_numbers.service import find_listed_number
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import list_caregivers
from kinline.modules.settings.models import PhoneSettings
from kinline.modules.settings.schemas import SettingsValues
from kinline.modules.settings.service import get_settings
from kinline.phone_numbers import is_emergency_number


def decide_call(phone: ManagedPhone, call: CallRecord, contact: Contact | None) -> CallDecision:
    """Evaluate the rules at `call.started_at`. `call` is not stored yet."""
    settings = get_settings(phone)
    facts = _load_call_facts(phone, call, contact, settings)
    return screen_call(facts, SettingsValues.from_row(settings), _load_emergency_policy(phone))


def _load_call_facts(
    phone: ManagedPhone, call: CallRecord, contact: Contact | None, settings: PhoneSettings
) -> CallFacts:
    listed_number = find_listed_number(phone, call.number)
    list_type = listed_number.list_type if listed_number else None
    suspended_until = settings.screening_suspended_until
    recent_calls = load_recent_calls(call, timedelta(minutes=settings.repeat_window_min))
    return CallFacts(
        direction=call.direction,
        local_time=phone.to_local_time(call.started_at).time(),
        is_video=call.video,
        is_emergency_number=is_emergency_number(call.number or "", phone.region_code),
        is_blocked=list_type == ListType.BLOCKLIST or (contact is not None and contact.blocked),
        is_contact=contact is not None,
        is_allowlisted=list_type == ListType.ALLOWLIST,
        is_screening_exempt=contact is not None and contact.screening_exempt,
        is_screening_suspended=suspended_until is not None and call.started_at < suspended_until,
        is_callback_window_open=recent_calls.is_callback_window_open,
        recent_call_count=recent_calls.repeat_count,
        recent_emergency_dial_count=recent_calls.emergency_dial_count,
    )


def _load_emergency_policy(phone: ManagedPhone) -> EmergencyPolicy:
    config = get_emergency_config(phone)
    return EmergencyPolicy(
        mode=config.mode,
        max_repeat_per_hour=config.max_repeat_per_hour,
        subscription_active=config.subscription_active,
        has_caregiver_number=any(account.phone_number for account in list_caregivers(phone.id)),
    )
