"""Addresses events to a phone's people and to its device."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import select

from kinline.modules.accounts.sessions import publish_to_accounts
from kinline.modules.phones.models import IS_ACTIVE_CAREGIVER, IS_ACTIVE_MEMBER, Membership
from kinline.realtime import ServerEvent, publish_event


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
    """Recipients are read at each call, so a removed member needs no eviction from a room."""
    publish_to_accounts(
        select(Membership.account_id).where(Membership.phone_id == phone_id, IS_ACTIVE_CAREGIVER),
        event,
    )


def publish_phone_change(phone_id: UUID) -> None:
    """Goes to contact-role members too: they see the senior's name, photo and online state."""
    publish_to_accounts(
        select(Membership.account_id).where(Membership.phone_id == phone_id, IS_ACTIVE_MEMBER),
        ChangeEvent(phone_id=phone_id, resource=ChangedResource.PHONE),
    )
