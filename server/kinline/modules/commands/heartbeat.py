"""The heartbeat, which is nine in ten of a fleet's requests."""

from sqlalchemy import func, select

from kinline.clock import get_current_time
from kinline.db import db, try_autocommit
from kinline.modules.commands.lifecycle import IS_PENDING
from kinline.modules.commands.models import Command
from kinline.modules.commands.schemas import HeartbeatResponse
from kinline.modules.devices.auth import MARK_ONLINE_PHONE_SEEN, authenticate_device
from kinline.modules.devices.service import hash_device_token
from kinline.modules.phones.models import ManagedPhone

PENDING_COMMAND_COUNT = (
    select(func.count()).where(Command.phone_id == ManagedPhone.id, IS_PENDING).scalar_subquery()
)
RECORD_HEARTBEAT = MARK_ONLINE_PHONE_SEEN.returning(PENDING_COMMAND_COUNT)


def record_heartbeat(token: str) -> HeartbeatResponse:
    """An online phone takes one statement. Any other token goes through full authentication."""
    pending_count = None
    if row := try_autocommit(RECORD_HEARTBEAT, {"token_hash": hash_device_token(token)}):
        pending_count = row[0]
    elif phone := authenticate_device(token).phone:
        pending_count = db.session.scalar(
            select(PENDING_COMMAND_COUNT).where(ManagedPhone.id == phone.id)
        )
    return HeartbeatResponse(
        paired=pending_count is not None,
        pending_command_count=pending_count or 0,
        server_time=get_current_time(),
    )
