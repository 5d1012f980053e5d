from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import ErrorCode, InvalidInputError, check_version
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import apply_changes, record_audit_event
from kinline.modules.commands.models import CommandKind, SyncState
from kinline.modules.commands.service import get_sync_state, queue_sync_command
from kinline.modules.media.models import MediaFile, MediaKind
from kinline.modules.media.service import check_media_url, find_media_files
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import check_row_limit, find_created_row, get_phone_row
from kinline.modules.reminders.models import AudioSource, Reminder, ReminderMode, RepeatRule
from kinline.modules.reminders.occurrences import find_next_occurrence, reschedule_reminder
from kinline.modules.reminders.rules import Schedule, get_next_occurrence
from kinline.modules.reminders.schemas import (
    ReminderCreateRequest,
    ReminderInput,
    ReminderListResponse,
    ReminderResponse,
    ReminderUpdateRequest,
)

MAX_REMINDER_COUNT = 100
SCHEDULE_FIELDS = {"time", "repeat", "weekdays", "date", "active"}
SELECT_REMINDERS = (
    select(Reminder)
    .where(Reminder.phone_id == bindparam("phone_id"))
    .order_by(Reminder.time, Reminder.id)
)


def list_reminders(phone: ManagedPhone) -> ReminderListResponse:
    reminders = db.session.scalars(SELECT_REMINDERS, {"phone_id": phone.id}).all()
    clips = find_media_files(reminder.audio_url for reminder in reminders)
    sync_state = get_sync_state(phone, CommandKind.SYNC_REMINDERS)
    return ReminderListResponse(
        items=[
            _build_response(reminder, phone, sync_state, clips.get(reminder.audio_url))
            for reminder in reminders
        ],
        sync_status=sync_state.overall_status,
    )


def create_reminder(access: PhoneAccess, body: ReminderCreateRequest) -> Reminder:
    phone = access.phone
    if created_reminder := find_created_row(Reminder, body.id, phone):
        return created_reminder

    check_row_limit(Reminder, phone, MAX_REMINDER_COUNT)
    reminder = Reminder(id=body.id, phone_id=phone.id, **dict(_validate_input(phone, body)))
    _schedule_reminder(reminder, phone)
    reminder.sync_version = queue_sync_command(phone, CommandKind.SYNC_REMINDERS)
    db.session.add(reminder)
    record_audit_event(access, AuditAction.REMINDER_CREATED, reminder.text)
    db.session.flush()
    return reminder


def update_reminder(
    access: PhoneAccess, reminder_id: UUID, body: ReminderUpdateRequest
) -> Reminder:
    reminder = get_phone_row(Reminder, reminder_id, access.phone)
    check_version(expected=reminder.version, received=body.version)
    changes = apply_changes(reminder, _validate_input(access.phone, body))
    if any(change.field in SCHEDULE_FIELDS for change in changes):
        _schedule_reminder(reminder, access.phone)
    reminder.version += 1
    reminder.sync_version = queue_sync_command(access.phone, CommandKind.SYNC_REMINDERS)
    record_audit_event(access, AuditAction.REMINDER_UPDATED, reminder.text, changes)
    return reminder


def delete_reminder(access: PhoneAccess, reminder_id: UUID) -> None:
    reminder = get_phone_row(Reminder, reminder_id, access.phone)
    db.session.delete(reminder)
    queue_sync_command(access.phone, CommandKind.SYNC_REMINDERS)
    record_audit_event(access, AuditAction.REMINDER_DELETED, reminder.text)


def serialize_reminder(reminder: Reminder, phone: ManagedPhone) -> ReminderResponse:
    clip = find_media_files([reminder.audio_url]).get(reminder.audio_url)
    return _build_response(reminder, phone, get_sync_state(phone, CommandKind.SYNC_REMINDERS), clip)


def _validate_input(phone: ManagedPhone, body: ReminderInput) -> ReminderInput:
    """Check the fields that `repeat` and `mode` need, and clear those that they do not use."""
    values = ReminderInput.from_row(body)

    if values.repeat != RepeatRule.WEEKDAYS:
        values.weekdays = []
    elif not values.weekdays:
        raise InvalidInputError(
            "repeat=weekdays needs at least one weekday",
            code=ErrorCode.WEEKDAY_REQUIRED,
            field="weekdays",
        )

    if values.repeat != RepeatRule.NONE:
        values.date = None
    elif values.date is None:
        daily_schedule = Schedule(values.time, RepeatRule.DAILY)
        occurrence = get_next_occurrence(daily_schedule, phone.zone_info, get_current_time())
        values.date = phone.to_local_time(occurrence).date() if occurrence else None

    if values.mode == ReminderMode.NOTE or values.audio_source == AudioSource.SPEECH:
        values.audio_url = None
    elif values.audio_url is None:
        raise InvalidInputError(
            "audioSource=recording needs audioUrl", code=ErrorCode.AUDIO_REQUIRED, field="audioUrl"
        )
    check_media_url(values.audio_url, MediaKind.AUDIO, owner_id=phone.id)
    return values


def _schedule_reminder(reminder: Reminder, phone: ManagedPhone) -> None:
    reschedule_reminder(reminder, phone)
    if reminder.active and reminder.unchecked_occurrence_at is None:
        raise InvalidInputError(
            f"date and time have passed in timeZone={phone.time_zone}",
            code=ErrorCode.DATE_IN_PAST,
            field="date",
        )


def _build_response(
    reminder: Reminder, phone: ManagedPhone, sync_state: SyncState, clip: MediaFile | None
) -> ReminderResponse:
    def localize_instant(instant: datetime | None) -> datetime | None:
        return phone.to_local_time(instant) if instant else None

    next_occurrence_at = find_next_occurrence(reminder, phone, get_current_time())
    return ReminderResponse.from_row(
        reminder,
        audio_duration_sec=clip.duration_sec if clip else None,
        audio_recorded_by=clip.uploader.display_name if clip and clip.uploader else None,
        sync_status=sync_state.get_status(reminder.sync_version),
        next_occurrence_at=localize_instant(next_occurrence_at),
        last_occurrence_at=localize_instant(reminder.last_occurrence_at),
        last_shown_at=localize_instant(reminder.last_shown_at),
    )
