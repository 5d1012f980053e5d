from uuid import UUID

from sqlalchemy import bindparam, select

from kinline.db import cache_until_commit, db
from kinline.errors import ErrorCode, InvalidInputError, check_version
from kinline.modules.accounts.models import Account
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import apply_changes, record_audit_event
from kinline.modules.commands.models import CommandKind
from kinline.modules.commands.service import get_sync_state, queue_sync_command
from kinline.modules.emergency.models import EmergencyConfig
from kinline.modules.emergency.schemas import (
    EmergencyCaregiver,
    EmergencyResponse,
    EmergencyUpdateRequest,
    EmergencyValues,
)
from kinline.modules.notifications.service import list_reachable_channels
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import list_caregivers

SELECT_CONFIG = select(EmergencyConfig).where(EmergencyConfig.phone_id == bindparam("phone_id"))


def create_default_emergency_config(phone: ManagedPhone, owner: Account) -> None:
    db.session.add(EmergencyConfig(phone_id=phone.id, notify_account_ids=[owner.id]))


@cache_until_commit
def get_emergency_config(phone: ManagedPhone) -> EmergencyConfig:
    return db.session.scalars(SELECT_CONFIG, {"phone_id": phone.id}).one()


def update_emergency_config(access: PhoneAccess, body: EmergencyUpdateRequest) -> None:
    config = get_emergency_config(access.phone)
    check_version(expected=config.version, received=body.version)
    caregiver_ids = {caregiver.id for caregiver in list_caregivers(access.phone.id)}
    if not body.notify_account_ids or not caregiver_ids.issuperset(body.notify_account_ids):
        raise InvalidInputError(
            "notifyAccountIds must be a non-empty subset of the phone's caregivers",
            code=ErrorCode.RECIPIENT_REQUIRED,
            field="notifyAccountIds",
        )
    changes = apply_changes(config, EmergencyValues.from_row(body))
    config.is_reviewed = True
    _publish_new_version(access.phone, config)
    record_audit_event(access, AuditAction.EMERGENCY_UPDATED, changes=changes)


def list_emergency_recipients(phone: ManagedPhone) -> list[Account]:
    """Return the caregivers to notify: the chosen ones, or all if none of those remains."""
    caregivers = list_caregivers(phone.id)
    notify_account_ids = get_emergency_config(phone).notify_account_ids
    return [account for account in caregivers if account.id in notify_account_ids] or caregivers


def add_emergency_recipient(phone: ManagedPhone, account_id: UUID) -> None:
    config = get_emergency_config(phone)
    config.notify_account_ids = sorted({*config.notify_account_ids, account_id})
    _publish_new_version(phone, config)


def prune_emergency_recipients(phone: ManagedPhone) -> None:
    """Drop the accounts that are no longer caregivers."""
    config = get_emergency_config(phone)
    config.notify_account_ids = sorted(account.id for account in list_emergency_recipients(phone))
    _publish_new_version(phone, config)


def set_subscription_number(phone: ManagedPhone, number: str | None) -> None:
    config = get_emergency_config(phone)
    config.subscription_number = number
    _publish_new_version(phone, config)


def serialize_emergency_config(phone: ManagedPhone) -> EmergencyResponse:
    config = get_emergency_config(phone)
    caregivers = [
        EmergencyCaregiver.from_row(
            account,
            channels=list_reachable_channels(account),
            has_phone_number=account.phone_number is not None,
        )
        for account in list_caregivers(phone.id)
    ]
    sync_status = get_sync_state(phone, CommandKind.SYNC_SETTINGS).get_status(config.sync_version)
    return EmergencyResponse.from_row(config, caregivers=caregivers, sync_status=sync_status)


def _publish_new_version(phone: ManagedPhone, config: EmergencyConfig) -> None:
    config.version += 1
    config.sync_version = queue_sync_command(phone, CommandKind.SYNC_SETTINGS)
