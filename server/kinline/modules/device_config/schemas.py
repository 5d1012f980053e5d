from uuid import UUID

from kinline.modules.contacts.schemas import ContactResponse
from kinline.modules.emergency.models import EmergencyMode
from kinline.modules.reminders.schemas import ReminderResponse
from kinline.modules.settings.schemas import SettingsResponse
from kinline.schemas import Schema


class DeviceEmergencyConfig(Schema):
    mode: EmergencyMode
    max_repeat_per_hour: int
    subscription_active: bool
    subscription_number: str | None


class DeviceConfigResponse(Schema):
    """Everything that a device needs to run without the server.

    `contacts` are the pictures to show, in order. Blocked contacts appear in `blocklist` only.
    """

    phone_id: UUID
    senior_name: str
    time_zone: str
    region_code: str
    settings: SettingsResponse
    emergency: DeviceEmergencyConfig
    contacts: list[ContactResponse]
    reminders: list[ReminderResponse]
    allowlist: list[str]
    blocklist: list[str]
    caregiver_numbers: list[str]
