from datetime import datetime
from typing import Literal
from uuid import UUID

from kinline.modules.phones.models import Role
from kinline.schemas import EmailAddress, Schema


class InviteRequest(Schema):
    """`contactId` is required for the contact role, and that contact must allow video."""

    email: EmailAddress
    role: Literal[Role.COMANAGER, Role.CONTACT]
    contact_id: UUID | None = None


class InviteResponse(Schema):
    id: UUID
    phone_id: UUID
    senior_name: str
    inviter_name: str | None
    role: Role
    invite_expires_at: datetime


class InviteListResponse(Schema):
    items: list[InviteResponse]
