"""Moves commands from queued to delivered to applied or failed, and never backwards."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.commands.models import UNACKNOWLEDGED_STATUSES, Command, CommandStatus
from kinline.modules.commands.schemas import CommandEvent, CommandResponse
from kinline.modules.commands.service import get_sync_state
from kinline.modules.phones.events import publish_to_caregivers
from kinline.modules.phones.models import ManagedPhone
from kinline.modules.phones.service import get_phone_row

COMMAND_TIMEOUT = timedelta(minutes=5)
IS_UNACKNOWLEDGED = Command.status.in_(UNACKNOWLEDGED_STATUSES)


def count_pending_commands(phone: ManagedPhone) -> int:
    statement = select(func.count()).where(_build_pending_condition(phone))
    return db.session.execute(statement).scalar_one()


def deliver_commands(phone: ManagedPhone) -> list[CommandResponse]:
    is_pending = _build_pending_condition(phone)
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
    _set_status(CommandStatus.FAILED, _build_timeout_condition())


def fail_one_time_commands(phone: ManagedPhone) -> None:
    """Fail the phone's pending `locate` and `playSound` commands."""
    _set_status(CommandStatus.FAILED, Command.phone_id == phone.id, Command.sync_version.is_(None))


def _build_timeout_condition() -> ColumnElement[bool]:
    """Sync commands never time out: they are offered until the device acknowledges them."""
    return and_(
        Command.sync_version.is_(None), Command.created_at <= get_current_time() - COMMAND_TIMEOUT
    )


def _build_pending_condition(phone: ManagedPhone) -> ColumnElement[bool]:
    return and_(Command.phone_id == phone.id, IS_UNACKNOWLEDGED, ~_build_timeout_condition())


def _set_status(status: CommandStatus, *conditions: ColumnElement[bool]) -> None:
    commands = db.session.scalars(
        update(Command)
        .where(IS_UNACKNOWLEDGED, *conditions)
        .values(status=status)
        .returning(Command)
    ).all()
    for command in commands:
        publish_to_caregivers(command.phone_id, CommandEvent.from_row(command))
