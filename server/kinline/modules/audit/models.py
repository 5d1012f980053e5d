from enum import StrEnum
from typing import Any

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.accounts.models import Account, OptionalAccountForeignKey
from kinline.modules.phones.models import PhoneForeignKey


class AuditAction(StrEnum):
    PHONE_PAIRED = "phonePaired"
    PHONE_UPDATED = "phoneUpdated"
    PHONE_REPLACED = "phoneReplaced"
    CONTACT_CREATED = "contactCreated"
    CONTACT_UPDATED = "contactUpdated"
    CONTACT_DELETED = "contactDeleted"
    CONTACTS_REORDERED = "contactsReordered"
    REMINDER_CREATED = "reminderCreated"
    REMINDER_UPDATED = "reminderUpdated"
    REMINDER_DELETED = "reminderDeleted"
    SETTINGS_UPDATED = "settingsUpdated"
    SCREENING_SUSPENDED = "screeningSuspended"
    SCREENING_RESUMED = "screeningResumed"
    NUMBER_ALLOWED = "numberAllowed"
    NUMBER_BLOCKED = "numberBlocked"
    NUMBER_UNLISTED = "numberUnlisted"
    EMERGENCY_UPDATED = "emergencyUpdated"
    GEOFENCE_CREATED = "geofenceCreated"
    GEOFENCE_UPDATED = "geofenceUpdated"
    GEOFENCE_DELETED = "geofenceDeleted"
    LOCATION_REQUESTED = "locationRequested"
    SOUND_REQUESTED = "soundRequested"
    MEMBER_INVITED = "memberInvited"
    INVITE_REVOKED = "inviteRevoked"
    MEMBER_JOINED = "memberJoined"
    MEMBER_PROMOTED = "memberPromoted"
    MEMBER_DEMOTED = "memberDemoted"
    MEMBER_REMOVED = "memberRemoved"
    MEMBER_LEFT = "memberLeft"


class AuditEvent(Base):
    __tablename__ = "audit_events"
    __table_args__ = (Index(None, "phone_id", "created_at", "id"),)

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey]
    actor_id: Mapped[OptionalAccountForeignKey]
    action: Mapped[AuditAction]
    # The name of the item at the time of the edit.
    subject: Mapped[str | None]
    changes: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime] = mapped_column(index=True)

    actor: Mapped[Account | None] = relationship(lazy="joined")
