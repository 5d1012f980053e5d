from typing import Literal
from uuid import UUID

from pydantic import Field

from kinline.modules.calls.models import ScreeningReason
from kinline.modules.video.models import VideoEndReason
from kinline.realtime import ClientEvent, ServerEvent
from kinline.schemas import Schema


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class SessionDescription(Schema):
    type: Literal["offer", "answer"]
    sdp: str = Field(max_length=100_000)


class IceCandidate(Schema):
    candidate: str = Field(max_length=2_000)
    sdp_mid: str | None = Field(default=None, max_length=100)
    sdp_m_line_index: int | None = Field(default=None, ge=0, le=100)


class VideoStartEvent(ClientEvent):
    """From the app. The server replies with `video:ringing` or `video:ended`."""

    event_name = "video:start"

    call_id: UUID
    phone_id: UUID
    quiet_hours_confirmed: bool = False


class VideoRingingEvent(ServerEvent):
    event_name = "video:ringing"

    call_id: UUID
    ice_servers: list[IceServer]


class VideoIncomingEvent(ServerEvent):
    """To the device, which replies with `video:answer` or `video:end`."""

    event_name = "video:incoming"

    call_id: UUID
    caller_name: str
    contact_id: UUID | None
    auto_answer: bool
    ice_servers: list[IceServer]


class VideoAnswerEvent(ClientEvent, ServerEvent):
    """From the device, relayed to the caller, who then sends the offer."""

    event_name = "video:answer"

    call_id: UUID


class VideoSignalEvent(ClientEvent, ServerEvent):
    """From either peer of an answered call, relayed to the other."""

    event_name = "video:signal"

    call_id: UUID
    description: SessionDescription | None = None
    candidate: IceCandidate | None = None


class VideoKeepaliveEvent(ClientEvent):
    """From both peers every 10 seconds. 30 seconds without one ends the call."""

    event_name = "video:keepalive"

    call_id: UUID


class VideoEndEvent(ClientEvent):
    """From either peer: cancel, decline or hang up."""

    event_name = "video:end"

    call_id: UUID


class VideoEndedEvent(ServerEvent):
    """`screeningReason` is set when `reason` is `held`."""

    event_name = "video:ended"

    call_id: UUID
    reason: VideoEndReason
    screening_reason: ScreeningReason | None = None
