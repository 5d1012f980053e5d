"""Moves commands from queued to delivered to applied or failed, and never backwards."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, select, update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.errors import NotFoundError
from kinline.modules.commands.models import UNACKNOWLEDGED_STATUSES, Command, CommandStatus
from kinline.modules.commands.schemas import CommandEvent, CommandResponse
from kinline.modules.commands.service import get_sync_state
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.statements import inline_enum

COMMAND_TIMEOUT = timedelta(minutes=5)
IS_UNACKNOWLEDGED = Command.status.in_([inline_enum(status) for status in UNACKNOWLEDGED_STATUSES])
TIMEOUT_CUTOFF: BindParameter[datetime] = bindparam(
    "cutoff", callable_=lambda: get_current_time() - COMMAND_TIMEOUT
)
# Sync commands never time out: they are offered until the device acknowledges them.
IS_TIMED_OUT = and_(Command.sync_version.is_(None), Command.created_at <= TIMEOUT_CUTOFF)
IS_PENDING = and_(IS_UNACKNOWLEDGED, ~IS_TIMED_OUT)

# The timeout sweep takes no phone lock, so a request locks the commands themselves.
_LOCK_COMMANDS = select(Command).where(Command.phone_id == bindparam("phone_id")).with_for_update()
LOCK_PENDING_COMMANDS = _LOCK_COMMANDS.where(IS_PENDING).order_by(Command.created_at)
LOCK_COMMAND = _LOCK_COMMANDS.where(Command.id == bindparam("command_id"))


def deliver_commands(phone: ManagedPhone) -> list[CommandResponse]:
    commands = db.session.scalars(LOCK_PENDING_COMMANDS, {"phone_id": phone.id}).all()
    for command in commands:
        if command.status == CommandStatus.QUEUED:
            command.status = CommandStatus.DELIVERED
            _publish_command(command)
    return [CommandResponse.from_row(command) for command in commands]


def acknowledge_command(phone: ManagedPhone, command_id: UUID, status: CommandStatus) -> None:
    command = db.session.scalar(LOCK_COMMAND, {"phone_id": phone.id, "command_id": command_id})
    if command is None:
        raise NotFoundError(f"Command not found: id={command_id}")
    if command.status not in UNACKNOWLEDGED_STATUSES:
        return

    if command.sync_version is not None:
        sync_state = get_sync_state(phone, command.kind)
        if status == CommandStatus.APPLIED:
            sync_state.applied_version = max(sync_state.applied_version, command.sync_version)
        else:
            sync_state.failed_version = max(sync_state.failed_version, command.sync_version)
    command.status = status
    _publish_command(command)


def fail_timed_out_commands() -> None:
    _fail_commands(IS_TIMED_OUT)


def fail_one_time_commands(phone: ManagedPhone) -> None:
    """Fail the phone's pending `locate` and `playSound` commands."""
    _fail_commands(Command.phone_id == phone.id, Command.sync_version.is_(None))


def _fail_commands(*conditions: ColumnElement[bool]) -> None:
    statement = (
        update(Command).where(IS_UNACKNOWLEDGED, *conditions).values(status=CommandStatus.FAILED)
    )
    for command in db.session.scalars(statement.returning(Command)):
        _publish_command(command)


def _publish_command(command: Command) -> None:
    publish_to_caregivers(command.phone_id, CommandEvent.from_row(command))
