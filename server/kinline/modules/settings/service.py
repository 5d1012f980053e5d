from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.clock import get_current_time
from kinline.db import cache_until_commit, db
from kinline.errors import ErrorCode, InvalidInputError, VersionConflictError, check_version
from kinline.localization import Language, LocalizedText
from kinline.modules.alerts.models import AlertKind
from kinline.modules.alerts.service import resolve_alert_kind
from kinline.modules.audit.models import AuditAction, AuditEvent
from kinline.modules.audit.service import apply_changes, record_audit_event
from kinline.modules.commands.models import CommandKind, SyncStatus
from kinline.modules.commands.service import get_sync_state, queue_sync_command
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import get_phone_row
from kinline.modules.settings.models import PhoneSettings
from kinline.modules.settings.schemas import SettingsResponse, SettingsUpdateRequest, SettingsValues

SCREENING_SUSPENSION = timedelta(hours=2)
DEFAULT_REJECTED_CALL_MESSAGE = LocalizedText(
    en="Everything is all right. You can call again a little later.",
    pt="Está tudo bem. Pode voltar a ligar um pouco mais tarde.",
)
SELECT_SETTINGS = select(PhoneSettings).where(PhoneSettings.phone_id == bindparam("phone_id"))


def create_default_settings(phone: ManagedPhone, language: Language) -> None:
    message = DEFAULT_REJECTED_CALL_MESSAGE.format(language)
    db.session.add(PhoneSettings(phone_id=phone.id, rejected_call_message=message))


@cache_until_commit
def get_settings(phone: ManagedPhone) -> PhoneSettings:
    return db.session.scalars(SELECT_SETTINGS, {"phone_id": phone.id}).one()


def update_settings(access: PhoneAccess, body: SettingsUpdateRequest) -> None:
    settings = get_settings(access.phone)
    check_version(expected=settings.version, received=body.version)
    _save_values(access, settings, SettingsValues.from_row(body))


def undo_settings_change(access: PhoneAccess, audit_event_id: UUID) -> None:
    """Restore the values from before one edit, unless one of them has been edited since."""
    event = get_phone_row(AuditEvent, audit_event_id, access.phone)
    if event.action != AuditAction.SETTINGS_UPDATED:
        raise InvalidInputError(f"an audit event with action={event.action} cannot be undone")
    settings = get_settings(access.phone)
    values = SettingsValues.from_row(settings).model_dump(mode="json", by_alias=True)
    for change in event.changes:
        if values[change["field"]] != change["after"]:
            raise VersionConflictError(f"field changed after the audit event: {change['field']}")
        values[change["field"]] = change["before"]
    _save_values(access, settings, SettingsValues.model_validate(values))


def suspend_screening(access: PhoneAccess) -> None:
    get_settings(access.phone).screening_suspended_until = get_current_time() + SCREENING_SUSPENSION
    queue_sync_command(access.phone, CommandKind.SYNC_SETTINGS)
    record_audit_event(access, AuditAction.SCREENING_SUSPENDED)


def resume_screening(access: PhoneAccess) -> None:
    get_settings(access.phone).screening_suspended_until = None
    queue_sync_command(access.phone, CommandKind.SYNC_SETTINGS)
    record_audit_event(access, AuditAction.SCREENING_RESUMED)


def serialize_settings(phone: ManagedPhone) -> SettingsResponse:
    settings = get_settings(phone)
    sync_state = get_sync_state(phone, CommandKind.SYNC_SETTINGS)
    return SettingsResponse.from_row(
        settings,
        sync_status=sync_state.overall_status,
        pending_fields=[
            field
            for field, sync_version in settings.field_sync_versions.items()
            if sync_state.get_status(sync_version) != SyncStatus.APPLIED
        ],
        screening_suspended_until=phone.to_local_deadline(settings.screening_suspended_until),
    )


def _save_values(access: PhoneAccess, settings: PhoneSettings, values: SettingsValues) -> None:
    _check_quiet_hours(values)
    _rearm_low_battery_alert(access.phone, settings.low_battery_pct, values.low_battery_pct)
    # This runs a query, which after `apply_changes` would cost an extra flush of `settings`.
    sync_version = queue_sync_command(access.phone, CommandKind.SYNC_SETTINGS)
    changes = apply_changes(settings, values)
    settings.version += 1
    changed_fields = {change.field: sync_version for change in changes}
    settings.field_sync_versions = settings.field_sync_versions | changed_fields
    if changes:
        record_audit_event(access, AuditAction.SETTINGS_UPDATED, changes=changes)


def _rearm_low_battery_alert(phone: ManagedPhone, old_threshold: int, new_threshold: int) -> None:
    """A threshold lowered below the current level must raise its own alert once it is reached."""
    if phone.battery_pct is not None and new_threshold < min(old_threshold, phone.battery_pct):
        resolve_alert_kind(phone, AlertKind.LOW_BATTERY)


def _check_quiet_hours(values: SettingsValues) -> None:
    if (values.quiet_start is None) != (values.quiet_end is None):
        raise InvalidInputError(
            "quietStart and quietEnd must both be set or both be null",
            code=ErrorCode.QUIET_HOURS_INCOMPLETE,
            field="quietStart" if values.quiet_start is None else "quietEnd",
        )
    if values.quiet_start is not None and values.quiet_start == values.quiet_end:
        raise InvalidInputError(
            "quietEnd must differ from quietStart",
            code=ErrorCode.QUIET_HOURS_EQUAL,
            field="quietEnd",
        )
