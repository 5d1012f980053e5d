"""Sends delivery rows through the gateways.

A row stays locked while it is sent. If the sender dies, the lock is released and the row is still
pending, so delivery is at least once; gateways receive the row's id to drop repeats.
"""

from datetime import timedelta
from threading import BoundedSemaphore
from uuid import UUID

import structlog
from sqlalchemy import and_, bindparam, exists, or_, select

from kinline.clock import get_current_time
from kinline.context import get_gateways
from kinline.db import commit_transaction, db
from kinline.emails import render_email
from kinline.gateways.push import PushAlert, PushTarget
from kinline.gateways.sms import SmsMessage
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import IS_LIVE_SESSION
from kinline.modules.notifications.models import Channel, Delivery, DeliveryStatus, PushToken
from kinline.modules.phones.models import IS_ACTIVE_CAREGIVER, Membership
from kinline.statements import CURRENT_TIME, inline_enum

# A channel whose gateway hangs occupies at most this many threads and connections of a process.
MAX_SENDERS_PER_CHANNEL = 3
FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 300
MAX_URGENT_RETRY_DELAY_SECONDS = 30
RETRY_PERIOD = timedelta(hours=24)
SELECT_PUSH_TOKENS = (
    select(PushToken)
    .join(AuthSession)
    .where(AuthSession.account_id == bindparam("account_id"), IS_LIVE_SESSION)
)
IS_DUE = and_(
    Delivery.status == inline_enum(DeliveryStatus.PENDING), Delivery.next_attempt_at <= CURRENT_TIME
)
IS_RECIPIENT_AUTHORIZED = or_(
    Delivery.phone_id.is_(None),
    exists().where(
        Membership.phone_id == Delivery.phone_id,
        Membership.account_id == Delivery.account_id,
        IS_ACTIVE_CAREGIVER,
    ),
)
LOCK_NEXT_DELIVERY = (
    select(Delivery, IS_RECIPIENT_AUTHORIZED)
    .where(Delivery.channel == bindparam("channel"), IS_DUE)
    .order_by(Delivery.is_urgent.desc(), Delivery.next_attempt_at)
    .limit(1)
    .with_for_update(of=Delivery, skip_locked=True)
)
LOCK_NEXT_URGENT_DELIVERY = LOCK_NEXT_DELIVERY.where(Delivery.is_urgent)

logger = structlog.get_logger()
_sender_slots = {channel: BoundedSemaphore(MAX_SENDERS_PER_CHANNEL) for channel in Channel}


def send_due_deliveries(channel: Channel, *, urgent_only: bool = False) -> None:
    """Send the due rows of `channel`, urgent ones first, committing after each."""
    # With every slot taken, a task leaves its rows to the running senders or the next sweep.
    # An urgent sender waits instead: those senders may be exiting, and the worker may be down.
    if not _sender_slots[channel].acquire(blocking=urgent_only):
        return
    statement = LOCK_NEXT_URGENT_DELIVERY if urgent_only else LOCK_NEXT_DELIVERY
    try:
        while row := db.session.execute(statement, {"channel": channel}).first():
            delivery, is_recipient_authorized = row
            if is_recipient_authorized:
                _attempt_delivery(delivery)
            else:
                delivery.status = DeliveryStatus.CANCELLED
            commit_transaction()
    finally:
        _sender_slots[channel].release()


def get_retry_delay(failed_attempt_count: int, *, is_urgent: bool) -> timedelta:
    max_seconds = MAX_URGENT_RETRY_DELAY_SECONDS if is_urgent else MAX_RETRY_DELAY_SECONDS
    seconds = FIRST_RETRY_DELAY_SECONDS * 2 ** (failed_attempt_count - 1)
    return timedelta(seconds=min(seconds, max_seconds))


def list_push_targets(account_id: UUID) -> list[PushTarget]:
    push_tokens = db.session.scalars(SELECT_PUSH_TOKENS, {"account_id": account_id})
    return [PushTarget.from_row(push_token) for push_token in push_tokens]


def _attempt_delivery(delivery: Delivery) -> None:
    try:
        delivery.status = _send_through_gateway(delivery)
    except Exception:
        # Any failure defers this row only; otherwise it would block the rows behind it.
        logger.exception("delivery_failed", delivery_id=str(delivery.id), channel=delivery.channel)
        _schedule_retry(delivery)


def _send_through_gateway(delivery: Delivery) -> DeliveryStatus:
    gateways = get_gateways()
    account = delivery.account
    if delivery.channel == Channel.PUSH and gateways.push:
        alert = PushAlert.from_row(delivery, targets=list_push_targets(account.id))
        gateways.push.send(account.id, alert)
    elif delivery.channel == Channel.SMS and gateways.sms and account.phone_number:
        text = f"Kinline: {delivery.title}. {delivery.body}"
        gateways.sms.send(SmsMessage(id=delivery.id, to=account.phone_number, text=text))
    elif delivery.channel == Channel.EMAIL:
        email = render_email(
            to=account.email,
            language=account.language,
            subject=delivery.title,
            paragraphs=[delivery.body],
        )
        gateways.mail.send(email)
    else:
        return DeliveryStatus.CANCELLED
    return DeliveryStatus.SENT


def _schedule_retry(delivery: Delivery) -> None:
    now = get_current_time()
    delivery.failed_attempt_count += 1
    delivery.next_attempt_at = now + get_retry_delay(
        delivery.failed_attempt_count, is_urgent=delivery.is_urgent
    )
    if now - delivery.created_at > RETRY_PERIOD:
        delivery.status = DeliveryStatus.FAILED
