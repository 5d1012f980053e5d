"""Edits and deletes an account, with the effects on its phones."""

from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.accounts.sessions import revoke_account_sessions
from kinline.modules.commands.models import CommandKind
from kinline.modules.commands.service import queue_sync_command
from kinline.modules.media.models import MediaFile, MediaKind
from kinline.modules.media.service import check_media_url, delete_media_files
from kinline.modules.members.service import check_not_last_owner, remove_member
from kinline.modules.notifications.service import delete_account_deliveries
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import CAREGIVER_ROLES
from kinline.modules.phones.service import list_account_memberships, lock_account_phones
from kinline.modules.profile.schemas import AccountUpdateRequest
from kinline.phone_numbers import parse_number


def update_account(account: Account, body: AccountUpdateRequest) -> None:
    check_media_url(body.photo_url, MediaKind.PHOTO, owner_id=account.id)
    phone_number = None
    if body.phone_number:
        phone_number = parse_number(body.phone_number, body.region_code, field="phoneNumber").e164

    # Devices hold the caregivers' numbers, to dial them in an emergency.
    if phone_number != account.phone_number:
        lock_account_phones(account)
        for membership in list_account_memberships(account):
            if membership.role in CAREGIVER_ROLES:
                queue_sync_command(membership.phone, CommandKind.SYNC_SETTINGS)

    account.display_name = body.display_name
    account.phone_number = phone_number
    account.photo_url = body.photo_url
    account.language = body.language
    account.email_alerts_enabled = body.email_alerts_enabled


def delete_account(account: Account) -> None:
    # This waits for any delivery that is being sent, so it must precede the phones' locks:
    # otherwise a hanging gateway would stall an emergency dial.
    delete_account_deliveries(account)
    lock_account_phones(account)
    for membership in list_account_memberships(account):
        remove_member(PhoneAccess(membership.phone, account, membership), account.id)
    delete_media_files(MediaFile.uploader_id == account.id, MediaFile.phone_id.is_(None))
    revoke_account_sessions(account.id)
    _check_no_phone_is_orphaned(account)
    db.session.delete(account)


def _check_no_phone_is_orphaned(account: Account) -> None:
    """Covers a phone that was paired concurrently. The account's lock blocks any later pairing."""
    db.session.refresh(account, with_for_update=True)
    for membership in list_account_memberships(account):
        check_not_last_owner(membership)
