"""Thirty days of calls and alerts."""

from datetime import datetime, timedelta
from random import Random
from uuid import uuid4

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.alerts.models import Alert, AlertKind
from kinline.modules.calls.models import (
    REJECTED_OUTCOME_BY_REASON,
    CallDirection,
    CallOutcome,
    CallRecord,
    ScreeningReason,
)
from kinline.modules.contacts.models import Contact
from kinline.modules.contacts.service import load_contacts
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import list_caregivers

HISTORY_DAY_COUNT = 30


def add_call_history(phone: ManagedPhone, *, max_daily_calls: int, unknown_number: str) -> None:
    random = Random(phone.senior_name)
    contacts = load_contacts(phone)
    weights = [1 / rank for rank in range(1, len(contacts) + 1)]
    phone.paired_at = phone.get_day_start(HISTORY_DAY_COUNT)

    calls = []
    for days_ago in range(HISTORY_DAY_COUNT):
        day_start = phone.get_day_start(days_ago)
        for contact in random.choices(contacts, weights, k=random.randint(1, max_daily_calls)):
            started_at = day_start + timedelta(hours=random.uniform(8, 20))
            calls.append(_build_connected_call(contact, started_at, random))
        if days_ago % 3 == 0:
            started_at = day_start + timedelta(hours=random.uniform(10, 16))
            calls.append(
                _build_rejected_call(unknown_number, started_at, ScreeningReason.UNKNOWN_CALLER)
            )
        if days_ago % 7 == 1:
            started_at = day_start + timedelta(hours=23.5)
            calls.append(
                _build_rejected_call(contacts[1].number, started_at, ScreeningReason.QUIET_HOURS)
            )

    for call in calls:
        if call.started_at < get_current_time():
            call.phone_id, call.id = phone.id, uuid4()
            db.session.add(call)


def add_recent_video_call(
    phone: ManagedPhone, contact: Contact, caller: Account, *, elapsed_fraction: float
) -> None:
    """Add a call at `elapsed_fraction` of the day so far, so that today has one at any hour."""
    day_start = phone.get_day_start(0)
    db.session.add(
        CallRecord(
            id=uuid4(),
            phone_id=phone.id,
            direction=CallDirection.INCOMING,
            number=contact.number,
            contact_id=contact.id,
            account_id=caller.id,
            video=True,
            started_at=day_start + (get_current_time() - day_start) * elapsed_fraction,
            duration_sec=Random(contact.name).randint(180, 720),
            outcome=CallOutcome.ANSWERED,
        )
    )


def add_resolved_alert(phone: ManagedPhone, kind: AlertKind, *, days_ago: int) -> None:
    created_at = phone.get_day_start(days_ago) + timedelta(hours=15)
    db.session.add(
        Alert(
            phone=phone,
            kind=kind,
            created_at=created_at,
            occurred_at=created_at,
            resolved_at=created_at + timedelta(minutes=80),
            battery_pct=19 if kind == AlertKind.LOW_BATTERY else None,
            no_calls_days=3 if kind == AlertKind.NO_CALLS else None,
            read_by=[caregiver.id for caregiver in list_caregivers(phone.id)],
        )
    )


def _build_connected_call(contact: Contact, started_at: datetime, random: Random) -> CallRecord:
    direction = random.choice(list(CallDirection))
    is_answered = random.random() < 0.85
    return CallRecord(
        direction=direction,
        number=contact.number,
        contact_id=contact.id,
        video=contact.video_allowed
        and direction == CallDirection.INCOMING
        and random.random() < 0.4,
        started_at=started_at,
        duration_sec=random.randint(90, 1500) if is_answered else 0,
        outcome=CallOutcome.ANSWERED if is_answered else CallOutcome.MISSED,
    )


def _build_rejected_call(number: str, started_at: datetime, reason: ScreeningReason) -> CallRecord:
    return CallRecord(
        direction=CallDirection.INCOMING,
        number=number,
        started_at=started_at,
        outcome=REJECTED_OUTCOME_BY_REASON[reason],
        screening_reason=reason,
    )
