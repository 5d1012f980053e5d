"""Addresses events to a phone's people and to its device."""

from collections import defaultdict
from enum import StrEnum
from uuid import UUID

from flask import g
from sqlalchemy import and_, bindparam, select

from kinline.db import db, run_before_commit
from kinline.modules.accounts.models import AuthSession
from kinline.modules.accounts.sessions import (
    IS_LIVE_SESSION,
    publish_to_accounts,
    publish_to_sessions,
)
from kinline.modules.phones.models import IS_ACTIVE_CAREGIVER, IS_ACTIVE_MEMBER, Membership
from kinline.realtime import ServerEvent, publish_event

IS_CAREGIVER_SESSION = and_(
    AuthSession.account_id == Membership.account_id, IS_ACTIVE_CAREGIVER, IS_LIVE_SESSION
)
SELECT_CAREGIVER_SESSIONS = select(Membership.phone_id, AuthSession.id).where(
    Membership.phone_id.in_(bindparam("phone_ids")), IS_CAREGIVER_SESSION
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
    """Recipients are read as the transaction ends, so a removed member needs no eviction."""
    if "caregiver_events" not in g:
        g.caregiver_events = []
        run_before_commit(_address_caregiver_events)
    g.caregiver_events.append((phone_id, event))


def publish_phone_change(phone_id: UUID) -> None:
    """Goes to contact-role members too: they see the senior's name, photo and online state."""
    publish_to_accounts(
        select(Membership.account_id).where(Membership.phone_id == phone_id, IS_ACTIVE_MEMBER),
        ChangeEvent(phone_id=phone_id, resource=ChangedResource.PHONE),
    )


def _address_caregiver_events() -> None:
    """Read the recipients of all the transaction's events in one query."""
    phone_events: list[tuple[UUID, ServerEvent]] = g.pop("caregiver_events")
    parameters = {"phone_ids": list({phone_id for phone_id, _ in phone_events})}
    session_ids_by_phone = defaultdict(list)
    for phone_id, auth_session_id in db.session.execute(SELECT_CAREGIVER_SESSIONS, parameters):
        session_ids_by_phone[phone_id].append(auth_session_id)
    for phone_id, event in phone_events:
        publish_to_sessions(session_ids_by_phone[phone_id], event)
