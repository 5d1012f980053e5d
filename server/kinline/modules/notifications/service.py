"""Decides which channels reach an account, and writes the delivery rows."""

from dataclasses import dataclass, fields
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from pydantic_core import to_json
from sqlalchemy import JSON, Text, bindparam, cast, delete, func, literal_column, select
from sqlalchemy.dialects.postgresql import insert

from kinline.context import get_gateways
from kinline.db import db, run_after_commit
from kinline.gateways.push import PushTarget
from kinline.localization import LocalizedText
from kinline.modules.accounts.models import Account, AuthSession
from kinline.modules.notifications.dispatcher import list_push_targets, send_due_deliveries
from kinline.modules.notifications.models import Channel, Delivery, DeliveryStatus, PushToken
from kinline.modules.notifications.schemas import ChannelStatus, PushTokenRequest
from kinline.modules.notifications.tasks import send_deliveries
from kinline.threads import start_background_thread

TEST_TITLE = LocalizedText(en="Kinline test alert", pt="Alerta de teste do Kinline")
TEST_BODY = LocalizedText(
    en="This is how alerts will reach you. Nothing is wrong.",
    pt="É assim que os alertas lhe vão chegar. Está tudo bem.",
)

# The columns of a new `Delivery`. A sweep inserts thousands, so they are not ORM objects.
DeliveryValues = dict[str, Any]


@dataclass(frozen=True)
class NotificationContent:
    kind: str
    title: str
    body: str
    is_urgent: bool = False
    alert_id: UUID | None = None
    phone_id: UUID | None = None


# One statement takes all the rows as a JSON array; `executemany` would run one for each row.
_NEW_DELIVERIES = func.json_populate_recordset(
    literal_column("NULL::deliveries"), cast(bindparam("rows", type_=Text), JSON)
).table_valued(
    "id", "account_id", "channel", *(field.name for field in fields(NotificationContent))
)
INSERT_DELIVERIES = insert(Delivery).from_select(_NEW_DELIVERIES.c.keys(), select(_NEW_DELIVERIES))


def list_channels(account: Account, *, allow_sms: bool, is_urgent: bool) -> list[Channel]:
    gateways = get_gateways()
    channels = []
    if gateways.push:
        channels.append(Channel.PUSH)
    if gateways.sms and account.phone_number and (allow_sms or is_urgent):
        channels.append(Channel.SMS)
    if account.email_alerts_enabled or is_urgent:
        channels.append(Channel.EMAIL)
    return channels


def build_deliveries(
    account: Account, content: NotificationContent, *, allow_sms: bool
) -> list[DeliveryValues]:
    return [
        {"id": uuid4(), "account_id": account.id, "channel": channel, **vars(content)}
        for channel in list_channels(account, allow_sms=allow_sms, is_urgent=content.is_urgent)
    ]


def queue_deliveries(deliveries: list[DeliveryValues]) -> None:
    """Add `deliveries` to the current transaction, and have a worker send them after it commits."""
    if not deliveries:
        return
    db.session.connection().execute(INSERT_DELIVERIES, {"rows": to_json(deliveries).decode()})
    for channel in {delivery["channel"] for delivery in deliveries}:
        run_after_commit(partial(send_deliveries.delay, channel.value))


def start_urgent_senders() -> None:
    """Send urgent pushes and texts from this process too. Whichever locks a row first sends it.

    Composing an e-mail blocks the event loop, so that is left to a worker. Without one,
    `api_loops` sends it within seconds.
    """
    for channel in (Channel.PUSH, Channel.SMS):
        start_background_thread(partial(send_due_deliveries, channel, urgent_only=True))


def delete_account_deliveries(account: Account) -> None:
    db.session.execute(delete(Delivery).where(Delivery.account_id == account.id))


def send_test_alert(account: Account) -> None:
    content = NotificationContent(
        kind="test",
        title=TEST_TITLE.format(account.language),
        body=TEST_BODY.format(account.language),
    )
    queue_deliveries(build_deliveries(account, content, allow_sms=True))


def register_push_token(auth_session: AuthSession, body: PushTokenRequest) -> None:
    """Give the token to this sign-in, replacing its previous token and the token's old owner."""
    values = {"platform": body.platform, "auth_session_id": auth_session.id}
    db.session.execute(delete(PushToken).where(PushToken.auth_session_id == auth_session.id))
    db.session.execute(
        insert(PushToken)
        .values(token=body.token, **values)
        .on_conflict_do_update(index_elements=[PushToken.token], set_=values)
    )
    if push_gateway := get_gateways().push:
        run_after_commit(partial(push_gateway.register, PushTarget.from_row(body)))


def list_reachable_channels(account: Account) -> list[Channel]:
    """Return the channels that have a gateway and an address for `account`."""
    return [
        channel for channel in Channel if _get_setup_status(account, channel) == ChannelStatus.READY
    ]


def get_channel_status(account: Account, channel: Channel) -> ChannelStatus:
    status = _get_setup_status(account, channel)
    if status == ChannelStatus.READY and _has_last_delivery_failed(account, channel):
        return ChannelStatus.FAILING
    return status


def _get_setup_status(account: Account, channel: Channel) -> ChannelStatus:
    gateways = get_gateways()
    match channel:
        case Channel.PUSH if gateways.push is None:
            return ChannelStatus.OFF
        case Channel.SMS if gateways.sms is None:
            return ChannelStatus.OFF
        case Channel.PUSH if not list_push_targets(account.id):
            return ChannelStatus.NO_ADDRESS
        case Channel.SMS if account.phone_number is None:
            return ChannelStatus.NO_ADDRESS
        case _:
            return ChannelStatus.READY


def _has_last_delivery_failed(account: Account, channel: Channel) -> bool:
    delivery = db.session.scalar(
        select(Delivery)
        .where(Delivery.account_id == account.id, Delivery.channel == channel)
        .order_by(Delivery.created_at.desc())
        .limit(1)
    )
    return (
        delivery is not None
        and delivery.failed_attempt_count > 0
        and delivery.status != DeliveryStatus.SENT
    )
