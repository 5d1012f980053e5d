from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, and_, or_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kinline.db import Base
from kinline.modules.accounts.models import Account, OptionalAccountForeignKey
from kinline.modules.phones.models import PhoneForeignKey


class CallDirection(StrEnum):
    INCOMING = "in"
    OUTGOING = "out"


class CallOutcome(StrEnum):
    ANSWERED = "answered"
    MISSED = "missed"
    BLOCKED = "blocked"
    QUIET = "quiet"
    REPEAT_LIMITED = "repeatLimited"
    AUTO_ANSWERED = "autoAnswered"
    EMERGENCY = "emergency"


class CallAction(StrEnum):
    CONNECT = "connect"
    AUTO_ANSWER = "autoAnswer"
    REJECT = "reject"
    CONFIRM = "confirm"
    DIAL_CAREGIVERS = "dialCaregivers"
    DIAL_SUBSCRIPTION = "dialSubscription"


class ScreeningReason(StrEnum):
    EMERGENCY_NUMBER = "emergencyNumber"
    BLOCKED_NUMBER = "blockedNumber"
    EMERGENCY_CALLBACK = "emergencyCallback"
    SCREENING_SUSPENDED = "screeningSuspended"
    SCREENING_EXEMPT = "screeningExempt"
    UNKNOWN_CALLER = "unknownCaller"
    QUIET_HOURS = "quietHours"
    REPEAT_LIMIT = "repeatLimit"


REJECTED_OUTCOME_BY_REASON: dict[ScreeningReason | None, CallOutcome] = {
    ScreeningReason.BLOCKED_NUMBER: CallOutcome.BLOCKED,
    ScreeningReason.UNKNOWN_CALLER: CallOutcome.BLOCKED,
    ScreeningReason.QUIET_HOURS: CallOutcome.QUIET,
    ScreeningReason.REPEAT_LIMIT: CallOutcome.REPEAT_LIMITED,
}
REJECTED_OUTCOMES = frozenset(REJECTED_OUTCOME_BY_REASON.values())


class CallRecord(Base):
    __tablename__ = "call_records"
    __table_args__ = (
        Index(None, "phone_id", "started_at", "id"),
        Index(None, "phone_id", "outcome", "started_at", "id"),
        Index(
            None,
            "phone_id",
            "account_id",
            "started_at",
            "id",
            postgresql_where=text("account_id IS NOT NULL"),
        ),
    )

    # The device chooses `id`, so it is unique per phone only.
    phone_id: Mapped[PhoneForeignKey] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    direction: Mapped[CallDirection]
    # E.164; the digits as dialled for a short number; None if withheld.
    number: Mapped[str | None]
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    # The caller of a video call.
    account_id: Mapped[OptionalAccountForeignKey]
    video: Mapped[bool] = mapped_column(default=False)
    started_at: Mapped[datetime] = mapped_column(index=True)
    duration_sec: Mapped[int] = mapped_column(default=0)
    # None while a connected call has not ended.
    outcome: Mapped[CallOutcome | None]
    # The server's answer at the start of the call; None if the device did not ask.
    action: Mapped[CallAction | None]
    screening_reason: Mapped[ScreeningReason | None]
    # For an emergency dial: False once the device reports that no emergency service was dialled.
    put_through: Mapped[bool] = mapped_column(default=True)

    account: Mapped[Account | None] = relationship()


IS_NOT_REJECTED = or_(CallRecord.outcome.is_(None), CallRecord.outcome.not_in(REJECTED_OUTCOMES))
# The calls that the senior took part in: answered ones, and outgoing ones that were placed.
IS_COUNTED_CALL = or_(
    CallRecord.outcome.in_([CallOutcome.ANSWERED, CallOutcome.AUTO_ANSWERED]),
    and_(
        CallRecord.direction == CallDirection.OUTGOING,
        or_(CallRecord.outcome.is_(None), CallRecord.outcome == CallOutcome.MISSED),
    ),
)
