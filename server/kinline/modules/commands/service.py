"""Queues commands for a phone. Callers hold the phone's row lock."""

from uuid import uuid4

from sqlalchemy import bindparam, select

from kinline.clock import get_current_time
from kinline.db import cache_until_commit, db
from kinline.modules.audit.models import AuditAction
from kinline.modules.audit.service import record_audit_event
from kinline.modules.commands.models import (
    SYNC_KINDS,
    Command,
    CommandKind,
    CommandStatus,
    SyncState,
    SyncStatus,
)
from kinline.modules.commands.schemas import (
    CommandEvent,
    CommandListResponse,
    CommandResponse,
    CommandsQuery,
)
from kinline.modules.phones.authorization import PhoneAccess
from kinline.modules.phones.events import publish_to_caregivers, publish_to_device
from kinline.modules.phones.models import ManagedPhone
from kinline.pagination import fetch_page

AUDIT_ACTION_BY_KIND = {
    CommandKind.LOCATE: AuditAction.LOCATION_REQUESTED,
    CommandKind.PLAY_SOUND: AuditAction.SOUND_REQUESTED,
}
SELECT_SYNC_STATES = select(SyncState).where(SyncState.phone_id == bindparam("phone_id"))


def create_sync_states(phone: ManagedPhone) -> None:
    db.session.add_all(SyncState(phone_id=phone.id, kind=kind) for kind in SYNC_KINDS)


def get_sync_state(phone: ManagedPhone, kind: CommandKind) -> SyncState:
    return _load_sync_states(phone)[kind]


def queue_sync_command(phone: ManagedPhone, kind: CommandKind) -> int:
    """Queue a sync command and return the `sync_version` to store on the edited row."""
    sync_state = get_sync_state(phone, kind)
    sync_state.queued_version += 1
    _queue_command(phone, kind, sync_state.queued_version)
    return sync_state.queued_version


def queue_full_sync(phone: ManagedPhone) -> None:
    """Mark every edit as pending and queue each kind of sync, for a device that holds nothing."""
    for kind in SYNC_KINDS:
        get_sync_state(phone, kind).applied_version = 0
        queue_sync_command(phone, kind)


def retry_failed_syncs(phone: ManagedPhone) -> None:
    for kind in SYNC_KINDS:
        if get_sync_state(phone, kind).overall_status == SyncStatus.FAILED:
            queue_sync_command(phone, kind)


def create_command(access: PhoneAccess, kind: CommandKind) -> CommandResponse:
    record_audit_event(access, AUDIT_ACTION_BY_KIND[kind])
    return CommandResponse.from_row(_queue_command(access.phone, kind, None))


def list_commands(phone: ManagedPhone, query: CommandsQuery) -> CommandListResponse:
    statement = select(Command).where(Command.phone_id == phone.id)
    if query.kind:
        statement = statement.where(Command.kind == query.kind)
    page = fetch_page(statement, Command.created_at, Command.id, query.cursor)
    return CommandListResponse(
        items=[CommandResponse.from_row(command) for command in page.rows],
        next_cursor=page.next_cursor,
    )


@cache_until_commit
def _load_sync_states(phone: ManagedPhone) -> dict[CommandKind, SyncState]:
    sync_states = db.session.scalars(SELECT_SYNC_STATES, {"phone_id": phone.id})
    return {sync_state.kind: sync_state for sync_state in sync_states}


def _queue_command(phone: ManagedPhone, kind: CommandKind, sync_version: int | None) -> Command:
    command = Command(
        id=uuid4(),
        phone_id=phone.id,
        kind=kind,
        status=CommandStatus.QUEUED,
        sync_version=sync_version,
        created_at=get_current_time(),
    )
    db.session.add(command)
    event = CommandEvent.from_row(command)
    publish_to_caregivers(phone.id, event)
    publish_to_device(phone.device_id, event)
    return command
