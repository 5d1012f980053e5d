from uuid import UUID

from pydantic import Field

from kinline.modules.commands.models import SyncStatus
from kinline.modules.listed_numbers.models import ListType
from kinline.schemas import Name, NumberText, Schema


class ListedNumberRequest(Schema):
    number: NumberText
    list_type: ListType
    label: Name | None = None
    from_call_record: bool = Field(
        default=False,
        description="True if `number` is a call's, which may be a short code or a forged number.",
    )


class ListedNumberResponse(Schema):
    id: UUID
    number: str
    formatted_number: str
    list_type: ListType
    label: str | None
    sync_status: SyncStatus


class ListedNumberListResponse(Schema):
    items: list[ListedNumberResponse]
