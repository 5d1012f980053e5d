"""Loads the facts about a call and applies the rules to them."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, and_, exists, func, select

from kinline.clock import MAX_CLOCK_SKEW
from kinline.db import db
from kinline.modules.calls.models import IS_NOT_REJECTED, CallOutcome, CallRecord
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

# Lets a dispatcher call back. Android suspends its own call blocking for the same period.
EMERGENCY_CALLBACK_WINDOW = timedelta(hours=2)
EMERGENCY_REPEAT_WINDOW = timedelta(hours=1)
IS_EMERGENCY_DIAL = CallRecord.outcome == CallOutcome.EMERGENCY


def build_callback_condition(instant: datetime) -> ColumnElement[bool]:
    """True for an emergency dial whose call-back window is open at `instant`."""
    return and_(
        IS_EMERGENCY_DIAL,
        CallRecord.put_through,
        CallRecord.started_at > instant - EMERGENCY_CALLBACK_WINDOW,
        # The device may have set its clock back since the dial.
        CallRecord.started_at <= instant + MAX_CLOCK_SKEW,
    )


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
        is_callback_window_open=_is_callback_window_open(call),
        recent_call_count=_count_repeats(call, timedelta(minutes=settings.repeat_window_min)),
        recent_emergency_dial_count=_count_calls_before(
            call, EMERGENCY_REPEAT_WINDOW, IS_EMERGENCY_DIAL
        ),
    )


def _load_emergency_policy(phone: ManagedPhone) -> EmergencyPolicy:
    config = get_emergency_config(phone)
    return EmergencyPolicy(
        mode=config.mode,
        max_repeat_per_hour=config.max_repeat_per_hour,
        subscription_active=config.subscription_active,
        has_caregiver_number=any(account.phone_number for account in list_caregivers(phone.id)),
    )


def _is_callback_window_open(call: CallRecord) -> bool:
    has_dial = exists().where(
        CallRecord.phone_id == call.phone_id, build_callback_condition(call.started_at)
    )
    return bool(db.session.scalar(select(has_dial)))


def _count_repeats(call: CallRecord, window: timedelta) -> int:
    # Two withheld calls are not known to come from the same caller.
    if call.number is None:
        return 0
    is_repeat = and_(
        CallRecord.number == call.number, CallRecord.direction == call.direction, IS_NOT_REJECTED
    )
    return _count_calls_before(call, window, is_repeat)


def _count_calls_before(call: CallRecord, window: timedelta, condition: ColumnElement[bool]) -> int:
    window_start: datetime = call.started_at - window
    statement = select(func.count()).where(
        CallRecord.phone_id == call.phone_id,
        CallRecord.started_at > window_start,
        CallRecord.started_at <= call.started_at,
        condition,
    )
    return db.session.execute(statement).scalar_one()
