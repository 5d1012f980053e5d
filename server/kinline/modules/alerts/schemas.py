from datetime import datetime
from uuid import UUID

from kinline.modules.accounts.schemas import AccountSummary
from kinline.modules.alerts.models import AlertKind
from kinline.pagination import PageQuery
from kinline.realtime import ServerEvent
from kinline.schemas import Schema


class AlertsQuery(PageQuery):
    resolved: bool | None = None


class AlertResponse(Schema):
    id: UUID
    phone_id: UUID
    senior_name: str
    kind: AlertKind
    created_at: datetime
    occurred_at: datetime
    battery_pct: int | None
    no_calls_days: int | None
    read_by: list[UUID]
    acknowledged_by: UUID | None
    acknowledged_by_account: AccountSummary | None
    acknowledged_at: datetime | None
    escalated_at: datetime | None
    resolved_at: datetime | None


class AlertListResponse(Schema):
    items: list[AlertResponse]
    next_cursor: str | None


class AlertEvent(AlertResponse, ServerEvent):
    event_name = "alert"
