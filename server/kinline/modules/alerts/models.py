from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Exists, Index, Uuid, exists, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.accounts.models import Account, OptionalAccountForeignKey
from kinline.modules.phones.models import ManagedPhone, PhoneForeignKey
from kinline.statements import inline_enum


class AlertKind(StrEnum):
    """Members are in order of severity."""

    EMERGENCY = "emergency"
    GEOFENCE_EXIT = "geofenceExit"
    OFFLINE = "offline"
    LOW_BATTERY = "lowBattery"
    NO_CALLS = "noCalls"


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        Index(None, "phone_id", "created_at", "id"),
        Index("ix_alerts_unresolved", "phone_id", postgresql_where=text("resolved_at IS NULL")),
        Index(
            "uq_alerts_unresolved_kind",
            "phone_id",
            "kind",
            unique=True,
            postgresql_where=text("resolved_at IS NULL AND kind <> 'emergency'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey]
    kind: Mapped[AlertKind]
    created_at: Mapped[CreationTime] = mapped_column(index=True)
    # The time of the cause: the dial, the reading, the fix or the phone's last request.
    occurred_at: Mapped[CreationTime]
    battery_pct: Mapped[int | None]
    no_calls_days: Mapped[int | None]
    read_by: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    acknowledged_by: Mapped[OptionalAccountForeignKey]
    acknowledged_at: Mapped[datetime | None]
    escalated_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]

    phone: Mapped[ManagedPhone] = relationship()
    acknowledged_by_account: Mapped[Account | None] = relationship()


IS_UNRESOLVED = Alert.resolved_at.is_(None)


def build_unresolved_alert_condition(kind: AlertKind) -> Exists:
    """True for a `ManagedPhone` that has an unresolved alert of `kind`."""
    return exists().where(
        Alert.phone_id == ManagedPhone.id, Alert.kind == inline_enum(kind), IS_UNRESOLVED
    )
