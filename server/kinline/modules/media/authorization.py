"""Who may download a media file."""

from uuid import UUID

from sqlalchemy import intersect, select

from kinline.db import db
from kinline.errors import NotFoundError
from kinline.modules.accounts.models import Account
from kinline.modules.devices.auth import DeviceIdentity, Principal
from kinline.modules.media.models import MediaFile
from kinline.modules.phones.authorization import NOT_FOUND_MESSAGE, authorize_phone
from kinline.modules.phones.models import (
    ALL_ROLES,
    CAREGIVER_ROLES,
    IS_ACTIVE_CAREGIVER,
    IS_ACTIVE_MEMBER,
    Membership,
)


def get_readable_media_file(principal: Principal, media_id: UUID) -> MediaFile:
    media_file = db.session.get(MediaFile, media_id)
    if media_file is None or not _can_read(principal, media_file):
        raise NotFoundError(NOT_FOUND_MESSAGE)
    return media_file


def _can_read(principal: Principal, media_file: MediaFile) -> bool:
    if isinstance(principal, DeviceIdentity):
        return principal.phone is not None and principal.phone.id == media_file.phone_id
    account = principal.account
    if media_file.phone_id is None:
        return media_file.uploader_id == account.id or _shares_phone(account, media_file)
    access = authorize_phone(account, media_file.phone_id, ALL_ROLES, lock=False)
    return access.membership.role in CAREGIVER_ROLES or access.phone.photo_url == media_file.url


def _shares_phone(account: Account, media_file: MediaFile) -> bool:
    """Return whether `account` is a caregiver of a phone that the uploader is a member of."""
    phone_ids = select(Membership.phone_id)
    shared_phone_ids = intersect(
        phone_ids.where(Membership.account_id == account.id, IS_ACTIVE_CAREGIVER),
        phone_ids.where(Membership.account_id == media_file.uploader_id, IS_ACTIVE_MEMBER),
    )
    return db.session.scalar(shared_phone_ids) is not None
