from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinline.modules.commands.models import SyncStatus
from kinline.schemas import CreateRequest, MediaUrl, Name, NumberText, RegionCode, Schema


class ContactInput(Schema):
    name: Name
    number: NumberText
    region_code: RegionCode | None = Field(
        default=None, description="The region of a national `number`; by default the phone's."
    )
    photo_url: MediaUrl | None = None
    blocked: bool = False
    video_allowed: bool = False
    screening_exempt: bool = False


class ContactCreateRequest(ContactInput, CreateRequest):
    pass


class ContactUpdateRequest(ContactInput):
    version: int


class ContactOrderRequest(Schema):
    contact_ids: list[UUID] = Field(max_length=100)


class ContactValues(Schema):
    """The editable fields, as stored."""

    name: str
    number: str
    extension: str | None
    photo_url: str | None
    blocked: bool
    video_allowed: bool
    screening_exempt: bool


class ContactResponse(ContactValues):
    id: UUID
    phone_id: UUID
    formatted_number: str
    position: int
    version: int
    sync_status: SyncStatus
    updated_at: datetime


class ContactListResponse(Schema):
    """`syncStatus` covers the whole list, including deletions and the order."""

    items: list[ContactResponse]
    max_count: int
    sync_status: SyncStatus
