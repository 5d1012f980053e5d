"""Starts a video call: availability, screening, then ringing."""

from uuid import UUID

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import InvalidInputError
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import publish_to_session
from kinline.modules.calls.models import CallAction, CallDirection, CallRecord
from kinline.modules.calls.rules import (
    CallDecision,
    build_decision,
    is_auto_answer_on,
    is_within_quiet_hours,
)
from kinline.modules.calls.screening import decide_call
from kinline.modules.calls.service import save_decided_call
from kinline.modules.contacts.models import Contact
from kinline.modules.contacts.service import find_contact_by_number
from kinline.modules.phones.authorization import PhoneAccess, authorize_phone
from kinline.modules.phones.events import publish_to_device
from kinline.modules.phones.models import ALL_ROLES, Role
from kinline.modules.settings.models import PhoneFeature
from kinline.modules.settings.schemas import SettingsValues
from kinline.modules.settings.service import get_settings
from kinline.modules.video.ice import list_ice_servers
from kinline.modules.video.models import VideoCall, VideoEndReason
from kinline.modules.video.schemas import (
    VideoEndedEvent,
    VideoIncomingEvent,
    VideoRingingEvent,
    VideoStartEvent,
)
from kinline.modules.video.termination import end_expired_calls, find_video_call


def start_video_call(auth_session: AuthSession, event: VideoStartEvent) -> None:
    access = authorize_phone(auth_session.account, event.phone_id, ALL_ROLES, lock=True)
    phone, call_id = access.phone, event.call_id
    if db.session.get(VideoCall, call_id) or db.session.get(CallRecord, (phone.id, call_id)):
        raise InvalidInputError(f"callId is already in use: callId={call_id}", field="callId")

    end_expired_calls([phone.id])
    settings = SettingsValues.from_row(get_settings(phone))
    if reason := _find_refusal_reason(access, settings, event):
        publish_to_session(auth_session.id, VideoEndedEvent(call_id=call_id, reason=reason))
        return

    contact = _find_caller_contact(access)
    decision = _record_call(access, call_id, contact, settings)
    if decision.action == CallAction.REJECT:
        held_event = VideoEndedEvent(
            call_id=call_id, reason=VideoEndReason.HELD, screening_reason=decision.screening_reason
        )
        publish_to_session(auth_session.id, held_event)
        return

    db.session.add(
        VideoCall(
            id=call_id,
            phone_id=phone.id,
            account_id=access.account.id,
            auth_session_id=auth_session.id,
        )
    )
    ice_servers = list_ice_servers(call_id)
    incoming_event = VideoIncomingEvent(
        call_id=call_id,
        caller_name=contact.name if contact else access.account.display_name,
        contact_id=contact.id if contact else None,
        auto_answer=decision.action == CallAction.AUTO_ANSWER,
        ice_servers=ice_servers,
    )
    publish_to_session(auth_session.id, VideoRingingEvent(call_id=call_id, ice_servers=ice_servers))
    publish_to_device(phone.device_id, incoming_event)


def _find_refusal_reason(
    access: PhoneAccess, settings: SettingsValues, event: VideoStartEvent
) -> VideoEndReason | None:
    phone = access.phone
    if PhoneFeature.VIDEO_CALLS in settings.features_off:
        return VideoEndReason.FEATURE_OFF
    if not phone.online:
        return VideoEndReason.OFFLINE
    if find_video_call(phone):
        return VideoEndReason.BUSY
    local_time = phone.to_local_time(get_current_time()).time()
    is_quiet = is_within_quiet_hours(local_time, settings.quiet_start, settings.quiet_end)
    if is_quiet and access.membership.role != Role.CONTACT and not event.quiet_hours_confirmed:
        return VideoEndReason.QUIET_HOURS_UNCONFIRMED
    return None


def _find_caller_contact(access: PhoneAccess) -> Contact | None:
    if access.membership.contact_id:
        return db.session.get(Contact, access.membership.contact_id)
    return find_contact_by_number(access.phone, access.account.phone_number)


def _record_call(
    access: PhoneAccess, call_id: UUID, contact: Contact | None, settings: SettingsValues
) -> CallDecision:
    """A contact's call is screened. A caregiver's always connects."""
    call = CallRecord(
        phone_id=access.phone.id,
        id=call_id,
        direction=CallDirection.INCOMING,
        number=contact.number if contact else access.account.phone_number,
        account=access.account,
        video=True,
        started_at=get_current_time(),
    )
    if access.membership.role == Role.CONTACT:
        decision = decide_call(access.phone, call, contact)
    else:
        auto_answer = is_auto_answer_on(settings, video=True)
        action = CallAction.AUTO_ANSWER if auto_answer else CallAction.CONNECT
        decision = build_decision(call.direction, action, None)
    save_decided_call(access.phone, call, decision)
    return decision
