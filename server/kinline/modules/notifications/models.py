from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.db import Base, CreationTime, UuidPrimaryKey
from kinline.modules.accounts.models import Account, AccountForeignKey
from kinline.modules.phones.models import PhoneForeignKey


class Channel(StrEnum):
    PUSH = "push"
    SMS = "sms"
    EMAIL = "email"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    CANCELLED = "cancelled"


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Base):
    """Belongs to a sign-in, so that signing out stops the pushes to that device."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )


class Delivery(Base):
    """One message to one account on one channel. A test alert has no alert and no phone."""

    __tablename__ = "deliveries"
    __table_args__ = (
        Index(
            "ix_deliveries_pending",
            "channel",
            text("is_urgent DESC"),
            "next_attempt_at",
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "account_id", "channel", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    account_id: Mapped[AccountForeignKey]
    phone_id: Mapped[PhoneForeignKey | None] = mapped_column(index=True)
    alert_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("alerts.id", ondelete="CASCADE"), index=True
    )
    channel: Mapped[Channel]
    kind: Mapped[str]
    title: Mapped[str]
    body: Mapped[str]
    is_urgent: Mapped[bool] = mapped_column(default=False)
    status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.PENDING)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]
    created_at: Mapped[CreationTime] = mapped_column(index=True)

    account: Mapped[Account] = relationship(lazy="joined", innerjoin=True)
