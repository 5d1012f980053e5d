"""Tracks whether each reminder's latest occurrence was shown, acknowledged or missed."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from kinline.clock import MAX_CLOCK_SKEW, get_current_time
from kinline.db import db
from kinline.modules.phones.events import ChangedResource, ChangeEvent, publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import get_phone_row
from kinline.modules.reminders.models import OccurrenceStatus, Reminder
from kinline.modules.reminders.rules import Schedule, get_next_occurrence
from kinline.modules.reminders.schemas import OccurrenceReportRequest

STATUS_ORDER = [None, *OccurrenceStatus]


def find_next_occurrence(
    reminder: Reminder, phone: ManagedPhone, after: datetime
) -> datetime | None:
    if not reminder.active:
        return None
    schedule = Schedule(reminder.time, reminder.repeat, tuple(reminder.weekdays), reminder.date)
    return get_next_occurrence(schedule, phone.zone_info, after)


def reschedule_reminder(reminder: Reminder, phone: ManagedPhone) -> None:
    reminder.unchecked_occurrence_at = find_next_occurrence(reminder, phone, get_current_time())


def reschedule_all_reminders(phone: ManagedPhone) -> None:
    for reminder in db.session.scalars(select(Reminder).where(Reminder.phone_id == phone.id)):
        reschedule_reminder(reminder, phone)


def report_occurrence(
    phone: ManagedPhone, reminder_id: UUID, body: OccurrenceReportRequest
) -> None:
    reminder = get_phone_row(Reminder, reminder_id, phone)
    # An occurrence dated in the future would hide every missed one before it.
    max_instant = get_current_time() + MAX_CLOCK_SKEW
    _record_status(reminder, min(body.occurrence_at, max_instant), body.status)
    shown_at = min(body.shown_at or body.occurrence_at, max_instant)
    reminder.last_shown_at = max(shown_at, reminder.last_shown_at or shown_at)
    publish_reminders_change(phone.id)


def check_occurrences(reminder: Reminder, phone: ManagedPhone, cutoff: datetime) -> None:
    """Mark the unreported occurrences up to `cutoff` as missed, and end a past one-off reminder."""
    while (occurrence_at := reminder.unchecked_occurrence_at) and occurrence_at <= cutoff:
        _record_status(reminder, occurrence_at, OccurrenceStatus.MISSED)
        reminder.unchecked_occurrence_at = find_next_occurrence(reminder, phone, occurrence_at)
    if reminder.unchecked_occurrence_at is None:
        reminder.active = False


def publish_reminders_change(*phone_ids: UUID) -> None:
    for phone_id in phone_ids:
        event = ChangeEvent(phone_id=phone_id, resource=ChangedResource.REMINDERS)
        publish_to_caregivers(phone_id, event)


def _record_status(reminder: Reminder, occurrence_at: datetime, status: OccurrenceStatus) -> None:
    """Store `status` unless a later occurrence or status is stored."""
    if reminder.last_occurrence_at is not None:
        stored = (reminder.last_occurrence_at, STATUS_ORDER.index(reminder.last_occurrence_status))
        if (occurrence_at, STATUS_ORDER.index(status)) <= stored:
            return
    reminder.last_occurrence_at = occurrence_at
    reminder.last_occurrence_status = status
