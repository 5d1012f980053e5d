from datetime import datetime, time
from enum import StrEnum

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base
from kinline.modules.phones.models import PhoneForeignKey

MAX_LOW_BATTERY_PCT = 50


class Ringtone(StrEnum):
    CLASSIC = "classic"
    CHIMES = "chimes"
    MARIMBA = "marimba"
    LOW_PITCH = "lowPitch"


class PhoneFeature(StrEnum):
    """What a caregiver can switch off. Emergency dialling is deliberately not a member."""

    CLOCK = "clock"
    BATTERY_LEVEL = "batteryLevel"
    CONTACT_NAMES = "contactNames"
    MISSED_CALLS = "missedCalls"
    DIAL_PAD = "dialPad"
    VOLUME_BUTTONS = "volumeButtons"
    REMINDERS = "reminders"
    VIDEO_CALLS = "videoCalls"


class PhoneSettings(Base):
    """The defaults hold back no call."""

    __tablename__ = "phone_settings"

    phone_id: Mapped[PhoneForeignKey] = mapped_column(primary_key=True)
    version: Mapped[int] = mapped_column(default=1)
    # Maps the JSON name of each edited field to the sync version of its latest edit.
    field_sync_versions: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    screening_suspended_until: Mapped[datetime | None]

    block_unknown: Mapped[bool] = mapped_column(default=False)
    quiet_start: Mapped[time | None]
    quiet_end: Mapped[time | None]
    quiet_allow_contacts: Mapped[bool] = mapped_column(default=False)
    quiet_hours_apply_to_outgoing: Mapped[bool] = mapped_column(default=False)
    repeat_limit: Mapped[int] = mapped_column(default=0)
    repeat_window_min: Mapped[int] = mapped_column(default=10)
    repeat_limit_applies_to_outgoing: Mapped[bool] = mapped_column(default=False)
    rejected_call_message: Mapped[str]
    auto_answer: Mapped[bool] = mapped_column(default=False)
    auto_answer_video: Mapped[bool] = mapped_column(default=False)
    auto_answer_delay_sec: Mapped[int] = mapped_column(default=5)
    speaker: Mapped[bool] = mapped_column(default=False)

    auto_lock_sec: Mapped[int] = mapped_column(default=120)
    dark_mode: Mapped[bool] = mapped_column(default=False)
    large_text: Mapped[bool] = mapped_column(default=False)
    high_contrast: Mapped[bool] = mapped_column(default=False)
    tremor_mode: Mapped[bool] = mapped_column(default=False)

    ringtone: Mapped[Ringtone] = mapped_column(default=Ringtone.CLASSIC)
    ring_volume: Mapped[int] = mapped_column(default=7)
    announce_charging: Mapped[bool] = mapped_column(default=False)
    announce_caller: Mapped[bool] = mapped_column(default=False)

    low_battery_pct: Mapped[int] = mapped_column(default=20)
    low_battery_sms: Mapped[bool] = mapped_column(default=True)
    no_calls_days: Mapped[int] = mapped_column(default=3)
    features_off: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
