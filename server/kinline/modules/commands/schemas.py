from datetime import datetime
from typing import Literal
from uuid import UUID

from kinline.modules.commands.models import CommandKind, CommandStatus
from kinline.pagination import PageQuery
from kinline.realtime import ServerEvent
from kinline.schemas import Schema


class CommandsQuery(PageQuery):
    kind: CommandKind | None = None


class CommandRequest(Schema):
    kind: Literal[CommandKind.LOCATE, CommandKind.PLAY_SOUND]


class CommandAcknowledgement(Schema):
    status: Literal[CommandStatus.APPLIED, CommandStatus.FAILED]


class CommandResponse(Schema):
    id: UUID
    phone_id: UUID
    kind: CommandKind
    status: CommandStatus
    created_at: datetime


class CommandListResponse(Schema):
    items: list[CommandResponse]
    next_cursor: str | None


class CommandEvent(CommandResponse, ServerEvent):
    event_name = "command"


class HeartbeatResponse(Schema):
    paired: bool
    pending_command_count: int
    server_time: datetime
