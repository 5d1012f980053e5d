"""The life of a managed phone: pair, edit, replace and remove."""

from kinline.db import db
from kinline.errors import check_version
from kinline.modules.accounts.models import Account
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import apply_changes, record_audit_event
from kinline.modules.commands.lifecycle import fail_one_time_commands
from kinline.modules.commands.models import CommandKind
from kinline.modules.commands.service import create_sync_states, queue_full_sync, queue_sync_command
from kinline.modules.devices.auth import mark_phone_seen
from kinline.modules.devices.service import claim_device, revoke_device
from kinline.modules.emergency.service import create_default_emergency_config
from kinline.modules.media.models import MediaFile, MediaKind
from kinline.modules.media.service import check_media_url, delete_media_files
from kinline.modules.members.service import publish_membership, publish_phone_removal
from kinline.modules.pairing.schemas import PairRequest, PhoneUpdateRequest, PhoneValues
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.events import publish_phone_change
from kinline.modules.phones.models import ManagedPhone, Membership, MembershipStatus, Role
from kinline.modules.reminders.occurrences import reschedule_all_reminders
from kinline.modules.settings.service import create_default_settings
from kinline.modules.video.termination import interrupt_video_call
from kinline.phone_numbers import parse_number


def pair_phone(account: Account, body: PairRequest) -> PhoneAccess:
    device = claim_device(body.code)
    phone = ManagedPhone(
        device_id=device.id,
        senior_name=body.senior_name,
        number=device.number,
        time_zone=device.time_zone,
        region_code=device.region_code,
    )
    membership = Membership(
        phone=phone,
        account=account,
        role=Role.OWNER,
        status=MembershipStatus.ACTIVE,
        invite_email=account.email,
    )
    db.session.add(membership)
    db.session.flush()

    create_default_settings(phone, account.language)
    create_default_emergency_config(phone, account)
    create_sync_states(phone)
    queue_full_sync(phone)
    publish_membership(membership)
    access = PhoneAccess(phone, account, membership)
    record_audit_event(access, AuditAction.PHONE_PAIRED, phone.senior_name)
    return access


def update_phone(access: PhoneAccess, body: PhoneUpdateRequest) -> None:
    phone = access.phone
    check_version(expected=phone.version, received=body.version)
    check_media_url(body.photo_url, MediaKind.PHOTO, owner_id=phone.id)
    number = parse_number(body.number, body.region_code).e164 if body.number else None
    has_new_time_zone = body.time_zone != phone.time_zone

    changes = apply_changes(phone, PhoneValues.from_row(body, number=number))
    phone.version += 1
    if has_new_time_zone:
        reschedule_all_reminders(phone)
    queue_sync_command(phone, CommandKind.SYNC_SETTINGS)
    record_audit_event(access, AuditAction.PHONE_UPDATED, phone.senior_name, changes)
    publish_phone_change(phone.id)


def replace_device(access: PhoneAccess, code: str) -> None:
    """Move the phone's contacts, settings and history to the device that shows `code`."""
    phone = access.phone
    device = claim_device(code)
    interrupt_video_call(phone)
    old_device_id = phone.device_id
    phone.device_id = device.id
    phone.number = device.number or phone.number
    # The region decides which numbers are emergency numbers on the new device's network.
    phone.region_code = device.region_code
    phone.version += 1
    mark_phone_seen(phone)
    # The new device's first reading then resolves the old one's low-battery alert.
    phone.was_offline = True
    revoke_device(old_device_id)
    fail_one_time_commands(phone)
    queue_full_sync(phone)
    record_audit_event(access, AuditAction.PHONE_REPLACED, phone.senior_name)
    publish_phone_change(phone.id)


def delete_phone(phone: ManagedPhone) -> None:
    interrupt_video_call(phone)
    publish_phone_removal(phone.id)
    delete_media_files(MediaFile.phone_id == phone.id)
    db.session.delete(phone)
    revoke_device(phone.device_id)
