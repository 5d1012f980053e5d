from typing import Protocol
from uuid import UUID

from kinline.gateways.webhook import WebhookClient
from kinline.schemas import Schema


class SmsMessage(Schema):
    """`id` stays the same across retries, so a receiver can drop repeats. `to` is in E.164."""

    id: UUID
    to: str
    text: str


class SmsGateway(Protocol):
    def send(self, message: SmsMessage) -> None:
        """Send `message` or raise `GatewayError`."""


class WebhookSmsGateway:
    def __init__(self, client: WebhookClient) -> None:
        self._client = client

    def send(self, message: SmsMessage) -> None:
        self._client.post_json(message.model_dump(mode="json"))
