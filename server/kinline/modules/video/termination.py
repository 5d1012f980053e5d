"""Every way in which a video call ends. Callers hold the phone's row lock."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.accounts.sessions import publish_to_session
from kinline.modules.calls.models import CallOutcome, CallRecord
from kinline.modules.calls.service import save_call
from kinline.modules.phones.events import publish_to_device
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.video.models import VideoCall, VideoEndReason
from kinline.modules.video.schemas import VideoEndedEvent

RING_TIMEOUT = timedelta(seconds=45)
KEEPALIVE_TIMEOUT = timedelta(seconds=30)


def find_video_call(phone: ManagedPhone) -> VideoCall | None:
    statement = select(VideoCall).where(VideoCall.phone_id == phone.id)
    return db.session.scalar(statement.execution_options(populate_existing=True))


def find_expiry_reason(call: VideoCall) -> VideoEndReason | None:
    now = get_current_time()
    if call.answered_at is None and now - call.started_at >= RING_TIMEOUT:
        return VideoEndReason.NO_ANSWER
    if now - call.caller_seen_at >= KEEPALIVE_TIMEOUT:
        return VideoEndReason.CONNECTION_LOST
    if call.answered_at is not None and now - call.device_seen_at >= KEEPALIVE_TIMEOUT:
        return VideoEndReason.CONNECTION_LOST
    return None


def end_video_call(phone: ManagedPhone, call: VideoCall, reason: VideoEndReason) -> None:
    record = db.session.get_one(CallRecord, (phone.id, call.id))
    if call.answered_at is None:
        record.outcome = CallOutcome.MISSED
    else:
        is_lost = reason == VideoEndReason.CONNECTION_LOST
        ended_at = min(call.caller_seen_at, call.device_seen_at) if is_lost else get_current_time()
        record.outcome = record.outcome or CallOutcome.ANSWERED
        record.duration_sec = max(0, round((ended_at - call.answered_at).total_seconds()))
    db.session.delete(call)
    save_call(phone, record)

    event = VideoEndedEvent(call_id=call.id, reason=reason)
    publish_to_session(call.auth_session_id, event)
    publish_to_device(phone.device_id, event)


def end_call_if_expired(phone: ManagedPhone) -> None:
    call = find_video_call(phone)
    if call and (reason := find_expiry_reason(call)):
        end_video_call(phone, call, reason)


def interrupt_video_call(phone: ManagedPhone, *, only_account_id: UUID | None = None) -> None:
    call = find_video_call(phone)
    if call and only_account_id in (None, call.account_id):
        end_video_call(phone, call, VideoEndReason.INTERRUPTED)
