from functools import partial

import structlog
from limits import RateLimitItemPerHour
from redis import RedisError
from werkzeug.exceptions import TooManyRequests

from kinline.db import db, run_after_commit
from kinline.errors import ForbiddenError
from kinline.modules.accounts.models import AuthSession
from kinline.modules.calls.models import CallRecord
from kinline.modules.devices.auth import Principal
from kinline.modules.sockets.handlers import register_event_handler
from kinline.modules.video import signalling
from kinline.modules.video.dialing import start_video_call
from kinline.modules.video.schemas import (
    VideoAnswerEvent,
    VideoEndEvent,
    VideoKeepaliveEvent,
    VideoSignalEvent,
    VideoStartEvent,
)
from kinline.rate_limits import limiter

# `limiter.limit` skips a socket event, which has no endpoint, so its strategy is called directly.
VIDEO_CALL_LIMIT = RateLimitItemPerHour(30, namespace="video-calls")

logger = structlog.get_logger()


def register_video_handlers() -> None:
    register_event_handler(VideoStartEvent, _handle_start)
    register_event_handler(VideoAnswerEvent, signalling.answer_call)
    register_event_handler(VideoSignalEvent, signalling.relay_signal)
    register_event_handler(VideoKeepaliveEvent, signalling.record_keepalive)
    register_event_handler(VideoEndEvent, signalling.leave_call)


def _handle_start(principal: Principal, event: VideoStartEvent) -> None:
    if not isinstance(principal, AuthSession):
        raise ForbiddenError("only an account can start a video call")
    limit_key = str(principal.account_id)
    if _is_limit_reached(limit_key):
        raise TooManyRequests(f"video calls are limited to {VIDEO_CALL_LIMIT}")
    start_video_call(principal, event)
    # Redialling a busy or offline phone leaves no record and does not count.
    if db.session.get(CallRecord, (event.phone_id, event.call_id)):
        # The commit releases the phone's lock, which must not be held while Redis is slow.
        run_after_commit(partial(limiter.limiter.hit, VIDEO_CALL_LIMIT, limit_key))


def _is_limit_reached(limit_key: str) -> bool:
    try:
        return not limiter.limiter.test(VIDEO_CALL_LIMIT, limit_key)
    except RedisError:
        logger.exception("video_call_limit_unavailable")
        return False
