"""Addresses events to a phone's people and to its device."""

from collections import defaultdict
from collections.abc import Sequence
from enum import StrEnum
from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.db import db
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import IS_LIVE_SESSION, get_session_room, publish_to_accounts
from kinline.modules.phones.models import IS_ACTIVE_CAREGIVER, IS_ACTIVE_MEMBER, Membership
from kinline.realtime import ServerEvent, publish_event

SELECT_CAREGIVER_SESSIONS = (
    select(Membership.phone_id, AuthSession.id)
    .join(AuthSession, AuthSession.account_id == Membership.account_id)
    .where(Membership.phone_id.in_(bindparam("phone_ids")), IS_ACTIVE_CAREGIVER, IS_LIVE_SESSION)
)


class ChangedResource(StrEnum):
    PHONE = "phone"
    GEOFENCES = "geofences"
    REMINDERS = "reminders"


class ChangeEvent(ServerEvent):
    """Tells the app to refetch a resource whose change queued no command."""

    event_name = "change"

    phone_id: UUID
    resource: ChangedResource


def get_device_room(device_id: UUID) -> str:
    return f"device:{device_id}"


def publish_to_device(device_id: UUID, event: ServerEvent) -> None:
    publish_event([get_device_room(device_id)], event)


def publish_to_caregivers(phone_id: UUID, event: ServerEvent) -> None:
    publish_batch_to_caregivers([(phone_id, event)])


def publish_batch_to_caregivers(phone_events: Sequence[tuple[UUID, ServerEvent]]) -> None:
    """Publish each event to the caregivers of the phone whose id it is paired with.

    Recipients are read at each call, so a removed member needs no eviction from a room.
    """
    if not phone_events:
        return
    parameters = {"phone_ids": [phone_id for phone_id, _ in phone_events]}
    rooms_by_phone = defaultdict(list)
    for phone_id, auth_session_id in db.session.execute(SELECT_CAREGIVER_SESSIONS, parameters):
        rooms_by_phone[phone_id].append(get_session_room(auth_session_id))
    for phone_id, event in phone_events:
        publish_event(rooms_by_phone[phone_id], event)


def publish_phone_change(phone_id: UUID) -> None:
    """Goes to contact-role members too: they see the senior's name, photo and online state."""
    publish_to_accounts(
        select(Membership.account_id).where(Membership.phone_id == phone_id, IS_ACTIVE_MEMBER),
        ChangeEvent(phone_id=phone_id, resource=ChangedResource.PHONE),
    )
