from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from kinline.modules.alerts.models import AlertKind
from kinline.modules.commands.models import SyncStatus
from kinline.modules.emergency.models import EmergencyMode
from kinline.modules.phones.models import Role
from kinline.modules.telemetry.schemas import PhoneStatus
from kinline.schemas import Schema


class PhoneIdentity(Schema):
    id: UUID
    senior_name: str
    photo_url: str | None
    online: bool


class ContactPhone(PhoneIdentity):
    """All that a contact-role member may know about a phone."""

    role: Literal[Role.CONTACT]


class CaregiverPhone(PhoneIdentity, PhoneStatus):
    role: Literal[Role.OWNER, Role.COMANAGER]
    version: int
    number: str | None
    formatted_number: str | None
    time_zone: str
    utc_offset_min: int
    region_code: str
    settings_version: int
    low_battery_pct: int
    calls_today: int
    active_alert_count: int
    active_alert_kinds: list[AlertKind] = Field(description="Most severe first.")
    screening_suspended_until: datetime | None
    emergency_callback_until: datetime | None


class PhoneResponse(RootModel[CaregiverPhone | ContactPhone]):
    pass


class PhoneListResponse(Schema):
    items: list[PhoneResponse]


class PhoneSummaryResponse(Schema):
    """The figures on the dashboard's tiles."""

    contact_count: int
    next_reminder_at: datetime | None
    missed_calls_today: int
    calls_this_week: int
    settings_sync_status: SyncStatus
    video_calls_enabled: bool
    emergency_mode: EmergencyMode
    is_emergency_reviewed: bool
    caregiver_count: int
    has_invited_member: bool
