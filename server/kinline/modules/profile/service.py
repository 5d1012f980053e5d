"""Edits and deletes an account, with the effects on its phones."""

from sqlalchemy import select

from kinline.db import db
from kinline.modules.accounts.models import Account
from kinline.modules.accounts.sessions import revoke_account_sessions
from kinline.modules.commands.models import CommandKind
from kinline.modules.commands.service import queue_sync_command
from kinline.modules.media.models import MediaFile, MediaKind
from kinline.modules.media.service import check_media_url, delete_media_files
from kinline.modules.members.service import remove_member
from kinline.modules.phones.authorization import PhoneAccess, authorize_phone
from kinline.modules.phones.models import ALL_ROLES, CAREGIVER_ROLES, IS_ACTIVE_MEMBER, Membership
from kinline.modules.profile.schemas import AccountUpdateRequest
from kinline.phone_numbers import parse_number


def update_account(account: Account, body: AccountUpdateRequest) -> None:
    check_media_url(body.photo_url, MediaKind.PHOTO, owner_id=account.id)
    phone_number = None
    if body.phone_number:
        phone_number = parse_number(body.phone_number, body.region_code, field="phoneNumber").e164

    # Devices hold the caregivers' numbers, to dial them in an emergency.
    if phone_number != account.phone_number:
        for access in _lock_phones(account):
            if access.membership.role in CAREGIVER_ROLES:
                queue_sync_command(access.phone, CommandKind.SYNC_SETTINGS)

    account.display_name = body.display_name
    account.phone_number = phone_number
    account.photo_url = body.photo_url
    account.language = body.language
    account.email_alerts_enabled = body.email_alerts_enabled


def delete_account(account: Account) -> None:
    for access in _lock_phones(account):
        remove_member(access, account.id)
    delete_media_files(MediaFile.uploader_id == account.id, MediaFile.phone_id.is_(None))
    revoke_account_sessions(account.id)
    db.session.delete(account)


def _lock_phones(account: Account) -> list[PhoneAccess]:
    """Phones are locked in id order, so that two accounts cannot deadlock."""
    phone_ids = db.session.scalars(
        select(Membership.phone_id)
        .where(Membership.account_id == account.id, IS_ACTIVE_MEMBER)
        .order_by(Membership.phone_id)
    ).all()
    return [authorize_phone(account, phone_id, ALL_ROLES, lock=True) for phone_id in phone_ids]
