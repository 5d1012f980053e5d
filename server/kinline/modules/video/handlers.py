from kinline.errors import ForbiddenError
from kinline.modules.accounts.models import AuthSession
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


def register_video_handlers() -> None:
    register_event_handler(VideoStartEvent, _handle_start)
    register_event_handler(VideoAnswerEvent, signalling.answer_call)
    register_event_handler(VideoSignalEvent, signalling.relay_signal)
    register_event_handler(VideoKeepaliveEvent, signalling.record_keepalive)
    register_event_handler(VideoEndEvent, signalling.leave_call)


def _handle_start(principal: Principal, event: VideoStartEvent) -> None:
    if not isinstance(principal, AuthSession):
        raise ForbiddenError("only an account can start a video call")
    start_video_call(principal, event)
