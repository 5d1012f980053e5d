"""Every way in which a video call ends. Callers hold the phone's row lock."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import joinedload

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.accounts.sessions import publish_to_session
from kinline.modules.calls.models import CallOutcome, CallRecord
from kinline.modules.calls.service import save_calls
from kinline.modules.phones.events import publish_to_device
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.video.models import VideoCall, VideoEndReason
from kinline.modules.video.schemas import VideoEndedEvent

RING_TIMEOUT = timedelta(seconds=45)
KEEPALIVE_TIMEOUT = timedelta(seconds=30)
# A call may have been loaded before its phone was locked.
SELECT_VIDEO_CALLS = (
    select(VideoCall)
    .where(VideoCall.phone_id.in_(bindparam("phone_ids")))
    .execution_options(populate_existing=True)
)


def find_video_call(phone: ManagedPhone) -> VideoCall | None:
    return db.session.scalar(SELECT_VIDEO_CALLS, {"phone_ids": [phone.id]})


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
    _close_call(phone, call, record, reason)
    save_calls([(phone, record)])


def end_expired_calls(phone_ids: Sequence[UUID]) -> None:
    statement = (
        SELECT_VIDEO_CALLS.add_columns(ManagedPhone, CallRecord)
        .join_from(VideoCall, ManagedPhone)
        .join(
            CallRecord,
            and_(CallRecord.phone_id == VideoCall.phone_id, CallRecord.id == VideoCall.id),
        )
        .options(joinedload(CallRecord.account))
    )
    phone_records = []
    for call, phone, record in db.session.execute(statement, {"phone_ids": phone_ids}).all():
        if reason := find_expiry_reason(call):
            _close_call(phone, call, record, reason)
            phone_records.append((phone, record))
    if phone_records:
        save_calls(phone_records)


def interrupt_video_call(phone: ManagedPhone, *, only_account_id: UUID | None = None) -> None:
    call = find_video_call(phone)
    if call and only_account_id in (None, call.account_id):
        end_video_call(phone, call, VideoEndReason.INTERRUPTED)


def _close_call(
    phone: ManagedPhone, call: VideoCall, record: CallRecord, reason: VideoEndReason
) -> None:
    if call.answered_at is None:
        record.outcome = CallOutcome.MISSED
    else:
        is_lost = reason == VideoEndReason.CONNECTION_LOST
        ended_at = min(call.caller_seen_at, call.device_seen_at) if is_lost else get_current_time()
        record.outcome = record.outcome or CallOutcome.ANSWERED
        record.duration_sec = max(0, round((ended_at - call.answered_at).total_seconds()))
    db.session.delete(call)

    event = VideoEndedEvent(call_id=call.id, reason=reason)
    publish_to_session(call.auth_session_id, event)
    publish_to_device(phone.device_id, event)
