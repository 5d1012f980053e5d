from datetime import datetime, time, timedelta
from enum import StrEnum
from typing import Annotated
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, ForeignKey, Index, and_, select, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.clock import get_current_time, get_zone
from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.accounts.models import Account, AccountForeignKey, OptionalAccountForeignKey
from kinline.statements import inline_enum

ONLINE_TIMEOUT = timedelta(minutes=5)

PhoneForeignKey = Annotated[UUID, mapped_column(ForeignKey("phones.id", ondelete="CASCADE"))]


class NetworkType(StrEnum):
    NONE = "none"
    CELLULAR_2G = "2g"
    CELLULAR_3G = "3g"
    CELLULAR_4G = "4g"
    CELLULAR_5G = "5g"
    WIFI = "wifi"


class GeofenceState(StrEnum):
    """`unknown`: the phone has geofences, but no fix has been clearly inside or outside yet."""

    UNKNOWN = "unknown"
    INSIDE = "inside"
    OUTSIDE = "outside"


class Role(StrEnum):
    OWNER = "owner"
    COMANAGER = "comanager"
    CONTACT = "contact"


class MembershipStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


OWNER_ROLES = (Role.OWNER,)
CAREGIVER_ROLES = (Role.OWNER, Role.COMANAGER)
ALL_ROLES = tuple(Role)


def is_online(last_seen_at: datetime) -> bool:
    return get_current_time() - last_seen_at <= ONLINE_TIMEOUT


class ManagedPhone(Base):
    """A senior's phone. Its row lock serializes every write to the phone's data."""

    __tablename__ = "phones"

    id: Mapped[UuidPrimaryKey]
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id"), unique=True)
    senior_name: Mapped[str]
    photo_url: Mapped[str | None]
    number: Mapped[str | None]
    time_zone: Mapped[str]
    region_code: Mapped[str]
    version: Mapped[int] = mapped_column(default=1)
    paired_at: Mapped[CreationTime]

    last_seen_at: Mapped[CreationTime]
    # True from the first request after an offline period until a current battery reading.
    was_offline: Mapped[bool] = mapped_column(default=False)
    telemetry_at: Mapped[datetime | None]
    battery_pct: Mapped[int | None]
    charging: Mapped[bool] = mapped_column(default=False)
    network_type: Mapped[NetworkType | None]
    signal_bars: Mapped[int | None]

    lat: Mapped[float | None]
    lng: Mapped[float | None]
    accuracy_m: Mapped[float | None]
    located_at: Mapped[datetime | None]
    # None while the phone has no geofence.
    geofence_state: Mapped[GeofenceState | None]

    @property
    def online(self) -> bool:
        return is_online(self.last_seen_at)

    @property
    def zone_info(self) -> ZoneInfo:
        return get_zone(self.time_zone)

    def to_local_time(self, instant: datetime) -> datetime:
        """Return `instant` with this phone's UTC offset; the app does no zone arithmetic."""
        return instant.astimezone(self.zone_info)

    def to_local_deadline(self, deadline: datetime | None) -> datetime | None:
        """Return `deadline` in local time, or None once it has passed."""
        return self.to_local_time(deadline) if deadline and deadline > get_current_time() else None

    def get_day_start(self, days_ago: int = 0) -> datetime:
        day = self.to_local_time(get_current_time()).date() - timedelta(days=days_ago)
        return datetime.combine(day, time.min, self.zone_info)


def build_lockable_condition(*conditions: ColumnElement[bool]) -> ColumnElement[bool]:
    """True for the one phone that matches `conditions`, unless another transaction has its lock."""
    statement = select(ManagedPhone.id).where(*conditions).correlate(None)
    locking_statement = statement.with_for_update(key_share=True, skip_locked=True)
    return ManagedPhone.id == locking_statement.scalar_subquery()


class Membership(Base):
    """An account's role on a phone. An invite has no `account_id` until it is accepted."""

    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            None,
            "invite_email",
            "phone_id",
            unique=True,
            postgresql_where=text("status <> 'removed'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey] = mapped_column(index=True)
    account_id: Mapped[AccountForeignKey | None] = mapped_column(index=True)
    role: Mapped[Role]
    status: Mapped[MembershipStatus]
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    invite_email: Mapped[str]
    invited_by_id: Mapped[OptionalAccountForeignKey]
    invite_expires_at: Mapped[datetime | None]
    # When the account last marked all alerts as read. The next time skips the older ones.
    alerts_read_at: Mapped[datetime | None]
    created_at: Mapped[CreationTime]

    phone: Mapped[ManagedPhone] = relationship()
    account: Mapped[Account | None] = relationship(foreign_keys="Membership.account_id")
    invited_by: Mapped[Account | None] = relationship(foreign_keys="Membership.invited_by_id")


IS_ACTIVE_MEMBER = Membership.status == inline_enum(MembershipStatus.ACTIVE)
IS_ACTIVE_CAREGIVER = and_(
    IS_ACTIVE_MEMBER, Membership.role.in_([inline_enum(role) for role in CAREGIVER_ROLES])
)
