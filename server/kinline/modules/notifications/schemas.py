from enum import StrEnum

from pydantic import Field

from kinline.gateways.push import PushContent
from kinline.modules.notifications.models import PushPlatform
from kinline.realtime import ServerEvent
from kinline.schemas import Schema


class ChannelStatus(StrEnum):
    """`off`: the operator configured no gateway. `noAddress`: no number or push token."""

    READY = "ready"
    OFF = "off"
    NO_ADDRESS = "noAddress"
    FAILING = "failing"


class ChannelsResponse(Schema):
    push: ChannelStatus
    sms: ChannelStatus
    email: ChannelStatus


class PushTokenRequest(Schema):
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
    platform: PushPlatform


class NotificationEvent(PushContent, ServerEvent):
    """A push gateway may emit this; the app presents it as a local notification."""

    event_name = "notification"
