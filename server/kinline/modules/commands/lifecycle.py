"""Moves commands from queued to delivered to applied or failed, and never backwards."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, select, update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.commands.models import UNACKNOWLEDGED_STATUSES, Command, CommandStatus
from kinline.modules.commands.schemas import CommandEvent, CommandResponse
from kinline.modules.commands.service import get_sync_state
from kinline.modules.phones.events import publish_batch_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import get_phone_row

COMMAND_TIMEOUT = timedelta(minutes=5)
IS_UNACKNOWLEDGED = Command.status.in_(UNACKNOWLEDGED_STATUSES)
TIMEOUT_CUTOFF: BindParameter[datetime] = bindparam(
    "cutoff", callable_=lambda: get_current_time() - COMMAND_TIMEOUT
)
# Sync commands never time out: they are offered until the device acknowledges them.
IS_TIMED_OUT = and_(Command.sync_version.is_(None), Command.created_at <= TIMEOUT_CUTOFF)
IS_PENDING = and_(IS_UNACKNOWLEDGED, ~IS_TIMED_OUT)


def deliver_commands(phone: ManagedPhone) -> list[CommandResponse]:
    is_pending = and_(Command.phone_id == phone.id, IS_PENDING)
    _set_status(CommandStatus.DELIVERED, is_pending, Command.status == CommandStatus.QUEUED)
    commands = db.session.scalars(select(Command).where(is_pending).order_by(Command.created_at))
    return [CommandResponse.from_row(command) for command in commands]


def acknowledge_command(phone: ManagedPhone, command_id: UUID, status: CommandStatus) -> None:
    command = get_phone_row(Command, command_id, phone)
    if command.status not in UNACKNOWLEDGED_STATUSES:
        return
    _set_status(status, Command.id == command.id)
    if command.sync_version is None:
        return

    sync_state = get_sync_state(phone, command.kind)
    if status == CommandStatus.APPLIED:
        sync_state.applied_version = max(sync_state.applied_version, command.sync_version)
    else:
        sync_state.failed_version = max(sync_state.failed_version, command.sync_version)


def fail_timed_out_commands() -> None:
    _set_status(CommandStatus.FAILED, IS_TIMED_OUT)


def fail_one_time_commands(phone: ManagedPhone) -> None:
    """Fail the phone's pending `locate` and `playSound` commands."""
    _set_status(CommandStatus.FAILED, Command.phone_id == phone.id, Command.sync_version.is_(None))


def _set_status(status: CommandStatus, *conditions: ColumnElement[bool]) -> None:
    commands = db.session.scalars(
        update(Command)
        .where(IS_UNACKNOWLEDGED, *conditions)
        .values(status=status)
        .returning(Command)
    ).all()
    publish_batch_to_caregivers(
        [(command.phone_id, CommandEvent.from_row(command)) for command in commands]
    )
