import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kinline.modules.commands.models import SyncStatus
from kinline.modules.reminders.models import (
    AudioSource,
    OccurrenceStatus,
    ReminderMode,
    ReminderType,
    RepeatRule,
)
from kinline.schemas import (
    MAX_INSTANT,
    MIN_INSTANT,
    ClockTime,
    CreateRequest,
    Instant,
    MediaUrl,
    NoteText,
    Schema,
    SortUnique,
)

IsoWeekday = Annotated[int, Field(ge=1, le=7)]
CalendarDate = Annotated[dt.date, Field(ge=MIN_INSTANT.date(), le=MAX_INSTANT.date())]


class ReminderInput(Schema):
    type: ReminderType = ReminderType.GENERAL
    text: NoteText
    time: ClockTime
    repeat: RepeatRule = RepeatRule.NONE
    weekdays: Annotated[list[IsoWeekday], Field(max_length=14), SortUnique] = []
    date: CalendarDate | None = Field(
        default=None, description="For `repeat: none`; by default the next occurrence of `time`."
    )
    mode: ReminderMode = ReminderMode.NOTE
    audio_source: AudioSource = AudioSource.RECORDING
    audio_url: MediaUrl | None = None
    active: bool = True


class ReminderCreateRequest(ReminderInput, CreateRequest):
    pass


class ReminderUpdateRequest(ReminderInput):
    version: int


class ReminderResponse(Schema):
    """Instants have the managed phone's UTC offset."""

    id: UUID
    phone_id: UUID
    type: ReminderType
    text: str
    time: ClockTime
    repeat: RepeatRule
    weekdays: list[int]
    date: dt.date | None
    mode: ReminderMode
    audio_source: AudioSource
    audio_url: str | None
    audio_duration_sec: float | None
    audio_recorded_by: str | None
    active: bool
    version: int
    sync_status: SyncStatus
    next_occurrence_at: dt.datetime | None
    last_occurrence_at: dt.datetime | None
    last_occurrence_status: OccurrenceStatus | None
    last_shown_at: dt.datetime | None


class ReminderListResponse(Schema):
    """`syncStatus` covers the whole list, including deletions."""

    items: list[ReminderResponse]
    sync_status: SyncStatus


class OccurrenceReportRequest(Schema):
    occurrence_at: Instant = Field(description="The instant for which it was scheduled.")
    status: Literal[OccurrenceStatus.SHOWN, OccurrenceStatus.ACKNOWLEDGED]
    shown_at: Instant | None = Field(default=None, description="By default `occurrenceAt`.")
