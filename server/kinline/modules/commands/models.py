from enum import StrEnum

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.phones.models import PhoneForeignKey


class CommandKind(StrEnum):
    SYNC_SETTINGS = "syncSettings"
    SYNC_CONTACTS = "syncContacts"
    SYNC_REMINDERS = "syncReminders"
    LOCATE = "locate"
    PLAY_SOUND = "playSound"


class CommandStatus(StrEnum):
    QUEUED = "queued"
    DELIVERED = "delivered"
    APPLIED = "applied"
    FAILED = "failed"


class SyncStatus(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    FAILED = "failed"


SYNC_KINDS = (CommandKind.SYNC_SETTINGS, CommandKind.SYNC_CONTACTS, CommandKind.SYNC_REMINDERS)
UNACKNOWLEDGED_STATUSES = (CommandStatus.QUEUED, CommandStatus.DELIVERED)


class Command(Base):
    __tablename__ = "commands"
    __table_args__ = (
        Index(None, "phone_id", "created_at", "id"),
        Index(
            "ix_commands_unacknowledged",
            "phone_id",
            postgresql_where=text("status IN ('queued', 'delivered')"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey]
    kind: Mapped[CommandKind]
    status: Mapped[CommandStatus] = mapped_column(default=CommandStatus.QUEUED)
    sync_version: Mapped[int | None]
    created_at: Mapped[CreationTime] = mapped_column(index=True)


class SyncState(Base):
    """How far the device has applied one kind of sync command.

    Each edit takes the next `queued_version`, and the edited row stores it as `sync_version`.
    The device always fetches its whole configuration, so one applied command covers earlier ones.
    """

    __tablename__ = "sync_states"

    phone_id: Mapped[PhoneForeignKey] = mapped_column(primary_key=True)
    kind: Mapped[CommandKind] = mapped_column(primary_key=True)
    queued_version: Mapped[int] = mapped_column(default=0)
    applied_version: Mapped[int] = mapped_column(default=0)
    failed_version: Mapped[int] = mapped_column(default=0)

    @property
    def overall_status(self) -> SyncStatus:
        return self.get_status(self.queued_version)

    def get_status(self, sync_version: int) -> SyncStatus:
        if sync_version <= self.applied_version:
            return SyncStatus.APPLIED
        if self.failed_version == self.queued_version:
            return SyncStatus.FAILED
        return SyncStatus.PENDING
