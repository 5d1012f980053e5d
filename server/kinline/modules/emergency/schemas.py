from typing import Annotated
from uuid import UUID

from pydantic import Field

from kinline.modules.accounts.schemas import AccountSummary
from kinline.modules.commands.models import SyncStatus
from kinline.modules.emergency.models import EmergencyMode
from kinline.modules.notifications.models import Channel
from kinline.schemas import Schema, SortUnique


class EmergencyValues(Schema):
    """The editable fields."""

    mode: EmergencyMode
    max_repeat_per_hour: int = Field(ge=1, le=10)
    notify_account_ids: Annotated[list[UUID], Field(max_length=100), SortUnique]


class EmergencyUpdateRequest(EmergencyValues):
    version: int


class EmergencyCaregiver(AccountSummary):
    """`channels` are those on which an emergency alert is sent to this caregiver."""

    channels: list[Channel]
    has_phone_number: bool


class EmergencyResponse(EmergencyValues):
    phone_id: UUID
    subscription_active: bool
    subscription_number: str | None
    is_reviewed: bool
    caregivers: list[EmergencyCaregiver]
    version: int
    sync_status: SyncStatus
