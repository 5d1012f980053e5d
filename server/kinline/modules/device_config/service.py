from kinline.modules.contacts.service import list_contacts
from kinline.modules.device_config.schemas import DeviceConfigResponse, DeviceEmergencyConfig
from kinline.modules.emergency.service import get_emergency_config
from kinline.modules.listed_numbers.models import ListType
from kinline.modules.listed_numbers.service import load_listed_numbers
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import list_caregivers
from kinline.modules.reminders.service import list_reminders
from kinline.modules.settings.service import serialize_settings


def build_device_config(phone: ManagedPhone) -> DeviceConfigResponse:
    contacts = list_contacts(phone).items
    listed_numbers = load_listed_numbers(phone)
    return DeviceConfigResponse(
        phone_id=phone.id,
        senior_name=phone.senior_name,
        time_zone=phone.time_zone,
        region_code=phone.region_code,
        settings=serialize_settings(phone),
        emergency=DeviceEmergencyConfig.from_row(get_emergency_config(phone)),
        contacts=[contact for contact in contacts if not contact.blocked],
        reminders=list_reminders(phone).items,
        allowlist=[row.number for row in listed_numbers if row.list_type == ListType.ALLOWLIST],
        blocklist=[
            *(row.number for row in listed_numbers if row.list_type == ListType.BLOCKLIST),
            *(contact.number for contact in contacts if contact.blocked),
        ],
        caregiver_numbers=[
            account.phone_number for account in list_caregivers(phone.id) if account.phone_number
        ],
    )
