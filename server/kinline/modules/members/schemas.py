from datetime import datetime
from typing import Literal
from uuid import UUID

from kinline.modules.accounts.schemas import AccountSummary
from kinline.modules.phones.models import MembershipStatus, Role
from kinline.realtime import ServerEvent
from kinline.schemas import Schema


class MemberUpdateRequest(Schema):
    role: Literal[Role.OWNER, Role.COMANAGER]


class MemberResponse(Schema):
    """An active member, or an invite, whose `accountId` and `account` are null."""

    id: UUID
    phone_id: UUID
    account_id: UUID | None
    account: AccountSummary | None
    role: Role
    status: MembershipStatus
    contact_id: UUID | None
    invite_email: str
    invite_expires_at: datetime | None


class MemberListResponse(Schema):
    items: list[MemberResponse]


class MembershipEvent(ServerEvent):
    event_name = "membership"

    phone_id: UUID
    account_id: UUID | None
    role: Role
    status: MembershipStatus
