from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from kinline.schemas import Schema


class ActivityQuery(Schema):
    days: int = Field(default=7, ge=1, le=30)


class DailyCallCount(Schema):
    date: date
    count: int


class CallPartner(Schema):
    """Someone the senior talked to. `name` is null for a number that is not a contact."""

    contact_id: UUID | None
    name: str | None
    photo_url: str | None
    formatted_number: str | None
    call_count: int
    last_call_at: datetime


class ActivityResponse(Schema):
    """`items` has one entry per day of the phone's time zone, oldest first, ending today."""

    items: list[DailyCallCount]
    call_count: int
    previous_call_count: int = Field(
        description="Calls in the period before, up to this time of day on its last day."
    )
    total_duration_sec: int
    partner_count: int
    top_partners: list[CallPartner]
    night_call_count: int = Field(description="Calls that the senior attempted, 22:00 to 06:00.")
