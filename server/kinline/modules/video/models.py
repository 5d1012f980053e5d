from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, CreationTime
from kinline.modules.phones.models import PhoneForeignKey


class VideoEndReason(StrEnum):
    HUNG_UP = "hungUp"
    DECLINED = "declined"
    NO_ANSWER = "noAnswer"
    BUSY = "busy"
    OFFLINE = "offline"
    HELD = "held"
    QUIET_HOURS_UNCONFIRMED = "quietHoursUnconfirmed"
    FEATURE_OFF = "featureOff"
    CONNECTION_LOST = "connectionLost"
    # Covers an emergency dial, which a contact-role caller must not learn about.
    INTERRUPTED = "interrupted"


class VideoCall(Base):
    """The video call that occupies a phone. It shares its id with a `CallRecord`."""

    __tablename__ = "video_calls"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    phone_id: Mapped[PhoneForeignKey] = mapped_column(unique=True)
    # Not foreign keys: the row outlives a sign-out, so that the device is still told of the end.
    account_id: Mapped[UUID]
    auth_session_id: Mapped[UUID]
    started_at: Mapped[CreationTime]
    answered_at: Mapped[datetime | None]
    caller_seen_at: Mapped[CreationTime]
    device_seen_at: Mapped[CreationTime]
