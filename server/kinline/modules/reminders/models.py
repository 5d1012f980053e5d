import datetime as dt
from enum import StrEnum

from sqlalchemy import SmallInteger
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kinline.db import Base, UuidPrimaryKey
from kinline.modules.phones.models import PhoneForeignKey


class ReminderType(StrEnum):
    GENERAL = "general"
    CHARGING = "charging"


class RepeatRule(StrEnum):
    NONE = "none"
    DAILY = "daily"
    WEEKDAYS = "weekdays"


class ReminderMode(StrEnum):
    NOTE = "note"
    NOTE_AUDIO = "noteAudio"


class AudioSource(StrEnum):
    RECORDING = "recording"
    SPEECH = "speech"


class OccurrenceStatus(StrEnum):
    """An occurrence only moves to a later member."""

    MISSED = "missed"
    SHOWN = "shown"
    ACKNOWLEDGED = "acknowledged"


class Reminder(Base):
    __tablename__ = "reminders"

    id: Mapped[UuidPrimaryKey]
    phone_id: Mapped[PhoneForeignKey] = mapped_column(index=True)
    type: Mapped[ReminderType]
    text: Mapped[str]
    time: Mapped[dt.time]
    repeat: Mapped[RepeatRule]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    date: Mapped[dt.date | None]
    mode: Mapped[ReminderMode]
    audio_source: Mapped[AudioSource]
    audio_url: Mapped[str | None]
    active: Mapped[bool]
    version: Mapped[int] = mapped_column(default=1)
    sync_version: Mapped[int] = mapped_column(default=0)

    # The earliest occurrence that the missed-reminder sweep has not checked yet.
    unchecked_occurrence_at: Mapped[dt.datetime | None] = mapped_column(index=True)
    last_occurrence_at: Mapped[dt.datetime | None]
    last_occurrence_status: Mapped[OccurrenceStatus | None]
    last_shown_at: Mapped[dt.datetime | None]
