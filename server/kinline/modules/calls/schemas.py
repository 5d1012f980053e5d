from datetime import datetime
from uuid import UUID

from pydantic import Field

from kinline.modules.calls.models import CallAction, CallDirection, CallOutcome, ScreeningReason
from kinline.pagination import PageQuery
from kinline.realtime import ServerEvent
from kinline.schemas import Instant, NumberText, Schema


class CallDetails(Schema):
    direction: CallDirection
    number: NumberText | None = None
    started_at: Instant


class CallStartRequest(CallDetails):
    id: UUID


class CallDecisionResponse(Schema):
    action: CallAction
    outcome: CallOutcome | None
    screening_reason: ScreeningReason | None


class CallReportRequest(CallDetails):
    duration_sec: float = Field(default=0, description="Rounded, and clamped to 0 to 7 days.")
    outcome: CallOutcome
    screening_reason: ScreeningReason | None = None
    video: bool = False
    put_through: bool = Field(
        default=True,
        description="False for an emergency dial that was cancelled or that a caregiver took.",
    )


class CallsQuery(PageQuery):
    outcome: CallOutcome | None = None


class CallResponse(Schema):
    """`startedAt` has the managed phone's UTC offset. `outcome` is null while the call lasts."""

    id: UUID
    phone_id: UUID
    direction: CallDirection
    number: str | None
    formatted_number: str | None
    contact_id: UUID | None
    name: str | None
    photo_url: str | None
    video: bool
    started_at: datetime
    duration_sec: int
    outcome: CallOutcome | None
    action: CallAction | None
    screening_reason: ScreeningReason | None
    put_through: bool


class CallListResponse(Schema):
    items: list[CallResponse]
    next_cursor: str | None


class CallEvent(CallResponse, ServerEvent):
    event_name = "call"
