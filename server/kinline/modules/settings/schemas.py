from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinline.modules.commands.models import SyncStatus
from kinline.modules.settings.models import MAX_LOW_BATTERY_PCT, PhoneFeature, Ringtone
from kinline.schemas import ClockTime, NoteText, Schema, SortUnique


class SettingsValues(Schema):
    """The editable fields."""

    block_unknown: bool
    quiet_start: ClockTime | None
    quiet_end: ClockTime | None
    quiet_allow_contacts: bool
    quiet_hours_apply_to_outgoing: bool
    repeat_limit: int = Field(ge=0, le=10, description="0 switches the rule off.")
    repeat_window_min: int = Field(ge=1, le=1440)
    repeat_limit_applies_to_outgoing: bool
    rejected_call_message: NoteText
    auto_answer: bool
    auto_answer_video: bool
    auto_answer_delay_sec: int = Field(ge=0, le=30)
    speaker: bool
    auto_lock_sec: int = Field(ge=0, le=3600, description="0 never locks the screen.")
    dark_mode: bool
    large_text: bool
    high_contrast: bool
    tremor_mode: bool
    ringtone: Ringtone
    ring_volume: int = Field(ge=0, le=10)
    announce_charging: bool
    announce_caller: bool
    low_battery_pct: int = Field(ge=5, le=MAX_LOW_BATTERY_PCT)
    low_battery_sms: bool
    no_calls_days: int = Field(ge=1, le=14)
    features_off: Annotated[list[PhoneFeature], Field(max_length=50), SortUnique]


class SettingsUpdateRequest(SettingsValues):
    version: int


class SettingsResponse(SettingsValues):
    phone_id: UUID
    version: int
    sync_status: SyncStatus
    pending_fields: list[str]
    screening_suspended_until: datetime | None
