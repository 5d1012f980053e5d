"""Deletes data that is no longer needed."""

from datetime import timedelta

from sqlalchemy import Text, cast, delete, exists

from kinline.clock import get_current_time
from kinline.db import db
from kinline.jobs import schedule_task
from kinline.modules.accounts.models import Account, AuthSession, EmailCode
from kinline.modules.contacts.models import Contact
from kinline.modules.devices.models import Device
from kinline.modules.media.models import MEDIA_URL_PREFIX, MediaFile
from kinline.modules.media.service import delete_media_files
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.reminders.models import Reminder

UNPAIRED_DEVICE_RETENTION = timedelta(days=30)
# Leaves time to save the form that an upload belongs to.
UNREFERENCED_MEDIA_RETENTION = timedelta(days=1)


@schedule_task(timedelta(minutes=10))
def delete_expired_codes() -> None:
    """Delete expired e-mail codes, and unpaired devices that stopped renewing their code."""
    now = get_current_time()
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    db.session.execute(
        delete(Device).where(
            Device.pairing_code.is_not(None),
            Device.pairing_expires_at <= now - UNPAIRED_DEVICE_RETENTION,
        )
    )


@schedule_task(timedelta(hours=1))
def delete_expired_sessions() -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))


@schedule_task(timedelta(hours=1))
def delete_unreferenced_media() -> None:
    url = MEDIA_URL_PREFIX + cast(MediaFile.id, Text)
    url_columns = (Account.photo_url, ManagedPhone.photo_url, Contact.photo_url, Reminder.audio_url)
    delete_media_files(
        MediaFile.created_at <= get_current_time() - UNREFERENCED_MEDIA_RETENTION,
        *(~exists().where(column == url) for column in url_columns),
    )
