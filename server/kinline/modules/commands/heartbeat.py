"""The heartbeat, which is nine in ten of a fleet's requests."""

from sqlalchemy import bindparam, func, select, update

from kinline.clock import get_current_time
from kinline.db import db
from kinline.modules.commands.lifecycle import IS_PENDING
from kinline.modules.commands.models import Command
from kinline.modules.commands.schemas import HeartbeatResponse
from kinline.modules.devices.auth import SELECT_DEVICE_ID, authenticate_device
from kinline.modules.devices.service import hash_device_token
from kinline.modules.phones.models import ONLINE_TIMEOUT, ManagedPhone

PENDING_COMMAND_COUNT = (
    select(func.count()).where(Command.phone_id == ManagedPhone.id, IS_PENDING).scalar_subquery()
)
MARK_ONLINE_PHONE_SEEN = (
    update(ManagedPhone)
    .where(
        ManagedPhone.device_id == SELECT_DEVICE_ID.scalar_subquery(),
        ManagedPhone.last_seen_at >= bindparam("online_cutoff"),
    )
    .values(last_seen_at=bindparam("now"))
    .returning(PENDING_COMMAND_COUNT)
)


def record_heartbeat(token: str) -> HeartbeatResponse:
    """An online phone takes one statement. Any other token goes through full authentication."""
    now = get_current_time()
    parameters = {
        "token_hash": hash_device_token(token),
        "now": now,
        "online_cutoff": now - ONLINE_TIMEOUT,
    }
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        pending_count = connection.scalar(MARK_ONLINE_PHONE_SEEN, parameters)

    if pending_count is None and (phone := authenticate_device(token).phone):
        pending_count = db.session.scalar(
            select(PENDING_COMMAND_COUNT).where(ManagedPhone.id == phone.id)
        )
    return HeartbeatResponse(
        paired=pending_count is not None, pending_command_count=pending_count or 0, server_time=now
    )
