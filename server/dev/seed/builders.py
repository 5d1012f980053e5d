"""Creates seed data through the same services that the API uses."""

import json
from io import BytesIO
from uuid import UUID

from sqlalchemy import update
from werkzeug.datastructures import FileStorage

from dev.config import DEV_DIRECTORY
from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.contacts.models import Contact
from kinline.modules.contacts.schemas import ContactCreateRequest
from kinline.modules.contacts.service import create_contact
from kinline.modules.devices.models import Device
from kinline.modules.devices.schemas import DeviceRegistrationRequest
from kinline.modules.devices.service import hash_device_token, register_device
from kinline.modules.invites.schemas import InviteRequest
from kinline.modules.invites.service import accept_invite, create_invite
from kinline.modules.media.service import store_upload
from kinline.modules.pairing.schemas import PairRequest
from kinline.modules.pairing.service import pair_phone
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import Role
from kinline.modules.reminders.schemas import ReminderCreateRequest
from kinline.modules.reminders.service import create_reminder
from kinline.modules.settings.schemas import SettingsUpdateRequest
from kinline.modules.settings.service import get_settings, update_settings
from kinline.modules.telemetry.schemas import TelemetryRequest
from kinline.modules.telemetry.service import record_telemetry_under_lock

# The headless simulator reads the same file, to act as these devices.
SEEDED_DEVICES = {
    device["seniorName"]: device
    for device in json.loads((DEV_DIRECTORY / "seed" / "devices.json").read_text())
}


def upload_portrait(name: str, uploader: Account, phone_id: UUID | None) -> str:
    content = (DEV_DIRECTORY / "portraits" / f"{name.lower()}.png").read_bytes()
    return store_upload(FileStorage(BytesIO(content)), uploader, phone_id).url


def add_account(name: str, password_hash: str, phone_number: str | None = None) -> Account:
    account = Account(
        email=f"{name.lower()}@example.com",
        display_name=name,
        password_hash=password_hash,
        phone_number=phone_number,
    )
    db.session.add(account)
    db.session.flush()
    account.photo_url = upload_portrait(name, account, None)
    return account


def add_phone(
    owner: Account, senior_name: str, registration: DeviceRegistrationRequest
) -> PhoneAccess:
    seeded_device = SEEDED_DEVICES[senior_name]
    code = register_device(registration).pairing_code
    access = pair_phone(owner, PairRequest(code=code, senior_name=senior_name))
    phone = access.phone
    phone.photo_url = upload_portrait(senior_name, owner, phone.id)
    db.session.execute(
        update(Device)
        .where(Device.id == phone.device_id)
        .values(token_hash=hash_device_token(seeded_device["deviceToken"]))
    )
    telemetry = TelemetryRequest(at=get_current_time(), **seeded_device["readings"])
    record_telemetry_under_lock(seeded_device["deviceToken"], telemetry)
    return access


def add_member(
    inviter: PhoneAccess, account: Account, contact: Contact | None = None
) -> PhoneAccess:
    body = InviteRequest(
        email=account.email,
        role=Role.CONTACT if contact else Role.COMANAGER,
        contact_id=contact.id if contact else None,
    )
    invite = create_invite(inviter, body)
    return PhoneAccess(inviter.phone, account, accept_invite(account, invite.id))


def add_contact(
    access: PhoneAccess, name: str, number: str, *, video_allowed: bool = False
) -> Contact:
    photo_url = upload_portrait(name, access.account, access.phone.id)
    return create_contact(
        access,
        ContactCreateRequest(
            name=name, number=number, photo_url=photo_url, video_allowed=video_allowed
        ),
    )


def add_reminder(access: PhoneAccess, **values: object) -> None:
    create_reminder(access, ReminderCreateRequest.model_validate(values))


def change_settings(access: PhoneAccess, **values: object) -> None:
    update_settings(access, SettingsUpdateRequest.from_row(get_settings(access.phone), **values))
