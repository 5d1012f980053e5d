from typing import Protocol
from uuid import UUID

from kinline.gateways.webhook import WebhookClient
from kinline.schemas import Schema


class PushTarget(Schema):
    token: str
    platform: str


class PushContent(Schema):
    """`id` stays the same across retries, so a receiver can drop repeats."""

    id: UUID
    kind: str
    title: str
    body: str
    alert_id: UUID | None
    phone_id: UUID | None


class PushAlert(PushContent):
    targets: list[PushTarget]


class PushGateway(Protocol):
    def register(self, token: PushTarget) -> None:
        """Announce a device token or raise `GatewayError`."""

    def send(self, account_id: UUID, alert: PushAlert) -> None:
        """Send `alert` to the account's signed-in devices or raise `GatewayError`."""


class WebhookPushGateway:
    def __init__(self, client: WebhookClient) -> None:
        self._client = client

    def register(self, token: PushTarget) -> None:
        self._client.post_json({"type": "register", **token.model_dump(mode="json")})

    def send(self, account_id: UUID, alert: PushAlert) -> None:
        body = alert.model_dump(mode="json", by_alias=True)
        self._client.post_json({"type": "send", "accountId": str(account_id), **body})
