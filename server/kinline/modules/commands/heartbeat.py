"""The heartbeat, which is nine in ten of a fleet's requests."""

from sqlalchemy import func, select

from kinline.clock import get_current_time
from kinline.db import db
from kinline.engines import try_autocommit
from kinline.modules.commands.lifecycle import IS_PENDING
from kinline.modules.commands.models import Command
from kinline.modules.commands.schemas import HeartbeatResponse
from kinline.modules.devices.admission import use_routine_slot
from kinline.modules.devices.auth import (
    IS_DEVICE_PHONE,
    MARK_ONLINE_PHONE_SEEN,
    authenticate_device,
)
from kinline.modules.devices.service import hash_device_token
from kinline.modules.phones.models import ManagedPhone, build_lockable_condition

PENDING_COMMAND_COUNT = (
    select(func.count()).where(Command.phone_id == ManagedPhone.id, IS_PENDING).scalar_subquery()
)
RECORD_HEARTBEAT = MARK_ONLINE_PHONE_SEEN.where(
    build_lockable_condition(IS_DEVICE_PHONE)
).returning(PENDING_COMMAND_COUNT)


def record_heartbeat(token: str) -> HeartbeatResponse:
    """A phone that is online and not locked takes one statement."""
    row = try_autocommit(RECORD_HEARTBEAT, {"token_hash": hash_device_token(token)})
    pending_count = row[0] if row else _record_under_lock(token)
    return HeartbeatResponse(
        paired=pending_count is not None,
        pending_command_count=pending_count or 0,
        server_time=get_current_time(),
    )


@use_routine_slot
def _record_under_lock(token: str) -> int | None:
    """Return the number of pending commands, or None for an unpaired device."""
    phone = authenticate_device(token).phone
    if phone is None:
        return None
    statement = select(PENDING_COMMAND_COUNT).where(ManagedPhone.id == phone.id)
    return int(db.session.execute(statement).scalar_one())
