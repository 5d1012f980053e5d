"""Fake gateways, which record what they are sent in an outbox."""

from pathlib import Path
from typing import Literal
from uuid import UUID

from kinline.gateways import Gateways
from kinline.gateways.mail import Email
from kinline.gateways.push import PushAlert, PushTarget
from kinline.gateways.sms import SmsMessage
from kinline.modules.accounts.sessions import publish_to_accounts
from kinline.modules.notifications.schemas import NotificationEvent
from kinline.schemas import Schema


class OutboxMessage(Schema):
    channel: Literal["email", "sms", "push"]
    to: str
    text: str


class Outbox:
    """A file of JSON lines, so that the API and the worker share it."""

    def __init__(self, path: Path) -> None:
        self._path = path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()

    def add_message(self, message: OutboxMessage) -> None:
        with self._path.open("ab") as file:
            file.write(message.model_dump_json().encode() + b"\n")

    def list_messages(self, to: str | None = None) -> list[OutboxMessage]:
        """Return the messages, newest first."""
        lines = reversed(self._path.read_bytes().splitlines())
        messages = [OutboxMessage.model_validate_json(line) for line in lines]
        return [message for message in messages if to in (None, message.to)]

    def delete_messages(self) -> None:
        self._path.write_bytes(b"")


class FakeMailGateway:
    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, email: Email) -> None:
        self._outbox.add_message(OutboxMessage(channel="email", to=email.to, text=email.text))


class FakeSmsGateway:
    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox

    def send(self, message: SmsMessage) -> None:
        self._outbox.add_message(OutboxMessage(channel="sms", to=message.to, text=message.text))


class FakePushGateway:
    """Delivers through the account's sockets, so the app shows a local notification."""

    def __init__(self, outbox: Outbox) -> None:
        self._outbox = outbox
        self.registered_tokens: list[PushTarget] = []

    def register(self, token: PushTarget) -> None:
        self.registered_tokens.append(token)

    def send(self, account_id: UUID, alert: PushAlert) -> None:
        text = f"{alert.title}\n{alert.body}"
        self._outbox.add_message(OutboxMessage(channel="push", to=str(account_id), text=text))
        publish_to_accounts([account_id], NotificationEvent.from_row(alert))


def create_fake_gateways(outbox: Outbox) -> Gateways:
    return Gateways(
        mail=FakeMailGateway(outbox), push=FakePushGateway(outbox), sms=FakeSmsGateway(outbox)
    )
