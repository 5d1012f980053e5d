from kinline.modules.activity.service import build_period_condition, count_calls
from kinline.modules.calls.models import IS_COUNTED_CALL, CallDirection, CallOutcome, CallRecord
from kinline.modules.contacts.service import load_contacts
from kinline.modules.emergency.service import get_emergency_config
from kinline.modules.members.service import list_memberships
from kinline.modules.overview.schemas import PhoneSummaryResponse
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import list_caregivers
from kinline.modules.reminders.service import list_reminders
from kinline.modules.settings.models import PhoneFeature
from kinline.modules.settings.service import serialize_settings


def summarize_phone(phone: ManagedPhone) -> PhoneSummaryResponse:
    settings = serialize_settings(phone)
    emergency_config = get_emergency_config(phone)
    occurrences = [reminder.next_occurrence_at for reminder in list_reminders(phone).items]
    return PhoneSummaryResponse(
        contact_count=len(load_contacts(phone)),
        next_reminder_at=min(filter(None, occurrences), default=None),
        missed_calls_today=count_calls(
            build_period_condition(phone, day_count=1),
            CallRecord.direction == CallDirection.INCOMING,
            CallRecord.outcome == CallOutcome.MISSED,
        ),
        calls_this_week=count_calls(build_period_condition(phone, day_count=7), IS_COUNTED_CALL),
        settings_sync_status=settings.sync_status,
        video_calls_enabled=PhoneFeature.VIDEO_CALLS not in settings.features_off,
        emergency_mode=emergency_config.mode,
        is_emergency_reviewed=emergency_config.is_reviewed,
        caregiver_count=len(list_caregivers(phone.id)),
        has_invited_member=len(list_memberships(phone.id)) > 1,
    )
