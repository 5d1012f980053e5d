"""Records the calls that a device reports."""

from collections.abc import Sequence
from dataclasses import replace
from uuid import UUID

from blinker import Signal

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.alerts.service import raise_emergency_alert
from kinline.modules.calls.history import serialize_call
from kinline.modules.calls.inactivity import resolve_ended_inactivity
from kinline.modules.calls.models import (
    REJECTED_OUTCOMES,
    CallAction,
    CallDirection,
    CallOutcome,
    CallRecord,
    ScreeningReason,
)
from kinline.modules.calls.rules import CallDecision, build_decision
from kinline.modules.calls.schemas import (
    CallDetails,
    CallEvent,
    CallReportRequest,
    CallStartRequest,
)
from kinline.modules.calls.screening import decide_call
from kinline.modules.contacts.service import find_contact_by_number, find_contacts_by_number
from kinline.modules.emergency.service import list_emergency_recipients
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.phone_numbers import is_emergency_number, normalize_call_number

MAX_CALL_SECONDS = 7 * 24 * 60 * 60

emergency_dialed = Signal("Sent with the ManagedPhone that is starting an emergency dial.")


def start_call(phone: ManagedPhone, body: CallStartRequest) -> CallDecision:
    if call := db.session.get(CallRecord, (phone.id, body.id)):
        return _get_stored_decision(call)

    call = _build_call(phone, body.id, body)
    decision = decide_call(phone, call, find_contact_by_number(phone, call.number))
    save_decided_call(phone, call, decision)
    if call.outcome == CallOutcome.EMERGENCY:
        emergency_dialed.send(phone)
    return decision


def report_call(phone: ManagedPhone, call_id: UUID, body: CallReportRequest) -> None:
    """Store how a call ended, creating the record if the device never asked about the call."""
    call = db.session.get(CallRecord, (phone.id, call_id))
    if call is None:
        call = _build_call(phone, call_id, body)
        call.video = body.video
        call.screening_reason = body.screening_reason
    # A clock change can distort the duration, which is no reason to refuse an emergency dial.
    call.duration_sec = round(min(max(body.duration_sec, 0), MAX_CALL_SECONDS))
    call.put_through = body.put_through

    has_raised_alert = call.outcome == CallOutcome.EMERGENCY
    if not has_raised_alert:
        call.outcome = _resolve_outcome(phone, call, body.outcome)
        # A device that got no answer in time has applied the rules itself.
        if call.outcome in REJECTED_OUTCOMES and body.screening_reason:
            call.screening_reason = body.screening_reason
        _raise_alert_if_emergency(phone, call)
    save_calls([(phone, call)])


def save_decided_call(phone: ManagedPhone, call: CallRecord, decision: CallDecision) -> None:
    call.action = decision.action
    call.screening_reason = decision.screening_reason
    call.outcome = decision.outcome
    _raise_alert_if_emergency(phone, call)
    save_calls([(phone, call)])


def save_calls(phone_calls: Sequence[tuple[ManagedPhone, CallRecord]]) -> None:
    phone_ids = [phone.id for phone, _ in phone_calls]
    contacts = find_contacts_by_number(phone_ids, [call.number for _, call in phone_calls])
    for phone, call in phone_calls:
        contact = contacts.get((phone.id, call.number))
        call.contact_id = contact.id if contact else None
        db.session.add(call)
    db.session.flush()
    resolve_ended_inactivity(phone_ids)
    for phone, call in phone_calls:
        response = serialize_call(phone, call, contacts.get((phone.id, call.number)))
        publish_to_caregivers(phone.id, CallEvent.from_row(response))


def _build_call(phone: ManagedPhone, call_id: UUID, details: CallDetails) -> CallRecord:
    return CallRecord(
        phone_id=phone.id,
        id=call_id,
        direction=details.direction,
        number=normalize_call_number(details.number or "", phone.region_code),
        started_at=details.started_at,
        video=False,
    )


def _get_stored_decision(call: CallRecord) -> CallDecision:
    decision = build_decision(
        call.direction, call.action or CallAction.CONNECT, call.screening_reason
    )
    # A record that was uploaded without asking has no stored action, only its outcome.
    return decision if call.action else replace(decision, outcome=call.outcome)


def _resolve_outcome(phone: ManagedPhone, call: CallRecord, reported: CallOutcome) -> CallOutcome:
    """Only an outgoing call is an emergency dial: by its number, or because the device says so."""
    if call.direction == CallDirection.OUTGOING:
        is_emergency_dial = is_emergency_number(call.number or "", phone.region_code)
        return CallOutcome.EMERGENCY if is_emergency_dial else reported
    if reported == CallOutcome.EMERGENCY:
        return CallOutcome.ANSWERED if call.duration_sec else CallOutcome.MISSED
    return reported


def _raise_alert_if_emergency(phone: ManagedPhone, call: CallRecord) -> None:
    if call.outcome != CallOutcome.EMERGENCY:
        return
    call.screening_reason = ScreeningReason.EMERGENCY_NUMBER
    dialed_at = min(call.started_at, get_current_time())
    raise_emergency_alert(phone, dialed_at, list_emergency_recipients(phone))
