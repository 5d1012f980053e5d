"""Relays events between the two peers of a call, and refuses everyone else."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import ForbiddenError, NotFoundError
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import publish_to_session
from kinline.modules.devices.auth import Principal
from kinline.modules.phones.events import publish_to_device
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import lock_phone
from kinline.modules.video.models import VideoCall, VideoEndReason
from kinline.modules.video.schemas import (
    VideoAnswerEvent,
    VideoEndEvent,
    VideoKeepaliveEvent,
    VideoSignalEvent,
)
from kinline.modules.video.termination import end_expired_calls, end_video_call, find_video_call


@dataclass(frozen=True)
class _Peer:
    phone: ManagedPhone
    call: VideoCall
    is_caller: bool


def answer_call(principal: Principal, event: VideoAnswerEvent) -> None:
    peer = _authorize_peer(principal, event.call_id)
    if peer.is_caller:
        raise ForbiddenError("only the device can answer a call")
    if peer.call.answered_at is None:
        peer.call.answered_at = peer.call.device_seen_at = get_current_time()
        publish_to_session(peer.call.auth_session_id, event)


def relay_signal(principal: Principal, event: VideoSignalEvent) -> None:
    peer = _authorize_peer(principal, event.call_id)
    if peer.call.answered_at is None:
        raise ForbiddenError("call is not answered yet")
    if peer.is_caller:
        publish_to_device(peer.phone.device_id, event)
    else:
        publish_to_session(peer.call.auth_session_id, event)


def record_keepalive(principal: Principal, event: VideoKeepaliveEvent) -> None:
    peer = _authorize_peer(principal, event.call_id)
    if peer.is_caller:
        peer.call.caller_seen_at = get_current_time()
    else:
        peer.call.device_seen_at = get_current_time()
    # The timeouts then hold while the worker, and with it the sweep, is down.
    end_expired_calls([peer.phone.id])


def leave_call(principal: Principal, event: VideoEndEvent) -> None:
    peer = _authorize_peer(principal, event.call_id)
    is_declined = not peer.is_caller and peer.call.answered_at is None
    reason = VideoEndReason.DECLINED if is_declined else VideoEndReason.HUNG_UP
    end_video_call(peer.phone, peer.call, reason)


def _authorize_peer(principal: Principal, call_id: UUID) -> _Peer:
    """Lock the call's phone. A call of someone else counts as missing."""
    if isinstance(principal, AuthSession):
        phone_id = db.session.scalar(
            select(VideoCall.phone_id).where(
                VideoCall.id == call_id, VideoCall.auth_session_id == principal.id
            )
        )
        phone = lock_phone(phone_id) if phone_id else None
    else:
        phone = principal.phone
    call = find_video_call(phone) if phone else None
    if phone is None or call is None or call.id != call_id:
        raise NotFoundError(f"video call not found: callId={call_id}")
    return _Peer(phone, call, is_caller=isinstance(principal, AuthSession))
